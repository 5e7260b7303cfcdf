import { omitWords } from '../text/amounts';
import {
  groupCells,
  measureLeading,
  measureOverlap,
  type Cell,
  type Line,
  type Span,
} from '../text/line';

// Distances between baselines, in type heights.
const LEVEL_LEADING = 0.7;
const WRAP_LEADING = 1.9;
const STACK_LEADING = 3.2;
const MAX_STACKED_LINES = 3;

const WEEKDAY = /^(lun|mar|mi[eé]|jue|vie|s[aá]b|dom)(es|tes|rcoles|ves|rnes|ado|ingo)?[.,]*$/i;

function listLabelCells(line: Line, maxLeft = Infinity): Cell[] {
  const words = omitWords(line.words, line.amounts).filter(({ left }) => left < maxLeft);
  return groupCells(words, line.size).filter(
    ({ text }) => /\p{L}{2}/u.test(text) && !WEEKDAY.test(text),
  );
}

const hasAmountBetween = (line: Line, left: number, right: number) =>
  line.amounts.some((amount) => amount.left >= left && amount.left < right);

/** The nearest text to the left, on the value's line or on one almost level with it. */
function findLeftLabel(lines: readonly Line[], index: number, value: Span) {
  let nearest: { cell: Cell; index: number } | undefined;
  for (const lineIndex of [index, index + 1, index - 1]) {
    const [valueLine, line] = [lines[index], lines[lineIndex]];
    if (!valueLine || !line || Math.abs(measureLeading(valueLine, line)) > LEVEL_LEADING) continue;
    const cell = listLabelCells(line, value.left).at(-1);
    if (!cell || [line, valueLine].some((l) => hasAmountBetween(l, cell.right, value.left)))
      continue;
    if (!nearest || cell.left > nearest.cell.right) nearest = { cell, index: lineIndex };
  }
  return nearest;
}

/** The text stacked above `span`, nearest first, up to a line that has an amount of its own. */
function listCellsAbove(lines: readonly Line[], index: number, span: Span, maxLeading: number) {
  const texts: string[] = [];
  let below = lines[index];
  for (let lineIndex = index - 1; texts.length < MAX_STACKED_LINES; lineIndex--) {
    const line = lines[lineIndex];
    if (!line || !below) break;
    if (measureLeading(line, below) > (texts.length > 0 ? WRAP_LEADING : maxLeading)) break;
    if (line.amounts.some((amount) => measureOverlap(amount, span) > 0)) break;
    const cell = listLabelCells(line).find((candidate) => measureOverlap(candidate, span) > 0);
    if (!cell) continue;
    texts.push(cell.text);
    below = line;
  }
  return texts;
}

/**
 * The texts that could name the value at `value` on `lines[index]`, most likely first: the text to
 * its left, that text with the line that it wraps from, then the headings above the value.
 */
export function findLabels(lines: readonly Line[], index: number, value: Span): string[] {
  const left = findLeftLabel(lines, index, value);
  const labelSpan = { left: left?.cell.left ?? 0, right: value.right };
  const [wrappedCell] = left ? listCellsAbove(lines, left.index, labelSpan, WRAP_LEADING) : [];
  const above = listCellsAbove(lines, index, value, STACK_LEADING);
  return [
    left?.cell.text ?? '',
    wrappedCell ? `${wrappedCell} ${left?.cell.text}` : '',
    ...above.map((_, count) =>
      above
        .slice(0, count + 1)
        .reverse()
        .join(' '),
    ),
  ];
}

export interface Labelled {
  line: Line;
  /** The results of `findLabels`, each through `toLabel`. */
  labels: string[];
}

/** The values that `pattern` names, by page and then by how directly it names them. */
export function filterByLabel<Value extends Labelled>(
  values: readonly Value[],
  pattern: RegExp,
): Value[] {
  return values
    .map((value) => ({ value, rank: value.labels.findIndex((label) => pattern.test(label)) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.value.line.page - b.value.line.page || +(a.rank > 1) - +(b.rank > 1))
    .map(({ value }) => value);
}
