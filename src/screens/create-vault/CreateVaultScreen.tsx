import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { CloudDestination } from './CloudDestination';
import { PasswordFields } from './PasswordFields';
import { EMPTY_VAULT_FORM, validateVaultForm } from './form';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Buttons';
import { CardGroup } from '../../components/CardGroup';
import { ListRow } from '../../components/ListRow';
import { Footer, Screen, ScreenTitle, ScrollContent, TopBar } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useLinkedAccounts } from '../../components/sync/AccountChooser';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useOverlay } from '../../hooks/use-overlay';
import { useServices } from '../../hooks/use-services';
import type { VaultRef } from '../../lib/db/schema';
import { LOCATION_LABELS } from '../../lib/labels';
import { PROVIDER_IDS } from '../../lib/providers/provider';
import { navigateToVault, type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { createVault } from '../../services/vaults/create-vault';

const LOCATION_OPTIONS = (['local', ...PROVIDER_IDS] as const).map((value) => ({
  value,
  label: LOCATION_LABELS[value],
}));

export function CreateVaultScreen({ route }: ScreenProps<'CreateVault'>): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const services = useServices();
  const { overlayElement, showOverlay, closeOverlay } = useOverlay();
  const form = useForm({
    mode: 'onChange',
    defaultValues: EMPTY_VAULT_FORM,
    resolver: validateVaultForm,
  });
  const { isValid, isDirty } = form.formState;

  const [location, setLocation] = useState<VaultRef['location']>('local');
  const linkedAccounts = useLinkedAccounts().filter(({ provider }) => provider === location);
  const pickedFolder = route.params?.parentFolder;
  const defaultFolder = linkedAccounts[0]
    ? services.accounts.getRootFolder(linkedAccounts[0].id)
    : null;
  const parentFolder =
    pickedFolder && linkedAccounts.some(({ id }) => id === pickedFolder.accountId)
      ? pickedFolder
      : defaultFolder;

  const [submitForm, isCreating] = useAsyncAction(async () => {
    const { name, password } = form.getValues();
    navigateToVault(navigation, await createVault(services, { name, password, parentFolder }));
  });

  usePreventRemove(isFocused && isDirty && !isCreating, ({ data }) =>
    showOverlay(
      <ConfirmDialog
        title="Discard this vault?"
        message="It has not been created yet."
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => navigation.dispatch(data.action)}
        onClose={closeOverlay}
      />,
    ),
  );

  return (
    <Screen isGrouped>
      <TopBar onBack={() => navigation.goBack()} />
      <ScreenTitle title="Create vault" />
      <ScrollContent>
        <Controller
          control={form.control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              label="Name"
              value={field.value}
              errorMessage={fieldState.error?.message}
              returnKeyType="next"
              onChangeText={field.onChange}
              onSubmitEditing={() => form.setFocus('password')}
            />
          )}
        />
        <SegmentedControl
          label="Location"
          options={LOCATION_OPTIONS}
          value={location}
          onChange={setLocation}
        />
        {location === 'local' ? (
          <Banner
            icon="information-outline"
            tone="accent"
            message="Uninstalling the app erases a local vault. Back it up from its settings."
          />
        ) : (
          <CloudDestination
            key={location}
            providerId={location}
            linkedAccounts={linkedAccounts}
            parentFolder={parentFolder}
          />
        )}
        <PasswordFields form={form} />
        <Controller
          control={form.control}
          name="isAcknowledged"
          render={({ field }) => (
            <CardGroup>
              <ListRow
                role="checkbox"
                title="A lost password cannot be recovered."
                description="I understand, and will keep it safe."
                isChecked={field.value}
                onPress={() => field.onChange(!field.value)}
              />
            </CardGroup>
          )}
        />
      </ScrollContent>
      <Footer>
        <Button
          label={isCreating ? 'Creating…' : 'Create'}
          variant="primary"
          isBusy={isCreating}
          isDisabled={!isValid || (location !== 'local' && !parentFolder)}
          onPress={submitForm}
        />
      </Footer>
      {overlayElement}
    </Screen>
  );
}
