import {
  addDays,
  addMonths,
  makeDay,
  monthNumberOf,
  monthOf,
  yearOf,
  type Day,
} from '@alcorte/domain/day';
import type { Language } from '@alcorte/domain/text';
import type { CalendarUnit, Period } from '../query';
import { EARLIEST_DAY, getRollingPeriod, getUnitPeriod } from './calendarUnits';
import { getMonthNumber, getUnit, getWeekdayIndex, MONTH, UNIT, WEEKDAY } from './periodWords';

type Groups = (string | undefined)[];
/** `resolve` returns null when the matched text names no valid period, such as 31 November. */
type PeriodRule = [
  pattern: string,
  resolve: (groups: Groups, today: Day, language: Language) => Period | null,
];

const DATE = '(\\d{1,2}|primero)(?:st|nd|rd|th|ro|o)?';
const OF = '(?: (?:del mes de|de|del|of|in|en))?';
const YEAR = `(?:(?: ,)?${OF} (20\\d\\d|este ano|this year|(?<=del )ano pasado|last year))?`;
const UNTIL = '(?:al|a|y|hasta|to|through|thru|and|until|till)(?: (?:el|the))?(?: dia)?';
const RANGE_START = '(?:(?:del|desde|entre|from|between) )?(?:(?:el|the) )?(?:dia )?';
const COUNT = '(\\d{1,3}|un par de|(?:a )?couple(?: of)?|una?|a|one)';
const ORDINAL =
  '(primera?|1r?a|1era?|first|1st|segund[oa]|2d?a|2do|second|2nd|tercera?|3er|third|3rd|cuart[oa]|fourth|4th|ultim[oa]|last)';
const ORDINAL_PREFIXES = [/^(?:pri|fir|1)/, /^(?:se|2)/, /^(?:t|3)/, /^(?:cu|fo|4)/];

const parseCount = (text = '') => Number(text) || (/par|couple/.test(text) ? 2 : 1);
/** -1 for "last". */
const parseOrdinalIndex = (text = '') => ORDINAL_PREFIXES.findIndex((prefix) => prefix.test(text));
const toPeriod = (from: Day | null, to: Day | null) =>
  from && to && from <= to ? { from, to } : null;
const toUnitPeriod = (unit: CalendarUnit, day: Day | null) =>
  day ? getUnitPeriod(unit, day) : null;

function parseYear(text: string, today: Day): number {
  if (/^\d+$/.test(text)) return 2000 + (Number(text) % 100);
  return yearOf(today) - (/pasado|last/.test(text) ? 1 : 0);
}

/** Without `year`, the latest such month that has begun. Without `month`, the latest such date. */
function resolveDay(today: Day, date = '1', month?: string, year?: string): Day | null {
  const dayNumber = Number(date) || 1;
  if (month === undefined) {
    const latestMonth = addMonths(monthOf(today), dayNumber > Number(today.slice(8)) ? -1 : 0);
    return makeDay(yearOf(latestMonth), monthNumberOf(latestMonth), dayNumber);
  }
  const monthNumber = Number(month) || getMonthNumber(month);
  const defaultYear = yearOf(today) - (monthNumber > monthNumberOf(today) ? 1 : 0);
  return makeDay(year ? parseYear(year, today) : defaultYear, monthNumber, dayNumber);
}

/** Spanish puts the day first. English allows both orders, so 11/03 is ambiguous and yields null. */
function resolveNumericDate(
  [first, second, year]: Groups,
  today: Day,
  language: Language,
): Period | null {
  const dayFirst = resolveDay(today, first, second, year);
  const monthFirst = language === 'en' ? resolveDay(today, second, first, year) : null;
  const isAmbiguous = dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
  return isAmbiguous ? null : toUnitPeriod('day', dayFirst ?? monthFirst);
}

function resolveDateRange(today: Day, [firstDate, lastDate, month, year]: Groups): Period | null {
  const from = resolveDay(today, firstDate, month, year);
  return toPeriod(from, from && makeDay(yearOf(from), monthNumberOf(from), Number(lastDate)));
}

