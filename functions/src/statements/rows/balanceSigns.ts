import type { Cents } from '../numbers';
import { getBalanceFactor, type AccountType } from '../summary/account';
import type { Entry } from '../tables/entries';

const MAX_ROWS_BETWEEN_BALANCES = 12;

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
export function signByBalances(
  entries: readonly Entry[],
  openings: Cents[],
  accountType: AccountType,
) {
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
    if (solution) pending.forEach((member, index) => directions.set(member, solution[index]));
    previousBalances = [balance];
    pending = [];
  }
  return directions;
}
