import { isBlobName } from '../format/index-guard';

// A vault's folder looks the same on the device, at a provider and in a backup.

export const HEADER_FILE = 'vault.json';
export const INDEX_FILE = 'index.enc';
export const DATA_FOLDER = 'data';

const BLOB_EXTENSION = '.bin';

export function blobPath(blobName: string): string {
  return `${DATA_FOLDER}/${blobName}${BLOB_EXTENSION}`;
}

/** The blob that a file in the data folder holds, or null for any other file. */
export function blobNameOf(fileName: string): string | null {
  const blobName = fileName.slice(0, -BLOB_EXTENSION.length);
  return fileName.endsWith(BLOB_EXTENSION) && isBlobName(blobName) ? blobName : null;
}

/** Providers and downloads name their copies "index (1).enc" or "index (conflicted copy).enc". */
export function isIndexCopy({ name, kind }: { name: string; kind: string }): boolean {
  return kind === 'file' && name.startsWith('index') && name.endsWith('.enc');
}

/** Where a damaged index is kept before a good one takes its place. */
export function damagedCopyName(now: number): string {
  return `damaged-${new Date(now).toISOString().replace(/[:.]/g, '-')}.bak`;
}
