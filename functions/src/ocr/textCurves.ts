import { computeMedian, type Point, type TextBox } from './geometry';

/** These three distances are in line heights. */
const SAMPLE_SPACING = 3;
const MAX_MERGE_GAP = 0.5;
const MAX_MERGE_OFFSET = 0.35;
const THICKNESS_SAMPLE_FRACTIONS = [0.2, 0.35, 0.5, 0.65, 0.8];

/** A roughly horizontal run of text that may bend. The box fields describe its chord. */
export interface TextCurve extends TextBox {
  /** Sorted by x. */
  centreLine: Point[];
}

const getLeft = ({ centre, length }: TextBox) => centre.x - length / 2;
const getRight = ({ centre, length }: TextBox) => centre.x + length / 2;

function createBox(start: Point, end: Point, thickness: number): TextBox {
  return {
    centre: { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
    angle: Math.atan2(end.y - start.y, end.x - start.x),
    length: end.x - start.x,
    thickness,
  };
}

/** Interpolates `centreLine` at `x`, and extrapolates its end segments. */
export function interpolateY(centreLine: Point[], x: number): number {
  const nextIndex = centreLine.findIndex((point) => point.x > x);
  const endIndex = Math.max(1, nextIndex < 0 ? centreLine.length - 1 : nextIndex);
  const [start, end] = [centreLine[endIndex - 1], centreLine[endIndex]];
  if (!start || !end || start.x === end.x) return start?.y ?? 0;
  return start.y + ((x - start.x) * (end.y - start.y)) / (end.x - start.x);
}

/** Intersects `polygon` with the vertical line at `x`, which must be inside its x range. */
function measureCrossSection(polygon: Point[], x: number) {
  const crossings = polygon.flatMap((end, index) => {
    const start = polygon.at(index - 1) ?? end;
    const isCrossed = Math.min(start.x, end.x) <= x && x < Math.max(start.x, end.x);
    return isCrossed ? [interpolateY([start, end], x)] : [];
  });
  const [top, bottom] = [Math.min(...crossings), Math.max(...crossings)];
  return { centre: { x, y: (top + bottom) / 2 }, height: bottom - top };
}

/** Returns null for a degenerate `polygon`. */
export function fitCurve(polygon: Point[]): TextCurve | null {
  const left = Math.min(...polygon.map(({ x }) => x));
  const width = Math.max(...polygon.map(({ x }) => x)) - left;
  const thickness = computeMedian(
    THICKNESS_SAMPLE_FRACTIONS.map(
      (fraction) => measureCrossSection(polygon, left + fraction * width).height,
    ),
  );
  if (!(width >= 1 && thickness >= 1)) return null;
  // The polygon's ends are rounded, so they are not sampled.
  const innerWidth = Math.max(0, width - thickness);
  const segmentCount = Math.round(innerWidth / (SAMPLE_SPACING * thickness));
  const centreLine = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const offset = segmentCount ? (index / segmentCount - 0.5) * innerWidth : 0;
    return measureCrossSection(polygon, left + width / 2 + offset).centre;
  });
  const getPoint = (x: number) => ({ x, y: interpolateY(centreLine, x) });
  return { ...createBox(getPoint(left), getPoint(left + width), thickness), centreLine };
}

export function listSegments({ centreLine, thickness }: TextCurve): TextBox[] {
  return centreLine.flatMap((start, index) => {
    const end = centreLine[index + 1];
    return end ? [createBox(start, end, thickness)] : [];
  });
}

/** Returns the curve that spans `left` and `right`, or null unless one continues the other. */
function mergePair(left: TextCurve, right: TextCurve): TextCurve | null {
  const { thickness } = left.length > right.length ? left : right;
  if (getLeft(right) - getRight(left) > MAX_MERGE_GAP * thickness) return null;
  const junctionX = (getRight(left) + getLeft(right)) / 2;
  const offset =
    interpolateY(left.centreLine, junctionX) - interpolateY(right.centreLine, junctionX);
  const mismatch = Math.abs(offset) + Math.abs(left.thickness - right.thickness) / 2;
  if (mismatch > MAX_MERGE_OFFSET * thickness) return null;
  const centreLine = [...left.centreLine, ...right.centreLine].sort((a, b) => a.x - b.x);
  const getPoint = (x: number) => ({ x, y: interpolateY(centreLine, x) });
  return {
    ...createBox(getPoint(getLeft(left)), getPoint(getRight(right)), thickness),
    centreLine,
  };
}

/** Padded regions overlap, so recognizing them separately would duplicate shared characters. */
export function mergeAdjacentCurves(row: TextCurve[]): TextCurve[] {
  const curves: TextCurve[] = [];
  for (const curve of row) {
    const previous = curves.at(-1);
    const merged = previous && mergePair(previous, curve);
    if (merged) curves[curves.length - 1] = merged;
    else curves.push(curve);
  }
  return curves;
}
