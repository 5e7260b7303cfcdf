import type { Account } from '../entities/account';
import type { Transaction } from '../entities/transaction';
import { newestAnchors } from '../ledger/balances';
import { wordsOf } from '../merchants/words';
import { isNegative } from '../money';
import { fold } from '../text';
import type { Ledger } from './ledger';

const ANY_BANK =
  /\b(amex|american express|bbva|bancomer|banamex|santander|banorte|hsbc|scotiabank|azteca|afirme|openbank|nu|inbursa|banregio|hey|liverpool|palacio|rappi(card)?|stori|klar|plata|invex|(ban)?coppel|mercado ?pago)\b/;
const ANY_LAST_DIGITS = /[*•·x]{2} ?\d{4}\b/;
/** BBVA prints `SPEI RECIBIDOBANORTE`. */
const FUSED_VERB = /\b(enviado|recibido)(?=[a-z]{2})/;

/** Folds `text` into words with one space before, between and after them. */
function toPaddedWords(text: string): string {
  return ` ${wordsOf(fold(text).replace(FUSED_VERB, '$1 ')).join(' ')} `;
}

const getText = (row: Transaction) => row.printed?.text ?? row.description;

const namesDigits = (row: Transaction, { last4s }: Account) =>
  last4s.some((digits) => toPaddedWords(getText(row)).includes(`${digits} `));

const namesBank = (row: Transaction, { bank, institution }: Account) =>
  [bank, institution].some(
    (name) => name && toPaddedWords(getText(row)).includes(toPaddedWords(name)),
  );

export const namesAccount = (row: Transaction, account: Account): boolean =>
  namesDigits(row, account) || namesBank(row, account);

export const namesAnyBank = (row: Transaction): boolean =>
  ANY_BANK.test(toPaddedWords(getText(row)));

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
  const [card, otherCandidate] = findLikeliestCards(row, cards);
  if (!card || otherCandidate) return null;
  // A statement that closed after the payment would have listed it.
  const anchor = newestAnchors(anchors).get(card.id);
  return anchor?.importId && anchor.day >= row.date ? null : card.id;
}

function findLikeliestCards(row: Transaction, cards: Account[]): Account[] {
  const byDigits = cards.filter((card) => namesDigits(row, card));
  if (byDigits.length > 0) return byDigits;
  const candidates = ANY_LAST_DIGITS.test(fold(getText(row)))
    ? cards.filter(({ last4s }) => last4s.length === 0)
    : cards;
  const byBank = candidates.filter((card) => namesBank(row, card));
  return byBank.length > 0 || namesAnyBank(row) ? byBank : candidates;
}
