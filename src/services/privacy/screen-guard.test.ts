import { expect, it } from 'vitest';

import { launchLocalDevice } from '../../../test/support/local-fixture';
import { createLocalVault } from '../../../test/support/vault-helpers';

it('blocks capture until the last holder releases its block', async () => {
  const { services, display } = await launchLocalDevice();
  const releaseBlocks = [
    services.screenGuard.acquireCaptureBlock(),
    services.screenGuard.acquireCaptureBlock(),
  ];
  releaseBlocks[0]();
  expect(display.isCaptureBlocked).toBe(true);
  releaseBlocks[1]();
  expect(display.isCaptureBlocked).toBe(false);
});

it('blocks capture while a vault is unlocked if the overlay would come too late', async () => {
  const device = await launchLocalDevice();
  device.display.snapshotPrecedesOverlay = true;
  await device.relaunchApp();
  const vault = await createLocalVault(device);
  expect(device.display.isCaptureBlocked).toBe(true);
  await vault.lockManager.lockVault();
  expect(device.display.isCaptureBlocked).toBe(false);
});
