import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useAppTheme } from '../theme';
import { Icon } from './Icon';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Material 3 segmented buttons as a radio group. Paper's own are below the 48 dp touch target. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={label}
      style={[styles.group, { borderColor: colors.outline }]}
    >
      {options.map((option, index) => {
        const isChecked = option.value === value;
        const colorStyle = {
          borderColor: colors.outline,
          backgroundColor: isChecked ? colors.primaryContainer : undefined,
        };
        return (
          <TouchableRipple
            key={option.label}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.dividedSegment, colorStyle]}
          >
            <>
              {isChecked && <Icon name="check" size={18} color={colors.onSurface} />}
              <Text variant="labelLarge" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {option.label}
              </Text>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
  dividedSegment: { borderLeftWidth: 1 },
});
