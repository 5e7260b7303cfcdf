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

/** Maps `pixels` to ink density from 0 to 1, for faded, shaded and inverted text alike. */
function normalizeContrast(pixels: Uint8Array): Float32Array {
  const sorted = pixels.slice().sort();
  const getQuantile = (fraction: number) => sorted[Math.floor(sorted.length * fraction)] ?? 0;
  const [dark, median, light] = [getQuantile(0.01), getQuantile(0.5), getQuantile(0.97)];
  const range = Math.max(light - dark, MIN_CONTRAST);
  const isInverted = median - dark < 0.25 * (light - dark);
  return new Float32Array(pixels).map((pixel) => {
    const contrast = isInverted ? pixel - dark : light - pixel;
    return Math.min(1, Math.max(0, contrast / range));
  });
}

/** Scales the image of one horizontal line of text to the model's input height. */
export async function createStrip(line: GreyImage, horizontalScale = 1): Promise<Strip> {
  const { Image } = await loadEngine();
  const width = Math.min(
    MAX_STRIP_WIDTH,
    Math.ceil((horizontalScale * STRIP_HEIGHT * line.width) / line.height),
  );
  const { data } = new Image(line.width, line.height, 1, line.data).resize({
    width,
    height: STRIP_HEIGHT,
  });
  return { ink: normalizeContrast(data), width };
}

export async function cutStrip(image: GreyImage, box: TextBox): Promise<Strip> {
  const { Image } = await loadEngine();
  return createStrip(
    new Image(image.width, image.height, 1, image.data).cropRotated(cornersOf(box)),
  );
}
