import type { Transaction } from '../entities/transaction';
import type { Books } from '../ledger/totals';
import { groupBy } from '../lists';
import { detectSeries, type Series } from './series';

type Rows = readonly Transaction[];

const haveSameRows = (a: Rows, b: Rows = []) =>
  a === b || (a.length === b.length && a.every((row, index) => row === b[index]));

const haveSameGroups = (a: Rows[], b: Rows[]) =>
  a.length === b.length && a.every((rows, index) => haveSameRows(rows, b[index]));

/**
 * Wraps `detectSeries` for the UI thread. The generator yields after each month and each merchant,
 * may be abandoned at any yield, and recomputes only the merchants whose rows changed.
 */
export function createIncrementalDetector(books: Books) {
  const monthIndexes = new WeakMap<Rows, Map<string, Rows>>();
  const cache = new Map<string, { groups: Rows[]; series: Series[] }>();

  function indexMonth(monthRows: Rows): Map<string, Rows> {
    const index = monthIndexes.get(monthRows) ?? groupBy(monthRows, (row) => row.merchantKey);
    monthIndexes.set(monthRows, index);
    return index;
  }

  return function* detectIncrementally(rowsByMonth: readonly Rows[]): Generator<void, Series[]> {
    const groupsByMerchant = new Map<string, Rows[]>();
    for (const monthRows of rowsByMonth) {
      indexMonth(monthRows).forEach((rows, merchantKey) => {
        const groups = groupsByMerchant.get(merchantKey);
        if (groups) groups.push(rows);
        else groupsByMerchant.set(merchantKey, [rows]);
      });
      yield;
    }

    const allSeries: Series[] = [];
    for (const [merchantKey, groups] of groupsByMerchant) {
      let entry = cache.get(merchantKey);
      if (!entry || !haveSameGroups(entry.groups, groups)) {
        entry = { groups, series: detectSeries(groups.flat(), books) };
        cache.set(merchantKey, entry);
        yield;
      }
      allSeries.push(...entry.series);
    }
    return allSeries;
  };
}
