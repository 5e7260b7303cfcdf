import type { StatementDocument } from '../analyzeDocument';
import { buildRows } from '../rows/buildRows';
import { repairAmounts } from '../rows/repairAmounts';
import { listSignings } from '../rows/signs';
import { readEntries, type Entry, type TableReading } from '../tables/entries';
import type { Table } from '../tables/table';
import { generateAdjustments, type CheckedRows } from './adjustments';
import type { Verdict } from './checkRows';
import type { Evidence } from './evidence';

/** One reading of an account's rows, with its check. */
export interface Reconciliation extends CheckedRows {
  tables: readonly Table[];
}

const TABLE_READINGS: TableReading[] = [
  { columns: 'header', amount: 'last', allowsUndatedRows: true },
  { columns: 'header', amount: 'last', allowsUndatedRows: false },
  { columns: 'header', amount: 'first', allowsUndatedRows: true },
  { columns: 'inferred', amount: 'last', allowsUndatedRows: true },
  { columns: 'inferred', amount: 'first', allowsUndatedRows: false },
];

/** Bounds the search on a long statement that no reading reconciles. */
const MAX_ROWS_TRIED = 20_000;

/** A reading must not pass the check by ignoring the balances or the columns that contradict it. */
function discardsColumns(entries: Entry[], likeliestEntries: Entry[]): boolean {
  const hasBalances = (all: Entry[]) => all.some(({ balance }) => balance !== null);
  const hasBothColumns = (all: Entry[]) =>
    [1, -1].every((direction) => all.some((entry) => entry.columnDirection === direction));
  const isComplete = likeliestEntries.every(
    ({ magnitude, balance }) => magnitude !== null || balance === null,
  );
  return (
    isComplete &&
    [hasBalances, hasBothColumns].some((has) => has(likeliestEntries) && !has(entries))
  );
}

function* generateReadings(
  selections: readonly (readonly Table[])[],
  document: StatementDocument,
  evidence: Evidence,
): Generator<Reconciliation> {
  const openings = evidence.openings.length > 0 ? evidence.openings : evidence.printed;
  let triedRowCount = 0;
  const likeliestEntries: Entry[][] = [];
  for (const reading of TABLE_READINGS) {
    for (const [index, tables] of selections.entries()) {
      if (triedRowCount > MAX_ROWS_TRIED && index > 0) break;
      const entries = readEntries(tables, reading);
      likeliestEntries[index] ??= entries;
      if (discardsColumns(entries, likeliestEntries[index])) continue;
      for (const signing of listSignings(entries, document, openings)) {
        if (triedRowCount > MAX_ROWS_TRIED && signing.isFromWording) continue;
        const rows = buildRows(entries, signing, document);
        triedRowCount += rows.length;
        if (entries.some(({ line }) => line.isRecognized)) repairAmounts(rows, evidence);
        if (rows.every(({ cents }) => cents === 0)) continue;
        for (const adjustedRows of generateAdjustments(rows, document, evidence)) {
          yield { ...adjustedRows, tables };
        }
      }
    }
  }
}

/** Higher is better. Readings with no proof tie, so the most likely of them is kept. */
export function rankVerdict({ check, proof }: Verdict): number {
  if (!proof) return 0;
  if (check === 'differs') return 1;
  const strength = { totals: 2, 'unlabelled-balances': 4, 'labelled-balances': 6 }[proof];
  return strength + (check === 'matches' ? 1 : 0);
}

/** The first reading that the labelled balances prove or, failing that, the best supported. */
export function selectBest<Reading extends { verdict: Verdict }>(
  readings: Iterable<Reading>,
): Reading | null {
  let best: Reading | null = null;
  for (const reading of readings) {
    const { verdict } = reading;
    if (verdict.proof === 'labelled-balances' && verdict.check !== 'differs') return reading;
    if (!best || rankVerdict(verdict) > rankVerdict(best.verdict)) best = reading;
  }
  return best;
}

/** Tries the readings of each selection of tables. Null when none of them has a row. */
export function reconcileTables(
  selections: readonly (readonly Table[])[],
  document: StatementDocument,
  evidence: Evidence,
): Reconciliation | null {
  return selectBest(generateReadings(selections, document, evidence));
}
