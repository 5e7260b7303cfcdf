import { holdsDebt, starterAccount, type Account, type AccountType } from '../entities/account';
import { NAME_LENGTH } from '../entities/fields';
import type { AccountReading } from '../entities/statement';
import type { Review, StatementImport } from '../entities/statementImport';
import { capitalize, fold, type Language } from '../text';
import type { Ledger } from './ledger';
import { isConfirmed, partsOf, type Part } from './unfinished';

const KIND_NAMES = {
  debit: { es: 'Débito', en: 'Debit' },
  credit: { es: 'Crédito', en: 'Credit' },
};

/** A table heading's leading words, and a masked account number. */
const TITLE_BOILERPLATE = /^detalles? de (la cuenta|operaciones|movimientos):?|#?\*+\d+/gi;
const INVESTMENT_TITLE = /\b(inversion|pagare)/;

export const isSameKind = (reading: AccountReading, account: Account): boolean =>
  account.type !== 'cash' && holdsDebt(account) === (reading.accountType === 'credit');

/** The saved account that a statement belongs to, by its bank and last digits. */
function findMatchingAccount(part: Part, accounts: readonly Account[]): Account | null {
  const { reading } = part;
  const compatibleAccounts = accounts
    .filter((account) => isSameKind(reading, account) && account.currency === reading.currency)
    .filter(({ bank }) => !bank || !reading.bank || bank === reading.bank)
    .sort((a, b) => Number(a.archived) - Number(b.archived));
  const byDigits = compatibleAccounts.find(
    ({ last4s }) => reading.last4 && last4s.includes(reading.last4),
  );
  if (byDigits) return byDigits;

  const sameBankAccounts = compatibleAccounts.filter(
    (account) => !account.archived && isOfBank(reading, account),
  );
  if (!part.main)
    return (
      sameBankAccounts.find(({ name }) => !reading.last4 && name === formatTitle(reading)) ?? null
    );
  // An account typed by hand has no digits yet, and some statements print none.
  const candidates = sameBankAccounts.filter(
    ({ type, bank, last4s }) =>
      type === reading.accountType && (!reading.last4 || (!bank && last4s.length === 0)),
  );
  return candidates.length === 1 ? (candidates[0] ?? null) : null;
}

function isOfBank({ bank, bankName }: AccountReading, account: Account): boolean {
  if (account.bank) return account.bank === bank;
  return (
    !!bankName &&
    ` ${fold(`${account.institution} ${account.name}`)} `.includes(` ${fold(bankName)} `)
  );
}

/** An account name from the printed section `title`, or null if the title names no product. */
function formatTitle({ bankName, title }: AccountReading): string | null {
  const product = title?.replace(TITLE_BOILERPLATE, '').trim();
  if (!product) return null;
  const name = capitalize(product.toLowerCase());
  const needsBankName = bankName && !fold(product).includes(fold(bankName));
  return (needsBankName ? `${bankName} ${name}` : name).slice(0, NAME_LENGTH);
}

/** Appends the last digits when another account already has the default name. */
export function suggestAccountName(
  { reading, main }: Part,
  accounts: readonly Account[],
  language: Language,
): string {
  const bankAndKind =
    `${reading.bankName ?? ''} ${KIND_NAMES[reading.accountType][language]}`.trim();
  const defaultName = (!main && formatTitle(reading)) || bankAndKind;
  const isTaken = accounts.some(({ name }) => name === defaultName);
  return (isTaken && reading.last4 ? `${defaultName} ${reading.last4}` : defaultName).slice(
    0,
    NAME_LENGTH,
  );
}

interface TargetQuery {
  upload: StatementImport;
  part: Part;
  /** The selection made on Review, which overrides `upload.accountId`. */
  target: Review['target'];
  language: Language;
}

/** `upload.accountId` applies to the file's main account, unless it is one of the file's others. */
function getMainAccountId(upload: StatementImport, accounts: readonly Account[]): string | null {
  const isOtherAccount = partsOf(upload).some(
    (part) => !part.main && findMatchingAccount(part, accounts)?.id === upload.accountId,
  );
  return isOtherAccount ? null : upload.accountId;
}

/** The account that `part` of the same file was confirmed to before. */
function findPreviousAccountId(
  { upload, part }: TargetQuery,
  imports: readonly StatementImport[],
): string | null {
  const partSuffix = part.id.slice(upload.id.length);
  const previous = imports.find(
    (record) =>
      isConfirmed(record) && record.digest === upload.digest && record.id.endsWith(partSuffix),
  );
  return previous?.accountId ?? null;
}

/**
 * Returns the account that Confirm would save to: a saved one, or a new one built from the
 * statement. It is not cached, so a second statement finds the account that the first created.
 */
export function resolveTargetAccount(
  query: TargetQuery,
  { accounts, imports }: Pick<Ledger, 'accounts' | 'imports'>,
): Account {
  const { upload, part, target } = query;
  if (target && 'name' in target) return { ...buildAccount(query, accounts), name: target.name };
  const selectedId = target?.accountId ?? (part.main ? getMainAccountId(upload, accounts) : null);
  const accountId = selectedId ?? findPreviousAccountId(query, imports);
  return (
    accounts.find(({ id }) => id === accountId) ??
    findMatchingAccount(part, accounts) ??
    buildAccount(query, accounts)
  );
}

function inferAccountType({ main, reading: { accountType, last4, title } }: Part): AccountType {
  if (main || accountType === 'credit') return accountType;
  if (INVESTMENT_TITLE.test(fold(title ?? ''))) return 'investment';
  return last4 ? accountType : 'savings';
}

function buildAccount(
  { upload: { createdAt }, part, language }: TargetQuery,
  accounts: readonly Account[],
): Account {
  const { bank, bankName, accountType, currency, last4 } = part.reading;
  // A deterministic id, so that two devices create the same account.
  const derivedId = bank && last4 && ['account', bank, accountType, currency, last4].join('-');
  const id =
    derivedId && !accounts.some((account) => account.id === derivedId)
      ? derivedId
      : `account-${part.id}`;
  return {
    ...starterAccount({ id, name: suggestAccountName(part, accounts, language), createdAt }),
    type: inferAccountType(part),
    institution: bankName ?? '',
    bank,
    last4s: last4 ? [last4] : [],
    currency,
  };
}

/**
 * Finds a saved account that `reading` may belong to although nothing proves it: a card of the same
 * bank with other digits, or an account created with no bank and no digits.
 */
export function findSimilarAccount(
  reading: AccountReading,
  accounts: readonly Account[],
): Account | undefined {
  const candidates = accounts.filter(
    ({ archived, type, currency }) =>
      !archived && type === reading.accountType && currency === reading.currency,
  );
  return (
    candidates.find((account) => isOfBank(reading, account)) ??
    candidates.find(({ bank, institution, last4s }) => !bank && !institution && last4s.length === 0)
  );
}
