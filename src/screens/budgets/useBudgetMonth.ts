import { monthOf, type Month } from '@alcorte/domain/day';
import { useState } from 'react';
import { useRecords } from '../../hooks/useLedger';
import { useShownMonth } from '../../hooks/useShownMonth';
import { useToday } from '../../hooks/useToday';

/**
 * Returns the dashboard's month. A past month with no budgets is replaced by the current one,
 * unless the user selected it on this tab, because a budget added to it could never alert.
 */
export function useBudgetMonth(): [Month, (month: Month) => void] {
  const [shownMonth, setShownMonth] = useShownMonth();
  const [selectedMonth, setSelectedMonth] = useState<Month | null>(null);
  const currentMonth = monthOf(useToday());
  const hasBudgets = [...useRecords('budgets'), ...useRecords('sharedBudgets')].some(
    ({ month }) => month === shownMonth,
  );

  function selectMonth(month: Month) {
    setSelectedMonth(month);
    setShownMonth(month);
  }

  const keepsShownMonth = shownMonth >= currentMonth || hasBudgets || shownMonth === selectedMonth;
  return [keepsShownMonth ? shownMonth : currentMonth, selectMonth];
}
