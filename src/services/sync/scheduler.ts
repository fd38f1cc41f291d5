import type { Downloader } from './downloader';
import { runLockedPass } from './locked-pass';
import { hasUnpublishedChanges } from './publication';
import type { RemoteConnection } from './remote-vault';
import { computeSyncStatus } from './sync-status';
import { runUnlockedPass } from './unlocked-pass';
import { Uploader } from './uploader';
import { type ErrorKind, getErrorKind, ignoreError } from '../../lib/errors';
import { SingleFlight } from '../../lib/single-flight';
import type { Unsubscribe } from '../../platform/device';
import type { VaultContext } from '../vault/context';

/** During a long batch of uploads, the index is published at this interval. */
const PUBLISH_INTERVAL_MS = 30_000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

type Phase = 'uploads' | 'index' | 'downloads';

/**
 * Decides when a vault syncs. Its three phases run concurrently, so a large upload does not delay
 * a rename, but each phase runs one at a time. No timer is set while the vault is idle.
 */
export class SyncScheduler {
  private readonly uploader: Uploader;
  private readonly uploadRunner = new SingleFlight(() => this.runUploadPhase());
  private readonly indexRunner = new SingleFlight(() => this.runIndexPhase());
  private readonly downloadRunner = new SingleFlight(() => this.runDownloadPhase());
  private readonly statusWriter = new SingleFlight(() => this.writeStatus());
  private readonly runningPhases = new Set<Phase>();
  private readonly errorsByPhase = new Map<Phase, ErrorKind>();
  private readonly passListeners: (() => void | Promise<void>)[] = [];
  private readonly stopController = new AbortController();
  private cancelPublishTimer: Unsubscribe | null = null;
  private cancelRetryTimer: Unsubscribe | null = null;
  private retryCount = 0;
  private isFirstOpen = false;

  constructor(
    private readonly context: VaultContext,
    private readonly downloader: Downloader,
  ) {
    this.uploader = new Uploader(context, () => this.schedulePublish());
  }

  /** `listener` is awaited at the end of each successful index sync. */
  addPassListener(listener: () => void | Promise<void>): void {
    this.passListeners.push(listener);
  }

  /** Starts the queued transfers and syncs the index. Resolves to the index sync's error, if any. */
  syncNow(): Promise<ErrorKind | null> {
    if (this.uploader.hasQueuedUploads()) void this.uploadAndPublish();
    else this.errorsByPhase.delete('uploads');
    this.startDownloads();
    return this.indexRunner.requestRun();
  }

  /** Like `syncNow`, but sends no request for a locked vault that has nothing to do. */
  resumeSync(): void {
    const { session, record } = this.context;
    const isIdle =
      record.getRef().syncState === 'idle' &&
      computeSyncStatus(this.context, false, []).syncState === 'idle';
    if (session.isUnlocked() || !isIdle || this.uploader.hasQueuedUploads()) void this.syncNow();
  }

  /** Downloads the index of a vault that has none on this device, even under Wi-Fi only. */
  async syncFirstIndex(): Promise<ErrorKind | null> {
    this.isFirstOpen = true;
    const errorKind = await this.indexRunner.requestRun();
    this.isFirstOpen = false;
    return errorKind;
  }

  /** Uploads the queued blobs, and leaves their entries to the next periodic publish. */
  startUploads(): Promise<ErrorKind | null> {
    this.uploader.scheduleNewUploads();
    return this.uploadRunner.requestRun();
  }

  async uploadAndPublish(): Promise<void> {
    const errorKind = await this.startUploads();
    const needsPublish = errorKind
      ? this.context.transferQueue.listUploads('stored').length > 0
      : hasUnpublishedChanges(this.context) || this.uploader.hasQueuedUploads();
    if (needsPublish) await this.indexRunner.requestRun();
  }

  startDownloads(): void {
    this.downloader.scheduleNewDownloads();
    void this.downloadRunner.requestRun();
  }

  updateStatus(): Promise<void> {
    return this.statusWriter.requestRun();
  }

