import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState, type ComponentType } from 'react';
import { screensEnabled } from 'react-native-screens';
import { BackgroundWork } from '../background/BackgroundWork';
import { ConfirmDialog, ConfirmProvider } from '../components/overlays/ConfirmProvider';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { ToastProvider } from '../components/overlays/ToastProvider';
import { APP_NAME } from '../constants/brand';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { useSession } from '../session/useSession';
import { useColors } from '../theme';
import { createLinking } from './linking';
import { ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from './types';

const Stack = createStackNavigator<StackRoutes>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // Without `flex`, a card grows with its list and the list mounts every row.
  cardStyle: { flex: 1 },
  // Without native screens, a detached list measures its rows as zero and also mounts them all.
  detachPreviousScreen: screensEnabled(),
};

export function RootNavigator() {
  const { status, isLaunchSession } = useSession();
  const rootRoute = status === 'new' ? 'Welcome' : 'Tabs';
  const { ground } = useColors();
  const [ready, setReady] = useState(false);
  const linking = useMemo(() => createLinking(rootRoute), [rootRoute]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      // The link that launched the app must not open again for the next user.
      initialState={isLaunchSession ? undefined : { routes: [{ name: rootRoute }] }}
      documentTitle={{ formatter: () => APP_NAME }}
      onReady={() => setReady(true)}
    >
      <ToastProvider>
        <ConfirmProvider>
          <OverlayHost>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
              {rootRoute === 'Welcome' ? (
                <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
              ) : (
                <Stack.Screen name="Tabs" component={TabNavigator} />
              )}
              {Object.entries(ROUTES).map(([name, { screen }]) => (
                <Stack.Screen
                  key={name}
                  name={name as keyof StackRoutes}
                  getComponent={screen as () => ComponentType}
                />
              ))}
            </Stack.Navigator>
            <ConfirmDialog />
            {ready && <BackgroundWork />}
          </OverlayHost>
        </ConfirmProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
