import { median } from './geometry';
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

/** The rows that the letters fill, which leaves out rules and the next line's print. */
function letterRows({ ink, width }: Strip) {
  const hasLetters = (y: number) => {
    const inked = ink.subarray(y * width, (y + 1) * width).filter((depth) => depth >= INKED).length;
    return inked > 0.03 * width && inked < RULE * width;
  };
  let [top, bottom] = [STRIP_HEIGHT / 3, (2 * STRIP_HEIGHT) / 3];
  while (top > 2 && hasLetters(top - 1)) top--;
  while (bottom < STRIP_HEIGHT - 3 && hasLetters(bottom)) bottom++;
  return { top, bottom };
}

function blankRuns({ ink, width }: Strip): Gap[] {
  const { top, bottom } = letterRows({ ink, width });
  const runs: Gap[] = [];
  for (let x = 0; x < width; x++) {
    let blank = true;
    for (let y = top; blank && y < bottom; y++) blank = ink[y * width + x]! < INKED;
    if (!blank) continue;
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

function isSpace(before: Character, after: Character, extraWidth: number): boolean {
  const pair = before.text + after.text;
  const room = NARROW_ROOM * [...pair].filter((text) => NARROW.test(text)).length;
  // An amount cut in two is worse than two words run together.
  if (/^(\d[.,]|[.,]\d)$/.test(pair)) return extraWidth > 2 * SPACE + room;
  if (after.spaceBefore > 0.5 && !/\d\d/.test(pair)) return true;
  return extraWidth > (after.spaceBefore > 0.05 ? (SPACE + room) / 2 : SPACE + room);
}

/** The recogniser leaves out many spaces and places characters roughly, so the ink decides both. */
export function splitWords(characters: Character[], strip: Strip): StripWord[] {
  const [first, last] = [characters[0], characters.at(-1)];
  if (!first || !last) return [];
  const runs = blankRuns(strip);
  const gaps = characters.slice(1).map((after, at) => gapBetween(runs, characters[at]!, after));
  const usualGap = Math.min(SPACE, median(gaps.map(widthOf)));

  const words: StripWord[] = [];
  let start = 0;
  let from = runs.filter((run) => run.from < first.x - SPACE / 2).at(-1)?.to ?? 0;
  const end = runs.find((run) => run.to > last.x + SPACE)?.from ?? strip.width;
  [...gaps, { from: end, to: end }].forEach((gap, at) => {
    const next = characters[at + 1];
    if (next && !isSpace(characters[at]!, next, widthOf(gap) - usualGap)) return;
    const letters = characters.slice(start, at + 1);
    words.push({
      text: repairDigits(letters.map(({ text }) => text).join('')),
      from,
      to: Math.max(gap.from, from + 1),
      confidence: Math.min(...letters.map(({ confidence }) => confidence)),
    });
    [start, from] = [at + 1, gap.to];
  });
  return words;
}
