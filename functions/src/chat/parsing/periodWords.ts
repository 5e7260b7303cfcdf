import type { CalendarUnit } from '../query';

/** Each entry is a Spanish and an English regular-expression alternation. */
type Names = readonly [es: string, en: string];

const MONTH_NAMES: Names[] = [
  ['enero|ene', 'january|jan'],
  ['febrero|feb', 'february|feb'],
  ['marzo|mar', 'march|mar'],
  ['abril|abr', 'april|apr'],
  ['mayo|may', 'may'],
  ['junio|jun', 'june|jun'],
  ['julio|jul', 'july|jul'],
  ['agosto|ago', 'august|aug'],
  ['septiembre|setiembre|sept|sep', 'september|sept|sep'],
  ['octubre|oct', 'october|oct'],
  ['noviembre|nov', 'november|nov'],
  ['diciembre|dic', 'december|dec'],
];

const WEEKDAY_NAMES: Names[] = [
  ['lunes', 'monday'],
  ['martes', 'tuesday'],
  ['miercoles', 'wednesday'],
  ['jueves', 'thursday'],
  ['viernes', 'friday'],
  ['sabado', 'saturday'],
  ['domingo', 'sunday'],
];

const UNIT_NAMES: Record<CalendarUnit, Names> = {
  weekend: ['fin de semana|finde', 'weekend'],
  day: ['dias|dia', 'days|day'],
  week: ['semanas|semana', 'weeks|week'],
  halfMonth: ['quincenas|quincena', 'fortnight|pay period'],
  month: ['meses|mes', 'months|month'],
  twoMonths: ['bimestre', 'bimester'],
  quarter: ['trimestre', 'quarter'],
  halfYear: ['semestre', 'semester'],
  year: ['anos|ano', 'years|year'],
};

const toAlternation = (names: Names[]) => `(?:${names.flat().join('|')})`;
const includesName = (names: Names, name = '') => names.join('|').split('|').includes(name);

export const MONTH = toAlternation(MONTH_NAMES);
export const WEEKDAY = toAlternation(WEEKDAY_NAMES);
export const UNIT = toAlternation(Object.values(UNIT_NAMES));

/** January is 1. */
export const getMonthNumber = (name?: string): number =>
  MONTH_NAMES.findIndex((names) => includesName(names, name)) + 1;

/** Monday is 0. */
export const getWeekdayIndex = (name?: string): number =>
  WEEKDAY_NAMES.findIndex((names) => includesName(names, name));

export const getUnit = (name?: string): CalendarUnit =>
  (Object.keys(UNIT_NAMES) as CalendarUnit[]).find((unit) =>
    includesName(UNIT_NAMES[unit], name),
  ) ?? 'day';

function listWords(languageIndex: 0 | 1, modifiers: string): string[] {
  const names = [...MONTH_NAMES, ...WEEKDAY_NAMES, ...Object.values(UNIT_NAMES)];
  return [...names.map((entry) => entry[languageIndex]), modifiers].join(' ').split(/[|\s]+/);
}

/** The vocabulary of period phrases, for spelling correction and language detection. */
export const PERIOD_WORDS = {
  es: listWords(
    0,
    `este esta hoy ayer anoche antier anteayer manana pasado pasada pasados antepasado antepasada anterior
    ultimo ultima ultimos ultimas hace desde hasta antes despues partir primera segunda primer segundo
    tercer tercera cuarto mitad proximo proxima proximos siguiente viene curso corriente presente mismo
    principio principios inicio empezo siempre historico ultimamente recientemente par`,
  ),
  en: listWords(
    1,
    `this today yesterday tonight night tomorrow last past previous prior ago since until till thru before
    after first second third fourth half next start beginning same ever ytd mtd lately recently couple`,
  ),
};
