import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CardGroup } from '../../components/CardGroup';
import { LinkRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useDownloadAction } from '../../components/sync/use-download-action';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useCurrentTime } from '../../hooks/use-current-time';
import type { Overlay } from '../../hooks/use-overlay';
import { formatLastBackup } from '../../lib/labels';
import type { Tree } from '../../lib/tree/tree';
import { useAppNavigation } from '../../navigation/routes';
import { exportVault } from '../../services/files/export-files';
import { ROOT_ENTRY_ID } from '../../services/storage/entry-flags';
import type { Vault } from '../../services/vault';
import { backUpVault } from '../../services/vault/backup';
import { checkVault } from '../../services/vault/check';

/** The actions that need the vault to be unlocked. */
export function VaultTools({
  vault,
  tree,
  overlay,
}: {
  vault: Vault;
  tree: Tree;
  overlay: Overlay;
}): ReactElement {
  const navigation = useAppNavigation();
  const ref = useStore(vault.record.store);
  const now = useCurrentTime();
  const isPinned = useStore(vault.flags.store, ({ pinned }) => pinned.has(ROOT_ENTRY_ID));
  const runDownloadAction = useDownloadAction(vault, overlay);
  const [setPinned] = useAsyncAction((isOn: boolean) =>
    vault.offlineFiles.setPinned([ROOT_ENTRY_ID], isOn),
  );

  function copyToPickedDirectory(copyVault: typeof backUpVault): void {
    runDownloadAction(tree.children(null), async (options) => {
      const parentDirectory = await vault.platform.pickers.pickDirectory();
      if (parentDirectory) await copyVault(vault, parentDirectory, options);
    });
  }

  return (
    <CardGroup>
      <LinkRow
        icon="content-save-outline"
        tone="accent"
        title="Back up"
        description={`An encrypted copy. ${formatLastBackup(ref, now)}.`}
        onPress={() => copyToPickedDirectory(backUpVault)}
      />
      {ref.location === 'local' ? (
        <LinkRow
          icon="cloud-upload-outline"
          title="Move to cloud"
          description="Use it from several devices."
          onPress={() => navigation.navigate('MoveToCloud', { vaultId: ref.id })}
        />
      ) : (
        <SwitchRow
          icon="pin-outline"
          title="Keep offline"
          description="Every file, still encrypted."
          isOn={isPinned}
          onChange={setPinned}
        />
      )}
      <LinkRow
        icon="shield-check-outline"
        title="Check vault"
        description="Verifies every file."
        onPress={() =>
          runDownloadAction(tree.children(null), (options) => checkVault(vault, options))
        }
      />
      <LinkRow
        icon="tray-arrow-down"
        title="Export"
        description="All files and folders, unencrypted."
        onPress={() => copyToPickedDirectory(exportVault)}
      />
    </CardGroup>
  );
}
