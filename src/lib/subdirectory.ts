import { joinPath } from './file-io';
import type { Directory, FileSystem } from '../platform/files';

/** Returns a view of `parent` whose paths are relative to `rootPath`. */
export function scopeDirectory(parent: Directory, rootPath: string): Directory {
  return {
    listEntries: (path) => parent.listEntries(joinPath(rootPath, path)),
    getStats: (path) => parent.getStats(joinPath(rootPath, path)),
    openFile: (path) => parent.openFile(joinPath(rootPath, path)),
    createFile: (path, modifiedAt) => parent.createFile(joinPath(rootPath, path), modifiedAt),
    createDirectory: (path) => parent.createDirectory(joinPath(rootPath, path)),
    deletePath: (path) => parent.deletePath(joinPath(rootPath, path)),
    getUri: (path, mime) => parent.getUri(joinPath(rootPath, path), mime),
  };
}

export function scopeFileSystem(parent: FileSystem, rootPath: string): FileSystem {
  return {
    ...scopeDirectory(parent, rootPath),
    moveFile: (sourcePath, targetPath) =>
      parent.moveFile(joinPath(rootPath, sourcePath), joinPath(rootPath, targetPath)),
    openForAppend: (path) => parent.openForAppend(joinPath(rootPath, path)),
  };
}
