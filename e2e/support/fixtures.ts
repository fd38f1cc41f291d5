import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { Phone } from './phone';
import { WEB_BUILD_STAND_IN_PORT } from '../../scripts/web-build';

export const STAND_IN_URL = `http://127.0.0.1:${WEB_BUILD_STAND_IN_PORT}`;

export const test = base.extend({
  /** Launches a new device. All devices of one test sign in to the same provider account. */
  async launchPhone({ browser }, provideFixture) {
    const email = `${randomUUID().slice(0, 8)}@example.test`;
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async () => {
      contexts.push(await browser.newContext());
      const page = await contexts.at(-1).newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto('/');
      return new Phone(page, email);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  async phone({ launchPhone }, provideFixture) {
    await provideFixture(await launchPhone());
  },

  /** Inspects and controls the account that `phone` has linked. */
  async cloudAccount({ phone, request }, provideFixture) {
    const findAccount = async () =>
      (await (await request.get(`${STAND_IN_URL}/control/accounts`)).json()).find(
        ({ email }) => email === phone.email,
      );
    await provideFixture({
      listPaths: async () => (await findAccount()).files.map(({ path }) => path).sort(),
      async sendCommand(command, data = {}) {
        const { providerId, email } = await findAccount();
        await request.post(`${STAND_IN_URL}/control/accounts/${providerId}/${email}/${command}`, {
          data,
        });
      },
    });
  },
});

export async function expectPlayback(phone) {
  await expect
    .poll(() => phone.screen.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
}

export async function expectImageToDisplay(phone, name) {
  const image = phone.screen.getByRole('img', { name, exact: true });
  await expect(image).toBeInViewport();
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}
