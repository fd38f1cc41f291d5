import { getNetworkStateAsync } from 'expo-network';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { expect, it, vi } from 'vitest';

import { openAuthBrowser } from './auth-browser';
import { phoneNetwork } from './device';
import { createPhoneDisplay } from './display';

const activity = vi.hoisted(() => ({ isSecure: false, captureKeys: new Set() }));

vi.mock('react-native', () => ({
  Platform: { OS: 'android' },
  Linking: { addEventListener: vi.fn(() => ({ remove: vi.fn() })) },
}));
vi.mock('expo-network', () => ({
  getNetworkStateAsync: vi.fn(),
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
}));
vi.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }));
vi.mock('expo-web-browser', () => ({ openAuthSessionAsync: vi.fn() }));
vi.mock('expo-image', () => ({}));
vi.mock('expo-keep-awake', () => ({}));
// Like the library, this ignores a key that is already active.
vi.mock('expo-screen-capture', () => ({
  async preventScreenCaptureAsync(key) {
    if (!activity.captureKeys.has(key)) activity.isSecure = true;
    activity.captureKeys.add(key);
  },
  async allowScreenCaptureAsync(key) {
    activity.captureKeys.delete(key);
    if (activity.captureKeys.size === 0) activity.isSecure = false;
  },
}));

it('blocks capture again on a recreated Android activity, and can still unblock it', async () => {
  const display = createPhoneDisplay();
  await display.setCaptureBlocked(true);
  activity.isSecure = false;
  await display.setCaptureBlocked(true);
  expect(activity.isSecure).toBe(true);
  await display.setCaptureBlocked(false);
  expect(activity.isSecure).toBe(false);
});

it('accepts a sign-in link that arrives after the browser reported a dismissal', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  const returnUrl = openAuthBrowser('https://provider.example.test');
  await new Promise(setImmediate);
  Linking.addEventListener.mock.lastCall[1]({ url: 'tuckaway://oauth?code=a' });
  expect(await returnUrl).toBe('tuckaway://oauth?code=a');
});

it.each([
  [{ isConnected: true, type: 'WIFI' }, 'wifi'],
  [{ isConnected: true, type: 'UNKNOWN' }, 'cellular'],
  [{ isConnected: false, type: 'NONE' }, 'none'],
])('maps the network state %j to %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);
  expect(await phoneNetwork.getType()).toBe(expected);
});
