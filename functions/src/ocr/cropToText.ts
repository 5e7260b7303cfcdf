import { loadEngine } from './engine';
import { cornersOf, rotate, type GreyImage, type TextBox } from './geometry';

async function createPipeline({ data, width, height }: GreyImage) {
  const { sharp } = await loadEngine();
  return sharp(data, { raw: { width, height, channels: 1 } })
    .greyscale()
    .raw();
}

/** Returns the pixel range that covers `offsets`, which are relative to the axis's centre. */
function getCropRange(offsets: number[], axisLength: number, margin: number) {
  const start = Math.max(0, Math.floor(axisLength / 2 + Math.min(...offsets) - margin));
  const end = Math.min(axisLength, Math.ceil(axisLength / 2 + Math.max(...offsets) + margin));
  return { start, length: end - start };
}

/** Rotates `image` so that `textAngle` is horizontal, and crops to `boxes` plus `margin` pixels. */
export async function cropToText(
  image: GreyImage,
  boxes: TextBox[],
  textAngle: number,
  margin: number,
): Promise<GreyImage> {
  const { data, info } = await (
    await createPipeline(image)
  )
    .rotate((-textAngle * 180) / Math.PI, { background: 'grey' })
    .toBuffer({ resolveWithObject: true });
  const corners = boxes
    .flatMap(cornersOf)
    .map(({ x, y }) => rotate({ x: x - image.width / 2, y: y - image.height / 2 }, -textAngle));
  const offsetsX = corners.map(({ x }) => x);
  const offsetsY = corners.map(({ y }) => y);
  const { start: left, length: width } = getCropRange(offsetsX, info.width, margin);
  const { start: top, length: height } = getCropRange(offsetsY, info.height, margin);
  const rotated = await createPipeline({ data, ...info });
  const crop = rotated.extract({ left, top, width, height }).normalise({ lower: 0, upper: 99 });
  return { data: await crop.toBuffer(), width, height };
}
