import { DeleteDialog } from './DeleteDialog';
import { EntryThumbnail } from './EntryThumbnail';
import { useAsyncAction } from '../../hooks/use-async-action';
import type { Overlay } from '../../hooks/use-overlay';
import { formatEntrySummary } from '../../lib/labels';
import { type Entry, type FileEntry, isFile } from '../../lib/tree/entry';
import { useAppNavigation } from '../../navigation/routes';
import { exportEntries, shareFile } from '../../services/files/export-files';
import type { Vault } from '../../services/vault';
import { renameEntry } from '../../services/vault/edits';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { NameDialog } from '../dialogs/NameDialog';
import { playHaptic } from '../haptics';
import { useDownloadAction } from '../sync/use-download-action';

type Entries = readonly Entry[];

export interface EntryActions {
  createMoveAction: (entries: Entries) => SheetAction;
  createExportAction: (entries: Entries) => SheetAction;
  createShareAction: (file: FileEntry) => SheetAction;
  createOfflineAction: (entries: Entries) => SheetAction;
  createDetailsAction: (file: FileEntry) => SheetAction;
  createDeleteAction: (entries: Entries, onDeleted?: () => void) => SheetAction;
  /** `contextAction` is the one action that depends on the calling screen. */
  showActionSheet: (entry: Entry, contextAction: SheetAction) => void;
}

/** The actions on files and folders, shared by the Browser, Search and the Viewer. */
export function useEntryActions(vault: Vault, overlay: Overlay): EntryActions {
  const { showOverlay, closeOverlay } = overlay;
  const { vaultId, platform, offlineFiles } = vault;
  const navigation = useAppNavigation();
  const runDownloadAction = useDownloadAction(vault, overlay);
  const [setPinned] = useAsyncAction((entries: Entries, isPinned: boolean) =>
    offlineFiles.setPinned(
      entries.map(({ id }) => id),
      isPinned,
    ),
  );

  const createRenameAction = ({ id, name }: Entry): SheetAction => ({
    label: 'Rename',
    icon: 'pencil-outline',
    onPress: () =>
      showOverlay(
        <NameDialog
          title="Rename"
          confirmLabel="Rename"
          initialName={name}
          onSubmit={(newName) => renameEntry(vault, id, newName)}
          onClose={closeOverlay}
        />,
      ),
  });

  const createMoveAction: EntryActions['createMoveAction'] = (entries) => ({
    label: 'Move',
    icon: 'folder-move-outline',
    onPress: () =>
      navigation.navigate('MovePicker', { vaultId, entryIds: entries.map(({ id }) => id) }),
  });

  const createExportAction: EntryActions['createExportAction'] = (entries) => ({
    label: 'Export',
    icon: 'tray-arrow-down',
    onPress: () =>
      runDownloadAction(entries, async (options) => {
        const outputDirectory = await platform.pickers.pickDirectory();
        if (outputDirectory) await exportEntries(vault, entries, outputDirectory, options);
      }),
  });

  const createShareAction: EntryActions['createShareAction'] = (file) => ({
    label: 'Share',
    icon: 'share-variant-outline',
    onPress: () => runDownloadAction([file], (options) => shareFile(vault, file, options)),
  });

  const createOfflineAction: EntryActions['createOfflineAction'] = (entries) => {
    const pinState = offlineFiles.getPinState(entries);
    if (pinState === 'unpinned')
      return {
        label: 'Keep offline',
        icon: 'pin-outline',
        onPress: () => setPinned(entries, true),
      };
    const unpinAction: SheetAction = {
      label: 'Online only',
      icon: 'pin-off-outline',
      onPress: () => setPinned(entries, false),
    };
    return pinState === 'pinned'
      ? unpinAction
      : {
          ...unpinAction,
          label: 'Kept offline',
          icon: 'pin',
          description: 'With its folder or vault',
          isDisabled: true,
        };
  };

  const createDetailsAction: EntryActions['createDetailsAction'] = ({ id }) => ({
    label: 'Details',
    icon: 'information-outline',
    onPress: () => navigation.navigate('FileDetails', { vaultId, entryId: id }),
  });

  const createDeleteAction: EntryActions['createDeleteAction'] = (entries, onDeleted) => ({
    label: 'Delete',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () =>
      showOverlay(
        <DeleteDialog
          vault={vault}
          entries={entries}
          onDeleted={onDeleted}
          onClose={closeOverlay}
        />,
      ),
  });

  const showActionSheet: EntryActions['showActionSheet'] = (entry, contextAction) => {
    const actions = [
      createRenameAction(entry),
      createMoveAction([entry]),
      createExportAction([entry]),
      isFile(entry) && createShareAction(entry),
      vault.record.isCloud() && createOfflineAction([entry]),
      isFile(entry) && createDetailsAction(entry),
      contextAction,
      createDeleteAction([entry]),
    ];
    playHaptic('light');
    showOverlay(
      <ActionSheet
        title={entry.name}
        subtitle={formatEntrySummary(entry)}
        leading={<EntryThumbnail vault={vault} entry={entry} />}
        actions={actions}
        onClose={closeOverlay}
      />,
    );
  };

  return {
    createMoveAction,
    createExportAction,
    createShareAction,
    createOfflineAction,
    createDetailsAction,
    createDeleteAction,
    showActionSheet,
  };
}
