import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { Icon, type IconName } from '../components/Icon';
import { playHaptic } from '../components/haptics';
import { ProvidersScreen } from '../screens/ProvidersScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TransfersScreen } from '../screens/transfers/TransfersScreen';
import { VaultListScreen } from '../screens/vault-list/VaultListScreen';
import { RADIUS, SPACING, useAppTheme } from '../theme';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Vaults: 'shield-lock-outline',
  Transfers: 'swap-vertical',
  Providers: 'cloud-outline',
  Settings: 'cog-outline',
};

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <NavigationBar {...props} />}
      screenLayout={({ route, children }) => (
        <SelectedTabOnly routeKey={route.key}>{children}</SelectedTabOnly>
      )}
    >
      <Tab.Screen name="Vaults" component={VaultListScreen} />
      <Tab.Screen name="Transfers" component={TransfersScreen} />
      <Tab.Screen name="Providers" component={ProvidersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** Unmounts a tab that is not selected, so it does no work for updates that nobody can see. */
function SelectedTabOnly({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactElement;
}): ReactElement | null {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return isSelected ? children : null;
}

/** The Material 3 navigation bar. */
function NavigationBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.card,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {state.routes.map(({ name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.onSurface : colors.onSurfaceVariant;
        const selectTab = (): void => {
          playHaptic('light');
          navigation.navigate(name);
        };
        return (
          <TouchableRipple
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <>
              <View
                style={[
                  styles.indicator,
                  isSelected && { backgroundColor: colors.primaryContainer },
                ]}
              >
                <Icon
                  name={TAB_ICONS[name as keyof TabParamList]}
                  color={isSelected ? colors.primary : color}
                />
              </View>
              <Text
                variant="labelMedium"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={{ color }}
              >
                {name}
              </Text>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, maxWidth: 180, alignItems: 'center', gap: SPACING.xs, paddingVertical: 10 },
  indicator: {
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
