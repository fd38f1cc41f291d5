import { type ReactElement, useState } from 'react';

import { TextField } from '../../components/TextField';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useServices } from '../../hooks/use-services';
import { totalSize } from '../../lib/collections';
import { formatLastBackup, formatSize, PROVIDER_NAMES } from '../../lib/labels';
import { countOf, foldText } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import type { Vault } from '../../services/vault';
import { getUnsyncedChanges } from '../../services/vault/statistics';

function describeRemoval(vault: Vault): { message: string; losesData: boolean } {
  const ref = vault.record.getRef();
  if (ref.location === 'local') {
    const files = vault.session.store.getState().tree?.files();
    const contents = files
      ? `its ${countOf(files.length, 'file')} (${formatSize(totalSize(files))})`
      : 'every file in it';
    const backup = formatLastBackup(ref, vault.platform.clock.getWallTime());
    return {
      losesData: true,
      message: `This vault is only on this device. Removing it permanently erases ${contents}. ${backup}.`,
    };
  }

  const providerName = PROVIDER_NAMES[ref.location];
  const { fileCount, hasEdits } = getUnsyncedChanges(vault);
  if (fileCount === 0 && !hasEdits)
    return {
      losesData: false,
      message: `The vault stays in ${providerName}. You can open it again with its password.`,
    };
  const losses = [fileCount > 0 && countOf(fileCount, 'file'), hasEdits && 'your latest changes']
    .filter(Boolean)
    .join(' and ');
  return {
    losesData: true,
    message: `Not uploaded yet, and so permanently lost: ${losses}. The rest of the vault stays in ${providerName}.`,
  };
}

export function RemoveVaultDialog({
  vault,
  onClose,
}: {
  vault: Vault;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const { vaults } = useServices();
  const [{ message, losesData }] = useState(() => describeRemoval(vault));
  const [typedName, setTypedName] = useState('');
  const { name } = vault.record.getRef();

  async function removeVault(): Promise<void> {
    navigation.popToTop();
    await vaults.removeVault(vault);
  }

  return (
    <ConfirmDialog
      title={`Remove “${name}”?`}
      message={message}
      confirmLabel="Remove"
      isDestructive
      isConfirmDisabled={losesData && foldText(typedName.trim()) !== foldText(name)}
      onConfirm={removeVault}
      onClose={onClose}
    >
      {losesData && <TextField label="Type the vault's name" onChangeText={setTypedName} />}
    </ConfirmDialog>
  );
}
