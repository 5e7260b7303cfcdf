import { computeMedian } from './geometry';
import type { Character } from './readStrip';
import { repairDigits } from './repairDigits';
import { STRIP_HEIGHT, type Strip } from './strip';

/** `from` and `to` are pixels of the strip. */
export interface StripWord {
  text: string;
  from: number;
  to: number;
  confidence: number;
}

interface Gap {
  from: number;
  to: number;
}

const INKED = 0.45;
/** A row with more ink than this is a table's rule. */
const RULE = 0.85;
/** By how many pixels a space is wider than the usual gap between letters. */
const SPACE = 7.5;
/** These leave room beside them even within a word. */
const NARROW = /[1Iil.,:;'|!()/*-]/;
const NARROW_ROOM = 5;

const widthOf = (gap: Gap) => gap.to - gap.from;

/** Returns the pixel rows of the glyphs, excluding table rules and adjacent lines. */
function findGlyphRows({ ink, width }: Strip) {
  const hasGlyphs = (y: number) => {
    const row = ink.subarray(y * width, (y + 1) * width);
    const inkedCount = row.filter((density) => density >= INKED).length;
    return inkedCount > 0.03 * width && inkedCount < RULE * width;
  };
  let [top, bottom] = [STRIP_HEIGHT / 3, (2 * STRIP_HEIGHT) / 3];
  while (top > 2 && hasGlyphs(top - 1)) top--;
  while (bottom < STRIP_HEIGHT - 3 && hasGlyphs(bottom)) bottom++;
  return { top, bottom };
}

function findBlankRuns({ ink, width }: Strip): Gap[] {
  const { top, bottom } = findGlyphRows({ ink, width });
  const runs: Gap[] = [];
  for (let x = 0; x < width; x++) {
    let isBlank = true;
    for (let y = top; isBlank && y < bottom; y++) isBlank = (ink[y * width + x] ?? 0) < INKED;
    if (!isBlank) continue;
    const last = runs.at(-1);
    if (last?.to === x) last.to++;
    else runs.push({ from: x, to: x + 1 });
  }
  return runs;
}

function gapBetween(runs: Gap[], before: Character, after: Character): Gap {
  const middle = (before.x + after.x) / 2;
  return runs
    .filter(({ from, to }) => (from + to) / 2 > before.x && (from + to) / 2 <= after.x)
    .reduce((a, b) => (widthOf(b) > widthOf(a) ? b : a), { from: middle, to: middle });
}

/** `extraWidth` is the gap after `characters[index]` minus the median gap, in pixels. */
function isSpaceAfter(
  characters: Character[],
  index: number,
  extraWidth: number,
  minSpacePitch: number,
): boolean {
  const context = [-1, 0, 1, 2].map((offset) => characters[index + offset]?.text ?? ' ').join('');
  const pair = context.slice(1, 3);
  const spaceProbability = characters[index + 1]?.spaceBefore ?? 0;
  const pitch = (characters[index + 1]?.x ?? 0) - (characters[index]?.x ?? 0);
  if (pitch < minSpacePitch && spaceProbability <= (/\d/.test(pair) ? 0.5 : 0.05)) return false;
  const padding = NARROW_ROOM * [...pair].filter((text) => NARROW.test(text)).length;
  // Splitting an amount or a date is worse than merging two words.
  if (/\d[.,:/-]\d/.test(context)) return extraWidth > 2 * SPACE + padding;
  if (spaceProbability > 0.5 && !/\d\d/.test(pair)) return true;
  if (/^[a-z][.,:;]\w\w/i.test(context)) return extraWidth > SPACE;
  return extraWidth > (spaceProbability > 0.05 ? (SPACE + padding) / 2 : SPACE + padding);
}

/**
 * Splits on blank pixel columns, since the model omits spaces and its positions are coarse.
 * Characters less than `minSpacePitch` pixels apart are split only if the model predicts a space.
 */
export function splitWords(characters: Character[], strip: Strip, minSpacePitch = 0): StripWord[] {
  const [first, last] = [characters[0], characters.at(-1)];
  if (!first || !last) return [];
  const runs = findBlankRuns(strip);
  const gaps = characters.flatMap((character, index) => {
    const next = characters[index + 1];
    return next ? [gapBetween(runs, character, next)] : [];
  });
  const medianGap = Math.min(SPACE, computeMedian(gaps.map(widthOf)));

  const words: StripWord[] = [];
  let startIndex = 0;
  let from = runs.filter((run) => run.from < first.x - SPACE / 2).at(-1)?.to ?? 0;
  const end = runs.find((run) => run.to > last.x + SPACE)?.from ?? strip.width;
  [...gaps, { from: end, to: end }].forEach((gap, index) => {
    if (
      index < gaps.length &&
      !isSpaceAfter(characters, index, widthOf(gap) - medianGap, minSpacePitch)
    )
      return;
    const wordCharacters = characters.slice(startIndex, index + 1);
    words.push({
      text: repairDigits(wordCharacters.map(({ text }) => text).join('')),
      from,
      to: Math.max(gap.from, from + 1),
      confidence: Math.min(...wordCharacters.map(({ confidence }) => confidence)),
    });
    [startIndex, from] = [index + 1, gap.to];
  });
  return words;
}
