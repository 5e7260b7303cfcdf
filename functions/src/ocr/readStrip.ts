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

function toPlanes({ ink, width }: Strip, inputWidth: number): Float32Array {
  const plane = STRIP_HEIGHT * inputWidth;
  const planes = new Float32Array(3 * plane);
  for (let y = 0; y < STRIP_HEIGHT; y++)
    for (let x = 0; x < width; x++) planes[y * inputWidth + x] = 1 - 2 * ink[y * width + x]!;
  return planes.copyWithin(plane, 0, plane).copyWithin(2 * plane, 0, plane);
}

/** Decoded here because paddleocr's own recogniser drops where each character stands. */
export async function readStrip(strip: Strip): Promise<Character[]> {
  const { recognition, Tensor, alphabet } = await loadEngine();
  const inputWidth = Math.max(MIN_INPUT_WIDTH, (Math.ceil(strip.width / SLICE) + 1) * SLICE);
  const input = new Tensor('float32', toPlanes(strip, inputWidth), [
    1,
    3,
    STRIP_HEIGHT,
    inputWidth,
  ]);
  const outputs = await recognition.run({ [recognition.inputNames[0]!]: input });
  const output = outputs[recognition.outputNames[0]!]!;
  const [, slices = 0, classes = 0] = output.dims;

  const characters: Character[] = [];
  let previous = '';
  let spaceBefore = 0;
  for (let slice = 0; slice < slices; slice++) {
    const odds = (output.data as Float32Array).subarray(slice * classes, (slice + 1) * classes);
    const { text, index } = alphabet.reduce((a, b) => (odds[b.index]! > odds[a.index]! ? b : a));
    const confidence = odds[index]!;
    const last = characters.at(-1);
    if (text.trim() === '') {
      spaceBefore = Math.max(spaceBefore, odds[classes - 1]!);
    } else if (last && text === previous) {
      last.x += SLICE / 2;
      last.confidence = Math.max(last.confidence, confidence);
    } else {
      characters.push({ text, x: (slice + 0.5) * SLICE, confidence, spaceBefore });
      spaceBefore = 0;
    }
    previous = text;
  }
  return characters;
}
