import { addDays, addMonths, dayInMonth, monthOf, type Day } from '../day';
import type { Cadence } from '../entities/recurring';

export const SLACK_DAYS = 3;

/** `atOnce` is how many plans at one price a merchant can have before it looks like a habit. */
export const RHYTHMS = {
  weekly: { shortest: 7, longest: 7, perYear: 52, atOnce: 1 },
  monthly: { shortest: 28, longest: 31, perYear: 12, atOnce: 2 },
  yearly: { shortest: 365, longest: 365, perYear: 1, atOnce: 2 },
} satisfies Record<Cadence, Record<string, number>>;

/** Whether a gap in days is that many periods long. */
export function isOnBeat(gap: number, cadence: Cadence, periods = 1): boolean {
  const { shortest, longest } = RHYTHMS[cadence];
  return gap >= shortest * periods - SLACK_DAYS && gap <= longest * periods + SLACK_DAYS;
}

/** `billingDay` is the day of the month, which a short month must not pull earlier for good. */
export function periodsAfter(day: Day, cadence: Cadence, periods: number, billingDay: number): Day {
  if (cadence === 'weekly') return addDays(day, 7 * periods);
  return dayInMonth(addMonths(monthOf(day), periods * (cadence === 'yearly' ? 12 : 1)), billingDay);
}
