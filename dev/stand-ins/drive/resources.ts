import { type Account, ROOT_ID, type StoredNode } from '../account';
import { ErrorResponse } from '../api-support';
import type { Content } from '../content-store';

const DEFAULT_FIELDS = 'kind,id,name,mimeType';
const RATE_WINDOW_SECONDS = 10;

export interface DriveResource {
  kind: 'drive#file';
  id: string;
  name: string;
  mimeType: string;
  parents: string[];
  trashed: boolean;
  modifiedTime: string;
  size?: string;
  md5Checksum?: string;
}

export interface CreateMetadata {
  id?: string;
  name: string;
  parents?: string[];
}

export function createDriveError(code: number, reason: string, message: string): ErrorResponse {
  return new ErrorResponse(code, {
    error: { code, message, errors: [{ domain: 'global', reason, message }] },
  });
}

export function toResource(account: Account, node: StoredNode): DriveResource {
  return {
    kind: 'drive#file',
    id: node.id,
    name: node.name,
    mimeType: node.content ? 'application/octet-stream' : 'application/vnd.google-apps.folder',
    parents: node.parentId ? [node.parentId] : [],
    trashed: account.isInTrash(node),
    modifiedTime: new Date(node.createdAt).toISOString(),
    ...(node.content && { size: String(node.content.size), md5Checksum: node.content.md5 }),
  };
}

/** Keeps only the properties of `resource` that the `fields` query parameter names. */
export function selectFields(resource: object, fields: unknown): object {
  const fieldNames = (typeof fields === 'string' ? fields : DEFAULT_FIELDS).split(/\W+/);
  return Object.fromEntries(Object.entries(resource).filter(([name]) => fieldNames.includes(name)));
}

export function requireNode(account: Account, id: string): StoredNode {
  const node = account.getNode(id);
  if (!node) throw createDriveError(404, 'notFound', `File not found: ${id}.`);
  return node;
}

/** Like Drive, this allows duplicate names and a parent that is in the trash. */
export function createFile(
  account: Account,
  { id, name, parents }: CreateMetadata,
  content: Content | null,
): DriveResource {
  const parent = requireNode(account, parents?.[0] ?? ROOT_ID);
  if (id && account.getNode(id))
    throw createDriveError(409, 'fileIdInUse', 'A file already exists with the provided ID.');
  if (content && account.faults.isFull) {
    throw createDriveError(
      403,
      'storageQuotaExceeded',
      "The user's Drive storage quota has been exceeded.",
    );
  }
  return toResource(account, account.createNode(parent.id, name, content, id));
}

const recentWriteTimes = new WeakMap<Account, number[]>();

export function enforceWriteRate(account: Account): void {
  const { maxWritesPerSecond } = account.faults;
  if (maxWritesPerSecond === null) return;
  const writeTimes = (recentWriteTimes.get(account) ?? []).filter(
    (time) => time > Date.now() - RATE_WINDOW_SECONDS * 1000,
  );
  if (writeTimes.length > maxWritesPerSecond * RATE_WINDOW_SECONDS) {
    throw createDriveError(403, 'userRateLimitExceeded', 'User rate limit exceeded.');
  }
  recentWriteTimes.set(account, [...writeTimes, Date.now()]);
}
