import type { RouteTable } from '../../navigation/types';

export const recurringRoutes = {} satisfies RouteTable;
