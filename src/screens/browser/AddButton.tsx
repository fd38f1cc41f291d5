import { type ReactElement, useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { FloatingButton } from '../../components/Buttons';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { NameDialog } from '../../components/dialogs/NameDialog';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useOverlay } from '../../hooks/use-overlay';
import type { Vault } from '../../services/vault';
import { createFolder } from '../../services/vault/edits';

export function AddButton({
  vault,
  folderId,
}: {
  vault: Vault;
  folderId: string | null;
}): ReactElement {
  const { overlayElement, showOverlay, closeOverlay } = useOverlay();
  const { pickers } = vault.platform;
  // After it closes, a system picker copies the selection, which can take minutes for long videos.
  const [isPicking, setIsPicking] = useState(false);

  // The import is not awaited, so another can start while it runs.
  function startImport(picker: 'pickFiles' | 'pickMedia' | 'pickDirectory'): void {
    setIsPicking(true);
    vault.importer
      .importFromPicker(folderId, () => pickers[picker]().finally(() => setIsPicking(false)))
      .catch((error: unknown) => vault.notifications.showError(error));
  }

  const [addMedia] = useAsyncAction(async () => {
    if (await pickers.requestMediaPermission()) return startImport('pickMedia');
    showOverlay(
      <ConfirmDialog
        title="No access to photos"
        message="Tuckaway needs it only to read the photos and videos that you choose. Allow it in your phone's settings, or pick them as files instead."
        confirmLabel="Use file picker"
        onConfirm={() => startImport('pickFiles')}
        onClose={closeOverlay}
      />,
    );
  });

  function showNewFolderDialog(): void {
    showOverlay(
      <NameDialog
        title="New folder"
        confirmLabel="Create"
        onSubmit={(name) => createFolder(vault, folderId, name)}
        onClose={closeOverlay}
      />,
    );
  }

  function showActions(): void {
    showOverlay(
      <ActionSheet
        title="Add to this folder"
        actions={[
          {
            label: 'Add files',
            icon: 'file-plus-outline',
            onPress: () => startImport('pickFiles'),
          },
          { label: 'Add photos/videos', icon: 'image-plus-outline', onPress: addMedia },
          {
            label: 'Add a folder',
            icon: 'folder-upload-outline',
            onPress: () => startImport('pickDirectory'),
          },
          { label: 'New folder', icon: 'folder-plus-outline', onPress: showNewFolderDialog },
        ]}
        onClose={closeOverlay}
      />,
    );
  }

  return (
    <>
      <FloatingButton
        label="Add"
        onPress={showActions}
        busyText={isPicking ? 'Getting files' : undefined}
      />
      {overlayElement}
    </>
  );
}
