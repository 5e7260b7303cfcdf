import type { RouteTable } from '../../navigation/types';
import { AccountScreen } from './AccountScreen';

export const accountsRoutes = {
  Account: { screen: () => AccountScreen, path: 'accounts/:accountId' },
} satisfies RouteTable;
