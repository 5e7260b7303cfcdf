import { pointIn, rotate, type Point, type TextBox } from './geometry';

/** Both limits are in line heights. */
const MAX_GAP = 0.5;
const MAX_DEVIATION = 0.15;

const getStartPoint = (box: TextBox) => pointIn(box, -box.length / 2, 0);
const getEndPoint = (box: TextBox) => pointIn(box, box.length / 2, 0);

/** Returns the box that spans `left` and `right`, or null unless they are close and collinear. */
function mergePair(left: TextBox, right: TextBox): TextBox | null {
  const thickness = Math.max(left.thickness, right.thickness);
  if (getStartPoint(right).x - getEndPoint(left).x > MAX_GAP * thickness) return null;
  const [start, end] = [getStartPoint(left), getEndPoint(right)];
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const getDeviation = ({ x, y }: Point) =>
    Math.abs(rotate({ x: x - start.x, y: y - start.y }, -angle).y);
  const deviation = Math.max(getDeviation(getEndPoint(left)), getDeviation(getStartPoint(right)));
  if (deviation > MAX_DEVIATION * thickness) return null;
  const centre = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  return { centre, angle, length: Math.hypot(end.x - start.x, end.y - start.y), thickness };
}

/** Padded boxes overlap, so recognizing them separately would duplicate the shared character. */
export function mergeAdjacentBoxes(row: TextBox[]): TextBox[] {
  const boxes: TextBox[] = [];
  for (const box of row) {
    const previous = boxes.at(-1);
    const merged = previous && mergePair(previous, box);
    if (merged) boxes[boxes.length - 1] = merged;
    else boxes.push(box);
  }
  return boxes;
}
