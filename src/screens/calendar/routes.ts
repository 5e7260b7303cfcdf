import type { RouteTable } from '../../navigation/types';
import { CalendarScreen } from './CalendarScreen';

export const calendarRoutes = {
  Calendar: { screen: () => CalendarScreen, path: 'calendar' },
} satisfies RouteTable;
