import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Replaces the default action of Android's back button with `onPress` while `isEnabled`. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const handlePress = useLatestCallback(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handlePress);
    return () => subscription.remove();
  }, [isEnabled, handlePress]);
}
