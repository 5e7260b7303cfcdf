import type { RouteTable } from '../../navigation/types';

export const receiptsRoutes = {} satisfies RouteTable;
