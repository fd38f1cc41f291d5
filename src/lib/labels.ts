import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import prettyBytes from 'pretty-bytes';

import type { VaultRef } from './db/schema';
import { dateOf, type Entry } from './tree/entry';
import type { Tree } from './tree/tree';

export const LOCATION_LABELS: Record<VaultRef['location'], string> = {
  local: 'Local',
  gdrive: 'Drive',
  dropbox: 'Dropbox',
};

export const PROVIDER_NAMES = { gdrive: 'Google Drive', dropbox: 'Dropbox' } as const;

// Constructing a formatter is slow on Hermes, so each is created once.
const dateFormatter = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const monthFormatter = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' });

export function formatSize(byteCount: number): string {
  return prettyBytes(Math.round(byteCount));
}

export function formatEntryDate(entry: Entry): string {
  return dateFormatter.format(Date.parse(dateOf(entry)));
}

export function formatMonth(date: Date): string {
  return monthFormatter.format(date);
}

function formatTimeAgo(timestamp: number, now: number): string {
  return now - timestamp < 60_000
    ? 'just now'
    : formatDistanceStrict(timestamp, now, { addSuffix: true });
}

/** Returns a string of at most 3 characters, such as "45s", "12m" or "3h". */
export function formatShortDuration(seconds: number): string {
  if (seconds < 60) return `${Math.ceil(seconds)}s`;
  return seconds < 3600
    ? `${Math.round(seconds / 60)}m`
    : `${Math.min(99, Math.round(seconds / 3600))}h`;
}

export function formatEntrySummary(entry: Entry): string {
  return `${entry.kind === 'file' ? formatSize(entry.size) : 'Folder'} · ${formatEntryDate(entry)}`;
}

export function formatFolderPath(vaultName: string, tree: Tree, folderId: string | null): string {
  return [vaultName, ...tree.pathTo(folderId).map(({ name }) => name)].join(' / ');
}

export function formatLastSync({ lastSyncAt }: VaultRef, now: number): string {
  return lastSyncAt === null ? 'Not synced yet' : `Synced ${formatTimeAgo(lastSyncAt, now)}`;
}

export function formatLastBackup({ lastBackupAt }: VaultRef, now: number): string {
  return lastBackupAt === null
    ? 'Never backed up'
    : `Backed up ${formatTimeAgo(lastBackupAt, now)}`;
}
