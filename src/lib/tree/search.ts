import { memoize } from '../collections';
import { foldText } from '../text';
import { type Category, categoryOf } from './category';
import type { Entry } from './entry';

export const SEARCH_KINDS = {
  Folders: ['folder'],
  Photos: ['image'],
  Videos: ['video'],
  Documents: ['pdf', 'text', 'document'],
  Audio: ['audio'],
} satisfies Record<string, Category[]>;

export type SearchKind = keyof typeof SEARCH_KINDS;

const foldedNames = memoize((entries: readonly Entry[]) =>
  entries.map(({ name }) => foldText(name)),
);

function wordsOf(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** The entries whose names hold every word of the query, in the order given. */
export function searchEntries(
  entries: readonly Entry[],
  query: string,
  kind: SearchKind | null,
): Entry[] {
  const names = foldedNames(entries);
  const words = wordsOf(query);
  const categories: Category[] | null = kind && SEARCH_KINDS[kind];
  return entries.filter((entry, position) => {
    for (const word of words) if (!names[position]?.includes(word)) return false;
    return categories?.includes(categoryOf(entry)) ?? true;
  });
}

/** Splits a name around the first word of the query, for highlighting. */
export function splitAtMatch(
  name: string,
  query: string,
): [before: string, match: string, after: string] {
  const [word = ''] = wordsOf(query);
  const letters = Array.from(name);
  const folded = letters.map(foldText);
  // Folding changes lengths, so note which letter each folded code unit came from.
  const origins = folded.flatMap((text, letter) => Array<number>(text.length).fill(letter));
  const at = folded.join('').indexOf(word);
  const [first, last] = [origins[at], origins[at + word.length - 1]];
  if (first === undefined || last === undefined) return [name, '', ''];
  const between = (from: number, to?: number): string => letters.slice(from, to).join('');
  return [between(0, first), between(first, last + 1), between(last + 1)];
}
