import {
  type InitialState,
  NavigationContainer,
  type NavigationState,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { TabNavigator } from './TabNavigator';
import { requireUnlockedVault } from './require-unlocked-vault';
import type { RootParamList } from './routes';
import { useServices } from '../hooks/use-services';
import { AboutScreen } from '../screens/AboutScreen';
import { MovePickerScreen } from '../screens/MovePickerScreen';
import { MoveToCloudScreen } from '../screens/MoveToCloudScreen';
import { OpenExistingScreen } from '../screens/OpenExistingScreen';
import { ReceiveFilesScreen } from '../screens/ReceiveFilesScreen';
import { ReceiveFolderScreen } from '../screens/ReceiveFolderScreen';
import { UnlockScreen } from '../screens/UnlockScreen';
import { BrowserScreen } from '../screens/browser/BrowserScreen';
import { CloudFolderPickerScreen } from '../screens/cloud-folder-picker/CloudFolderPickerScreen';
import { CreateVaultScreen } from '../screens/create-vault/CreateVaultScreen';
import { FileDetailsScreen } from '../screens/file-details/FileDetailsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { VaultSettingsScreen } from '../screens/vault-settings/VaultSettingsScreen';
import { ViewerScreen } from '../screens/viewer/ViewerScreen';
import { toNavigationTheme, useAppTheme } from '../theme';

const Stack = createNativeStackNavigator<RootParamList>();

const UNLOCKED_SCREENS = {
  Browser: requireUnlockedVault(BrowserScreen),
  Search: requireUnlockedVault(SearchScreen),
  Viewer: requireUnlockedVault(ViewerScreen),
  FileDetails: requireUnlockedVault(FileDetailsScreen),
  MovePicker: requireUnlockedVault(MovePickerScreen),
  ReceiveFolder: requireUnlockedVault(ReceiveFolderScreen),
  MoveToCloud: requireUnlockedVault(MoveToCloudScreen),
};

function listOpenVaultIds(state: NavigationState | undefined): string[] {
  return (state?.routes ?? [])
    .filter(({ name }) => name in UNLOCKED_SCREENS)
    .map(({ params }) => (params as { vaultId: string }).vaultId);
}

export function RootNavigator(): ReactElement {
  const { vaults, inbox } = useServices();
  const theme = useAppTheme();
  const navigationRef = useNavigationContainerRef<RootParamList>();
  const [mount, setMount] = useState<{ key: number; initialState?: InitialState }>({ key: 0 });

  // An auto-lock remounts the navigator. Popping would animate a native snapshot of the content.
  useEffect(
    () =>
      vaults.store.subscribe(() => {
        if (!navigationRef.isReady()) return;
        const vaultId = listOpenVaultIds(navigationRef.getRootState()).find(
          (id) => !vaults.findVault(id)?.session.isUnlocked(),
        );
        if (vaultId)
          setMount(({ key }) => ({
            key: key + 1,
            initialState: { routes: [{ name: 'Tabs' }, { name: 'Unlock', params: { vaultId } }] },
          }));
      }),
    [vaults, navigationRef],
  );

  const showReceivedFiles = useCallback(() => {
    if (navigationRef.isReady() && inbox.store.getState().files.length > 0)
      navigationRef.navigate('ReceiveFiles', undefined, { pop: true });
  }, [inbox, navigationRef]);
  useEffect(() => inbox.store.subscribe(showReceivedFiles), [inbox, showReceivedFiles]);

  return (
    <NavigationContainer
      key={mount.key}
      ref={navigationRef}
      initialState={mount.initialState}
      theme={toNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={showReceivedFiles}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CreateVault" component={CreateVaultScreen} />
        <Stack.Screen name="OpenExisting" component={OpenExistingScreen} />
        <Stack.Screen name="CloudFolderPicker" component={CloudFolderPickerScreen} />
        <Stack.Screen name="Unlock" component={UnlockScreen} />
        <Stack.Screen name="VaultSettings" component={VaultSettingsScreen} />
        <Stack.Screen name="ReceiveFiles" component={ReceiveFilesScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Browser" component={UNLOCKED_SCREENS.Browser} />
        <Stack.Screen
          name="Search"
          component={UNLOCKED_SCREENS.Search}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen
          name="Viewer"
          component={UNLOCKED_SCREENS.Viewer}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="FileDetails" component={UNLOCKED_SCREENS.FileDetails} />
        <Stack.Screen name="MovePicker" component={UNLOCKED_SCREENS.MovePicker} />
        <Stack.Screen name="ReceiveFolder" component={UNLOCKED_SCREENS.ReceiveFolder} />
        <Stack.Screen name="MoveToCloud" component={UNLOCKED_SCREENS.MoveToCloud} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
