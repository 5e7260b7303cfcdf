import type { RouteTable } from '../../navigation/types';

export const importsRoutes = {} satisfies RouteTable;
