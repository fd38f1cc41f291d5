import type { Database } from '../lib/db/database';
import type { Platform } from '../platform';
import type { Accounts } from './accounts';
import type { Connectivity } from './connectivity';
import type { Jobs } from './jobs';
import type { Notifications } from './notifications';
import type { AutoLock } from './privacy/auto-lock';
import type { PickerCopies } from './privacy/picker-copies';
import type { SettingsService } from './settings';
import type { WakeLock } from './wake-lock';

/** The app-wide services that every vault depends on. */
export interface ServiceContext {
  platform: Platform;
  database: Database;
  settings: SettingsService;
  connectivity: Connectivity;
  accounts: Accounts;
  notifications: Notifications;
  jobs: Jobs;
  wakeLock: WakeLock;
  autoLock: AutoLock;
  pickerCopies: PickerCopies;
}
