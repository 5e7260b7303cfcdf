import { isElongated, median, sum, type Point, type TextBox } from './geometry';

/** Maximum vertical offset between two boxes of one row, in line heights. */
const MAX_ROW_OFFSET = 0.6;
const MAX_ROW_SLOPE = 0.3;
/** A box at a steeper angle, in radians, is background text and is not a slope reference. */
const MAX_REFERENCE_ANGLE = 0.45;
const INTEGRATION_STEPS = 6;

/** Curl and perspective vary the slope, so it is a distance-weighted mean over `references`. */
function estimateSlope(references: TextBox[], { x, y }: Point): number {
  let weightedSlope = 0;
  let totalWeight = 0;
  for (const { centre, angle, length, thickness } of references) {
    const distance = Math.hypot((centre.x - x) / 2, centre.y - y) / thickness;
    const weight = Math.min(length / thickness, 12) ** 2 / (2 + distance) ** 4;
    weightedSlope += weight * Math.tan(angle);
    totalWeight += weight;
  }
  return totalWeight ? weightedSlope / totalWeight : 0;
}

/** Returns the y coordinate at `x` of the row that passes through `start`. */
function extrapolateRow(references: TextBox[], start: Point, x: number): number {
  const stepWidth = (x - start.x) / INTEGRATION_STEPS;
  let { y } = start;
  for (let step = 0; step < INTEGRATION_STEPS; step++)
    y += stepWidth * estimateSlope(references, { x: start.x + (step + 0.5) * stepWidth, y });
  return y;
}

const getHorizontalGap = (a: TextBox, b: TextBox) =>
  Math.abs(a.centre.x - b.centre.x) - (a.length + b.length) / 2;

/** Detected boxes are padded, so neighbours in one row may overlap by a small tolerance. */
function hasHorizontalOverlap(a: TextBox, b: TextBox): boolean {
  const tolerance = Math.min((a.thickness + b.thickness) / 2, 0.7 * a.length, 0.7 * b.length);
  return -getHorizontalGap(a, b) > tolerance;
}

/** Returns the pairs of boxes that could share a row, sorted by ascending cost. */
function findCandidatePairs(boxes: TextBox[], references: TextBox[]) {
  const pairs = boxes.flatMap((left) =>
    boxes.flatMap((right) => {
      const deltaX = right.centre.x - left.centre.x;
      const deltaY = right.centre.y - left.centre.y;
      const lineHeight = (left.thickness + right.thickness) / 2;
      if (deltaX <= 0 || hasHorizontalOverlap(left, right)) return [];
      if (Math.abs(deltaY) > lineHeight + deltaX * MAX_ROW_SLOPE) return [];
      const expectedY = extrapolateRow(references, left.centre, right.centre.x);
      const offset = Math.abs(expectedY - right.centre.y) / lineHeight;
      const cost = offset + (0.01 * getHorizontalGap(left, right)) / lineHeight;
      return offset < MAX_ROW_OFFSET ? [{ left, right, cost }] : [];
    }),
  );
  return pairs.sort((a, b) => a.cost - b.cost);
}

/** Groups upright boxes into rows, ordered top to bottom and left to right. */
export function groupRows(detectedBoxes: TextBox[]): TextBox[][] {
  const references = detectedBoxes.filter(
    (box) => isElongated(box) && Math.abs(box.angle) < MAX_REFERENCE_ANGLE,
  );
  const boxes = detectedBoxes.map((box) =>
    isElongated(box) ? box : { ...box, angle: Math.atan(estimateSlope(references, box.centre)) },
  );
  const rowByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const { left, right } of findCandidatePairs(boxes, references)) {
    const leftRow = rowByBox.get(left) ?? [];
    const rightRow = rowByBox.get(right) ?? [];
    if (leftRow === rightRow) continue;
    if (leftRow.some((a) => rightRow.some((b) => hasHorizontalOverlap(a, b)))) continue;
    leftRow.push(...rightRow);
    for (const box of rightRow) rowByBox.set(box, leftRow);
  }
  const centreX = median(boxes.map((box) => box.centre.x));
  return [...new Set(rowByBox.values())]
    .map((row) => ({
      row: row.sort((a, b) => a.centre.x - b.centre.x),
      y: sum(row.map((box) => extrapolateRow(references, box.centre, centreX))) / row.length,
    }))
    .sort((a, b) => a.y - b.y)
    .map(({ row }) => row);
}
