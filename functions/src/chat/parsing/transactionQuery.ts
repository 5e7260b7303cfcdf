import { monthsLater } from '@alcorte/domain/calendar/cycle';
import { isWithin, monthNumberOf, type Day } from '@alcorte/domain/day';
import type { Books } from '@alcorte/domain/ledger/totals';
import type { Cue } from '../lexicon/lexicon';
import {
  createQuery,
  getCategoryId,
  listCategoryIds,
  type Period,
  type Query,
  type Subject,
} from '../query';
import { EARLIEST_DAY, getPreviousPeriod, getUnitPeriod } from './calendarUnits';
import { addImpliedSubjects, chooseFlow, SPENDING_CUES } from './flow';
import { chooseOperation } from './operation';
import { hasAnyCue, type Terms } from './terms';

/** A comparison that names one period is with the current one, or with the one before it. */
function completePeriods({ periods, startsWithBaseline }: Terms, today: Day): Period[] {
  const [first, second] = periods;
  // "Este septiembre contra el del año pasado" compares two Septembers.
  if (first?.unit === 'month' && second?.unit === 'year')
    return [first, getUnitPeriod('month', monthsLater(second.from, monthNumberOf(first.from) - 1))];
  if (second) return periods;
  const [period = getUnitPeriod('month', today)] = periods;
  return startsWithBaseline && period.unit && !isWithin(today, period)
    ? [getUnitPeriod(period.unit, today), period]
    : [period, getPreviousPeriod(period)];
}

/** Without a period, "al año" is this year, and a subject's "total" covers every row. */
function listImpliedPeriods({ periods, cues, subjects }: Terms, today: Day): Period[] {
  if (periods.length > 0 || cues.has('deductible')) return periods;
  if (cues.has('perYear')) return [getUnitPeriod('year', today)];
  return cues.has('total') && subjects.length > 0 ? [{ from: EARLIEST_DAY, to: today }] : [];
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
  const hasCue = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  if (hasCue('net', 'save', 'remaining', 'balance')) return true;
  if (hasCue('summary', 'progress'))
    return terms.subjects.length === 0 && !hasCue('spend', 'spent', 'income');
  return (
    hasCue('income', 'obtain') &&
    hasCue('spend', 'spent') &&
    !hasCue('largest', 'smallest', 'where', 'byCategory') &&
    removeIncomeTerms(terms).subjects.length === 0
  );
}

function buildNetQuery(terms: Terms, today: Day): Query | null {
  const hasCue = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const hasFilter =
    removeIncomeTerms(terms).subjects.length > 0 || Object.keys(terms.bounds).length > 0;
  if (
    hasFilter ||
    hasCue(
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
  const comparesPeriods = terms.startsWithBaseline || (hasCue('compare') && !hasCue('income'));
  return createQuery({
    intent: 'net',
    periods: comparesPeriods ? completePeriods(terms, today) : terms.periods,
    accountGroups: terms.accountGroups,
    averageUnit: hasCue('average', 'perMonth') ? 'month' : undefined,
    dimension: hasCue('byMonth') ? 'month' : undefined,
    ascending: hasCue('less', 'smallest'),
  });
}

/** Nothing is bought with a loan or an investment, so such a name was meant in another sense. */
function namesNonSpendingAccount({ accountGroups, subjects }: Terms, { accounts }: Books): boolean {
  const nonSpendingIds = accounts
    .filter(({ type }) => type === 'loan' || type === 'investment')
    .map(({ id }) => id);
  return (
    !listCategoryIds(subjects).includes('fees') &&
    accountGroups.some((ids) => ids.every((id) => nonSpendingIds.includes(id)))
  );
}

/** Null when the terms do not form one question about transactions. */
export function buildTransactionQuery(allTerms: Terms, books: Books, today: Day): Query | null {
  if (isNetQuestion(allTerms)) return buildNetQuery(allTerms, today);
  const asksWhereIncomeGoes =
    allTerms.cues.has('share') ||
    (hasAnyCue(allTerms, 'spend', 'spent') &&
      (hasAnyCue(allTerms, 'where', 'byCategory') ||
        listCategoryIds(allTerms.subjects).length > 1));
  const terms = addImpliedSubjects(
    asksWhereIncomeGoes ? removeIncomeTerms(allTerms) : allTerms,
    books,
  );
  if (hasAnyCue(terms, 'missing', 'closing', 'limit', 'available', 'overspent', 'spendable'))
    return null;

  const asksForPastBalance =
    terms.cues.has('have') &&
    terms.subjects.length === 0 &&
    !hasAnyCue(terms, ...SPENDING_CUES, 'income', 'transaction', 'refund');
  if (asksForPastBalance) return null;

  const { subjects } = terms;
  const flow = chooseFlow(terms, books);
  const operation = chooseOperation(terms);
  const mixesCategories = (subject: Subject) =>
    listCategoryIds([subject]).length > 1 &&
    subject.every((criterion) => 'categoryId' in criterion);
  if (flow === null || operation === null || subjects.some(mixesCategories)) return null;
  if (flow === 'spending' && namesNonSpendingAccount(terms, books)) return null;

  const comparesPeriods =
    operation.intent === 'comparison' && subjects.length < 2 && terms.accountGroups.length < 2;
  const needsFlow = !['count', 'list', 'latest', 'earliest'].includes(operation.intent);
  return createQuery({
    ...operation,
    ...terms.bounds,
    flow: flow ?? (needsFlow ? 'spending' : undefined),
    periods: comparesPeriods ? completePeriods(terms, today) : listImpliedPeriods(terms, today),
    subjects,
    exclusions: terms.exclusions,
    accountGroups: terms.accountGroups,
    deductibleOnly: terms.cues.has('deductible'),
    instalmentsOnly: terms.cues.has('instalment'),
    limit: terms.limit,
  });
}
