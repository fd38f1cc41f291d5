import { Mutex } from 'async-mutex';

import { EntryCommitter } from './entry-committer';
import { type ImportResult, reportImport } from './import-report';
import type { Previews } from './previews';
import { hasErrorKind, ignoreError } from '../../lib/errors';
import { generateBlobName } from '../../lib/format/file-key';
import { raceWithSignal, type TaskOptions } from '../../lib/task';
import { isMedia } from '../../lib/tree/category';
import { checkRoom } from '../../lib/tree/edits';
import type { NewEntry, NewFile } from '../../lib/tree/entry';
import { type BatchOptions, type BatchTask, runBatch } from '../../lib/vault/batch';
import { encryptFile, type ImportSource } from '../../lib/vault/contents';
import { type ImportPlan, scanSources } from '../../lib/vault/scan-sources';
import type { PickedDirectory, PickedFile } from '../../platform/pickers';
import type { SyncScheduler } from '../sync/scheduler';
import type { VaultContext } from '../vault/context';

type PickerResult = PickedFile[] | PickedDirectory | null;

/** The state of one import. Its promises never reject: their failures go to `result`. */
interface ImportRun {
  result: ImportResult;
  entryCommits: Promise<void>[];
  sourceCleanups: Promise<void>[];
}

/** Encrypts files into a vault. Encryption needs no master key, so it continues after a lock. */
export class Importer {
  private readonly committer: EntryCommitter;
  private readonly fullDeviceMutex = new Mutex();

  constructor(
    private readonly context: VaultContext,
    private readonly sync: SyncScheduler,
    private readonly previews: Previews,
  ) {
    this.committer = new EntryCommitter(context, sync);
  }

  /** Imports what `openPicker` returns into folder `parentId`. Resolves after the last commit. */
  async importFromPicker(
    parentId: string | null,
    openPicker: () => Promise<PickerResult>,
  ): Promise<ImportResult> {
    const { pickerCopies, jobs } = this.context;
    const run: ImportRun = {
      result: { addedCount: 0, failures: [], isCancelled: false },
      entryCommits: [],
      sourceCleanups: [],
    };

    const hasSelection = await pickerCopies.runWithCopies(async () => {
      const selection = await openPicker();
      if (!selection || (Array.isArray(selection) && selection.length === 0)) return false;
      try {
        await jobs.runJob('import', undefined, async (options) =>
          this.encryptPlan(await this.createPlan(selection, parentId, options), run, options),
        );
      } catch (error) {
        if (!hasErrorKind(error, 'cancelled')) throw error;
        run.result.isCancelled = true;
      } finally {
        void this.committer.flushEntries().then(() => this.sync.uploadAndPublish());
        void pickerCopies.runWithCopies(() => this.cleanUpSources(selection, run));
      }
      return true;
    });

    await Promise.all(run.entryCommits);
    if (hasSelection) await reportImport(this.context, run.result);
    return run.result;
  }

  private async createPlan(
    selection: PickedFile[] | PickedDirectory,
    parentId: string | null,
    { signal }: BatchOptions,
  ): Promise<ImportPlan> {
    if (!Array.isArray(selection))
      return scanSources(
        this.context.platform,
        selection,
        [{ path: '', name: selection.name, parentId }],
        signal,
      );
    return {
      folders: [],
      failures: [],
      sources: selection.map((file) => ({ file, displayPath: file.name, parentId })),
    };
  }

  private async encryptPlan(
    { folders, sources, failures }: ImportPlan,
    run: ImportRun,
    options: BatchOptions,
  ): Promise<void> {
    const { session, importJournal, platform } = this.context;
    const { tree } = session.store.getState();
    if (tree) checkRoom(tree, folders.length + sources.length);
    run.result.failures = [...failures];

    const unusedBlobNames = new Set<string>();
    const tasks = sources.map((source): BatchTask => {
      const blobName = generateBlobName(platform.cipher);
      unusedBlobNames.add(blobName);
      const processFile = async (taskOptions: TaskOptions): Promise<void> => {
        if (await this.importSource(source, blobName, run, taskOptions))
          unusedBlobNames.delete(blobName);
      };
      return { name: source.displayPath, size: source.file.size, processFile };
    });

    await importJournal.recordBlobs([...unusedBlobNames]);
    for (const folder of folders) void this.commitEntry(folder, folder.name, run);
    try {
      await runBatch(tasks, options);
    } finally {
      await importJournal.discardBlobs([...unusedBlobNames]).catch(ignoreError);
    }
  }

  /** Returns true if the blob was written. Neither the commit nor the preview is awaited. */
  private async importSource(
    source: ImportSource,
    blobName: string,
    run: ImportRun,
    options: TaskOptions,
  ): Promise<boolean> {
    let file: NewFile;
    try {
      file = await this.encryptSource(source, blobName, options);
    } catch (error) {
      if (!options.signal?.aborted) run.result.failures.push({ name: source.displayPath, error });
      return false;
    }
    const entryCommit = this.commitEntry(file, source.displayPath, run);
    const preview = isMedia(file)
      ? this.previews.createFromSource(file, source.file, entryCommit)
      : Promise.resolve();
    run.sourceCleanups.push(
      preview.then(() => source.file.deleteTemporaryCopy()).catch(ignoreError),
    );
    return true;
  }

  private commitEntry(entry: NewEntry, displayPath: string, run: ImportRun): Promise<unknown> {
    const commit = this.committer.commitEntry(entry);
    const recordSuccess = (): void => {
      if (entry.kind === 'file') run.result.addedCount++;
    };
    const recordFailure = async (error: unknown): Promise<void> => {
      run.result.failures.push({ name: displayPath, error });
      if (entry.blobName)
        await this.context.importJournal.discardBlobs([entry.blobName]).catch(ignoreError);
    };
    run.entryCommits.push(commit.then(recordSuccess, recordFailure));
    return commit;
  }

  /** On a full device, retries one file at a time for as long as uploading frees space. */
  private async encryptSource(
    source: ImportSource,
    blobName: string,
    options: TaskOptions,
  ): Promise<NewFile> {
    const { platform, blobs } = this.context;
    const encrypt = (): Promise<NewFile> =>
      encryptFile(platform, blobs.vaultDirectory, source, blobName, options);
    const retryAfterFreeingSpace = async (
      error: unknown,
      lastEvictionCount: number,
    ): Promise<NewFile> => {
      if (!hasErrorKind(error, 'device-full') || blobs.evictionCount === lastEvictionCount)
        throw error;
      const { evictionCount } = blobs;
      await raceWithSignal(this.freeSpace(), options.signal);
      return encrypt().catch((nextError: unknown) =>
        retryAfterFreeingSpace(nextError, evictionCount),
      );
    };
    return encrypt().catch((error: unknown) =>
      this.fullDeviceMutex.runExclusive(() => retryAfterFreeingSpace(error, -1)),
    );
  }

  private async freeSpace(): Promise<void> {
    await this.context.blobs.clearCache();
    await this.committer.flushEntries();
    await this.sync.uploadAndPublish();
  }

  /** Also deletes the copies of the files that failed or were skipped by a cancellation. */
  private async cleanUpSources(
    selection: PickedFile[] | PickedDirectory,
    run: ImportRun,
  ): Promise<void> {
    await Promise.all(run.sourceCleanups);
    if (Array.isArray(selection))
      await Promise.allSettled(selection.map((file) => file.deleteTemporaryCopy()));
  }
}
