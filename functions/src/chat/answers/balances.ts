import { holdsDebt, type Account } from '@alcorte/domain/entities/account';
import { currenciesOf } from '@alcorte/domain/ledger/listing';
import { utilizationOf } from '@alcorte/domain/ledger/utilization';
import { negate, subtract, sum, ZERO, type Money } from '@alcorte/domain/money';
import type { Query } from '../query';
import {
  createAccountDetail,
  formatLeader,
  formatLocation,
  listQueriedAccounts,
  loadBalances,
} from './accounts';
import { joinSentences, type Answer, type AnswerContext } from './context';

export async function answerBalance(query: Query, context: AnswerContext): Promise<Answer> {
  const { translate } = context;
  const accounts = listQueriedAccounts(query, context);
  if (accounts.length === 0)
    return { text: translate('No encontré cuentas activas.', 'I found no active accounts.') };
  const { netWorth, getBalance, formatTotal, footnote } = await loadBalances(accounts, context);
  const [assets, debt, total] = [netWorth.assets, netWorth.liabilities, netWorth.total].map(
    formatTotal,
  );

  const assetAccounts = accounts.filter((account) => !holdsDebt(account));

  // "¿Cuánto tengo disponible en BBVA?" can mean the debit account or the card.
  function formatAvailableCredit(account: Account): string | null {
    if (account.creditLimit === null) return null;
    const amount = context.formatAmount(
      subtract(account.creditLimit, getBalance(account)),
      account.currency,
    );
    return translate(
      `${account.name} tiene ${amount} de crédito disponible.`,
      `${account.name} has ${amount} of credit available.`,
    );
  }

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
    text: joinSentences(
      formatHeadline(),
      ...(query.accountGroups.length > 0 ? accounts.map(formatAvailableCredit) : []),
      formatLeader(query, assetAccounts, getBalance, context),
      footnote,
    ),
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
  const cards = accounts.filter(
    (account) => account.type === 'credit' && account.currency === currenciesOf(accounts)[0],
  );
  const hasCardsAndLoans = cards.length > 0 && accounts.some(({ type }) => type === 'loan');
  const cardDebt = formatTotal(sum(cards.map(getBalance)));
  return {
    text: joinSentences(
      `${translate('Debes', 'You owe')} ${formatTotal(netWorth.liabilities)} ${formatLocation(accounts, context)}.`,
      hasCardsAndLoans &&
        translate(`De eso, ${cardDebt} es de tarjetas.`, `Of that, ${cardDebt} is on cards.`),
      formatLeader(query, accounts, getBalance, context),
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
  const getAvailable = (card: Account) => subtract(getLimit(card), getBalance(card));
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
      formatLeader(query, cards, getAvailable, context),
      limitNote,
      footnote,
    ),
    details: cards.map((card) => {
      const note =
        cards.length > 1 ? formatUsage(getBalance(card), getLimit(card), card.currency) : '';
      return createAccountDetail(card, getAvailable(card), context, note);
    }),
  };
}
