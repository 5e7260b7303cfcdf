import type { RouteTable } from '../../navigation/types';
import { SpendingScreen } from './SpendingScreen';

export const dashboardRoutes = {
  Spending: { screen: () => SpendingScreen, path: 'spending' },
} satisfies RouteTable;
