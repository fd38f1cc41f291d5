import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET_SIZE, useAppTheme } from '../theme';
import { IconButton } from './Buttons';

/** The tab bar already covers the bottom inset. */
const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

export function Screen({
  children,
  isGrouped,
  isTab,
}: PropsWithChildren<{ isGrouped?: boolean; isTab?: boolean }>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: isGrouped ? colors.groupedBackground : colors.background },
      ]}
    >
      <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.fill}>
        <View style={styles.column}>{children}</View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export function TopBar({
  onBack,
  children,
}: PropsWithChildren<{ onBack?: () => void }>): ReactElement {
  return (
    <View style={styles.topBar}>
      {onBack && <IconButton label="Back" icon="arrow-left" onPress={onBack} />}
      <View style={styles.topBarActions}>{children}</View>
    </View>
  );
}

export function ScreenTitle({
  title,
  isTab,
  children,
}: {
  title: string;
  isTab?: boolean;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.titleRow, isTab && styles.tabTitleRow]}>
      <Text
        role="heading"
        variant={isTab ? 'headlineLarge' : 'headlineMedium'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main button below its scrolling content. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
  },
  topBarActions: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xs,
  },
  tabTitleRow: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
  title: { flex: 1, marginRight: SPACING.md },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.gutter,
    padding: SPACING.gutter,
    paddingTop: SPACING.md,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
