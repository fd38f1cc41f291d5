import { rmSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { CloudFixture } from '../../../test/support/cloud-fixture';
import { DirectoryStore } from '../../../test/support/directory-store';
import {
  createTemporaryDirectory,
  generateBytes,
  hashBytes,
} from '../../../test/support/local-fixture';
import { linkRootFolder } from '../../../test/support/vault-helpers';
import { bytesSource, collectBytes, utf8 } from '../bytes';
import { PART_BYTES } from './parts';

async function openCloudStore(providerId) {
  const cloud = new CloudFixture(providerId);
  cloud.account.faults.pageSize = 2;
  const device = await cloud.launchDevice();
  const { accountId, folderId } = await linkRootFolder(device, providerId);
  const client = device.services.accounts.getClient(accountId);
  const { id } = await client.openStore(folderId).makeFolder('Vault');
  return {
    store: client.openStore(id),
    uncachedStore: client.openStore(id),
    deleteRoot: () => cloud.account.deleteNode(cloud.findNode('Vault')),
  };
}

function openDirectoryStore() {
  const rootPath = createTemporaryDirectory();
  const store = new DirectoryStore(rootPath);
  return { store, uncachedStore: store, deleteRoot: () => rmSync(rootPath, { recursive: true }) };
}

const putText = (store, path, text, options) => store.put(path, bytesSource(utf8(text)), options);
const getBytes = (store, file, options) => collectBytes((sink) => store.get(file, sink, options));
const listNames = async (store, folderPath) =>
  (await store.list(folderPath)).map(({ name }) => name).sort();

describe.each([
  ['Drive', () => openCloudStore('gdrive')],
  ['Dropbox', () => openCloudStore('dropbox')],
  ['a directory', openDirectoryStore],
])('the VaultStore contract on %s', (_name, openStore) => {
  it.each([28, PART_BYTES, PART_BYTES + 1, 2 * PART_BYTES])(
    'round-trips %i bytes',
    async (size) => {
      const { store, uncachedStore } = await openStore();
      const bytes = generateBytes(size);
      await store.put('data/a.bin', bytesSource(bytes));
      expect(hashBytes(await getBytes(uncachedStore, { path: 'data/a.bin' }))).toBe(
        hashBytes(bytes),
      );
    },
  );

  it('lists the item that put returned', async () => {
    const { store, uncachedStore } = await openStore();
    const item = await putText(store, 'index.enc', 'abc');
    expect(item).toMatchObject({ path: 'index.enc', name: 'index.enc', kind: 'file', size: 3 });
    expect(await uncachedStore.list('')).toEqual([item]);
  });

  it('lists every page after concurrent puts', async () => {
    const { store, uncachedStore } = await openStore();
    const names = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];
    await Promise.all(names.map((name) => putText(store, `data/${name}`, name)));
    expect(await listNames(uncachedStore, 'data')).toEqual(names);
    expect(await listNames(uncachedStore, '')).toEqual(['data']);
  });

  it('lists a missing subfolder as empty', async () => {
    const { store } = await openStore();
    expect(await store.list('data')).toEqual([]);
  });

  it('rejects a listing of a deleted root with not-found', async () => {
    const { store, deleteRoot } = await openStore();
    deleteRoot();
    await expect(store.list('')).rejects.toMatchObject({ kind: 'not-found' });
  });

  it('reads the range from start to end', async () => {
    const { store } = await openStore();
    const item = await putText(store, 'data/a', '0123456789');
    expect(await getBytes(store, item, { start: 3, end: 6 })).toEqual(utf8('345'));
  });

  it('rejects a get of a missing file with not-found', async () => {
    const { store } = await openStore();
    await expect(getBytes(store, { path: 'data/a', size: 3 })).rejects.toMatchObject({
      kind: 'not-found',
    });
  });

  it('rejects a get with damaged if the remote size differs', async () => {
    const { store } = await openStore();
    await putText(store, 'data/a', 'abc');
    await expect(getBytes(store, { path: 'data/a', size: 4 })).rejects.toMatchObject({
      kind: 'damaged',
    });
  });

  it('never overwrites a revision that the caller did not expect', async () => {
    const { store } = await openStore();
    const first = await putText(store, 'index.enc', 'first');
    const second = await putText(store, 'index.enc', 'second', {
      expectedRevision: first.revision,
    });
    const [outcome] = await Promise.allSettled([
      putText(store, 'index.enc', 'third', { expectedRevision: first.revision }),
    ]);
    expect(outcome.reason?.kind).toBe(store.allowsDuplicateNames ? undefined : 'conflict');
    expect(await getBytes(store, second)).toEqual(utf8('second'));
  });

  it('accepts a repeated put of identical bytes', async () => {
    const { store } = await openStore();
    await putText(store, 'data/a', 'abc');
    await putText(store, 'data/a', 'abc');
    expect(await getBytes(store, { path: 'data/a', size: 3 })).toEqual(utf8('abc'));
  });

  it('deletes by path, including duplicates, and skips missing files', async () => {
    const { store, uncachedStore } = await openStore();
    for (const name of ['a', 'a', 'b']) await putText(store, `data/${name}`, name);
    await uncachedStore.delete([{ path: 'data/a' }, { path: 'data/missing' }]);
    expect(await listNames(store, 'data')).toEqual(['b']);
  });

  it.each(['it\'s "quoted"', 'Ünïcödé 東京 😀', 'a&b=c%20+d'])(
    'creates a folder named %s',
    async (name) => {
      const { store, uncachedStore } = await openStore();
      await store.makeFolder(name);
      await putText(store, `${name}/${name}`, 'abc');
      expect(await listNames(uncachedStore, '')).toEqual([name]);
      expect(await getBytes(uncachedStore, { path: `${name}/${name}` })).toEqual(utf8('abc'));
    },
  );

  it('rejects a folder name that is taken, ignoring case', async () => {
    const { store } = await openStore();
    await store.makeFolder('Work');
    await expect(store.makeFolder('WORK')).rejects.toMatchObject({ kind: 'name-taken' });
  });

  it('reports upload progress from 0 to the size', async () => {
    const { store } = await openStore();
    const reported = [];
    await putText(store, 'data/a', 'abc', { onProgress: (bytesDone) => reported.push(bytesDone) });
    expect([reported[0], reported.at(-1)]).toEqual([0, 3]);
  });

  it('writes nothing if the signal is aborted', async () => {
    const { store } = await openStore();
    await expect(
      putText(store, 'data/a', 'abc', { signal: AbortSignal.abort() }),
    ).rejects.toMatchObject({ kind: 'cancelled' });
    expect(await store.list('data')).toEqual([]);
  });
});
