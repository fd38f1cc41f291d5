import { expect } from '@playwright/test';

import { PHOTO } from './support/files';
import { expectImageToDisplay, test } from './support/fixtures';
import { listDevicePaths } from './support/storage';
import sample from '../test/fixtures/sample-vault.json';

async function openSettingsOfPhotoVault(phone) {
  await phone.createVault();
  await phone.addFirstFiles([PHOTO]);
  await phone.runMenuAction('More options', 'Vault settings');
}

async function removeLocalVault(phone) {
  await phone.tapRow('Remove from this device');
  await expect(phone.getButton('Remove')).toBeDisabled();
  await phone.getField("Type the vault's name").fill('Work');
  await phone.tapButtons('Remove');
  await expect(phone.getText('No vaults yet')).toBeVisible();
}

test('removing a local vault needs its name, and deletes its files', async ({ phone }) => {
  await openSettingsOfPhotoVault(phone);
  await removeLocalVault(phone);
  await expect.poll(() => listDevicePaths(phone.page, 'app/')).toEqual([]);
});

test('a backup restores a removed vault', async ({ phone }) => {
  await openSettingsOfPhotoVault(phone);
  await phone.tapRow('Back up');
  await phone.tapButtons('Use this folder');
  await expect(phone.getRow('Back up')).toContainText('Backed up just now');
  await removeLocalVault(phone);

  await phone.tapButtons('Open existing');
  await phone.tapRow('Import a vault folder');
  await phone.getButton(/^Work \d{4}-\d\d-\d\d/).click();
  await phone.tapButtons('Use this folder');
  await phone.enterPassword();
  await phone.tapRow(PHOTO.name);
  await expectImageToDisplay(phone, PHOTO.name);
});

test('a local vault that is moved to the cloud opens on a second device', async ({
  phone,
  launchPhone,
}) => {
  await openSettingsOfPhotoVault(phone);
  await phone.tapRow('Move to cloud');
  await phone.tapRow('Link Google Drive');
  await phone.signIn();
  await phone.tapButtons('Choose this folder');
  await phone.waitUntilSynced();

  const secondPhone = await launchPhone();
  await secondPhone.openCloudVault('Drive');
  await secondPhone.tapRow(PHOTO.name);
  await expectImageToDisplay(secondPhone, PHOTO.name);
});

test('a vault from another program is imported, and gains previews', async ({ phone }) => {
  await phone.tapButtons('Open existing');
  await phone.tapRow('Import a vault folder');
  await phone.pickComputerDirectory('test/fixtures/sample-vault');
  await phone.enterPassword(sample.password);
  await phone.tapRow('Photos');
  await expect(phone.getRow('dusk.jpg').locator('img')).toBeVisible();
});

test('a folder without a header is refused', async ({ phone }) => {
  await phone.tapButtons('Open existing');
  await phone.tapRow('Import a vault folder');
  await phone.tapButtons('Use this folder');
  await expect(phone.getText('Not a vault or unsupported format.')).toBeVisible();
});

test('leaving a filled Create vault form asks first', async ({ phone }) => {
  await phone.tapButtons('Create vault');
  await phone.fillVaultForm('Work');
  await phone.tapButtons('Back', 'Discard');
  await expect(phone.getText('No vaults yet')).toBeVisible();
});
