import { computeMedian, sum, type Point, type TextBox } from './geometry';
import { listSegments, type TextCurve } from './textCurves';

/** Maximum vertical offset between two curves of one row, in line heights. */
const MAX_ROW_OFFSET = 0.6;
const MAX_ROW_SLOPE = 0.3;
/** A segment at a steeper angle, in radians, is background text and is not a slope reference. */
const MAX_REFERENCE_ANGLE = 0.45;
/** In line heights. Farther references have a negligible weight. */
const MAX_REFERENCE_DISTANCE = 12;
const INTEGRATION_STEPS = 6;

/** Curl and perspective vary the slope, so it is a distance-weighted mean over `references`. */
function estimateSlope(references: TextBox[], { x, y }: Point): number {
  let weightedSlope = 0;
  let totalWeight = 0;
  for (const { centre, angle, length, thickness } of references) {
    const distance = Math.hypot((centre.x - x) / 2, centre.y - y) / thickness;
    const weight = (length / thickness) ** 2 / (2 + distance) ** 4;
    weightedSlope += weight * Math.tan(angle);
    totalWeight += weight;
  }
  return totalWeight ? weightedSlope / totalWeight : 0;
}

/** Returns the y coordinate at `x` of the row that passes through `start`. */
function extrapolateRow(references: TextBox[], start: Point, x: number): number {
  const nearbyReferences = references.filter(
    ({ centre, thickness }) => Math.abs(centre.y - start.y) < MAX_REFERENCE_DISTANCE * thickness,
  );
  const stepWidth = (x - start.x) / INTEGRATION_STEPS;
  let { y } = start;
  for (let step = 0; step < INTEGRATION_STEPS; step++)
    y += stepWidth * estimateSlope(nearbyReferences, { x: start.x + (step + 0.5) * stepWidth, y });
  return y;
}

const getHorizontalGap = (a: TextBox, b: TextBox) =>
  Math.abs(a.centre.x - b.centre.x) - (a.length + b.length) / 2;

/** Detected boxes are padded, so neighbours in one row may overlap by a small tolerance. */
function hasHorizontalOverlap(a: TextBox, b: TextBox): boolean {
  const tolerance = Math.min((a.thickness + b.thickness) / 2, 0.7 * a.length, 0.7 * b.length);
  return -getHorizontalGap(a, b) > tolerance;
}

/** Returns the pairs of curves that could share a row, sorted by ascending cost. */
function findCandidatePairs(curves: TextCurve[], references: TextBox[]) {
  const pairs = curves.flatMap((left) =>
    curves.flatMap((right) => {
      if (right.centre.x <= left.centre.x || hasHorizontalOverlap(left, right)) return [];
      const start = left.centreLine.at(-1) ?? left.centre;
      const end = right.centreLine[0] ?? right.centre;
      const lineHeight = (left.thickness + right.thickness) / 2;
      if (Math.abs(end.y - start.y) > lineHeight + (end.x - start.x) * MAX_ROW_SLOPE) return [];
      const offset = Math.abs(extrapolateRow(references, start, end.x) - end.y) / lineHeight;
      const cost = offset + (0.01 * getHorizontalGap(left, right)) / lineHeight;
      return offset < MAX_ROW_OFFSET ? [{ left, right, cost }] : [];
    }),
  );
  return pairs.sort((a, b) => a.cost - b.cost);
}

/** Groups `curves` into rows, ordered top to bottom and left to right. */
export function groupRows(curves: TextCurve[]): TextCurve[][] {
  const references = curves
    .flatMap(listSegments)
    .filter(({ angle }) => Math.abs(angle) < MAX_REFERENCE_ANGLE);
  const rowByCurve = new Map(curves.map((curve) => [curve, [curve]]));
  for (const { left, right } of findCandidatePairs(curves, references)) {
    const leftRow = rowByCurve.get(left) ?? [];
    const rightRow = rowByCurve.get(right) ?? [];
    if (leftRow === rightRow) continue;
    if (leftRow.some((a) => rightRow.some((b) => hasHorizontalOverlap(a, b)))) continue;
    leftRow.push(...rightRow);
    for (const curve of rightRow) rowByCurve.set(curve, leftRow);
  }
  const centreX = computeMedian(curves.map(({ centre }) => centre.x));
  return [...new Set(rowByCurve.values())]
    .map((row) => ({
      row: row.sort((a, b) => a.centre.x - b.centre.x),
      y: sum(row.map(({ centre }) => extrapolateRow(references, centre, centreX))) / row.length,
    }))
    .sort((a, b) => a.y - b.y)
    .map(({ row }) => row);
}
