import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { SPACING, type Tone, useAppTheme } from '../theme';
import { Icon, type IconName, IconTile } from './Icon';
import { SecondaryText } from './Typography';

export const LONG_PRESS_MS = 400;

interface Props {
  title: ReactNode;
  description?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Shown inside the pressable area. */
  accessory?: ReactNode;
  /** A separate control, placed outside the pressable area. */
  control?: ReactNode;
  /** A fixed height for virtualized lists. The description is then limited to one line. */
  height?: number;
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  accessory,
  control,
  height,
  role = 'button',
  isChecked,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const bodyStyle = [
    styles.body,
    height === undefined && styles.flexibleBody,
    Boolean(control) && styles.bodyBeforeControl,
  ];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text
          variant="bodyLarge"
          numberOfLines={2}
          style={tone === 'error' && { color: colors.error }}
        >
          {title}
        </Text>
        {description !== undefined && (
          <SecondaryText numberOfLines={height === undefined ? undefined : 1}>
            {description}
          </SecondaryText>
        )}
      </View>
      {accessory}
      {isChecked !== undefined && <CheckIcon isChecked={isChecked} />}
    </>
  );

  return (
    <View style={[styles.row, { height }]}>
      {onPress ? (
        <TouchableRipple
          role={role}
          aria-checked={isChecked}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          delayLongPress={LONG_PRESS_MS}
          style={bodyStyle}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {Boolean(control) && <View style={styles.control}>{control}</View>}
    </View>
  );
}

export function CheckIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      color={isChecked ? colors.primary : colors.outline}
    />
  );
}

/** A row that leads to another screen or a picker. */
export function LinkRow(props: Props): ReactElement {
  return <ListRow accessory={<Icon name="chevron-right" />} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
  flexibleBody: { minHeight: 56, paddingVertical: SPACING.md },
  bodyBeforeControl: { paddingRight: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  control: { justifyContent: 'center', paddingRight: SPACING.xs },
});
