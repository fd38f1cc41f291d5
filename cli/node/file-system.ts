import fs from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { BatchingWriter } from './file-writer';
import { AppError, catchNotFound } from '../../src/lib/errors';
import type { FileReader, FileStats, FileSystem, FileWriter } from '../../src/platform/files';

const FILE_MODE = 0o600;
const DIRECTORY_MODE = 0o700;

export function createNodeFileSystem(rootPath: string): FileSystem {
  const resolvePath = (path: string): string => resolve(rootPath, path);
  return {
    listEntries: (path) =>
      translateErrors(() => fs.readdirSync(resolvePath(path), { withFileTypes: true })).then(
        (entries) =>
          entries.map((entry) => ({
            name: entry.name,
            kind: entry.isDirectory() ? 'directory' : 'file',
          })),
        catchNotFound([]),
      ),
    getStats: (path) =>
      translateErrors(() => readStats(resolvePath(path))).catch(catchNotFound(null)),
    openFile: (path) => translateErrors(() => createReader(fs.openSync(resolvePath(path), 'r'))),
    createFile: (path, modifiedAt) =>
      translateErrors(() =>
        createWriter(fs.openSync(resolvePath(path), 'w', FILE_MODE), modifiedAt),
      ),
    openForAppend: (path) =>
      translateErrors(() => createWriter(fs.openSync(resolvePath(path), 'a', FILE_MODE))),
    createDirectory: (path) =>
      translateErrors(
        () => void fs.mkdirSync(resolvePath(path), { recursive: true, mode: DIRECTORY_MODE }),
      ),
    moveFile: (sourcePath, targetPath) =>
      translateErrors(() => fs.renameSync(resolvePath(sourcePath), resolvePath(targetPath))),
    deletePath: (path) =>
      translateErrors(() => fs.rmSync(resolvePath(path), { recursive: true, force: true })),
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
  };
}

/** Calls fsync on each of `filePaths` and then on `directoryPath`, all relative to `rootPath`. */
export function flushToDisk(
  rootPath: string,
  filePaths: readonly string[],
  directoryPath: string,
): void {
  const flushPath = (path: string, flags: string): void => {
    const fd = fs.openSync(resolve(rootPath, path), flags);
    fs.fsyncSync(fd);
    fs.closeSync(fd);
  };
  for (const path of filePaths) flushPath(path, 'r+');
  // Windows cannot open a directory, and NTFS journals directory entries itself.
  if (process.platform !== 'win32') flushPath(directoryPath, 'r');
}

function readStats(path: string): FileStats {
  const linkStats = fs.lstatSync(path);
  const stats = linkStats.isSymbolicLink() ? fs.statSync(path) : linkStats;
  if (!stats.isFile() && !linkStats.isDirectory()) {
    // A directory symlink can form a cycle, and reading a pipe or a device may never end.
    const message = stats.isDirectory()
      ? 'Links to folders are not followed.'
      : 'This is not a regular file.';
    throw new AppError('invalid-input', { message });
  }
  return {
    kind: stats.isFile() ? 'file' : 'directory',
    size: stats.size,
    modifiedAt: stats.mtime.getTime(),
  };
}

function createReader(fd: number): FileReader {
  return {
    size: fs.fstatSync(fd).size,
    read: (offset, length, buffer = new Uint8Array(length)) =>
      translateErrors(() => {
        let totalRead = 0;
        while (totalRead < length) {
          const bytesRead = fs.readSync(
            fd,
            buffer,
            totalRead,
            length - totalRead,
            offset + totalRead,
          );
          if (bytesRead === 0) break;
          totalRead += bytesRead;
        }
        return buffer.subarray(0, totalRead);
      }),
    close: () => translateErrors(() => fs.closeSync(fd)),
  };
}

function createWriter(fd: number, modifiedAt?: number): FileWriter {
  const writer = new BatchingWriter(fd);
  return {
    write: (bytes) => translateErrors(() => writer.writeBytes(bytes)),
    close: () =>
      translateErrors(() => {
        if (modifiedAt !== undefined)
          fs.futimesSync(fd, new Date(modifiedAt), new Date(modifiedAt));
        fs.closeSync(fd);
      }),
  };
}

/** Runs `operation` and maps errno codes to the `AppError` kinds that `Directory` documents. */
async function translateErrors<T>(operation: () => T | Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ENOTDIR') throw new AppError('not-found', { cause });
    if (code === 'ENOSPC' || code === 'EDQUOT') throw new AppError('device-full', { cause });
    throw cause;
  }
}
