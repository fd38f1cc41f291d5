import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Divider, Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/use-back-button';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useAppTheme } from '../theme';
import type { Action } from './Buttons';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { MonoText } from './Typography';
import { playHaptic } from './haptics';

const ANIMATION = { duration: 180 };

export interface SheetAction extends Action {
  description?: string;
  isDestructive?: boolean;
  /** If defined, the action is shown as a radio option. */
  isChecked?: boolean;
}

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A `false` item is skipped, so an action can be included conditionally. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

/** The selected action runs after the sheet has closed, so a picker never opens over it. */
export function ActionSheet({ title, subtitle, leading, actions, onClose }: Props): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const selectedActionRef = useRef<SheetAction | null>(null);
  useBackButton(true, () => sheetRef.current?.close());
  useEffect(() => Keyboard.dismiss(), []);

  function selectAction(action: SheetAction): void {
    playHaptic(action.isDestructive ? 'medium' : 'light');
    selectedActionRef.current ??= action;
    sheetRef.current?.forceClose();
  }

  function handleClosed(): void {
    const selectedAction = selectedActionRef.current;
    selectedActionRef.current = null;
    onClose();
    selectedAction?.onPress();
  }

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        accessibilityLabel={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          ref={sheetRef}
          enablePanDownToClose
          topInset={insets.top + SPACING.xl}
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={null}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onClose={handleClosed}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
              <View style={[styles.handle, { backgroundColor: colors.outline }]} />
              <View style={styles.header}>
                {leading}
                <View style={styles.headerTexts}>
                  <Text
                    role="heading"
                    variant="titleMedium"
                    numberOfLines={1}
                    ellipsizeMode="middle"
                  >
                    {title}
                  </Text>
                  {subtitle !== undefined && <MonoText numberOfLines={1}>{subtitle}</MonoText>}
                </View>
              </View>
              <Divider />
              {actions
                .filter((action) => action !== false)
                .map((action, index) => (
                  <ListRow
                    key={index}
                    title={action.label}
                    description={action.description}
                    tone={action.isDestructive ? 'error' : undefined}
                    leading={
                      <Icon
                        name={action.icon}
                        color={action.isDestructive ? colors.error : undefined}
                      />
                    }
                    role={action.isChecked === undefined ? 'button' : 'radio'}
                    isChecked={action.isChecked}
                    onPress={action.isDisabled ? undefined : () => selectAction(action)}
                  />
                ))}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel="Close"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.sheet }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.md,
    borderRadius: RADIUS.pill,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.gutter,
    paddingVertical: 14,
  },
  headerTexts: { flex: 1 },
});
