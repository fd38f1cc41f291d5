import { type Request, type Response, Router } from 'express';

import { generateId } from '../account';
import type { AccountRegistry } from '../account-registry';
import {
  getAccount,
  getRawBody,
  Paginator,
  parseRawBody,
  requireAccount,
  sendContent,
} from '../api-support';
import { parseMultipart } from './multipart';
import { compileQuery } from './query';
import {
  createDriveError,
  createFile,
  type CreateMetadata,
  enforceWriteRate,
  requireNode,
  selectFields,
  toResource,
} from './resources';
import { createUploadHandler } from './uploads';

/** A stand-in for the subset of Drive API v3 that the app uses. */
export function createDriveRouter(registry: AccountRegistry): Router {
  const paginator = new Paginator();
  const router = Router();
  router.use(
    parseRawBody,
    requireAccount(registry, createDriveError(401, 'authError', 'Invalid Credentials')),
  );

  router.get('/drive/v3/about', (_request, response) => {
    const { email } = getAccount(response);
    response.json({
      user: { permissionId: Buffer.from(email).toString('hex'), emailAddress: email },
    });
  });

  router.get('/drive/v3/files/generateIds', (request, response) => {
    response.json({
      kind: 'drive#generatedIds',
      ids: Array.from({ length: Number(request.query.count ?? 10) }, generateId),
    });
  });

  router.get('/drive/v3/files', (request, response) => listFiles(paginator, request, response));

  router.get('/drive/v3/files/:id', (request, response) => {
    const account = getAccount(response);
    const node = requireNode(account, request.params.id);
    if (request.query.alt !== 'media')
      response.json(selectFields(toResource(account, node), request.query.fields));
    else if (node.content) sendContent(response, node.content);
    else
      throw createDriveError(
        403,
        'fileNotDownloadable',
        'Only files with binary content can be downloaded.',
      );
  });

  router.post('/drive/v3/files', (request, response) => {
    const account = getAccount(response);
    enforceWriteRate(account);
    const metadata = JSON.parse(getRawBody(request).toString()) as CreateMetadata;
    response.json(selectFields(createFile(account, metadata, null), request.query.fields));
  });

  router.delete('/drive/v3/files/:id', (request, response) => {
    const account = getAccount(response);
    account.deleteNode(requireNode(account, request.params.id));
    response.status(204).end();
  });

  router.post('/batch/drive/v3', runDeleteBatch);
  router.all('/upload/drive/v3/files', createUploadHandler());
  return router;
}

function listFiles(paginator: Paginator, request: Request, response: Response): void {
  const account = getAccount(response);
  const {
    q = '',
    fields,
    pageToken,
    pageSize = '100',
  } = request.query as Partial<Record<string, string>>;
  const findMatches = (): object[] => {
    // Scanning only the named parents keeps a query fast in an account with many files.
    const parentIds = Array.from(q.matchAll(/'([\w-]+)' in parents/g), ([, id = '']) => id);
    return (
      parentIds.length > 0
        ? parentIds.flatMap((id) => account.listChildren(id))
        : account.listNodes()
    )
      .filter(({ createdAt }) => createdAt + account.faults.listingLagMs <= Date.now())
      .map((node) => toResource(account, node))
      .filter(compileQuery(q))
      .map((file) => selectFields(file, fields));
  };
  const page = pageToken
    ? paginator.getNextPage(account, pageToken, Number(pageSize))
    : paginator.getFirstPage(account, findMatches(), Number(pageSize));
  if (!page) throw createDriveError(400, 'invalid', 'Invalid Value');
  response.json(
    selectFields(
      { files: page.items, nextPageToken: page.cursor },
      fields ?? 'files,nextPageToken',
    ),
  );
}

/** Responds in reverse order, because Drive does not guarantee the order of the parts. */
function runDeleteBatch(request: Request, response: Response): void {
  const account = getAccount(response);
  const calls = parseMultipart(request);
  if (calls.length > 100)
    throw createDriveError(400, 'badRequest', 'A batch is limited to 100 calls.');
  const parts = calls.reverse().map(({ headers, body }) => {
    const contentId = /Content-ID: <(.*)>/i.exec(headers)?.[1] ?? '';
    const node = account.getNode(
      /^DELETE \/drive\/v3\/files\/([\w-]+)/.exec(body.toString())?.[1] ?? null,
    );
    if (node) account.deleteNode(node);
    const status = node ? '204 No Content' : '404 Not Found';
    return `--batch\r\nContent-Type: application/http\r\nContent-ID: <response-${contentId}>\r\n\r\nHTTP/1.1 ${status}\r\n\r\n\r\n`;
  });
  response.type('multipart/mixed; boundary=batch').send(`${parts.join('')}--batch--`);
}
