import type { RouteTable } from '../../navigation/types';
import { RecurringScreen } from './RecurringScreen';

export const recurringRoutes = {
  Recurring: { screen: () => RecurringScreen, path: 'recurring' },
} satisfies RouteTable;
