import { groupBy } from '@alcorte/domain/lists';
import { sumBy } from '../numbers';
import type { Word } from '../text/line';
import { decodeEbcdic } from './ebcdic';

/** In PDF user space, where y grows upwards. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A page's characters, by index. */
interface TextLayer {
  codes: Uint16Array;
  cropBox: Box;
  getBox(index: number): Box;
  getOrigin(index: number): { x: number; y: number };
  /** Clockwise, in radians. */
  getAngle(index: number): number;
}

/** Characters between two whitespace characters. `end` is exclusive. */
interface Token {
  start: number;
  end: number;
  quarterTurns: number;
}

/** In quarter turns. It admits slanted type and rejects diagonal watermarks. */
const MAX_SLANT = 0.22;
const WATERMARK_SIZE_RATIO = 0.06;
const MIN_SIZE = 4;
/** PDFium reports a hyphen at the end of a line as 0x02 or 0xFFFE. */
const MINUS_CODES = new Set([0x02, 0xad, 0x2010, 0x2011, 0x2012, 0x2013, 0x2014, 0x2212, 0xfffe]);

const isWhitespace = (code: number) =>
  (code <= 0x20 && code !== 0x02) ||
  code === 0xa0 ||
  (code >= 0x2000 && code <= 0x200b) ||
  code === 0x202f;

function decodeCharacter(code = 0): string {
  const isAscii = code > 0x20 && code < 0x7f;
  return !isAscii && MINUS_CODES.has(code) ? '-' : String.fromCharCode(code);
}

/** The box as a reader of text turned by `quarterTurns` sees it, with y growing downwards. */
function orientBox({ left, top, right, bottom }: Box, quarterTurns: number): Box {
  if (quarterTurns === 0) return { left, right, top: -top, bottom: -bottom };
  if (quarterTurns === 1) return { left: -top, right: -bottom, top: -right, bottom: -left };
  if (quarterTurns === 2) return { left: -right, right: -left, top: bottom, bottom: top };
  return { left: bottom, right: top, top: left, bottom: right };
}

function findTokens(codes: Uint16Array, layer: TextLayer): Token[] {
  const tokens: Token[] = [];
  let start = 0;
  for (let end = 0; end <= codes.length; end++) {
    if (end < codes.length && !isWhitespace(codes[end] ?? 0)) continue;
    if (end > start) {
      const turns = layer.getAngle(start) / (Math.PI / 2);
      const isStraight = Math.abs(turns - Math.round(turns)) < MAX_SLANT;
      if (isStraight) tokens.push({ start, end, quarterTurns: Math.round(turns) % 4 });
    }
    start = end + 1;
  }
  return tokens;
}

function findMainOrientation(tokens: Token[]): number {
  const lengths = [0, 0, 0, 0];
  for (const { start, end, quarterTurns } of tokens) {
    lengths[quarterTurns] = (lengths[quarterTurns] ?? 0) + end - start;
  }
  return lengths.indexOf(Math.max(...lengths));
}

/** Some fonts declare a height far from the real one, so it is bounded by their mean advance. */
function calibrateSizes(words: Word[]): void {
  for (const group of groupBy(words, ({ size }) => Math.round(size * 10)).values()) {
    const characterCount = sumBy(group, ({ text }) => text.length);
    const advance = sumBy(group, ({ left, right }) => right - left) / characterCount;
    for (const word of group) {
      word.size = Math.max(MIN_SIZE, advance * 1.75, Math.min(word.size, advance * 2.5));
    }
  }
}

/**
 * The words that run in the page's main direction, measured from its top left corner.
 * Margin text, watermarks and text outside the crop box are dropped.
 */
export function extractWords(layer: TextLayer): Word[] {
  const codes = decodeEbcdic(layer.codes);
  const tokens = findTokens(codes, layer);
  const quarterTurns = findMainOrientation(tokens);
  const page = orientBox(layer.cropBox, quarterTurns);
  const [width, height] = [page.right - page.left, page.bottom - page.top];
  const getBox = (index: number) => orientBox(layer.getBox(index), quarterTurns);

  function createWord(start: number, end: number, first: Box, last: Box): Word {
    const { x, y } = layer.getOrigin(start);
    let text = '';
    for (let index = start; index < end; index++) text += decodeCharacter(codes[index]);
    return {
      text,
      left: first.left - page.left,
      right: last.right - page.left,
      y: orientBox({ left: x, top: y, right: x, bottom: y }, quarterTurns).top - page.top,
      size: Math.max(MIN_SIZE, first.bottom - first.top),
    };
  }

  /** Measures only the first and last characters. Null when the token isn't one plain run. */
  function measureToken({ start, end }: Token): Word | null {
    const first = getBox(start);
    if (end - start === 1) return createWord(start, end, first, first);
    const last = getBox(end - 1);
    const advance = (last.right - first.left) / (end - start) / (first.bottom - first.top);
    // Text drawn twice repeats each character, or the whole word.
    const mayBeDoubled = [1, (end - start) >> 1].some(
      (shift) => codes[start] === codes[start + shift] && codes[end - 1] === codes[end - 1 - shift],
    );
    const isLevel = Math.abs(first.bottom - last.bottom) < 0.5;
    const isPlain = isLevel && !mayBeDoubled && advance > 0.2 && advance < 0.8;
    return isPlain ? createWord(start, end, first, last) : null;
  }

  function splitToken({ start, end }: Token): Word[] {
    const words: Word[] = [];
    let previous: Word | undefined;
    for (let index = start; index < end; index++) {
      const box = getBox(index);
      const character = createWord(index, index + 1, box, box);
      const isOverprint =
        previous?.text === character.text &&
        Math.abs(character.left - previous.left) < (character.right - character.left) * 0.4;
      if (isOverprint) continue;
      const isForward = character.left >= (previous?.left ?? Infinity);
      previous = { ...character };
      const word = words.at(-1);
      const size = Math.max(word?.size ?? 0, character.size);
      const isAdjacent =
        word &&
        isForward &&
        character.left - word.right < size * 0.7 &&
        Math.abs(character.y - word.y) < size * 0.2;
      if (isAdjacent) {
        Object.assign(word, { text: word.text + character.text, right: character.right, size });
      } else words.push(character);
    }
    return words;
  }

  const isContent = ({ left, right, y, size }: Word) =>
    right > 0 && left < width && y > 0 && y <= height && size < width * WATERMARK_SIZE_RATIO;

  const words: Word[] = [];
  for (const token of tokens) {
    if (token.quarterTurns !== quarterTurns) continue;
    const word = measureToken(token);
    if (word) words.push(word);
    else for (const part of splitToken(token)) words.push(part);
  }
  calibrateSizes(words);
  return words.filter(isContent);
}
