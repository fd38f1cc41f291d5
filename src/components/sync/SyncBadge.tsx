import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import type { VaultRef } from '../../lib/db/schema';
import type { Vault } from '../../services/vault';
import { RADIUS, SPACING, type Tone, useToneColors } from '../../theme';
import { Icon, type IconName } from '../Icon';

const BADGES: Record<VaultRef['syncState'], { label: string; icon: IconName; tone: Tone }> = {
  idle: { label: 'Idle', icon: 'cloud-check-outline', tone: 'success' },
  syncing: { label: 'Syncing', icon: 'sync', tone: 'accent' },
  pending: { label: 'Pending', icon: 'clock-outline', tone: 'accent' },
  error: { label: 'Error', icon: 'alert-circle-outline', tone: 'error' },
  conflict: { label: 'Conflict', icon: 'source-merge', tone: 'error' },
};

export function SyncBadge({ vault }: { vault: Vault }): ReactElement | null {
  const { location, syncState } = useStore(vault.record.store);
  const { label, icon, tone } = BADGES[syncState];
  const { color, backgroundColor } = useToneColors(tone);
  if (location === 'local') return null;
  return (
    <View testID="sync-badge" style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="labelMedium" maxFontSizeMultiplier={1.4} style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
