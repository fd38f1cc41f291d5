import { type Request, Router } from 'express';

import { type Account, generateId } from '../account';
import type { AccountRegistry } from '../account-registry';
import {
  ErrorResponse,
  getAccount,
  getRawBody,
  Paginator,
  parseRawBody,
  requireAccount,
  sendContent,
} from '../api-support';
import { EndpointError, nestTags, runBatchEntry, type Union } from './errors';
import { createFolders, requireNode, toMetadata, walkPath } from './paths';
import { type CommitArgs, commitContent, type Cursor, UploadSessions } from './uploads';

const MAX_PAGE_SIZE = 2000;

interface PathArgs {
  path: string;
  parent_rev?: string;
}

/** `args` is the route's parsed JSON argument, whose type each handler declares. */
type RouteHandler = (account: Account, args: never, body: Buffer) => object | null;

/** A stand-in for the subset of Dropbox API v2 that the app uses. */
export function createDropboxRouter(registry: AccountRegistry): Router {
  const sessions = new UploadSessions();
  const router = Router();
  router.use(
    parseRawBody,
    requireAccount(registry, new EndpointError(nestTags('expired_access_token'), 401)),
  );

  for (const [route, handleRoute] of Object.entries(createRpcHandlers(sessions))) {
    router.post(`/2/${route}`, (request, response) => {
      const body = getRawBody(request);
      response.json(
        handleRoute(getAccount(response), JSON.parse(body.toString() || 'null') as never, body),
      );
    });
  }

  for (const [route, handleRoute] of Object.entries(createUploadHandlers(sessions))) {
    router.post(`/2/${route}`, (request, response) => {
      const [account, args, body] = [
        getAccount(response),
        parseHeaderArgs(request),
        getRawBody(request),
      ];
      if (request.get('Content-Type') !== 'application/octet-stream')
        throw new ErrorResponse(400, 'Bad HTTP "Content-Type" header');
      if (args.content_hash) verifyContentHash(account, body, args.content_hash);
      response.json(handleRoute(account, args as never, body));
    });
  }

  router.all('/2/files/download', (request, response) => {
    const account = getAccount(response);
    const node = requireNode(account, parseHeaderArgs(request).path);
    if (!node.content) throw new EndpointError(nestTags('path', 'not_file'));
    const metadataJson = JSON.stringify(toMetadata(account, node));
    // Non-ASCII characters are not valid in a header, and no client reads names from this one.
    response.set('Dropbox-API-Result', metadataJson.replace(/[^ -~]/g, '_'));
    sendContent(response, node.content);
  });

  return router;
}

function createRpcHandlers(sessions: UploadSessions): Record<string, RouteHandler> {
  const paginator = new Paginator();
  const deleteResultsByJobId = new Map<string, Union[]>();
  return {
    'users/get_current_account': ({ email }) => ({
      account_id: `dbid:${Buffer.from(email).toString('hex')}`,
      email,
    }),

    'files/get_metadata': (account, { path }: PathArgs) =>
      toMetadata(account, requireNode(account, path)),

    'files/list_folder': (
      account,
      { path, limit = MAX_PAGE_SIZE }: PathArgs & { limit?: number },
    ) => {
      const children = account
        .listChildren(requireNode(account, path).id)
        .map((child) => toMetadata(account, child));
      return toFolderPage(paginator.getFirstPage(account, children, limit));
    },

    'files/list_folder/continue': (account, { cursor }: { cursor: string }) =>
      toFolderPage(paginator.getNextPage(account, cursor, MAX_PAGE_SIZE)),

    'files/search_v2': (account, { query }: { query: string }) => {
      const nodes = account
        .listNodes()
        .filter(({ name }) => name.toLowerCase().includes(query.toLowerCase()));
      return {
        has_more: false,
        matches: nodes.map((node) => ({
          metadata: { '.tag': 'metadata', metadata: toMetadata(account, node) },
        })),
      };
    },

    'files/create_folder_v2': (account, { path }: PathArgs) => {
      if (!path.startsWith('/'))
        throw new ErrorResponse(400, 'create_folder_v2 does not accept an id');
      const { node, missingNames } = walkPath(account, path);
      if (!node || missingNames.length === 0)
        throw new EndpointError(nestTags('path', 'conflict', 'folder'));
      return { metadata: toMetadata(account, createFolders(account, node, missingNames)) };
    },

    'files/delete_v2': deletePath,

    'files/delete_batch': (account, { entries }: { entries: PathArgs[] }) => {
      const async_job_id = generateId();
      deleteResultsByJobId.set(
        async_job_id,
        entries.map((entry) => runBatchEntry(() => deletePath(account, entry))),
      );
      return { '.tag': 'async_job_id', async_job_id };
    },

    'files/delete_batch/check': (_account, { async_job_id }: { async_job_id: string }) => ({
      '.tag': 'complete',
      entries: deleteResultsByJobId.get(async_job_id),
    }),

    'files/upload_session/finish_batch_v2': (
      account,
      { entries }: { entries: { cursor: Cursor; commit: CommitArgs }[] },
    ) => ({
      entries: entries.map(({ cursor, commit }) =>
        runBatchEntry(() => sessions.finishSession(account, cursor, commit)),
      ),
    }),
  };
}

function createUploadHandlers(sessions: UploadSessions): Record<string, RouteHandler> {
  return {
    'files/upload': (account, commit: CommitArgs, body) =>
      commitContent(account, commit, account.contentStore.createContent(body), 'reason'),
    'files/upload_session/start': (account, { close }: { close?: boolean }, body) =>
      sessions.startSession(account, body, close),
    'files/upload_session/append_v2': (
      account,
      { cursor, close }: { cursor: Cursor; close?: boolean },
      body,
    ) => sessions.appendBytes(account, cursor, body, close),
  };
}

function toFolderPage(page: { items: object[]; cursor?: string } | null): object {
  if (!page) throw new EndpointError(nestTags('reset'));
  return {
    entries: page.items,
    cursor: page.cursor ?? generateId(),
    has_more: page.cursor !== undefined,
  };
}

function deletePath(account: Account, { path, parent_rev }: PathArgs): object {
  const node = requireNode(account, path, 'path_lookup');
  if (parent_rev && parent_rev !== node.content?.key)
    throw new EndpointError(nestTags('path_write', 'conflict', 'file'));
  const metadata = toMetadata(account, node);
  account.deleteNode(node);
  return { metadata };
}

function parseHeaderArgs(request: Request): PathArgs & { content_hash?: string } {
  const json = request.get('Dropbox-API-Arg') ?? '{}';
  if (/[^ -~]/.test(json)) throw new ErrorResponse(400, 'Dropbox-API-Arg must be ASCII');
  return JSON.parse(json) as PathArgs;
}

function verifyContentHash({ contentStore }: Account, body: Buffer, expectedHash: string): void {
  const content = contentStore.createContent(body);
  contentStore.deleteContent(content);
  if (content.dropboxHash !== expectedHash)
    throw new EndpointError(nestTags('content_hash_mismatch'));
}
