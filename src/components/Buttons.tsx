import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActivityIndicator,
  Button as PaperButton,
  FAB,
  Text,
  TouchableRipple,
} from 'react-native-paper';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';

export interface Action {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

interface ButtonProps extends Omit<Action, 'icon'> {
  icon?: IconName;
  variant?: 'primary' | 'outlined' | 'text' | 'destructive';
  accessibilityLabel?: string;
  isBusy?: boolean;
}

const BUTTON_MODES = {
  primary: 'contained',
  outlined: 'outlined',
  text: 'text',
  destructive: 'text',
} as const;

export function Button({
  label,
  icon,
  onPress,
  variant = 'text',
  accessibilityLabel,
  isBusy,
  isDisabled,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const textColors = {
    primary: colors.onAccent,
    outlined: colors.onSurface,
    text: colors.primary,
    destructive: colors.error,
  };
  const renderSpinner = (): ReactElement => (
    <ActivityIndicator size={18} color={textColors[variant]} accessibilityLabel="Working" />
  );
  return (
    <PaperButton
      mode={BUTTON_MODES[variant]}
      icon={isBusy ? renderSpinner : icon}
      buttonColor={variant === 'primary' ? colors.accent : undefined}
      textColor={textColors[variant]}
      disabled={isDisabled}
      accessibilityLabel={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.button}
      contentStyle={styles.buttonContent}
    >
      {label}
    </PaperButton>
  );
}

export function IconButton({ label, icon, onPress, isDisabled }: Action): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role="button"
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      borderless
      style={styles.iconButton}
    >
      <Icon name={icon} color={isDisabled ? colors.onSurfaceDisabled : colors.onSurfaceVariant} />
    </TouchableRipple>
  );
}

/** An icon above its label, for a row of actions at the bottom of a screen. */
export function ToolbarButton({ label, icon, onPress, isDisabled }: Action): ReactElement {
  const { colors } = useAppTheme();
  const color = isDisabled ? colors.onSurfaceDisabled : colors.onSurface;
  return (
    <TouchableRipple
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      borderless
      style={styles.toolbarButton}
    >
      <>
        <Icon name={icon} color={color} />
        <Text
          variant="labelMedium"
          maxFontSizeMultiplier={1.4}
          style={[styles.toolbarLabel, { color }]}
        >
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

/** With a `busyText` the button shows it beside a spinner, and can still be pressed. */
export function FloatingButton({
  label,
  onPress,
  busyText,
}: Pick<Action, 'label' | 'onPress'> & { busyText?: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <FAB
      icon="plus"
      label={busyText}
      loading={busyText !== undefined}
      accessibilityLabel={label}
      onPress={() => onPress()}
      color={colors.onAccent}
      style={[styles.floatingButton, { backgroundColor: colors.accent }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill },
  buttonContent: { minHeight: TOUCH_TARGET_SIZE },
  iconButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toolbarButton: {
    flex: 1,
    minHeight: 60,
    gap: SPACING.xs,
    borderRadius: RADIUS.banner,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toolbarLabel: { textAlign: 'center' },
  floatingButton: { alignSelf: 'flex-end' },
});
