import type { RouteTable } from '../../navigation/types';
import { WealthScreen } from './WealthScreen';

export const wealthRoutes = {
  Wealth: { screen: () => WealthScreen, path: 'wealth' },
} satisfies RouteTable;
