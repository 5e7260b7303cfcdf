import { holdsDebt, type Account } from '@alcorte/domain/entities/account';
import type { ChatDetail } from '@alcorte/domain/entities/chatMessage';
import { asOfDay, balanceReader, netWorthOf } from '@alcorte/domain/ledger/balances';
import { currenciesOf } from '@alcorte/domain/ledger/listing';
import { compare, ZERO, type Money } from '@alcorte/domain/money';
import type { Query } from '../query';
import { joinSentences, type AnswerContext } from './context';

/** The open accounts that the query names, or all of them when it names none. */
export function listQueriedAccounts(
  { accountGroups }: Query,
  { accounts }: AnswerContext,
): Account[] {
  const accountIds = accountGroups.flat();
  return accounts.filter(
    ({ id, archived }) => !archived && (accountIds.length === 0 || accountIds.includes(id)),
  );
}

/** Totals are in the first currency of `accounts`, which is pesos when any account is in pesos. */
export async function loadBalances(accounts: readonly Account[], context: AnswerContext) {
  const { source, translate, formatAmount, formatDate } = context;
  const anchors = await source.readRecords('anchors');
  const balances = balanceReader(
    context.accounts,
    anchors,
  )([await source.readBalanceTransactions(accounts, anchors)]);
  const [currency, otherCurrency] = currenciesOf(accounts);
  const day = asOfDay(accounts, balances);
  return {
    currency,
    netWorth: netWorthOf(accounts, balances, currency),
    getBalance: ({ id }: Account) => balances.get(id)?.amount ?? ZERO,
    formatTotal: (amount: Money) => formatAmount(amount, currency),
    footnote: joinSentences(
      otherCurrency &&
        translate(
          'Las cuentas en otra moneda van aparte.',
          'Accounts in another currency are not included.',
        ),
      day && translate(`Datos al ${formatDate(day)}.`, `As of ${formatDate(day)}.`),
    ),
  };
}

export function createAccountDetail(
  account: Account,
  amount: Money,
  context: AnswerContext,
  note = '',
): ChatDetail {
  return {
    label: account.name,
    value: context.formatAmount(amount, account.currency),
    note,
    link: { route: 'Account', accountId: account.id },
  };
}

export const formatLocation = (
  [account, otherAccount]: readonly Account[],
  { translate }: AnswerContext,
) =>
  account && !otherAccount
    ? `${translate('en', holdsDebt(account) ? 'on' : 'in')} ${account.name}`
    : translate('en total', 'in total');

/** Answers "which account has the most?". Null when the query does not rank accounts. */
export function formatLeader(
  query: Query,
  accounts: readonly Account[],
  getAmount: (account: Account) => Money,
  context: AnswerContext,
): string | null {
  const direction = query.ascending ? 1 : -1;
  const [currency] = currenciesOf(accounts);
  const [topAccount] = accounts
    .filter((account) => account.currency === currency)
    .sort((a, b) => direction * compare(getAmount(a), getAmount(b)));
  if (query.dimension !== 'account' || !topAccount) return null;
  const claim = context.translate(
    `La de ${query.ascending ? 'menor' : 'mayor'} ${query.intent === 'credit' ? 'crédito disponible' : 'saldo'} es`,
    `The ${query.ascending ? 'lowest' : 'highest'} ${query.intent === 'credit' ? 'available credit' : 'balance'} is on`,
  );
  return `${claim} ${topAccount.name}: ${context.formatAmount(getAmount(topAccount), currency)}.`;
}
