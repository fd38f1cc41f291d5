import { groupBy } from '../collections';
import { type Entry, type FileEntry, type Index, isFile } from './entry';

const NO_ENTRIES: readonly Entry[] = [];

/** A repaired index, arranged for reading. Entries that are marked deleted are left out. */
export class Tree {
  readonly entries: readonly Entry[];
  private readonly byId = new Map<string, Entry>();
  private readonly byParent: Map<string | null, Entry[]>;

  constructor(readonly index: Index) {
    this.entries = index.entries.filter((entry) => !entry.deleted);
    for (const entry of this.entries) this.byId.set(entry.id, entry);
    this.byParent = groupBy(this.entries, (entry) => entry.parentId);
  }

  get(id: string | null): Entry | undefined {
    return id === null ? undefined : this.byId.get(id);
  }

  /** The root, whose id is null, always exists. */
  hasFolder(id: string | null): boolean {
    return id === null || this.get(id)?.kind === 'folder';
  }

  children(folderId: string | null): readonly Entry[] {
    return this.byParent.get(folderId) ?? NO_ENTRIES;
  }

  files(): FileEntry[] {
    return this.entries.filter(isFile);
  }

  /** The entry and the folders above it, from the root down. */
  pathTo(id: string | null): Entry[] {
    const path: Entry[] = [];
    for (let entry = this.get(id); entry; entry = this.get(entry.parentId)) path.push(entry);
    return path.reverse();
  }

  /** Every entry's path from the root, such as "Tax/2026/return.pdf". */
  paths(): Map<Entry, string> {
    const paths = new Map(this.children(null).map((entry) => [entry, entry.name]));
    for (const [entry, path] of paths) {
      for (const child of this.children(entry.id)) paths.set(child, `${path}/${child.name}`);
    }
    return paths;
  }

  /** The entries and all that they hold, each once, level by level. */
  withDescendants(ids: Iterable<string>): Entry[] {
    const found = new Set(Array.from(ids).flatMap((id) => this.get(id) ?? []));
    // Iterating a set also visits what is added on the way.
    for (const entry of found) for (const child of this.children(entry.id)) found.add(child);
    return [...found];
  }
}
