import type { Month } from '@alcorte/domain/day';
import { currenciesOf } from '@alcorte/domain/ledger/listing';
import { HOME_CURRENCY, isPositive } from '@alcorte/domain/money';
import { useAppSelector } from '../../store';
import { selectTotals } from '../../store/selectors';

/** The currency to chart for `month`: pesos, unless only another currency has spending. */
export function useSpendingCurrency(month: Month): string {
  return useAppSelector(
    (state) =>
      currenciesOf(state.records.accounts).find((currency) =>
        isPositive(selectTotals(state, month, currency).spending),
      ) ?? HOME_CURRENCY,
  );
}
