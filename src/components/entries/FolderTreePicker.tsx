import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/use-async-action';
import { useOverlay } from '../../hooks/use-overlay';
import { toggleItem } from '../../lib/collections';
import { getErrorMessage } from '../../lib/errors';
import { isFolder } from '../../lib/tree/entry';
import { sortEntries } from '../../lib/tree/sort';
import type { Tree } from '../../lib/tree/tree';
import { useAppNavigation } from '../../navigation/routes';
import type { Vault } from '../../services/vault';
import { createFolder } from '../../services/vault/edits';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import { Banner } from '../Banner';
import { Button, IconButton } from '../Buttons';
import { ListRow } from '../ListRow';
import { Footer, Screen, ScreenTitle, TopBar } from '../Screen';
import { SecondaryText } from '../Typography';
import { NameDialog } from '../dialogs/NameDialog';

const MAX_INDENT_LEVEL = 5;

interface FolderNode {
  id: string | null;
  name: string;
  depth: number;
}

interface Props {
  vault: Vault;
  tree: Tree;
  title: string;
  /** The folder that already holds the items, which cannot be confirmed. */
  sourceFolderId?: string | null;
  onConfirm: (folderId: string | null) => Promise<void>;
}

/** A screen for choosing a destination among the folders of `vault`. */
export function FolderTreePicker({
  vault,
  tree,
  title,
  sourceFolderId,
  onConfirm,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const { overlayElement, showOverlay, closeOverlay } = useOverlay();
  const vaultName = vault.record.getRef().name;
  const [selection, setSelection] = useState<{ folderId: string | null; errorMessage?: string }>({
    folderId: sourceFolderId ?? null,
  });
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string | null>>(
    () => new Set([null, ...tree.pathTo(selection.folderId).map(({ id }) => id)]),
  );
  const nodes = useMemo(
    () => listVisibleFolders(tree, vaultName, expandedIds),
    [tree, vaultName, expandedIds],
  );
  const { folderId, errorMessage } = selection;
  const [confirmFolder, isBusy] = useAsyncAction(
    () => onConfirm(folderId),
    (error) => setSelection({ folderId, errorMessage: getErrorMessage(error) }),
  );

  function selectFolder(id: string | null): void {
    setSelection({ folderId: id });
    setExpandedIds((ids) => new Set(ids).add(folderId).add(id));
  }

  function showNewFolderDialog(): void {
    showOverlay(
      <NameDialog
        title="New folder"
        confirmLabel="Create"
        onSubmit={(name) => createFolder(vault, folderId, name).then(selectFolder)}
        onClose={closeOverlay}
      />,
    );
  }

  function renderNode({ id, name, depth }: FolderNode): ReactElement {
    const isExpanded = expandedIds.has(id);
    const toggle = id !== null && tree.children(id).some(isFolder) && (
      <IconButton
        label={`${isExpanded ? 'Collapse' : 'Expand'} ${name}`}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setExpandedIds(toggleItem(expandedIds, id))}
      />
    );
    return (
      <View style={{ paddingLeft: Math.min(depth, MAX_INDENT_LEVEL) * SPACING.gutter }}>
        <ListRow
          role="radio"
          icon={id === null ? 'folder-home' : 'folder'}
          tone="folder"
          title={name}
          isChecked={id === folderId}
          control={<View style={styles.toggle}>{toggle}</View>}
          onPress={() => selectFolder(id)}
        />
      </View>
    );
  }

  const isSourceFolder = folderId === sourceFolderId;
  return (
    <Screen>
      <TopBar onBack={() => navigation.goBack()}>
        <IconButton label="New folder" icon="folder-plus-outline" onPress={showNewFolderDialog} />
      </TopBar>
      <ScreenTitle title={title} />
      <FlatList
        data={nodes}
        keyExtractor={({ id }) => id ?? 'root'}
        renderItem={({ item }) => renderNode(item)}
      />
      <Footer>
        {errorMessage === undefined ? (
          <SecondaryText numberOfLines={2} style={styles.destination}>
            {isSourceFolder
              ? 'Already here. Choose another folder.'
              : `Destination: ${tree.get(folderId)?.name ?? vaultName}`}
          </SecondaryText>
        ) : (
          <Banner icon="alert-circle-outline" tone="error" message={errorMessage} />
        )}
        <Button
          label="Confirm"
          variant="primary"
          isBusy={isBusy}
          isDisabled={isSourceFolder}
          onPress={confirmFolder}
        />
      </Footer>
      {overlayElement}
    </Screen>
  );
}

/** Flattens the expanded folders depth first, with an explicit stack because depth is unlimited. */
function listVisibleFolders(
  tree: Tree,
  rootName: string,
  expandedIds: ReadonlySet<string | null>,
): FolderNode[] {
  const nodes: FolderNode[] = [];
  const stack: FolderNode[] = [{ id: null, name: rootName, depth: 0 }];
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    if (!expandedIds.has(node.id)) continue;
    const subfolders = sortEntries(tree.children(node.id).filter(isFolder), {
      sortBy: 'name',
      sortDescending: true,
    });
    for (const { id, name } of subfolders) stack.push({ id, name, depth: node.depth + 1 });
  }
  return nodes;
}

const styles = StyleSheet.create({
  toggle: { width: TOUCH_TARGET_SIZE },
  destination: { textAlign: 'center' },
});
