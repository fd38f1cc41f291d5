import type { ByteSink, ByteSource, Files, Folder } from '../platform/files';
import type { Clock } from '../platform/device';
import { MIB } from './bytes';
import { AppError } from './errors';
import { stopIfCancelled, type Task } from './task';

export function joinPath(folder: string, name: string): string {
  return folder === '' ? name : `${folder}/${name}`;
}

export function splitPath(path: string): { folder: string; name: string } {
  const slash = path.lastIndexOf('/');
  return { folder: path.slice(0, Math.max(slash, 0)), name: path.slice(slash + 1) };
}

/** Where a file stays until it is complete. */
export function partPath(path: string): string {
  return `${path}.part`;
}

/** Runs `work` on a reader or writer, and closes it whatever happens. */
export async function closing<Handle extends { close(): Promise<void> }, T>(
  opening: Promise<Handle>,
  work: (handle: Handle) => Promise<T>,
): Promise<T> {
  const handle = await opening;
  try {
    return await work(handle);
  } finally {
    await handle.close();
  }
}

/** A file as a source that holds no handle between reads, so that hundreds can wait in a queue. */
export function fileSource(folder: Folder, path: string, size: number): ByteSource {
  return {
    size,
    read: (offset, length) => closing(folder.open(path), (file) => file.read(offset, length)),
  };
}

/** Reads a whole file. Gives null if it is missing or longer than `limit`. */
export async function readUpTo(
  folder: Folder,
  path: string,
  limit: number,
): Promise<Uint8Array | null> {
  const facts = await folder.stat(path);
  if (facts?.kind !== 'file' || facts.size > limit) return null;
  return fileSource(folder, path, facts.size).read(0, facts.size);
}

/** Creates a file from what `produce` writes, and removes it again if that fails. */
export async function writeOrRemove(
  folder: Folder,
  path: string,
  produce: (sink: ByteSink) => Promise<void>,
  modifiedAt?: number,
): Promise<void> {
  try {
    await closing(folder.create(path, modifiedAt), produce);
  } catch (error) {
    await folder.remove(path);
    throw error;
  }
}

/** Writes under a temporary name first, so that nothing half-written is ever found at `path`. */
export async function writeWhole(
  files: Files,
  path: string,
  produce: (sink: ByteSink) => Promise<void>,
): Promise<void> {
  await writeOrRemove(files, partPath(path), produce);
  await files.move(partPath(path), path);
}

export function writeBytes(files: Files, path: string, bytes: Uint8Array): Promise<void> {
  return writeWhole(files, path, (sink) => sink.write(bytes));
}

export async function copyBytes(
  clock: Pick<Clock, 'breathe'>,
  source: ByteSource,
  sink: ByteSink,
  { signal, onProgress }: Task,
): Promise<void> {
  for (let offset = 0; offset < source.size;) {
    await clock.breathe();
    stopIfCancelled(signal);
    const slice = await source.read(offset, Math.min(MIB, source.size - offset));
    if (slice.length === 0) throw new AppError('source-changed');
    await sink.write(slice);
    offset += slice.length;
    onProgress?.(offset);
  }
}
