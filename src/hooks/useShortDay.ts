import { yearOf, type Day } from '@alcorte/domain/day';
import { useFormat } from './useFormat';
import { useToday } from './useToday';

/** Writes a day with its year only when that is not this year. */
export function useShortDay(): (day: Day) => string {
  const format = useFormat();
  const thisYear = yearOf(useToday());
  return (day) => format.day(day, yearOf(day) === thisYear ? 'short' : 'medium');
}
