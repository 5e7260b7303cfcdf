import type { RouteTable } from '../../navigation/types';

export const adviceRoutes = {} satisfies RouteTable;
