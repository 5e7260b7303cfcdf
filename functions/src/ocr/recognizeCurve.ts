import { computeMedian, sum, type GreyImage } from './geometry';
import { readStrip } from './readStrip';
import { splitWords, type StripWord } from './splitWords';
import { createStrip } from './strip';
import { interpolateY, type TextCurve } from './textCurves';

/** The detector can clip a glyph. Both paddings are in line heights, on each side. */
const HORIZONTAL_PADDING = 0.25;
const VERTICAL_PADDING = 0.08;
/** Faded strokes look like gaps, so a space must also exceed this multiple of the median pitch. */
const MIN_SPACE_PITCH_RATIO = 1.45;
/** Below this mean pitch in pixels, as in double-height text, the model merges `44` into `4`. */
const MIN_MEAN_PITCH = 17;
const CONDENSED_TEXT_SCALE = 1.7;

/** Shifts each pixel column vertically so that the curve's centre line becomes straight. */
function dewarpCurve(
  image: GreyImage,
  { centre, centreLine, length, thickness }: TextCurve,
): GreyImage {
  const width = Math.ceil(length + 2 * HORIZONTAL_PADDING * thickness);
  const height = Math.ceil(thickness * (1 + 2 * VERTICAL_PADDING));
  const clampIndex = (value: number, size: number) => Math.min(size - 1, Math.max(0, value));
  const data = new Uint8Array(width * height);
  for (let x = 0; x < width; x++) {
    const sourceX = clampIndex(Math.round(centre.x - width / 2) + x, image.width);
    const top = interpolateY(centreLine, sourceX) - height / 2;
    const topRow = Math.floor(top);
    const fraction = top - topRow;
    const getPixel = (y: number) =>
      image.data[clampIndex(topRow + y, image.height) * image.width + sourceX] ?? 0;
    for (let y = 0; y < height; y++)
      data[y * width + x] = getPixel(y) * (1 - fraction) + getPixel(y + 1) * fraction;
  }
  return { data, width, height };
}

async function recognizeLine(line: GreyImage, horizontalScale: number) {
  const strip = await createStrip(line, horizontalScale);
  const characters = await readStrip(strip);
  const pitches = characters.slice(1).map(({ x }, index) => x - (characters[index]?.x ?? 0));
  return {
    words: splitWords(characters, strip, MIN_SPACE_PITCH_RATIO * computeMedian(pitches)),
    isCondensed: sum(pitches) < MIN_MEAN_PITCH * pitches.length,
  };
}

export async function recognizeCurve(image: GreyImage, curve: TextCurve): Promise<StripWord[]> {
  const line = dewarpCurve(image, curve);
  const { words, isCondensed } = await recognizeLine(line, 1);
  return isCondensed ? (await recognizeLine(line, CONDENSED_TEXT_SCALE)).words : words;
}
