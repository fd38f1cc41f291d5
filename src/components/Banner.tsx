import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { RADIUS, SPACING, type Tone, useToneColors } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone: Tone;
  message: string;
  hint?: string;
  /** Adds the screen's gutter, for use outside padded content. */
  isInset?: boolean;
}

/** A tinted notice. `children` is an optional button. */
export function Banner({
  icon,
  tone,
  message,
  hint,
  isInset,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { color, backgroundColor } = useToneColors(tone);
  return (
    <View style={[styles.banner, isInset && styles.inset, { backgroundColor }]}>
      <Icon name={icon} size={20} color={color} />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="bodyMedium">{message}</Text>
        {hint !== undefined && <Text variant="bodySmall">{hint}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.banner,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
  },
  inset: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
  texts: { flex: 1, gap: 2, padding: SPACING.md },
});
