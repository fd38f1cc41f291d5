import { memoize } from '../collections';
import { compareText, foldText } from '../text';
import { dateOf, type Entry, isFile, isFolder } from './entry';

export const SORT_FIELDS = ['name', 'date', 'size'] as const;

export interface SortOrder {
  sortBy: (typeof SORT_FIELDS)[number];
  sortDescending: boolean;
}

/**
 * Putting each number's length before it makes 2 come before 10 in plain text order. The phone's
 * collator would do the same, but takes a native call for every comparison.
 */
const naturalKey = memoize(({ name }: Entry) =>
  foldText(name).replace(
    /0*(\d+)/g,
    (_, digits: string) => `0${String.fromCharCode(digits.length)}${digits}`,
  ),
);

const RANKS: Record<SortOrder['sortBy'], (entry: Entry) => string | number> = {
  name: naturalKey,
  date: dateOf,
  size: (entry) => entry.size,
};

/** Folders come first either way. Entries that tie are in order of name. */
export function sortEntries(
  entries: readonly Entry[],
  { sortBy, sortDescending }: SortOrder,
): Entry[] {
  const rankOf = RANKS[sortBy];
  const later = sortDescending ? -1 : 1;
  const sorted = (group: Entry[]): Entry[] =>
    group
      .map((entry) => ({ entry, rank: rankOf(entry) }))
      .sort((a, b) => {
        if (a.rank === b.rank) return compareText(naturalKey(a.entry), naturalKey(b.entry));
        return a.rank > b.rank ? later : -later;
      })
      .map(({ entry }) => entry);
  return sorted(entries.filter(isFolder)).concat(sorted(entries.filter(isFile)));
}
