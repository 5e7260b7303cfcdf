import type { SystemCategoryId } from '../categories';
import { dayInMonth, dayOfMonth, daysBetween, monthOf } from '../day';
import type { Transaction } from '../entities/transaction';
import { groupBy } from '../lists';
import { isOnBeat, RHYTHMS } from './cadence';
import {
  areAlike,
  byDay,
  chargesOf,
  findRuns,
  LOOK_BACK_DAYS,
  MIN_CHARGES,
  MOST,
  priceBands,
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
/** More than a weekly plan and a few monthly ones can explain. */
const BUSY_CHARGES_A_MONTH = 8;

const isBilled = ({ row }: Charge) => BILLED.has(row.categoryId);

/** Returns the segment (a run or a single charge) that extends a run forwards (1) or backwards (-1). */
function findContinuation({ cadence, charges }: Run, segments: Set<Charge[]>, direction: 1 | -1) {
  const endpoint = charges.at(direction === 1 ? -1 : 0);
  if (!endpoint) return undefined;
  const candidates = [...segments].flatMap((segment) => {
    const nearest = segment.at(direction === 1 ? 0 : -1) ?? endpoint;
    const gap = (nearest.day - endpoint.day) * direction;
    const priceRatio =
      Math.max(nearest.size, endpoint.size) / Math.min(nearest.size, endpoint.size);
    return gap > 0 ? [{ segment, nearest, gap, priceRatio }] : [];
  });
  const isUnambiguous =
    candidates.filter(({ gap }) => gap < RHYTHMS[cadence].longest * 1.5).length <= 1;

  const matches = candidates.filter(({ segment, nearest, gap, priceRatio }) => {
    // Among other purchases, a different amount on the expected day is most likely one of them.
    if (priceRatio > 1 && !isUnambiguous && !isBilled(nearest)) return false;
    if (areAlike(nearest.size, endpoint.size)) {
      return PERIODS_APART.some((periods) => isOnBeat(gap, cadence, periods));
    }
    const canChangePrice = isBilled(nearest) || (cadence !== 'weekly' && hasFixedPrice(charges));
    if (!canChangePrice || !isOnBeat(gap, cadence)) return false;
    // A larger change must repeat: it can be a promotion's end, but also a one-time payment.
    return (
      priceRatio <= LARGEST_PRICE_STEP ||
      segment.length > 1 ||
      candidates.some(
        (other) => other.nearest.size === nearest.size && isOnBeat(other.gap - gap, cadence),
      )
    );
  });
  return matches.sort(
    (a, b) =>
      Number(isOnBeat(b.gap, cadence)) - Number(isOnBeat(a.gap, cadence)) ||
      a.priceRatio - b.priceRatio ||
      a.gap - b.gap,
  )[0]?.segment;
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
      while ((piece = findContinuation(plan, pieces, direction))) {
        pieces.delete(piece);
        plan.charges = [...plan.charges, ...piece].sort(byDay);
      }
    }
    return [plan];
  });
}

/** Whether a run has a fixed price, and either a fixed day of the month or a billed category. */
function isFixedPricePlan({ cadence, charges }: Run): boolean {
  const dates = charges.map(({ row }) => row.date);
  const billingDay = Math.max(...dates.map(dayOfMonth));
  const hasFixedDay =
    cadence !== 'weekly' &&
    dates.every((date) => daysBetween(date, dayInMonth(monthOf(date), billingDay)) <= 1);
  return hasFixedPrice(charges) && (hasFixedDay || charges.every(isBilled));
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
    .flatMap((same) => findRuns(chargesOf(same)));
  const months = new Set(rows.map(({ date }) => monthOf(date))).size;
  const isBusy = rows.length > months * BUSY_CHARGES_A_MONTH;
  if (isBusy && fixed.length === 0) return [];

  const charges = chargesOf(rows);
  const variablePriceRuns = isBusy ? [] : priceBands(outside(fixed, charges)).flatMap(findRuns);
  const runs = [...fixed, ...variablePriceRuns];
  const plans = joined(runs, outside(runs, charges));
  const visits = outside(plans, charges);

  return plans.filter((plan) => {
    const since = (plan.charges[0]?.day ?? 0) - LOOK_BACK_DAYS;
    const count = (some: Charge[]) => some.filter(({ day }) => day >= since).length;
    // Visits can fall into several runs by chance, so at a shop each must stand on its own.
    const explained = plan.charges.every(isBilled)
      ? count(charges) - count(visits)
      : plan.charges.length;
    return isFixedPricePlan(plan) || explained >= count(charges) * MOST;
  });
}
