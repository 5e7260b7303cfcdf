import { splitWord } from './buildLines';
import { MONTH } from './dates';
import {
  createLine,
  hasAmountCell,
  measureLeading,
  measureOverlap,
  type Line,
  type Word,
} from './line';

const LONG_MONTH =
  '(?:Enero|Febrero|Marzo|Abril|Mayo|Junio|Julio|Agosto|Septiembre|Octubre|Noviembre|Diciembre)';
/** Case tells where a month name ends in `deNoviembreTIENDA`. */
const FUSED_MONTH = new RegExp(`^(?:de)?${LONG_MONTH}(?=[A-Z\\d*])`);

/** The start of a date whose cell wraps, and the word that completes it on a following line. */
const WRAPPED_DATES = [
  [`^\\d\\d? de(?=\\s|$)(?!\\s${MONTH}\\b)`, `^${MONTH}\\.?(\\s|$)`],
  [`^\\d\\d?(?=\\t|$)`, `^${MONTH}\\.?(\\t|$)`],
  [`^${MONTH}\\.?(?=\\t| \\d{3}|$)`, '^\\d\\d?(\\t|$)'],
  [`^\\d\\d?[ /-](de )?${MONTH}\\.?(?=\\t|$)`, '^20\\d\\d(\\t|$)'],
].map(([head = '', tail = '']) => ({ head: new RegExp(head), tail: new RegExp(tail) }));

const MAX_WRAP_LEADING = 1.8;
/** Room for a footer, a running header and a repeated table header. */
const MAX_PAGE_BREAK_LINES = 20;

/** Only the statement's own years tell `07-MAR-25` + `0123` from `07-MAR-2501` + `23`. */
function createFusedDatePattern(years: number[]): RegExp {
  const longYears = years.join('|') || '20\\d\\d';
  const shortYears = years.map((year) => String(year).slice(2)).join('|') || '\\d\\d(?!\\d)';
  const year = `(?:${longYears}|(?!${longYears}|20\\d\\d$)(?:${shortYears}))`;
  return new RegExp(`^\\d\\d?[-/](?:${MONTH}|\\d\\d)[-/]${year}(?=[^-/,.:;)])`, 'i');
}

function splitFusedDates(word: Word, fusedDate: RegExp): Word[] {
  const date = fusedDate.exec(word.text) ?? FUSED_MONTH.exec(word.text);
  if (!date) return [word];
  const [head, rest] = splitWord(word, date[0].length);
  return [head, ...splitFusedDates(rest, fusedDate)];
}

/** The indexes of the lines that a cell of `line` could wrap to. */
function listWrapCandidates(lines: Line[], index: number, line: Line): number[] {
  const indexes: number[] = [];
  for (const [offset, next] of lines.slice(index + 1, index + MAX_PAGE_BREAK_LINES).entries()) {
    const isAligned = Math.abs(next.left - line.left) < line.size / 2;
    const isAfterBreak = next.page !== line.page && isAligned && line.amounts.length > 0;
    if (measureLeading(line, next) <= MAX_WRAP_LEADING) indexes.push(index + 1 + offset);
    else if (hasAmountCell(next)) break;
    else if (isAfterBreak) indexes.push(index + 1 + offset);
  }
  return indexes;
}

/** Moves the wrapped end of the date that starts `lines[index]` up to it. */
function joinWrappedDate(lines: Line[], index: number): void {
  const line = lines[index];
  if (!line) return;
  for (const { head, tail } of WRAPPED_DATES) {
    const wordCount = head.exec(line.folded)?.[0].split(' ').length;
    const lastWord = wordCount && line.words[wordCount - 1];
    if (!lastWord) continue;
    for (const nextIndex of listWrapCandidates(lines, index, line)) {
      const next = lines[nextIndex];
      const tailWord = next?.words[0];
      if (!tailWord || !tail.test(next.folded)) continue;
      if (measureOverlap(tailWord, { left: line.left, right: lastWord.right }) <= 0) continue;
      const movedWord = { ...lastWord, text: tailWord.text, left: lastWord.right };
      const words = [...line.words.slice(0, wordCount), movedWord, ...line.words.slice(wordCount)];
      lines[index] = createLine(words, line);
      lines[nextIndex] = createLine(next.words.slice(1), next);
      return;
    }
  }
}

/** Separates dates from text that touches them, and joins dates that wrap over two lines. */
export function repairDates(lines: readonly Line[], years: number[]): Line[] {
  const fusedDate = createFusedDatePattern(years);
  const isFused = ({ text }: Word, index: number) =>
    index < 3 && (fusedDate.test(text) || FUSED_MONTH.test(text));
  const repairedLines = lines.map((line) => {
    if (!line.words.some(isFused)) return line;
    const words = line.words.flatMap((word) => splitFusedDates(word, fusedDate));
    return createLine(words, line);
  });
  for (let index = 0; index < repairedLines.length; index++) joinWrappedDate(repairedLines, index);
  return repairedLines.filter((line) => line.words.length > 0);
}
