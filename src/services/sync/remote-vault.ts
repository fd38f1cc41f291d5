import { Mutex } from 'async-mutex';

import { bytesSource, collectBytes } from '../../lib/bytes';
import { AppError, catchNotFound, hasErrorKind } from '../../lib/errors';
import { MAX_HEADER_BYTES, parseHeader } from '../../lib/format/header';
import type { FileRef, RemoteItem, VaultStore } from '../../lib/providers/vault-store';
import {
  DATA_DIRECTORY,
  HEADER_FILE,
  INDEX_FILE,
  isHeaderFile,
  isIndexCopy,
} from '../../lib/vault/layout';
import { readHeader } from '../../lib/vault/vault-directory';
import type { NetworkOptions } from '../connectivity';
import type { VaultStorage } from '../storage';

/** A store, and the signal that every request to it must use. */
export interface RemoteConnection {
  store: VaultStore;
  signal: AbortSignal;
}

/** Rejects with `not-a-vault` unless `header` is a valid vault header. */
export async function downloadHeader(
  { store, signal }: RemoteConnection,
  header: FileRef | null | undefined,
): Promise<Uint8Array> {
  if (!header || (header.size ?? Infinity) > MAX_HEADER_BYTES) throw new AppError('not-a-vault');
  const bytes = await collectBytes((sink) => store.get(header, sink, { signal }));
  parseHeader(bytes);
  return bytes;
}

/** The folder of a cloud vault at its provider. */
export class RemoteVault {
  private readonly initializationMutex = new Mutex();
  private store: VaultStore | null = null;

  constructor(private readonly storage: VaultStorage) {}

  runOnline<T>(
    options: NetworkOptions,
    operation: (connection: RemoteConnection) => Promise<T>,
  ): Promise<T> {
    return this.storage.connectivity.runOnline(options, (signal) =>
      operation({ store: this.getStore(), signal }),
    );
  }

  /** Must precede any write. Rejects with `not-a-vault` if the folder or its header is gone. */
  async listRoot(connection: RemoteConnection): Promise<RemoteItem[]> {
    await this.initializeFolder(connection);
    const items = await connection.store
      .list('', { signal: connection.signal })
      .catch(catchNotFound([]));
    if (!items.some(isHeaderFile)) throw new AppError('not-a-vault');
    return items;
  }

  /** Writes an empty vault into a newly created folder, header last. Idempotent after a failure. */
  initializeFolder({ store, signal }: RemoteConnection): Promise<void> {
    const { database, record, blobs } = this.storage;
    return this.initializationMutex.runExclusive(async () => {
      const { initialIndex } = record.getCheckpoint();
      if (!initialIndex) return;

      const items = await store.list('', { signal }).catch(catchNotFound(null));
      if (!items) throw new AppError('not-a-vault');
      await store.makeFolder(DATA_DIRECTORY, { signal }).catch((error: unknown) => {
        if (!hasErrorKind(error, 'name-taken')) throw error;
      });
      if (!items.some(isIndexCopy)) {
        await store.put(INDEX_FILE, bytesSource(initialIndex), { signal, allowsDuplicate: true });
      }
      if (!items.some(isHeaderFile)) {
        await store.put(HEADER_FILE, bytesSource(await readHeader(blobs.vaultDirectory)), {
          signal,
        });
      }
      await database.runTransaction((transaction) =>
        record.updateCheckpoint(transaction, { initialIndex: null }),
      );
    });
  }

  private getStore(): VaultStore {
    const { id, providerAccountId, remoteFolderId } = this.storage.record.getRef();
    if (remoteFolderId === null) throw new Error(`remoteFolderId is null for vaultId=${id}`);
    this.store ??= this.storage.accounts.getClient(providerAccountId).openStore(remoteFolderId);
    return this.store;
  }
}
