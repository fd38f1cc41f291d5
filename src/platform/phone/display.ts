import { Mutex } from 'async-mutex';
import { Image } from 'expo-image';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Display } from '../device';

export function createPhoneDisplay(): Display {
  const isAndroid = Platform.OS === 'android';
  const captureMutex = new Mutex();
  let activeKey: string | null = null;

  async function setCaptureBlocked(isBlocked: boolean): Promise<void> {
    // The library ignores a key that is already active. Android must be able to set FLAG_SECURE
    // again on a recreated activity, so it alternates between two keys.
    const nextKey = isAndroid && activeKey === 'primary' ? 'alternate' : 'primary';
    const previousKey = activeKey;
    if (isBlocked) await preventScreenCaptureAsync(nextKey);
    activeKey = isBlocked ? nextKey : null;
    if (previousKey && previousKey !== activeKey) await allowScreenCaptureAsync(previousKey);
  }

  return {
    snapshotPrecedesOverlay: isAndroid,
    setCaptureBlocked: (isBlocked) => captureMutex.runExclusive(() => setCaptureBlocked(isBlocked)),
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    async clearImageCaches() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
