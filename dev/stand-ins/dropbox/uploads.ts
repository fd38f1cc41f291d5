import { type Account, generateId } from '../account';
import type { Content, PartialContent } from '../content-store';
import { EndpointError, nestTags, type Union } from './errors';
import { createFolders, toMetadata, walkPath } from './paths';

export interface CommitArgs {
  path: string;
  mode?: string | { '.tag': string; update?: string };
}

export interface Cursor {
  session_id: string;
  offset: number;
}

interface UploadSession {
  partial: PartialContent;
  isClosed: boolean;
}

/** `errorField` holds the write error: `reason` for upload, and `path` for a session finish. */
export function commitContent(
  account: Account,
  { path, mode = 'add' }: CommitArgs,
  content: Content,
  errorField: 'reason' | 'path',
): object {
  const createWriteError = (writeError: Union): EndpointError =>
    new EndpointError({ '.tag': 'path', [errorField]: writeError });
  if (account.faults.isFull) throw createWriteError(nestTags('insufficient_space'));

  const { node, missingNames } = walkPath(account, path);
  if (!node) throw createWriteError(nestTags('no_write_permission'));
  const newName = missingNames.pop();
  if (newName !== undefined) {
    return toMetadata(
      account,
      account.createNode(createFolders(account, node, missingNames).id, newName, content),
    );
  }

  if (!node.content) throw createWriteError(nestTags('conflict', 'folder'));
  // Dropbox accepts identical bytes in any mode, and writes nothing.
  if (node.content.dropboxHash !== content.dropboxHash) {
    const writeMode = typeof mode === 'string' ? { '.tag': mode } : mode;
    if (writeMode['.tag'] !== 'overwrite' && writeMode.update !== node.content.key)
      throw createWriteError(nestTags('conflict', 'file'));
    account.contentStore.deleteContent(node.content);
    node.content = content;
  }
  return toMetadata(account, node);
}

export class UploadSessions {
  private readonly sessionsById = new Map<string, UploadSession>();

  startSession(account: Account, bytes: Uint8Array, close = false): object {
    const session_id = generateId();
    this.sessionsById.set(session_id, {
      partial: account.contentStore.startContent(),
      isClosed: false,
    });
    this.appendBytes(account, { session_id, offset: 0 }, bytes, close);
    return { session_id };
  }

  appendBytes(account: Account, cursor: Cursor, bytes: Uint8Array, close = false): null {
    if (this.sessionsById.get(cursor.session_id)?.isClosed)
      throw new EndpointError(nestTags('closed'));
    const session = this.requireSession(cursor, (lookupError) => lookupError);
    account.contentStore.appendBytes(session.partial, bytes);
    session.isClosed = close;
    return null;
  }

  finishSession(account: Account, cursor: Cursor, commit: CommitArgs): object {
    const session = this.requireSession(cursor, (lookupError) => ({
      '.tag': 'lookup_failed',
      lookup_failed: lookupError,
    }));
    if (!session.isClosed) throw new EndpointError(nestTags('lookup_failed', 'not_closed'));
    const metadata = commitContent(
      account,
      commit,
      account.contentStore.finishContent(session.partial),
      'path',
    );
    this.sessionsById.delete(cursor.session_id);
    return metadata;
  }

  private requireSession(
    { session_id, offset }: Cursor,
    wrapError: (lookupError: Union) => Union,
  ): UploadSession {
    const session = this.sessionsById.get(session_id);
    if (!session) throw new EndpointError(wrapError(nestTags('not_found')));
    if (offset !== session.partial.size) {
      throw new EndpointError(
        wrapError({ '.tag': 'incorrect_offset', correct_offset: session.partial.size }),
      );
    }
    return session;
  }
}
