import { buffer } from 'node:stream/consumers';

import { expect } from '@playwright/test';

import { addExifSegment, drawPhotos } from './support/draw-photos';
import { createTextFile, PHOTO } from './support/files';
import { test } from './support/fixtures';
import { readDeviceFiles } from './support/storage';

const createTextFiles = (...names) => names.map((name) => createTextFile(name));

test.beforeEach(({ phone }) => phone.createVault());

test('a long press opens the action sheet', async ({ phone }) => {
  await phone.addFirstFiles([PHOTO]);
  await phone.getRow(PHOTO.name).hover();
  await phone.page.mouse.down();
  await expect(phone.screen.getByRole('dialog').getByRole('button')).toContainText([
    'Rename',
    'Move',
    'Export',
    'Share',
    'Delete',
  ]);
});

test('the sort order is natural and survives a relaunch', async ({ phone }) => {
  // Transactions commit in order, so the setting is saved once the files are listed.
  await phone.runMenuAction('Sort', 'Name, Z to A');
  await phone.addFirstFiles(createTextFiles('file 10', 'file 2', 'file 1'));
  await expect(phone.getText(/^file \d+$/)).toHaveText(['file 10', 'file 2', 'file 1']);
  await phone.page.reload();
  await phone.tapRow('Work');
  await phone.enterPassword();
  await expect(phone.getText(/^file \d+$/)).toHaveText(['file 10', 'file 2', 'file 1']);
});

test('a rename to a taken name keeps the dialog open with a message', async ({ phone }) => {
  await phone.addFirstFiles(createTextFiles('a.txt', 'b.txt'));
  await phone.runEntryAction('a.txt', 'Rename');
  await phone.getField('Name').fill('B.TXT');
  await phone.tapButtons('Rename');
  await expect(phone.getText('“B.TXT” already exists in this folder.')).toBeVisible();
});

test('a collapsed breadcrumb leads to any ancestor', async ({ phone }) => {
  for (const name of ['A', 'B', 'C']) {
    await phone.createFolder(name);
    await phone.tapRow(name);
  }
  await phone.runMenuAction('Show all folders in the path', 'A');
  await expect(phone.getHeading('A')).toBeVisible();
});

test('a double tap on Create makes one folder and no error', async ({ phone }) => {
  await phone.runMenuAction('Add', 'New folder');
  await phone.getField('Name').fill('Tax');
  await phone.getButton('Create').dblclick();
  await expect(phone.screen.getByRole('dialog')).toBeHidden();
  await expect(phone.getText(/^Tax/)).toHaveText(['Tax']);
});

test('the floating button shows that a picker has not returned yet', async ({ phone }) => {
  await phone.chooseFiles([PHOTO], async () => {
    await phone.runMenuAction('Add', 'Add photos/videos');
    await expect(phone.getText('Getting files')).toBeVisible();
  });
  await expect(phone.getText('Getting files')).toBeHidden();
});

test('denied photo access is explained, and the file picker is offered', async ({ phone }) => {
  await phone.panel.getByLabel('Allow photo access').uncheck();
  await phone.runMenuAction('Add', 'Add photos/videos');
  await phone.chooseFiles([PHOTO], () => phone.tapButtons('Use file picker'));
  await expect(phone.getRow(PHOTO.name)).toBeVisible();
});

test('a selection is exported under the real names', async ({ phone }) => {
  await phone.addFirstFiles([PHOTO, createTextFile('100% [draft].txt')]);
  await phone.runMenuAction('More options', 'Select');
  await phone.tapButtons('Select all', 'Export', 'Use this folder');
  await expect(phone.getText('Exported 2 files.')).toBeVisible();
  expect(Object.fromEntries(await readDeviceFiles(phone.page, 'shared/'))).toEqual({
    'shared/dusk.jpg': PHOTO.buffer,
    'shared/100% [draft].txt': Buffer.from('content of 100% [draft].txt'),
  });
});

