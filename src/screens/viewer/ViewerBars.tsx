import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { type Action, IconButton, ToolbarButton } from '../../components/Buttons';
import { MonoText } from '../../components/Typography';
import { darkTheme, SPACING } from '../../theme';

export const VIEWER_BACKGROUND = darkTheme.colors.groupedBackground;

const BAR_HEIGHT = 64;

export function ViewerTopBar({
  title,
  subtitle,
  onBack,
  children,
}: PropsWithChildren<{ title: string; subtitle: string; onBack: () => void }>): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.bar, styles.topBar]}>
      <View style={styles.row}>
        <IconButton label="Back" icon="arrow-left" onPress={onBack} />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="titleMedium"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          <MonoText numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </MonoText>
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

export function ViewerToolbar({ actions }: { actions: Action[] }): ReactElement {
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={[styles.bar, styles.bottomBar]}>
      <View style={styles.row}>
        {actions.map((action) => (
          <ToolbarButton key={action.label} {...action} />
        ))}
      </View>
    </SafeAreaView>
  );
}

/** Fills the area that the two floating bars leave uncovered. */
export function ContentBetweenBars({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.contentArea]}>
      <View style={styles.content}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: `${VIEWER_BACKGROUND}d9` },
  topBar: { top: 0 },
  bottomBar: { bottom: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: BAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, marginHorizontal: SPACING.xs },
  contentArea: { backgroundColor: VIEWER_BACKGROUND },
  content: { flex: 1, marginVertical: BAR_HEIGHT },
});
