import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '../../theme';
import { MonoText } from '../Typography';

const SIZE = 44;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: 20, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function ProgressRing({ fraction, text }: { fraction: number; text: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...CIRCLE} stroke={colors.outlineVariant} />
        <Circle
          {...CIRCLE}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={`${fraction * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
        />
      </Svg>
      <MonoText allowFontScaling={false}>{text}</MonoText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
