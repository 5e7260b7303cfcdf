import type { RouteTable } from '../../navigation/types';
import { RowsScreen } from './RowsScreen';

export const transactionsRoutes = { Rows: { screen: () => RowsScreen } } satisfies RouteTable;
