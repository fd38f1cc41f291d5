import type { SendHttpRequest } from '../../src/platform/cloud';
import type {
  Clock,
  Display,
  Lifecycle,
  Network,
  NetworkType,
  SecureStore,
} from '../../src/platform/device';
import { sendFetchRequest } from '../../src/platform/fetch-http';
import { createSystemClock } from '../../src/platform/system-clock';
import { getBackendUrl, getStandInUrl } from '../stand-in-config';
import { yieldToEventLoop } from './event-loop';
import { leaveApp, processStore, returnToApp, switchStore } from './simulator';

/** Holds only the tokens of the stand-in providers. */
export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

function getNetworkType(): NetworkType {
  return navigator.onLine ? switchStore.getState().networkType : 'none';
}

export const browserNetwork: Network = {
  getType: async () => getNetworkType(),
  addListener(listener) {
    const notifyListener = (): void => listener(getNetworkType());
    window.ononline = notifyListener;
    window.onoffline = notifyListener;
    return switchStore.subscribe(notifyListener);
  },
};

export const sendBrowserRequest: SendHttpRequest = async (url, request) => {
  if (getNetworkType() === 'none') throw new TypeError('Network request failed');
  const selectedBackendUrl = getBackendUrl(getStandInUrl(), switchStore.getState().backendMode);
  // Chromium blocks the main thread while it copies a byte array body, but not for a Blob.
  const body =
    request.body instanceof Uint8Array
      ? new Blob([request.body as Uint8Array<ArrayBuffer>])
      : request.body;
  return sendFetchRequest(url.replace(getBackendUrl(getStandInUrl(), 'real'), selectedBackendUrl), {
    ...request,
    body,
  });
};

export const browserLifecycle: Lifecycle = {
  addListener(listener) {
    document.onvisibilitychange = () => (document.hidden ? leaveApp() : returnToApp(0));
    return processStore.subscribe(({ lifecycleState }, previous) => {
      if (lifecycleState !== previous.lifecycleState) listener(lifecycleState);
    });
  },
};

export const browserClock: Clock = {
  ...createSystemClock(yieldToEventLoop),
  getWallTime: () => Date.now() + processStore.getState().sleptMs,
};

export const browserDisplay: Display = {
  snapshotPrecedesOverlay: false,
  setCaptureBlocked: async (isCaptureBlocked) => processStore.setState({ isCaptureBlocked }),
  setKeepAwake: async (isKeptAwake) => processStore.setState({ isKeptAwake }),
  clearImageCaches: () => Promise.resolve(),
};
