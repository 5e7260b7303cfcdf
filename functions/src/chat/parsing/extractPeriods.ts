import { addDays, addMonths, monthOf, type Day } from '@alcorte/domain/day';
import { monthsLater } from '@alcorte/domain/calendar/cycle';
import { formatMonth } from '@alcorte/domain/dayText';
import type { Language } from '@alcorte/domain/text';
import { OPERATION_CUES } from '../lexicon/operationCues';
import { listPhrases } from '../lexicon/phrases';
import type { Period } from '../query';
import { EARLIEST_DAY, getPreviousPeriod } from './calendarUnits';
import { PERIOD_RULES } from './periodRules';
import { MONTH, UNIT } from './periodWords';

const compilePattern = (pattern: string) => new RegExp(`(?<=^| )(?:${pattern})(?= |$)`, 'g');

const ARTICLE = '(?: (?:el|la|los|las|the))?';
const PERIOD_START = `${ARTICLE}(?: (?:principios?|inicio|que empezo|start|beginning)(?: de| of)?)?${ARTICLE}`;
const RULES = PERIOD_RULES.map(([pattern, resolve]) => [compilePattern(pattern), resolve] as const);
const UNTIL_NOW = compilePattern(
  '(?:hasta|al?) (?:ahora|ahorita|la fecha|el momento)|al dia de hoy|(?:until|up to|to) now|as of (?:today|now)|(?<!(?:year|month|week) )to date',
);
const DAYS_OF_RELATIVE_MONTH = compilePattern(
  '(?<=(?:(?:el|al|del|dia|the) \\d{1,2}(?:st|nd|rd|th)?|quincena|mitad|half|semana|week|dias|days) )(?:de este mes|of this month|(del mes pasado|of last month))',
);
const MONTHS_WITH_ONE_YEAR = compilePattern(
  `(${MONTH})( (?:y|o|vs|contra|con|que|and|or|than|with)(?: en| in)? (${MONTH})(?: del?| of)? (20\\d\\d))`,
);
const OMITTED_UNIT = compilePattern(
  `((?:est[ea]|this) (${UNIT}) .*?)(?:(?:el|la|al|del) (?:pasad[oa]|anterior)|last(?: one)?$)`,
);
const SPAN = compilePattern(
  `(?:(?:de|del|desde|from)${PERIOD_START} )?@(\\d+) (?:a|al|hasta|to|through|thru|until|till)${ARTICLE} @(\\d+)`,
);
const BETWEEN = compilePattern(`(?:entre|between)${ARTICLE} @(\\d+) (?:y|and)${ARTICLE} @(\\d+)`);
const OPEN_RANGE = compilePattern(
  `(desde|since|a partir del?|despues del?|after|antes del?|before|hasta|until)${PERIOD_START} @(\\d+)|@(\\d+) (?:para aca|pa aca|en adelante|onwards?|@now)`,
);
const COMPARISON_WORD = compilePattern(
  listPhrases(`en cual, which one, ${Object.values(OPERATION_CUES.compare).join()}`).join('|'),
);
const RELATIVE_TO_OTHER = /anterior|previous|prior|before$/;

/** Rewrites phrases that depend on another part of the text as explicit ones. */
function expandShorthand(text: string, today: Day): string {
  return text
    .replace(
      new RegExp(
        `(?<=\\b(?:de|del|from) (?:\\d+ de )?${MONTH} )(?<!va de ${MONTH} )${UNTIL_NOW.source}`,
      ),
      '@now',
    )
    .replace(UNTIL_NOW, '')
    .replace(OMITTED_UNIT, '$1 last $2')
    .replace(DAYS_OF_RELATIVE_MONTH, (_, lastMonth?: string) => {
      const month = addMonths(monthOf(today), lastMonth ? -1 : 0);
      return `de ${formatMonth(month, 'es', 'name')}`;
    })
    .replace(
      MONTHS_WITH_ONE_YEAR,
      (match, first: string, rest: string, second: string, year: string) =>
        first === second ? match : `${first} ${year}${rest}`,
    );
}

/** Replaces each period phrase in `text` with `@index`, where `index` points into `periods`. */
export function extractPeriods(
  text: string,
  today: Day,
  language: Language,
): { text: string; periods: Period[] } {
  const periods: Period[] = [];
  let remainingText = expandShorthand(text, today);

  function replaceMatches(
    pattern: RegExp,
    resolve: (groups: (string | undefined)[], match: string) => Period | null,
  ) {
    remainingText = remainingText.replace(pattern, (match, ...rest: (string | undefined)[]) => {
      const period = resolve(rest.slice(0, -2), match);
      return period ? `@${periods.push(period) - 1}` : match;
    });
  }

  function joinPeriods([firstIndex, lastIndex]: (string | undefined)[]): Period | null {
    const [first, last] = [periods[Number(firstIndex)], periods[Number(lastIndex)]];
    if (!first || !last) return null;
    let { from } = first;
    while (from > last.to) from = monthsLater(from, -12);
    return { from, to: last.to };
  }

  for (const [pattern, resolve] of RULES) {
    replaceMatches(pattern, (groups, match) => {
      const period = resolve(groups, today, language);
      // In "noviembre contra el mes anterior", the previous month is October.
      const reference =
        RELATIVE_TO_OTHER.test(match) && periods.find(({ unit }) => unit === period?.unit);
      return reference ? getPreviousPeriod(reference) : period;
    });
  }
  if (!text.match(COMPARISON_WORD)) {
    replaceMatches(SPAN, joinPeriods);
    replaceMatches(BETWEEN, joinPeriods);
  }
  replaceMatches(OPEN_RANGE, ([preposition = 'desde', index, leadingIndex]) => {
    const period = periods[Number(index ?? leadingIndex)];
    if (!period) return null;
    if (/^(?:antes|before)/.test(preposition))
      return { from: EARLIEST_DAY, to: addDays(period.from, -1) };
    if (/^(?:hasta|until)/.test(preposition)) return { from: EARLIEST_DAY, to: period.to };
    return {
      from: /^(?:despues|after)/.test(preposition) ? addDays(period.to, 1) : period.from,
      to: today,
    };
  });
  return { text: remainingText, periods };
}
