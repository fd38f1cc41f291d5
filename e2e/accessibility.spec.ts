import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { drawPhotos } from './support/draw-photos';
import { createTextFile, PHOTO, VIDEO } from './support/files';
import { expectImageToDisplay, test } from './support/fixtures';
import { corruptAllBlobs } from './support/storage';

// These tests visit every screen and state. Each leaves its screenshots in test-results/.

const LONG_NAME =
  'Quarterly report for the regional planning committee, final version (signed).pdf';
const NON_LATIN_NAME = '東京 旅行の記録 — تقرير.docx';

/** Waits for `expectedElement`, then audits the screen in the light and the dark theme. */
async function expectAccessible(phone, name, expectedElement) {
  await expect(expectedElement).toBeVisible();
  await phone.page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light']) {
    await phone.page.emulateMedia({ colorScheme });
    // The audit is polled, because a dialog that is still fading in has too little contrast.
    await expect
      .poll(() => listSeriousViolations(phone.page), { message: `${name} in ${colorScheme}` })
      .toEqual([]);
    await phone.screen.screenshot({ path: test.info().outputPath(`${name}-${colorScheme}.png`) });
  }
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('.dev-phone')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('the screens of a fresh install are accessible', async ({ phone }) => {
  await expectAccessible(phone, 'vaults-empty', phone.getText('No vaults yet'));
  await phone.openTab('Transfers');
  await expectAccessible(phone, 'transfers-empty', phone.getText('No transfers'));
  await phone.openTab('Providers');
  await expectAccessible(phone, 'providers-empty', phone.getText('None yet'));
  await phone.openTab('Settings');
  await expectAccessible(phone, 'settings', phone.getText('Auto-lock'));
  await phone.tapRow('About');
  await expectAccessible(phone, 'about', phone.getText('Tuckaway shows no ads.'));
});

test('creating and unlocking a vault are accessible', async ({ phone }) => {
  await phone.tapButtons('Create vault');
  await expectAccessible(phone, 'create-empty', phone.getText(/Uninstalling the app erases/));
  await phone.fillVaultForm('Work');
  await phone.getRow('Drive', 'radio').click();
  await phone.tapRow('Link Google Drive');
  await phone.signIn();
  await expectAccessible(phone, 'create-cloud', phone.getText('Parent folder'));
  await phone.tapRow('Parent folder');
  await expectAccessible(phone, 'folder-picker-empty', phone.getText('No folders here'));
  await phone.tapButtons('Choose this folder', 'Create');
  await expectAccessible(phone, 'browser-empty', phone.getText('This vault is empty'));
  await phone.tapButtons('Lock');
  await phone.tapRow('Work');
  await phone.enterPassword('incorrect password');
  await expectAccessible(phone, 'unlock-error', phone.getText('Wrong password'));
});

test('opening an existing vault is accessible', async ({ phone }) => {
  await phone.createVault('Dropbox');
  await phone.tapButtons('Back');
  await expectAccessible(phone, 'vaults', phone.getRow('Work'));
  await phone.openTab('Providers');
  await expectAccessible(phone, 'providers', phone.getText(phone.email));
  await phone.openTab('Vaults');
  await phone.runMenuAction('Add vault', 'Open existing');
  await expectAccessible(phone, 'open-existing', phone.getText('In the cloud'));
  await phone.tapRow('Dropbox');
  await expectAccessible(phone, 'folder-picker', phone.getText('Vault'));
  await phone.setNetwork('Airplane mode');
  await phone.tapRow('Work');
  await expectAccessible(
    phone,
    'folder-picker-offline',
    phone.getText('Could not list this folder'),
  );
});

test('browsing and its sheets are accessible', async ({ phone }) => {
  await phone.createVault();
  await phone.createFolder('Tax');
  await phone.addFiles([
    PHOTO,
    VIDEO,
    ...[LONG_NAME, NON_LATIN_NAME, 'memo.mp3'].map((name) => createTextFile(name)),
  ]);
  await expectAccessible(phone, 'originals-notice', phone.getButton('OK'));
  await phone.tapButtons('OK');
  await expectAccessible(phone, 'browser-list', phone.getRow(LONG_NAME));
  await phone.tapButtons('Sort');
  await expectAccessible(phone, 'sort-sheet', phone.getText('Sort by'));
  await phone.chooseInSheet('Name, A to Z');
  await phone.tapButtons(`Actions for ${LONG_NAME}`);
  await expectAccessible(phone, 'action-sheet', phone.getText('Rename'));
  await phone.chooseInSheet('Rename');
  await phone.getField('Name').fill('a/b');
  await expectAccessible(phone, 'rename-dialog', phone.getText('A name cannot contain "/".'));
});

