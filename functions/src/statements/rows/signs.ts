import { fold } from '@alcorte/domain/text';
import { sumBy, type Cents } from '../numbers';
import type { AccountType } from '../summary/account';
import type { Entry } from '../tables/entries';
import type { Direction } from '../tables/table';

/** One way to sign the entries. */
export interface Signing {
  directions: number[];
  /** Only the wording supports it. */
  isFromWording: boolean;
}

const REFUND = /devoluci|devuelto|reembolso|bonificaci|cancelaci|refund/;
const INFLOW_WORDING = {
  debit:
    /abono|deposito|recibid|nomina|a su favor|rendimiento|ganancia|interes(es)? ganad|pago de interes|transferencia de |cashback/,
  credit:
    /gracias|[st]u pago|abono|^pago (a tu |de |por )?(tarjeta|tdc|spei|transf|recib|interb)|pago tdc|cashback|payment/,
};
const MAX_ROWS_BETWEEN_BALANCES = 12;

const getText = ({ cells }: Pick<Entry, 'cells'>) => fold(cells.join(' '));
export const isRefund = (entry: Pick<Entry, 'cells'>): boolean => REFUND.test(getText(entry));

/** How a printed balance moves with money in: up for an account, and down for a card's debt. */
export const getBalanceFactor = (accountType: AccountType): Direction =>
  accountType === 'debit' ? 1 : -1;

function guessDirection(entry: Entry, accountType: AccountType): Direction {
  return isRefund(entry) || INFLOW_WORDING[accountType].test(getText(entry)) ? 1 : -1;
}

/** `plus` is the direction of a plus sign. An unmarked amount is the opposite of the marked ones. */
function signByMarks(entries: readonly Entry[], plus: number): number[] {
  const byMark = { minus: -plus, credit: 1, plus, debit: -1 };
  const usedMark = (['minus', 'credit', 'plus', 'debit'] as const).find((mark) =>
    entries.some((entry) => entry.mark === mark && !entry.columnDirection),
  );
  return entries.map(({ columnDirection, mark, titleDirection }) => {
    if (columnDirection) return columnDirection;
    if (mark) return byMark[mark];
    return usedMark ? -byMark[usedMark] : (titleDirection ?? -1);
  });
}

/** The only signs by which `magnitudes` add up to `change`, or null when none or several do. */
function solveDirections(magnitudes: Cents[], change: Cents): number[] | null {
  if (magnitudes.length > MAX_ROWS_BETWEEN_BALANCES) return null;
  const solutions: number[][] = [];
  for (let mask = 0; mask < 2 ** magnitudes.length; mask++) {
    const getDirection = (index: number) => ((mask >> index) & 1 ? 1 : -1);
    const total = magnitudes.reduce((sum, cents, index) => sum + cents * getDirection(index), 0);
    if (total === change) solutions.push(magnitudes.map((_, index) => getDirection(index)));
  }
  return solutions.length === 1 ? (solutions[0] ?? null) : null;
}

/** Signs from the steps of the running balance. `entries` must be oldest first. */
function signByBalances(entries: readonly Entry[], openings: Cents[], accountType: AccountType) {
  const directions = new Map<Entry, number | undefined>();
  let previousBalances = openings;
  let pending: Entry[] = [];
  for (const entry of entries) {
    const { balance, magnitude } = entry;
    if (magnitude) pending.push(entry);
    if (balance === null) continue;
    const magnitudes = pending.map((member) => member.magnitude ?? 0);
    const solution = previousBalances
      .map((previous) =>
        solveDirections(magnitudes, (balance - previous) * getBalanceFactor(accountType)),
      )
      .find(Boolean);
    pending.forEach((member, index) => directions.set(member, solution?.[index]));
    previousBalances = [balance];
    pending = [];
  }
  return directions;
}

/** The ways to sign the entries that the page supports, most likely first. */
export function listSignings(
  entries: readonly Entry[],
  accountType: AccountType,
  openings: Cents[],
): Signing[] {
  const fromPage = (directions: number[]) => ({ directions, isFromWording: false });
  const usual = signByMarks(entries, getBalanceFactor(accountType));
  const hasColumns = entries.some(({ columnDirection }) => columnDirection);
  const hasInferredColumns = entries.some(
    (entry) => entry.columnDirection && entry.hasInferredColumns,
  );
  if (hasColumns && !hasInferredColumns) return [fromPage(usual)];

  const guesses = entries.map((entry) => guessDirection(entry, accountType));
  if (hasColumns || entries.some(({ mark }) => mark)) {
    if (!hasColumns && accountType === 'debit') return [fromPage(usual)];
    const reversed = hasColumns ? usual.map((direction) => -direction) : signByMarks(entries, 1);
    const measureAgreement = (directions: number[]) =>
      sumBy([...directions.entries()], ([index, direction]) => direction * (guesses[index] ?? 0));
    return [usual, reversed]
      .sort((a, b) => measureAgreement(b) - measureAgreement(a))
      .map(fromPage);
  }

  const hasBalances = entries.some(({ balance }) => balance !== null);
  const byBalances = (hasBalances ? [entries, [...entries].reverse()] : []).map((ordered) => {
    const solved = signByBalances(ordered, openings, accountType);
    return {
      directions: entries.map((entry, index) => solved.get(entry) ?? guesses[index] ?? -1),
      isFromWording: entries.some((entry) => entry.magnitude && !solved.get(entry)),
    };
  });
  const hasTitles = entries.some(({ titleDirection }) => titleDirection === 1);
  return [
    ...byBalances,
    ...(hasTitles ? [fromPage(usual)] : []),
    { directions: guesses, isFromWording: true },
  ];
}
