import { facing, median, rotate, sum, type GreyImage, type TextBox } from './geometry';
import { readStrip } from './readStrip';
import { cutStrip } from './strip';

const DEGREE = Math.PI / 180;
const SAMPLE_BOXES = 5;
/** Upside-down print never reads this well. */
const SURELY_UPRIGHT = 0.95;

/** Only a box much longer than it is thick says which way its text runs. */
export const isLong = (box: TextBox) => box.length > 3 * box.thickness;

function lineAxis(long: TextBox[]): number {
  // Doubled angles, so that opposite directions add up and don't cancel out.
  const pull = (part: (angle: number) => number) =>
    sum(long.map((box) => box.length * part(2 * box.angle)));
  const rough = Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
  return median(long.map((box) => facing(box, rough).angle));
}

async function legibility(image: GreyImage, boxes: TextBox[], direction: number) {
  const confidences: number[] = [];
  for (const box of boxes) {
    const characters = await readStrip(await cutStrip(image, facing(box, direction)));
    // What reads the same either way up is no evidence.
    const telling = characters.filter(({ text }) => /[^\W0689oOxXsSzZHINl1_]/.test(text));
    confidences.push(...telling.map(({ confidence }) => confidence ** 2));
  }
  const score = sum(confidences);
  return { score, sure: confidences.length > 15 && score / confidences.length > SURELY_UPRIGHT };
}

/** The way that most of the text reads, at any angle, upside down included. */
export async function readingDirection(image: GreyImage, boxes: TextBox[]): Promise<number> {
  const long = boxes
    .map((box) => (box.length >= box.thickness ? box : facing(box, box.angle + Math.PI / 2)))
    .filter(isLong);
  const axis = lineAxis(long);
  const oddness = (box: TextBox) => Math.abs(box.length / box.thickness - 9);
  const sample = long.sort((a, b) => oddness(a) - oddness(b)).slice(0, SAMPLE_BOXES);
  const forward = await legibility(image, sample, axis);
  if (forward.sure) return axis;
  const backward = await legibility(image, sample, axis + Math.PI);
  return backward.score > forward.score ? axis + Math.PI : axis;
}

/** Boxes give their angle to about a degree. A row across a whole page needs a tenth of that. */
export function levelRows(boxes: TextBox[], direction: number): number {
  const reach = median(boxes.map((box) => facing(box, direction).thickness)) / 4;
  const alignment = (angle: number) => {
    const heights = boxes.map((box) => rotate(box.centre, -angle).y).sort((a, b) => a - b);
    let score = 0;
    heights.forEach((y, at) => {
      for (let next = at + 1; next < heights.length && heights[next]! - y < reach; next++)
        score += 1 - ((heights[next]! - y) / reach) ** 2;
    });
    return score;
  };
  let best = { angle: direction, score: alignment(direction) };
  for (let step = -20; step <= 20; step++) {
    const angle = direction + step * 0.04 * DEGREE;
    const score = alignment(angle);
    if (score > best.score) best = { angle, score };
  }
  return best.angle;
}
