import { memo, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '../../components/Icon';
import { SEARCH_KINDS, type SearchKind } from '../../lib/tree/search';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useAppTheme } from '../../theme';

const KINDS = Object.keys(SEARCH_KINDS) as SearchKind[];

/** Filter chips with a 48 dp touch target. At most one is selected. */
export const KindChips = memo(function KindChips({
  selectedKind,
  onChange,
}: {
  selectedKind: SearchKind | null;
  onChange: (kind: SearchKind | null) => void;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {KINDS.map((kind) => {
        const isSelected = kind === selectedKind;
        return (
          <Pressable
            key={kind}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : kind)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.chip,
                  { borderColor: colors.outline },
                  (isSelected || pressed) && { backgroundColor: colors.primaryContainer },
                ]}
              >
                {isSelected && <Icon name="check" size={16} color={colors.onSurface} />}
                <Text variant="bodyMedium">{kind}</Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
});
