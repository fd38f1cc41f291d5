import { expect, it } from 'vitest';

import { sortEntries } from './sort';
import { buildFile, buildFolder, toTimestamp } from '../../../test/support/entries';

const entries = [
  buildFile('file 10', { size: 1, contentDate: toTimestamp(5000) }),
  buildFile('File 2', { size: 3, contentDate: toTimestamp(1) }),
  buildFile('école', { size: 2 }),
  buildFolder('zoo'),
];

it.each([
  ['name', false, ['zoo', 'école', 'File 2', 'file 10']],
  ['name', true, ['zoo', 'file 10', 'File 2', 'école']],
  ['size', false, ['zoo', 'file 10', 'école', 'File 2']],
  ['date', false, ['zoo', 'File 2', 'école', 'file 10']],
])('sorts by %s with descending=%s, folders first', (sortBy, sortDescending, expected) => {
  expect(sortEntries(entries, { sortBy, sortDescending }).map(({ name }) => name)).toEqual(
    expected,
  );
});
