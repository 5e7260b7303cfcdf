import { loadEngine } from './engine';
import { cornersOf, type GreyImage, type TextBox } from './geometry';

/** The height that the recogniser was trained on. */
export const STRIP_HEIGHT = 48;
/** Longer than any line of print; it bounds the cost of a stray rule or pattern. */
const MAX_STRIP_WIDTH = 4000;
/** Below this, the difference between ink and paper is noise and is not stretched further. */
const MIN_CONTRAST = 40;

/** A box cut out and set level. `ink` runs from 0 for paper to 1 for print, row by row. */
export interface Strip {
  ink: Float32Array;
  width: number;
}

/** Makes faded, shaded and white-on-dark print look alike. */
function toInk(pixels: Uint8Array): Float32Array {
  const sorted = pixels.slice().sort();
  const level = (share: number) => sorted[Math.floor(sorted.length * share)]!;
  const [dark, usual, light] = [level(0.01), level(0.5), level(0.97)];
  const range = Math.max(light - dark, MIN_CONTRAST);
  const lightOnDark = usual - dark < 0.25 * (light - dark);
  const ink = new Float32Array(pixels.length);
  for (let at = 0; at < pixels.length; at++) {
    const depth = lightOnDark ? pixels[at]! - dark : light - pixels[at]!;
    ink[at] = Math.min(1, Math.max(0, depth / range));
  }
  return ink;
}

export async function cutStrip(image: GreyImage, box: TextBox): Promise<Strip> {
  const { Image } = await loadEngine();
  const width = Math.min(MAX_STRIP_WIDTH, Math.ceil((STRIP_HEIGHT * box.length) / box.thickness));
  const { data } = new Image(image.width, image.height, 1, image.data)
    .cropRotated(cornersOf(box))
    .resize({ width, height: STRIP_HEIGHT });
  return { ink: toInk(data), width };
}
