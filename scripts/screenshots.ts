import { chromium, expect } from '@playwright/test';

import { getChromiumOptions } from './chromium';
import { serveWebBuild, WEB_BUILD_PORT } from './web-build';
import { drawPhotos } from '../e2e/support/draw-photos';
import { createTextFile } from '../e2e/support/files';
import { Phone } from '../e2e/support/phone';

// Produces the images in the README by using the app through its screens.

const DOCUMENT_SIZES = {
  'Passport.pdf': 1_840_000,
  'Lease 2026.pdf': 412_000,
  'Recovery codes.txt': 640,
  'Interview.m4a': 8_300_000,
};

async function saveScreenshot(
  phone: Phone,
  name: string,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  await phone.page.emulateMedia({ colorScheme });
  await phone.page.mouse.move(0, 0);
  await expect(phone.screen.getByRole('status')).toBeHidden();
  await phone.page.screenshot({ path: `docs/images/${name}.png`, animations: 'disabled' });
}

async function captureScreens(phone: Phone): Promise<void> {
  await phone.createVault('Dropbox', 'Personal');
  for (const name of ['Tax', 'Photos']) await phone.createFolder(name);
  await phone.addFirstFiles(
    Object.entries(DOCUMENT_SIZES).map(([name, size]) => createTextFile(name, 'x'.repeat(size))),
  );
  await phone.runEntryAction('Passport.pdf', 'Keep offline');
  await phone.waitUntilSynced();
  await saveScreenshot(phone, 'browser', 'light');

  await phone.tapRow('Photos');
  await phone.tapButtons('Show as grid');
  await phone.addFiles(await drawPhotos(phone.page, 15), 'Add photos/videos');
  await expect(phone.screen.locator('[aria-label^="IMG_"] img')).toHaveCount(15);
  await phone.waitUntilSynced();
  await saveScreenshot(phone, 'grid', 'dark');

  await phone.tapButtons('IMG_4019.jpg');
  await expect(phone.screen.getByRole('img', { name: 'IMG_4019.jpg' })).toHaveJSProperty(
    'complete',
    true,
  );
  await saveScreenshot(phone, 'viewer', 'dark');
  await phone.tapButtons('Details');
  await expect(phone.getText(/^ff d8/)).toBeVisible();
  await saveScreenshot(phone, 'details', 'light');
}

async function main(): Promise<void> {
  const stopServers = await serveWebBuild();
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
      locale: 'en-GB',
    });
    await page.goto(`http://127.0.0.1:${WEB_BUILD_PORT}`);
    await captureScreens(new Phone(page, 'personal@example.test'));
  } finally {
    await browser.close();
    await stopServers();
  }
}

void main();
