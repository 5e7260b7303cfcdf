import { cropToText } from './cropToText';
import { detectTextAngle } from './direction';
import { findBoxes, findCurves } from './findBoxes';
import { facing, isElongated, computeMedian, sum, type GreyImage } from './geometry';
import { groupRows } from './groupRows';
import { recognizeCurve } from './recognizeCurve';
import type { StripWord } from './splitWords';
import { mergeAdjacentCurves, type TextCurve } from './textCurves';

/** Detector input sizes. The fine pass scales text to `lineHeight` pixels, up to `maxFinePixels`. */
const RESOLUTIONS = {
  standard: { coarsePixels: 700_000, maxFinePixels: 1_400_000, lineHeight: 26 },
  high: { coarsePixels: 2_000_000, maxFinePixels: 2_000_000, lineHeight: 38 },
};
export type Resolution = keyof typeof RESOLUTIONS;

/** In line heights. The coarse pass can miss faint lines and a column of short amounts. */
const CROP_MARGIN = 8;
/** Exceeds the longest receipt, and bounds the run time on a page of small text. */
const MAX_CURVE_COUNT = 600;

export interface OcrLine {
  text: string;
  /** Mean word confidence, from 0 to 1. */
  confidence: number;
}

async function recognizeRow(image: GreyImage, row: TextCurve[]): Promise<OcrLine | null> {
  const words: StripWord[] = [];
  for (const curve of mergeAdjacentCurves(row)) words.push(...(await recognizeCurve(image, curve)));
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
export async function recognizePhoto(photo: GreyImage, resolution: Resolution): Promise<OcrLine[]> {
  const { coarsePixels, maxFinePixels, lineHeight } = RESOLUTIONS[resolution];
  const coarseBoxes = await findBoxes(photo, coarsePixels);
  const textAngle = await detectTextAngle(photo, coarseBoxes);
  const lineBoxes = coarseBoxes.map((box) => facing(box, textAngle)).filter(isElongated);
  if (lineBoxes.length === 0) return [];

  const textHeight = computeMedian(lineBoxes.map((box) => box.thickness));
  const crop = await cropToText(photo, coarseBoxes, textAngle, CROP_MARGIN * textHeight);
  const targetPixels = crop.width * crop.height * (lineHeight / textHeight) ** 2;
  const curves = await findCurves(crop, Math.min(targetPixels, maxFinePixels));

  const rows = groupRows(curves.slice(0, MAX_CURVE_COUNT));
  const lines = await Promise.all(rows.map((row) => recognizeRow(crop, row)));
  return lines.filter((line) => line !== null);
}
