import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VaultRef } from '../lib/db/schema';
import { RADIUS, type Tone, useAppTheme, useToneColors } from '../theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

export const LOCATION_ICONS: Record<VaultRef['location'], IconName> = {
  local: 'cellphone',
  gdrive: 'google-drive',
  dropbox: 'dropbox',
};

/** Icons are decorative. The control that contains one must have its own label. */
export function Icon({
  name,
  size = 24,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      aria-hidden
    />
  );
}

export const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

export function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const { color, backgroundColor } = useToneColors(tone);
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: Math.max(RADIUS.tile, size / 4),
          backgroundColor,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
