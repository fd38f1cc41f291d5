import { expect } from '@playwright/test';

import { createTextFile, PHOTO } from './support/files';
import { expectImageToDisplay, STAND_IN_URL, test } from './support/fixtures';
import { PASSWORD } from './support/phone';
import { listDevicePaths, readDeviceFiles } from './support/storage';

const MARKER = 'LEAKMARKER';
const MARKED_PHOTO = {
  ...PHOTO,
  name: `${MARKER}.jpg`,
  buffer: Buffer.concat([PHOTO.buffer, Buffer.from(MARKER)]),
};
const MARKED_TEXT = createTextFile(`${MARKER}.txt`);

/** Records the requests and logs of `page`, and every key that it passes to the cipher. */
async function startRecording(page) {
  // "JFIF" is in the header of every unencrypted preview.
  const recording = {
    secrets: [MARKER, PASSWORD, 'JFIF\0'].map((text) => Buffer.from(text)),
    urls: [],
    outputs: new Map(),
  };
  const addOutput = (label, content) =>
    recording.outputs.set(`${recording.outputs.size} ${label}`, Buffer.from(content ?? ''));

  await page.exposeFunction('recordKey', (bytes) => {
    const key = Buffer.from(bytes);
    recording.secrets.push(
      key,
      Buffer.from(key.toString('base64')),
      Buffer.from(key.toString('hex')),
    );
  });
  await page.evaluate(() => {
    const importKey = crypto.subtle.importKey.bind(crypto.subtle);
    crypto.subtle.importKey = (format, key, ...args) => {
      window.recordKey([...key]);
      return importKey(format, key, ...args);
    };
  });
  page.on('console', (message) => addOutput('log', message.text()));
  await page.route(/^http/, (route, request) => {
    recording.urls.push(request.url());
    addOutput(request.url(), decodeURIComponent(request.url()) + JSON.stringify(request.headers()));
    addOutput(request.url(), request.postDataBuffer());
    return route.continue();
  });
  return recording;
}

/** Uses every feature that handles plaintext, and ends in the Viewer. */
async function exerciseFeatures(phone) {
  await phone.createVault('Dropbox');
  await phone.createFolder(MARKER);
  await phone.addFirstFiles([MARKED_PHOTO], 'Add photos/videos');
  await phone.chooseFiles([MARKED_TEXT], () => phone.tapPanelButton('Share from another app'));
  await phone.tapRow('Work');
  await phone.tapButtons('Confirm');
  await phone.runEntryAction(MARKED_TEXT.name, 'Keep offline');
  await Promise.all([
    phone.page.waitForEvent('download'),
    phone.runEntryAction(MARKED_TEXT.name, 'Share'),
  ]);
  await phone.waitUntilSynced();

  await phone.tapButtons('Show as grid', 'Search');
  await phone.screen.getByRole('searchbox').fill(MARKER);
  await phone.tapRow(MARKED_TEXT.name);
  await phone.tapButtons('Preview');
  await expect(phone.getText(`content of ${MARKED_TEXT.name}`)).toBeVisible();
  await phone.tapButtons('Details');
  await expect(phone.getText(/^63 6f 6e/)).toBeVisible();
  await phone.tapButtons('Back', 'Back');
  await phone.tapRow(MARKED_PHOTO.name);
  await expectImageToDisplay(phone, MARKED_PHOTO.name);
}

/** Returns the files, database pages, web storage, logs and requests that contain a secret. */
async function findLeaks(page, { secrets, outputs }) {
  const pageState = await page.evaluate(() =>
    JSON.stringify([
      localStorage,
      sessionStorage,
      location.href,
      document.documentElement.outerHTML,
    ]),
  );
  const locations = [
    ...(await readDeviceFiles(page)),
    ...outputs,
    ['page', Buffer.from(pageState)],
  ];
  return locations
    .filter(
      ([name, content]) =>
        name.includes(MARKER) || secrets.some((secret) => content.includes(secret)),
    )
    .map(([name]) => name);
}

test('nothing readable remains after an auto-lock', async ({ phone }) => {
  const recording = await startRecording(phone.page);
  await exerciseFeatures(phone);
  // The scan must find the plaintext that exists while the vault is in use.
  expect(await findLeaks(phone.page, recording)).toEqual([
    expect.stringMatching(/^app\/cache\//),
    expect.stringMatching(/^app\/cache\//),
    'page',
  ]);

  await phone.tapPanelButton('6 min');
  await expect.poll(() => listDevicePaths(phone.page, 'app/cache/')).toEqual([]);
  expect(await findLeaks(phone.page, recording)).toEqual([]);
});

test('nothing readable remains after a kill and a relaunch', async ({ phone }) => {
  const recording = await startRecording(phone.page);
  await exerciseFeatures(phone);
  await phone.page.reload();
  await expect(phone.getRow('Work')).toContainText('Locked');
  expect(await findLeaks(phone.page, recording)).toEqual([]);
});

test('requests go only to the linked provider and the backend', async ({ phone, baseURL }) => {
  const { urls } = await startRecording(phone.page);
  await exerciseFeatures(phone);
  const allowedPrefixes = [
    `${baseURL}/`,
    ...['dropbox/', 'backend/', 'control/'].map((path) => `${STAND_IN_URL}/${path}`),
  ];
  expect(urls.filter((url) => !allowedPrefixes.some((prefix) => url.startsWith(prefix)))).toEqual(
    [],
  );
});

test('Transfers shows no file name while its vault is locked', async ({ phone }) => {
  await phone.createVault('Dropbox');
  await phone.addFirstFiles([MARKED_TEXT]);
  await phone.tapButtons('Lock');
  await phone.openTab('Transfers');
  await expect(phone.getText('Encrypted file')).toBeVisible();
  expect(await phone.page.content()).not.toContain(MARKER);
});

test('an overlay covers the app and its dialogs in the background', async ({ phone }) => {
  await phone.createVault();
  await phone.runMenuAction('Add', 'New folder');
  await phone.tapPanelButton('Send to background');
  const overlay = phone.screen.getByTestId('privacy-overlay');
  await overlay.click({ trial: true });
  expect(await overlay.boundingBox()).toEqual(await phone.screen.boundingBox());
});

test('a selection survives an auto-lock in the picker', async ({ phone }) => {
  await phone.createVault();
  await phone.chooseFiles([PHOTO], async () => {
    await phone.runMenuAction('Add', 'Add photos/videos');
    await phone.tapPanelButton('6 min');
  });
  await phone.enterPassword();
  await expect(phone.getRow(PHOTO.name)).toBeVisible();
});
