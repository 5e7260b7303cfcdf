import type { RouteTable } from '../../navigation/types';
import { InsightsScreen } from './InsightsScreen';

export const adviceRoutes = {
  Insights: { screen: () => InsightsScreen, path: 'insights' },
} satisfies RouteTable;
