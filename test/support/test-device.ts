import type { Database } from 'sql.js';

import { MemoryVolume } from './memory-file-system';
import { createSqlExecutor, openSqlite } from './sqlite';
import type { VirtualClock } from './virtual-clock';
import { nodeEngine } from '../../cli/node/engine';
import { utf8 } from '../../src/lib/bytes';
import type { Provider, ProviderId } from '../../src/lib/providers/provider';
import type { Platform } from '../../src/platform';
import type { Cipher } from '../../src/platform/cipher';
import type { LifecycleState, NetworkType } from '../../src/platform/device';
import type { PickedFile } from '../../src/platform/pickers';
import { createServices, type Services } from '../../src/services';

export const PICKER_COPIES_PATH = 'cache/picker';

/** One PBKDF2 iteration instead of 310,000. Key derivation has its own known-answer test. */
export const fastCipher: Cipher = {
  ...nodeEngine.cipher,
  deriveKey: (password, salt) => nodeEngine.cipher.computeHmacSha256(salt, password),
};

export interface DeviceOptions {
  clock: VirtualClock;
  cloud: Pick<Platform, 'sendHttpRequest' | 'cloudConfig' | 'requestAuthorization'>;
  providers?: Record<ProviderId, Provider>;
  overrides?: Partial<Platform>;
}

interface AppProcess {
  isAlive: boolean;
  networkListeners: ((type: NetworkType) => void)[];
  lifecycleListeners: ((state: LifecycleState) => void)[];
}

/** A phone whose storage persists while its app process is killed and launched again. */
export class TestDevice {
  volume = new MemoryVolume();
  sqlite!: Database;
  services!: Services;
  readonly clock: VirtualClock;
  readonly secrets = new Map<string, string>();
  readonly display = { isCaptureBlocked: false, isAwake: false, snapshotPrecedesOverlay: false };
  readonly sharedPaths: string[] = [];
  readonly receivedFiles: PickedFile[] = [];
  /** Called before each file or SQL mutation. It may throw, or call `killApp`. */
  onWrite: (() => void) | null = null;
  process: AppProcess = { isAlive: false, networkListeners: [], lifecycleListeners: [] };
  private networkType: NetworkType = 'wifi';

  private constructor(private readonly options: DeviceOptions) {
    this.clock = options.clock;
  }

  static async launchNewDevice(options: DeviceOptions): Promise<TestDevice> {
    const device = new TestDevice(options);
    device.sqlite = await openSqlite();
    await device.relaunchApp();
    return device;
  }

  async relaunchApp(): Promise<void> {
    this.killApp();
    this.onWrite = null;

    this.process = { isAlive: true, networkListeners: [], lifecycleListeners: [] };
    this.services = await createServices(this.createPlatform(this.process), this.options.providers);
  }

  /** Every later write or request of the current process stays pending forever. */
  killApp(): void {
    this.process.isAlive = false;
    this.clock.clearTimers();
    // The savepoint makes ROLLBACK valid whether or not the kill interrupted a transaction.
    this.sqlite.exec('SAVEPOINT killed; ROLLBACK');
  }

  /** Replaces the database with `fileBytes`, or with an empty one. The app must be relaunched. */
  async replaceDatabase(fileBytes?: Uint8Array): Promise<void> {
    this.killApp();
    this.sqlite.close();
    this.sqlite = await openSqlite(fileBytes);
  }

  setNetworkType(networkType: NetworkType): void {
    this.networkType = networkType;
    for (const listener of this.process.networkListeners) listener(networkType);
  }

  setLifecycleState(state: LifecycleState): void {
    for (const listener of this.process.lifecycleListeners) listener(state);
  }

  private createPlatform(process: AppProcess): Platform {
    const { clock, cloud, overrides } = this.options;
    const { display, secrets } = this;
    const suspendIfKilled = (): Promise<void> =>
      process.isAlive ? Promise.resolve() : new Promise(() => undefined);
    const beforeWrite = async (): Promise<void> => {
      if (process.isAlive) this.onWrite?.();
      await suspendIfKilled();
    };
    const fileSystem = this.volume.mountFileSystem(beforeWrite);
    const executeSql = createSqlExecutor(this.sqlite);

    return {
      ...cloud,
      cipher: fastCipher,
      fileSystem,
      async executeSql(statement, params) {
        if (/^(insert|update|delete|commit)/i.test(statement)) await beforeWrite();
        if (!process.isAlive) await suspendIfKilled();
        return executeSql(statement, params);
      },
      sendHttpRequest: (url, request) =>
        suspendIfKilled()
          .then(() => cloud.sendHttpRequest(url, request))
          .finally(suspendIfKilled),
      secureStore: {
        getItem: async (key) => secrets.get(key) ?? null,
        setItem: async (key, value) => void secrets.set(key, value),
        deleteItem: async (key) => void secrets.delete(key),
      },
      pickers: {
        pickFiles: async () => [],
        pickMedia: async () => [],
        pickDirectory: async () => null,
        requestMediaPermission: async () => true,
        deleteTemporaryCopies: () => fileSystem.deletePath(PICKER_COPIES_PATH),
      },
      sharing: {
        shareFile: async (path) => void this.sharedPaths.push(path),
        takeReceivedFiles: async () => this.receivedFiles.splice(0),
      },
      createPreview: async () => utf8('preview pixels'),
      network: {
        getType: async () => this.networkType,
        addListener: (listener) => addListener(process.networkListeners, listener),
      },
      lifecycle: { addListener: (listener) => addListener(process.lifecycleListeners, listener) },
      clock: {
        getWallTime: () => clock.getWallTime(),
        getMonotonicTime: () => clock.getMonotonicTime(),
        setTimer: (delayMs, callback) =>
          clock.setTimer(delayMs, () => process.isAlive && callback()),
        yieldIfBusy: suspendIfKilled,
      },
      display: {
        snapshotPrecedesOverlay: display.snapshotPrecedesOverlay,
        setCaptureBlocked: async (isBlocked) => void (display.isCaptureBlocked = isBlocked),
        setKeepAwake: async (isEnabled) => void (display.isAwake = isEnabled),
        clearImageCaches: () => Promise.resolve(),
      },
      PdfView: () => null,
      ...overrides,
    };
  }
}

function addListener<Listener>(listeners: Listener[], listener: Listener): () => void {
  listeners.push(listener);
  return () => listeners.splice(listeners.indexOf(listener), 1);
}
