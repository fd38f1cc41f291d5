import pLimit from 'p-limit';

import type { PlaintextFiles } from './plaintext-files';
import type { PreviewStorage } from './preview-storage';
import { MIB } from '../../lib/bytes';
import { ignoreError } from '../../lib/errors';
import { openPreview, PREVIEW_SIDE, sealPreview } from '../../lib/format/preview';
import { raceWithSignal, runWithTimeout, throwIfAborted } from '../../lib/task';
import type { FileEntry, NewFile } from '../../lib/tree/entry';
import type { PickedFile } from '../../platform/pickers';
import type { VaultContext } from '../vault/context';

const LOAD_CONCURRENCY = 8;
/** Rendering decodes the full-size image, which can take hundreds of megabytes. */
const RENDER_CONCURRENCY = 1;
const RENDER_TIMEOUT_MS = 20_000;
const MAX_CACHED_URIS = 300;

/** A larger file is not decrypted merely to render its missing preview. */
const MAX_SOURCE_BYTES = 32 * MIB;

/** Photo and video previews. Decrypted previews exist only in memory, as data URIs. */
export class Previews {
  private readonly limitLoads = pLimit(LOAD_CONCURRENCY);
  private readonly limitRenders = pLimit(RENDER_CONCURRENCY);
  private readonly urisByEntryId = new Map<string, string>();
  private readonly pendingSavesByEntryId = new Map<string, Promise<unknown>>();
  private readonly unrenderableIds = new Set<string>();

  constructor(
    private readonly context: VaultContext,
    private readonly storage: PreviewStorage,
    private readonly plaintextFiles: PlaintextFiles,
  ) {
    context.session.store.subscribe(({ tree }) => {
      if (!tree) this.urisByEntryId.clear();
    });
  }

  getCachedUri(entryId: string): string | null {
    return this.urisByEntryId.get(entryId) ?? null;
  }

  /** Never rejects. Returns null if no preview is available, in which case an icon is shown. */
  async loadPreviewUri(file: FileEntry, callerSignal?: AbortSignal): Promise<string | null> {
    const { session, platform } = this.context;
    const cachedUri = this.getCachedUri(file.id);
    if (cachedUri) return cachedUri;

    const jpeg = await session
      .runTask(callerSignal, (signal) => this.loadJpeg(file, signal))
      .catch(ignoreError);
    if (!jpeg || !session.isUnlocked()) return null;
    const uri = `data:image/jpeg;base64,${platform.cipher.encodeBase64(jpeg)}`;
    const [oldestId] = this.urisByEntryId.keys();
    if (oldestId && this.urisByEntryId.size >= MAX_CACHED_URIS) this.urisByEntryId.delete(oldestId);
    this.urisByEntryId.set(file.id, uri);
    return uri;
  }

  /**
   * Renders the preview of an imported `file`, and saves it once `entryCommit` resolves. Never
   * rejects. Resolves as soon as `source` is no longer needed.
   */
  async createFromSource(
    file: NewFile,
    source: PickedFile,
    entryCommit: Promise<unknown>,
  ): Promise<void> {
    const rendering = this.limitRenders(async () => {
      const jpeg = await this.renderJpeg(file, await source.getUri());
      return jpeg && sealPreview(this.context.platform.cipher, file, jpeg);
    }).catch(ignoreError);
    const save = Promise.all([rendering, entryCommit])
      .then(([blob]) => blob && this.storage.savePreviewBlob(file, blob))
      .catch(ignoreError)
      .finally(() => this.pendingSavesByEntryId.delete(file.id));
    this.pendingSavesByEntryId.set(file.id, save);
    await rendering;
  }

  private async loadJpeg(file: FileEntry, signal: AbortSignal): Promise<Uint8Array | null> {
    const pendingSave = this.pendingSavesByEntryId.get(file.id);
    if (pendingSave) await raceWithSignal(pendingSave, signal);
    const blob = await this.limitLoads(() => {
      throwIfAborted(signal);
      return this.storage.readPreviewBlob(file, signal);
    }).catch(ignoreError);
    return (
      (blob && (await openPreview(this.context.platform.cipher, file, blob))) ??
      this.renderFromLocalBlob(file, signal)
    );
  }

  /** Adds the preview of a file that has none, such as one added by the recovery tool. */
  private async renderFromLocalBlob(
    file: FileEntry,
    signal: AbortSignal,
  ): Promise<Uint8Array | null> {
    const { blobs, platform } = this.context;
    if (
      file.size > MAX_SOURCE_BYTES ||
      this.unrenderableIds.has(file.id) ||
      !(await blobs.locateBlob(file.blobName))
    )
      return null;
    const rendering = this.limitRenders(async () => {
      throwIfAborted(signal);
      const { uri, deleteFile } = await this.plaintextFiles.createFile(file, { signal });
      const jpeg = await this.renderJpeg(file, uri).finally(deleteFile);
      if (jpeg)
        await this.storage.savePreviewBlob(file, await sealPreview(platform.cipher, file, jpeg));
      return jpeg;
    });
    return raceWithSignal(rendering, signal);
  }

  private async renderJpeg(file: NewFile, uri: string): Promise<Uint8Array | null> {
    const { clock, createPreview } = this.context.platform;
    try {
      return await runWithTimeout(clock, { timeoutMs: RENDER_TIMEOUT_MS }, () =>
        createPreview(uri, file.mime, PREVIEW_SIDE),
      );
    } catch {
      this.unrenderableIds.add(file.id);
      return null;
    }
  }
}
