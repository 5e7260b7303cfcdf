import { isSystemCategory, nameOfCategory } from '@alcorte/domain/categories';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { findBrand } from '@alcorte/domain/merchants/brands';
import { wordsOf } from '@alcorte/domain/merchants/words';
import { fold } from '@alcorte/domain/text';
import { distance } from 'fastest-levenshtein';
import { toPhoneticText } from '../../categories/phoneticText';
import { listPhrases } from '../lexicon/phrases';
import { listSearchWords, type Criterion, type Subject } from '../query';
import type { AnswerContext } from './context';

const MIN_FUZZY_WORD_LENGTH = 7;
const MAX_NAMES_IN_LABEL = 3;
/** Rows in these categories can be about any topic, such as rent paid by transfer. */
const UNSPECIFIC_CATEGORY_IDS = ['other', 'sent'];

type RowPredicate = (row: Transaction) => boolean;

export const listRowWords = ({ description, note, printed }: Transaction): string[] =>
  wordsOf(fold(`${description} ${note} ${printed?.text ?? ''}`));

/** A chain's branches share one name. A transfer's name drops its concept. */
export function getMerchantName({ description }: Transaction): string {
  const [name = description] = description.split(' · ');
  return findBrand(wordsOf(fold(name)))?.name ?? name;
}

function createWordPredicate(word: string, rows: readonly Transaction[]): RowPredicate {
  // Digits and short words occur by chance in a bank's reference codes.
  const listWords = /^\d|^.{1,2}$/.test(word)
    ? (row: Transaction) => wordsOf(row.merchantKey)
    : listRowWords;
  const isExactMatch: RowPredicate = (row) => ` ${listWords(row).join(' ')} `.includes(` ${word} `);
  if (rows.some(isExactMatch)) return isExactMatch;
  const toStem = (text: string) => toPhoneticText(text).replace(/(?<=...)s$/, '');
  const stem = toStem(word);
  const maxDistance = word.length >= MIN_FUZZY_WORD_LENGTH && !/[ao]$/.test(word) ? 1 : 0;
  return (row) => listWords(row).some((rowWord) => distance(toStem(rowWord), stem) <= maxDistance);
}

function createCriterionPredicate(
  criterion: Criterion,
  rows: readonly Transaction[],
): RowPredicate {
  switch (criterion.kind) {
    case 'category':
      return ({ categoryId }) => categoryId === criterion.categoryId;
    case 'topic':
      return (row) =>
        ([criterion.categoryId, ...UNSPECIFIC_CATEGORY_IDS].includes(row.categoryId) ||
          !isSystemCategory(row.categoryId)) &&
        criterion.topic.pattern.test(listRowWords(row).join(' '));
    case 'brand':
      return (row) => getMerchantName(row) === criterion.name;
    case 'word':
      return createWordPredicate(criterion.word, rows);
  }
}

const isMerchantCriterion = ({ kind }: Criterion) => kind === 'brand' || kind === 'word';

/** When no row meets every criterion, the merchant alone decides: "viajes de Uber" are not travel. */
export function filterBySubject(rows: readonly Transaction[], subject: Subject): Transaction[] {
  const applyCriteria = (criteria: Subject) =>
    criteria.reduce(
      (matches, criterion) => matches.filter(createCriterionPredicate(criterion, rows)),
      [...rows],
    );
  const matches = applyCriteria(subject);
  const merchantCriteria = subject.filter(isMerchantCriterion);
  if (matches.length > 0 || merchantCriteria.length === 0) return matches;
  // "Comida en Uber" is Uber Eats, and "gasolina en Oxxo" is Oxxo Gas.
  const categoryCriteria = subject.filter((criterion) => !isMerchantCriterion(criterion));
  const relatedRows =
    categoryCriteria.length > 0
      ? filterRelatedBrands(applyCriteria(categoryCriteria), merchantCriteria)
      : [];
  return relatedRows.length > 0 ? relatedRows : applyCriteria(merchantCriteria);
}

/** The rows of other merchants whose name contains the subject's brand, such as Uber Eats for Uber. */
export function filterRelatedBrands(
  rows: readonly Transaction[],
  [criterion, otherCriterion]: Subject,
): Transaction[] {
  if (criterion?.kind !== 'brand' || otherCriterion) return [];
  return rows.filter((row) => {
    const name = getMerchantName(row);
    return name !== criterion.name && ` ${fold(name)} `.includes(` ${fold(criterion.name)} `);
  });
}

/** Names what was matched, so that the user can see how the question was read. */
export function formatSubject(
  subject: Subject,
  rows: readonly Transaction[],
  context: AnswerContext,
): string {
  const criterion =
    subject.find(isMerchantCriterion) ?? subject.find(({ kind }) => kind === 'topic') ?? subject[0];
  if (criterion?.kind === 'category')
    return nameOfCategory(criterion.categoryId, context.categories, context.language);
  const names = [...new Set(filterBySubject(rows, subject).map(getMerchantName))];
  const nameList = names.length <= MAX_NAMES_IN_LABEL ? context.formatList(names) : '';
  if (criterion?.kind === 'topic') {
    const [label = ''] = listPhrases(criterion.topic[context.language]);
    return nameList && fold(nameList) !== fold(label) ? `${label} (${nameList})` : label;
  }
  return (
    nameList ||
    (criterion?.kind === 'brand' ? criterion.name : `“${listSearchWords([subject]).join(' ')}”`)
  );
}
