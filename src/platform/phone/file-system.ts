import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { AppError } from '../../lib/errors';
import type { FileSystem } from '../files';
import { openReader, openWriter, translateWriteErrors } from './file-handles';

/** Encodes every segment of `path`. `Paths.join` leaves "[", "]" and "|", which Java rejects. */
export function appendToUri(baseUri: string, path: string): string {
  return `${baseUri.replace(/\/$/, '')}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** A `FileSystem` over file:// URIs. */
export function createUriFileSystem(resolveUri: (path: string) => string): FileSystem {
  const getFile = (path: string): File => new File(resolveUri(path));
  const getDirectory = (path: string): Directory => new Directory(resolveUri(path));
  const requireFile = (path: string): File => {
    const file = getFile(path);
    if (!file.exists) throw new AppError('not-found');
    return file;
  };
  // iOS can open a handle only on a file that exists.
  const ensureFile = (path: string): File => {
    const file = getFile(path);
    if (!file.exists) file.create();
    return file;
  };

  return {
    async listEntries(path) {
      const directory = getDirectory(path);
      if (!directory.exists) return [];
      return directory
        .list()
        .map((child) => ({ name: child.name, kind: child instanceof File ? 'file' : 'directory' }));
    },
    async getStats(path) {
      const file = getFile(path);
      if (file.exists) return { kind: 'file', size: file.size, modifiedAt: file.lastModified };
      return getDirectory(path).exists ? { kind: 'directory', size: 0, modifiedAt: null } : null;
    },
    openFile: async (path) => openReader(requireFile(path)),
    createFile: (path) =>
      translateWriteErrors(() => openWriter(ensureFile(path), FileMode.Truncate)),
    openForAppend: (path) =>
      translateWriteErrors(() => openWriter(ensureFile(path), FileMode.Append)),
    createDirectory: (path) =>
      translateWriteErrors(() =>
        getDirectory(path).create({ intermediates: true, idempotent: true }),
      ),
    moveFile: async (sourcePath, targetPath) =>
      requireFile(sourcePath).move(getFile(targetPath), { overwrite: true }),
    async deletePath(path) {
      const file = getFile(path);
      const target = file.exists ? file : getDirectory(path);
      if (target.exists) target.delete();
    },
    getUri: async (path) => resolveUri(path),
  };
}

const ROOT_URIS: Partial<Record<string, string>> = {
  documents: Paths.document.uri,
  cache: Paths.cache.uri,
};

export const appFileSystem = createUriFileSystem((path) => {
  const [rootName = '', ...segments] = path.split('/');
  const rootUri = ROOT_URIS[rootName];
  if (!rootUri) throw new Error('path must start with "documents" or "cache"');
  return appendToUri(rootUri, segments.join('/'));
});
