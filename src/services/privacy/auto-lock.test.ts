import { expect, it } from 'vitest';

import { launchLocalDevice } from '../../../test/support/local-fixture';
import { createLocalVault } from '../../../test/support/vault-helpers';

const MINUTE_MS = 60_000;

async function enterBackground(state = 'background') {
  const device = await launchLocalDevice();
  const vault = await createLocalVault(device);
  device.setLifecycleState(state);
  return { device, vault, clock: device.clock };
}

it.each([
  [4.9, true],
  [5, false],
])('after %d minutes of device sleep, isUnlocked is %s', async (minutes, expected) => {
  const { device, vault, clock } = await enterBackground();
  clock.wallOffsetMs += minutes * MINUTE_MS;
  device.setLifecycleState('active');
  expect(vault.session.isUnlocked()).toBe(expected);
});

it('locks at the deadline if timers keep running', async () => {
  const { vault, clock } = await enterBackground();
  clock.advanceTime(5 * MINUTE_MS);
  expect(vault.session.isUnlocked()).toBe(false);
});

it('locks on the next use of the key if timers are suspended', async () => {
  const { vault, clock } = await enterBackground();
  clock.wallOffsetMs += 5 * MINUTE_MS;
  expect(() => vault.session.getKey()).toThrow('The vault is locked.');
});

it('locks if the wall clock was set back', async () => {
  const { device, vault, clock } = await enterBackground();
  clock.wallOffsetMs -= MINUTE_MS;
  device.setLifecycleState('active');
  expect(vault.session.isUnlocked()).toBe(false);
});

it('does not count time under a system prompt', async () => {
  const { device, vault, clock } = await enterBackground('inactive');
  clock.advanceTime(60 * MINUTE_MS);
  device.setLifecycleState('active');
  expect(vault.session.isUnlocked()).toBe(true);
});

it('does not add up separate background periods', async () => {
  const { device, vault, clock } = await enterBackground();
  clock.advanceTime(3 * MINUTE_MS);
  device.setLifecycleState('active');
  device.setLifecycleState('background');
  clock.advanceTime(3 * MINUTE_MS);
  expect(vault.session.isUnlocked()).toBe(true);
});

it('locks before the privacy overlay is removed', async () => {
  const { device, vault, clock } = await enterBackground();
  const observations = [];
  device.services.screenGuard.store.subscribe(({ isOverlayVisible }) =>
    observations.push({ isOverlayVisible, isUnlocked: vault.session.isUnlocked() }),
  );
  clock.wallOffsetMs += 5 * MINUTE_MS;
  device.setLifecycleState('active');
  expect(observations).toEqual([{ isOverlayVisible: false, isUnlocked: false }]);
});
