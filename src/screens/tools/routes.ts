import type { RouteTable } from '../../navigation/types';
import { AffordScreen } from './AffordScreen';
import { LoanScreen } from './LoanScreen';
import { RetirementScreen } from './RetirementScreen';
import { ToolsScreen } from './ToolsScreen';

export const toolsRoutes = {
  Tools: { screen: () => ToolsScreen, path: 'tools' },
  Loan: { screen: () => LoanScreen, path: 'tools/loan' },
  Retirement: { screen: () => RetirementScreen, path: 'tools/retirement' },
  Afford: { screen: () => AffordScreen, path: 'tools/afford' },
} satisfies RouteTable;
