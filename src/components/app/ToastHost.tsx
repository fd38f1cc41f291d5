import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/use-services';
import type { ToastMessage } from '../../services/notifications';
import { RADIUS, SPACING, useAppTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { playHaptic } from '../haptics';

/** Clears the tab bar and the floating button. */
const BOTTOM_OFFSET = 88;

const TOAST_TYPES: Record<ToastMessage['type'], { icon: IconName; durationMs: number }> = {
  success: { icon: 'check-circle-outline', durationMs: 2500 },
  info: { icon: 'information-outline', durationMs: 3500 },
  error: { icon: 'alert-circle-outline', durationMs: 6000 },
};

const TOAST_CONFIG: ToastConfig = { message: () => <ToastContent /> };

export function ToastHost(): ReactElement {
  const { notifications } = useServices();
  const insets = useSafeAreaInsets();
  const toast = useStore(notifications.store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return Toast.hide();
    Toast.show({
      type: 'message',
      visibilityTime: TOAST_TYPES[toast.type].durationMs,
      onHide: () => notifications.dismissToast(toast),
    });
    AccessibilityInfo.announceForAccessibility(toast.text);
    if (toast.type !== 'info') playHaptic(toast.type);
  }, [notifications, toast]);

  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      swipeable={false}
    />
  );
}

/** Reads the text from the store, because the library would retain it after a lock. */
function ToastContent(): ReactElement | null {
  const { colors } = useAppTheme();
  const toast = useStore(useServices().notifications.store, (state) => state.toast);
  if (!toast) return null;
  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.onSurface }]}>
      <Icon name={TOAST_TYPES[toast.type].icon} size={20} color={colors.background} />
      <Text
        variant="bodyMedium"
        numberOfLines={3}
        style={[styles.text, { color: colors.background }]}
      >
        {toast.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '90%',
    maxWidth: 480,
    padding: 14,
    borderRadius: RADIUS.banner,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
