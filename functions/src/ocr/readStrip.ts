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
  const { recognition, Tensor, alphabet } = await loadEngine();
  const inputWidth = Math.max(MIN_INPUT_WIDTH, (Math.ceil(strip.width / SLICE) + 1) * SLICE);
  const inputShape = [1, 3, STRIP_HEIGHT, inputWidth];
  const input = new Tensor('float32', toInputPlanes(strip, inputWidth), inputShape);
  const [output] = Object.values(await recognition.run({ x: input }));
  if (!output) throw new Error('The recognition model returned no output tensor');
  const [, sliceCount = 0, classCount = 0] = output.dims;
  const probabilities = output.data as Float32Array;

  const characters: Character[] = [];
  let previousText = '';
  let spaceBefore = 0;
  for (let slice = 0; slice < sliceCount; slice++) {
    const getProbability = (classIndex: number) =>
      probabilities[slice * classCount + classIndex] ?? 0;
    const { text, index } = alphabet.reduce((a, b) =>
      getProbability(b.index) > getProbability(a.index) ? b : a,
    );
    const confidence = getProbability(index);
    const last = characters.at(-1);
    if (text.trim() === '') {
      spaceBefore = Math.max(spaceBefore, getProbability(classCount - 1));
    } else if (last && text === previousText) {
      last.x += SLICE / 2;
      last.confidence = Math.max(last.confidence, confidence);
    } else {
      characters.push({ text, x: (slice + 0.5) * SLICE, confidence, spaceBefore });
      spaceBefore = 0;
    }
    previousText = text;
  }
  return characters;
}
