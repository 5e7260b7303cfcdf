import { monthNumberOf, yearOf } from '@alcorte/domain/day';
import { isLikelyDeductible } from '@alcorte/domain/planning/deductions';
import { buildTaxReport } from '@alcorte/domain/planning/taxReport';
import { useMemo, useState } from 'react';
import { useRecords } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store';
import { selectMonths } from '../../store/selectors';

/** The annual return for the previous year is filed in April. */
const FILING_MONTH = 4;

/** The selected year with its report and the rows to suggest for marking. */
export function useTaxYear() {
  const today = useToday();
  const accounts = useRecords('accounts');
  const months = useAppSelector(selectMonths);
  const rowsByMonth = useAppSelector((state) => state.ledger.months);
  const [selectedYear, selectYear] = useState<number | null>(null);

  const currentYear = yearOf(today);
  const years = [...new Set([currentYear, ...months.map(yearOf)])].sort((a, b) => b - a);
  const isFilingSeason = monthNumberOf(today) <= FILING_MONTH && years.includes(currentYear - 1);
  const year = selectedYear ?? (isFilingSeason ? currentYear - 1 : currentYear);

  const { report, suggestions } = useMemo(() => {
    const rows = months
      .filter((month) => yearOf(month) === year)
      .flatMap((month) => rowsByMonth[month] ?? []);
    return { report: buildTaxReport(rows, accounts), suggestions: rows.filter(isLikelyDeductible) };
  }, [months, rowsByMonth, year, accounts]);

  return { years, year, selectYear, report, suggestions };
}
