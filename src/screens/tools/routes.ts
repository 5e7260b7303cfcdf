import type { RouteTable } from '../../navigation/types';

export const toolsRoutes = {} satisfies RouteTable;
