import { rangeOfMonth, type Month } from '@alcorte/domain/day';
import { listStatementCoverage } from '@alcorte/domain/ledger/statementCoverage';
import { groupBy } from '@alcorte/domain/lists';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useMonthRows, useRecords } from '../../hooks/useLedger';
import { useAppSelector } from '../../store';
import { selectDataThrough } from '../../store/selectors';

/**
 * Names the accounts whose statements leave days of `month` uncovered, or returns null. Days after
 * the ledger's last day with data are ignored, because that day is stated separately.
 */
export function useStatementGapText(month: Month): string | null {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const sources = { accounts: useRecords('accounts'), imports: useRecords('imports') };
  const lastDataDay = useAppSelector(selectDataThrough) ?? '';
  const gaps = listStatementCoverage(sources, useMonthRows(month), rangeOfMonth(month)).flatMap(
    ({ account: { name }, gap }) => {
      if (!gap || gap.from > lastDataDay) return [];
      const to = gap.to < lastDataDay ? gap.to : lastDataDay;
      return [{ name, period: format.range({ from: gap.from, to }) }];
    },
  );
  if (gaps.length === 0) return null;
  const entries = [...groupBy(gaps, ({ period }) => period)].map(
    ([period, group]) => `${group.map(({ name }) => name).join(', ')} (${period})`,
  );
  return t('statementGaps', { accounts: entries.join('; ') });
}
