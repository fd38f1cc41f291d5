import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import {
  type EntryItemProps,
  EntryRow,
  useEntryRowHeight,
} from '../../components/entries/EntryRow';
import { FLOATING_STACK_CLEARANCE } from '../../components/progress/FloatingStack';
import type { Entry } from '../../lib/tree/entry';

export interface EntryCollectionProps extends Pick<
  EntryItemProps,
  'vault' | 'onPress' | 'onShowActions'
> {
  entries: Entry[];
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  listProps: Pick<FlatListProps<unknown>, 'refreshing' | 'onRefresh' | 'ListEmptyComponent'>;
}

/** One screen is rendered above and below the viewport, so previews load only near the screen. */
export const VIRTUALIZATION_PROPS = {
  windowSize: 3,
  initialNumToRender: 11,
  maxToRenderPerBatch: 6,
};

export function EntryList({
  entries,
  selectedIds,
  listProps,
  ...itemProps
}: EntryCollectionProps): ReactElement {
  const height = useEntryRowHeight();
  return (
    <FlatList
      {...listProps}
      {...VIRTUALIZATION_PROPS}
      data={entries}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
      renderItem={({ item }) => (
        <EntryRow
          {...itemProps}
          entry={item}
          height={height}
          isSelected={selectedIds?.has(item.id)}
        />
      )}
      contentContainerStyle={collectionStyles.content}
    />
  );
}

export const collectionStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FLOATING_STACK_CLEARANCE },
});
