import {
  suggestedLimits,
  SUGGESTION_MONTHS,
  type SuggestedLimit,
} from '@alcorte/domain/budgets/planning';
import type { Month } from '@alcorte/domain/day';
import { useMemo } from 'react';
import { useCompleteMonthTotals } from '../../hooks/useCompleteMonths';

/** `months` are the complete months that were averaged, oldest first. */
export function useSuggestedLimits(): { months: Month[]; limits: SuggestedLimit[] } {
  const monthlyTotals = useCompleteMonthTotals(SUGGESTION_MONTHS);
  return useMemo(
    () => ({
      months: monthlyTotals.map(({ month }) => month).sort(),
      limits: suggestedLimits(monthlyTotals),
    }),
    [monthlyTotals],
  );
}
