import type { RouteTable } from '../../navigation/types';

export const authRoutes = {} satisfies RouteTable;
