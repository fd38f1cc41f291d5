import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { useOverlay } from '../hooks/use-overlay';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useAppTheme } from '../theme';
import { ActionSheet } from './ActionSheet';
import { IconButton } from './Buttons';
import { Icon } from './Icon';
import { SecondaryText } from './Typography';

interface Props {
  /** From the root to the current folder. */
  names: readonly string[];
  onSelect: (index: number) => void;
}

/** Hidden at the root. Beyond three segments, the middle ones collapse into a sheet. */
export function Breadcrumb({ names, onSelect }: Props): ReactElement | null {
  const { colors } = useAppTheme();
  const { overlayElement, showOverlay, closeOverlay } = useOverlay();
  if (names.length < 2) return null;
  const parentIndex = names.length - 2;

  function showAncestors(): void {
    const actions = names.slice(0, -1).map((label, index) => ({
      label,
      icon: index === 0 ? ('folder-home-outline' as const) : ('subdirectory-arrow-right' as const),
      onPress: () => onSelect(index),
    }));
    showOverlay(<ActionSheet title="Go to folder" actions={actions} onClose={closeOverlay} />);
  }

  return (
    <View role="navigation" accessibilityLabel="Folder path" style={styles.row}>
      {[...new Set([0, parentIndex])].map((index) => (
        <Fragment key={index}>
          <TouchableRipple
            role="link"
            borderless
            onPress={() => onSelect(index)}
            style={styles.link}
          >
            <Text variant="bodyMedium" numberOfLines={1} style={{ color: colors.primary }}>
              {names[index]}
            </Text>
          </TouchableRipple>
          <Icon name="chevron-right" size={16} />
          {index === 0 && parentIndex > 1 && (
            <>
              <IconButton
                label="Show all folders in the path"
                icon="dots-horizontal"
                onPress={showAncestors}
              />
              <Icon name="chevron-right" size={16} />
            </>
          )}
        </Fragment>
      ))}
      <SecondaryText variant="bodyMedium" numberOfLines={1} style={styles.current}>
        {names.at(-1)}
      </SecondaryText>
      {overlayElement}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
  link: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.tile,
  },
  current: { flexShrink: 1, minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: 6 },
});
