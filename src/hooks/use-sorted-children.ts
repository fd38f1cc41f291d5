import { useStore } from 'zustand';

import { useServices } from './use-services';
import { getOrMake, memoize } from '../lib/collections';
import type { Entry } from '../lib/tree/entry';
import { sortEntries } from '../lib/tree/sort';
import type { Tree } from '../lib/tree/tree';

/** Shared by all screens, so opening the Viewer does not sort its folder a second time. */
const getSortCache = memoize<readonly Entry[], Map<string, Entry[]>>(() => new Map());

/** Returns the children of `folderId` in the user's sort order. */
export function useSortedChildren(tree: Tree, folderId: string | null): Entry[] {
  const { sortBy, sortDescending } = useStore(useServices().settings.store);
  const children = tree.children(folderId);
  return getOrMake(getSortCache(children), `${sortBy} ${String(sortDescending)}`, () =>
    sortEntries(children, { sortBy, sortDescending }),
  );
}
