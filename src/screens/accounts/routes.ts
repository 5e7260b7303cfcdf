import type { RouteTable } from '../../navigation/types';

export const accountsRoutes = {} satisfies RouteTable;
