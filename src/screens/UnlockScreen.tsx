import { type ReactElement, useState } from 'react';

import { Banner } from '../components/Banner';
import { Button, IconButton } from '../components/Buttons';
import { EmptyState } from '../components/EmptyState';
import { Screen, ScrollContent, TopBar } from '../components/Screen';
import { PasswordField } from '../components/TextField';
import { playHaptic } from '../components/haptics';
import { useAsyncAction } from '../hooks/use-async-action';
import { useVault } from '../hooks/use-vault';
import { getErrorMessage, hasErrorKind } from '../lib/errors';
import { navigateToVault, type ScreenProps, useAppNavigation } from '../navigation/routes';

export function UnlockScreen({ route }: ScreenProps<'Unlock'>): ReactElement {
  const { vaultId, nextRoute } = route.params;
  const navigation = useAppNavigation();
  const vault = useVault(vaultId);
  const [password, setPassword] = useState('');
  const [error, setError] = useState<unknown>(null);

  const [unlockVault, isUnlocking] = useAsyncAction(
    async () => {
      setError(null);
      await vault.lockManager.unlockWithPassword(password);
      playHaptic('success');
      if (!navigation.isFocused()) return;
      if (nextRoute === 'back') navigation.goBack();
      else if (nextRoute) navigation.replace(nextRoute, { vaultId });
      else navigateToVault(navigation, vault);
    },
    (unlockError) => {
      playHaptic('error');
      setError(unlockError);
    },
  );

  function handleChange(text: string): void {
    setPassword(text);
    setError(null);
  }

  const isWrongPassword = hasErrorKind(error, 'wrong-password');
  return (
    <Screen isGrouped>
      <TopBar onBack={() => navigation.goBack()}>
        {!nextRoute && (
          <IconButton
            label="Vault settings"
            icon="cog-outline"
            onPress={() => navigation.replace('VaultSettings', { vaultId })}
          />
        )}
      </TopBar>
      <ScrollContent>
        <EmptyState
          title={vault.record.getRef().name}
          message="Enter the password to unlock this vault."
        >
          <PasswordField
            label="Password"
            value={password}
            autoFocus
            returnKeyType="go"
            submitBehavior="submit"
            errorMessage={isWrongPassword ? getErrorMessage(error) : null}
            onChangeText={handleChange}
            onSubmitEditing={() => password !== '' && unlockVault()}
          />
          {error !== null && !isWrongPassword && (
            <Banner icon="alert-circle-outline" tone="error" message={getErrorMessage(error)} />
          )}
          <Button
            label={isUnlocking ? 'Unlocking…' : 'Unlock'}
            variant="primary"
            isBusy={isUnlocking}
            isDisabled={password === ''}
            onPress={unlockVault}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
