import type { Instalment } from '@alcorte/domain/entities/anchor';
import { countBy, maxBy, sumBy, type Cents } from '../numbers';
import type { Amount } from '../text/amounts';
import type { PrintedDate } from '../text/dates';
import type { ColumnRole } from './columnRoles';
import { groupRows, type RowGroup } from './groupRows';
import { assignRolesByHeader, type AmountRoles } from './moneyColumns';
import type { BodyLine, Table, TableKind } from './table';
import { listTextCells } from './textCells';

/** A purchase that is billed in monthly instalments. */
export interface Plan {
  purchaseDate: PrintedDate | null;
  cells: string[];
  counter: Instalment | null;
  original: Cents | null;
  pending: Cents | null;
  /** This period's instalment, with `financeCharge` in it. Null where it isn't printed. */
  payment: Cents | null;
  /** This period's interest and its IVA. */
  financeCharge: Cents;
}

const COUNTER = /(?<![\d/.,:-])0?(\d\d?) ?(?:de|of|\/) ?0?(\d\d?)(?![\d/:]|[.,]\d)/gi;
const MAX_INSTALMENTS = 72;

/** The last counter in the text, such as `03 DE 06` or `3/6`. */
export function findCounter(text: string): Instalment | null {
  const counters = [...text.matchAll(COUNTER)]
    .map(([, number, total]) => ({ number: Number(number), total: Number(total) }))
    .filter(({ number, total }) => total >= Math.max(1, number) && total <= MAX_INSTALMENTS);
  return counters.at(-1) ?? null;
}

/** With no headings, the largest amount is the price, and the payment is its share of a month. */
function inferAmounts(amounts: Amount[], counter: Instalment | null) {
  const original = maxBy(amounts, ({ cents }) => cents);
  const share = (original?.cents ?? 0) / (counter?.total ?? NaN);
  const others = amounts.filter((amount) => amount !== original);
  const payment = others.find(({ cents }) => Math.abs(cents - share) <= 100);
  const pending = others.find((amount) => amount !== payment) ?? payment;
  return {
    original: original?.cents ?? null,
    payment: payment?.cents ?? null,
    pending: pending?.cents ?? null,
    financeCharge: 0,
  };
}

function selectAmounts(amounts: Amount[], roles: AmountRoles) {
  const filterByRole = (role: ColumnRole) => amounts.filter((amount) => roles.get(amount) === role);
  return {
    original: filterByRole('original')[0]?.cents ?? null,
    payment: filterByRole('payment')[0]?.cents ?? null,
    pending: filterByRole('pending')[0]?.cents ?? null,
    financeCharge: sumBy(filterByRole('financeCharge'), ({ cents }) => cents),
  };
}

function readPlan(group: RowGroup, { header }: Table, roles: AmountRoles): Plan {
  const amounts = group.lines.flatMap(({ line }) => line.amounts);
  const cells = listTextCells(group, () => true).map(({ text }) => text);
  const counter = findCounter(cells.join('\t'));
  const labelled = selectAmounts(amounts, roles);
  const countsRemaining = header?.columns.some(({ text }) => /faltan|restantes/i.test(text));
  return {
    purchaseDate: group.dates?.operation ?? null,
    cells: cells.filter((cell) => !/^([\d\s./%]|de|of|n\/a)+$/i.test(cell)),
    counter:
      counter && countsRemaining ? { ...counter, number: counter.total - counter.number } : counter,
    ...(header?.isPlanTable || labelled.payment !== null
      ? labelled
      : inferAmounts(amounts, counter)),
  };
}

/** A title about instalments can also head real charges, which have one amount a row. */
export function resolveTableKind({ kind, header, body }: Table): TableKind {
  if (kind === 'ignored') return kind;
  if (header?.isPlanTable) return 'plans';
  const isPlanRow = ({ line }: BodyLine) =>
    line.amounts.length >= 2 &&
    (kind === 'plans' || findCounter(line.folded.slice(line.folded.indexOf('\t'))));
  const mayHoldPlans =
    kind === 'plans' || header?.planColumns.some(({ role }) => role === 'payment');
  if (!mayHoldPlans || header?.signature.includes('outflow')) return 'movements';
  return countBy(body, isPlanRow) * 2 > countBy(body, ({ dates }) => dates) ? 'plans' : 'movements';
}

export function readPlans(tables: readonly Table[]): Plan[] {
  return tables
    .filter(({ kind }) => kind === 'plans')
    .flatMap((table) => {
      const roles = assignRolesByHeader(table.body, 'planColumns');
      return groupRows(table.body, ({ line }) => line.amounts.length >= 2)
        .filter(({ amountLine }) => amountLine)
        .map((group) => readPlan(group, table, roles))
        .filter(({ purchaseDate, counter }) => purchaseDate ?? counter);
    });
}
