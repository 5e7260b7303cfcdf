import type { Day } from '@alcorte/domain/day';
import { fold } from '@alcorte/domain/text';
import type { StatementDocument } from '../analyzeDocument';
import type { AccountType } from '../summary/account';
import { filterFigures, getLabelText, listValues, type FigureName } from '../summary/figures';
import type { Plan } from '../tables/plans';
import type { Direction } from '../tables/table';
import { findPlan } from './instalments';
import { createRow, sumIncluded, type Row } from './row';

interface SummaryItem {
  name: FigureName;
  direction: Direction;
  /** Matches the rows that already account for the figure. */
  wording: RegExp;
}

const FEES: SummaryItem = {
  name: 'fees',
  direction: -1,
  wording: /^(?!.*\biva\b).*(comision|anualidad|penalizacion)/,
};
const TAX: SummaryItem = { name: 'tax', direction: -1, wording: /\bi\.?v\.?a\b(?! ?:)/ };

const SUMMARY_ITEMS: Record<AccountType, SummaryItem[]> = {
  credit: [
    { name: 'interest', direction: -1, wording: /^(?!.*(\biva\b|meses)).*interes/ },
    FEES,
    TAX,
  ],
  debit: [
    { name: 'yield', direction: 1, wording: /interes|rendimiento|ganancia/ },
    { name: 'withholding', direction: -1, wording: /\bi\.?s\.?r\b/ },
    FEES,
    TAX,
  ],
};

/** Ordinary and late interest, or two kinds of fee. More would make a match by chance likelier. */
const MAX_FIGURES_PER_ITEM = 2;

/** The instalments that no row bills: as printed, or without the interest that the summary holds. */
function listPlanRows(rows: readonly Row[], plans: readonly Plan[], date: Day): Row[][] {
  const unbilledPlans = new Set(plans.filter(({ payment }) => payment));
  for (const { cents, cells } of rows) {
    const plan = findPlan(-cents, cells, [...unbilledPlans]);
    if (plan) unbilledPlans.delete(plan);
  }
  const createRows = (getCents: (plan: Plan) => number) =>
    [...unbilledPlans].map((plan) =>
      createRow({
        date,
        cents: -getCents(plan),
        cells: plan.cells,
        instalment: plan.counter,
        fromSummary: true,
      }),
    );
  if (unbilledPlans.size === 0) return [];
  return [
    createRows(({ payment }) => payment ?? 0),
    createRows(({ payment, financeCharge }) => (payment ?? 0) - financeCharge),
  ];
}

/**
 * Every combination of the charges and yield that only a summary or a plan table prints, largest
 * first. Each row is a labelled, printed figure: none is derived from the balance difference.
 */
export function listSummaryRows(rows: readonly Row[], document: StatementDocument): Row[][] {
  const { figures, plans, accountType, dates } = document;
  const date = dates.periodEnd;
  if (!date) return [];
  const texts = rows.map(({ cells }) => fold(cells.slice(0, 2).join(' ')));

  // Its label can wrap so that only "intereses" stands beside it.
  const [amountDue = 0] = listValues(figures, 'noInterestPayment');
  const itemOptions = SUMMARY_ITEMS[accountType].flatMap(({ name, direction, wording }) => {
    const listedRows = rows.filter(
      (row, index) => row.cents * direction > 0 && wording.test(texts[index] ?? ''),
    );
    const seenAmounts = new Set([
      0,
      -amountDue,
      sumIncluded(listedRows),
      ...listedRows.map(({ cents }) => cents),
    ]);
    const options: Row[][][] = [];
    for (const figure of filterFigures(figures, name)) {
      const cents = Math.abs(figure.cents) * direction;
      if (seenAmounts.has(cents)) continue;
      seenAmounts.add(cents);
      const cells = [getLabelText(figure, name)];
      options.push([[createRow({ date, cents, cells, fromSummary: true })]]);
    }
    return options.slice(0, MAX_FIGURES_PER_ITEM);
  });

  let combinations: Row[][] = [[]];
  for (const options of [listPlanRows(rows, plans, date), ...itemOptions]) {
    combinations = combinations.flatMap((base) => [
      base,
      ...options.map((option) => [...base, ...option]),
    ]);
  }
  const getSize = (combination: Row[]) => Math.abs(sumIncluded(combination));
  return combinations.slice(1).sort((a, b) => getSize(b) - getSize(a) || a.length - b.length);
}
