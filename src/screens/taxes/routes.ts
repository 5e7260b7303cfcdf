import type { RouteTable } from '../../navigation/types';

export const taxesRoutes = {} satisfies RouteTable;
