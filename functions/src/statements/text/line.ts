import { fold } from '@alcorte/domain/text';
import { findAmounts, type Amount } from './amounts';

/** A horizontal extent, in points from the page's left edge. */
export interface Span {
  left: number;
  right: number;
}

export interface Word extends Span {
  text: string;
  /** The baseline, in points from the top of the page. */
  y: number;
  /** The height of the type. Most tolerances are multiples of it. */
  size: number;
  /** From 0 to 1, for a word that OCR read. */
  confidence?: number;
}

/** Words that only ordinary spaces separate. */
export interface Cell extends Span {
  text: string;
}

export interface Line extends Span {
  page: number;
  y: number;
  size: number;
  words: Word[];
  /** Lower case with no accents. A space separates words, and a tab separates cells. */
  folded: string;
  amounts: Amount[];
  /** Some of its words come from OCR. */
  isRecognized: boolean;
}

const CELL_GAP = 0.75;

const isCellGap = (before: Span, after: Span, size: number) =>
  after.left - before.right > size * CELL_GAP;

/** Negative when the spans are apart. */
export const measureOverlap = (a: Span, b: Span): number =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** The distance between two baselines in type heights. Infinite across pages. */
export const measureLeading = (above: Line, below: Line): number =>
  above.page === below.page ? (below.y - above.y) / Math.max(above.size, below.size) : Infinity;

export const isAfter = (line: Line, other: Line): boolean =>
  line.page === other.page ? line.y > other.y : line.page > other.page;

export const hasAmountCell = ({ amounts }: Line): boolean =>
  amounts.some(({ isDetached }) => isDetached);

/** Only the letters, so that footnote digits, punctuation and spacing don't affect a match. */
export const toLabel = (text: string): string => fold(text).replace(/[^a-z]/g, '');

export function groupCells(words: readonly Word[], size: number): Cell[] {
  const cells: Cell[] = [];
  for (const word of words) {
    const cell = cells.at(-1);
    if (cell && !isCellGap(cell, word, size)) {
      cell.text += ` ${word.text}`;
      cell.right = word.right;
    } else cells.push({ text: word.text, left: word.left, right: word.right });
  }
  return cells;
}

/** `words` must be sorted from left to right. */
export function createLine(
  words: Word[],
  { page, y, size, isRecognized }: Pick<Line, 'page' | 'y' | 'size' | 'isRecognized'>,
): Line {
  let text = '';
  let previous: Word | undefined;
  for (const word of words) {
    if (previous) text += isCellGap(previous, word, size) ? '\t' : ' ';
    text += word.text;
    previous = word;
  }
  return {
    page,
    y,
    size,
    isRecognized,
    words,
    left: words[0]?.left ?? 0,
    right: previous?.right ?? 0,
    folded: fold(text),
    amounts: findAmounts(words, size),
  };
}
