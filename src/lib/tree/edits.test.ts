import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addEntries, checkRoom, moveEntries, removeEntries, renameEntry } from './edits';
import { nameProblem } from './names';
import { repair } from './repair';
import { Tree } from './tree';
import {
  buildFile,
  buildFolder,
  buildTree,
  listIndexPaths,
  toTimestamp,
} from '../../../test/support/entries';
import { PROPERTY_OPTIONS } from '../../../test/support/mutations';

const tree = buildTree(
  buildFolder('A'),
  buildFolder('B', { parentId: 'A' }),
  buildFile('a.pdf'),
  buildFile('é'),
);

describe('addEntries', () => {
  const addNames = (names) =>
    addEntries(
      tree,
      names.map((name, index) => buildFile(`new ${index}`, { name })),
      0,
    );
  const listAddedNames = (names) =>
    addNames(names)
      .entries.slice(tree.entries.length)
      .map(({ name }) => name);

  it('numbers a colliding name before its extension, ignoring case', () => {
    expect(listAddedNames(['A.PDF', 'a.pdf'])).toEqual(['A (2).PDF', 'a (3).pdf']);
  });

  it('treats composed and decomposed accents as the same name', () => {
    expect(listAddedNames(['e\u0301'])).toEqual(['é (2)']);
  });

  it('turns any imported names into valid, unique names', () => {
    const arbitraryName = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('', '.', '..', 'a/b', 'x'.repeat(300), '\n'),
    );
    const property = fc.property(fc.array(arbitraryName), (names) => {
      expect(listAddedNames(names).filter((name) => nameProblem(name))).toEqual([]);
      expect(repair(addNames(names)).repairs).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('refuses to exceed 200,000 entries', () => {
    expect(() => checkRoom(tree, 200_001 - tree.entries.length)).toThrow('reached its limit');
  });
});

describe('renameEntry', () => {
  it.each(['', '  ', '.', '..', 'a/b', 'a\tb', 'x'.repeat(256)])('rejects the name %j', (name) => {
    expect(() => renameEntry(tree, 'a.pdf', name, 0)).toThrow(
      expect.objectContaining({ kind: 'invalid-input' }),
    );
  });

  it("rejects a sibling's name in another case", () => {
    expect(() => renameEntry(tree, 'a.pdf', 'É', 0)).toThrow(
      expect.objectContaining({ kind: 'name-taken' }),
    );
  });

  it('allows changing only the case of a name', () => {
    expect(listIndexPaths(renameEntry(tree, 'a.pdf', ' A.pdf ', 0))).toContain('A.pdf');
  });

  it('advances modifiedAt even if the clock is behind', () => {
    expect(new Tree(renameEntry(tree, 'a.pdf', 'b.pdf', 0)).get('a.pdf').modifiedAt).toBe(
      toTimestamp(1001),
    );
  });
});

describe('moveEntries', () => {
  it.each(['A', 'B'])('rejects moving A into %s', (parentId) => {
    expect(() => moveEntries(tree, ['A'], parentId, 0)).toThrow(
      expect.objectContaining({ kind: 'move-into-itself' }),
    );
  });

  it('rejects a move onto an existing name', () => {
    const clashingTree = buildTree(
      buildFolder('A'),
      buildFile('x'),
      buildFile('y', { name: 'X', parentId: 'A' }),
    );
    expect(() => moveEntries(clashingTree, ['x'], 'A', 0)).toThrow(
      expect.objectContaining({ kind: 'name-taken' }),
    );
  });
});

describe('removeEntries', () => {
  it('marks an entry as deleted, and the next edit drops it', () => {
    const markedIndex = removeEntries(tree, [{ id: 'é', blobNames: [] }]);
    expect(markedIndex.entries.at(-1)).toMatchObject({ id: 'é', deleted: true });
    const nextIndex = renameEntry(new Tree(markedIndex), 'a.pdf', 'b.pdf', 0);
    expect(nextIndex).toMatchObject({ entries: { length: 3 }, removed: [{ id: 'é' }] });
  });
});
