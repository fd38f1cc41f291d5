import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '../../components/Buttons';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/ListRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import type { AsyncValue } from '../../hooks/use-async-value';
import { getErrorMessage, hasErrorKind } from '../../lib/errors';
import type { FolderListing, RemoteFolder } from '../../lib/providers/provider';
import { compareText, foldText } from '../../lib/text';

interface Props {
  listing: AsyncValue<FolderListing>;
  /** Shown if the listed folder is itself a vault. */
  vaultMessage: string;
  onOpenFolder: (folder: RemoteFolder) => void;
  onRelink: () => void;
}

export function FolderListingView({
  listing: { value, error, reloadValue },
  vaultMessage,
  onOpenFolder,
  onRelink,
}: Props): ReactElement {
  if (error) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="error"
        title="Could not list this folder"
        message={getErrorMessage(error)}
      >
        {hasErrorKind(error, 'relink') ? (
          <Button label="Re-link" variant="outlined" onPress={onRelink} />
        ) : (
          <Button label="Retry" variant="outlined" onPress={reloadValue} />
        )}
      </EmptyState>
    );
  }
  if (!value) return <SkeletonRows />;
  if (value.header)
    return (
      <EmptyState
        icon="shield-lock"
        tone="accent"
        title="This folder is a vault"
        message={vaultMessage}
      />
    );
  if (value.subfolders.length === 0)
    return (
      <EmptyState
        icon="folder-outline"
        title="No folders here"
        message="Only folders are listed."
      />
    );

  return (
    <FlatList
      data={[...value.subfolders].sort((a, b) => compareText(foldText(a.name), foldText(b.name)))}
      keyExtractor={({ id, name }) => `${id}/${name}`}
      renderItem={({ item }) =>
        item.isVault ? (
          <LinkRow
            icon="shield-lock"
            tone="accent"
            title={item.name}
            description="Vault"
            onPress={() => onOpenFolder(item)}
          />
        ) : (
          <LinkRow
            icon="folder"
            tone="folder"
            title={item.name}
            onPress={() => onOpenFolder(item)}
          />
        )
      }
    />
  );
}
