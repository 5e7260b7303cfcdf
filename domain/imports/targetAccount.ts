import type { Instant } from '../day';
import { holdsDebt, type Account } from '../entities/account';
import { NAME_LENGTH } from '../entities/fields';
import type { AccountReading } from '../entities/statement';
import type { Review } from '../entities/statementImport';
import { capitalize, fold, type Language } from '../text';
import type { Part } from './unfinished';

const KIND_NAMES = {
  debit: { es: 'Débito', en: 'Debit' },
  credit: { es: 'Crédito', en: 'Credit' },
};

export const isSameKind = (reading: AccountReading, account: Account): boolean =>
  account.type !== 'cash' && holdsDebt(account) === (reading.accountType === 'credit');

/** The saved account that a statement belongs to, by its bank and last digits. */
export function matchingAccount(part: Part, accounts: readonly Account[]): Account | null {
  const { reading } = part;
  const alike = accounts
    .filter((account) => isSameKind(reading, account) && account.currency === reading.currency)
    .filter(({ bank }) => !bank || !reading.bank || bank === reading.bank)
    .sort((a, b) => Number(a.archived) - Number(b.archived));
  const byDigits = alike.find(({ last4s }) => reading.last4 && last4s.includes(reading.last4));
  if (byDigits) return byDigits;

  const ofBank = alike.filter((account) => !account.archived && isOfBank(reading, account));
  if (!part.main) return ofBank.find(({ name }) => !reading.last4 && name === titleOf(reading)) ?? null;
  // An account typed by hand has no digits yet, and some statements print none.
  const possible = ofBank.filter(
    ({ type, bank, last4s }) => type === reading.accountType && (!reading.last4 || (!bank && last4s.length === 0)),
  );
  return possible.length === 1 ? (possible[0] ?? null) : null;
}

function isOfBank({ bank, bankName }: AccountReading, account: Account): boolean {
  if (account.bank) return account.bank === bank;
  return !!bankName && ` ${fold(`${account.institution} ${account.name}`)} `.includes(` ${fold(bankName)} `);
}

function titleOf({ bankName, title }: AccountReading): string | null {
  if (!title) return null;
  const name = capitalize(title.toLowerCase());
  const full = bankName && !fold(title).includes(fold(bankName)) ? `${bankName} ${name}` : name;
  return full.slice(0, NAME_LENGTH);
}

export function suggestedName({ reading, main }: Part, language: Language): string {
  const plain = `${reading.bankName ?? ''} ${KIND_NAMES[reading.accountType][language]}`;
  return (!main && titleOf(reading)) || plain.trim().slice(0, NAME_LENGTH);
}

interface Choice {
  part: Part;
  /** What the user chose on Upload, which is for the file's main account. */
  chosenId: string | null;
  /** What they chose on Review. */
  target: Review['target'];
  language: Language;
  createdAt: Instant;
}

/**
 * Where Confirm would save the rows: a saved account, or a new one filled in from the statement.
 * It is worked out afresh each time, so a second statement finds the account that the first made.
 */
export function targetAccount(choice: Choice, accounts: readonly Account[]): Account {
  const { part, chosenId, target, language, createdAt } = choice;
  const saved = (accountId: string | null) => accounts.find(({ id }) => id === accountId);
  const { bank, bankName, accountType, currency, last4 } = part.reading;
  // Two phones that each make this account make the same one.
  const sharedId = bank && last4 && ['account', bank, accountType, currency, last4].join('-');
  const fresh: Account = {
    id: sharedId && !saved(sharedId) ? sharedId : `account-${part.id}`,
    name: suggestedName(part, language),
    type: part.main || last4 || accountType === 'credit' ? accountType : 'savings',
    institution: bankName ?? '',
    bank,
    last4s: last4 ? [last4] : [],
    currency,
    creditLimit: null,
    statementDay: null,
    dueDay: null,
    archived: false,
    createdAt,
  };
  if (target && 'name' in target) return { ...fresh, name: target.name };
  return saved(target?.accountId ?? (part.main ? chosenId : null)) ?? matchingAccount(part, accounts) ?? fresh;
}
