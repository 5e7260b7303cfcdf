import type { RouteTable } from '../../navigation/types';

export const legalRoutes = {} satisfies RouteTable;
