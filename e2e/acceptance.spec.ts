import { expect } from '@playwright/test';

import { createTextFile, PHOTO } from './support/files';
import { expectImageToDisplay, test } from './support/fixtures';
import { listDevicePaths, readDeviceFiles } from './support/storage';

test('acceptance 1: first launch', async ({ phone }) => {
  await expect(phone.getText('No vaults yet')).toBeVisible();
  await expect(phone.getButton('Create vault')).toBeVisible();
  await expect(phone.getButton('Open existing')).toBeVisible();
});

test('acceptance 2: local vault offline', async ({ phone }) => {
  await phone.setNetwork('Airplane mode');
  await phone.createVault('Local', 'Work');
  await phone.tapButtons('Back');
  await expect(phone.getRow('Work')).toContainText('Local');
});

test('acceptance 3: short password', async ({ phone }) => {
  await phone.tapButtons('Create vault');
  await phone.fillVaultForm('Work', '123456789');
  await expect(phone.screen.getByRole('alert')).toHaveText('Minimum 10 characters.');
  await expect(phone.getButton('Create')).toBeDisabled();
});

test('acceptance 4: import and view', async ({ phone }) => {
  await phone.createVault();
  await phone.addFirstFiles([PHOTO], 'Add photos/videos');
  await phone.tapRow(PHOTO.name);
  await expectImageToDisplay(phone, PHOTO.name);

  const storedFiles = [...(await readDeviceFiles(phone.page, 'app/documents/')).values()];
  const blob = storedFiles.find(({ length }) => length === PHOTO.buffer.length + 28);
  expect(blob.includes(PHOTO.buffer.subarray(0, 12))).toBe(false);
  expect(blob.includes(PHOTO.name)).toBe(false);
});

test('acceptance 5: wrong password', async ({ phone }) => {
  await phone.createVault();
  await phone.tapButtons('Lock');
  await phone.tapRow('Work');
  await phone.enterPassword('incorrect password');
  await expect(phone.getText('Wrong password')).toBeVisible();
  await phone.tapButtons('Back');
  await expect(phone.getRow('Work')).toContainText('Locked');
});

test('acceptance 6: rename and move', async ({ phone }) => {
  await phone.createVault('Dropbox');
  await phone.addFirstFiles([createTextFile('a.pdf')]);
  await phone.createFolder('Tax');
  await phone.waitUntilSynced();
  await phone.tapButtons('Back');
  await phone.openTab('Transfers');
  await phone.runMenuAction('More options', 'Clear finished');
  await phone.openTab('Vaults');
  await phone.tapRow('Work');

  await phone.runEntryAction('a.pdf', 'Rename');
  await phone.submitName('b.pdf', 'Rename');
  await phone.runEntryAction('b.pdf', 'Move');
  await phone.getRow('Tax', 'radio').click();
  await phone.tapButtons('Confirm');

  await phone.tapRow('Tax');
  await expect(phone.getRow('b.pdf')).toBeVisible();
  await phone.waitUntilSynced();
  await phone.tapButtons('Back', 'Back');
  await phone.openTab('Transfers');
  await expect(phone.getText('No transfers')).toBeVisible();
});

test('acceptance 7: move into own descendant', async ({ phone }) => {
  await phone.createVault();
  await phone.createFolder('A');
  await phone.tapRow('A');
  await phone.createFolder('B');
  await phone.tapButtons('Back');

  await phone.runEntryAction('A', 'Move');
  await phone.tapButtons('Expand A');
  await phone.getRow('B', 'radio').click();
  await phone.tapButtons('Confirm');
  await expect(
    phone.getText('A folder cannot be moved into itself or one of its subfolders.'),
  ).toBeVisible();
});

test('acceptance 8: cloud vault on a second device', async ({ phone, launchPhone }) => {
  await phone.createVault('Dropbox');
  await phone.addFirstFiles([PHOTO, createTextFile('notes.txt')]);
  await phone.waitUntilSynced();

  const secondPhone = await launchPhone();
  await secondPhone.openCloudVault('Dropbox');
  await secondPhone.tapRow(PHOTO.name);
  await expectImageToDisplay(secondPhone, PHOTO.name);
  await secondPhone.tapButtons('Back');
  await secondPhone.tapRow('notes.txt');
  await secondPhone.tapButtons('Preview');
  await expect(secondPhone.getText('content of notes.txt')).toBeVisible();
});

test('acceptance 9: offline queue', async ({ phone }) => {
  await phone.createVault('Drive');
  await phone.setNetwork('Airplane mode');
  await phone.addFirstFiles([createTextFile('a.txt')]);
  await phone.tapButtons('Back');
  await expect(phone.getSyncBadge()).toContainText('Pending');
  await phone.openTab('Transfers');
  const upload = phone.screen.getByRole('group', { name: 'Upload of a.txt' });
  await expect(upload).toContainText('Queued');

  await phone.setNetwork('Wi-Fi');
  await expect(upload).toContainText('Done');
  await phone.openTab('Vaults');
  await expect(phone.getSyncBadge()).toContainText('Idle');
});

test('acceptance 10: auto-lock', async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.getRow('1 min', 'radio').click();
  await phone.openTab('Vaults');
  await phone.createVault();
  await phone.addFirstFiles([PHOTO]);
  await phone.tapRow(PHOTO.name);
  await expectImageToDisplay(phone, PHOTO.name);
  expect(await listDevicePaths(phone.page, 'app/cache/')).toHaveLength(1);

  await phone.tapPanelButton('Send to background');
  await phone.tapPanelButton('2 min');
  await expect(phone.getButton('Unlock')).toBeVisible();
  await expect.poll(() => listDevicePaths(phone.page, 'app/cache/')).toEqual([]);
});

test('acceptance 11: revoked token', async ({ phone, cloudAccount }) => {
  await phone.createVault('Drive');
  await phone.waitUntilSynced();
  await cloudAccount.sendCommand('revoke');
  await phone.tapButtons('Refresh');
  await expect(phone.getText('Re-link account.')).toBeVisible();
  await expect(phone.getSyncBadge()).toContainText('Error');
});

test('acceptance 12: folder delete', async ({ phone, launchPhone, cloudAccount }) => {
  await phone.createVault('Drive');
  await phone.createFolder('Tax');
  await phone.tapRow('Tax');
  await phone.addFirstFiles(['a.txt', 'b.txt', 'c.txt'].map((name) => createTextFile(name)));
  await phone.waitUntilSynced();
  await phone.tapButtons('Back');

  await phone.runEntryAction('Tax', 'Delete');
  await expect(phone.screen.getByRole('dialog')).toContainText('3 items');
  await phone.tapButtons('Delete');

  await expect.poll(cloudAccount.listPaths).toEqual(['/Work/index.enc', '/Work/vault.json']);
  const secondPhone = await launchPhone();
  await secondPhone.openCloudVault('Drive');
  await expect(secondPhone.getText('This vault is empty')).toBeVisible();
});
