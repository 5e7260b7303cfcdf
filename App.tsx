import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppLock } from './src/screens/settings/AppLock';
import type { Services } from './src/services';
import { ServicesProvider } from './src/services/ServicesProvider';
import { SessionProvider } from './src/session/SessionProvider';
import { ThemeProvider } from './src/theme/ThemeProvider';

/** The entry point decides which services the app runs on. */
export function createApp(openServices: () => Promise<Services>) {
  // ThemeProvider hides the splash screen once the fonts have loaded.
  void preventAutoHideAsync();

  // Firebase can be initialized only once, and App remounts when Android recreates its activity.
  let services: Services | undefined;
  const getServices = async () => (services ??= await openServices());

  return function App() {
    const [startupClient] = useState(() => new QueryClient());
    return (
      <GestureHandlerRootView>
        {/* The only KeyboardAvoidingView: one that mounts over an open keyboard ignores it. */}
        <KeyboardAvoidingView behavior="padding" style={styles.window}>
          <SafeAreaProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <QueryClientProvider client={startupClient}>
                  <ServicesProvider open={getServices}>
                    <AppLock>
                      <SessionProvider>
                        <RootNavigator />
                      </SessionProvider>
                    </AppLock>
                  </ServicesProvider>
                </QueryClientProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({ window: { flex: 1 } });
