import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PAPER_SETTINGS } from './components/Icon';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { PrivacyOverlay } from './components/app/PrivacyOverlay';
import { ReportDialog } from './components/app/ReportDialog';
import { ServicesProvider } from './components/app/ServicesProvider';
import { ToastHost } from './components/app/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform';
import { darkTheme, lightTheme } from './theme';

export function App({ platform }: { platform: Platform }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useFonts({ JetBrainsMono_400Regular, ...MaterialCommunityIcons.font });

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <StatusBar style="auto" />
          <ServicesProvider platform={platform}>
            <ErrorBoundary>
              {/* Dialogs and sheets render in this host, so the privacy overlay covers them too. */}
              <Portal.Host>
                <RootNavigator />
                <ReportDialog />
              </Portal.Host>
              <ToastHost />
            </ErrorBoundary>
            <PrivacyOverlay />
          </ServicesProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
