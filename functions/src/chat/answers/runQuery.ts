import type { Intent, Query, StatusIntent, TransactionIntent } from '../query';
import { answerBalance, answerCredit, answerDebt } from './balances';
import { answerBudget } from './budgets';
import type { Answer, AnswerContext } from './context';
import { answerClosing, answerDue } from './dueDates';
import { answerGoal } from './goals';
import { answerRecurring } from './recurring';
import { answerTransactionQuery, TRANSACTION_ANSWERERS } from './transactions';

const STATUS_ANSWERERS: Record<
  StatusIntent,
  (query: Query, context: AnswerContext) => Promise<Answer>
> = {
  balance: answerBalance,
  netWorth: answerBalance,
  debt: answerDebt,
  credit: answerCredit,
  due: answerDue,
  closing: answerClosing,
  recurring: answerRecurring,
  budget: answerBudget,
  goal: answerGoal,
};

export const isTransactionIntent = (intent: Intent): intent is TransactionIntent =>
  intent in TRANSACTION_ANSWERERS;

export function runQuery(query: Query, context: AnswerContext): Promise<Answer> {
  const { intent } = query;
  return isTransactionIntent(intent)
    ? answerTransactionQuery({ ...query, intent }, context)
    : STATUS_ANSWERERS[intent](query, context);
}
