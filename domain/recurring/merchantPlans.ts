import type { SystemCategoryId } from '../categories';
import { dayOfMonth, monthOf } from '../day';
import type { Transaction } from '../entities/transaction';
import { groupBy } from '../lists';
import { isOnBeat, RHYTHMS } from './cadence';
import {
  areAlike,
  byDay,
  chargesOf,
  MIN_CHARGES,
  MOST,
  priceBands,
  runsAmong,
  type Charge,
  type Run,
} from './runs';

/** Where a merchant bills the user, rather than being visited. */
const BILLED: ReadonlySet<string> = new Set<SystemCategoryId>([
  'subscriptions',
  'utilities',
  'insurance',
  'housing',
  'education',
  'loans',
]);
/** A plan survives two statements that were never uploaded. */
const PERIODS_APART = [1, 2, 3];
const LARGEST_PRICE_STEP = 1.5;
const LOOK_BACK_DAYS = 90;
/** More than a weekly plan and a few monthly ones can explain. */
const BUSY_CHARGES_A_MONTH = 8;

const isBilled = ({ row }: Charge) => BILLED.has(row.categoryId);

/** The run or lone charge that carries a run on, after (1) or before (-1) it. */
function continuationOf({ cadence, charges }: Run, pieces: Set<Charge[]>, direction: 1 | -1) {
  const edge = charges.at(direction === 1 ? -1 : 0);
  if (!edge) return undefined;
  const beyond = [...pieces].flatMap((piece) => {
    const near = piece.at(direction === 1 ? 0 : -1) ?? edge;
    const gap = (near.day - edge.day) * direction;
    const step = Math.max(near.size, edge.size) / Math.min(near.size, edge.size);
    return gap > 0 ? [{ piece, near, gap, step }] : [];
  });
  const isAlone = beyond.filter(({ gap }) => gap < RHYTHMS[cadence].longest * 1.5).length <= 1;
  return beyond
    .sort((a, b) => a.gap - b.gap)
    .filter(({ near, gap, step }) => {
      // Among other purchases, a different amount on the right day is most likely one of them.
      if (step > 1 && !isAlone && !isBilled(near)) return false;
      return areAlike(near.size, edge.size)
        ? PERIODS_APART.some((periods) => isOnBeat(gap, cadence, periods))
        : step <= LARGEST_PRICE_STEP &&
            isOnBeat(gap, cadence) &&
            (isBilled(near) || (cadence !== 'weekly' && hasFixedPrice(charges)));
    })
    .sort(
      (a, b) =>
        Number(isOnBeat(b.gap, cadence)) - Number(isOnBeat(a.gap, cadence)) || a.step - b.step,
    )[0]?.piece;
}

function hasFixedPrice(charges: Charge[]): boolean {
  const repeats = charges.filter(({ size }, index) => size === charges[index - 1]?.size);
  return repeats.length * 2 >= charges.length;
}

/** Joins runs and lone charges across changes of price and missing statements. */
function joined(runs: Run[], lone: Charge[]): Run[] {
  const pieces = new Set([...runs.map(({ charges }) => charges), ...lone.map((one) => [one])]);
  return runs.flatMap((run) => {
    if (!pieces.delete(run.charges)) return [];
    const plan = { ...run };
    for (const direction of [1, -1] as const) {
      let piece;
      while ((piece = continuationOf(plan, pieces, direction))) {
        pieces.delete(piece);
        plan.charges = [...plan.charges, ...piece].sort(byDay);
      }
    }
    return [plan];
  });
}

/** A membership at a shop: one price, billed as a service or on one day of the month. */
function standsOut({ cadence, charges }: Run): boolean {
  const dates = charges.map(({ row }) => dayOfMonth(row.date));
  const punctual = cadence !== 'weekly' && Math.max(...dates) - Math.min(...dates) <= 1;
  return hasFixedPrice(charges) && (punctual || charges.every(isBilled));
}

function outside(runs: Run[], charges: Charge[]): Charge[] {
  const taken = new Set(runs.flatMap((run) => run.charges.map(({ row }) => row)));
  return charges.filter(({ row }) => !taken.has(row));
}

/** The plans in one merchant's charges. Fixed prices go first, so that two plans stay apart. */
export function plansAt(rows: readonly Transaction[]): Run[] {
  if (rows.length < MIN_CHARGES) return [];
  const fixed = [...groupBy(rows, ({ amount }) => amount).values()]
    .filter((same) => same.length >= MIN_CHARGES)
    .flatMap((same) => runsAmong(chargesOf(same)));
  const months = new Set(rows.map(({ date }) => monthOf(date))).size;
  const isBusy = rows.length > months * BUSY_CHARGES_A_MONTH;
  if (isBusy && fixed.length === 0) return [];

  const charges = chargesOf(rows);
  const varying = isBusy ? [] : priceBands(outside(fixed, charges)).flatMap(runsAmong);
  const runs = [...fixed, ...varying];
  const plans = joined(runs, outside(runs, charges));
  const visits = outside(plans, charges);

  return plans.filter((plan) => {
    const since = (plan.charges[0]?.day ?? 0) - LOOK_BACK_DAYS;
    const count = (some: Charge[]) => some.filter(({ day }) => day >= since).length;
    // Visits can fall into several runs by chance, so at a shop each must stand on its own.
    const explained = plan.charges.every(isBilled)
      ? count(charges) - count(visits)
      : plan.charges.length;
    return standsOut(plan) || explained >= count(charges) * MOST;
  });
}
