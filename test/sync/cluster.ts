import { setImmediate } from 'node:timers/promises';

import { ModelProvider } from './model-provider';
import { Random } from './random';
import { utf8 } from '../../src/lib/bytes';
import { AppError } from '../../src/lib/errors';
import { raceWithSignal, throwIfAborted } from '../../src/lib/task';
import { fastCipher, TestDevice } from '../support/test-device';
import { createCloudVault, getOnlyVault, openExistingVault } from '../support/vault-helpers';
import { VirtualClock } from '../support/virtual-clock';

const PROVIDER_CONFIG = { clientId: 'model', authorizeUrl: '', apiUrl: '', contentUrl: '' };

const MODEL_SIGN_IN = {
  cloudConfig: { backendUrl: 'model:', gdrive: PROVIDER_CONFIG, dropbox: PROVIDER_CONFIG },
  requestAuthorization: async () => ({ code: 'code', codeVerifier: 'verifier' }),
  sendHttpRequest: async () => ({
    status: 200,
    body: utf8('{"accessToken":"a","refreshToken":"r"}'),
  }),
};

/**
 * Devices that run the real services against one `ModelProvider`. A store call stays pending until
 * the test delivers it, so the test controls how the requests of all devices interleave.
 */
export class Cluster {
  devices = [];
  pendingRequests = [];

  constructor(providerId, random = new Random(1)) {
    this.providerId = providerId;
    this.random = random;
    this.provider = new ModelProvider(providerId, random);
  }

  /** The first device creates the vault, and each later device opens it. */
  async addDevice() {
    const provider = {
      rootFolderId: '',
      scopes: [],
      createClient: () => ({
        getProfile: async () => ({ remoteId: 'model', label: 'model@example.test' }),
        listFolder: async () => ({
          subfolders: [{ id: 'vault', name: 'Work', isVault: true }],
          header: this.provider.listFolder('').find(({ name }) => name === 'vault.json'),
        }),
        openStore: () => this.createStore(device),
      }),
    };
    const device = await TestDevice.launchNewDevice({
      clock: new VirtualClock(),
      cloud: MODEL_SIGN_IN,
      providers: { gdrive: provider, dropbox: provider },
      overrides: {
        cipher: { ...fastCipher, getRandomBytes: (length) => this.random.nextBytes(length) },
      },
    });
    const openVault = this.devices.length === 0 ? createCloudVault : openExistingVault;
    this.devices.push(device);
    await this.runToCompletion(openVault(device, this.providerId));
    return device;
  }

  /** Every adapter is in memory, so one event loop turn runs all work up to the next request. */
  waitForQuiescence() {
    return setImmediate();
  }

  /** `fault` is 'lost-request', 'lost-response', or undefined for a normal delivery. */
  async deliverRequest(request, fault) {
    this.pendingRequests.splice(this.pendingRequests.indexOf(request), 1);
    try {
      const result = fault === 'lost-request' ? undefined : request.execute();
      if (fault) throw new AppError('offline');
      request.resolve(result);
    } catch (error) {
      request.reject(error);
    }
    await this.waitForQuiescence();
  }

  /** Delivers requests in order until none is left that matches `predicate`. */
  async deliverRequests(predicate = () => true) {
    await this.waitForQuiescence();
    for (let count = 0; this.pendingRequests.some(predicate); count++) {
      if (count > 2000) throw new Error('More than 2000 requests without reaching quiescence');
      await this.deliverRequest(this.pendingRequests.find(predicate));
    }
  }

  async runToCompletion(promise) {
    const [result] = await Promise.all([promise, this.deliverRequests()]);
    return result;
  }

  /** Syncs each of `devices` to completion, one after another. */
  async syncDevices(...devices) {
    for (const device of devices) {
      device.setNetworkType('wifi');
      await this.runToCompletion(getOnlyVault(device).sync.syncNow());
    }
  }

  closeDatabases() {
    for (const device of this.devices) {
      device.killApp();
      device.sqlite.close();
    }
  }

  createStore(device) {
    const { provider } = this;
    const { process } = device;
    // An aborted request stays pending, because it may already be on its way to the provider.
    const sendRequest = async (verb, path, { signal } = {}, execute) => {
      throwIfAborted(signal);
      const response = new Promise((resolve, reject) => {
        if (process.isAlive)
          this.pendingRequests.push({ device, verb, path, execute, resolve, reject });
      });
      return raceWithSignal(response, signal);
    };
    return {
      allowsDuplicateNames: provider.allowsDuplicateNames,
      putConcurrency: 2,
      list: (folderPath, options) =>
        sendRequest('list', folderPath, options, () => provider.listFolder(folderPath)),
      async get(file, sink, options) {
        const bytes = await sendRequest('get', file.path, options, () => provider.readFile(file));
        await sink.write(bytes.slice(options.start));
      },
      async put(path, source, options) {
        const bytes = Uint8Array.from(await source.read(0, source.size));
        return sendRequest('put', path, options, () =>
          provider.putFile(path, bytes, options.expectedRevision, device),
        );
      },
      async delete(files, options) {
        for (const file of files)
          await sendRequest('delete', file.path, options, () => provider.deleteFile(file));
      },
      makeFolder: async () => ({ id: 'vault' }),
    };
  }
}
