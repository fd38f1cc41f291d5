import type { Request, RequestHandler, Response } from 'express';

import { generateId } from '../account';
import { getAccount, getRawBody } from '../api-support';
import type { PartialContent } from '../content-store';
import { parseMultipart } from './multipart';
import {
  createDriveError,
  createFile,
  type CreateMetadata,
  type DriveResource,
  enforceWriteRate,
  selectFields,
} from './resources';

const CHUNK_MULTIPLE = 256 * 1024;

interface UploadSession {
  metadata: CreateMetadata;
  fields: unknown;
  partial: PartialContent;
  result?: DriveResource;
}

/** Handles multipart uploads and every request of a resumable session. */
export function createUploadHandler(): RequestHandler {
  const sessionsById = new Map<unknown, UploadSession>();

  function startSession(request: Request, response: Response): void {
    const sessionId = generateId();
    sessionsById.set(sessionId, {
      metadata: JSON.parse(getRawBody(request).toString()) as CreateMetadata,
      fields: request.query.fields,
      partial: getAccount(response).contentStore.startContent(),
    });
    response
      .location(
        `${request.protocol}://${request.host}${request.baseUrl}${request.path}?upload_id=${sessionId}`,
      )
      .end();
  }

  return (request, response) => {
    const { upload_id: sessionId, uploadType } = request.query;
    if (sessionId) {
      const session = sessionsById.get(sessionId);
      if (!session) throw createDriveError(404, 'notFound', 'The upload session has expired.');
      return receiveChunk(session, request, response);
    }
    enforceWriteRate(getAccount(response));
    if (uploadType === 'resumable') startSession(request, response);
    else receiveMultipart(request, response);
  };
}

function receiveMultipart(request: Request, response: Response): void {
  const account = getAccount(response);
  const [metadataPart, mediaPart] = parseMultipart(request);
  if (!metadataPart || !mediaPart)
    throw createDriveError(400, 'badContent', 'Expected 2 MIME parts.');
  const metadata = JSON.parse(metadataPart.body.toString()) as CreateMetadata;
  const file = createFile(account, metadata, account.contentStore.createContent(mediaPart.body));
  response.json(selectFields(file, request.query.fields));
}

function receiveChunk(session: UploadSession, request: Request, response: Response): void {
  const account = getAccount(response);
  const { partial } = session;
  const chunk = getRawBody(request);
  const range = /^bytes (?:\*|(\d+)-(\d+))\/(\d+|\*)$/.exec(request.get('Content-Range') ?? '');
  const [first, last, total] = [Number(range?.[1]), Number(range?.[2]), Number(range?.[3])];

  if (chunk.length > 0) {
    const isAligned = last + 1 === total || chunk.length % CHUNK_MULTIPLE === 0;
    if (!isAligned || first > partial.size || last - first + 1 !== chunk.length) {
      throw createDriveError(400, 'badRequest', 'Invalid Content-Range.');
    }
    account.contentStore.appendBytes(partial, chunk.subarray(partial.size - first));
  }
  if (partial.size === total) {
    session.result ??= createFile(
      account,
      session.metadata,
      account.contentStore.finishContent(partial),
    );
    response.json(selectFields(session.result, session.fields));
    return;
  }
  if (partial.size > 0) response.set('Range', `bytes=0-${partial.size - 1}`);
  response.status(308).end();
}
