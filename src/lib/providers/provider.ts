import type { Platform } from '../../platform';
import type { TaskOptions } from '../task';
import type { FileRef, VaultStore } from './vault-store';

export const PROVIDER_IDS = ['gdrive', 'dropbox'] as const;

export type ProviderId = (typeof PROVIDER_IDS)[number];

export interface AccessTokenSource {
  /** Rejects with `relink` if the account has no tokens. */
  getAccessToken(): Promise<string>;
  /** Returns a replacement for `rejectedToken`, or rejects with `relink`. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

export type ProviderPlatform = Pick<
  Platform,
  'sendHttpRequest' | 'cloudConfig' | 'clock' | 'cipher'
>;

export interface AccountProfile {
  /** The provider's stable id for the account. */
  remoteId: string;
  label: string;
}

export interface RemoteFolder {
  id: string;
  name: string;
  /** A hint from the provider's search index, which can lag behind a new vault. */
  isVault: boolean;
}

export interface FolderListing {
  subfolders: RemoteFolder[];
  /** The folder's own `vault.json`, or null if the folder is not a vault. */
  header: FileRef | null;
}

/** The API of one account. Its stores share one rate limit and one token refresh. */
export interface ProviderClient {
  getProfile(): Promise<AccountProfile>;
  listFolder(folderId: string, options?: TaskOptions): Promise<FolderListing>;
  openStore(folderId: string): VaultStore;
}

export interface Provider {
  rootFolderId: string;
  scopes: string[];
  /** Extra query parameters of the authorization URL. */
  authorizationParams: Record<string, string>;
  createClient(platform: ProviderPlatform, tokens: AccessTokenSource): ProviderClient;
}
