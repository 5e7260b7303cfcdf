import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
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
  const startup = new QueryClient();
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <ErrorBoundary>
              <QueryClientProvider client={startup}>
                <ServicesProvider open={openServices}>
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
      </GestureHandlerRootView>
    );
  };
}
