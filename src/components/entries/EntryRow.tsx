import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatEntrySummary } from '../../lib/labels';
import type { Entry } from '../../lib/tree/entry';
import { splitAtMatch } from '../../lib/tree/search';
import type { Vault } from '../../services/vault';
import { useAppTheme, useToneColors } from '../../theme';
import { IconButton } from '../Buttons';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { EntryThumbnail } from './EntryThumbnail';
import { type EntryStatus, useEntryStatus } from './use-entry-status';

/** The props that a row and a grid cell share. The callbacks must be referentially stable. */
export interface EntryItemProps {
  vault: Vault;
  entry: Entry;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (entry: Entry) => void;
  onShowActions: (entry: Entry) => void;
}

interface Props extends EntryItemProps {
  height: number;
  description?: string;
  highlightedQuery?: string;
}

/** Fits two title lines and one description line at the user's font size. */
export function useEntryRowHeight(): number {
  return Math.ceil(60 * Math.max(1, useWindowDimensions().fontScale)) + 8;
}

export const EntryRow = memo(function EntryRow({
  vault,
  entry,
  isSelected,
  height,
  description,
  highlightedQuery,
  onPress,
  onShowActions,
}: Props): ReactElement {
  const status = useEntryStatus(vault, entry.id);
  const isSelecting = isSelected !== undefined;
  return (
    <ListRow
      height={height}
      leading={<EntryThumbnail vault={vault} entry={entry} />}
      title={
        highlightedQuery ? (
          <HighlightedName name={entry.name} query={highlightedQuery} />
        ) : (
          entry.name
        )
      }
      description={`${status?.tone === 'error' ? `${status.label} · ` : ''}${description ?? formatEntrySummary(entry)}`}
      accessory={status && <StatusIcon status={status} />}
      control={
        !isSelecting && (
          <IconButton
            label={`Actions for ${entry.name}`}
            icon="dots-vertical"
            onPress={() => onShowActions(entry)}
          />
        )
      }
      role={isSelecting ? 'checkbox' : 'button'}
      isChecked={isSelected}
      onPress={() => onPress(entry)}
      onLongPress={() => onShowActions(entry)}
    />
  );
});

export function StatusIcon({ status }: { status: EntryStatus }): ReactElement {
  const { color } = useToneColors(status.tone);
  return (
    <View accessible role="img" accessibilityLabel={status.label}>
      <Icon name={status.icon} size={18} color={color} />
    </View>
  );
}

function HighlightedName({ name, query }: { name: string; query: string }): ReactElement {
  const { colors } = useAppTheme();
  const [prefix, match, suffix] = splitAtMatch(name, query);
  return (
    <>
      {prefix}
      <Text
        testID="search-match"
        style={[styles.match, { backgroundColor: colors.primaryContainer }]}
      >
        {match}
      </Text>
      {suffix}
    </>
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
});
