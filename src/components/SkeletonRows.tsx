import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING, useAppTheme } from '../theme';

const LINE_WIDTHS = ['55%', '40%', '65%', '35%', '50%'] as const;

export function SkeletonRows(): ReactElement {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(0.3);
  useEffect(() => opacity.set(withRepeat(withTiming(0.7, { duration: 900 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fill = { backgroundColor: colors.outlineVariant };

  return (
    <Animated.View
      role="progressbar"
      accessibilityLabel="Loading"
      style={[styles.container, animatedStyle]}
    >
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <View style={[styles.line, fill, { width }]} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  tile: { width: 40, height: 40, borderRadius: RADIUS.tile },
  line: { height: 14, borderRadius: RADIUS.pill },
});