function resolveMonthPart([ordinal, part = '', month, year]: Groups, today: Day): Period | null {
  const firstDay = resolveDay(today, '1', month, year);
  if (!firstDay) return null;
  const index = parseOrdinalIndex(ordinal);
  if (!/semana|week/.test(part))
    return index > 1 ? null : getUnitPeriod('halfMonth', firstDay, Math.abs(index));
  const from =
    index < 0 ? addDays(getUnitPeriod('month', firstDay).to, -6) : addDays(firstDay, 7 * index);
  return { from, to: addDays(from, 6) };
}

function resolveYearPart(unit: CalendarUnit, index: number, year: string | undefined, today: Day) {
  return index < 0 ? null : getUnitPeriod(unit, `${parseYear(year ?? '', today)}-01-01`, index);
}

function resolveWeekday([prefix, name, suffix]: Groups, today: Day): Period {
  const day = addDays(getUnitPeriod('week', today).from, getWeekdayIndex(name));
  const isInLastWeek = day > today || (day === today && (prefix ?? suffix) !== undefined);
  return getUnitPeriod('day', day, isInLastWeek ? -7 : 0);
}

function getLatestWeekend(today: Day): Period {
  const weekend = getUnitPeriod('weekend', today);
  return weekend.from <= today ? weekend : getUnitPeriod('weekend', today, -1);
}

