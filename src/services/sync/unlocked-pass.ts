import {
  computeContentHash,
  type IndexCopy,
  preserveDamagedCopies,
  readIndexCopies,
} from './index-copies';
import { resolveLostBlobs } from './lost-blobs';
import { mergeIndexCopies } from './merge-copies';
import { capturePublication, hasUnpublishedChanges, recordPublication } from './publication';
import { deleteRemovedBlobs } from './remote-cleanup';
import type { RemoteConnection } from './remote-vault';
import { bytesSource } from '../../lib/bytes';
import { sealIndex } from '../../lib/format/sealed-index';
import { compareText } from '../../lib/text';
import { withoutEntries } from '../../lib/tree/edits';
import type { Index } from '../../lib/tree/entry';
import { INDEX_FILE } from '../../lib/vault/layout';
import type { VaultContext } from '../vault/context';

/** Merges the remote index copies and publishes the result. docs/sync.md explains each step. */
export async function runUnlockedPass(
  context: VaultContext,
  connection: RemoteConnection,
): Promise<void> {
  const rootItems = await context.remote.listRoot(connection);
  const copies = await readIndexCopies(context, connection, rootItems);
  await mergeIndexCopies(context, copies);
  await preserveDamagedCopies(context, connection, rootItems, copies);
  await resolveLostBlobs(context, connection);

  // No await separates these reads, so the index and the upload rows are from the same commit.
  const publication = capturePublication(context);
  const queuedIds = new Set(
    context.transferQueue.listUploads('queued').map(({ entryId }) => entryId),
  );
  const index = withoutEntries(context.session.getTree().index, queuedIds);

  const publishedHash = hasUnpublishedChanges(context)
    ? undefined
    : context.record.getCheckpoint().mergedCopy?.contentHash;

  const contentHash = publishedHash ?? (await computeContentHash(context.platform, index));
  const { item, version } =
    findEqualCopy(copies, contentHash) ?? (await publishIndex(context, connection, index, copies));
  await deleteOtherCopies(connection, copies, item.id);
  await recordPublication(context, publication, {
    id: item.id,
    revision: item.revision,
    version,
    contentHash,
  });
  await deleteRemovedBlobs(context, connection, index);
}

/** Every device picks the lowest id, so two devices never delete each other's kept copy. */
function findEqualCopy(copies: readonly IndexCopy[], contentHash: string): IndexCopy | undefined {
  return copies
    .filter((copy) => copy.item.name === INDEX_FILE && copy.contentHash === contentHash)
    .sort((a, b) => compareText(a.item.id, b.item.id))[0];
}

/** Dropbox replaces the merged revision or rejects. Drive has no conditional write, so it adds a copy. */
async function publishIndex(
  { platform, session }: VaultContext,
  { store, signal }: RemoteConnection,
  index: Index,
  copies: readonly IndexCopy[],
): Promise<Pick<IndexCopy, 'item' | 'version'>> {
  const version = Math.max(index.version, ...copies.map((copy) => copy.version + 1));
  const sealed = await sealIndex(platform, session.getKey(), { ...index, version });
  const expectedRevision = copies.find(({ item }) => item.name === INDEX_FILE)?.item.revision;
  const item = await store.put(INDEX_FILE, bytesSource(sealed), {
    signal,
    expectedRevision,
    allowsDuplicate: true,
  });
  return { item, version };
}

function deleteOtherCopies(
  { store, signal }: RemoteConnection,
  copies: readonly IndexCopy[],
  keptId: string,
): Promise<void> {
  const otherItems = copies
    .map(({ item }) => item)
    .filter(({ id, name }) => (store.allowsDuplicateNames ? id !== keptId : name !== INDEX_FILE));
  return store.delete(otherItems, { signal });
}
