import pLimit from 'p-limit';
import * as z from 'zod/mini';

import type { ByteSource } from '../../../platform/files';
import { Batcher } from '../../batcher';
import { AppError, catchNotFound } from '../../errors';
import { raceWithSignal, throwIfAborted } from '../../task';
import { PART_BYTES, readPart } from '../parts';
import type { PutOptions } from '../vault-store';
import { type DropboxApi, type Metadata, metadataSchema } from './api';
import { computeContentHash } from './content-hash';
import { hasErrorTag, toAppError } from './errors';

/** Files up to `MAX_SMALL_FILE_BYTES` are limited by latency, larger ones by bandwidth and memory. */
const MAX_SMALL_FILE_BYTES = 512 * 1024;
const SMALL_FILE_CONCURRENCY = 8;
const LARGE_FILE_CONCURRENCY = 3;

const MAX_COMMIT_DELAY_MS = 5000;
const MAX_COMMITS_PER_BATCH = 1000;

export interface CommitInfo {
  path: string;
  mode: 'add' | { '.tag': 'update'; update: string };
  autorename: false;
  mute: true;
}

const cursorSchema = z.object({ session_id: z.string(), offset: z.number() });
const startSchema = z.object({ session_id: z.string() });
const commitResultSchema = z.union([
  metadataSchema,
  z.object({ '.tag': z.literal('failure'), failure: z.unknown() }),
]);
const commitBatchSchema = z.object({ entries: z.array(commitResultSchema) });

type Cursor = z.infer<typeof cursorSchema>;

/**
 * Uploads an account's files through upload sessions. Content is sent in parallel, but commits are
 * batched, because concurrent commits contend for a lock on the account's namespace.
 */
export class SessionUploader {
  private readonly limitSmallFiles = pLimit(SMALL_FILE_CONCURRENCY);
  private readonly limitLargeFiles = pLimit(LARGE_FILE_CONCURRENCY);
  private readonly commits: Batcher<
    { cursor: Cursor; commit: CommitInfo },
    z.infer<typeof commitResultSchema>
  >;
  private sendingCount = 0;

  constructor(private readonly api: DropboxApi) {
    this.commits = new Batcher(api.platform.clock, {
      maxBatchSize: MAX_COMMITS_PER_BATCH,
      maxDelayMs: MAX_COMMIT_DELAY_MS,
      processBatch: async (entries, signal) =>
        (
          await api.callRpc(
            'files/upload_session/finish_batch_v2',
            { entries },
            commitBatchSchema,
            signal,
          )
        ).entries,
    });
  }

  async uploadFile(commit: CommitInfo, source: ByteSource, options: PutOptions): Promise<Metadata> {
    const savedCursor = options.resumeState
      ? cursorSchema.parse(JSON.parse(options.resumeState))
      : null;
    const metadata =
      (await this.attemptUpload(commit, source, savedCursor, options)) ??
      (await this.attemptUpload(commit, source, null, options));
    if (!metadata) throw new AppError('provider-busy');
    return metadata;
  }

  /** Returns null if the session is lost and the upload has to restart from offset 0. */
  private async attemptUpload(
    commit: CommitInfo,
    source: ByteSource,
    savedCursor: Cursor | null,
    options: PutOptions,
  ): Promise<Metadata | null> {
    try {
      const cursor = await this.sendWhenSlotIsFree(source, savedCursor, options);
      return await this.commitSession(cursor, commit, options.signal);
    } catch (error) {
      if (!hasErrorTag(error, 'lookup_failed') && !hasErrorTag(error, 'not_found')) throw error;
      // The session also disappears when a commit succeeds and its response is lost.
      const existing = await this.api
        .getMetadata(commit.path, options.signal)
        .catch(catchNotFound(null));
      if (existing?.size !== source.size) return null;
      return existing.content_hash === (await computeContentHash(this.api.platform.cipher, source))
        ? existing
        : null;
    }
  }

  private async sendWhenSlotIsFree(
    source: ByteSource,
    savedCursor: Cursor | null,
    options: PutOptions,
  ): Promise<Cursor> {
    const limitConcurrency =
      source.size <= MAX_SMALL_FILE_BYTES ? this.limitSmallFiles : this.limitLargeFiles;
    this.sendingCount++;
    try {
      return await raceWithSignal(
        limitConcurrency(() => this.sendContent(source, savedCursor, options)),
        options.signal,
      );
    } finally {
      this.sendingCount--;
    }
  }

  private async sendContent(
    source: ByteSource,
    savedCursor: Cursor | null,
    { signal, onProgress, saveResumeState }: PutOptions,
  ): Promise<Cursor> {
    throwIfAborted(signal);
    onProgress?.(savedCursor?.offset ?? 0);
    let cursor = savedCursor;
    while (!cursor || cursor.offset < source.size) {
      cursor = cursor
        ? await this.appendPart(source, cursor, signal)
        : await this.startSession(source, signal);
      if (source.size > PART_BYTES) await saveResumeState?.(JSON.stringify(cursor));
      onProgress?.(cursor.offset);
    }
    return cursor;
  }

  private async startSession(source: ByteSource, signal?: AbortSignal): Promise<Cursor> {
    const part = await readPart(source, 0);
    const args = { close: part.length === source.size };
    const { session_id } = await this.api.uploadContent(
      'files/upload_session/start',
      args,
      part,
      startSchema,
      signal,
    );
    return { session_id, offset: part.length };
  }

  private async appendPart(
    source: ByteSource,
    cursor: Cursor,
    signal?: AbortSignal,
  ): Promise<Cursor> {
    const part = await readPart(source, cursor.offset);
    const nextOffset = cursor.offset + part.length;
    try {
      const args = { cursor, close: nextOffset === source.size };
      await this.api.uploadContent('files/upload_session/append_v2', args, part, z.null(), signal);
      return { ...cursor, offset: nextOffset };
    } catch (error) {
      // Both errors mean that an earlier request succeeded and its response was lost.
      if (hasErrorTag(error, 'closed')) return { ...cursor, offset: source.size };
      if (hasErrorTag(error, 'incorrect_offset') && error.correctOffset !== undefined) {
        return { ...cursor, offset: error.correctOffset };
      }
      throw error;
    }
  }

  private commitSession(
    cursor: Cursor,
    commit: CommitInfo,
    signal?: AbortSignal,
  ): Promise<Metadata> {
    return this.api.client.runWithRetries(signal, async () => {
      const pendingResult = this.commits.addInput({ cursor, commit }, signal);
      if (this.sendingCount === 0) void this.commits.flushBatches();
      const result = await pendingResult;
      if ('failure' in result) throw toAppError(result.failure);
      return result;
    });
  }
}
