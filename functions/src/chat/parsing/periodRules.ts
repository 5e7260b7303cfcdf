import { addDays, type Day } from '@alcorte/domain/day';
import type { Language } from '@alcorte/domain/text';
import type { Period } from '../query';
import { EARLIEST_DAY, getRollingPeriod, getUnitPeriod } from './calendarUnits';
import {
  getLatestWeekend,
  parseCount,
  parseOrdinalIndex,
  resolveDateRange,
  resolveDay,
  resolveMonthPart,
  resolveNumericDate,
  resolveWeekday,
  resolveYearPart,
  toPeriod,
  toUnitPeriod,
  type Groups,
} from './periodResolvers';
import { getUnit, MONTH, UNIT, WEEKDAY } from './periodWords';

/** `resolve` returns null when the matched text names no valid period, such as 31 November. */
type PeriodRule = [
  pattern: string,
  resolve: (groups: Groups, today: Day, language: Language) => Period | null,
];

const DATE = '(\\d{1,2}|primero)(?:st|nd|rd|th|ro|o)?';
const OF = '(?: (?:del mes de|de|del|of|in|en))?';
const YEAR = `(?:(?: ,)?${OF} (20\\d\\d|(?<=del )2\\d(?! al? )|este ano|this year|(?<=del )ano pasado|last year))?`;
const UNTIL = '(?:al|a|y|hasta|to|through|thru|and|until|till)(?: (?:el|the))?(?: dia)?';
const RANGE_START = '(?:(?:del|desde|entre|from|between) )?(?:(?:el|the) )?(?:dia )?';
const COUNT = '(\\d{1,3}|un par de|(?:a )?couple(?: of)?|una?|a|one)';
const ORDINAL =
  '(primera?|1r?a|1era?|first|1st|segund[oa]|2d?a|2do|second|2nd|tercera?|3er|third|3rd|cuart[oa]|fourth|4th|ultim[oa]|last)';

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
    `(?<!(?:mande|envie|pague|transferi|deposite|di) a )(?:mes de |month of |este |this |last |pasado )?(?!may i )(${MONTH})s?(?: pasado)?${YEAR}`,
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
    `(?:(?:antes del?|de aqui a|para|hasta) fin(?:al|ales)? del?(?: la)?|(?:lo que (?:queda|resta)|resto) del?(?: la)?|(?:(?:before|by|until) (?:the )?end|rest) of (?:the|this)) (${UNIT})(?! pasad)`,
    ([unit], today) => getUnitPeriod(getUnit(unit), today),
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
