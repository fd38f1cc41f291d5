import { Mutex } from 'async-mutex';

import type { ByteSink, ByteSource } from '../../../platform/files';
import { groupBy } from '../../collections';
import { AppError, hasErrorKind } from '../../errors';
import { splitPath } from '../../file-io';
import type { TaskOptions } from '../../task';
import { nameKey } from '../../tree/names';
import { downloadInParts } from '../parts';
import type { FileRef, GetOptions, PutOptions, RemoteItem, VaultStore } from '../vault-store';
import { type DriveApi, FOLDER_MIME_TYPE } from './api';
import { deleteFiles } from './delete-files';
import { PathResolver, toRemoteItem } from './path-resolver';
import { DriveUpload } from './upload';

/** Above this many paths, listing the whole folder takes fewer requests than name queries. */
const MAX_PATHS_TO_LOOK_UP = 200;

export class DriveStore implements VaultStore {
  readonly allowsDuplicateNames = true;
  readonly putConcurrency = 3;

  private readonly resolver: PathResolver;
  private readonly parentMutex = new Mutex();

  constructor(
    private readonly api: DriveApi,
    private readonly rootId: string,
  ) {
    this.resolver = new PathResolver(api, rootId);
  }

  list(folderPath: string, { signal }: TaskOptions = {}): Promise<RemoteItem[]> {
    return this.resolver.listFolder(folderPath, signal);
  }

  async get(file: FileRef, sink: ByteSink, options: GetOptions = {}): Promise<void> {
    if (file.id) return this.downloadById(file.id, file, sink, options);

    // Duplicates hold identical bytes, so if one is deleted midway the next continues at `start`.
    let start = options.start ?? 0;
    const onProgress = (bytesDone: number): void => {
      start = bytesDone;
      options.onProgress?.(bytesDone);
    };
    let hasSizeMismatch = false;
    for await (const { id, size } of this.iterateCandidates(file, options.signal)) {
      if (file.size !== undefined && size !== file.size) {
        hasSizeMismatch = true;
        continue;
      }
      try {
        return await this.downloadById(id, file, sink, { ...options, start, onProgress });
      } catch (error) {
        if (!hasErrorKind(error, 'not-found')) throw error;
        this.resolver.evictItem(file.path, id);
      }
    }
    throw new AppError(hasSizeMismatch ? 'damaged' : 'not-found');
  }

  async put(path: string, source: ByteSource, options: PutOptions = {}): Promise<RemoteItem> {
    const { parentPath, name } = splitPath(path);
    const parentId = await this.ensureFolder(parentPath, options.signal);
    const upload = new DriveUpload(this.api, { parentId, name }, source, options);
    const item = toRemoteItem(parentPath, await upload.uploadFile());
    this.resolver.cacheItem(item);
    // Another device may delete a replaceable file at any time, so it is not assumed to exist.
    if (parentPath === '' && !options.allowsDuplicate) this.resolver.addUnlistedRootItem(item);
    options.onProgress?.(source.size);
    return item;
  }

  async delete(files: readonly FileRef[], { signal }: TaskOptions = {}): Promise<void> {
    await this.cachePaths(
      files.flatMap(({ id, path }) => (id ? [] : path)),
      signal,
    );
    const targets = files.flatMap(({ id, path }) =>
      id ? [{ id, path }] : this.resolver.getCachedItems(path),
    );
    await deleteFiles(
      this.api,
      targets.map(({ id }) => id),
      signal,
    );
    for (const { path, id } of targets) this.resolver.evictItem(path, id);
  }

  async makeFolder(name: string, { signal }: TaskOptions = {}): Promise<RemoteItem> {
    const siblings = await this.resolver.listFolder('', signal);
    if (siblings.some((sibling) => nameKey(sibling.name) === nameKey(name)))
      throw new AppError('name-taken');
    return this.createFolder(name, signal);
  }

  private async createFolder(name: string, signal?: AbortSignal): Promise<RemoteItem> {
    const folder = { id: await this.api.fileIds.takeId(signal), name, mimeType: FOLDER_MIME_TYPE };
    await this.api.client.runWithRetries(signal, async (sendRequest) => {
      await this.api.writeThrottle.waitForSlot(signal);
      const response = await sendRequest({
        url: this.api.buildUrl('drive/v3/files', { fields: 'id', supportsAllDrives: 'true' }),
        method: 'POST',
        headers: { 'Content-Type': 'application/json; charset=UTF-8' },
        body: JSON.stringify({ ...folder, parents: [this.rootId] }),
      });
      // 409 means that an earlier attempt created the folder and its response was lost.
      if (response.status !== 409) this.api.throwIfFailed(response);
    });
    const item = toRemoteItem('', folder);
    this.resolver.addUnlistedRootItem(item);
    return item;
  }

  /** Returns the id of `folderPath`. Concurrent callers create a missing folder only once. */
  private ensureFolder(folderPath: string, signal?: AbortSignal): Promise<string> {
    return this.parentMutex.runExclusive(async () => {
      const [folderId] = await this.resolver.getFolderIds(folderPath, signal);
      return folderId ?? (await this.createFolder(folderPath, signal)).id;
    });
  }

  /** Yields the items at `path` from the cheapest source first: cache, name query, full listing. */
  private async *iterateCandidates(
    { path, size }: FileRef,
    signal?: AbortSignal,
  ): AsyncGenerator<RemoteItem> {
    yield* this.resolver.getCachedItems(path);
    yield* await this.resolver.lookUpPath(path, signal);
    // A caller that knows `size` expects the file to exist, so a lagging name query is not final.
    if (size === undefined) return;
    await this.resolver.listFolder('', signal);
    const siblings = await this.resolver.listFolder(splitPath(path).parentPath, signal);
    yield* siblings.filter((sibling) => sibling.path === path);
  }

  private async cachePaths(paths: string[], signal?: AbortSignal): Promise<void> {
    for (const [parentPath, childPaths] of groupBy(paths, (path) => splitPath(path).parentPath)) {
      if (childPaths.length > MAX_PATHS_TO_LOOK_UP)
        await this.resolver.listFolder(parentPath, signal);
      else await Promise.all(childPaths.map((path) => this.resolver.lookUpPath(path, signal)));
    }
  }

  private downloadById(
    fileId: string,
    file: FileRef,
    sink: ByteSink,
    options: GetOptions,
  ): Promise<void> {
    const url = this.api.buildUrl(`drive/v3/files/${encodeURIComponent(fileId)}`, {
      alt: 'media',
      supportsAllDrives: 'true',
    });
    return downloadInParts(
      this.api.client,
      file,
      sink,
      options,
      async (sendRequest, rangeHeader) => {
        const response = await sendRequest({
          url,
          method: 'GET',
          headers: { Range: rangeHeader },
          isTransfer: true,
        });
        if (response.status !== 416) this.api.throwIfFailed(response);
        return response;
      },
    );
  }
}
