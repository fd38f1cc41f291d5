import { type File, FileMode, Paths } from 'expo-file-system';

import { AppError } from '../../lib/errors';
import type { FileReader, FileWriter } from '../files';

const LOW_DISK_SPACE_BYTES = 16 * 1024 * 1024;

/** Runs a write operation, and reports its failure as `device-full` if the volume has no space. */
export async function translateWriteErrors<T>(operation: () => T | Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (cause) {
    // iOS localizes its error messages, so the free space is checked as well.
    const isFull =
      /ENOSPC|No space left/i.test(String(cause)) ||
      Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES;
    throw isFull ? new AppError('device-full', { cause }) : cause;
  }
}

// expo-file-system does not retain the descriptor of a content:// handle, so Android's garbage
// collector can close it at any time. Readers and writers therefore reopen once after an error.

export function openReader(file: File): FileReader {
  let handle = file.open(FileMode.ReadOnly);
  const readRange = (offset: number, length: number): Uint8Array => {
    handle.offset = offset;
    return handle.readBytes(length);
  };
  return {
    size: handle.size ?? 0,
    async read(offset, length) {
      try {
        return readRange(offset, length);
      } catch {
        handle = file.open(FileMode.ReadOnly);
        return readRange(offset, length);
      }
    },
    close: async () => handle.close(),
  };
}

export function openWriter(
  file: File,
  mode: FileMode.Truncate | FileMode.Append | FileMode.WriteOnly,
): FileWriter {
  let handle = file.open(mode);
  let expectedSize = mode === FileMode.Append ? file.size : 0;
  return {
    write: (bytes) =>
      translateWriteErrors(() => {
        try {
          handle.writeBytes(bytes);
        } catch (error) {
          const writtenCount = file.size - expectedSize;
          if (!file.uri.startsWith('content:') || writtenCount < 0) throw error;
          handle = file.open(FileMode.Append);
          handle.writeBytes(bytes.subarray(writtenCount));
        }
        expectedSize += bytes.length;
      }),
    close: () => translateWriteErrors(() => handle.close()),
  };
}
