import fc from 'fast-check';
import { expect, it } from 'vitest';

import { contentLines, merge } from './merge';
import { repair } from './repair';
import {
  buildFile,
  buildFolder,
  buildIndex,
  listIndexPaths,
  toTimestamp,
} from '../../../test/support/entries';
import { PROPERTY_OPTIONS } from '../../../test/support/mutations';

const arbitraryId = fc.constantFrom('1', '2', '3', '4', '5');
const arbitraryEntry = fc
  .record({
    id: arbitraryId,
    parentId: fc.option(arbitraryId),
    name: fc.constantFrom('a', 'A', 'b', 'a (conflict)'),
    modifiedAt: fc.nat(2).map(toTimestamp),
  })
  .map((fields) => buildFolder(fields.id, fields));
const arbitraryIndex = fc.record({
  version: fc.nat(9),
  entries: fc.uniqueArray(arbitraryEntry, { selector: ({ id }) => id }),
  removed: fc.array(
    arbitraryId.map((id) => ({ id, blobNames: [] })),
    { maxLength: 1 },
  ),
});

const getContent = (index) => contentLines(index).sort();
const assertForAllIndexes = (assertion) =>
  fc.assert(
    fc.property(arbitraryIndex, arbitraryIndex, arbitraryIndex, assertion),
    PROPERTY_OPTIONS,
  );

it('merges commutatively', () => {
  assertForAllIndexes((a, b) => {
    expect(getContent(merge(a, b))).toEqual(getContent(merge(b, a)));
  });
});

it('merges associatively', () => {
  assertForAllIndexes((a, b, c) => {
    expect(getContent(merge(merge(a, b), c))).toEqual(getContent(merge(a, merge(b, c))));
  });
});

it('repairs any merge into a tree in which every entry has a unique path', () => {
  assertForAllIndexes((a, b) => {
    const { index } = repair(merge(a, b));
    expect(new Set(listIndexPaths(index).map((path) => path.toLowerCase())).size).toBe(
      index.entries.length,
    );
  });
});

it('does not undo a repair when an input is merged again', () => {
  assertForAllIndexes((a, b) => {
    const { index } = repair(merge(a, b));
    expect(getContent(merge(index, a))).toEqual(getContent(index));
  });
});

it('keeps the oldest name in a clash and numbers the others', () => {
  const entries = [3, 1, 2].map((time) =>
    buildFile(`id ${time}`, { name: 'a.txt', modifiedAt: toTimestamp(time) }),
  );
  expect(repair(buildIndex(entries)).index.entries.map(({ name }) => name)).toEqual([
    'a (conflict 2).txt',
    'a.txt',
    'a (conflict).txt',
  ]);
});

it('repairs a cycle of 50,000 folders without recursion', () => {
  const entries = Array.from({ length: 50_000 }, (_, index) =>
    buildFolder(`${index}`, { parentId: `${(index + 1) % 50_000}` }),
  );
  expect(repair(buildIndex(entries)).repairs).toMatchObject([
    { after: { id: '0', parentId: null } },
  ]);
});
