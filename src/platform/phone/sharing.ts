import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  shareAsync,
} from 'expo-sharing';
import { v4 as uuid } from 'uuid';

import { AppError, ignoreError } from '../../lib/errors';
import type { PickedFile, Sharing } from '../pickers';
import { appFileSystem } from './file-system';
import { toPickedFile } from './temporary-copies';

export function createPhoneSharing(): Sharing {
  const mutex = new Mutex();
  const receivedDirectory = new Directory(Paths.cache, 'received');
  // These files were received by a process that was killed before it imported them.
  if (receivedDirectory.exists) receivedDirectory.delete();

  return {
    shareFile: async (path, mimeType) =>
      shareAsync(await appFileSystem.getUri(path, mimeType), { mimeType }),
    takeReceivedFiles: () =>
      mutex.runExclusive(() => moveReceivedFiles(receivedDirectory).finally(clearSharedPayloads)),
  };
}

/** `clearSharedPayloads` deletes the library's own copies, so they are moved out first. */
async function moveReceivedFiles(targetDirectory: Directory): Promise<PickedFile[]> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return [];
  // Resolving a shared URL would send a request to that URL's host.
  if (payloads.some(({ shareType }) => shareType === 'url' || shareType === 'text')) {
    throw new AppError('invalid-input', {
      message: 'Tuckaway takes files, not links or text. Save it as a file and share that.',
    });
  }

  targetDirectory.create({ idempotent: true });
  const files: PickedFile[] = [];
  for (const {
    contentUri,
    originalName,
    contentMimeType,
    contentSize,
  } of await getResolvedSharedPayloadsAsync()) {
    if (!contentUri) continue;
    const source = new File(contentUri);
    const name = originalName ?? source.name;
    const target = new File(targetDirectory, uuid() + source.extension.replace(/[^.\w]/g, ''));
    // If the move fails, the import reports this file by name as not added.
    await source.move(target).catch(ignoreError);
    files.push(
      toPickedFile(target.uri, {
        name,
        mime: contentMimeType,
        size: contentSize,
        modifiedAt: null,
      }),
    );
  }
  return files;
}
