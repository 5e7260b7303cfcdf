import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { seedGuest } from '../../dev/standIns/seeding';
import { ConfirmDialog, ConfirmProvider } from '../../src/components/overlays/ConfirmProvider';
import { OverlayHost } from '../../src/components/overlays/OverlayHost';
import { ToastProvider } from '../../src/components/overlays/ToastProvider';
import '../../src/i18n';
import { ServicesProvider } from '../../src/services/ServicesProvider';
import { SessionContext } from '../../src/session/useSession';
import { GUEST } from '../../src/storage/localStore';
import { StoreProvider } from '../../src/store/StoreProvider';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { memoryDatabase } from '../support/memoryDatabase';

/** Draws a component for a guest who has saved `changes`, on a real SQLite store. */
export async function renderInApp(element, { changes = [], services = {} } = {}) {
  const database = await memoryDatabase();
  await seedGuest(database, changes);
  render(
    <ThemeProvider>
      <QueryClientProvider client={new QueryClient()}>
        <ServicesProvider
          open={async () => ({ database, media: null, billing: null, ...services })}
        >
          <SessionContext value={{ status: 'guest', uid: null }}>
            <StoreProvider owner={GUEST}>
              <NavigationContainer>
                <ToastProvider>
                  <ConfirmProvider>
                    <OverlayHost>
                      <View testID="opened">{element}</View>
                      <ConfirmDialog />
                    </OverlayHost>
                  </ConfirmProvider>
                </ToastProvider>
              </NavigationContainer>
            </StoreProvider>
          </SessionContext>
        </ServicesProvider>
      </QueryClientProvider>
    </ThemeProvider>,
  );
  await screen.findByTestId('opened', { includeHiddenElements: true }, { timeout: 60_000 });
  return { database };
}
