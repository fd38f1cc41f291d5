import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CardGroup } from '../components/CardGroup';
import { LinkRow, ListRow } from '../components/ListRow';
import { Screen, ScreenTitle, ScrollContent } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { SwitchRow } from '../components/SwitchRow';
import { MonoText } from '../components/Typography';
import { useAsyncAction } from '../hooks/use-async-action';
import { useAsyncValue } from '../hooks/use-async-value';
import { useServices } from '../hooks/use-services';
import { useUpdateSettings } from '../hooks/use-update-settings';
import { formatSize } from '../lib/labels';
import { useAppNavigation } from '../navigation/routes';
import { AUTO_LOCK_MINUTES } from '../services/settings';
import { measureStorageUsage } from '../services/storage-usage';
import { SPACING } from '../theme';

const AUTO_LOCK_OPTIONS = AUTO_LOCK_MINUTES.map((value: number) => ({
  value,
  label: `${value} min`,
}));

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const services = useServices();
  const { autoLockMinutes, wifiOnly } = useStore(services.settings.store);
  const updateSettings = useUpdateSettings();
  const { value: usage, reloadValue } = useAsyncValue(
    useCallback((signal) => measureStorageUsage(services, signal), [services]),
  );

  const [clearCache] = useAsyncAction(async () => {
    await services.vaults.clearCaches();
    reloadValue();
    services.notifications.showToast('success', 'Cache cleared.');
  });

  return (
    <Screen isTab isGrouped>
      <ScreenTitle isTab title="Settings" />
      <ScrollContent>
        <CardGroup title="Security">
          <View>
            <ListRow
              icon="timer-lock-outline"
              tone="accent"
              title="Auto-lock"
              description="Locks all vaults after this long in the background."
            />
            <View style={styles.options}>
              <SegmentedControl
                label="Auto-lock"
                options={AUTO_LOCK_OPTIONS}
                value={autoLockMinutes}
                onChange={(minutes) => updateSettings({ autoLockMinutes: minutes })}
              />
            </View>
          </View>
        </CardGroup>
        <CardGroup title="Sync and storage">
          <SwitchRow
            icon="wifi"
            title="Sync on Wi-Fi only"
            description="Transfers wait while you are on mobile data."
            isOn={wifiOnly}
            onChange={(isOn) => updateSettings({ wifiOnly: isOn })}
          />
          <ListRow
            icon="pin-outline"
            title="Offline files"
            description="Kept offline, or waiting to upload."
            accessory={<MonoText>{usage ? formatSize(usage.offlineBytes) : '…'}</MonoText>}
          />
          <ListRow
            icon="broom"
            title="Clear cache"
            description="Removes temporary copies. No file is lost."
            accessory={<MonoText>{usage ? formatSize(usage.cacheBytes) : '…'}</MonoText>}
            onPress={clearCache}
          />
        </CardGroup>
        <CardGroup>
          <LinkRow
            icon="information-outline"
            title="About"
            onPress={() => navigation.navigate('About')}
          />
        </CardGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { padding: SPACING.gutter, paddingTop: SPACING.xs },
});
