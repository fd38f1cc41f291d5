import type { VaultRef } from '../../lib/db/schema';
import type { ServiceContext } from '../context';
import type { VaultContext } from './context';
import { LocalIndex } from './local-index';
import { LockManager } from './lock-manager';
import { Session } from './session';
import { BlobReader } from '../files/blob-reader';
import { Importer } from '../files/importer';
import { OfflineFiles } from '../files/offline-files';
import { PlaintextFiles } from '../files/plaintext-files';
import { PreviewStorage } from '../files/preview-storage';
import { Previews } from '../files/previews';
import { loadVaultStorage } from '../storage';
import { Downloader } from '../sync/downloader';
import { RemoteVault } from '../sync/remote-vault';
import { SyncScheduler } from '../sync/scheduler';
import { TransferMonitor } from '../sync/transfer-monitor';

/** One vault with all of its services. */
export interface Vault extends VaultContext {
  lockManager: LockManager;
  sync: SyncScheduler;
  transferMonitor: TransferMonitor;
  blobReader: BlobReader;
  plaintextFiles: PlaintextFiles;
  previewStorage: PreviewStorage;
  previews: Previews;
  offlineFiles: OfflineFiles;
  importer: Importer;
}

export async function loadVault(services: ServiceContext, ref: VaultRef): Promise<Vault> {
  const storage = await loadVaultStorage(services, ref);
  const session = new Session(services.autoLock);
  const context: VaultContext = {
    ...storage,
    session,
    localIndex: new LocalIndex(storage, session),
    remote: new RemoteVault(storage),
  };

  const downloader = new Downloader(context);
  const sync = new SyncScheduler(context, downloader);
  const blobReader = new BlobReader(context, downloader, sync);
  const plaintextFiles = new PlaintextFiles(context, blobReader);
  const previewStorage = new PreviewStorage(context, sync);
  const previews = new Previews(context, previewStorage, plaintextFiles);
  return {
    ...context,
    sync,
    blobReader,
    plaintextFiles,
    previewStorage,
    previews,
    offlineFiles: new OfflineFiles(context, sync, previewStorage),
    importer: new Importer(context, sync, previews),
    transferMonitor: new TransferMonitor(context),
    lockManager: new LockManager(context, sync, plaintextFiles),
  };
}
