import { Database } from '../lib/db/database';
import { PROVIDERS } from '../lib/providers';
import type { Provider, ProviderId } from '../lib/providers/provider';
import type { Platform } from '../platform';
import { Accounts } from './accounts';
import { Connectivity } from './connectivity';
import type { ServiceContext } from './context';
import { Inbox } from './inbox';
import { Jobs } from './jobs';
import { Notifications } from './notifications';
import { PLAINTEXT_ROOT } from './paths';
import { AutoLock } from './privacy/auto-lock';
import { PickerCopies } from './privacy/picker-copies';
import { ScreenGuard } from './privacy/screen-guard';
import { SettingsService } from './settings';
import { VaultRegistry } from './vaults/registry';
import { WakeLock } from './wake-lock';

export interface Services extends ServiceContext {
  vaults: VaultRegistry;
  screenGuard: ScreenGuard;
  inbox: Inbox;
}

/** Opens the database, deletes leftover plaintext, loads all state and resumes pending transfers. */
export async function createServices(
  platform: Platform,
  providers: Record<ProviderId, Provider> = PROVIDERS,
): Promise<Services> {
  const pickerCopies = new PickerCopies(platform.pickers);
  await Promise.all([
    platform.fileSystem.deletePath(PLAINTEXT_ROOT),
    pickerCopies.deleteUnusedCopies(),
  ]);

  const database = new Database(platform.executeSql);
  await database.applyMigrations();
  const settings = await SettingsService.loadSettings(database);
  const connectivity = new Connectivity(await platform.network.getType(), settings);
  const wakeLock = new WakeLock(platform.display);
  const context: ServiceContext = {
    platform,
    database,
    settings,
    connectivity,
    wakeLock,
    pickerCopies,
    accounts: new Accounts(platform, database, connectivity, providers),
    notifications: new Notifications(),
    jobs: new Jobs(platform.clock, wakeLock),
    autoLock: new AutoLock(platform.clock, settings),
  };
  await context.accounts.loadAccounts();
  const vaults = new VaultRegistry(context);
  await vaults.loadVaults();

  const services = {
    ...context,
    vaults,
    screenGuard: new ScreenGuard(platform.display, vaults),
    inbox: new Inbox(context),
  };
  connectEvents(services);
  vaults.resumeSync();
  void services.inbox.collectReceivedFiles();
  return services;
}

function connectEvents({
  platform,
  connectivity,
  accounts,
  autoLock,
  vaults,
  screenGuard,
  inbox,
}: Services): void {
  autoLock.addExpiryListener(() => void vaults.lockAllVaults().then(() => vaults.clearCaches()));
  platform.network.addListener((networkType) => connectivity.setNetworkType(networkType));
  connectivity.store.subscribe(() => vaults.resumeSync());
  accounts.store.subscribe(() => vaults.resumeSync());

  platform.lifecycle.addListener((state) => {
    // The deadline is enforced first, so an expired vault is locked before the overlay is removed.
    autoLock.handleLifecycleState(state);
    screenGuard.handleLifecycleState(state);
    if (state !== 'active') return;
    vaults.resumeSync();
    void inbox.collectReceivedFiles();
    // Network events are not delivered while the app is suspended.
    void platform.network.getType().then((networkType) => connectivity.setNetworkType(networkType));
  });
}
