import type { LinkingOptions } from '@react-navigation/native';
import { LINK_PREFIX } from '../constants/brand';
import { ROUTES } from './routes';
import type { StackRoutes } from './types';

/** `first` is the screen that Back reaches from a linked one. */
export function linkingFrom(first: 'Welcome' | 'Tabs'): LinkingOptions<StackRoutes> {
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
    config: {
      initialRouteName: first,
      screens: {
        ...Object.fromEntries(paths),
        ...(first === 'Tabs' ? { Tabs: { screens: tabs } } : { Welcome: '' }),
      },
    },
  };
}