/** Applied in order, so a rule must precede any rule that matches a part of its text. */
export const PERIOD_RULES: PeriodRule[] = [
  [
    '(\\d{4})-(\\d\\d)(?:-(\\d\\d))?',
    ([year, month, date], today) =>
      toUnitPeriod(date ? 'day' : 'month', resolveDay(today, date, month, year)),
  ],
  [
    '(\\d{1,2})/(20\\d\\d)',
    ([month, year], today) => toUnitPeriod('month', resolveDay(today, '1', month, year)),
  ],
  ['(\\d{1,2})[/-](\\d{1,2})(?:[/-](\\d{2,4}))?', resolveNumericDate],
  [
    `(?:primeros|first) (\\d{1,2}) (?:dias|days)${OF} (${MONTH})${YEAR}`,
    (groups, today) => resolveDateRange(today, ['1', ...groups]),
  ],
  [
    `${ORDINAL} (quincena|mitad|half|fortnight|semana|week)${OF} (${MONTH})${YEAR}`,
    resolveMonthPart,
  ],
  ['(primera|1r?a|segunda|2d?a) (quincena)(?: del mes)?', resolveMonthPart],
  [
    `${ORDINAL} (trimestre|quarter|semestre|mitad|half)(?: del ano| of the year)?${YEAR}`,
    ([ordinal, part = '', year], today) =>
      resolveYearPart(
        /tri|qua/.test(part) ? 'quarter' : 'halfYear',
        parseOrdinalIndex(ordinal),
        year,
        today,
      ),
  ],
  [
    `q([1-4])${YEAR}`,
    ([number, year], today) => resolveYearPart('quarter', Number(number) - 1, year, today),
  ],
  [
    `(?:ultim[oa]s|pasad[oa]s|desde hace|last|past|previous) ${COUNT} (${UNIT})`,
    ([count, unit], today) => getRollingPeriod(getUnit(unit), parseCount(count), today),
  ],
  [
    `(\\d{1,3}) ultim[oa]s (${UNIT})`,
    ([count, unit], today) => getRollingPeriod(getUnit(unit), parseCount(count), today),
  ],
  [
    `(?:hace ${COUNT} (${UNIT})|${COUNT} (${UNIT}) ago)`,
    ([esCount, esUnit, enCount, enUnit], today) =>
      getUnitPeriod(getUnit(esUnit ?? enUnit), today, -parseCount(esCount ?? enCount)),
  ],
  [
    `(?:proxim[oa]s|siguientes|next) ${COUNT} (dias|days|semanas|weeks)`,
    ([count, unit], today) =>
      toPeriod(today, addDays(today, parseCount(count) * (getUnit(unit) === 'week' ? 7 : 1))),
  ],
  [
    `${RANGE_START}(?<!${MONTH} )${DATE} ${UNTIL} ${DATE}${OF} (${MONTH})${YEAR}`,
    (groups, today) => resolveDateRange(today, groups),
  ],
  [
    `${RANGE_START}(${MONTH}) ${DATE} ${UNTIL} ${DATE}(?!${OF} ${MONTH})${YEAR}`,
    ([month, firstDate, lastDate, year], today) =>
      resolveDateRange(today, [firstDate, lastDate, month, year]),
  ],
  [
    `(?:${WEEKDAY} |dia )?(?<!top )${DATE}(?: de| of)? (${MONTH})${YEAR}`,
    ([date, month, year], today) => toUnitPeriod('day', resolveDay(today, date, month, year)),
  ],
  [
    `(?:${WEEKDAY} (?:, )?)?(${MONTH}) (?:the )?${DATE}${YEAR}`,
    ([month, date, year], today) => toUnitPeriod('day', resolveDay(today, date, month, year)),
  ],
  [`del ${DATE} al ${DATE}`, (groups, today) => resolveDateRange(today, groups)],
  // Julio and Abril are also payees.
  [
    `(?<!(?:mande|envie|pague|transferi|deposite|di) a )(?:mes de |month of |este |this |last |pasado )?(${MONTH})s?(?: pasado)?${YEAR}`,
    ([month, year], today) => toUnitPeriod('month', resolveDay(today, '1', month, year)),
  ],
  [`(?<!los )(?:(last|pasado) )?(${WEEKDAY})( pasado)?`, resolveWeekday],
  [
    'el dia (\\d{1,2})|the (\\d{1,2})(?:st|nd|rd|th)',
    ([esDate, enDate], today) => toUnitPeriod('day', resolveDay(today, esDate ?? enDate)),
  ],
  [
    'antier|anteayer|antes de ayer|day before yesterday',
    (_, today) => getUnitPeriod('day', today, -2),
  ],
  ['ayer|anoche|yesterdays?|last night', (_, today) => getUnitPeriod('day', today, -1)],
  ['(?:dia de )?hoy|todays?|tonight', (_, today) => getUnitPeriod('day', today)],
  ['manana|tomorrow', (_, today) => getUnitPeriod('day', today, 1)],
  [
    `(${UNIT}) (?:antepasad[oa]|before last)`,
    ([unit], today) => getUnitPeriod(getUnit(unit), today, -2),
  ],
  [
    '(?:ultim[oa]|(?:this )?past|the last) (semana|mes|bimestre|trimestre|semestre|ano|week|month|quarter|year)',
    ([unit], today) => getRollingPeriod(getUnit(unit), 1, today),
  ],
  [
    `(${UNIT}) (?:pasad[oa]|anterior|que paso|before)|(?:pasad[oa]|(?<!mi )ultim[oa]|last|(?:this )?past|previous|prior) (${UNIT})`,
    ([unitBefore, unitAfter], today) => getUnitPeriod(getUnit(unitBefore ?? unitAfter), today, -1),
  ],
  [
    `(${UNIT}) (?:que (?:viene|entra)|proxim[oa]|siguiente)|(?:proxim[oa]|siguiente|next) (${UNIT})`,
    ([unitBefore, unitAfter], today) => getUnitPeriod(getUnit(unitBefore ?? unitAfter), today, 1),
  ],
  [
    '(?:este |this )?(?:fin de semana|finde|weekend)|este fin',
    (_, today) => getLatestWeekend(today),
  ],
  [
    `(?:est[ea]|presente|this|current) (${UNIT})|(${UNIT}) (?:actual|en curso|corriente|to date)`,
    ([unitAfter, unitBefore], today) => getUnitPeriod(getUnit(unitAfter ?? unitBefore), today),
  ],
  [
    `(?:del|de la|en el|en la|todo el|toda la|(?:of|for|in|during) the|all) (?!dias|meses)(${UNIT})(?! que| en que| con )`,
    ([unit], today) => getUnitPeriod(getUnit(unit), today),
  ],
  ['(y|m)td', ([initial], today) => getUnitPeriod(initial === 'y' ? 'year' : 'month', today)],
  [
    '(?:ano |year )?(20[1-4]\\d)',
    ([year], today) => toUnitPeriod('year', resolveDay(today, '1', '1', year)),
  ],
  ['ultimamente|recientemente|lately|recently', (_, today) => getRollingPeriod('day', 30, today)],
  [
    '(?:desde|de) siempre|historico|(?:todo mi|todo el) historial|toda (?:la|mi) vida|all time|ever',
    (_, today) => toPeriod(EARLIEST_DAY, today),
  ],
];
