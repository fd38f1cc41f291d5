import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { inBatches } from '../../lib/collections';
import { dateOf, type Entry, isFile, isFolder } from '../../lib/tree/entry';

/** `month` is null for the section of folders. */
interface Section {
  month: Date | null;
  entries: Entry[];
}

export type GridItem = { key: string; offset: number; length: number } & (
  { type: 'heading'; section: Section } | { type: 'row'; entries: Entry[] }
);

interface GridOptions {
  columnCount: number;
  rowHeight: number;
  /** Null for a grid without month headings. */
  headingHeight: number | null;
}

/** Arranges sorted `entries` as the fixed-height items of a virtualized list. */
export function layOutGrid(
  entries: Entry[],
  { columnCount, rowHeight, headingHeight }: GridOptions,
): GridItem[] {
  const sections = headingHeight === null ? [{ month: null, entries }] : groupByMonth(entries);
  const items: GridItem[] = [];
  let offset = 0;
  for (const section of sections) {
    const sectionKey = section.month?.getTime() ?? 'top';
    if (headingHeight !== null && section.month) {
      items.push({ type: 'heading', section, key: `${sectionKey}`, offset, length: headingHeight });
      offset += headingHeight;
    }
    let rowIndex = 0;
    for (const rowEntries of inBatches(section.entries, columnCount)) {
      items.push({
        type: 'row',
        entries: rowEntries,
        key: `${sectionKey}/${rowIndex++}`,
        offset,
        length: rowHeight,
      });
      offset += rowHeight;
    }
  }
  return items;
}

/** Compares ISO strings with the bounds of the local month, so only one date per month is parsed. */
function groupByMonth(entries: Entry[]): Section[] {
  let section: Section = { month: null, entries: entries.filter(isFolder) };
  const sections = [section];
  let bounds = { start: '', end: '' };
  for (const file of entries.filter(isFile)) {
    const date = dateOf(file);
    if (date < bounds.start || date >= bounds.end) {
      const month = startOfMonth(date);
      bounds = { start: month.toJSON(), end: addMonths(month, 1).toJSON() };
      section = { month, entries: [] };
      sections.push(section);
    }
    section.entries.push(file);
  }
  return sections;
}
