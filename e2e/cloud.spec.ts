import { createHash, randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { createTextFile, PHOTO, VIDEO } from './support/files';
import { expectImageToDisplay, expectPlayback, test } from './support/fixtures';

const hashFile = (path) => createHash('sha256').update(readFileSync(path)).digest('hex');

/** Appends a 65 MiB `free` box, which players skip, so that the video needs a chunked blob. */
function writeLargeVideo(path) {
  const freeBox = randomBytes(65 * 1024 * 1024);
  freeBox.writeUInt32BE(freeBox.length);
  freeBox.write('free', 4);
  writeFileSync(path, Buffer.concat([VIDEO.buffer, freeBox]));
}

async function openPhotoVaultOnSecondPhone({ phone, launchPhone, cloudAccount }) {
  await phone.createVault('Drive');
  await phone.addFirstFiles([PHOTO]);
  await expect
    .poll(async () => (await cloudAccount.listPaths()).filter((path) => path.endsWith('.bin')))
    .toHaveLength(2);
  await phone.waitUntilSynced();
  const secondPhone = await launchPhone();
  await secondPhone.openCloudVault('Drive');
  return secondPhone;
}

for (const location of ['Drive', 'Dropbox']) {
  test(`a video over 64 MiB reaches a second device through ${location} unchanged`, async ({
    phone,
    launchPhone,
  }) => {
    test.slow();
    const videoPath = test.info().outputPath('large.mp4');
    writeLargeVideo(videoPath);
    await phone.createVault(location);
    await phone.addFirstFiles([videoPath]);
    await phone.waitUntilSynced();

    const secondPhone = await launchPhone();
    await secondPhone.openCloudVault(location);
    await secondPhone.tapRow('large.mp4');
    await expectPlayback(secondPhone);
    const [download] = await Promise.all([
      secondPhone.page.waitForEvent('download'),
      secondPhone.tapButtons('Share'),
    ]);
    expect(hashFile(await download.path())).toBe(hashFile(videoPath));
  });
}

test('the grid shows a preview on a second device without a download transfer', async ({
  phone,
  launchPhone,
  cloudAccount,
}) => {
  const secondPhone = await openPhotoVaultOnSecondPhone({ phone, launchPhone, cloudAccount });
  await secondPhone.tapButtons('Show as grid');
  await expect(secondPhone.getButton(PHOTO.name).locator('img')).toBeVisible();
  await secondPhone.tapButtons('Back');
  await secondPhone.openTab('Transfers');
  await expect(secondPhone.getText('No transfers')).toBeVisible();
});

test('an uncached file is unavailable offline, and opens on reconnect', async ({
  phone,
  launchPhone,
  cloudAccount,
}) => {
  const secondPhone = await openPhotoVaultOnSecondPhone({ phone, launchPhone, cloudAccount });
  await secondPhone.setNetwork('Airplane mode');
  await secondPhone.tapRow(PHOTO.name);
  await expect(secondPhone.getText('Offline — file not available.')).toBeVisible();
  await secondPhone.setNetwork('Wi-Fi');
  await expectImageToDisplay(secondPhone, PHOTO.name);
});

test('a file that is kept offline opens without a connection after a lock', async ({
  phone,
  launchPhone,
  cloudAccount,
}) => {
  const secondPhone = await openPhotoVaultOnSecondPhone({ phone, launchPhone, cloudAccount });
  await secondPhone.runEntryAction(PHOTO.name, 'Keep offline');
  await expect(secondPhone.screen.getByRole('img', { name: 'Available offline' })).toBeVisible();
  await secondPhone.setNetwork('Airplane mode');
  await secondPhone.tapButtons('Lock');
  await secondPhone.tapRow('Work');
  await secondPhone.enterPassword();
  await secondPhone.tapRow(PHOTO.name);
  await expectImageToDisplay(secondPhone, PHOTO.name);
});

test('opening a file under Wi-Fi only offers mobile data', async ({
  phone,
  launchPhone,
  cloudAccount,
}) => {
  const secondPhone = await openPhotoVaultOnSecondPhone({ phone, launchPhone, cloudAccount });
  await secondPhone.tapButtons('Back');
  await secondPhone.openTab('Settings');
  await secondPhone.tapRow('Sync on Wi-Fi only');
  await secondPhone.setNetwork('Mobile data');
  await secondPhone.openTab('Vaults');
  await secondPhone.tapRow('Work');
  await secondPhone.tapRow(PHOTO.name);
  await secondPhone.tapButtons('Use mobile data');
  await expectImageToDisplay(secondPhone, PHOTO.name);
});

test('Re-link clears the error of a revoked account', async ({ phone, cloudAccount }) => {
  await phone.createVault('Dropbox');
  await cloudAccount.sendCommand('revoke');
  await phone.tapButtons('Refresh', 'Re-link');
  await phone.signIn();
  await expect(phone.getSyncBadge()).toContainText('Idle');
});

test('Retry finishes an upload that met a full provider', async ({ phone, cloudAccount }) => {
  await phone.createVault('Dropbox');
  await cloudAccount.sendCommand('faults', { isFull: true });
  await phone.addFirstFiles([createTextFile('a.txt')]);
  await phone.tapButtons('Back');
  await phone.openTab('Transfers');
  const upload = phone.screen.getByRole('group', { name: 'Upload of a.txt' });
  await expect(upload).toContainText('Storage full at provider.');
  await cloudAccount.sendCommand('faults', { isFull: false });
  await phone.tapButtons('Retry a.txt');
  await expect(upload).toContainText('Done');
});

test('linking offers Retry after a backend failure', async ({ phone }) => {
  await phone.panel.getByLabel('Backend').selectOption('503');
  await phone.openTab('Providers');
  await phone.tapRow('Link Dropbox');
  await phone.signIn();
  await expect(phone.getButton('Retry')).toBeVisible();
  await phone.panel.getByLabel('Backend').selectOption('real');
  await phone.tapButtons('Retry');
  await phone.signIn();
  await expect(phone.getText(phone.email)).toBeVisible();
});

test('Unlink keeps the vault in the list', async ({ phone }) => {
  await phone.createVault('Drive');
  await phone.tapButtons('Back');
  await phone.openTab('Providers');
  await phone.tapButtons(`Unlink ${phone.email}`, 'Unlink');
  await expect(phone.getText('None yet')).toBeVisible();
  await phone.openTab('Vaults');
  await expect(phone.getRow('Work')).toContainText('Error');
});
