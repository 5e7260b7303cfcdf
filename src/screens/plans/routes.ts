import type { RouteTable } from '../../navigation/types';

export const plansRoutes = {} satisfies RouteTable;
