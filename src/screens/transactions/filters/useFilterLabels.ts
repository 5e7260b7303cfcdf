import { firstDayOf, lastDayOf, monthOf, type DayRange } from '@alcorte/domain/day';
import type { RowFilter } from '@alcorte/domain/ledger/filter';
import { useTranslation } from 'react-i18next';
import { useCategoryLookup } from '../../../hooks/useCategories';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../hooks/useLedger';
import type { FilterName } from './filterTypes';

function formatNames([firstName, ...otherNames]: string[]): string | undefined {
  return otherNames.length > 0 ? `${firstName} +${otherNames.length}` : firstName;
}

/** Returns the chip label of each active filter, and undefined for each inactive one. */
export function useFilterLabels(filter: RowFilter): Record<FilterName, string | undefined> {
  const { t } = useTranslation('transactions');
  const format = useFormat();
  const accounts = useRecords('accounts');
  const getCategory = useCategoryLookup();
  const { from, to, accountIds = [], categoryIds = [], flow, minAmount, maxAmount } = filter;

  function formatDateRange(range: DayRange) {
    const month = monthOf(range.from);
    const isWholeMonth = range.from === firstDayOf(month) && range.to === lastDayOf(month);
    return isWholeMonth ? format.month(month) : format.range(range);
  }

  function formatBounds(lowerBound?: string, upperBound?: string) {
    if (lowerBound && upperBound) return `${lowerBound} – ${upperBound}`;
    if (lowerBound) return t('filters.since', { value: lowerBound });
    return upperBound && t('filters.until', { value: upperBound });
  }

  return {
    dates:
      from && to
        ? formatDateRange({ from, to })
        : formatBounds(from && format.day(from, 'medium'), to && format.day(to, 'medium')),
    accounts: formatNames(
      accounts.filter(({ id }) => accountIds.includes(id)).map(({ name }) => name),
    ),
    categories: formatNames(categoryIds.map((id) => getCategory(id).name)),
    flow: flow && t(`flows.${flow}`),
    amounts: formatBounds(
      minAmount && format.money(minAmount),
      maxAmount && format.money(maxAmount),
    ),
  };
}
