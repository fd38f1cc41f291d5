import { expect, it } from 'vitest';

import { layOutGrid } from './grid-layout';
import { buildFile, buildFolder } from '../../../test/support/entries';

const buildPhoto = (id, ...localDate) =>
  buildFile(id, { contentDate: new Date(...localDate).toISOString() });

it('starts a heading and a new row at each local month, below the folders', () => {
  const entries = [
    buildFolder('F'),
    buildPhoto('a', 2026, 1, 28),
    buildPhoto('b', 2026, 1, 2),
    buildPhoto('c', 2026, 1, 1),
    buildPhoto('d', 2026, 0, 31, 23, 59),
  ];
  const items = layOutGrid(entries, { columnCount: 2, rowHeight: 100, headingHeight: 10 });
  const summary = items.map((item) => [
    item.offset,
    item.type === 'row' ? item.entries.map(({ id }) => id).join('') : item.section.month.getMonth(),
  ]);
  expect(summary).toEqual([
    [0, 'F'],
    [100, 1],
    [110, 'ab'],
    [210, 'c'],
    [310, 0],
    [320, 'd'],
  ]);
});
