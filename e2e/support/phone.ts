import { basename } from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { TestFile } from './files';

export const PASSWORD = 'correct horse battery';

const SYNC_TIMEOUT = { timeout: 90_000 };

type Location = 'Local' | 'Drive' | 'Dropbox';

/** Drives one simulated phone through its screens and the dev panel. */
export class Phone {
  readonly screen: Locator;
  readonly panel: Locator;

  constructor(
    readonly page: Page,
    readonly email: string,
  ) {
    this.screen = page.locator('.dev-phone');
    this.panel = page.getByRole('complementary');
  }

  getButton(name: string | RegExp): Locator {
    // The last match is in the topmost sheet or dialog.
    return this.screen.getByRole('button', { name, exact: true }).last();
  }

  /** A row's accessible name starts with its title, and continues with its description. */
  getRow(title: string, role: 'button' | 'radio' | 'checkbox' = 'button'): Locator {
    return this.screen.getByRole(role).filter({ has: this.page.getByText(title, { exact: true }) });
  }

  getText(text: string | RegExp): Locator {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.screen.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getHeading(name: string): Locator {
    return this.screen.getByRole('heading', { name, exact: true });
  }

  getSyncBadge(): Locator {
    return this.screen.getByTestId('sync-badge').filter({ visible: true });
  }

  async tapButtons(...names: string[]): Promise<void> {
    for (const name of names) await this.getButton(name).click();
  }

  async tapRow(title: string): Promise<void> {
    await this.getRow(title).click();
  }

  async openTab(name: string): Promise<void> {
    await this.screen.getByRole('tab', { name }).click();
  }

  /** Taps `action` in the open sheet, and waits for the sheet to close. */
  async chooseInSheet(action: string): Promise<void> {
    const row = await this.screen
      .getByRole('dialog')
      .getByText(action, { exact: true })
      .elementHandle();
    await row?.click();
    await row?.waitForElementState('hidden');
  }

  async runMenuAction(button: string, action: string): Promise<void> {
    await this.tapButtons(button);
    await this.chooseInSheet(action);
  }

  async runEntryAction(name: string, action: string): Promise<void> {
    await this.runMenuAction(`Actions for ${name}`, action);
  }

  async signIn(): Promise<void> {
    const frame = this.page.frameLocator('iframe[title="Sign in"]');
    await frame.getByRole('textbox').fill(this.email);
    await frame.getByRole('button', { name: 'Sign in' }).click();
  }

  async fillVaultForm(name: string, password = PASSWORD): Promise<void> {
    await this.getField('Name').fill(name);
    await this.getField('Password').fill(password);
    await this.getField('Confirm password').fill(password);
    await this.getRow('A lost password cannot be recovered.', 'checkbox').click();
  }

  /** Starts from the empty Vault list, and ends in the Browser of the new vault. */
  async createVault(location: Location = 'Local', name = 'Work'): Promise<void> {
    await this.tapButtons('Create vault');
    await this.fillVaultForm(name);
    if (location !== 'Local') {
      await this.getRow(location, 'radio').click();
      await this.getButton(/^Link /).click();
      await this.signIn();
    }
    await this.tapButtons('Create');
    await expect(this.getText('This vault is empty')).toBeVisible();
  }

  /** Starts from the empty Vault list, and ends in the Browser of the opened vault. */
  async openCloudVault(location: Location, name = 'Work'): Promise<void> {
    await this.tapButtons('Open existing');
    await this.getButton(new RegExp(`^Link .*${location}`)).click();
    await this.signIn();
    await this.tapRow(name);
    await this.tapButtons('Open this vault');
    await this.enterPassword();
    await expect(this.getButton('Lock')).toBeVisible();
  }

  async enterPassword(password = PASSWORD): Promise<void> {
    await this.getField('Password').fill(password);
    await this.tapButtons('Unlock');
  }

  async chooseFiles(files: TestFile[] | string[], openPicker: () => Promise<void>): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(files);
  }

  async addFiles(files: TestFile[] | string[], action = 'Add files'): Promise<void> {
    await this.chooseFiles(files, () => this.runMenuAction('Add', action));
  }

  /** The first import on a device also shows the notice about originals. */
  async addFirstFiles(files: TestFile[] | string[], action?: string): Promise<void> {
    await this.addFiles(files, action);
    await this.tapButtons('OK');
  }

  /** Copies `path` to the phone's storage in the open directory picker, and picks it. */
  async pickComputerDirectory(path: string): Promise<void> {
    await this.chooseFiles([path], () => this.tapButtons('Copy a folder here from this computer'));
    await expect(this.getHeading(`Phone storage /${basename(path)}`)).toBeVisible();
    await this.tapButtons('Use this folder');
  }

  async submitName(name: string, button: string): Promise<void> {
    await this.getField('Name').fill(name);
    await this.tapButtons(button);
    await expect(this.screen.getByRole('dialog')).toBeHidden();
  }

  async createFolder(name: string): Promise<void> {
    await this.runMenuAction('Add', 'New folder');
    await this.submitName(name, 'Create');
  }

  async waitUntilSynced(): Promise<void> {
    await expect(this.screen.getByRole('img', { name: 'Waiting to upload' })).toHaveCount(
      0,
      SYNC_TIMEOUT,
    );
    await expect(this.getSyncBadge()).toContainText('Idle', SYNC_TIMEOUT);
  }

  async setNetwork(label: 'Wi-Fi' | 'Mobile data' | 'Airplane mode'): Promise<void> {
    await this.panel.getByLabel('Network').selectOption({ label });
  }

  async tapPanelButton(name: string): Promise<void> {
    await this.panel.getByRole('button', { name, exact: true }).click();
  }
}
