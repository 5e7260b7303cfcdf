import type { RouteTable } from '../../navigation/types';

export const wealthRoutes = {} satisfies RouteTable;
