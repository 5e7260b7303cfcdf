import type { RouteTable } from '../../navigation/types';

export const familyRoutes = {} satisfies RouteTable;