test('a photo with EXIF data keeps its bytes through each import route', async ({ phone }) => {
  const content = addExifSegment(PHOTO.buffer, new Date('2019-05-01'), 1);
  const [asFile, asMedia, asShare] = ['file.jpg', 'media.heic', 'share.jpg'].map((name) => ({
    name,
    mimeType: '',
    buffer: content,
  }));
  await phone.addFirstFiles([asFile]);
  await phone.addFiles([asMedia], 'Add photos/videos');
  await phone.chooseFiles([asShare], () => phone.tapPanelButton('Share from another app'));
  await phone.tapRow('Work');
  await phone.tapButtons('Confirm');
  await expect(phone.getText(/\.(jpg|heic)$/)).toHaveCount(3);
  await phone.runMenuAction('More options', 'Select');
  await phone.tapButtons('Select all', 'Export', 'Use this folder');
  await expect(phone.getText('Exported 3 files.')).toBeVisible();
  expect([...(await readDeviceFiles(phone.page, 'shared/')).values()]).toEqual([
    content,
    content,
    content,
  ]);
});

test('a selection is deleted together', async ({ phone }) => {
  await phone.addFirstFiles(createTextFiles('a.txt', 'b.txt', 'c.txt'));
  await phone.runEntryAction('a.txt', 'Select');
  await phone.getRow('c.txt', 'checkbox').click();
  await phone.tapButtons('Delete');
  await expect(phone.getText('Delete 2 items?')).toBeVisible();
  await phone.tapButtons('Delete');
  await expect(phone.getText(/\.txt$/)).toHaveText(['b.txt']);
});

test('Share hands over the original bytes', async ({ phone }) => {
  await phone.addFirstFiles([PHOTO], 'Add photos/videos');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.runEntryAction(PHOTO.name, 'Share'),
  ]);
  expect([download.suggestedFilename(), await buffer(await download.createReadStream())]).toEqual([
    PHOTO.name,
    PHOTO.buffer,
  ]);
});

test('a search hit opens its folder', async ({ phone }) => {
  await phone.createFolder('Jobs');
  await phone.tapRow('Jobs');
  await phone.addFirstFiles(createTextFiles('Résumé.pdf'));
  await phone.tapButtons('Back', 'Search');
  await phone.screen.getByRole('searchbox').fill('RESUME');
  await expect(phone.getRow('Résumé.pdf')).toContainText('Work / Jobs');
  await phone.runEntryAction('Résumé.pdf', 'Open folder');
  await expect(phone.getHeading('Jobs')).toBeVisible();
});

test('a kind chip narrows the search', async ({ phone }) => {
  await phone.addFirstFiles([PHOTO, createTextFile('dusk.txt')]);
  await phone.tapButtons('Search');
  await phone.screen.getByRole('searchbox').fill('dusk');
  await phone.getRow('Photos', 'checkbox').click();
  await expect(phone.getText('1 result')).toBeVisible();
});

test('a preview follows the EXIF orientation', async ({ phone }) => {
  const [portrait] = await drawPhotos(phone.page, 1);
  await phone.addFirstFiles([
    { ...portrait, buffer: addExifSegment(portrait.buffer, new Date(), 6) },
  ]);
  const preview = phone.getRow(portrait.name).locator('img');
  await expect
    .poll(() =>
      preview.evaluate(({ naturalWidth, naturalHeight }) => [naturalWidth, naturalHeight]),
    )
    .toEqual([384, 307]);
});

test('a folder is added with all that it holds', async ({ phone }) => {
  await phone.runMenuAction('Add', 'Add a folder');
  await phone.pickComputerDirectory('test/fixtures/sample-vault');
  await phone.tapButtons('OK');
  await phone.tapRow('sample-vault');
  await phone.tapRow('data');
  await expect(phone.getText(/\.bin$/)).toHaveCount(3);
});

test('a file shared from another app goes into a folder of a locked vault', async ({ phone }) => {
  await phone.createFolder('Inbox');
  await phone.tapButtons('Lock');
  await phone.chooseFiles([PHOTO], () => phone.tapPanelButton('Share from another app'));
  await expect(phone.getHeading('Add 1 file')).toBeVisible();
  await phone.tapRow('Work');
  await phone.enterPassword();
  await phone.getRow('Inbox', 'radio').click();
  await phone.tapButtons('Confirm', 'OK');
  await expect(phone.getHeading('Inbox')).toBeVisible();
  await expect(phone.getRow(PHOTO.name)).toBeVisible();
});
