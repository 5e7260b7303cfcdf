import type { RouteTable } from '../../navigation/types';

export const dashboardRoutes = {} satisfies RouteTable;
