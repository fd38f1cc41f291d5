import { memo, type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';
import { MonoText } from '../../components/Typography';
import { EntryRow, useEntryRowHeight } from '../../components/entries/EntryRow';
import { useEntryActions } from '../../components/entries/use-entry-actions';
import { useOverlay } from '../../hooks/use-overlay';
import { formatFolderPath } from '../../lib/labels';
import { countOf } from '../../lib/text';
import type { Entry } from '../../lib/tree/entry';
import { searchEntries, type SearchKind } from '../../lib/tree/search';
import type { Tree } from '../../lib/tree/tree';
import { navigateToEntry, navigateToFolder, useAppNavigation } from '../../navigation/routes';
import type { Vault } from '../../services/vault';
import { SPACING } from '../../theme';

interface Props {
  vault: Vault;
  tree: Tree;
  query: string;
  kind: SearchKind | null;
}

export const SearchResults = memo(function SearchResults({
  vault,
  tree,
  query,
  kind,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const overlay = useOverlay();
  const { showActionSheet } = useEntryActions(vault, overlay);
  const height = useEntryRowHeight();
  const results = useMemo(
    () => (query.trim() === '' && !kind ? null : searchEntries(tree.entries, query, kind)),
    [tree, query, kind],
  );

  const openEntry = useLatestCallback((entry: Entry) => navigateToEntry(navigation, vault, entry));
  const showActions = useLatestCallback((entry: Entry) =>
    showActionSheet(entry, {
      label: 'Open folder',
      icon: 'folder-open-outline',
      onPress: () => navigateToFolder(navigation, vault, entry.parentId),
    }),
  );

  return (
    <>
      {results?.length ? (
        <>
          <MonoText aria-live="polite" style={styles.count}>
            {countOf(results.length, 'result')}
          </MonoText>
          <FlatList
            data={results}
            // Keys by index let each keystroke update the mounted rows instead of replacing them.
            keyExtractor={(_, index) => String(index)}
            getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            renderItem={({ item }) => (
              <EntryRow
                vault={vault}
                entry={item}
                height={height}
                description={formatFolderPath(vault.record.getRef().name, tree, item.parentId)}
                highlightedQuery={query}
                onPress={openEntry}
                onShowActions={showActions}
              />
            )}
          />
        </>
      ) : (
        <ScrollContent>
          {results ? (
            <EmptyState
              icon="magnify-close"
              title="Nothing found"
              message="Try fewer words, or another kind of file."
            />
          ) : (
            <EmptyState
              icon="magnify"
              title="Search the whole vault"
              message="Type part of a name. It works offline too."
            />
          )}
        </ScrollContent>
      )}
      {overlay.overlayElement}
    </>
  );
});

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
