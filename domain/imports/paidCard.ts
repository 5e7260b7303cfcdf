import type { Account } from '../entities/account';
import type { Transaction } from '../entities/transaction';
import { newestAnchors } from '../ledger/balances';
import { isNegative } from '../money';
import { fold } from '../text';
import type { Ledger } from './ledger';

const ANY_ISSUER =
  /\b(amex|american express|banamex|santander|banorte|hsbc|scotiabank|nu|inbursa|banregio|hey|liverpool|palacio|rappi(card)?|stori|klar|plata|invex|(ban)?coppel|mercado ?pago)\b/;
const ANY_LAST_DIGITS = /[*•·x]{2} ?\d{4}\b/;

const wordsOf = (text: string) =>
  ` ${fold(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()} `;
const textOf = (row: Transaction) => row.printed?.text ?? row.description;

const namesDigits = (row: Transaction, { last4s }: Account) =>
  last4s.some((digits) => wordsOf(textOf(row)).includes(`${digits} `));

const namesBank = (row: Transaction, { bank, institution }: Account) =>
  [bank, institution].some((name) => name && wordsOf(textOf(row)).includes(wordsOf(name)));

export const namesAccount = (row: Transaction, account: Account): boolean =>
  namesDigits(row, account) || namesBank(row, account);

/** The cards that this row could be a payment to. None when it is not a card payment going out. */
export function payableCards(row: Transaction, accounts: readonly Account[]): Account[] {
  if (row.categoryId !== 'card-payment' || !isNegative(row.amount)) return [];
  const from = accounts.find(({ id }) => id === row.accountId);
  return accounts.filter(
    (card) =>
      card.type === 'credit' && !card.archived && card !== from && card.currency === from?.currency,
  );
}

/** The card that a payment seen only on the debit side went to, or null when that is unclear. */
export function paidCardId(row: Transaction, { accounts, anchors }: Ledger): string | null {
  const cards = payableCards(row, accounts);
  if (cards.length === 0) return null;
  const [card, rival] = likeliestCards(row, cards);
  if (!card || rival) return null;
  // A statement that closed after the payment would have listed it.
  const anchor = newestAnchors(anchors).get(card.id);
  return anchor?.importId && anchor.day >= row.date ? null : card.id;
}

function likeliestCards(row: Transaction, cards: Account[]): Account[] {
  const byDigits = cards.filter((card) => namesDigits(row, card));
  if (byDigits.length > 0) return byDigits;
  const text = fold(textOf(row));
  const possible = ANY_LAST_DIGITS.test(text)
    ? cards.filter(({ last4s }) => last4s.length === 0)
    : cards;
  const byBank = possible.filter((card) => namesBank(row, card));
  return byBank.length > 0 || ANY_ISSUER.test(text) ? byBank : possible;
}
