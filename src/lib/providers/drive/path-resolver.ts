import { Batcher } from '../../batcher';
import { getOrMake, groupBy } from '../../collections';
import { AppError } from '../../errors';
import { joinPath, splitPath } from '../../file-io';
import { compareText } from '../../text';
import type { RemoteItem } from '../vault-store';
import { type DriveApi, type DriveFile, FOLDER_MIME_TYPE, quoteQueryValue } from './api';

const MAX_NAMES_PER_QUERY = 50;

/** How long an item that this process created is assumed to exist while listings omit it. */
const MAX_LISTING_LAG_MS = 10 * 60_000;

export function toRemoteItem(folderPath: string, file: DriveFile): RemoteItem {
  return {
    id: file.id,
    name: file.name,
    path: joinPath(folderPath, file.name),
    kind: file.mimeType === FOLDER_MIME_TYPE ? 'folder' : 'file',
    size: Number(file.size ?? 0),
    revision: file.md5Checksum ?? '',
  };
}

/**
 * Maps paths below `rootId` to Drive items. Drive addresses files by id and allows duplicate
 * names, so a path resolves to a list, which is sorted by id.
 */
export class PathResolver {
  private readonly cachedItemsByPath = new Map<string, RemoteItem[]>();
  private readonly lookupsByFolderPath = new Map<string, Batcher<string, RemoteItem[]>>();
  private readonly unlistedRootItems = new Map<string, { item: RemoteItem; expiresAt: number }>();
  private rootItems: RemoteItem[] | null = null;

  constructor(
    private readonly api: DriveApi,
    private readonly rootId: string,
  ) {}

  /** Lists by parent id, which lags less than a name query. */
  async listFolder(folderPath: string, signal?: AbortSignal): Promise<RemoteItem[]> {
    if (folderPath !== '') return this.queryChildren(folderPath, null, signal);
    const [listedItems] = await Promise.all([
      this.queryChildren('', null, signal),
      this.assertNotTrashed(signal),
    ]);
    const now = this.api.platform.clock.getMonotonicTime();
    for (const [id, { expiresAt }] of this.unlistedRootItems) {
      if (expiresAt < now || listedItems.some((item) => item.id === id))
        this.unlistedRootItems.delete(id);
    }
    this.rootItems = [
      ...listedItems,
      ...Array.from(this.unlistedRootItems.values(), ({ item }) => item),
    ];
    return this.rootItems;
  }

  /** Finds `path` with a name query, which concurrent lookups share. The result can lag. */
  lookUpPath(path: string, signal?: AbortSignal): Promise<RemoteItem[]> {
    const { parentPath, name } = splitPath(path);
    const lookups = getOrMake(this.lookupsByFolderPath, parentPath, () =>
      this.createLookupBatcher(parentPath),
    );
    const items = lookups.addInput(name, signal);
    void lookups.flushBatches();
    return items;
  }

  getCachedItems(path: string): RemoteItem[] {
    return this.cachedItemsByPath.get(path) ?? [];
  }

  /** `folderPath` is "" or the name of a direct subfolder. */
  async getFolderIds(folderPath: string, signal?: AbortSignal): Promise<string[]> {
    if (folderPath === '') return [this.rootId];
    const rootItems = this.rootItems ?? (await this.listFolder('', signal));
    return rootItems
      .filter(({ kind, name }) => kind === 'folder' && name === folderPath)
      .map(({ id }) => id);
  }

  cacheItem(item: RemoteItem): void {
    const duplicates = this.getCachedItems(item.path).filter(({ id }) => id !== item.id);
    this.cachedItemsByPath.set(item.path, sortById([...duplicates, item]));
  }

  /** Includes a newly created `item` in root listings until Drive itself lists it. */
  addUnlistedRootItem(item: RemoteItem): void {
    const expiresAt = this.api.platform.clock.getMonotonicTime() + MAX_LISTING_LAG_MS;
    this.unlistedRootItems.set(item.id, { item, expiresAt });
    this.rootItems &&= [...this.rootItems, item];
  }

  evictItem(path: string, id: string): void {
    this.cachedItemsByPath.delete(path);
    this.unlistedRootItems.delete(id);
  }

  private createLookupBatcher(folderPath: string): Batcher<string, RemoteItem[]> {
    return new Batcher(this.api.platform.clock, {
      maxBatchSize: MAX_NAMES_PER_QUERY,
      maxDelayMs: 0,
      processBatch: async (names, signal) => {
        const itemsByName = groupBy(
          await this.queryChildren(folderPath, names, signal),
          ({ name }) => name,
        );
        return names.map((name) => itemsByName.get(name) ?? []);
      },
    });
  }

  /** Returns the children of `folderPath` that have one of `names`, or all if `names` is null. */
  private async queryChildren(
    folderPath: string,
    names: string[] | null,
    signal?: AbortSignal,
  ): Promise<RemoteItem[]> {
    const parentIds = await this.getFolderIds(folderPath, signal);
    if (parentIds.length === 0) return [];
    const parentClause = parentIds.map((id) => `${quoteQueryValue(id)} in parents`).join(' or ');
    const nameClause = names?.map((name) => `name=${quoteQueryValue(name)}`).join(' or ');
    const files = await this.api.listFiles(
      nameClause ? `(${parentClause}) and (${nameClause})` : parentClause,
      signal,
    );
    const items = sortById(files.map((file) => toRemoteItem(folderPath, file)));
    for (const item of items) this.cacheItem(item);
    return items;
  }

  /** Drive accepts uploads into a trashed folder, so the folder's own flag has to be read. */
  private async assertNotTrashed(signal?: AbortSignal): Promise<void> {
    const { trashed } = await this.api.getFile(this.rootId, signal);
    if (trashed) throw new AppError('not-found');
  }
}

function sortById(items: RemoteItem[]): RemoteItem[] {
  return items.sort((a, b) => compareText(a.id, b.id));
}
