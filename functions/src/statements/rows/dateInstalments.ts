import type { StatementDocument } from '../analyzeDocument';
import type { Entry } from '../tables/entries';
import type { PrintedDate } from '../text/dates';
import { findInstalment, findPlan } from './instalments';
import { createPlausibleDatePredicate, type EntryDates } from './resolveDates';
import type { Row } from './row';

type DatedEntry = Pick<Row, 'instalment'> & { date: Row['date'] | null };

const isSameDay = (date: PrintedDate, day?: number, month?: number | null) =>
  date.day === day && date.month === month;

/**
 * Each entry's date and instalment counter. An instalment takes its charge date, or the period's
 * end where the statement dates only the original purchase.
 */
export function dateInstalments(
  entries: readonly Entry[],
  entryDates: readonly EntryDates[],
  directions: readonly number[],
  { dates, layout, plans, accountType }: StatementDocument,
): DatedEntry[] {
  const isUsual = createPlausibleDatePredicate(dates, 'usual');
  const parsedEntries = entries.map(({ magnitude, cells, date }, index) => {
    const { operation = null, posting = null } = entryDates[index] ?? {};
    const nonInstalmentEntry = { operation, posting, instalment: null, hasPurchaseDate: false };
    if (accountType !== 'credit' || !magnitude || directions[index] !== -1)
      return nonInstalmentEntry;

    const plan = findPlan(magnitude, cells, plans);
    const isOld = !isUsual(operation);
    const instalment = findInstalment(cells, plan, isOld);
    const repeatsDate = !plan && !isOld && isSameDay(date, instalment?.number, instalment?.total);
    if (!instalment || repeatsDate) return nonInstalmentEntry;
    const hasPurchaseDate =
      isOld ||
      (operation ?? '') < (dates.periodStart ?? '') ||
      isSameDay(date, plan?.purchaseDate?.day, plan?.purchaseDate?.month);
    // With no plan, `10/12` on a row of this period may be a branch, so it must not move the date.
    const keepsDate = !plan && !hasPurchaseDate && instalment.number > 1;
    return { operation, posting: keepsDate ? operation : posting, instalment, hasPurchaseDate };
  });

  // If a later instalment prints its purchase date, first instalments are assumed to print it too.
  const keepsPurchaseDates =
    layout?.instalmentsKeepPurchaseDate ??
    parsedEntries.some(
      ({ instalment, hasPurchaseDate }) => hasPurchaseDate && instalment?.number !== 1,
    );
  return parsedEntries.map(({ operation, posting, instalment, hasPurchaseDate }) => {
    if (!instalment || operation === dates.periodEnd) return { date: operation, instalment };
    const periodEnd = keepsPurchaseDates || hasPurchaseDate ? dates.periodEnd : null;
    return { date: posting ?? periodEnd ?? operation, instalment };
  });
}
