import pMap from 'p-map';

import { browserClock } from './device';
import { appStorage, createBlobReader } from './file-system';
import { processStore, switchStore } from './simulator';
import { openDirectorySheet } from './system-sheets';
import { copyFile, splitPath } from '../../src/lib/file-io';
import type { Directory } from '../../src/platform/files';
import type { PickedFile, Pickers, Sharing } from '../../src/platform/pickers';

const PICKER_COPIES_PATH = 'cache/picker';

export function openFileDialog(
  attributes: { accept?: string; webkitdirectory?: boolean } = {},
): Promise<File[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', multiple: true },
    attributes,
  );
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function saveBrowserFile(
  file: File,
  directory: Directory,
  path: string,
): Promise<void> {
  await directory.createDirectory(splitPath(path).parentPath);
  await copyFile(browserClock, { openFile: async () => createBlobReader(file) }, directory, path);
}

export async function downloadFile(directory: Directory, path: string): Promise<void> {
  const href = await directory.getUri(path, 'application/octet-stream');
  Object.assign(document.createElement('a'), { href, download: splitPath(path).name }).click();
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    mime: file.type,
    size: file.size,
    modifiedAt: file.lastModified,
    openFile: async () => createBlobReader(file),
    getUri: async () => URL.createObjectURL(file),
    deleteTemporaryCopy: () => Promise.resolve(),
  };
}

/** Like the phone's photo picker, this makes a plaintext copy in the cache and reports no date. */
async function toPickedMedia(file: File): Promise<PickedFile> {
  const path = `${PICKER_COPIES_PATH}/${crypto.randomUUID()}`;
  await saveBrowserFile(file, appStorage, path);
  return {
    ...toPickedFile(file),
    modifiedAt: null,
    openFile: () => appStorage.openFile(path),
    deleteTemporaryCopy: () => appStorage.deletePath(path),
  };
}

export const browserPickers: Pickers = {
  pickFiles: async () => (await openFileDialog()).map(toPickedFile),
  requestMediaPermission: async () => switchStore.getState().isPhotoAccessAllowed,
  pickMedia: async () =>
    pMap(await openFileDialog({ accept: 'image/*,video/*' }), toPickedMedia, { concurrency: 8 }),
  pickDirectory: openDirectorySheet,
  deleteTemporaryCopies: () => appStorage.deletePath(PICKER_COPIES_PATH),
};

export const browserSharing: Sharing = {
  shareFile: (path) => downloadFile(appStorage, path),
  async takeReceivedFiles() {
    const { receivedFiles } = processStore.getState();
    processStore.setState({ receivedFiles: [] });
    return receivedFiles.map(toPickedFile);
  },
};
