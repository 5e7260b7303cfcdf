import type { RowFilter } from '@alcorte/domain/ledger/filter';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

export type TabRoutes = Record<'Home' | 'Transactions' | 'Accounts' | 'More', undefined> & {
  Budgets: { month?: string } | undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Auth: undefined;
  ResetPassword: { email?: string } | undefined;
  ChangePassword: undefined;

  Upload: { accountId?: string } | undefined;
  Review: { importId: string };
  Imports: undefined;
  Receipt: undefined;

  /** The rows behind a figure. */
  Rows: { title: string; filter: RowFilter };
  Spending: undefined;
  Account: { accountId: string };
  Categories: undefined;

  Recurring: undefined;
  Calendar: undefined;
  Insights: { insightId?: string } | undefined;
  Chat: undefined;

  Tools: undefined;
  Loan: undefined;
  Retirement: undefined;
  Afford: undefined;
  Wealth: undefined;
  Taxes: undefined;

  Family: undefined;
  Challenges: undefined;
  Challenge: { challengeId: string };

  Plans: undefined;
  Settings: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

/** A directory's screens. `screen` is a function so that its code loads when it is first opened. */
export type RouteTable = {
  [Name in Exclude<keyof StackRoutes, 'Welcome' | 'Tabs'>]?: {
    screen: () => ComponentType<ScreenProps<Name>>;
    path?: string;
  };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type its hooks
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
