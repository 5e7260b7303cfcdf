import type { StatementDocument } from '../analyzeDocument';
import { sumBy, type Cents } from '../numbers';
import { getBalanceFactor } from '../summary/account';
import { listValues, type Figure, type FigureName } from '../summary/figures';
import type { Table } from '../tables/table';
import { isAfter } from '../text/line';

/** What the statement prints that its rows can be checked against. Lists are most likely first. */
export interface Evidence {
  /** See `getBalanceFactor`. */
  factor: number;
  openings: Cents[];
  closings: Cents[];
  inflowTotals: Cents[];
  outflowTotals: Cents[];
  rowCount: number | null;
  /** Every amount before the first row or after the last, whatever its label, in printed order. */
  printed: Cents[];
}

const ROW_COUNT = /total (?:de )?movimientos (?:cargos|abonos)\s(\d+)$/;
/** Both balances and both totals. A page's subtotals are fewer. */
const MIN_SUMMARY_FIGURES = 4;
const MAX_SHARE_AFTER_SUMMARY = 0.25;
const UNIVERSAL_CHARGES: FigureName[] = [
  'regularCharges',
  'instalmentCapital',
  'interest',
  'fees',
  'tax',
];

/** The universal summary's own sum. It prints 0 as the result when the card is overpaid. */
function computeUniversalClosing(figures: readonly Figure[]): Cents[] {
  const getValue = (name: FigureName) => listValues(figures, name)[0] ?? NaN;
  const closing =
    getValue('opening') + sumBy(UNIVERSAL_CHARGES, getValue) - Math.abs(getValue('payments'));
  return Number.isNaN(closing) ? [] : [closing];
}

/** Only each label's first value: simulations and reward programmes reuse the labels. */
function listCardClosings(figures: readonly Figure[]): Cents[] {
  const computedClosing = computeUniversalClosing(figures);
  if (figures.some(({ cents }) => Math.abs(cents) === Math.abs(computedClosing[0] ?? NaN)))
    return computedClosing;
  const names: FigureName[] = ['closing', 'noInterestPayment', 'amountDue'];
  return [
    ...names.flatMap((name) => listValues(figures, name).slice(0, 1)),
    ...computedClosing.filter((cents) => cents < 0),
  ];
}

/** The figures after the last table, or from a summary that only a short table follows. */
function findTrailingFigures(figures: readonly Figure[], tables: readonly Table[]): Figure[] {
  const lineCount = sumBy(tables, ({ body }) => body.length);
  let remainingCount = lineCount;
  let trailing: Figure[] = [];
  for (const [index, { body }] of tables.entries()) {
    remainingCount -= body.length;
    if (remainingCount > lineCount * MAX_SHARE_AFTER_SUMMARY) continue;
    const [lastRow, nextRow] = [body.at(-1)?.line, tables[index + 1]?.body[0]?.line];
    trailing = figures.filter(({ line }) => lastRow && isAfter(line, lastRow));
    const figuresBeforeNextRow = trailing.filter(({ line }) => nextRow && isAfter(nextRow, line));
    if (new Set(figuresBeforeNextRow.map(({ cents }) => cents)).size >= MIN_SUMMARY_FIGURES) break;
  }
  return trailing;
}

/** `tables` are the account's. Figures between its rows are subtotals, which prove nothing. */
export function collectEvidence(document: StatementDocument, tables: readonly Table[]): Evidence {
  const { figures, accountType, summaryLines } = document;
  const firstRow = tables[0]?.body[0]?.line;
  const leadingFigures = figures.filter(({ line }) => !firstRow || !isAfter(line, firstRow));
  const trailingFigures = findTrailingFigures(figures, tables);
  const listValuesPreferringCover = (list: (section: Figure[]) => Cents[]) => {
    const values = list(leadingFigures);
    return [...new Set(values.length > 0 ? values : list(trailingFigures))];
  };

  const openings = listValuesPreferringCover((section) => listValues(section, 'opening'));
  const closings = listValuesPreferringCover((section) =>
    accountType === 'credit' ? listCardClosings(section) : listValues(section, 'closing'),
  );
  // "Saldo al <date>" can name either balance: the opening one is printed first.
  const datedBalances = listValues([...leadingFigures, ...trailingFigures], 'datedBalance');
  if (openings.length === 0 && datedBalances.length + closings.length > 1) {
    openings.push(...datedBalances.splice(0, 1));
  }
  const rowCounts = summaryLines.flatMap(({ folded }) => ROW_COUNT.exec(folded)?.[1] ?? []);
  return {
    factor: getBalanceFactor(accountType),
    openings,
    closings: [...closings, ...datedBalances],
    inflowTotals: listValuesPreferringCover((section) => listValues(section, 'inflowTotal')).map(
      Math.abs,
    ),
    outflowTotals: listValuesPreferringCover((section) => listValues(section, 'outflowTotal')).map(
      Math.abs,
    ),
    rowCount: rowCounts.length >= 2 ? sumBy(rowCounts.slice(0, 2), Number) : null,
    printed: [...leadingFigures, ...trailingFigures].map(({ cents }) => cents),
  };
}
