import type { Transaction } from '@alcorte/domain/entities/transaction';
import { abs, compare } from '@alcorte/domain/money';
import type { Query } from '../query';
import type { Answer, AnswerContext } from './context';
import type { Selection } from './selection';
import { createAnswerLink, createRowDetail } from './links';
import { formatOpening, formatRowCount, formatScope } from './wording';

const DEFAULT_LIST_LENGTH = 10;
const DEFAULT_RANKING_LENGTH = 5;

function formatNoun({ flow }: Query, { translate }: AnswerContext): string {
  if (flow === 'spending') return translate('gasto', 'expense');
  if (flow === 'income') return translate('ingreso', 'income');
  return flow === 'refund'
    ? translate('reembolso', 'refund')
    : translate('movimiento', 'transaction');
}

function formatRow(
  { description, amount, date }: Transaction,
  currency: string,
  context: AnswerContext,
): string {
  return `${context.formatAmount(abs(amount), currency)}, ${description}, ${context.translate('el', 'on')} ${context.formatDate(date)}`;
}

export function answerCount(selection: Selection, context: AnswerContext): Answer {
  const { translate, formatAmount } = context;
  const { query, rows, total, currency } = selection;
  const totalClause =
    query.flow && rows.length > 0
      ? `, ${translate('por', 'totalling')} ${formatAmount(total, currency)}`
      : '';
  return {
    text: `${formatOpening(query, context)} ${translate('tuviste', 'you had')} ${formatRowCount(rows.length, context)}${formatScope(selection, context)}${totalClause}.`,
    link: createAnswerLink(selection, context),
  };
}

export function answerList(selection: Selection, context: AnswerContext): Answer {
  const rows = selection.rows.slice(0, selection.query.limit ?? DEFAULT_LIST_LENGTH);
  return {
    ...answerCount(selection, context),
    details: rows.map((row) => createRowDetail(row, selection, context)),
  };
}

export function answerRanking(selection: Selection, context: AnswerContext): Answer {
  const { query, currency } = selection;
  const direction = query.ascending ? 1 : -1;
  const rows = [...selection.rows]
    .sort((a, b) => direction * compare(abs(a.amount), abs(b.amount)))
    .slice(0, query.limit ?? DEFAULT_RANKING_LENGTH);
  if (!rows[0]) return answerCount(selection, context);
  const subject = formatNoun(query, context) + formatScope(selection, context);
  const claim = context.translate(
    `tu ${query.ascending ? 'menor' : 'mayor'} ${subject} fue de`,
    `your ${query.ascending ? 'smallest' : 'largest'} ${subject} was`,
  );
  return {
    text: `${formatOpening(query, context)} ${claim} ${formatRow(rows[0], currency, context)}.`,
    details: rows.map((row) => createRowDetail(row, selection, context)),
  };
}

/** Answers both `latest` and `earliest`. */
export function answerOccurrence(selection: Selection, context: AnswerContext): Answer {
  const { query, currency } = selection;
  const isLatest = query.intent === 'latest';
  const defaultLength = query.subjects.length > 0 ? 1 : DEFAULT_RANKING_LENGTH;
  const rows = (isLatest ? selection.rows : [...selection.rows].reverse()).slice(
    0,
    query.limit ?? defaultLength,
  );
  if (!rows[0]) return answerCount(selection, context);
  const subject = formatNoun(query, context) + formatScope({ ...selection, rows }, context);
  const claim = context.translate(
    `Tu ${isLatest ? 'último' : 'primer'} ${subject} fue de`,
    `Your ${isLatest ? 'latest' : 'first'} ${subject} was`,
  );
  return {
    text: `${claim} ${formatRow(rows[0], currency, context)}.`,
    details: rows.map((row) => createRowDetail(row, selection, context)),
  };
}
