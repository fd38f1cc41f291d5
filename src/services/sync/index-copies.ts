import { hex } from '@scure/base';

import { downloadHeader, type RemoteConnection } from './remote-vault';
import { bytesSource, collectBytes, utf8 } from '../../lib/bytes';
import { groupBy } from '../../lib/collections';
import { AppError, hasErrorKind } from '../../lib/errors';
import type { Engine } from '../../lib/format/engine';
import { parseHeader } from '../../lib/format/header';
import { MAX_INDEX_BYTES, openIndex } from '../../lib/format/sealed-index';
import type { RemoteItem } from '../../lib/providers/vault-store';
import type { Index } from '../../lib/tree/entry';
import { contentLines } from '../../lib/tree/merge';
import { getDamagedCopyName, isHeaderFile, isIndexCopy } from '../../lib/vault/layout';
import { readHeader } from '../../lib/vault/vault-directory';
import type { VaultContext } from '../vault/context';

/** An `index*.enc` file at the provider. */
export interface IndexCopy {
  item: RemoteItem;
  version: number;
  /** Null for a damaged copy, which therefore equals no index. */
  contentHash: string | null;
  /** Absent for a damaged copy, and for the remembered copy, which is already merged. */
  index?: Index;
  damagedBytes?: Uint8Array;
}

/** Two indexes have the same hash if they differ only in `version` and in order. */
export async function computeContentHash({ cipher, clock }: Engine, index: Index): Promise<string> {
  const hashSorted = async (values: string[]): Promise<string> =>
    hex.encode(await cipher.computeSha256(utf8(JSON.stringify(values.sort()))));
  await clock.yieldIfBusy();
  const lines = contentLines(index);
  await clock.yieldIfBusy();
  // Each line starts with a random id, so grouping by first character gives short, even steps.
  const groupDigests: string[] = [];
  for (const group of groupBy(lines, (line) => line[0]).values()) {
    await clock.yieldIfBusy();
    groupDigests.push(await hashSorted(group));
  }
  return hashSorted(groupDigests);
}

/** Downloads and decrypts each index copy among `rootItems`, except the remembered one. */
export async function readIndexCopies(
  context: VaultContext,
  connection: RemoteConnection,
  rootItems: readonly RemoteItem[],
): Promise<IndexCopy[]> {
  const { platform, session, record } = context;
  const { mergedCopy } = record.getCheckpoint();
  const copies: IndexCopy[] = [];
  for (const item of rootItems.filter(isIndexCopy)) {
    if (item.id === mergedCopy?.id && item.revision === mergedCopy.revision) {
      copies.push({ item, version: mergedCopy.version, contentHash: mergedCopy.contentHash });
      continue;
    }
    const sealed = await downloadIndexCopy(connection, item);
    const index = await openIndex(platform, session.getKey(), sealed);
    if (index)
      copies.push({
        item,
        index,
        version: index.version,
        contentHash: await computeContentHash(platform, index),
      });
    else copies.push({ item, version: 0, contentHash: null, damagedBytes: sealed });
  }
  return copies;
}

/** Saves the bytes of each damaged copy under a `.bak` name, so that the copy can be replaced. */
export async function preserveDamagedCopies(
  { platform, blobs }: VaultContext,
  connection: RemoteConnection,
  rootItems: readonly RemoteItem[],
  copies: readonly IndexCopy[],
): Promise<void> {
  const damagedContents = copies.flatMap(({ damagedBytes }) =>
    damagedBytes ? [damagedBytes] : [],
  );
  if (damagedContents.length === 0) return;

  // The valid index of another vault also fails authentication, and must never be replaced.
  const remoteHeader = parseHeader(await downloadHeader(connection, rootItems.find(isHeaderFile)));
  const localHeader = parseHeader(await readHeader(blobs.vaultDirectory));
  if (remoteHeader.vaultId !== localHeader.vaultId) throw new AppError('not-a-vault');

  for (const [index, bytes] of damagedContents.entries()) {
    const backupName = getDamagedCopyName(platform.clock.getWallTime() + index);
    await connection.store.put(backupName, bytesSource(bytes), {
      signal: connection.signal,
      allowsDuplicate: true,
    });
  }
}

async function downloadIndexCopy(
  { store, signal }: RemoteConnection,
  item: RemoteItem,
): Promise<Uint8Array> {
  if (item.size > MAX_INDEX_BYTES) throw new AppError('index-damaged');
  try {
    return await collectBytes((sink) => store.get(item, sink, { signal }));
  } catch (cause) {
    // The file was deleted or replaced after it was listed.
    throw hasErrorKind(cause, 'not-found', 'conflict', 'damaged')
      ? new AppError('stale-listing', { cause })
      : cause;
  }
}
