import { loadEngine } from './engine';
import type { GreyImage } from './geometry';

/** Admits a 50-megapixel camera's output. */
const MAX_INPUT_PIXELS = 64_000_000;
const MAX_OUTPUT_PIXELS = 6_000_000;
const MIN_DIMENSION = 32;
const MAX_DIMENSION = 16_000;

/** Magic bytes of JPEG, PNG and WebP, checked first so that an upload reaches no other decoder. */
const FILE_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

/** Decodes `bytes` to greyscale with the EXIF orientation applied, or returns the failure reason. */
export async function decodePhoto(
  bytes: Uint8Array,
): Promise<GreyImage | 'not-image' | 'too-large'> {
  if (!FILE_SIGNATURE.test(Buffer.from(bytes.subarray(0, 12)).toString('hex'))) return 'not-image';
  const { sharp } = await loadEngine();
  try {
    const photo = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { width, height } = (await photo.metadata()).autoOrient;
    if (width * height > MAX_INPUT_PIXELS || Math.max(width, height) > MAX_DIMENSION)
      return 'too-large';
    if (Math.min(width, height) < MIN_DIMENSION) return 'not-image';
    const scale = Math.min(1, Math.sqrt(MAX_OUTPUT_PIXELS / (width * height)));
    const { data, info } = await photo
      .resize(Math.round(width * scale))
      .flatten({ background: 'white' })
      .greyscale()
      .normalise({ lower: 0, upper: 100 })
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch {
    return 'not-image';
  }
}
