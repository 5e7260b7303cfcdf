import type { RouteTable } from '../../navigation/types';

export const challengesRoutes = {} satisfies RouteTable;
