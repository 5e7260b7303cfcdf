import type { StatementDocument } from '../analyzeDocument';
import { countBy } from '../numbers';
import type { Entry } from '../tables/entries';
import { dateInstalments } from './dateInstalments';
import { createPlausibleDatePredicate, resolveEntryDates } from './resolveDates';
import { createRow, type Row } from './row';
import type { Signing } from './signs';
import { isRefund } from './wording';

function markDateUnverifiable(row: Row): void {
  row.doubt = 'date';
  row.isUnverifiable = true;
}

/** No sum validates a date, so an inherited date or an out-of-order OCR date is flagged. */
function flagUnreadDates(rows: Row[], entries: readonly Entry[]): void {
  const precedesPrevious = rows.map(({ date }, index) => date < (rows[index - 1]?.date ?? ''));
  const isChronological = countBy(precedesPrevious, Boolean) <= rows.length / 10;
  rows.forEach((row, index) => {
    const [entry, previous, next] = [entries[index], rows[index - 1], rows[index + 1]];
    const isBetweenEqualDates =
      previous?.date === next?.date && !entries[index + 1]?.isDateInherited;
    if (entry?.isDateInherited && !isBetweenEqualDates) markDateUnverifiable(row);
    const isOrdered =
      isChronological &&
      row.balance !== null &&
      (entry?.isDateUncertain || entries[index - 1]?.isDateUncertain);
    if (isOrdered && previous && precedesPrevious[index])
      [previous, row].forEach(markDateUnverifiable);
  });
}

/**
 * Two equal amounts that are signed only by their wording can be swapped without changing any sum.
 */
export function flagInterchangeableSigns(rows: Row[]): void {
  const amounts = new Set(rows.map(({ cents }) => cents));
  for (const row of rows) {
    if (row.cents <= 0 || !amounts.has(-row.cents) || isRefund(row)) continue;
    row.doubt = 'amount';
    row.isUnverifiable = true;
  }
}

/** One row for each entry; an entry with no amount gives 0 cents. Empty when nothing dates them. */
export function buildRows(
  entries: readonly Entry[],
  signing: Signing,
  document: StatementDocument,
): Row[] {
  const { dates, layout, accountType } = document;
  const entryDates = resolveEntryDates(entries, dates, layout?.isMonthFirst);
  const isPlausible = createPlausibleDatePredicate(dates, 'widest');
  const isUsual = createPlausibleDatePredicate(dates, 'usual');
  const fallbackDate = dates.periodEnd ?? entryDates.find(({ operation }) => operation)?.operation;
  if (!fallbackDate) return [];

  const datedEntries = dateInstalments(entries, entryDates, signing.directions, document);
  const rows = entries.map((entry, index) => {
    const { cells, balance, line } = entry;
    const cents = (entry.magnitude ?? 0) * (signing.directions[index] ?? 0);
    const { date = null, instalment = null } = datedEntries[index] ?? {};
    const isCardCharge = accountType === 'credit' && cents < 0;

    const row = createRow({ date: date ?? fallbackDate, cents, cells, balance, instalment });
    if (!isPlausible(date)) row.doubt = 'date';
    // An old charge that posts now may be an instalment whose counter wasn't recognised.
    if (row.doubt && (entry.date.year === null || isCardCharge)) row.isUnverifiable = true;
    if (!date || (line.isRecognized && !isUsual(date))) markDateUnverifiable(row);
    // With no period or issue date, the year comes from whichever full date the file prints first.
    if (!dates.periodEnd && !dates.issueDate && entry.date.year === null) row.isUnverifiable = true;
    if (signing.isContradicted) row.isUnverifiable = true;
    return row;
  });
  const doubtful = rows.filter(({ doubt, cents }) => doubt && cents !== 0);
  if (doubtful.length > Math.max(1, rows.length / 10)) doubtful.forEach(markDateUnverifiable);
  flagUnreadDates(rows, entries);
  if (signing.isFromWording)
    flagInterchangeableSigns(rows.filter((_, index) => !entries[index]?.mark));
  return rows;
}
