import { countBy } from '../numbers';
import type { RowDates } from './rowDates';
import type { BodyLine } from './table';

/** The lines of one printed row. */
export interface RowGroup {
  /** Null where the date is printed only on the day's first row. */
  dates: RowDates | null;
  amountLine: BodyLine | null;
  lines: BodyLine[];
}

/** A row's date and amount lines, by index in the table's body. */
interface Anchor extends Omit<RowGroup, 'lines'> {
  first: number;
  last: number;
}

const GAP_TOLERANCE_POINTS = 1.5;
const OCR_GAP_TOLERANCE_POINTS = 3.5;
const MIN_CENTRED_SHARE = 0.35;
const MIN_STACKED_DATE_ROWS = 3;

/** In points. NaN across a page break. */
function measureGap(body: readonly BodyLine[], from: number, to: number): number {
  const [above, below] = [body[from]?.line, body[to]?.line];
  return above && above.page === below?.page ? below.y - above.y : NaN;
}

function findAnchors(body: readonly BodyLine[], hasAmount: boolean[]): Anchor[] {
  const anchors: Anchor[] = [];
  body.forEach((bodyLine, index) => {
    const { dates } = bodyLine;
    const amountLine = hasAmount[index] ? bodyLine : null;
    if (!dates && !amountLine) return;
    const anchor = anchors.at(-1);
    if (anchor && !dates && !anchor.amountLine) {
      Object.assign(anchor, { amountLine, last: index });
      return;
    }
    anchors.push({ dates, amountLine, first: index, last: index });
  });
  return anchors;
}

/** Where rows print their amount above their date, pairs each date with the amount before it. */
function findAmountFirstAnchors(body: readonly BodyLine[], hasAmount: boolean[]): Anchor[] {
  const reverseIndex = (index: number) => body.length - 1 - index;
  return findAnchors([...body].reverse(), [...hasAmount].reverse())
    .map((anchor) => ({
      ...anchor,
      first: reverseIndex(anchor.last),
      last: reverseIndex(anchor.first),
    }))
    .reverse();
}

/** Dates lead their amounts, unless only the other order leaves no date or amount unpaired. */
function selectAnchors(body: readonly BodyLine[], hasAmount: boolean[]): Anchor[] {
  const isComplete = (anchors: Anchor[]) =>
    anchors.every(({ dates, amountLine }) => dates && amountLine);
  const dateFirst = findAnchors(body, hasAmount);
  if (isComplete(dateFirst)) return dateFirst;
  // A posting date can be printed under each row's operation date.
  const hasStackedDates =
    dateFirst.length % 2 === 0 &&
    dateFirst.length >= 2 * MIN_STACKED_DATE_ROWS &&
    dateFirst.every(({ dates, amountLine }, index) => dates && !amountLine === (index % 2 === 1));
  if (hasStackedDates) return dateFirst.filter(({ amountLine }) => amountLine);
  const amountFirst = findAmountFirstAnchors(body, hasAmount);
  return isComplete(amountFirst) ? amountFirst : dateFirst;
}

/**
 * The index of each row's first line. Text belongs to the row above it, unless the table centres
 * its rows vertically: then the widest gap between two anchors separates their rows.
 */
function findRowStarts(body: readonly BodyLine[], anchors: Anchor[]): number[] {
  if (anchors.length === 1) return [0];
  const intervals = anchors.map(({ first }, index) => {
    const from = anchors[index - 1]?.last ?? first;
    const gaps: number[] = [];
    for (let above = from; above < first; above++) gaps.push(measureGap(body, above, above + 1));
    return { from, first, gaps };
  });
  const measuredIntervals = intervals.filter(({ gaps }) => gaps.length > 1 && !gaps.includes(NaN));
  const tolerance = body.some(({ line }) => line.isRecognized)
    ? OCR_GAP_TOLERANCE_POINTS
    : GAP_TOLERANCE_POINTS;
  const centredCount = countBy(
    measuredIntervals,
    ({ gaps }) => (gaps.at(-1) ?? 0) < Math.max(...gaps) - tolerance,
  );
  if (centredCount <= measuredIntervals.length * MIN_CENTRED_SHARE)
    return anchors.map(({ first }) => first);

  // A page break separates rows only when no gap beside it is as wide as those between rows.
  const pageBreakGap = Math.min(...measuredIntervals.map(({ gaps }) => Math.max(...gaps))) - 0.5;
  return intervals.map(({ from, first, gaps }, index) => {
    if (index === 0) {
      let start = first;
      while (start > 0 && !(measureGap(body, start - 1, start) > pageBreakGap)) start--;
      return start;
    }
    const widths = gaps.map((gap) => gap || pageBreakGap);
    return from + 1 + widths.lastIndexOf(Math.max(...widths));
  });
}

export function groupRows(
  body: readonly BodyLine[],
  hasAmount: (bodyLine: BodyLine) => boolean,
): RowGroup[] {
  const anchors = selectAnchors(body, body.map(hasAmount));
  const starts = findRowStarts(body, anchors);
  return anchors.map(({ dates, amountLine }, index) => ({
    dates,
    amountLine,
    lines: body.slice(starts[index], starts[index + 1]),
  }));
}
