import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';

import { ignoreError } from '../../lib/errors';
import type { FileReader } from '../files';
import type { PickedFile } from '../pickers';
import { openReader, translateWriteErrors } from './file-handles';

const STREAM_COPIES_DIRECTORY = 'stream-copies';

/** The cache subdirectories that hold plaintext written by this module or by Expo modules. */
const PLAINTEXT_DIRECTORIES = [
  STREAM_COPIES_DIRECTORY,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

/** The iOS document picker copies its selection here, outside `Paths.cache`. */
function getIosTemporaryDirectory(): Directory {
  return new Directory(Paths.document.parentDirectory, 'tmp');
}

export async function deleteTemporaryCopies(): Promise<void> {
  const targets: (File | Directory)[] = PLAINTEXT_DIRECTORIES.map(
    (name) => new Directory(Paths.cache, name),
  );
  if (Platform.OS === 'ios' && getIosTemporaryDirectory().exists)
    targets.push(...getIosTemporaryDirectory().list());
  await Promise.allSettled(
    targets.filter(({ exists }) => exists).map(async (target) => target.delete()),
  );
}

/** Deleting any other URI, such as a content:// one, would delete the user's original. */
function isTemporaryCopy(uri: string): boolean {
  // iOS reports the same directory as both /var and /private/var.
  const toPath = (fileUri: string): string =>
    fileUri.replace(/^file:\/+(private\/)?/, '/').replace(/\/$/, '');
  return [Paths.cache, getIosTemporaryDirectory()].some((root) =>
    toPath(uri).startsWith(`${toPath(root.uri)}/`),
  );
}

export function toPickedFile(
  uri: string,
  metadata: Pick<PickedFile, 'name' | 'mime' | 'size' | 'modifiedAt'>,
): PickedFile {
  return {
    ...metadata,
    openFile: () => openExternalFile(new File(uri)),
    getUri: async () => uri,
    async deleteTemporaryCopy() {
      const file = new File(uri);
      if (isTemporaryCopy(uri) && file.exists) file.delete();
    },
  };
}

/** A content provider can serve a pipe, which has no size and cannot seek. That is copied first. */
export async function openExternalFile(file: File): Promise<FileReader> {
  const reader = await Promise.resolve(file).then(openReader).catch(ignoreError);
  if (reader && reader.size > 0) return reader;
  await reader?.close();

  const copy = new File(Paths.cache, STREAM_COPIES_DIRECTORY, uuid());
  await translateWriteErrors(() => {
    copy.parentDirectory.create({ idempotent: true });
    return file.copy(copy);
  });
  const copyReader = openReader(copy);
  return { ...copyReader, close: () => copyReader.close().finally(() => copy.delete()) };
}
