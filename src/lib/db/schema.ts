import {
  type AnySQLiteColumn,
  customType,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { ErrorKind } from '../errors';
import { PROVIDER_IDS } from '../providers/provider';
import { SORT_FIELDS } from '../tree/sort';

// The database is not encrypted. It must never hold a token, a key or a file name, so errors are
// stored by kind and the index only as ciphertext. Timestamps are Unix milliseconds.

/** Drizzle's own blob column needs `Buffer`, which React Native does not have. */
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

export const providerAccounts = sqliteTable('provider_accounts', {
  id: text().primaryKey(),
  provider: text({ enum: PROVIDER_IDS }).notNull(),
  label: text().notNull(),
  remoteId: text().notNull(),
  /** An unlinked account keeps its row, so linking it again restores access to its vaults. */
  isLinked: integer({ mode: 'boolean' }).notNull(),
});

export const vaultRefs = sqliteTable('vault_refs', {
  /** Local to this device. A vault and its restored backup share a header, but not this id. */
  id: text().primaryKey(),
  name: text().notNull(),
  location: text({ enum: ['local', ...PROVIDER_IDS] }).notNull(),
  providerAccountId: text().references(() => providerAccounts.id),
  remoteFolderId: text(),
  /** Relative to the app's storage root, which iOS moves on an update. */
  localPath: text().notNull(),
  lastSyncAt: integer(),
  syncState: text({ enum: ['idle', 'syncing', 'pending', 'error', 'conflict'] }).notNull(),
  syncError: text().$type<ErrorKind>(),
  lastBackupAt: integer(),
  createdAt: integer().notNull(),
});

const getVaultIdColumn = (): AnySQLiteColumn => vaultRefs.id;
const CASCADE = { onDelete: 'cascade' } as const;

/** The authoritative local index. The phone's file API has no atomic replace, but SQLite does. */
export const sealedIndexes = sqliteTable('sealed_indexes', {
  vaultId: text().primaryKey().references(getVaultIdColumn, CASCADE),
  sealed: bytes().notNull(),
});

interface MergedCopy {
  id: string;
  revision: string;
  version: number;
  contentHash: string;
}

export const syncCheckpoints = sqliteTable('sync_checkpoints', {
  vaultId: text().primaryKey().references(getVaultIdColumn, CASCADE),
  commitCount: integer().notNull(),
  /** The value of `commitCount` when the index was last published or found equal. */
  publishedCommitCount: integer().notNull(),
  /** The remote index copy that is already merged, and so is not downloaded again. */
  mergedCopy: text({ mode: 'json' }).$type<MergedCopy>(),
  /** How many leading items of the index's `removed` list have had their remote blobs deleted. */
  deletedRemovalCount: integer().notNull(),
  lastSweepAt: integer().notNull(),
  /** A sealed empty index. Non-null until the remote folder has been initialized with it. */
  initialIndex: bytes(),
});

export const transfers = sqliteTable('transfers', {
  id: text().primaryKey(),
  vaultId: text().notNull().references(getVaultIdColumn, CASCADE),
  entryId: text().notNull(),
  direction: text({ enum: ['up', 'down'] }).notNull(),
  /** `running` is derived at runtime, so a killed app leaves its transfers `queued`. */
  state: text({ enum: ['queued', 'done', 'failed', 'cancelled'] }).notNull(),
  /** Uploads only. `stored`: the blob is at the provider. `closed`: nothing is left to publish. */
  uploadStage: text({ enum: ['queued', 'stored', 'closed'] }),
  /** Downloads only. True if the blob is kept offline, and false if it goes to the cache. */
  isPinned: integer({ mode: 'boolean' }).notNull(),
  blobName: text().notNull(),
  blobLength: integer().notNull(),
  bytesDone: integer().notNull(),
  resumeState: text(),
  error: text().$type<ErrorKind>(),
  createdAt: integer().notNull(),
});

/** Blobs of an import whose entries are not committed. Only these may be deleted as orphans. */
export const uncommittedBlobs = sqliteTable(
  'uncommitted_blobs',
  {
    vaultId: text().notNull().references(getVaultIdColumn, CASCADE),
    blobName: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.vaultId, table.blobName] })],
);

/** Preview blobs that are not yet at the provider. They are never listed as transfers. */
export const previewUploads = sqliteTable(
  'preview_uploads',
  {
    vaultId: text().notNull().references(getVaultIdColumn, CASCADE),
    entryId: text().notNull(),
    blobName: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.vaultId, table.entryId] })],
);

export const entryFlags = sqliteTable(
  'entry_flags',
  {
    vaultId: text().notNull().references(getVaultIdColumn, CASCADE),
    entryId: text().notNull(),
    flag: text({ enum: ['damaged', 'pinned'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.vaultId, table.entryId, table.flag] })],
);

/** A single row. The column defaults are the app's default settings. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  autoLockMinutes: integer().notNull().default(5),
  wifiOnly: integer({ mode: 'boolean' }).notNull().default(false),
  sortBy: text({ enum: SORT_FIELDS }).notNull().default('date'),
  sortDescending: integer({ mode: 'boolean' }).notNull().default(true),
  layout: text({ enum: ['list', 'grid'] })
    .notNull()
    .default('list'),
  hasSeenOriginalsNotice: integer({ mode: 'boolean' }).notNull().default(false),
});

export type ProviderAccount = typeof providerAccounts.$inferSelect;
export type VaultRef = typeof vaultRefs.$inferSelect;
export type SyncCheckpoint = typeof syncCheckpoints.$inferSelect;
export type Transfer = typeof transfers.$inferSelect;
export type PreviewUpload = typeof previewUploads.$inferSelect;
export type EntryFlag = (typeof entryFlags.$inferSelect)['flag'];
export type Settings = Omit<typeof settings.$inferSelect, 'id'>;
