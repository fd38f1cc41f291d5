import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { collectionStyles, type EntryCollectionProps, VIRTUALIZATION_PROPS } from './EntryList';
import { GridCell } from './GridCell';
import { type GridItem, layOutGrid } from './grid-layout';
import { MonoText } from '../../components/Typography';
import { formatMonth } from '../../lib/labels';
import { SPACING } from '../../theme';

const GAP = 2;
const MIN_COLUMN_COUNT = 3;
const TARGET_CELL_SIZE = 130;

export function EntryGrid({
  entries,
  selectedIds,
  listProps,
  hasMonthHeadings,
  ...itemProps
}: EntryCollectionProps & { hasMonthHeadings: boolean }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / TARGET_CELL_SIZE));
  const rowHeight = (width + GAP) / columnCount;
  const headingHeight = hasMonthHeadings ? Math.ceil(26 * fontScale) + SPACING.lg : null;
  const items = useMemo(
    () => layOutGrid(entries, { columnCount, rowHeight, headingHeight }),
    [entries, columnCount, rowHeight, headingHeight],
  );

  function renderItem(item: GridItem): ReactElement {
    if (item.type === 'heading') {
      return (
        <View style={[styles.heading, { height: item.length }]}>
          <Text role="heading" variant="titleLarge" numberOfLines={1}>
            {item.section.month && formatMonth(item.section.month)}
          </Text>
          <MonoText>{item.section.entries.length}</MonoText>
        </View>
      );
    }
    return (
      <View style={[styles.row, { height: item.length }]}>
        {item.entries.map((entry) => (
          <GridCell
            {...itemProps}
            key={entry.id}
            entry={entry}
            size={rowHeight - GAP}
            isSelected={selectedIds?.has(entry.id)}
          />
        ))}
      </View>
    );
  }

  return (
    // A covered screen can report a width of 0, which must not reset the scroll position.
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <FlatList
          {...listProps}
          {...VIRTUALIZATION_PROPS}
          initialNumToRender={7}
          maxToRenderPerBatch={3}
          data={items}
          getItemLayout={(_, index) => ({
            index,
            length: items[index]?.length ?? 0,
            offset: items[index]?.offset ?? 0,
          })}
          renderItem={({ item }) => renderItem(item)}
          contentContainerStyle={collectionStyles.content}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  row: { flexDirection: 'row', gap: GAP },
});
