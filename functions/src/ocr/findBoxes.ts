import { loadEngine } from './engine';
import type { GreyImage, Point, TextBox } from './geometry';
import { fitCurve, type TextCurve } from './textCurves';

/** The detector takes sides that are multiples of this. */
const TILE = 32;
/** Upscaling improves the detector's recall on small text. */
const MAX_UPSCALE = 2;

function toTextBox([a, b, c, d]: [Point, Point, Point, Point], scale: number): TextBox {
  const along = { x: b.x - a.x + c.x - d.x, y: b.y - a.y + c.y - d.y };
  const down = { x: d.x - a.x + c.x - b.x, y: d.y - a.y + c.y - b.y };
  return {
    centre: { x: (a.x + b.x + c.x + d.x) / 4 / scale, y: (a.y + b.y + c.y + d.y) / 4 / scale },
    angle: Math.atan2(along.y, along.x),
    length: Math.hypot(along.x, along.y) / 2 / scale,
    thickness: Math.hypot(down.x, down.y) / 2 / scale,
  };
}

/** Detects text in a copy of `image` resized to `maxPixels`, which bounds time and memory. */
async function runDetector(image: GreyImage, maxPixels: number, boxType: 'quad' | 'poly') {
  const { sharp, detector, Image } = await loadEngine();
  const scale = Math.min(MAX_UPSCALE, Math.sqrt(maxPixels / (image.width * image.height)));
  const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
  const getPadding = (size: number) => Math.ceil(size / TILE) * TILE - size;
  const { data, info } = await sharp(image.data, {
    raw: { width: image.width, height: image.height, channels: 1 },
  })
    .resize(width, height, { fit: 'fill' })
    .extend({ right: getPadding(width), bottom: getPadding(height), extendWith: 'copy' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const regions = await detector.run(new Image(info.width, info.height, 3, data), {
    inputShape: [3, info.height, info.width],
    boxType,
  });
  return { regions, scale };
}

export async function findBoxes(image: GreyImage, maxPixels: number): Promise<TextBox[]> {
  const { regions, scale } = await runDetector(image, maxPixels, 'quad');
  return regions
    .flatMap(({ points }) => (points ? [toTextBox(points, scale)] : []))
    .filter((box) => box.length >= 1 && box.thickness >= 1);
}

/** Like `findBoxes`, but follows curved text. `image` must be upright. */
export async function findCurves(image: GreyImage, maxPixels: number): Promise<TextCurve[]> {
  const { regions, scale } = await runDetector(image, maxPixels, 'poly');
  return regions.flatMap(
    ({ polygon = [] }) =>
      fitCurve(polygon.map(({ x, y }) => ({ x: x / scale, y: y / scale }))) ?? [],
  );
}