test('selecting, moving and searching are accessible', async ({ phone }) => {
  await phone.createVault();
  await phone.createFolder('Tax');
  await phone.addFirstFiles(await drawPhotos(phone.page, 10), 'Add photos/videos');
  await phone.tapButtons('Show as grid');
  await expectAccessible(phone, 'browser-grid', phone.getHeading('November 2026'));
  await phone.runMenuAction('More options', 'Select');
  await phone.screen.getByRole('checkbox', { name: 'IMG_4020.jpg' }).click();
  await expectAccessible(phone, 'selection', phone.getHeading('1 selected'));
  await phone.tapButtons('Move');
  await expectAccessible(phone, 'move-picker', phone.getRow('Tax', 'radio'));
  await phone.tapButtons('Back', 'Search');
  await phone.screen.getByRole('searchbox').fill('401');
  await expectAccessible(phone, 'search', phone.getText('9 results'));
});

test('viewing files is accessible', async ({ phone }) => {
  await phone.createVault();
  await phone.addFirstFiles([PHOTO, VIDEO, createTextFile('notes.txt')]);
  await phone.tapRow(PHOTO.name);
  await expectImageToDisplay(phone, PHOTO.name);
  await expectAccessible(phone, 'viewer-image', phone.getButton('Details'));
  await phone.tapButtons('Details');
  await expectAccessible(phone, 'details', phone.getText(/^ff d8 ff/));
  await phone.tapButtons('Back', 'Back');
  await phone.tapRow(VIDEO.name);
  await expectAccessible(phone, 'viewer-video', phone.screen.locator('video'));
  await phone.tapButtons('Back');
  await phone.tapRow('notes.txt');
  await expectAccessible(phone, 'viewer-card', phone.getButton('Preview'));
  await phone.tapButtons('Preview');
  await expectAccessible(phone, 'viewer-text', phone.getText('content of notes.txt'));
});

test('the vault settings are accessible', async ({ phone }) => {
  await phone.createVault();
  await phone.addFirstFiles([PHOTO]);
  await corruptAllBlobs(phone.page);
  await phone.tapRow(PHOTO.name);
  await expectAccessible(
    phone,
    'viewer-damaged',
    phone.getText('This file is damaged and cannot be opened.'),
  );
  await phone.tapButtons('Back');
  await phone.runMenuAction('More options', 'Vault settings');
  await expectAccessible(phone, 'vault-settings', phone.getText('Back up'));
  await phone.tapRow('Check vault');
  await expectAccessible(phone, 'check-report', phone.getText('1 file damaged or missing'));
  await phone.tapButtons('OK', 'Remove from this device');
  await expectAccessible(phone, 'remove-dialog', phone.getField("Type the vault's name"));
  await phone.tapButtons('Cancel');
  await phone.tapRow('Move to cloud');
  await expectAccessible(phone, 'move-to-cloud', phone.getText('Choose an account'));
  await phone.chooseFiles([PHOTO], () => phone.tapPanelButton('Share from another app'));
  await expectAccessible(phone, 'receive-files', phone.getText('Choose a vault'));
});

test('the sync states are accessible', async ({ phone, cloudAccount }) => {
  await phone.createVault('Drive');
  await phone.setNetwork('Airplane mode');
  await phone.addFirstFiles([
    createTextFile(LONG_NAME),
    createTextFile('archive.zip', 'x'.repeat(9_000_000)),
  ]);
  await expectAccessible(
    phone,
    'browser-offline',
    phone.getText('You are offline. Changes will sync later.'),
  );
  await cloudAccount.sendCommand('faults', { isFull: true });
  await phone.page.route(
    /upload_id/,
    (route) =>
      route.request().headers()['content-range']?.startsWith('bytes 0-') && route.continue(),
  );
  await phone.setNetwork('Wi-Fi');
  await phone.tapButtons('Show transfers');
  await expectAccessible(phone, 'transfers', phone.getText(/^Running · 46%/));
  await phone.tapButtons('Cancel archive.zip');
  await phone.openTab('Vaults');
  await expectAccessible(phone, 'vaults-error', phone.getText('Storage full at provider.').first());
});
