import { addDays, yearOf, type Day } from '@alcorte/domain/day';
import { anyOf } from '@alcorte/domain/merchants/words';
import { extractLetters } from './amountLabels';
import { parseDates, repairDateDigits } from './parseDates';
import { selectBest } from './selectBest';

const MAX_AGE_YEARS = 15;
const MIN_SCORE = 1;
const REPETITION_SCORE = 0.5;

// Labels are matched against letters without spaces, since OCR often merges words.
const PURCHASE_LABEL = /fecha|date|emision|emitido|expedi|venta|compra|operacion/;
const ARRIVAL_LABEL = /entrada|ingreso|llegada/;
const UNRELATED_LABEL = anyOf(
  /vigen|venc|valid[oae]|hasta(?!pronto|luego)|antesde|limite|caduc|expir|apartir|desde|tardar|plazo/,
  /promo|sorteo|periodo|corte(?!s|z)|nacimiento|garantia|entrega|proxim|renova|ultim[ao]/,
  /publicad|^dof|oficio|permiso|resolucion|saldo|puntos|^version/,
);
/** Mexican streets are often named after dates. */
const ADDRESS_LABEL = /\b(?:av|ave|avenida|calle|col|colonia|blvd|calz|esq|prol)\W*$/;
const RANGE_SEPARATOR = /^(?:al?|hasta(?:el)?)$/;
/** Midnight and 23:59 are the times of deadlines. */
const TIME = /(?!00:00|23:59)(?<![\d:])(?:[01]?\d|2[0-3]) ?: ?[0-5]\d/;

interface DateContext {
  /** The text on the date's line, up to the neighbouring dates. */
  before: string;
  after: string;
  /** Adjacent lines; empty when they contain a date of their own. */
  previousLine: string;
  nextLine: string;
}

const hasTime = (text: string) => TIME.test(text.replace(/(?<!\d):/g, ' '));

/** Returns 0 for a date that is not the purchase date. */
function scoreContext({ before, after, previousLine, nextLine }: DateContext): number {
  const fullLabel = extractLetters(before);
  // A number ends the previous field, as in `CORTE: 12 CAJA: 1`.
  const label = extractLetters(before.split(/\b\d+\b/).at(-1) ?? '');
  if (UNRELATED_LABEL.test(label) || ADDRESS_LABEL.test(before)) return 0;
  const isTimestamp = hasTime(before) || hasTime(after);
  const isLabelled = PURCHASE_LABEL.test(fullLabel);
  const timeScore = isTimestamp ? 3 : hasTime(previousLine) || hasTime(nextLine) ? 1 : 0;
  const isInRange =
    label === 'al' || [fullLabel, extractLetters(after)].some((text) => RANGE_SEPARATOR.test(text));
  if (isInRange && !isTimestamp) return 0;
  if (!isLabelled && timeScore === 0 && UNRELATED_LABEL.test(extractLetters(previousLine)))
    return 0;
  return MIN_SCORE + timeScore + (isLabelled ? 2 : 0) - (ARRIVAL_LABEL.test(label) ? 2 : 0);
}

/** Returns the purchase date, which is never after `today`. */
export function extractDate(normalizedLines: string[], today: Day): Day | null {
  const lines = normalizedLines.map(repairDateDigits);
  const isPlausible = (date: Day) => date <= today && yearOf(today) - yearOf(date) <= MAX_AGE_YEARS;
  const datesByLine = lines.map(parseDates);
  const getUndatedLine = (index: number) =>
    datesByLine[index]?.length ? '' : (lines[index] ?? '');

  const unambiguousDates = datesByLine
    .flat()
    .flatMap(({ interpretations }) => (interpretations.length === 1 ? interpretations : []));

  const scores = new Map<Day, number>();
  for (const [lineIndex, line] of lines.entries()) {
    const dates = datesByLine[lineIndex] ?? [];
    for (const [index, { interpretations, startIndex, endIndex }] of dates.entries()) {
      const candidates = interpretations.filter(isPlausible);
      const date = candidates.find((day) => unambiguousDates.includes(day)) ?? candidates[0];
      const score = scoreContext({
        before: line.slice(dates[index - 1]?.endIndex, startIndex),
        after: line.slice(endIndex, dates[index + 1]?.startIndex),
        previousLine: getUndatedLine(lineIndex - 1),
        nextLine: getUndatedLine(lineIndex + 1),
      });
      if (!date || score === 0) continue;
      // A bill that closes after midnight prints two consecutive dates; the first one is kept.
      if (scores.get(addDays(date, -1)) === score) continue;
      const previousScore = scores.get(date);
      scores.set(date, previousScore ? Math.max(previousScore, score) + REPETITION_SCORE : score);
    }
  }
  return selectBest(scores, MIN_SCORE);
}
