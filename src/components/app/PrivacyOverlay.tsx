import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/use-services';
import { useAppTheme } from '../../theme';
import { Logo } from '../Logo';

/** Covers the app while it is not active, so the app switcher's snapshot shows no content. */
export function PrivacyOverlay(): ReactElement | null {
  const { colors } = useAppTheme();
  const { isOverlayVisible } = useStore(useServices().screenGuard.store);
  if (!isOverlayVisible) return null;
  return (
    <View
      testID="privacy-overlay"
      style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.background }]}
    >
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
});
