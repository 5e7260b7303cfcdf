import { pointIn, type GreyImage, type Point, type TextBox } from './geometry';
import { readStrip } from './readStrip';
import { splitWords } from './splitWords';
import { cutStrip } from './strip';

/** `start` and `end` are the middles of its first and last edge, in pixels of the image. */
interface PlacedWord {
  text: string;
  start: Point;
  end: Point;
  /** That of its least sure character, from 0 to 1. */
  confidence: number;
}

/** The detector can stop short of a sign or a last digit. In box heights, both ends together. */
const END_MARGIN = 0.4;

export async function readBox(image: GreyImage, found: TextBox): Promise<PlacedWord[]> {
  const length = Math.max(found.length + END_MARGIN * found.thickness, found.thickness);
  const box = { ...found, length };
  const strip = await cutStrip(image, box);
  const place = (x: number) => pointIn(box, (x / strip.width - 0.5) * length, 0);
  return splitWords(await readStrip(strip), strip).map(({ from, to, ...word }) => ({
    ...word,
    start: place(from),
    end: place(to),
  }));
}
