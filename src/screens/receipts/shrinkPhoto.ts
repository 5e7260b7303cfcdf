import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Files } from '../../services/files';

/** A limit on area, not on the longer side, keeps a long, narrow receipt legible. */
const MAX_PIXELS = 4_000_000;
const JPEG_QUALITY = 0.7;

/**
 * Re-encodes the image at `uri` as an upright JPEG in base64, without its EXIF metadata. Deletes
 * the cached source and output files.
 */
export async function shrinkPhoto(uri: string, files: Files): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // A picker may report the dimensions before EXIF rotation, so they are measured here.
    const { width, height } = await context.renderAsync();
    const scale = Math.sqrt(MAX_PIXELS / (width * height));
    if (scale < 1) context.resize({ width: Math.floor(width * scale) });
    const image = await context.renderAsync();
    const output = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    image.release();
    files.discard(output.uri);
    if (!output.base64) throw new Error('saveAsync returned no base64 data');
    return output.base64;
  } finally {
    context.release();
    files.discard(uri);
  }
}
