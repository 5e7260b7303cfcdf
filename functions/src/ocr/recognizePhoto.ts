import { detectTextAngle } from './direction';
import { findBoxes } from './findBoxes';
import { facing, isElongated, median, sum, type GreyImage, type TextBox } from './geometry';
import { groupRows } from './groupRows';
import { mergeAdjacentBoxes } from './mergeAdjacentBoxes';
import { readBox, type PlacedWord } from './readBox';
import { cropToText } from './transformImage';

const COARSE_PASS_PIXELS = 700_000;
const MAX_FINE_PASS_PIXELS = 1_400_000;
/** The line height, in pixels, at which the detector best separates adjacent lines. */
const TARGET_LINE_HEIGHT = 26;
/** Crop margin in line heights, since the coarse pass can miss a faint line. */
const CROP_MARGIN_LINES = 6;
/** Exceeds the longest receipt, and bounds the run time on a page of small text. */
const MAX_BOX_COUNT = 600;

export interface OcrLine {
  text: string;
  /** Mean word confidence, from 0 to 1. */
  confidence: number;
}

async function recognizeRow(image: GreyImage, row: TextBox[]): Promise<OcrLine | null> {
  const words: PlacedWord[] = [];
  for (const box of mergeAdjacentBoxes(row)) words.push(...(await readBox(image, box)));
  if (words.length === 0) return null;
  return {
    text: words.map(({ text }) => text).join(' '),
    confidence: sum(words.map(({ confidence }) => confidence)) / words.length,
  };
}

/**
 * Recognizes the lines of a photographed document, top to bottom. A coarse detection pass finds
 * the text's region, angle and size; a fine pass runs on the upright crop.
 */
export async function recognizePhoto(photo: GreyImage): Promise<OcrLine[]> {
  const coarseBoxes = await findBoxes(photo, COARSE_PASS_PIXELS);
  const textAngle = await detectTextAngle(photo, coarseBoxes);
  const lineBoxes = coarseBoxes.map((box) => facing(box, textAngle)).filter(isElongated);
  if (lineBoxes.length === 0) return [];

  const lineHeight = median(lineBoxes.map((box) => box.thickness));
  const crop = await cropToText(photo, lineBoxes, textAngle, CROP_MARGIN_LINES * lineHeight);
  const targetPixels = crop.width * crop.height * (TARGET_LINE_HEIGHT / lineHeight) ** 2;
  const boxes = (await findBoxes(crop, Math.min(targetPixels, MAX_FINE_PASS_PIXELS)))
    .slice(0, MAX_BOX_COUNT)
    .map((box) => facing(box, 0));

  const lines: OcrLine[] = [];
  for (const row of groupRows(boxes)) {
    const line = await recognizeRow(crop, row);
    if (line) lines.push(line);
  }
  return lines;
}
