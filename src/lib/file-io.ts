import { MIB } from './bytes';
import { AppError } from './errors';
import { type TaskOptions, throwIfAborted } from './task';
import type { Clock } from '../platform/device';
import type { ByteSink, ByteSource, Directory, FileSystem } from '../platform/files';

type WriteContent = (sink: ByteSink) => Promise<void>;

export function joinPath(parentPath: string, name: string): string {
  if (parentPath === '') return name;
  return name === '' ? parentPath : `${parentPath}/${name}`;
}

export function splitPath(path: string): { parentPath: string; name: string } {
  const slashIndex = path.lastIndexOf('/');
  return { parentPath: path.slice(0, Math.max(slashIndex, 0)), name: path.slice(slashIndex + 1) };
}

/** Returns the temporary path that holds the content of `path` until it is complete. */
export function getPartialPath(path: string): string {
  return `${path}.part`;
}

/** Runs `operation` on an open file handle, and closes the handle even if it fails. */
export async function runWithHandle<Handle extends { close(): Promise<void> }, T>(
  pendingHandle: Promise<Handle>,
  operation: (handle: Handle) => Promise<T>,
): Promise<T> {
  const handle = await pendingHandle;
  try {
    return await operation(handle);
  } finally {
    await handle.close();
  }
}

/** The source holds no file descriptor between reads, so hundreds can wait in a queue. */
export function createFileSource(directory: Directory, path: string, size: number): ByteSource {
  return {
    size,
    read: (offset, length) =>
      runWithHandle(directory.openFile(path), (file) => file.read(offset, length)),
  };
}

/** Returns null if `path` is not a file or is larger than `maxBytes`. */
export async function readFileBytes(
  directory: Directory,
  path: string,
  maxBytes: number,
): Promise<Uint8Array | null> {
  const stats = await directory.getStats(path);
  if (stats?.kind !== 'file' || stats.size > maxBytes) return null;
  return createFileSource(directory, path, stats.size).read(0, stats.size);
}

/** Creates `path` from the output of `writeContent`, and deletes it if that fails. */
export async function writeOrDeleteFile(
  directory: Directory,
  path: string,
  writeContent: WriteContent,
  modifiedAt?: number,
): Promise<void> {
  try {
    await runWithHandle(directory.createFile(path, modifiedAt), writeContent);
  } catch (error) {
    await directory.deletePath(path);
    throw error;
  }
}

/** Writes to a temporary path and renames it, so `path` never holds a partial file. */
export async function writeAndRenameFile(
  fileSystem: FileSystem,
  path: string,
  writeContent: WriteContent,
): Promise<void> {
  await writeOrDeleteFile(fileSystem, getPartialPath(path), writeContent);
  await fileSystem.moveFile(getPartialPath(path), path);
}

export function writeFileBytes(
  fileSystem: FileSystem,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  return writeAndRenameFile(fileSystem, path, (sink) => sink.write(bytes));
}

/** Copies `path` from `source` to the same path in `target`, in constant memory. */
export function copyFile(
  clock: Pick<Clock, 'yieldIfBusy'>,
  source: Pick<Directory, 'openFile'>,
  target: Directory,
  path: string,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  return runWithHandle(source.openFile(path), (reader) =>
    writeOrDeleteFile(target, path, async (sink) => {
      let offset = 0;
      while (offset < reader.size) {
        await clock.yieldIfBusy();
        throwIfAborted(signal);
        const slice = await reader.read(offset, Math.min(MIB, reader.size - offset));
        if (slice.length === 0) throw new AppError('copy-failed');
        await sink.write(slice);
        offset += slice.length;
        onProgress?.(offset);
      }
    }),
  );
}
