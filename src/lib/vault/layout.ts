import { isBlobName } from '../format/index-guard';

// A vault directory has the same layout on the device, at a provider and in a backup.

export const HEADER_FILE = 'vault.json';
export const INDEX_FILE = 'index.enc';
export const DATA_DIRECTORY = 'data';

const BLOB_EXTENSION = '.bin';

export function getBlobPath(blobName: string): string {
  return `${DATA_DIRECTORY}/${blobName}${BLOB_EXTENSION}`;
}

/** Returns null if `fileName` is not the name of a blob file. */
export function parseBlobName(fileName: string): string | null {
  const blobName = fileName.slice(0, -BLOB_EXTENSION.length);
  return fileName.endsWith(BLOB_EXTENSION) && isBlobName(blobName) ? blobName : null;
}

export function isHeaderFile({ name, kind }: { name: string; kind: string }): boolean {
  return kind === 'file' && name === HEADER_FILE;
}

/** Also matches duplicates such as "index (1).enc" and "index (conflicted copy).enc". */
export function isIndexCopy({ name, kind }: { name: string; kind: string }): boolean {
  return kind === 'file' && name.startsWith('index') && name.endsWith('.enc');
}

/** Returns the file name that preserves a damaged index before it is replaced. */
export function getDamagedCopyName(timestamp: number): string {
  return `damaged-${new Date(timestamp).toISOString().replace(/[:.]/g, '-')}.bak`;
}
