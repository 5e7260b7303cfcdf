import type { DayRange } from '@alcorte/domain/day';
import type { Flow } from '@alcorte/domain/ledger/totals';
import type { Money } from '@alcorte/domain/money';
import type { Topic } from './lexicon/topics';

export type CalendarUnit =
  | 'day'
  | 'weekend'
  | 'week'
  | 'halfMonth'
  | 'month'
  | 'twoMonths'
  | 'quarter'
  | 'halfYear'
  | 'year';

export interface Period extends DayRange {
  /** Set when the period is exactly one calendar unit. */
  unit?: CalendarUnit;
  /** For "the last N months": its other reading, the N finished calendar months. */
  finishedMonths?: DayRange;
}

export type Criterion =
  | { kind: 'category'; categoryId: string }
  | { kind: 'topic'; categoryId: string; topic: Topic }
  | { kind: 'brand'; name: string }
  | { kind: 'word'; word: string };

/** What a question is about. A row must meet every criterion, as in "gasolina en Costco". */
export type Subject = Criterion[];

export type TransactionIntent =
  | 'total'
  | 'share'
  | 'count'
  | 'average'
  | 'latest'
  | 'earliest'
  | 'ranking'
  | 'list'
  | 'breakdown'
  | 'comparison'
  | 'net';
export type AccountIntent = 'balance' | 'debt' | 'credit' | 'netWorth' | 'due' | 'closing';
/** The intents that report a current state, not a computation over a period's rows. */
export type StatusIntent = AccountIntent | 'recurring' | 'budget' | 'goal';
export type Intent = TransactionIntent | StatusIntent;

export type Dimension = 'category' | 'merchant' | 'account' | 'day' | 'week' | 'month';
export type AverageUnit = 'day' | 'week' | 'month' | 'transaction';

export interface AmountBounds {
  minAmount?: Money;
  maxAmount?: Money;
}

export interface Query extends AmountBounds {
  intent: Intent;
  /** Undefined selects rows of every flow. */
  flow?: Flow;
  /** Empty when the question names none. Each intent has a default, which its answer states. */
  periods: Period[];
  subjects: Subject[];
  exclusions: Subject[];
  /** The account ids of each account phrase. */
  accountGroups: string[][];
  goalIds: string[];
  deductibleOnly?: boolean;
  instalmentsOnly?: boolean;
  dimension?: Dimension;
  averageUnit?: AverageUnit;
  ascending?: boolean;
  limit?: number;
}

export function createQuery(fields: Pick<Query, 'intent'> & Partial<Query>): Query {
  return { periods: [], subjects: [], exclusions: [], accountGroups: [], goalIds: [], ...fields };
}

export const getCategoryId = (criterion: Criterion): string | undefined =>
  'categoryId' in criterion ? criterion.categoryId : undefined;

export const listCategoryIds = (subjects: readonly Subject[]): string[] => [
  ...new Set(subjects.flat().flatMap((criterion) => getCategoryId(criterion) ?? [])),
];

export const listSearchWords = (subjects: readonly Subject[]): string[] =>
  subjects.flat().flatMap((criterion) => (criterion.kind === 'word' ? criterion.word : []));
