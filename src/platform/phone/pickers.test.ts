import fs from 'node:fs';
import { dirname } from 'node:path';

import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as ExpoSharing from 'expo-sharing';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createDocumentTree } from './document-tree';
import { appFileSystem } from './file-system';
import { phonePickers } from './pickers';
import { createPhoneSharing } from './sharing';
import {
  closeAllHandles,
  deleteFakeStorage,
  Directory,
  Paths,
  resetFakeStorage,
  toDiskPath,
} from '../../../test/support/fake-expo-file-system';
import { utf8 } from '../../lib/bytes';
import { runWithHandle, writeFileBytes } from '../../lib/file-io';

vi.mock('expo-file-system', () => import('../../../test/support/fake-expo-file-system'));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: vi.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
vi.mock('expo-sharing', () => ({
  getSharedPayloads: vi.fn(),
  getResolvedSharedPayloadsAsync: vi.fn(),
  clearSharedPayloads: vi.fn(),
}));

beforeEach(() => {
  vi.resetAllMocks();
  resetFakeStorage();
});
afterAll(deleteFakeStorage);

function createFileAt(uri) {
  fs.mkdirSync(dirname(toDiskPath(uri)), { recursive: true });
  fs.writeFileSync(toDiskPath(uri), 'abcdef');
}

async function pickFileAt(uri) {
  createFileAt(uri);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'a.txt' }] });
  return (await phonePickers.pickFiles())[0];
}

const readAllBytes = (file) =>
  runWithHandle(file.openFile(), (reader) => reader.read(0, reader.size));

describe('a picked file', () => {
  it.each([
    ['content://provider/shared/a', true],
    ['file:///shared/a', true],
    ['file:///app/tmp/Inbox/a', false],
    ['file:///app/Caches/ImagePicker/a', false],
  ])('at %s exists after deleteTemporaryCopy: %s', async (uri, expected) => {
    await (await pickFileAt(uri)).deleteTemporaryCopy();
    expect(fs.existsSync(toDiskPath(uri))).toBe(expected);
  });

  it('is still readable after its descriptor is garbage collected', async () => {
    const reader = await (await pickFileAt('content://provider/shared/a')).openFile();
    closeAllHandles();
    expect(await reader.read(3, 3)).toEqual(utf8('def'));
  });

  it('is read through a temporary copy if its provider has no seekable descriptor', async () => {
    expect(await readAllBytes(await pickFileAt('content://pipe/shared/a'))).toEqual(utf8('abcdef'));
    expect(await appFileSystem.listEntries('cache/stream-copies')).toEqual([]);
  });
});

describe('the pickers', () => {
  it.each(['tmp/Inbox', 'Caches/ImagePicker', 'Caches/ImageManipulator'])(
    'delete leftover plaintext in %s',
    async (path) => {
      createFileAt(`file:///app/${path}/a`);
      await phonePickers.deleteTemporaryCopies();
      expect(fs.existsSync(toDiskPath(`file:///app/${path}/a`))).toBe(false);
    },
  );

  it('name an unnamed photo by its media type, not by its URI', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///app/Caches/ImagePicker/1.jpeg', mimeType: 'image/heic' }],
    });
    expect(await phonePickers.pickMedia()).toMatchObject([
      { name: 'Photo.heic', mime: 'image/heic' },
    ]);
  });

  it('explain a failure to fetch an original from iCloud', async () => {
    launchImageLibraryAsync.mockRejectedValue(
      Object.assign(new Error('Failed to read'), { code: 'ERR_FAILED_TO_READ_IMAGE' }),
    );
    await expect(phonePickers.pickMedia()).rejects.toMatchObject({ kind: 'original-unavailable' });
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ shouldDownloadFromNetwork: true, quality: 1 }),
    );
  });

  it('return null if the directory picker is cancelled', async () => {
    expect(await phonePickers.pickDirectory()).toBeNull();
  });
});

describe('a picked Android directory', () => {
  it('lists display names if document ids are opaque', async () => {
    createFileAt('content://opaque/shared/vault.json');
    expect(
      await createDocumentTree(new Directory('content://opaque/shared')).listEntries(''),
    ).toEqual([{ name: 'vault.json', kind: 'file' }]);
  });

  it('continues a write after its descriptor is garbage collected', async () => {
    const writer = await createDocumentTree(new Directory('content://opaque/shared')).createFile(
      'a',
    );
    await writer.write(utf8('abc'));
    closeAllHandles();
    await writer.write(utf8('def'));
    expect(fs.readFileSync(toDiskPath('content://opaque/shared/a'), 'utf8')).toBe('abcdef');
  });
});

describe('an incoming share', () => {
  it('stays readable after the library has deleted its own copies', async () => {
    const contentUri = 'file:///app/Caches/expo-sharing/1/a.jpg';
    createFileAt(contentUri);
    ExpoSharing.getSharedPayloads.mockReturnValue([{ shareType: 'image' }]);
    ExpoSharing.getResolvedSharedPayloadsAsync.mockResolvedValue([
      { contentUri, originalName: 'a.jpg' },
    ]);
    ExpoSharing.clearSharedPayloads.mockImplementation(() =>
      new Directory(Paths.cache, 'expo-sharing').delete(),
    );
    const [file] = await createPhoneSharing().takeReceivedFiles();
    expect([file.name, await readAllBytes(file)]).toEqual(['a.jpg', utf8('abcdef')]);
  });

  it('is not resolved if it is a URL, which would contact its host', async () => {
    ExpoSharing.getSharedPayloads.mockReturnValue([{ shareType: 'url' }]);
    await expect(createPhoneSharing().takeReceivedFiles()).rejects.toMatchObject({
      kind: 'invalid-input',
    });
    expect(ExpoSharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });
});

it('reports a localized write error as device-full if no space is left', async () => {
  Paths.availableDiskSpace = 0;
  await expect(writeFileBytes(appFileSystem, 'documents/a', utf8('abc'))).rejects.toMatchObject({
    kind: 'device-full',
  });
});
