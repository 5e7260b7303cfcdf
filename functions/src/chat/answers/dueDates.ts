import { billedAccounts, billsDue, type Bill } from '@alcorte/domain/calendar/bills';
import { closingEvents, upcomingRange } from '@alcorte/domain/calendar/events';
import { monthsLater } from '@alcorte/domain/calendar/cycle';
import { isWithin, type DayRange } from '@alcorte/domain/day';
import { compareText, groupBy } from '@alcorte/domain/lists';
import type { Money } from '@alcorte/domain/money';
import type { Query } from '../query';
import { listQueriedAccounts, loadBalances } from './accounts';
import { joinSentences, type Answer, type AnswerContext } from './context';
import { formatOpening } from './wording';

/** A bill's payments are made after its statement closes, at most this many months before today. */
const PAYMENT_MONTH_COUNT = 2;

function describeMissingDates({ translate }: AnswerContext): Answer {
  return {
    text: translate(
      'No tengo esa fecha. Sube el estado de cuenta de tu tarjeta o escribe sus días de corte y de pago en Cuentas.',
      'I do not have that date. Upload your card’s statement, or enter its closing and due days in Accounts.',
    ),
  };
}

function formatBill(
  bill: Bill,
  debt: Money,
  { translate, formatDate, formatAmount }: AnswerContext,
): string {
  const { name, currency } = bill.account;
  const date =
    formatDate(bill.dueDate) +
    (bill.estimated ? translate(' (fecha estimada)', ' (estimated)') : '');
  if (bill.status !== 'open') {
    return translate(
      `${name} vence el ${date} y ya tiene un pago registrado.`,
      `${name} is due on ${date} and already has a payment recorded.`,
    );
  }
  const [remaining, minimum, balance] = [bill.remaining, bill.minimum, debt].map(
    (amount) => amount && formatAmount(amount, currency),
  );
  return joinSentences(
    translate(`${name} vence el ${date}.`, `${name} is due on ${date}.`),
    remaining
      ? translate(
          `Paga ${remaining} para no generar intereses.`,
          `Pay ${remaining} to avoid interest.`,
        )
      : translate(
          `Debes ${balance} en total; el pago exacto y el mínimo vienen en su estado de cuenta.`,
          `You owe ${balance} in total; its statement has the exact and minimum payments.`,
        ),
    minimum && translate(`El pago mínimo es de ${minimum}.`, `The minimum payment is ${minimum}.`),
  );
}

/** Each account's bills up to its first unpaid one, soonest first. */
function listNextBills(bills: readonly Bill[]): Bill[] {
  return [...groupBy(bills, ({ account }) => account.id).values()]
    .flatMap((accountBills) => {
      const openIndex = accountBills.findIndex(({ status }) => status === 'open');
      return openIndex < 0 ? accountBills : accountBills.slice(0, openIndex + 1);
    })
    .sort((a, b) => compareText(a.dueDate, b.dueDate));
}

/** A month without a year is parsed as a past one, but "¿qué vence en enero?" asks about the next. */
function resolveUpcomingPeriod(
  { periods: [period] }: Query,
  { today }: AnswerContext,
): DayRange | undefined {
  if (!period || period.to >= monthsLater(today, -6)) return period;
  return { from: monthsLater(period.from, 12), to: monthsLater(period.to, 12) };
}

export async function answerDue(query: Query, context: AnswerContext): Promise<Answer> {
  const { source, today, translate } = context;
  const accounts = billedAccounts(listQueriedAccounts(query, context));
  const period = resolveUpcomingPeriod(query, context);
  const firstDay = period && period.to < today ? period.from : today;
  const [anchors, reminders, rows, { getBalance }] = await Promise.all([
    source.readRecords('anchors'),
    source.readRecords('reminders'),
    source.readTransactions({
      from: monthsLater(firstDay, -PAYMENT_MONTH_COUNT),
      to: upcomingRange(today).to,
    }),
    loadBalances(accounts, context),
  ]);
  const sources = { accounts, anchors, reminders, rows };
  const isPayable = ({ payableUntil }: Bill) => payableUntil >= today;
  const periodBills = period
    ? billsDue(period, sources).filter((bill) => !isWithin(today, period) || isPayable(bill))
    : [];
  const bills = listNextBills(
    periodBills.length > 0
      ? periodBills
      : billsDue(upcomingRange(today), sources).filter(isPayable),
  );
  if (bills.length === 0) return describeMissingDates(context);

  const emptyPeriodNote =
    period &&
    periodBills.length === 0 &&
    `${formatOpening({ periods: [period] }, context)} ${translate('no queda ningún pago de tarjeta o préstamo por vencer.', 'no card or loan payment is still due.')}`;
  return {
    text: joinSentences(
      emptyPeriodNote,
      bills.map((bill) => formatBill(bill, getBalance(bill.account), context)).join('\n'),
    ),
    link: { route: 'Calendar' },
  };
}

export async function answerClosing(query: Query, context: AnswerContext): Promise<Answer> {
  const { source, today, translate, formatDate } = context;
  const range = resolveUpcomingPeriod(query, context) ?? {
    from: today,
    to: upcomingRange(today).to,
  };
  const sources = {
    accounts: listQueriedAccounts(query, context),
    anchors: await source.readRecords('anchors'),
    reminders: [],
    rows: [],
  };
  const eventsByAccount = groupBy(closingEvents(range, sources), ({ account }) => account.id);
  const sentences = [...eventsByAccount.values()]
    .flatMap((events) => events.slice(0, 1))
    .map(({ account, day }) =>
      translate(
        `La fecha de corte de ${account.name} es el ${formatDate(day)}.`,
        `The closing date of ${account.name} is ${formatDate(day)}.`,
      ),
    );
  return sentences.length > 0
    ? { text: sentences.join('\n'), link: { route: 'Calendar' } }
    : describeMissingDates(context);
}
