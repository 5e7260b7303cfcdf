import type { ChatDetail } from '@alcorte/domain/entities/chatMessage';
import type { Goal } from '@alcorte/domain/entities/goal';
import { progressOf } from '@alcorte/domain/budgets/progress';
import { sum } from '@alcorte/domain/money';
import { getGoalStatus } from '@alcorte/domain/planning/goals';
import type { Query } from '../query';
import { listQueriedAccounts, loadBalances } from './accounts';
import { joinSentences, type Answer, type AnswerContext } from './context';

function formatStatus(
  goal: Goal,
  { today, translate, formatAmount, formatDate }: AnswerContext,
): string {
  const status = getGoalStatus(goal, today);
  if (status.state === 'reached') return translate('Ya la cumpliste.', 'You have reached it.');
  const remaining = formatAmount(status.remaining);
  const deadline = goal.deadline && formatDate(goal.deadline);
  const monthlyAmount = status.state === 'dated' && formatAmount(status.monthlyAmount);
  return joinSentences(
    translate(`Te faltan ${remaining}.`, `${remaining} to go.`),
    monthlyAmount &&
      translate(
        `Aparta ${monthlyAmount} al mes para llegar el ${deadline}.`,
        `Save ${monthlyAmount} a month to reach it by ${deadline}.`,
      ),
    status.state === 'overdue' &&
      translate(`Su fecha era el ${deadline}.`, `Its deadline was ${deadline}.`),
  );
}

function formatSaved(
  { saved, target }: Pick<Goal, 'saved' | 'target'>,
  { translate, formatAmount }: AnswerContext,
): string {
  return `${translate('Llevas', 'You have saved')} ${formatAmount(saved)} ${translate('de', 'of')} ${formatAmount(target)} (${progressOf(target, saved).percent}%)`;
}

function describeGoals({ goalIds }: Query, context: AnswerContext): Answer {
  const { translate, formatAmount } = context;
  const link = { route: 'Wealth' } as const;
  const goals = context.goals.filter(({ id }) => goalIds.length === 0 || goalIds.includes(id));
  const [goal, otherGoal] = goals;
  if (!goal)
    return {
      text: translate('Aún no tienes metas de ahorro.', 'You have no savings goals yet.'),
      link,
    };
  if (!otherGoal) {
    return {
      text: `${formatSaved(goal, context)} ${translate('para', 'for')} ${goal.name}. ${formatStatus(goal, context)}`,
      link,
    };
  }
  const totals = {
    saved: sum(goals.map(({ saved }) => saved)),
    target: sum(goals.map(({ target }) => target)),
  };
  return {
    text: `${formatSaved(totals, context)} ${translate(`en ${goals.length} metas`, `across ${goals.length} goals`)}.`,
    details: goals.map((listedGoal): ChatDetail => ({
      label: listedGoal.name,
      value: formatAmount(listedGoal.saved),
      note: `${translate('Meta', 'Target')}: ${formatAmount(listedGoal.target)}. ${formatStatus(listedGoal, context)}`,
      link,
    })),
  };
}

/** "¿Cuánto tengo ahorrado?" can mean goals or savings accounts, so a general question gets both. */
export async function answerGoal(query: Query, context: AnswerContext): Promise<Answer> {
  const answer = describeGoals(query, context);
  const savingsAccounts = listQueriedAccounts(query, context).filter(
    ({ type }) => type === 'savings',
  );
  if (query.goalIds.length > 0 || savingsAccounts.length === 0) return answer;
  const { netWorth, formatTotal } = await loadBalances(savingsAccounts, context);
  const [names, total] = [
    context.formatList(savingsAccounts.map(({ name }) => name)),
    formatTotal(netWorth.assets),
  ];
  return {
    ...answer,
    text: joinSentences(
      answer.text,
      context.translate(`En ${names} tienes ${total}.`, `You have ${total} in ${names}.`),
    ),
  };
}
