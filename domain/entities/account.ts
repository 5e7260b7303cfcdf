import { z } from 'zod';
import * as field from './fields';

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
  last4s: z.array(field.last4).max(10),
  currency: field.currency,
  creditLimit: field.money.nullable(),
  statementDay: field.dayOfMonth.nullable(),
  dueDay: field.dayOfMonth.nullable(),
  archived: z.boolean(),
  createdAt: field.instant,
});
export type Account = z.infer<typeof accountSchema>;

/** Cards and loans hold debt, so their balance is positive when money is owed. */
export const holdsDebt = ({ type }: Pick<Account, 'type'>): boolean =>
  type === 'credit' || type === 'loan';
