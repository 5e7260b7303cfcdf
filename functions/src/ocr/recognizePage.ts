import { detectTextAngle, refineTextAngle } from './direction';
import { loadEngine } from './engine';
import { findBoxes } from './findBoxes';
import { facing, rotate, type GreyImage, type Point, type TextBox } from './geometry';
import { readBox } from './readBox';

/** The resolution to render a page at. */
export const OCR_DPI = 200;

const DETECTION_PIXELS = 1_600_000;
/** The share of a detected box that the letters fill. */
const LETTER_HEIGHT = 0.75;

/** Raw pixels, row by row with no padding. The order of the colours doesn't matter. */
export interface PageImage {
  data: Uint8Array;
  width: number;
  height: number;
  channels: 1 | 3 | 4;
}

/** In pixels of the straightened page. `confidence` is that of its least sure character. */
interface OcrWord {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
  confidence: number;
}

function straightener({ width, height }: GreyImage, direction: number) {
  const sideways = Math.abs(Math.sin(direction)) > Math.SQRT1_2;
  const [across, down] = sideways ? [height, width] : [width, height];
  return (point: Point): Point => {
    const { x, y } = rotate({ x: point.x - width / 2, y: point.y - height / 2 }, -direction);
    return { x: x + across / 2, y: y + down / 2 };
  };
}

/** Recognizes the words of a rendered or scanned page, at any rotation. */
export async function recognizePage({ data, ...raw }: PageImage): Promise<OcrWord[]> {
  const { sharp } = await loadEngine();
  const pixels = await sharp(data, { raw }).removeAlpha().greyscale().raw().toBuffer();
  const page = { data: pixels, width: raw.width, height: raw.height };
  const boxes = await findBoxes(page, Math.min(DETECTION_PIXELS, pixels.length));
  const textAngle = refineTextAngle(boxes, await detectTextAngle(page, boxes));
  const deskewPoint = straightener(page, textAngle);

  async function recognizeBox(detectedBox: TextBox): Promise<OcrWord[]> {
    const box = { ...facing(detectedBox, textAngle), angle: textAngle };
    const centreY = deskewPoint(box.centre).y;
    const halfHeight = (box.thickness * LETTER_HEIGHT) / 2;
    return (await readBox(page, box)).map(({ start, end, ...word }) => ({
      ...word,
      left: deskewPoint(start).x,
      right: deskewPoint(end).x,
      top: centreY - halfHeight,
      bottom: centreY + halfHeight,
    }));
  }

  return (await Promise.all(boxes.map(recognizeBox))).flat();
}
