import { suggestedLimits, SUGGESTION_MONTHS, type SuggestedLimit } from '@alcorte/domain/budgets/planning';
import type { Month } from '@alcorte/domain/day';
import { HOME_CURRENCY } from '@alcorte/domain/money';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useCompleteMonths } from '../../hooks/useCompleteMonths';
import { useAppSelector } from '../../store';
import { selectTotals } from '../../store/selectors';

/** `months` are the complete months that were averaged, oldest first. */
export function useSuggestedLimits(): { months: Month[]; limits: SuggestedLimit[] } {
  const months = useCompleteMonths().slice(0, SUGGESTION_MONTHS).reverse();
  const monthlyTotals = useAppSelector(
    (state) => months.map((month) => selectTotals(state, month, HOME_CURRENCY)),
    shallowEqual,
  );
  const limits = useMemo(() => suggestedLimits(monthlyTotals), [monthlyTotals]);
  return { months, limits };
}
