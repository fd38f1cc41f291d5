import { and, eq } from 'drizzle-orm';

import {
  entryFlags,
  previewUploads,
  syncCheckpoints,
  transfers,
  type VaultRef,
} from '../../lib/db/schema';
import { ignoreError } from '../../lib/errors';
import type { ServiceContext } from '../context';
import { BlobStorage } from './blob-storage';
import { EntryFlags } from './entry-flags';
import { ImportJournal } from './import-journal';
import { PreviewQueue } from './preview-queue';
import { TransferQueue } from './transfer-queue';
import { VaultRecord } from './vault-record';

/** The persistent state of one vault on this device. None of it requires the master key. */
export interface VaultStorage extends ServiceContext {
  vaultId: string;
  record: VaultRecord;
  blobs: BlobStorage;
  transferQueue: TransferQueue;
  previewQueue: PreviewQueue;
  flags: EntryFlags;
  importJournal: ImportJournal;
}

export function loadVaultStorage(context: ServiceContext, ref: VaultRef): Promise<VaultStorage> {
  const { platform, database } = context;
  const vaultId = ref.id;
  return database.runQuery(async (orm) => {
    // Finished transfers are listed only until the next launch. A full disk must not prevent loading.
    await orm
      .delete(transfers)
      .where(and(eq(transfers.vaultId, vaultId), eq(transfers.state, 'done')))
      .catch(ignoreError);
    const [checkpoint] = await orm
      .select()
      .from(syncCheckpoints)
      .where(eq(syncCheckpoints.vaultId, vaultId));
    if (!checkpoint) throw new Error(`No sync checkpoint for vaultId=${vaultId}`);
    const transferRows = await orm.select().from(transfers).where(eq(transfers.vaultId, vaultId));
    const previewRows = await orm
      .select()
      .from(previewUploads)
      .where(eq(previewUploads.vaultId, vaultId));
    const flagRows = await orm.select().from(entryFlags).where(eq(entryFlags.vaultId, vaultId));

    const blobs = new BlobStorage(platform, ref);
    return {
      ...context,
      vaultId,
      blobs,
      record: new VaultRecord(ref, checkpoint),
      transferQueue: new TransferQueue(platform.clock, vaultId, transferRows),
      previewQueue: new PreviewQueue(vaultId, previewRows),
      flags: new EntryFlags(database, vaultId, flagRows),
      importJournal: new ImportJournal(database, blobs, vaultId),
    };
  });
}
