import { type ReactElement, useState } from 'react';

import { FolderTreePicker } from '../components/entries/FolderTreePicker';
import { countOf } from '../lib/text';
import { type UnlockedScreenProps, useAppNavigation } from '../navigation/routes';
import { moveEntries } from '../services/vault/edits';

export function MovePickerScreen({
  vault,
  tree,
  params: { entryIds },
}: UnlockedScreenProps<'MovePicker'>): ReactElement {
  const navigation = useAppNavigation();
  const [firstEntry] = useState(() => tree.get(entryIds[0] ?? null));
  const subject =
    firstEntry && entryIds.length === 1 ? `“${firstEntry.name}”` : countOf(entryIds.length, 'item');

  async function confirmMove(folderId: string | null): Promise<void> {
    await moveEntries(vault, entryIds, folderId);
    vault.notifications.showToast('success', `Moved ${countOf(entryIds.length, 'item')}.`);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FolderTreePicker
      vault={vault}
      tree={tree}
      title={`Move ${subject}`}
      sourceFolderId={firstEntry?.parentId}
      onConfirm={confirmMove}
    />
  );
}
