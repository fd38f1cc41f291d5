import { CommonActions, type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Entry } from '../lib/tree/entry';
import type { Tree } from '../lib/tree/tree';
import type { CloudFolder } from '../services/accounts';
import type { Vault } from '../services/vault';

// Params hold ids and never file names, so the navigation state reveals nothing after a lock.

export type TabParamList = Record<'Vaults' | 'Transfers' | 'Providers' | 'Settings', undefined>;

/** The routes that exist only while their vault is unlocked. */
export type UnlockedParamList = {
  Browser: { vaultId: string; folderId: string | null };
  Search: { vaultId: string };
  Viewer: { vaultId: string; entryId: string };
  FileDetails: { vaultId: string; entryId: string };
  MovePicker: { vaultId: string; entryIds: string[] };
  ReceiveFolder: { vaultId: string };
  MoveToCloud: { vaultId: string };
};

export type RootParamList = UnlockedParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CreateVault: { parentFolder: CloudFolder } | undefined;
  OpenExisting: undefined;
  CloudFolderPicker: { accountId: string } & (
    { purpose: 'create' | 'open' } | { purpose: 'move'; vaultId: string }
  );
  /** `nextRoute` defaults to the Browser. `back` returns to the screen that asked for the unlock. */
  Unlock: { vaultId: string; nextRoute?: 'back' | 'ReceiveFolder' };
  VaultSettings: { vaultId: string };
  ReceiveFiles: undefined;
  About: undefined;
};

export type AppNavigation = NativeStackNavigationProp<RootParamList>;

export type ScreenProps<Name extends keyof RootParamList> = Pick<
  NativeStackScreenProps<RootParamList, Name>,
  'route'
>;

export interface UnlockedScreenProps<Name extends keyof UnlockedParamList> {
  vault: Vault;
  tree: Tree;
  params: UnlockedParamList[Name];
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Shows the Browser or Unlock for `vault`, with only the tabs below it in the stack. */
export function navigateToVault(navigation: AppNavigation, vault: Vault): void {
  if (vault.session.isUnlocked()) return navigateToFolder(navigation, vault, null);
  replaceStack(navigation, [{ name: 'Unlock', params: { vaultId: vault.vaultId } }]);
}

/** Stacks one Browser per ancestor of `folderId`, so that Back always goes up one folder. */
export function navigateToFolder(
  navigation: AppNavigation,
  { vaultId, session }: Vault,
  folderId: string | null,
): void {
  const pathIds = [
    null,
    ...session
      .getTree()
      .pathTo(folderId)
      .map(({ id }) => id),
  ];
  // A stable key keeps a Browser that is already open mounted, with its scroll position.
  replaceStack(
    navigation,
    pathIds.map((id) => ({
      key: `${vaultId}/${id ?? ''}`,
      name: 'Browser',
      params: { vaultId, folderId: id },
    })),
  );
}

export function navigateToEntry(navigation: AppNavigation, vault: Vault, entry: Entry): void {
  if (entry.kind === 'folder') navigateToFolder(navigation, vault, entry.id);
  else navigation.navigate('Viewer', { vaultId: vault.vaultId, entryId: entry.id });
}

function replaceStack(
  navigation: AppNavigation,
  routes: { key?: string; name: keyof RootParamList; params: object }[],
): void {
  navigation.dispatch(({ routes: [tabsRoute] }) =>
    CommonActions.reset({
      index: routes.length,
      routes: [{ key: tabsRoute?.key, name: 'Tabs' }, ...routes],
    }),
  );
}
