import { type ReactElement, type Ref, useState } from 'react';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useAppTheme } from '../theme';
import { IconButton } from './Buttons';
import { ErrorText, SecondaryText } from './Typography';

/** Keeps names and passwords out of the keyboard's dictionary and the system's autofill. */
export const PRIVATE_INPUT_PROPS = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
} as const;

interface Props extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  hint?: string;
  errorMessage?: string | null;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  children,
  ...inputProps
}: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.field}>
      <View style={styles.inputContainer}>
        <TextInput
          label={label}
          accessibilityLabel={label}
          error={Boolean(errorMessage)}
          underlineColor={colors.outline}
          style={styles.input}
          {...PRIVATE_INPUT_PROPS}
          {...inputProps}
        />
        <View style={styles.accessory}>{children}</View>
      </View>
      {errorMessage ? (
        <ErrorText style={styles.helper}>{errorMessage}</ErrorText>
      ) : (
        hint !== undefined && <SecondaryText style={styles.helper}>{hint}</SecondaryText>
      )}
    </View>
  );
}

/** `isNew` tells a password manager whether to generate a password or to fill a saved one. */
export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const autoComplete = isNew ? 'new-password' : 'current-password';
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isVisible ? 'off' : autoComplete}
      contentStyle={styles.passwordContent}
      {...props}
    >
      <IconButton
        label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
        icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
        onPress={() => setIsVisible(!isVisible)}
      />
    </TextField>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  inputContainer: { justifyContent: 'center' },
  input: { borderTopLeftRadius: RADIUS.tile, borderTopRightRadius: RADIUS.tile },
  passwordContent: { paddingRight: TOUCH_TARGET_SIZE + SPACING.xs },
  accessory: { position: 'absolute', right: SPACING.xs },
  helper: { paddingHorizontal: 16 },
});
