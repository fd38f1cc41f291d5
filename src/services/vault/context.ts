import type { VaultStorage } from '../storage';
import type { LocalIndex } from './local-index';
import type { Session } from './session';
import type { RemoteVault } from '../sync/remote-vault';

/** The state of one vault that its workflows operate on. */
export interface VaultContext extends VaultStorage {
  session: Session;
  localIndex: LocalIndex;
  remote: RemoteVault;
}
