import type { Transaction } from '@alcorte/domain/entities/transaction';
import { EARLIEST_DAY, getPreviousPeriod, getUnitPeriod } from '../parsing/calendarUnits';
import {
  listSearchWords,
  type Period,
  type Query,
  type Subject,
  type TransactionIntent,
} from '../query';
import { answerAverage } from './averages';
import { answerBreakdown } from './breakdown';
import { joinSentences, type Answer, type AnswerContext } from './context';
import { answerNet } from './net';
import { describeRejection, describeUnknownWords } from './rejections';
import { answerCount, answerList, answerOccurrence, answerRanking } from './rowLists';
import { readRows, resolvePeriods, selectRows, type Selection } from './selection';
import { filterBySubject } from './subjects';
import { answerComparison, answerShare, answerTotal } from './totals';
import { createTotalDetail } from './links';
import { formatCoverageNote, formatPeriodLabel, formatTotalSentence } from './wording';

const AVERAGE_MONTH_COUNT = 3;
/** How many recent rows are searched to tell an unknown word from a merchant with no row in the period. */
const MERCHANT_LOOKUP_ROW_COUNT = 500;
/** A search for the latest row widens through these numbers of months before it reads everything. */
const SEARCH_MONTH_COUNTS = [1, 12];

type Answerer = (selection: Selection, context: AnswerContext) => Answer | Promise<Answer>;

export const TRANSACTION_ANSWERERS: Record<TransactionIntent, Answerer> = {
  total: answerTotal,
  share: answerShare,
  comparison: answerComparison,
  count: answerCount,
  list: answerList,
  ranking: answerRanking,
  latest: answerOccurrence,
  earliest: answerOccurrence,
  breakdown: answerBreakdown,
  average: answerAverage,
  net: answerNet,
};

async function loadPeriods(
  query: Query,
  periods: Period[],
  context: AnswerContext,
): Promise<Selection> {
  return selectRows({ ...query, periods }, await readRows(periods, context), context);
}

async function loadSelection(query: Query, context: AnswerContext): Promise<Selection> {
  const { today, latestDay } = context;
  const getMonthStart = (offset: number) => getUnitPeriod('month', latestDay ?? today, offset).from;

  if (query.periods.length > 0) {
    const isMonthly = (query.averageUnit ?? query.dimension) === 'month';
    return loadPeriods(
      query,
      query.periods.map((period) => (isMonthly && period.finishedMonths) || period),
      context,
    );
  }
  if (query.intent === 'latest') {
    for (const monthCount of SEARCH_MONTH_COUNTS) {
      const selection = await loadPeriods(
        query,
        [{ from: getMonthStart(-monthCount), to: today }],
        context,
      );
      if (selection.rows.length >= (query.limit ?? 1)) return selection;
    }
  }
  if (query.intent === 'latest' || query.intent === 'earliest') {
    return loadPeriods(query, [{ from: EARLIEST_DAY, to: today }], context);
  }
  if (query.averageUnit) {
    const period = {
      from: getMonthStart(-AVERAGE_MONTH_COUNT),
      to: query.averageUnit === 'month' ? today : (latestDay ?? today),
    };
    return loadPeriods({ ...query, limit: AVERAGE_MONTH_COUNT }, [period], context);
  }
  return loadPeriods(query, resolvePeriods(query, context), context);
}

/** The words of the question that name nothing in the user's data. */
async function findUnknownWords(
  { query, loadedRows }: Selection,
  context: AnswerContext,
): Promise<string[]> {
  const filterUnmatched = (subjects: Subject[], rows: readonly Transaction[]) =>
    subjects.filter(
      (subject) =>
        listSearchWords([subject]).length > 0 && filterBySubject(rows, subject).length === 0,
    );
  const unmatchedSubjects = filterUnmatched([...query.subjects, ...query.exclusions], loadedRows);
  if (unmatchedSubjects.length === 0) return [];
  const recentRows = await context.source.readLatestTransactions(
    context.today,
    MERCHANT_LOOKUP_ROW_COUNT,
  );
  return listSearchWords(filterUnmatched(unmatchedSubjects, recentRows));
}

/** The other period that a total may have meant: finished months, or the one before the default. */
function findAlternativePeriod(
  query: Query,
  {
    query: {
      periods: [period],
    },
  }: Selection,
): Period | undefined {
  if (query.intent !== 'total' || !period) return undefined;
  return query.periods.length === 0 ? getPreviousPeriod(period) : period.finishedMonths;
}

export async function answerTransactionQuery(
  query: Query & { intent: TransactionIntent },
  context: AnswerContext,
): Promise<Answer> {
  if (query.periods.some(({ from }) => from > context.today))
    return describeRejection('future', context);
  if (context.latestDay === null) return describeRejection('no-transactions', context);
  const selection = await loadSelection(query, context);
  const unknownWords = await findUnknownWords(selection, context);
  if (unknownWords.length > 0) return describeUnknownWords(unknownWords, context);

  const answer = await TRANSACTION_ANSWERERS[query.intent](selection, context);
  const alternativePeriod = findAlternativePeriod(query, selection);
  const alternative = alternativePeriod && (await loadPeriods(query, [alternativePeriod], context));
  const coverageNote = formatCoverageNote(selection.query.periods, context);
  if (!alternativePeriod || !alternative?.rows.length)
    return { ...answer, text: joinSentences(answer.text, coverageNote) };
  const alternativeDetail = createTotalDetail(
    formatPeriodLabel(alternativePeriod, context),
    alternative,
    context,
  );
  return {
    ...answer,
    text: joinSentences(answer.text, formatTotalSentence(alternative, context), coverageNote),
    details: [...(answer.details ?? []), alternativeDetail],
  };
}
