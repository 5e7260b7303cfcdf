import type { Random } from '../random';

/** What differs between two printings of one layout. */
export interface PrintStyle {
  font: string;
  fontSize: number;
  lineHeight: number;
  /** The fraction of the page's height that is filled, which moves every page break. */
  pageFill: number;
  /** Maps a layout's x position to the printed one. */
  shiftX: (x: number) => number;
  /** How much text each PDF text operator draws. */
  textRun: 'cell' | 'word';
  /** The font size is 1 and the matrix scales it, as many report writers do. */
  scaledByMatrix: boolean;
  /** The content stream holds the cells column by column, not in reading order. */
  columnOrder: boolean;
}

export const DEFAULT_STYLE: PrintStyle = {
  font: 'Helvetica',
  fontSize: 7.5,
  lineHeight: 10.5,
  pageFill: 1,
  shiftX: (x) => x,
  textRun: 'cell',
  scaledByMatrix: false,
  columnOrder: false,
};

const FONTS = [
  { font: 'Helvetica', maxFontSize: 8 },
  { font: 'Helvetica-Bold', maxFontSize: 7.5 },
  { font: 'Times-Roman', maxFontSize: 8.5 },
  { font: 'Courier', maxFontSize: 7 },
];

export function generateStyle(random: Random): PrintStyle {
  const { font, maxFontSize } = random.pick(FONTS);
  const fontSize = maxFontSize - random.next() * 1.5;
  const pageShift = random.between(-5, 5);
  const phase = random.next() * 2 * Math.PI;
  return {
    font,
    fontSize,
    lineHeight: fontSize * (1.25 + random.next() * 0.4),
    pageFill: 0.7 + random.next() * 0.3,
    // A low-frequency sine shifts each column by a different offset, and keeps a heading aligned
    // with its numbers.
    shiftX: (x) => x + pageShift + 4 * Math.sin(phase + x / 60),
    textRun: random.pick(['cell', 'cell', 'word'] as const),
    scaledByMatrix: random.next() < 0.3,
    columnOrder: random.next() < 0.3,
  };
}
