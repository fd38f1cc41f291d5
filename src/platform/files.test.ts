import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createNodeFileSystem } from '../../cli/node/file-system';
import {
  deleteFakeStorage,
  Directory,
  resetFakeStorage,
} from '../../test/support/fake-expo-file-system';
import { createTemporaryDirectory } from '../../test/support/local-fixture';
import { MemoryVolume } from '../../test/support/memory-file-system';
import { utf8 } from '../lib/bytes';
import { createFileSource, readFileBytes, runWithHandle, writeOrDeleteFile } from '../lib/file-io';
import { scopeFileSystem } from '../lib/subdirectory';
import { createDocumentTree } from './phone/document-tree';
import { appFileSystem } from './phone/file-system';

vi.mock('expo-file-system', () => import('../../test/support/fake-expo-file-system'));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
beforeEach(resetFakeStorage);
afterAll(deleteFakeStorage);

const FILE_SYSTEMS = [
  ['Node', () => createNodeFileSystem(createTemporaryDirectory())],
  ['memory', () => new MemoryVolume().mountFileSystem()],
  ['the phone', () => scopeFileSystem(appFileSystem, 'documents')],
];

const DOCUMENT_TREES = [
  [
    "Android's shared storage",
    () =>
      createDocumentTree(new Directory('content://com.android.externalstorage.documents/shared')),
  ],
  [
    'an Android provider with opaque ids',
    () => createDocumentTree(new Directory('content://opaque/shared')),
  ],
];

const writeText = (directory, path, text) =>
  writeOrDeleteFile(directory, path, (sink) => sink.write(utf8(text)));

describe.each([...FILE_SYSTEMS, ...DOCUMENT_TREES])(
  'the Directory contract on %s',
  (_name, createDirectory) => {
    it.each(['a [1] | b.txt', '100% %2e%2e%2f#?.txt', '東京 😀.txt'])(
      'round-trips the name %s',
      async (name) => {
        const directory = createDirectory();
        await writeText(directory, name, 'abc');
        expect(await directory.listEntries('')).toEqual([{ name, kind: 'file' }]);
        expect(await readFileBytes(directory, name, 10)).toEqual(utf8('abc'));
      },
    );

    it('returns a short read at the end of a file', async () => {
      const directory = createDirectory();
      await writeText(directory, 'a', 'abcde');
      expect(await createFileSource(directory, 'a', 5).read(3, 10)).toEqual(utf8('de'));
    });

    it('truncates an existing file', async () => {
      const directory = createDirectory();
      await writeText(directory, 'a', 'longer');
      await writeText(directory, 'a', 'ab');
      expect(await directory.getStats('a')).toMatchObject({ kind: 'file', size: 2 });
    });

    it('handles a missing path', async () => {
      const directory = createDirectory();
      expect([
        await directory.listEntries('a/b'),
        await directory.getStats('a/b'),
        await directory.deletePath('a/b'),
      ]).toEqual([[], null, undefined]);
      await expect(directory.openFile('a/b')).rejects.toMatchObject({ kind: 'not-found' });
    });

    it('creates nested directories idempotently, and deletes them recursively', async () => {
      const directory = createDirectory();
      await directory.createDirectory('a/b');
      await directory.createDirectory('a/b');
      await writeText(directory, 'a/b/c', 'abc');
      await directory.deletePath('a');
      expect(await directory.listEntries('')).toEqual([]);
    });
  },
);

describe.each(FILE_SYSTEMS)('the FileSystem contract on %s', (_name, createFileSystem) => {
  it('replaces the target of a move', async () => {
    const fileSystem = createFileSystem();
    await writeText(fileSystem, 'a', 'new');
    await writeText(fileSystem, 'b', 'old');
    await fileSystem.moveFile('a', 'b');
    expect([await fileSystem.getStats('a'), await readFileBytes(fileSystem, 'b', 10)]).toEqual([
      null,
      utf8('new'),
    ]);
  });

  it('appends to a file, creating it first', async () => {
    const fileSystem = createFileSystem();
    for (const text of ['ab', 'cd'])
      await runWithHandle(fileSystem.openForAppend('a'), (writer) => writer.write(utf8(text)));
    expect(await readFileBytes(fileSystem, 'a', 10)).toEqual(utf8('abcd'));
  });
});
