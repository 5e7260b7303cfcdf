import type { StatementDocument } from '../analyzeDocument';
import { countBy } from '../numbers';
import type { Entry } from '../tables/entries';
import { dateInstalments } from './dateInstalments';
import { createPlausibilityTest, resolveEntryDates } from './resolveDates';
import { createRow, type Row } from './row';
import type { Signing } from './signs';
import { isRefund } from './wording';

function markDateGuess(row: Row): void {
  row.doubt = 'date';
  row.isGuess = true;
}

/** No sum checks a date, so one that was borrowed or that OCR read out of order is a guess. */
function flagUnreadDates(rows: Row[], entries: readonly Entry[]): void {
  const precedesPrevious = rows.map(({ date }, index) => date < (rows[index - 1]?.date ?? ''));
  const isChronological = countBy(precedesPrevious, Boolean) <= rows.length / 10;
  rows.forEach((row, index) => {
    const [entry, previous, next] = [entries[index], rows[index - 1], rows[index + 1]];
    const isBetweenEqualDates =
      previous?.date === next?.date && !entries[index + 1]?.isDateBorrowed;
    if (entry?.isDateBorrowed && !isBetweenEqualDates) markDateGuess(row);
    const isOrdered =
      isChronological &&
      row.balance !== null &&
      (entry?.isDateUncertain || entries[index - 1]?.isDateUncertain);
    if (isOrdered && previous && precedesPrevious[index]) [previous, row].forEach(markDateGuess);
  });
}

/** Sums can't tell which of two equal amounts is the money in when only wording signs them. */
export function flagInterchangeableSigns(rows: Row[]): void {
  const amounts = new Set(rows.map(({ cents }) => cents));
  for (const row of rows) {
    if (row.cents <= 0 || !amounts.has(-row.cents) || isRefund(row)) continue;
    row.doubt = 'amount';
    row.isGuess = true;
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
  const isPlausible = createPlausibilityTest(dates, 'widest');
  const isUsual = createPlausibilityTest(dates, 'usual');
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
    if (row.doubt && (entry.date.year === null || isCardCharge)) row.isGuess = true;
    if (!date || (line.isRecognized && !isUsual(date))) markDateGuess(row);
    // With no period or issue date, the year comes from whichever full date the file prints first.
    if (!dates.periodEnd && !dates.issueDate && entry.date.year === null) row.isGuess = true;
    if (signing.isContradicted) row.isGuess = true;
    return row;
  });
  const doubtful = rows.filter(({ doubt, cents }) => doubt && cents !== 0);
  if (doubtful.length > Math.max(1, rows.length / 10)) doubtful.forEach(markDateGuess);
  flagUnreadDates(rows, entries);
  if (signing.isFromWording)
    flagInterchangeableSigns(rows.filter((_, index) => !entries[index]?.mark));
  return rows;
}
