import {
  facing,
  isElongated,
  computeMedian,
  rotate,
  sum,
  type GreyImage,
  type TextBox,
} from './geometry';
import { readStrip } from './readStrip';
import { cutStrip } from './strip';

const DEGREE = Math.PI / 180;
const SAMPLE_BOXES = 5;
const SAMPLE_ASPECT_RATIO = 9;
/** Upside-down print never reads this well. */
const SURELY_UPRIGHT = 0.95;

function lineAxis(long: TextBox[]): number {
  // Doubled angles, so that opposite directions add up and don't cancel out.
  const pull = (part: (angle: number) => number) =>
    sum(long.map((box) => box.length * part(2 * box.angle)));
  const rough = Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
  return computeMedian(long.map((box) => facing(box, rough).angle));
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

/** Returns the dominant reading direction in radians, for any rotation including 180°. */
export async function detectTextAngle(image: GreyImage, boxes: TextBox[]): Promise<number> {
  const elongatedBoxes = boxes
    .map((box) => (box.length >= box.thickness ? box : facing(box, box.angle + Math.PI / 2)))
    .filter(isElongated);
  const axis = lineAxis(elongatedBoxes);
  const getAspectError = (box: TextBox) =>
    Math.abs(box.length / box.thickness - SAMPLE_ASPECT_RATIO);
  const sample = elongatedBoxes
    .sort((a, b) => getAspectError(a) - getAspectError(b))
    .slice(0, SAMPLE_BOXES);
  const forward = await legibility(image, sample, axis);
  if (forward.sure) return axis;
  const backward = await legibility(image, sample, axis + Math.PI);
  return backward.score > forward.score ? axis + Math.PI : axis;
}

/** Refines `textAngle` from about 1° of error to the 0.1° that a page-wide row requires. */
export function refineTextAngle(boxes: TextBox[], textAngle: number): number {
  const tolerance = computeMedian(boxes.map((box) => facing(box, textAngle).thickness)) / 4;
  const scoreAlignment = (angle: number) => {
    const offsets = boxes.map((box) => rotate(box.centre, -angle).y).sort((a, b) => a - b);
    let score = 0;
    offsets.forEach((offset, index) => {
      for (let nextIndex = index + 1; nextIndex < offsets.length; nextIndex++) {
        const distance = (offsets[nextIndex] ?? Infinity) - offset;
        if (distance >= tolerance) break;
        score += 1 - (distance / tolerance) ** 2;
      }
    });
    return score;
  };
  let best = { angle: textAngle, score: scoreAlignment(textAngle) };
  for (let step = -20; step <= 20; step++) {
    const angle = textAngle + step * 0.04 * DEGREE;
    const score = scoreAlignment(angle);
    if (score > best.score) best = { angle, score };
  }
  return best.angle;
}
