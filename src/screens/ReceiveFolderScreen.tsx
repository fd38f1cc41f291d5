import type { ReactElement } from 'react';

import { FolderTreePicker } from '../components/entries/FolderTreePicker';
import { useServices } from '../hooks/use-services';
import { navigateToFolder, type UnlockedScreenProps, useAppNavigation } from '../navigation/routes';

/** Chooses the folder for files that another app has shared, and starts their import. */
export function ReceiveFolderScreen({
  vault,
  tree,
}: UnlockedScreenProps<'ReceiveFolder'>): ReactElement {
  const navigation = useAppNavigation();
  const { inbox, notifications } = useServices();

  async function importIntoFolder(folderId: string | null): Promise<void> {
    const files = inbox.takeFiles();
    navigateToFolder(navigation, vault, folderId);
    await vault.importer
      .importFromPicker(folderId, async () => files)
      .catch((error: unknown) => notifications.showError(error));
  }

  return (
    <FolderTreePicker
      vault={vault}
      tree={tree}
      title="Choose a folder"
      onConfirm={importIntoFolder}
    />
  );
}
