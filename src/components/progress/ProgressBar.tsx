import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useAppTheme } from '../../theme';

export function computeFraction(done: number, total: number): number {
  return total > 0 ? Math.min(1, done / total) : 0;
}

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const { colors } = useAppTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: RADIUS.pill },
});
