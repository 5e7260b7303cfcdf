import { loadEngine } from './engine';
import { STRIP_HEIGHT, type Strip } from './strip';

/** The recogniser answers once for each slice of this width. */
const SLICE = 8;
const MIN_INPUT_WIDTH = 96;

export interface Character {
  text: string;
  /** Roughly its middle, in pixels of the strip. */
  x: number;
  confidence: number;
  /** How likely the recogniser found a space since the character before. */
  spaceBefore: number;
}

function toInputPlanes({ ink, width }: Strip, inputWidth: number): Float32Array {
  const planeSize = STRIP_HEIGHT * inputWidth;
  const planes = new Float32Array(3 * planeSize);
  const values = ink.map((density) => 1 - 2 * density);
  for (let y = 0; y < STRIP_HEIGHT; y++)
    planes.set(values.subarray(y * width, (y + 1) * width), y * inputWidth);
  return planes.copyWithin(planeSize, 0, planeSize).copyWithin(2 * planeSize, 0, planeSize);
}

/** Greedy CTC decoding, done here because paddleocr's decoder drops character positions. */
export async function readStrip(strip: Strip): Promise<Character[]> {
  const { runRecognition, alphabet } = await loadEngine();
  const inputWidth = Math.max(MIN_INPUT_WIDTH, (Math.ceil(strip.width / SLICE) + 1) * SLICE);
  const slices = await runRecognition({
    planes: toInputPlanes(strip, inputWidth),
    shape: [1, 3, STRIP_HEIGHT, inputWidth],
  });

  const characters: Character[] = [];
  let previousText = '';
  let spaceBefore = 0;
  for (const [sliceIndex, probabilities] of slices.entries()) {
    const confidence = Math.max(...probabilities);
    const text = alphabet[probabilities.indexOf(confidence)] ?? '';
    const last = characters.at(-1);
    if (text.trim() === '') {
      spaceBefore = Math.max(spaceBefore, probabilities.at(-1) ?? 0);
    } else if (last && text === previousText) {
      last.x += SLICE / 2;
      last.confidence = Math.max(last.confidence, confidence);
    } else {
      characters.push({ text, x: (sliceIndex + 0.5) * SLICE, confidence, spaceBefore });
      spaceBefore = 0;
    }
    previousText = text;
  }
  return characters;
}