  /** Aborts all requests permanently, and resolves when no phase is running. */
  async stopSync(): Promise<void> {
    this.stopController.abort();
    await Promise.all(
      [this.uploadRunner, this.indexRunner, this.downloadRunner].map((runner) =>
        runner.waitUntilIdle(),
      ),
    );
  }

  private runUploadPhase(): Promise<ErrorKind | null> {
    if (!this.uploader.hasQueuedUploads()) return this.finishPhase('uploads', null);
    return this.runPhase('uploads', (connection) =>
      this.context.wakeLock.runAwake(() => this.uploader.uploadQueuedBlobs(connection)),
    );
  }

  private runDownloadPhase(): Promise<ErrorKind | null> {
    if (!this.downloader.hasQueuedDownloads()) return this.finishPhase('downloads', null);
    return this.runPhase('downloads', (connection) =>
      this.context.wakeLock.runAwake(() => this.downloader.downloadQueuedBlobs(connection)),
    );
  }

  private runIndexPhase(): Promise<ErrorKind | null> {
    const { session } = this.context;
    this.cancelPublishTimer?.();
    this.cancelPublishTimer = null;
    return this.runPhase('index', async (connection) => {
      if (!session.isUnlocked() && !this.isFirstOpen)
        return runLockedPass(this.context, connection);
      await session.runTask(connection.signal, (signal) =>
        runUnlockedPass(this.context, { ...connection, signal }),
      );
      for (const listener of this.passListeners) await listener();
    });
  }

  private async runPhase(
    phase: Phase,
    operation: (connection: RemoteConnection) => Promise<void>,
  ): Promise<ErrorKind | null> {
    if (!this.isEnabled()) return null;
    try {
      await this.context.remote.runOnline(
        { signal: this.stopController.signal, allowsCellular: this.isFirstOpen },
        (connection) => {
          this.runningPhases.add(phase);
          void this.updateStatus();
          return operation(connection);
        },
      );
    } catch (error) {
      return this.finishPhase(phase, getErrorKind(error));
    }
    return this.finishPhase(phase, null);
  }

  private async finishPhase(phase: Phase, errorKind: ErrorKind | null): Promise<ErrorKind | null> {
    this.runningPhases.delete(phase);
    if (errorKind) this.errorsByPhase.set(phase, errorKind);
    else this.errorsByPhase.delete(phase);
    this.scheduleRetry();
    await this.updateStatus();
    return errorKind;
  }

  private schedulePublish(): void {
    this.cancelPublishTimer ??= this.context.platform.clock.setTimer(
      PUBLISH_INTERVAL_MS,
      () => void this.indexRunner.requestRun(),
    );
  }

  private scheduleRetry(): void {
    const { platform, connectivity, session } = this.context;
    // A reconnect resumes a blocked sync, and only an unlock can resolve a conflict.
    const needsRetry =
      this.isEnabled() &&
      connectivity.getBlocker() === null &&
      [...this.errorsByPhase.values()].some((kind) => kind !== 'conflict' || session.isUnlocked());
    if (!needsRetry) {
      this.cancelRetryTimer?.();
      this.cancelRetryTimer = null;
      this.retryCount = 0;
      return;
    }
    // The jitter stops two devices from repeating a write conflict in lockstep.
    const delayMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** this.retryCount * (1 + Math.random()),
      MAX_RETRY_DELAY_MS,
    );
    this.cancelRetryTimer ??= platform.clock.setTimer(delayMs, () => {
      this.cancelRetryTimer = null;
      this.retryCount++;
      void this.syncNow();
    });
  }

  private async writeStatus(): Promise<void> {
    if (!this.isEnabled()) return;
    const { database, record } = this.context;
    const status = computeSyncStatus(this.context, this.runningPhases.size > 0, [
      ...this.errorsByPhase.values(),
    ]);
    const { syncState, syncError } = record.getRef();
    if (status.syncState === syncState && status.syncError === syncError) return;
    // The badge must be correct even if the database is full.
    record.store.setState(status);
    await database
      .runTransaction((transaction) => record.updateRef(transaction, status))
      .catch(ignoreError);
  }

  private isEnabled(): boolean {
    return this.context.record.isCloud() && !this.stopController.signal.aborted;
  }
}
