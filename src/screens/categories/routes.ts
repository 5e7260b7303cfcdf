import type { RouteTable } from '../../navigation/types';

export const categoriesRoutes = {} satisfies RouteTable;
