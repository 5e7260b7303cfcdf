import { accountsRoutes } from '../screens/accounts/routes';
import { adviceRoutes } from '../screens/advice/routes';
import { authRoutes } from '../screens/auth/routes';
import { calendarRoutes } from '../screens/calendar/routes';
import { categoriesRoutes } from '../screens/categories/routes';
import { challengesRoutes } from '../screens/challenges/routes';
import { chatRoutes } from '../screens/chat/routes';
import { dashboardRoutes } from '../screens/dashboard/routes';
import { familyRoutes } from '../screens/family/routes';
import { importsRoutes } from '../screens/imports/routes';
import { legalRoutes } from '../screens/legal/routes';
import { plansRoutes } from '../screens/plans/routes';
import { receiptsRoutes } from '../screens/receipts/routes';
import { recurringRoutes } from '../screens/recurring/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { taxesRoutes } from '../screens/taxes/routes';
import { toolsRoutes } from '../screens/tools/routes';
import { transactionsRoutes } from '../screens/transactions/routes';
import { wealthRoutes } from '../screens/wealth/routes';
import type { RouteTable } from './types';

export const ROUTES: Required<RouteTable> = {
  ...accountsRoutes,
  ...adviceRoutes,
  ...authRoutes,
  ...calendarRoutes,
  ...categoriesRoutes,
  ...challengesRoutes,
  ...chatRoutes,
  ...dashboardRoutes,
  ...familyRoutes,
  ...importsRoutes,
  ...legalRoutes,
  ...plansRoutes,
  ...receiptsRoutes,
  ...recurringRoutes,
  ...settingsRoutes,
  ...taxesRoutes,
  ...toolsRoutes,
  ...transactionsRoutes,
  ...wealthRoutes,
};
