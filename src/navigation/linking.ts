import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import { LINK_PREFIX } from '../constants/brand';
import { ROUTES } from './routes';
import type { StackRoutes } from './types';

/** `rootRoute` is the screen that Back reaches from a linked one. */
export function createLinking(rootRoute: 'Welcome' | 'Tabs'): LinkingOptions<StackRoutes> {
  const paths = Object.entries(ROUTES).flatMap(([name, { path }]) =>
    path ? [[name, path] as const] : [],
  );
  const tabs = {
    Home: '',
    Transactions: 'transactions',
    Budgets: 'budgets',
    Accounts: 'accounts',
    More: 'more',
  };
  return {
    prefixes: [LINK_PREFIX],
    // The default drops the launch link after 150 ms, which a slow start can exceed.
    getInitialURL: getLinkingURL,
    config: {
      initialRouteName: rootRoute,
      screens: {
        ...Object.fromEntries(paths),
        ...(rootRoute === 'Tabs' ? { Tabs: { screens: tabs } } : { Welcome: '' }),
      },
    },
  };
}
