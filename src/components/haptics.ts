import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { ignoreError } from '../lib/errors';

// Android's view haptics need no VIBRATE permission.
const ANDROID_EFFECTS = {
  light: Haptics.AndroidHaptics.Virtual_Key,
  medium: Haptics.AndroidHaptics.Long_Press,
  success: Haptics.AndroidHaptics.Confirm,
  error: Haptics.AndroidHaptics.Reject,
};

type HapticEffect = keyof typeof ANDROID_EFFECTS;

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: HapticEffect): void {
  const playback =
    Platform.OS === 'ios'
      ? IOS_EFFECTS[effect]()
      : Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[effect]);
  playback.catch(ignoreError);
}
