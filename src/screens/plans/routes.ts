import type { RouteTable } from '../../navigation/types';
import { PlansScreen } from './PlansScreen';

export const plansRoutes = {
  Plans: { screen: () => PlansScreen, path: 'plans' },
} satisfies RouteTable;
