import * as z from 'zod/mini';

import type { ByteSink, ByteSource } from '../../../platform/files';
import { AppError, catchNotFound, hasErrorKind } from '../../errors';
import { splitPath } from '../../file-io';
import type { TaskOptions } from '../../task';
import { downloadInParts, PART_BYTES, readPart } from '../parts';
import type { FileRef, GetOptions, PutOptions, RemoteItem, VaultStore } from '../vault-store';
import { type DropboxApi, type Metadata, metadataSchema, toRemoteItem } from './api';
import { deleteFiles } from './delete-files';
import type { CommitInfo, SessionUploader } from './session-uploader';

const createdFolderSchema = z.object({ metadata: metadataSchema });

export class DropboxStore implements VaultStore {
  readonly allowsDuplicateNames = false;
  /** Most of these only wait for a batched commit; `SessionUploader` limits the actual requests. */
  readonly putConcurrency = 200;

  /** `rootId` is "" or "id:…". Paths relative to an id stay valid when the folder is moved. */
  constructor(
    private readonly api: DropboxApi,
    private readonly sessionUploader: SessionUploader,
    private readonly rootId: string,
  ) {}

  async list(folderPath: string, { signal }: TaskOptions = {}): Promise<RemoteItem[]> {
    const children =
      folderPath === ''
        ? await this.api.listFolder(this.rootId, signal)
        : await this.api.listFolder(this.toApiPath(folderPath), signal).catch(catchNotFound([]));
    return children.map((child) => toRemoteItem(folderPath, child));
  }

  get(file: FileRef, sink: ByteSink, options: GetOptions = {}): Promise<void> {
    return downloadInParts(
      this.api.client,
      file,
      sink,
      options,
      async (sendRequest, rangeHeader) => {
        const response = await this.api.downloadRange(
          sendRequest,
          this.toApiPath(file.path),
          rangeHeader,
        );
        const metadataJson = response.headers.get('Dropbox-API-Result');
        if (
          file.revision &&
          metadataJson &&
          metadataSchema.parse(JSON.parse(metadataJson)).rev !== file.revision
        ) {
          throw new AppError('conflict');
        }
        return response;
      },
    );
  }

  async put(path: string, source: ByteSource, options: PutOptions = {}): Promise<RemoteItem> {
    const { parentPath } = splitPath(path);
    const { expectedRevision } = options;
    const commit: CommitInfo = {
      path: this.toApiPath(path),
      mode: expectedRevision ? { '.tag': 'update', update: expectedRevision } : 'add',
      autorename: false,
      mute: true,
    };
    // Root files are written one at a time, so batching their commits would only add a request.
    const metadata =
      parentPath === '' && source.size <= PART_BYTES
        ? await this.uploadInOneRequest(commit, source, options)
        : await this.sessionUploader.uploadFile(commit, source, options);
    if (metadata.size !== source.size) throw new AppError('provider-busy');
    options.onProgress?.(source.size);
    return toRemoteItem(parentPath, metadata);
  }

  delete(files: readonly FileRef[], { signal }: TaskOptions = {}): Promise<void> {
    const entries = files.map(({ path, revision }) => ({
      path: this.toApiPath(path),
      parent_rev: revision,
    }));
    return deleteFiles(this.api, entries, signal);
  }

  async makeFolder(name: string, { signal }: TaskOptions = {}): Promise<RemoteItem> {
    // create_folder_v2 does not accept a path relative to an id.
    const rootPath =
      this.rootId === '' ? '' : (await this.api.getMetadata(this.rootId, signal)).path_lower;
    if (rootPath === undefined) throw new AppError('not-found');
    try {
      const args = { path: `${rootPath}/${name}`, autorename: false };
      const { metadata } = await this.api.callRpc(
        'files/create_folder_v2',
        args,
        createdFolderSchema,
        signal,
      );
      return toRemoteItem('', metadata);
    } catch (cause) {
      throw hasErrorKind(cause, 'conflict') ? new AppError('name-taken', { cause }) : cause;
    }
  }

  private async uploadInOneRequest(
    commit: CommitInfo,
    source: ByteSource,
    { signal, onProgress }: PutOptions,
  ): Promise<Metadata> {
    onProgress?.(0);
    return this.api.uploadContent(
      'files/upload',
      commit,
      await readPart(source, 0),
      metadataSchema,
      signal,
    );
  }

  private toApiPath(path: string): string {
    return `${this.rootId}/${path}`;
  }
}
