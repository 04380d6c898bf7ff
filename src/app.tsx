import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary } from '@/components/status/error-boundary';
import { ToastHost } from '@/components/ui';
import { ConnectionProvider } from '@/contexts/connection-context';
import { CurrentLocationProvider } from '@/contexts/current-location-context';
import { PendingLinkProvider } from '@/contexts/pending-link-context';
import { QueryProvider } from '@/contexts/query-provider';
import { ServicesContext } from '@/contexts/services-context';
import { SessionProvider } from '@/contexts/session-context';
import { fontAssets, useTheme } from '@/design-system';
import { clearStoredQueries } from '@/lib/api/stored-queries';
import { buildRenderReport } from '@/lib/diagnostics/build-report';
import { sendReport } from '@/lib/diagnostics/send-report';
import { AppNavigator } from '@/navigation/app-navigator';
import type { Services } from '@/services/services';

void SplashScreen.preventAutoHideAsync();

function handleRenderError(error: unknown, { transport }: Services): void {
  SplashScreen.hide();
  sendReport(transport, buildRenderReport(error));
  // If cached data caused the error, it would cause it again on every start.
  void clearStoredQueries();
}

/** The whole app. It expects a SafeAreaProvider above it. */
export function App({ services }: { services: Services }): ReactElement | null {
  const { colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ErrorBoundary onError={(error) => handleRenderError(error, services)}>
          <ServicesContext value={services}>
            <ConnectionProvider>
              <PendingLinkProvider>
                <SessionProvider>
                  <QueryProvider>
                    <CurrentLocationProvider>
                      <AppNavigator onReady={SplashScreen.hide} />
                    </CurrentLocationProvider>
                  </QueryProvider>
                </SessionProvider>
              </PendingLinkProvider>
            </ConnectionProvider>
          </ServicesContext>
        </ErrorBoundary>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
