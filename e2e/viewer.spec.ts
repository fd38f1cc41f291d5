import { expect } from '@playwright/test';

import { drawPhotos } from './support/draw-photos';
import { createTextFile, PHOTO, VIDEO } from './support/files';
import { expectImageToDisplay, expectPlayback, test } from './support/fixtures';
import { corruptAllBlobs, listDevicePaths } from './support/storage';

async function swipeLeft(phone) {
  const { x, y } = await phone.screen.boundingBox();
  await phone.page.mouse.move(x + 350, y + 300);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 30, y + 300, { steps: 8 });
  await phone.page.mouse.up();
}

async function addAndOpen(phone, file) {
  await phone.addFirstFiles([file]);
  await phone.tapRow(file.name);
}

test.beforeEach(({ phone }) => phone.createVault());

test('a swipe shows the next photo', async ({ phone }) => {
  await phone.addFirstFiles(await drawPhotos(phone.page, 2), 'Add photos/videos');
  await phone.tapRow('IMG_4020.jpg');
  await expectImageToDisplay(phone, 'IMG_4020.jpg');
  await swipeLeft(phone);
  await expectImageToDisplay(phone, 'IMG_4019.jpg');
});

test('a video plays inline', async ({ phone }) => {
  await addAndOpen(phone, VIDEO);
  await expectPlayback(phone);
});

test('Next leads from a video to a photo', async ({ phone }) => {
  await phone.addFirstFiles([VIDEO, PHOTO]);
  await phone.runMenuAction('Sort', 'Name, A to Z');
  await phone.tapRow(VIDEO.name);
  await expectPlayback(phone);
  await phone.tapButtons('Next');
  await expectImageToDisplay(phone, PHOTO.name);
});

test('audio plays after Preview', async ({ phone }) => {
  await addAndOpen(phone, { ...VIDEO, name: 'memo.m4a', mimeType: 'audio/mp4' });
  await phone.tapButtons('Preview');
  await expectPlayback(phone);
});

test('a PDF opens in the app after Preview', async ({ phone }) => {
  await addAndOpen(phone, createTextFile('a.pdf', '%PDF-1.4'));
  await phone.tapButtons('Preview');
  const pdfView = phone.screen.locator('iframe[title="PDF"]');
  expect(await pdfView.evaluate(async ({ src }) => (await fetch(src)).text())).toBe('%PDF-1.4');
});

test('HTML is previewed as text', async ({ phone }) => {
  await addAndOpen(
    phone,
    createTextFile('page.html', '\ufeff<h1>Grüße</h1>\r\n<p>second line</p>'),
  );
  await phone.tapButtons('Preview');
  await expect(phone.getText(/^</)).toHaveText(['<h1>Grüße</h1>', '<p>second line</p>']);
});

test('the temporary file is deleted when the Viewer closes', async ({ phone }) => {
  await addAndOpen(phone, PHOTO);
  await expectImageToDisplay(phone, PHOTO.name);
  await phone.tapButtons('Back');
  await expect.poll(() => listDevicePaths(phone.page, 'app/cache/')).toEqual([]);
});

test('screenshots are blocked only while the Viewer is open', async ({ phone }) => {
  await addAndOpen(phone, PHOTO);
  await expect(phone.panel).toContainText('Screenshots: blocked');
  await phone.tapButtons('Back');
  await expect(phone.panel).toContainText('Screenshots: allowed');
});

test('a damaged file is marked in the list', async ({ phone }) => {
  await phone.addFirstFiles([PHOTO]);
  await corruptAllBlobs(phone.page);
  await phone.tapRow(PHOTO.name);
  await expect(phone.getText('This file is damaged and cannot be opened.')).toBeVisible();
  await phone.tapButtons('Back');
  await expect(phone.getRow(PHOTO.name)).toContainText('Damaged');
});

test('deleting the open file returns to the Browser', async ({ phone }) => {
  await addAndOpen(phone, PHOTO);
  await phone.tapButtons('Delete');
  await expect(phone.getText('Deleting is permanent, on every device.')).toBeVisible();
  await phone.tapButtons('Delete');
  await expect(phone.getText('This vault is empty')).toBeVisible();
});
