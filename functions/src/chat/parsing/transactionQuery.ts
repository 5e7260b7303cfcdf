import { kindOfCategory } from '@alcorte/domain/categories';
import { isWithin, type Day } from '@alcorte/domain/day';
import type { Books, Flow } from '@alcorte/domain/ledger/totals';
import type { Cue } from '../lexicon/lexicon';
import {
  createQuery,
  getCategoryId,
  listCategoryIds,
  type Period,
  type Query,
  type Subject,
} from '../query';
import { getPreviousPeriod, getUnitPeriod } from './calendarUnits';
import { chooseOperation } from './operation';
import { hasAnyCue, type Terms } from './terms';

const SPENDING_CUES: Cue[] = [
  'spend',
  'spent',
  'pay',
  'paid',
  'purchase',
  'deductible',
  'instalment',
];

const createCategorySubject = (categoryId: string): Subject => [{ kind: 'category', categoryId }];

const asksForIncome = (terms: Terms) =>
  terms.cues.has('income') ||
  (terms.cues.has('obtain') &&
    !hasAnyCue(terms, ...SPENDING_CUES, 'transaction', 'count', 'when') &&
    !(terms.cues.has('send') && !terms.cues.has('howMuch')));

/** Adds the category that a verb implies, as in "¿cuánto le pagué a la tarjeta?". */
function resolveSubjects(terms: Terms, { accounts }: Books): Subject[] {
  const has = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  if (terms.subjects.length > 0) {
    const isInterestIncome = (subject: Subject) =>
      asksForIncome(terms) &&
      subject.some((criterion) => criterion.kind === 'topic' && criterion.categoryId === 'fees');
    return terms.subjects.map((subject) =>
      isInterestIncome(subject) ? createCategorySubject('interest') : subject,
    );
  }
  const targetAccounts = terms.isPaidWithAccount
    ? []
    : accounts.filter(({ id }) => terms.accountGroups.flat().includes(id));
  const isCardTarget =
    targetAccounts.length > 0 && targetAccounts.every(({ type }) => type === 'credit');
  if (isCardTarget && has('pay', 'paid', 'send')) return [createCategorySubject('card-payment')];
  if (!has('send')) return [];
  if (asksForIncome(terms)) return [createCategorySubject('received')];
  return [createCategorySubject(targetAccounts.length > 0 ? 'own-transfer' : 'sent')];
}

/** Null when the verb and the categories contradict each other. Undefined means every flow. */
function chooseFlow(
  terms: Terms,
  subjects: Subject[],
  { categories }: Books,
): Flow | undefined | null {
  const [kind, otherKind] = new Set(
    listCategoryIds(subjects).map((id) => kindOfCategory(id, categories)),
  );
  if (otherKind) return null;
  if (terms.cues.has('refund')) return hasAnyCue(terms, 'spend', 'spent') ? null : 'refund';
  if (kind === 'transfer') return 'transfer';
  if (kind === 'income') return hasAnyCue(terms, 'spend', 'spent') ? null : 'income';
  // "¿Cuánto me llegó de luz?" asks about a bill.
  if (asksForIncome(terms) && kind === 'expense')
    return listCategoryIds(subjects).includes('utilities') ? 'spending' : null;
  if (asksForIncome(terms)) return 'income';
  const isAnyFlow = terms.cues.has('transaction') && !kind && !hasAnyCue(terms, ...SPENDING_CUES);
  return isAnyFlow ? undefined : 'spending';
}

/** A comparison that names one period is with the current one, or with the one before it. */
function completePeriods({ periods, startsWithBaseline }: Terms, today: Day): Period[] {
  if (periods.length > 1) return periods;
  const [period = getUnitPeriod('month', today)] = periods;
  return startsWithBaseline && period.unit && !isWithin(today, period)
    ? [getUnitPeriod(period.unit, today), period]
    : [period, getPreviousPeriod(period)];
}

/** In "¿qué parte de mi sueldo se va en renta?", the salary is the denominator, not a subject. */
function removeIncomeTerms(terms: Terms): Terms {
  const subjects = terms.subjects
    .map((subject) => subject.filter((criterion) => getCategoryId(criterion) !== 'salary'))
    .filter((subject) => subject.length > 0);
  return {
    ...terms,
    subjects,
    cues: new Set([...terms.cues].filter((cue) => cue !== 'income' && cue !== 'obtain')),
  };
}

function isNetQuestion(terms: Terms): boolean {
  const has = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  if (has('net', 'save', 'remaining', 'balance')) return true;
  if (has('summary', 'progress'))
    return terms.subjects.length === 0 && !has('spend', 'spent', 'income');
  return (
    has('income', 'obtain') &&
    has('spend', 'spent') &&
    !has('largest', 'smallest') &&
    removeIncomeTerms(terms).subjects.length === 0
  );
}

function buildNetQuery(terms: Terms, today: Day): Query | null {
  const has = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const hasFilter =
    removeIncomeTerms(terms).subjects.length > 0 || Object.keys(terms.bounds).length > 0;
  if (
    hasFilter ||
    has(
      'exclude',
      'count',
      'when',
      'missing',
      'byMerchant',
      'byCategory',
      'where',
      'byDay',
      'byWeek',
      'perDay',
      'perWeek',
      'perYear',
      'deductible',
      'instalment',
    )
  )
    return null;
  const comparesPeriods = terms.startsWithBaseline || (has('compare') && !has('income'));
  return createQuery({
    intent: 'net',
    periods: comparesPeriods ? completePeriods(terms, today) : terms.periods,
    accountGroups: terms.accountGroups,
    averageUnit: has('average', 'perMonth') ? 'month' : undefined,
    dimension: has('byMonth') ? 'month' : undefined,
    ascending: has('less', 'smallest'),
  });
}

/** Null when the terms do not form one question about transactions. */
export function buildTransactionQuery(allTerms: Terms, books: Books, today: Day): Query | null {
  if (isNetQuestion(allTerms)) return buildNetQuery(allTerms, today);
  const terms = allTerms.cues.has('share') ? removeIncomeTerms(allTerms) : allTerms;
  if (hasAnyCue(terms, 'missing', 'closing', 'limit', 'available', 'overspent')) return null;

  const subjects = resolveSubjects(terms, books);
  const flow = chooseFlow(terms, subjects, books);
  const operation = chooseOperation({ ...terms, subjects });
  const mixesCategories = (subject: Subject) =>
    listCategoryIds([subject]).length > 1 &&
    subject.every((criterion) => 'categoryId' in criterion);
  if (flow === null || operation === null || subjects.some(mixesCategories)) return null;

  const comparesPeriods =
    operation.intent === 'comparison' && subjects.length < 2 && terms.accountGroups.length < 2;
  const needsFlow = !['count', 'list', 'latest', 'earliest'].includes(operation.intent);
  const yearPeriods =
    terms.cues.has('perYear') && terms.periods.length === 0
      ? [getUnitPeriod('year', today)]
      : terms.periods;
  return createQuery({
    ...operation,
    ...terms.bounds,
    flow: flow ?? (needsFlow ? 'spending' : undefined),
    periods: comparesPeriods ? completePeriods(terms, today) : yearPeriods,
    subjects,
    exclusions: terms.exclusions,
    accountGroups: terms.accountGroups,
    deductibleOnly: terms.cues.has('deductible'),
    instalmentsOnly: terms.cues.has('instalment'),
    limit: terms.limit,
  });
}
