import { type ReactElement, useState } from 'react';

import { ByteComparison } from './ByteComparison';
import { CardGroup } from '../../components/CardGroup';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/ListRow';
import { PropertyRow } from '../../components/PropertyRow';
import { Screen, ScreenTitle, ScrollContent, TopBar } from '../../components/Screen';
import { MIB } from '../../lib/bytes';
import { formatEntryDate, formatFolderPath, formatSize } from '../../lib/labels';
import { type UnlockedScreenProps, useAppNavigation } from '../../navigation/routes';

/** The comparison authenticates the whole file, so a larger one is read only on request. */
const MAX_AUTOMATIC_READ_BYTES = 16 * MIB;

export function FileDetailsScreen({
  vault,
  tree,
  params,
}: UnlockedScreenProps<'FileDetails'>): ReactElement {
  const navigation = useAppNavigation();
  const [isComparisonRequested, setIsComparisonRequested] = useState(false);
  const file = tree.get(params.entryId);

  return (
    <Screen isGrouped>
      <TopBar onBack={() => navigation.goBack()} />
      <ScreenTitle title="Details" />
      {file?.kind === 'file' ? (
        <ScrollContent>
          <CardGroup>
            <PropertyRow
              label="Folder"
              value={formatFolderPath(vault.record.getRef().name, tree, file.parentId)}
            />
            <PropertyRow label="Type" value={file.mime} />
            <PropertyRow label="Size" value={formatSize(file.size)} />
            <PropertyRow label="Date" value={formatEntryDate(file)} />
            <PropertyRow label="Cipher" value="AES-256-GCM" />
          </CardGroup>
          {isComparisonRequested || file.size <= MAX_AUTOMATIC_READ_BYTES ? (
            <ByteComparison vault={vault} file={file} />
          ) : (
            <CardGroup>
              <LinkRow
                icon="eye-lock-outline"
                tone="accent"
                title="What storage sees"
                description="Reads the whole file to compare its bytes."
                onPress={() => setIsComparisonRequested(true)}
              />
            </CardGroup>
          )}
        </ScrollContent>
      ) : (
        <EmptyState
          icon="file-remove-outline"
          title="This file is gone"
          message="It was deleted on another device."
        />
      )}
    </Screen>
  );
}
