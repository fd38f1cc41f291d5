import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { SPACING } from '../../theme';
import { SecondaryText } from '../Typography';

interface Props {
  title: string;
  message?: string;
  buttons: ReactNode;
  /** Called for a backdrop tap or the back button. Omit it to protect typed input. */
  onDismiss?: () => void;
}

export function BaseDialog({
  title,
  message,
  buttons,
  onDismiss,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View role="dialog" aria-modal accessibilityLabel={title} style={styles.container}>
          <Dialog
            visible
            dismissable={onDismiss !== undefined}
            onDismiss={onDismiss}
            style={styles.dialog}
          >
            <Dialog.Title numberOfLines={3}>{title}</Dialog.Title>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {message !== undefined && (
                <SecondaryText variant="bodyMedium">{message}</SecondaryText>
              )}
              {children}
            </ScrollView>
            <View style={styles.buttons}>{buttons}</View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 440, maxHeight: '88%' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
});
