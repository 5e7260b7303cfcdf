import type { RouteTable } from '../../navigation/types';

export const transactionsRoutes = {} satisfies RouteTable;
