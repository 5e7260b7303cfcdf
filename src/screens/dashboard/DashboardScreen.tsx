import { currenciesOf } from '@alcorte/domain/ledger/listing';
import { HOME_CURRENCY } from '@alcorte/domain/money';
import { useState } from 'react';
import { MonthStepper } from '../../components/MonthStepper';
import { SignUpPrompt } from '../../components/plans/SignUpPrompt';
import { Screen } from '../../components/Screen';
import { LoadingState } from '../../components/States';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { APP_NAME } from '../../constants/brand';
import { useRecords } from '../../hooks/useLedger';
import { useShownMonth } from '../../hooks/useShownMonth';
import { useInitialSyncComplete } from '../../hooks/useSyncStatus';
import { BudgetWarnings } from '../budgets/BudgetWarnings';
import { UpcomingPayments } from '../calendar/UpcomingPayments';
import { UnfinishedReviews } from '../imports/UnfinishedReviews';
import { AddMenu } from '../transactions/AddMenu';
import { TransactionSheet } from '../transactions/TransactionSheet';
import { BalanceCard } from './BalanceCard';
import { CurrencyCard } from './CurrencyCard';
import { DebtOnlyNotice } from './DebtOnlyNotice';
import { FirstSteps } from './FirstSteps';
import { TopCategories } from './TopCategories';
import { UntrackedCard } from './UntrackedCard';

export function DashboardScreen() {
  const [month, setMonth] = useShownMonth();
  const [isAdding, setIsAdding] = useState(false);
  const accounts = useRecords('accounts');
  const isSynced = useInitialSyncComplete();
  const hasAccounts = accounts.length > 0;
  const otherCurrencies = currenciesOf(
    accounts.filter(({ archived, currency }) => !archived && currency !== HOME_CURRENCY),
  );

  return (
    <Screen
      title={hasAccounts ? <MonthStepper month={month} onChange={setMonth} /> : APP_NAME}
      floating={<AddMenu />}
    >
      <SyncIndicator />
      <UnfinishedReviews />
      {!hasAccounts && !isSynced && <LoadingState />}
      {!hasAccounts && isSynced && <FirstSteps onAddByHand={() => setIsAdding(true)} />}
      {hasAccounts && (
        <>
          <BalanceCard month={month} />
          <TopCategories month={month} />
          <BudgetWarnings month={month} />
          <UntrackedCard month={month} />
          <DebtOnlyNotice />
          <UpcomingPayments />
          {otherCurrencies.map((currency) => (
            <CurrencyCard key={currency} month={month} currency={currency} />
          ))}
          <SignUpPrompt />
        </>
      )}
      {isAdding && <TransactionSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
