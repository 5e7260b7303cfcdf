import { holdsDebt, type Account } from '@alcorte/domain/entities/account';
import type { ChatDetail } from '@alcorte/domain/entities/chatMessage';
import { asOfDay, balanceReader, netWorthOf } from '@alcorte/domain/ledger/balances';
import { currenciesOf } from '@alcorte/domain/ledger/listing';
import { utilizationOf } from '@alcorte/domain/ledger/utilization';
import { negate, subtract, sum, ZERO, type Money } from '@alcorte/domain/money';
import type { Query } from '../query';
import { joinSentences, type Answer, type AnswerContext } from './context';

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

const formatLocation = (
  [account, otherAccount]: readonly Account[],
  { translate }: AnswerContext,
) =>
  account && !otherAccount
    ? `${translate('en', holdsDebt(account) ? 'on' : 'in')} ${account.name}`
    : translate('en total', 'in total');

export async function answerBalance(query: Query, context: AnswerContext): Promise<Answer> {
  const { translate } = context;
  const accounts = listQueriedAccounts(query, context);
  if (accounts.length === 0)
    return { text: translate('No encontré cuentas activas.', 'I found no active accounts.') };
  const { netWorth, getBalance, formatTotal, footnote } = await loadBalances(accounts, context);
  const [assets, debt, total] = [netWorth.assets, netWorth.liabilities, netWorth.total].map(
    formatTotal,
  );

  function formatHeadline(): string {
    if (query.intent === 'netWorth') {
      return translate(
        `Tu patrimonio neto es de ${total}: tienes ${assets} y debes ${debt}.`,
        `Your net worth is ${total}: you have ${assets} and owe ${debt}.`,
      );
    }
    if (accounts.some(holdsDebt)) {
      return translate(
        `Tienes ${assets} y debes ${debt}, así que tu saldo total es de ${total}.`,
        `You have ${assets} and owe ${debt}, so your total balance is ${total}.`,
      );
    }
    return `${translate('Tienes', 'You have')} ${assets} ${formatLocation(accounts, context)}.`;
  }

  return {
    text: joinSentences(formatHeadline(), footnote),
    details: accounts.map((account) =>
      createAccountDetail(
        account,
        holdsDebt(account) ? negate(getBalance(account)) : getBalance(account),
        context,
      ),
    ),
  };
}

export async function answerDebt(query: Query, context: AnswerContext): Promise<Answer> {
  const { translate } = context;
  const accounts = listQueriedAccounts(query, context).filter(holdsDebt);
  if (accounts.length === 0)
    return {
      text: translate(
        'No encontré tarjetas de crédito ni préstamos.',
        'I found no credit cards or loans.',
      ),
    };
  const { netWorth, getBalance, formatTotal, footnote } = await loadBalances(accounts, context);
  return {
    text: joinSentences(
      `${translate('Debes', 'You owe')} ${formatTotal(netWorth.liabilities)} ${formatLocation(accounts, context)}.`,
      footnote,
    ),
    details: accounts.map((account) => createAccountDetail(account, getBalance(account), context)),
  };
}

export async function answerCredit(query: Query, context: AnswerContext): Promise<Answer> {
  const { translate, formatAmount, formatList } = context;
  const allCards = listQueriedAccounts(query, context).filter(({ type }) => type === 'credit');
  if (allCards.length === 0)
    return { text: translate('No encontré tarjetas de crédito.', 'I found no credit cards.') };
  const cards = allCards.filter(({ creditLimit }) => creditLimit !== null);
  const namesWithoutLimit = formatList(
    allCards.filter((card) => !cards.includes(card)).map(({ name }) => name),
  );
  const limitNote =
    namesWithoutLimit &&
    translate(
      `Falta el límite de crédito de ${namesWithoutLimit}; agrégalo en Cuentas.`,
      `The credit limit of ${namesWithoutLimit} is missing; add it in Accounts.`,
    );
  if (cards.length === 0) return { text: limitNote };

  const { currency, netWorth, getBalance, formatTotal, footnote } = await loadBalances(
    cards,
    context,
  );
  const getLimit = ({ creditLimit }: Account) => creditLimit ?? ZERO;
  const totalLimit = sum(cards.filter((card) => card.currency === currency).map(getLimit));
  const available = formatTotal(subtract(totalLimit, netWorth.liabilities));
  const location = formatLocation(cards, context);

  function formatUsage(debt: Money, limit: Money, usageCurrency?: string): string {
    const [debtText, limitText] = [debt, limit].map((amount) =>
      formatAmount(amount, usageCurrency),
    );
    const percent = utilizationOf(debt, limit)?.percent ?? 0;
    return translate(
      `Usas ${debtText}, el ${percent}% de tu límite de ${limitText}`,
      `You use ${debtText}, ${percent}% of your ${limitText} limit`,
    );
  }

  return {
    text: joinSentences(
      translate(
        `Tienes ${available} de crédito disponible ${location}.`,
        `You have ${available} of credit available ${location}.`,
      ),
      `${formatUsage(netWorth.liabilities, totalLimit, currency)}.`,
      limitNote,
      footnote,
    ),
    details: cards.map((card) => {
      const note =
        cards.length > 1 ? formatUsage(getBalance(card), getLimit(card), card.currency) : '';
      return createAccountDetail(card, subtract(getLimit(card), getBalance(card)), context, note);
    }),
  };
}
