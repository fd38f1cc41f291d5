import fs from 'node:fs';
import { join } from 'node:path';

import { getOrMake } from '../../src/lib/collections';
import { TEST_LOGINS } from '../stand-in-config';
import { Account, type AccountSnapshot } from './account';
import { ContentStore } from './content-store';

/** Issued by the stand-in backend. It authenticates as the first test login. */
export const FIXED_ACCESS_TOKEN = 'fixed-access-token';

const SAVE_DELAY_MS = 200;

/** The accounts of one stand-in provider, persisted under `directoryPath`. */
export class AccountRegistry {
  private readonly accountsByEmail = new Map<string, Account>();
  private readonly contentStore: ContentStore;
  private readonly snapshotPath: string;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(directoryPath: string) {
    this.contentStore = new ContentStore(join(directoryPath, 'contents'));
    this.snapshotPath = join(directoryPath, 'accounts.json');
    if (!fs.existsSync(this.snapshotPath)) return;
    for (const snapshot of JSON.parse(
      fs.readFileSync(this.snapshotPath, 'utf8'),
    ) as AccountSnapshot[]) {
      this.accountsByEmail.set(snapshot.email, new Account(this.contentStore, snapshot));
    }
  }

  listAccounts(): Account[] {
    return [...this.accountsByEmail.values()];
  }

  getOrCreateAccount(email: string): Account {
    const emptySnapshot = { email, accessTokens: [], refreshTokens: [], nodes: [] };
    return getOrMake(
      this.accountsByEmail,
      email,
      () => new Account(this.contentStore, emptySnapshot),
    );
  }

  findByAccessToken(accessToken: string): Account | undefined {
    if (accessToken === FIXED_ACCESS_TOKEN) return this.getOrCreateAccount(TEST_LOGINS[0]);
    return this.listAccounts().find(({ accessTokens }) => accessTokens.has(accessToken));
  }

  scheduleSave(): void {
    this.saveTimer ??= setTimeout(() => this.saveSnapshot(), SAVE_DELAY_MS);
  }

  saveSnapshot(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    const snapshots = this.listAccounts().map((account) => account.toSnapshot());
    fs.writeFileSync(`${this.snapshotPath}.tmp`, JSON.stringify(snapshots));
    fs.renameSync(`${this.snapshotPath}.tmp`, this.snapshotPath);
  }
}
