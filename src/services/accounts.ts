import { and, eq, notExists } from 'drizzle-orm';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { getOrMake } from '../lib/collections';
import type { Database, Transaction } from '../lib/db/database';
import { type ProviderAccount, providerAccounts, vaultRefs } from '../lib/db/schema';
import { AppError, ignoreError } from '../lib/errors';
import { PROVIDER_NAMES } from '../lib/labels';
import { BackendClient } from '../lib/providers/backend-client';
import type {
  AccountProfile,
  Provider,
  ProviderClient,
  ProviderId,
} from '../lib/providers/provider';
import { isProviderConfigured, signInToProvider } from '../lib/providers/sign-in';
import { deleteOrphanedTokens, TokenManager } from '../lib/providers/token-manager';
import type { Platform } from '../platform';
import type { Connectivity } from './connectivity';

export interface CloudFolder {
  accountId: string;
  folderId: string;
  name: string;
}

interface Connection {
  tokens: TokenManager;
  client: ProviderClient;
}

export class Accounts {
  readonly store = createStore<{ accounts: ProviderAccount[] }>(() => ({ accounts: [] }));
  private readonly connectionsById = new Map<string, Connection>();

  constructor(
    private readonly platform: Platform,
    private readonly database: Database,
    private readonly connectivity: Connectivity,
    private readonly providers: Record<ProviderId, Provider>,
  ) {}

  async loadAccounts(): Promise<void> {
    const accounts = await this.database.runQuery((orm) => orm.select().from(providerAccounts));
    this.store.setState({ accounts });
    const linkedIds = accounts.filter(({ isLinked }) => isLinked).map(({ id }) => id);
    // The keychain can be unavailable before the first device unlock. The next launch retries.
    await deleteOrphanedTokens(this.platform.secureStore, linkedIds).catch(ignoreError);
  }

  getAccount(accountId: string | null): ProviderAccount {
    const account = this.store.getState().accounts.find(({ id }) => id === accountId);
    if (!account) throw new AppError('relink');
    return account;
  }

  getClient(accountId: string | null): ProviderClient {
    return this.getConnection(this.getAccount(accountId)).client;
  }

  getRootFolder(accountId: string): CloudFolder {
    const { provider } = this.getAccount(accountId);
    return {
      accountId,
      folderId: this.providers[provider].rootFolderId,
      name: PROVIDER_NAMES[provider],
    };
  }

  /** Returns null if the user cancels. A known account keeps its id, and so its vaults and queue. */
  async linkAccount(providerId: ProviderId): Promise<ProviderAccount | null> {
    if (!isProviderConfigured(this.platform.cloudConfig, providerId))
      throw new AppError('cloud-not-configured');
    if (this.connectivity.getBlocker() === 'offline') throw new AppError('offline');
    const result = await signInToProvider(this.platform, providerId, this.providers[providerId]);
    if (!result) return null;

    const id = this.findAccount(providerId, result.profile)?.id ?? uuid();
    const account = { id, provider: providerId, ...result.profile, isLinked: true };
    await this.getConnection(account).tokens.saveTokens(result.tokens);
    await this.saveAccount(account);
    return account;
  }

  /** Deletes the tokens only. Revoking them at Google would also sign out the user's other devices. */
  async unlinkAccount(accountId: string): Promise<void> {
    const account = this.getAccount(accountId);
    await this.getConnection(account).tokens.deleteTokens();
    await this.saveAccount({ ...account, isLinked: false });
    await this.deleteUnusedAccounts();
  }

  /** Returns the id of the account with `profile`, adding it as unlinked if it is unknown. */
  async ensureAccount(providerId: ProviderId, profile: AccountProfile): Promise<string> {
    const account = this.findAccount(providerId, profile) ?? {
      ...profile,
      id: uuid(),
      provider: providerId,
      isLinked: false,
    };
    await this.saveAccount(account);
    return account.id;
  }

  /** Deletes the unlinked accounts that no vault refers to. */
  deleteUnusedAccounts(): Promise<void> {
    return this.writeAccounts(({ orm }) => {
      const referringVaults = orm
        .select()
        .from(vaultRefs)
        .where(eq(vaultRefs.providerAccountId, providerAccounts.id));
      return orm
        .delete(providerAccounts)
        .where(and(eq(providerAccounts.isLinked, false), notExists(referringVaults)));
    });
  }

  private findAccount(
    providerId: ProviderId,
    { remoteId }: AccountProfile,
  ): ProviderAccount | undefined {
    return this.store
      .getState()
      .accounts.find((account) => account.provider === providerId && account.remoteId === remoteId);
  }

  private getConnection({ id, provider }: ProviderAccount): Connection {
    return getOrMake(this.connectionsById, id, () => {
      const tokens = new TokenManager(
        this.platform.secureStore,
        new BackendClient(this.platform, provider),
        id,
      );
      return { tokens, client: this.providers[provider].createClient(this.platform, tokens) };
    });
  }

  private saveAccount(account: ProviderAccount): Promise<void> {
    return this.writeAccounts(({ orm }) =>
      orm
        .insert(providerAccounts)
        .values(account)
        .onConflictDoUpdate({ target: providerAccounts.id, set: account }),
    );
  }

  private writeAccounts(operation: (transaction: Transaction) => Promise<unknown>): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await operation(transaction);
      const accounts = await transaction.orm.select().from(providerAccounts);
      transaction.onCommit(() => this.store.setState({ accounts }));
    });
  }
}
