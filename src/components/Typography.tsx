import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from 'react-native-paper';

import { MONO_FONT, MONO_LETTER_SPACING, useAppTheme } from '../theme';

type Props = TextProps<never>;

export function SecondaryText({ style, ...props }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodySmall" style={[{ color: colors.onSurfaceVariant }, style]} {...props} />
  );
}

export function MonoText({ style, ...props }: Props): ReactElement {
  return <SecondaryText style={[styles.mono, style]} {...props} />;
}

export function ErrorText({ style, ...props }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <SecondaryText
      role="alert"
      aria-live="polite"
      style={[{ color: colors.error }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  mono: { fontFamily: MONO_FONT, letterSpacing: MONO_LETTER_SPACING, fontSize: 12 },
});
