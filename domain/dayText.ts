import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { firstDayOf, toDate, yearOf, type Day, type DayRange, type Month } from './day';
import { capitalize, type Language } from './text';

const LOCALES = { es, en: enUS };

const PATTERNS = {
  short: { es: 'd MMM', en: 'MMM d' },
  medium: { es: 'd MMM yyyy', en: 'MMM d, yyyy' },
  dayAndMonth: { es: "d 'de' MMMM", en: 'MMMM d' },
  long: { es: "d 'de' MMMM 'de' yyyy", en: 'MMMM d, yyyy' },
  weekday: { es: "EEEE d 'de' MMMM", en: 'EEEE, MMMM d' },
  weekdayWithYear: { es: "EEEE d 'de' MMMM 'de' yyyy", en: 'EEEE, MMMM d, yyyy' },
};
const MONTH_PATTERNS = { title: 'MMMM yyyy', name: 'MMMM', short: 'MMM' };

export type DayStyle = keyof typeof PATTERNS;
export type MonthStyle = keyof typeof MONTH_PATTERNS;

export function formatDay(day: Day, language: Language, style: DayStyle = 'short'): string {
  return format(toDate(day), PATTERNS[style][language], { locale: LOCALES[language] });
}

export function formatMonth(month: Month, language: Language, style: MonthStyle = 'title'): string {
  const text = format(toDate(firstDayOf(month)), MONTH_PATTERNS[style], {
    locale: LOCALES[language],
  });
  return style === 'title' ? capitalize(text) : text;
}

export function formatRange({ from, to }: DayRange, language: Language): string {
  const start = formatDay(from, language, yearOf(from) === yearOf(to) ? 'short' : 'medium');
  return `${start} – ${formatDay(to, language, 'medium')}`;
}
