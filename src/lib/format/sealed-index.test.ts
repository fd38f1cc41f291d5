import fc from 'fast-check';
import { expect, it } from 'vitest';

import { sealBox } from './box';
import { nodeEngine } from '../../../cli/node/engine';
import { buildFile, buildFolder, buildIndex } from '../../../test/support/entries';
import { arbitraryMutation, PROPERTY_OPTIONS } from '../../../test/support/mutations';
import { utf8 } from '../bytes';
import { MasterKey } from './master-key';
import { openIndex, sealIndex } from './sealed-index';
import { renameEntry } from '../tree/edits';
import { merge } from '../tree/merge';
import { repair } from '../tree/repair';
import { Tree } from '../tree/tree';

const key = new MasterKey(new Uint8Array(32).fill(7));
const INDEX = buildIndex([buildFolder('a'), buildFile('b', { parentId: 'a' })]);

const roundTrip = async (index) =>
  openIndex(nodeEngine, key, await sealIndex(nodeEngine, key, index));

it.each([0, 1, 1000, 2001])('round-trips an index of %i entries', async (length) => {
  const index = buildIndex(
    Array.from({ length }, (_, entryIndex) => buildFile(`東京 ${entryIndex}`)),
  );
  expect(await roundTrip(index)).toEqual(index);
});

it('writes an edit to a slice that was serialized before', async () => {
  await sealIndex(nodeEngine, key, INDEX);
  const editedIndex = renameEntry(new Tree(INDEX), 'b', 'renamed', 0);
  expect(await roundTrip(editedIndex)).toEqual(editedIndex);
});

it('keeps unknown fields through a merge and an edit', async () => {
  const index = await roundTrip(buildIndex([buildFile('a', { color: 'red' })], { theme: 'dark' }));
  const editedIndex = await roundTrip(renameEntry(new Tree(merge(index)), 'a', 'b', 0));
  expect(editedIndex).toMatchObject({ theme: 'dark', entries: [{ name: 'b', color: 'red' }] });
});

it('rejects an index whose blob name could escape the data directory', async () => {
  expect(
    await roundTrip(buildIndex([buildFile('a', { blobName: '../../../../../../abc' })])),
  ).toBeNull();
});

it('refuses to write an index above the size limit', async () => {
  await expect(sealIndex(nodeEngine, key, INDEX, 100)).rejects.toMatchObject({
    kind: 'vault-full',
  });
});

it('refuses to seal with a zeroed key', async () => {
  const zeroedKey = new MasterKey(new Uint8Array(32));
  zeroedKey.wipe();
  await expect(sealIndex(nodeEngine, zeroedKey, INDEX)).rejects.toMatchObject({ kind: 'locked' });
});

it('returns null for any mutation of the ciphertext', async () => {
  const property = fc.asyncProperty(
    arbitraryMutation(await sealIndex(nodeEngine, key, INDEX)),
    async (mutated) => {
      expect(await openIndex(nodeEngine, key, mutated)).toBeNull();
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('returns null or a repairable index for any mutation of the plaintext', async () => {
  const property = fc.asyncProperty(
    arbitraryMutation(utf8(JSON.stringify(INDEX))),
    async (mutated) => {
      const index = await openIndex(
        nodeEngine,
        key,
        await sealBox(nodeEngine.cipher, key.borrow(), mutated),
      );
      const tree = new Tree(repair(merge(index ?? INDEX)).index);
      expect(tree.paths().size).toBe(tree.entries.length);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
