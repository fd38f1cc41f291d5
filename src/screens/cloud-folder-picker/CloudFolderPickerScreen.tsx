import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FolderListingView } from './FolderListingView';
import { Breadcrumb } from '../../components/Breadcrumb';
import { Button } from '../../components/Buttons';
import { Footer, Screen, ScreenTitle, TopBar } from '../../components/Screen';
import { SecondaryText } from '../../components/Typography';
import { useLinkAccount } from '../../components/sync/use-link-account';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAsyncValue } from '../../hooks/use-async-value';
import { useBackButton } from '../../hooks/use-back-button';
import { useServices } from '../../hooks/use-services';
import type { FolderListing } from '../../lib/providers/provider';
import { navigateToVault, type ScreenProps, useAppNavigation } from '../../navigation/routes';
import type { CloudFolder } from '../../services/accounts';
import { moveVaultToCloud } from '../../services/vaults/move-to-cloud';
import { listCloudFolder, openCloudVault } from '../../services/vaults/open-cloud-vault';

export function CloudFolderPickerScreen({
  route: { params },
}: ScreenProps<'CloudFolderPicker'>): ReactElement {
  const navigation = useAppNavigation();
  const services = useServices();
  const { accountId } = params;
  const [rootFolder] = useState(() => services.accounts.getRootFolder(accountId));
  const [subfolders, setSubfolders] = useState<CloudFolder[]>([]);
  const folder = subfolders.at(-1) ?? rootFolder;
  const listing = useAsyncValue(
    useCallback((signal) => listCloudFolder(services, folder, signal), [services, folder]),
  );
  const { linkAccount, linkBanner } = useLinkAccount(listing.reloadValue);

  const goUp = (): void =>
    subfolders.length > 0 ? setSubfolders(subfolders.slice(0, -1)) : navigation.goBack();
  useBackButton(subfolders.length > 0, goUp);

  const [confirmFolder, isBusy] = useAsyncAction(async (folderListing: FolderListing) => {
    if (params.purpose === 'create')
      return navigation.popTo('CreateVault', { parentFolder: folder });
    if (params.purpose !== 'move')
      return navigateToVault(navigation, await openCloudVault(services, folder, folderListing));
    const vault = services.vaults.findVault(params.vaultId);
    if (!vault) return;
    await moveVaultToCloud(vault, folder);
    navigateToVault(navigation, vault);
  });

  const isOpening = params.purpose === 'open';
  const isVault = Boolean(listing.value?.header);
  return (
    <Screen>
      <TopBar onBack={goUp}>
        <Button label="Cancel" onPress={() => navigation.goBack()} />
      </TopBar>
      <ScreenTitle title={folder.name} />
      <Breadcrumb
        names={[rootFolder, ...subfolders].map(({ name }) => name)}
        onSelect={(index) => setSubfolders(subfolders.slice(0, index))}
      />
      <FolderListingView
        listing={listing}
        vaultMessage={
          isOpening
            ? 'Open it, then unlock it with its password.'
            : 'A vault cannot hold another vault. Go back and choose another folder.'
        }
        onOpenFolder={({ id, name }) =>
          setSubfolders([...subfolders, { accountId, folderId: id, name }])
        }
        onRelink={() => linkAccount(services.accounts.getAccount(accountId).provider)}
      />
      <Footer>
        {linkBanner}
        {!isVault && (
          <SecondaryText style={styles.hint}>
            {isOpening
              ? 'Go into the folder of your vault.'
              : 'The vault gets a new folder inside this one.'}
          </SecondaryText>
        )}
        <Button
          label={isOpening ? 'Open this vault' : 'Choose this folder'}
          variant={isOpening === isVault ? 'primary' : 'outlined'}
          isBusy={isBusy}
          isDisabled={!listing.value || (isVault && !isOpening)}
          onPress={() => listing.value && confirmFolder(listing.value)}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
