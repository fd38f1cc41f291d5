import {
  COMMON_ACTIONS,
  CRASH_FAULTS,
  DEVICE_LOSS_FAULTS,
  EDIT_ACTIONS,
  LOCKED_ACTIONS,
  pickAction,
  PROVIDER_FAULTS,
} from './actions';
import { Cluster } from './cluster';
import { expectInvariants, History } from './invariants';
import { AppError } from '../../src/lib/errors';
import { retryTransfers } from '../../src/services/vault/transfer-actions';
import { getOnlyVault, PASSWORD } from '../support/vault-helpers';

const STEP_COUNT = 160;
const DAY_MS = 24 * 3_600_000;
/** A Drive listing can omit this many of the most recent changes. */
const MAX_LISTING_LAG = 4;
const MAX_CONVERGENCE_ROUNDS = 6;

/** Runs random actions and faults on 2 to 4 devices, lets them converge, and checks the invariants. */
export async function runSimulation(providerId, random) {
  const cluster = new Cluster(providerId, random);
  const history = new History();
  try {
    for (let count = 2 + random.nextInteger(3); count > 0; count--) {
      const device = await cluster.addDevice();
      device.clock.wallOffsetMs += (random.nextInteger(7) - 3) * DAY_MS;
    }
    await runRandomSteps(cluster, history);
    await convergeDevices(cluster);
    await expectInvariants(cluster, history);
  } finally {
    cluster.closeDatabases();
  }
}

async function runRandomSteps(cluster, history) {
  const { random, provider } = cluster;
  // The first device never loses data, so a readable index always exists somewhere.
  const stableFaults = { ...CRASH_FAULTS, ...(random.nextBoolean(0.4) && PROVIDER_FAULTS) };
  const allFaults = { ...stableFaults, ...(random.nextBoolean(0.6) && DEVICE_LOSS_FAULTS) };
  if (provider.allowsDuplicateNames) {
    provider.isListingStaleFor = ({ changeIndex }) =>
      provider.getChangeCount() - changeIndex <= MAX_LISTING_LAG && random.nextBoolean(0.25);
  }

  const unexpectedErrors = [];
  for (let step = 0; step < STEP_COUNT; step++) {
    const device = random.pickItem(cluster.devices.filter(({ isLost }) => !isLost));
    const vault = getOnlyVault(device);
    const { tree } = vault.session.store.getState();
    const context = { random, cluster, history, device, vault, tree };

    if (cluster.pendingRequests.length > 0 && random.nextBoolean(0.72)) {
      const fault = random.nextBoolean(0.08)
        ? random.pickItem(['lost-request', 'lost-response'])
        : undefined;
      await cluster.deliverRequest(random.pickItem(cluster.pendingRequests), fault);
    } else if (!device.process.isAlive) {
      await device.relaunchApp();
    } else if (random.nextBoolean(0.15)) {
      await pickAction(random, device === cluster.devices[0] ? stableFaults : allFaults)(context);
    } else {
      const runAction = pickAction(random, {
        ...COMMON_ACTIONS,
        ...(tree ? EDIT_ACTIONS : LOCKED_ACTIONS),
      });
      runAction(context).catch(
        (error) => error instanceof AppError || unexpectedErrors.push(error),
      );
    }
    await cluster.waitForQuiescence();
    for (const other of cluster.devices) history.recordDoneUploads(other);
  }
  provider.isListingStaleFor = () => false;
  if (unexpectedErrors.length > 0) throw unexpectedErrors[0];
}

async function convergeDevices(cluster) {
  const devices = cluster.devices.filter(({ isLost }) => !isLost);
  for (const device of devices) device.onWrite = null;
  for (const device of devices) {
    if (!device.process.isAlive) await device.relaunchApp();
    device.setNetworkType('wifi');
    await finishPendingRetries(cluster, device);
    const vault = getOnlyVault(device);
    await cluster.runToCompletion(vault.lockManager.unlockWithPassword(PASSWORD));
    await cluster.runToCompletion(
      retryTransfers(
        vault,
        vault.transferQueue.listTransfers().map(({ id }) => id),
      ),
    );
  }

  for (let round = 0; round < MAX_CONVERGENCE_ROUNDS; round++) {
    const changeCount = cluster.provider.getChangeCount();
    // Each round is a week later, so that it includes the daily sweep on every clock.
    for (const device of devices) device.clock.advanceTime(7 * DAY_MS);
    await cluster.syncDevices(...devices);
    if (cluster.provider.getChangeCount() === changeCount) return;
  }
  throw new Error(`Writes did not stop within ${MAX_CONVERGENCE_ROUNDS} rounds`);
}

/** A first open that is in progress sleeps twice before it gives up. */
async function finishPendingRetries(cluster, device) {
  for (let count = 0; count < 8; count++) {
    await cluster.deliverRequests();
    device.clock.advanceTime(5000);
  }
}
