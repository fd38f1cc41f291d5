import { Mutex } from 'async-mutex';

import type { SecureStore } from '../../platform/device';
import { AppError } from '../errors';
import { type BackendClient, type Tokens, tokensSchema } from './backend-client';
import type { AccessTokenSource } from './provider';

/** The keychain cannot be enumerated, so this key lists the accounts that have tokens in it. */
const ACCOUNT_IDS_KEY = 'account_ids';

function getTokenKey(accountId: string): string {
  return `prov_${accountId}`;
}

async function listAccountIds(secureStore: SecureStore): Promise<string[]> {
  return (await secureStore.getItem(ACCOUNT_IDS_KEY))?.split(' ').filter(Boolean) ?? [];
}

/** Deletes the tokens of every account not in `linkedIds`. On iOS they survive an uninstall. */
export async function deleteOrphanedTokens(
  secureStore: SecureStore,
  linkedIds: readonly string[],
): Promise<void> {
  const orphanedIds = (await listAccountIds(secureStore)).filter((id) => !linkedIds.includes(id));
  if (orphanedIds.length === 0) return;
  for (const id of orphanedIds) await secureStore.deleteItem(getTokenKey(id));
  await secureStore.setItem(ACCOUNT_IDS_KEY, linkedIds.join(' '));
}

/** Owns the OAuth tokens of one account, which are persisted only in the secure store. */
export class TokenManager implements AccessTokenSource {
  private readonly storeMutex = new Mutex();
  private cachedTokens: Tokens | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly secureStore: SecureStore,
    private readonly backend: BackendClient,
    private readonly accountId: string,
  ) {}

  async getAccessToken(): Promise<string> {
    return (await this.loadTokens()).accessToken;
  }

  /** Concurrent callers share one refresh request. */
  async refreshAccessToken(rejectedToken: string): Promise<string> {
    const tokens = await this.loadTokens();
    if (tokens.accessToken !== rejectedToken) return tokens.accessToken;
    this.pendingRefresh ??= this.requestRefresh(tokens).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  saveTokens(tokens: Tokens): Promise<void> {
    return this.storeMutex.runExclusive(async () => {
      const accountIds = new Set(await listAccountIds(this.secureStore)).add(this.accountId);
      await this.secureStore.setItem(ACCOUNT_IDS_KEY, [...accountIds].join(' '));
      await this.writeTokens(tokens);
    });
  }

  deleteTokens(): Promise<void> {
    return this.storeMutex.runExclusive(async () => {
      await this.secureStore.deleteItem(getTokenKey(this.accountId));
      this.cachedTokens = null;
    });
  }

  /** A failed refresh keeps the tokens, so a backend outage clears without the user's help. */
  private async requestRefresh(expiredTokens: Tokens): Promise<string> {
    const { refreshToken } = expiredTokens;
    const accessToken = await this.backend
      .refreshAccessToken(refreshToken)
      .catch((cause: unknown) => {
        throw new AppError('relink', { cause });
      });
    await this.storeMutex.runExclusive(async () => {
      // The account may have been unlinked or linked again during the request.
      if (this.cachedTokens === expiredTokens)
        await this.writeTokens({ accessToken, refreshToken });
    });
    return this.getAccessToken();
  }

  private loadTokens(): Promise<Tokens> {
    return this.storeMutex.runExclusive(async () => {
      if (this.cachedTokens) return this.cachedTokens;
      const json = await this.secureStore.getItem(getTokenKey(this.accountId));
      if (json === null) throw new AppError('relink');
      this.cachedTokens = tokensSchema.parse(JSON.parse(json));
      return this.cachedTokens;
    });
  }

  private async writeTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    const tokens = { accessToken, refreshToken };
    await this.secureStore.setItem(getTokenKey(this.accountId), JSON.stringify(tokens));
    this.cachedTokens = tokens;
  }
}
