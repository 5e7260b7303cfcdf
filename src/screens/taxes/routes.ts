import type { RouteTable } from '../../navigation/types';
import { TaxesScreen } from './TaxesScreen';

export const taxesRoutes = {
  Taxes: { screen: () => TaxesScreen, path: 'taxes' },
} satisfies RouteTable;
