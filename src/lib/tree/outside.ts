import { utf8 } from '../bytes';
import { joinPath } from '../file-io';
import type { Entry } from './entry';
import { type Fit, FolderNames, mendName } from './names';
import type { Tree } from './tree';

const MAX_NAME_BYTES = 255;
const REFUSED_BY_FAT = /[\\:*?"<>|]|[. ]$/g;
const WINDOWS_DEVICE = /^(?=(con|prn|aux|nul|com\d|lpt\d)(\.|$))/i;

/**
 * `portable` names suit Windows, memory cards, Android's shared storage and the providers.
 * `posix` names are changed only where no file system would take them.
 */
export type NameRules = 'portable' | 'posix';

const fitBytes: Fit = (stem, ending) => {
  if (3 * (stem.length + ending.length) <= MAX_NAME_BYTES) return stem + ending;
  let room = MAX_NAME_BYTES - utf8(ending).length;
  const kept = Array.from(stem).filter((letter) => (room -= utf8(letter).length) >= 0);
  return kept.join('') + ending;
};

/** A name that is safe as one step of a path, whatever the index says. */
export function outsideName(
  entry: Pick<Entry, 'name' | 'kind'>,
  rules: NameRules = 'portable',
): string {
  const { kind } = entry;
  const name = mendName(entry, fitBytes);
  if (rules === 'posix') return name;
  return mendName({ kind, name: name.replace(WINDOWS_DEVICE, '_') }, fitBytes).replace(
    REFUSED_BY_FAT,
    '_',
  );
}

/** Hands out names in a folder outside the vault, none of which is `present` there already. */
export function outsideNames(present: readonly { name: string }[]): FolderNames {
  return new FolderNames(present, fitBytes);
}

/** Where an export puts `roots` and all that they hold, folders first, overwriting nothing. */
export function planExport(
  tree: Tree,
  roots: readonly Entry[],
  present: readonly { name: string }[],
  rules?: NameRules,
): Map<Entry, string> {
  const paths = new Map<Entry, string>();
  const place = (entries: readonly Entry[], folder: string, names: FolderNames): void => {
    for (const entry of entries) {
      const name = names.claim({ kind: entry.kind, name: outsideName(entry, rules) });
      paths.set(entry, joinPath(folder, name));
    }
  };
  place(roots, '', outsideNames(present));
  // The loop also reaches what it adds.
  for (const [entry, path] of paths) {
    if (entry.kind === 'folder') place(tree.children(entry.id), path, outsideNames([]));
  }
  return paths;
}
