import { extractLetters } from './amountLabels';

const createSeries = (words: string, first: number, step: number) =>
  words.split(' ').map((word, index) => [word, first + index * step] as const);

const VALUE_BY_WORD = new Map([
  ...createSeries('uno dos tres cuatro cinco seis siete ocho nueve', 1, 1),
  ...createSeries('diez once doce trece catorce quince', 10, 1),
  ...createSeries('veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa', 20, 10),
  ...createSeries('ciento doscientos trescientos cuatrocientos quinientos', 100, 100),
  ...createSeries('seiscientos setecientos ochocientos novecientos', 600, 100),
  ...Object.entries({ y: 0, un: 1, dieci: 10, veinti: 20, cien: 100, mil: 1000 }),
]);

const WORDS_LONGEST_FIRST = [...VALUE_BY_WORD.keys()].sort((a, b) => b.length - a.length);
const NUMBER_WORD = new RegExp(WORDS_LONGEST_FIRST.join('|'), 'g');
const PREFIX = /^(?:.*letras?)?(?:son|total|importe)?/;
/** Group: centavos. */
const FRACTION = /([\do]{2}) ?\/ ?[1il][0o]{2}(?!\d)/;
/** The text can wrap twice on narrow paper. */
const MAX_LINE_COUNT = 3;

/** Returns null unless `letters` consists entirely of number words. */
function parseNumberWords(letters: string): number | null {
  const words = letters.match(NUMBER_WORD);
  if (words?.join('') !== letters) return null;
  return words.reduce(
    (value, word) =>
      word === 'mil' ? (value || 1) * 1000 : value + (VALUE_BY_WORD.get(word) ?? 0),
    0,
  );
}

/** Parses a total such as `SON: CIENTO DOS PESOS 50/100 M.N.` to centavos. */
export function parseAmountInWords(lines: string[]): number | null {
  for (const [lineIndex, line] of lines.entries()) {
    const fraction = FRACTION.exec(line);
    if (!fraction?.[1]) continue;
    const firstIndex = Math.max(0, lineIndex - MAX_LINE_COUNT + 1);
    for (let startIndex = firstIndex; startIndex <= lineIndex; startIndex++) {
      const text = [...lines.slice(startIndex, lineIndex), line.slice(0, fraction.index)].join(' ');
      const letters = extractLetters(text)
        .replace(PREFIX, '')
        .replace(/(?:pesos?)?(?:con)?$/, '');
      const pesos = parseNumberWords(letters);
      if (pesos) return pesos * 100 + Number(fraction[1].replaceAll('o', '0'));
    }
  }
  return null;
}
