import { z } from 'zod';
import { HOME_CURRENCY } from '../money';
import * as field from './fields';

export const MAX_LAST4S = 10;
/** Those offered for a new account. A statement may bring any other. */
export const CURRENCIES = [HOME_CURRENCY, 'USD', 'EUR', 'CAD', 'GBP'];
export const ACCOUNT_TYPES = ['debit', 'credit', 'cash', 'savings', 'investment', 'loan'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

/** The balance is not stored here: it is the newest anchor moved by later rows. */
export const accountSchema = z.object({
  id: field.id,
  name: field.name,
  type: z.enum(ACCOUNT_TYPES),
  institution: field.name,
  /** The reader's slug for the bank, which sends later statements to this account. */
  bank: field.name.nullable(),
  /** Newest last: a replaced card adds its digits. */
  last4s: z.array(field.last4).max(MAX_LAST4S),
  currency: field.currency,
  creditLimit: field.money.nullable(),
  statementDay: field.dayOfMonth.nullable(),
  dueDay: field.dayOfMonth.nullable(),
  archived: z.boolean(),
  /** For an archived cash account: the last day on which withdrawals are transfers into it. */
  cashTrackedUntil: field.day.nullable().default(null),
  createdAt: field.instant,
});
export type Account = z.infer<typeof accountSchema>;

/** Cards and loans hold debt, so their balance is positive when money is owed. */
export const holdsDebt = ({ type }: Pick<Account, 'type'>): boolean =>
  type === 'credit' || type === 'loan';

/** A peso debit account with no bank, from which other new accounts take their defaults. */
export function starterAccount(fields: Pick<Account, 'id' | 'name' | 'createdAt'>): Account {
  return {
    type: 'debit',
    institution: '',
    bank: null,
    last4s: [],
    currency: HOME_CURRENCY,
    creditLimit: null,
    statementDay: null,
    dueDay: null,
    archived: false,
    cashTrackedUntil: null,
    ...fields,
  };
}

const PLACEHOLDER_ID_PREFIX = 'placeholder-';

/**
 * Creates the account for transactions entered before the user has any. It is not a cash account,
 * because one of those stops withdrawals from counting as spending.
 */
export function createPlaceholderAccount(fields: Pick<Account, 'id' | 'name' | 'createdAt'>) {
  return starterAccount({ ...fields, id: PLACEHOLDER_ID_PREFIX + fields.id });
}

/** A placeholder becomes a real account once it has a bank or last digits, or another type. */
export function isPlaceholderAccount({ id, type, institution, last4s }: Account): boolean {
  return (
    id.startsWith(PLACEHOLDER_ID_PREFIX) && type === 'debit' && !institution && last4s.length === 0
  );
}
