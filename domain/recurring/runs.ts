import { dayNumber } from '../day';
import { CADENCES, type Cadence } from '../entities/recurring';
import type { Transaction } from '../entities/transaction';
import { isOnBeat, RHYTHMS, SLACK_DAYS } from './cadence';

export const MIN_CHARGES = 3;
/** The share of a set of charges that must keep the beat for it not to be chance. */
export const MOST = 2 / 3;
/** Charges more than this many days before a run are no evidence against it. */
export const LOOK_BACK_DAYS = 90;

/** A row with its day and its unsigned centavos as whole numbers, for comparing only. */
export interface Charge {
  row: Transaction;
  day: number;
  size: number;
}

/** Charges that keep one beat, oldest first. */
export interface Run {
  cadence: Cadence;
  charges: Charge[];
}

export const sizeOf = (amount: string): number => Math.round(Math.abs(Number(amount)) * 100);
export const byDay = (a: Charge, b: Charge): number => a.day - b.day;

export const chargesOf = (rows: readonly Transaction[]): Charge[] =>
  rows.map((row) => ({ row, day: dayNumber(row.date), size: sizeOf(row.amount) })).sort(byDay);

/** Within 10% of each other. */
export const areAlike = (...sizes: number[]): boolean =>
  Math.max(...sizes) * 10 <= Math.min(...sizes) * 11;

function hasEnoughAlike(chain: Charge[]): boolean {
  return chain.some((_, start) => {
    const sizes = chain.slice(start, start + MIN_CHARGES).map(({ size }) => size);
    return sizes.length === MIN_CHARGES && areAlike(...sizes);
  });
}

/** A daily fare would otherwise split into several perfect weekly runs. */
function isTooFrequent(charges: Charge[], cadence: Cadence): boolean {
  const { shortest, atOnce } = RHYTHMS[cadence];
  // Equal charges on one day, such as three phone lines, are parallel plans.
  const days = [...new Set(charges.map(({ day }) => day))];
  const denseDays = days.filter(
    (day, index) => (days[index + atOnce] ?? Infinity) - day < shortest - SLACK_DAYS,
  );
  return denseDays.length > days.length / 4;
}

function chainsOf(charges: Charge[], cadence: Cadence): Charge[][] {
  const chains: Charge[][] = [];
  for (const charge of charges) {
    const chain = chains.find((links) => {
      const last = links.at(-1);
      return last && isOnBeat(charge.day - last.day, cadence) && areAlike(last.size, charge.size);
    });
    if (chain) chain.push(charge);
    else chains.push([charge]);
  }
  return chains;
}

/**
 * Returns the runs in `charges`, which have similar amounts. Returns none if too few of the charges
 * since `LOOK_BACK_DAYS` before the first run fit its cadence.
 */
export function findRuns(charges: Charge[]): Run[] {
  if (charges.length < MIN_CHARGES) return [];
  for (const cadence of CADENCES) {
    if (isTooFrequent(charges, cadence)) continue;
    const chains = chainsOf(charges, cadence);
    const runs = chains.filter(hasEnoughAlike);
    const firstCharge = runs[0]?.[0];
    if (!firstCharge) continue;
    const startDay = firstCharge.day - LOOK_BACK_DAYS;
    const countSinceStart = (subset: Charge[]) =>
      subset.filter(({ day }) => day >= startDay).length;
    const periodicCharges = chains.filter((chain) => chain.length > 1).flat();
    if (countSinceStart(periodicCharges) >= countSinceStart(charges) * MOST) {
      return runs.map((chain) => ({ cadence, charges: chain }));
    }
  }
  return [];
}

/** Splits charges wherever the next price up is more than 10% away. */
export function priceBands(charges: Charge[]): Charge[][] {
  const bands: Charge[][] = [];
  let previous = 0;
  for (const charge of [...charges].sort((a, b) => a.size - b.size)) {
    if (areAlike(previous, charge.size)) bands.at(-1)?.push(charge);
    else bands.push([charge]);
    previous = charge.size;
  }
  return bands.map((band) => band.sort(byDay));
}
