import fs from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { AppError, ifMissing } from '../../src/lib/errors';
import type { FileFacts, FileReader, Files, FileWriter } from '../../src/platform/files';

/** A smaller write is over sooner than a trip to the thread pool. A larger one overlaps the cipher. */
const BACKGROUND_WRITE_BYTES = 256 * 1024;

const OWNER_ONLY = { file: 0o600, folder: 0o700 };

const writeInBackground = promisify(fs.write);

export function nodeFiles(root: string): Files {
  const at = (path: string): string => resolve(root, path);
  return {
    list: (path) =>
      call(() => fs.readdirSync(at(path), { withFileTypes: true })).then(
        (items) =>
          items.map((item) => ({ name: item.name, kind: item.isDirectory() ? 'folder' : 'file' })),
        ifMissing([]),
      ),
    stat: (path) => call(() => factsOf(at(path))).catch(ifMissing(null)),
    open: (path) => call(() => reader(fs.openSync(at(path), 'r'))),
    create: (path, modifiedAt) =>
      call(() => writer(fs.openSync(at(path), 'w', OWNER_ONLY.file), 0, modifiedAt)),
    append: (path) =>
      call(() => {
        const fd = fs.openSync(
          at(path),
          fs.constants.O_WRONLY | fs.constants.O_CREAT,
          OWNER_ONLY.file,
        );
        return writer(fd, fs.fstatSync(fd).size);
      }),
    makeFolder: (path) =>
      call(() => void fs.mkdirSync(at(path), { recursive: true, mode: OWNER_ONLY.folder })),
    move: (from, to) => call(() => fs.renameSync(at(from), at(to))),
    remove: (path) => call(() => fs.rmSync(at(path), { recursive: true, force: true })),
    uri: async (path) => pathToFileURL(at(path)).href,
  };
}

/** Waits until files and folders are on the disk itself. */
export function flushToDisk(root: string, files: readonly string[], folder: string): void {
  const flush = (path: string, flags: string): void => {
    const fd = fs.openSync(resolve(root, path), flags);
    fs.fsyncSync(fd);
    fs.closeSync(fd);
  };
  for (const path of files) flush(path, 'r+');
  // Windows can't open a folder, and journals its names itself.
  if (process.platform !== 'win32') flush(folder, 'r');
}

function factsOf(path: string): FileFacts {
  const own = fs.lstatSync(path);
  const stats = own.isSymbolicLink() ? fs.statSync(path) : own;
  if (!stats.isFile() && !own.isDirectory()) {
    // A link to a folder can lead in a circle, and reading a pipe or a device may never end.
    const message = stats.isDirectory()
      ? 'Links to folders are not followed.'
      : 'This is not a regular file.';
    throw new AppError('invalid-input', { message });
  }
  return {
    kind: stats.isFile() ? 'file' : 'folder',
    size: stats.size,
    modifiedAt: stats.mtime.getTime(),
  };
}

function reader(fd: number): FileReader {
  return {
    size: fs.fstatSync(fd).size,
    read: (offset, length, scratch = new Uint8Array(length)) =>
      call(() => {
        let filled = 0;
        for (let count = 1; count > 0 && filled < length; filled += count) {
          count = fs.readSync(fd, scratch, filled, length - filled, offset + filled);
        }
        return scratch.subarray(0, filled);
      }),
    close: () => call(() => fs.closeSync(fd)),
  };
}

function writer(fd: number, start: number, modifiedAt?: number): FileWriter {
  let end = start;
  return {
    write: (bytes) =>
      call(async () => {
        const position = end;
        end += bytes.length;
        let done = 0;
        if (bytes.length >= BACKGROUND_WRITE_BYTES) {
          done = (await writeInBackground(fd, bytes, 0, bytes.length, position)).bytesWritten;
        }
        while (done < bytes.length)
          done += fs.writeSync(fd, bytes, done, bytes.length - done, position + done);
      }),
    close: () =>
      call(() => {
        if (modifiedAt !== undefined)
          fs.futimesSync(fd, new Date(modifiedAt), new Date(modifiedAt));
        fs.closeSync(fd);
      }),
  };
}

async function call<T>(action: () => T | Promise<T>): Promise<T> {
  try {
    return await action();
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ENOTDIR') throw new AppError('not-found', { cause });
    if (code === 'ENOSPC' || code === 'EDQUOT') throw new AppError('device-full', { cause });
    throw cause;
  }
}
