import { GIVEN_NAMES, SURNAMES } from '@alcorte/domain/merchants/personalNames';
import { entriesOf } from '@alcorte/domain/merchants/words';
import { listMerchantKeywords } from '../../../functions/src/categories/keywords';
import { toPhoneticText } from '../../../functions/src/categories/phoneticText';
import { seededRandom, type Random } from '../../samples/random';
import type { Example } from '../trainClassifier';
import { BUSINESS_NAMES, NEUTRAL_NAMES } from './businessNames';

/** A misclassification among these would distort totals or deductions, so only rules assign them. */
const RULE_ONLY_LABELS = new Set(['card-payment', 'own-transfer', 'sent', 'loans', 'donations']);
const VARIANT_COUNTS = { leading: 2, hint: 4, trade: 6, qualifier: 6, businessName: 6 };
const UNINFORMATIVE_EXAMPLE_COUNT = 3000;
const MIN_LEADING_LENGTH = 5;

/** OCR errors, dropped vowels and suffixes: the variations that `toPhoneticText` keeps apart. */
const MISSPELLINGS: [RegExp, string][] = [
  [/ll/, 'y'],
  [/o/, '0'],
  [/(?<=\w{2})[aeiou](?=\w)/g, ''],
  [/[ao]s?$/, 'ita'],
  [/[aeo]s?$/, 'eria'],
];

const NEUTRAL_WORD_LISTS = [entriesOf(NEUTRAL_NAMES), [...GIVEN_NAMES], [...SURNAMES]];

const pickNeutralName = (random: Random) => random.pick(random.pick(NEUTRAL_WORD_LISTS));

/** Applies what acquirers and owners do to a name: misspell, extend, fuse and truncate it. */
function distortName(name: string, random: Random): string {
  let text = random.next() < 0.3 ? name.replace(...random.pick(MISSPELLINGS)) : name;
  if (random.next() < 0.15) text = `${pickNeutralName(random)} ${text}`;
  const minLength = text.length - 1;
  if (random.next() < 0.7) text = `${text} ${pickNeutralName(random)}`;
  if (random.next() < 0.3) text = text.replaceAll(' ', '');
  if (random.next() < 0.15) text = `${text} ${random.between(1, 999)}`;
  return text.slice(0, Math.max(minLength, random.between(14, 26)));
}

export function generateExamples(): Example[] {
  const random = seededRandom(1);
  const createVariants = (name: string, label: string, count: number): Example[] =>
    Array.from({ length: count }, (_, index) => ({
      text: index === 0 ? name : distortName(name, random),
      label,
    }));

  const keywordExamples = listMerchantKeywords()
    .filter(({ categoryId }) => !RULE_ONLY_LABELS.has(categoryId))
    .filter(({ kind, letters }) => kind !== 'leading' || letters.length >= MIN_LEADING_LENGTH)
    .flatMap(({ words, categoryId, kind }) =>
      createVariants(words.join(' '), categoryId, VARIANT_COUNTS[kind]),
    );
  const nameExamples = Object.entries(BUSINESS_NAMES).flatMap(([label, names]) =>
    entriesOf(names).flatMap((name) => createVariants(name, label, VARIANT_COUNTS.businessName)),
  );
  const uninformativeExamples = Array.from({ length: UNINFORMATIVE_EXAMPLE_COUNT }, () => ({
    text: distortName(pickNeutralName(random), random),
    label: 'other',
  }));
  return [...keywordExamples, ...nameExamples, ...uninformativeExamples].map(({ text, label }) => ({
    text: toPhoneticText(text),
    label,
  }));
}
