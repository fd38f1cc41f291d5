import { setTimeout as delay } from 'node:timers/promises';

import express, {
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';

import { type Account, generateId } from './account';
import type { AccountRegistry } from './account-registry';
import type { Content } from './content-store';

/** Thrown by a route to send `body` with `status`. A string body is sent as plain text. */
export class ErrorResponse extends Error {
  constructor(
    readonly status: number,
    readonly body: object | string,
  ) {
    super(`HTTP ${status}`);
  }
}

export const sendErrorResponse: ErrorRequestHandler = (
  error: unknown,
  _request,
  response,
  next,
) => {
  if (!(error instanceof ErrorResponse)) return next(error);
  response
    .status(error.status)
    .type(typeof error.body === 'string' ? 'text' : 'json')
    .send(error.body);
};

export const parseRawBody = express.raw({ type: () => true, limit: '150mb' });

export function getRawBody(request: Request): Buffer {
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}

/** Resolves the bearer token to an account for `getAccount`, and applies that account's latency. */
export function requireAccount(
  registry: AccountRegistry,
  unauthorizedError: ErrorResponse,
): RequestHandler {
  return async (request, response, next) => {
    const account = registry.findByAccessToken(
      request.get('Authorization')?.replace('Bearer ', '') ?? '',
    );
    if (!account) throw unauthorizedError;
    if (account.faults.latencyMs > 0) await delay(account.faults.latencyMs);
    response.locals.account = account;
    next();
  };
}

export function getAccount(response: Response): Account {
  return response.locals.account as Account;
}

/** Sends `content`, honoring the Range header of the request. */
export function sendContent(response: Response, content: Content): void {
  const options = {
    root: getAccount(response).contentStore.directoryPath,
    etag: false,
    lastModified: false,
  };
  response.sendFile(content.key, options, (error?: Error & { status?: number }) => {
    if (error && !response.headersSent) response.status(error.status ?? 500).end();
  });
}

/** Splits listings into pages. Under the `pageSize` fault, every second page is empty. */
export class Paginator {
  private readonly cursors = new Map<
    string,
    { remainingItems: object[]; isNextPageEmpty: boolean }
  >();

  getFirstPage(
    account: Account,
    items: object[],
    limit: number,
  ): { items: object[]; cursor?: string } {
    const pageSize = Math.min(limit, account.faults.pageSize ?? Infinity);
    if (items.length <= pageSize) return { items };
    const cursor = generateId();
    const isNextPageEmpty = account.faults.pageSize !== null && pageSize > 0;
    this.cursors.set(cursor, { remainingItems: items.slice(pageSize), isNextPageEmpty });
    return { items: items.slice(0, pageSize), cursor };
  }

  /** Returns null if `cursor` is unknown. */
  getNextPage(
    account: Account,
    cursor: string,
    limit: number,
  ): { items: object[]; cursor?: string } | null {
    const state = this.cursors.get(cursor);
    return state
      ? this.getFirstPage(account, state.remainingItems, state.isNextPageEmpty ? 0 : limit)
      : null;
  }
}
