import {
  ACCOUNT_TYPES,
  holdsDebt,
  MAX_LAST4S,
  type Account,
  type AccountType,
} from '@alcorte/domain/entities/account';
import { NAME_LENGTH } from '@alcorte/domain/entities/fields';
import { negate } from '@alcorte/domain/money';
import { t } from 'i18next';
import { z } from 'zod';
import { typed } from '../../components/fields/typed';

const dayOfMonth = typed.orNull(typed.integer(1, 31));

const fields = z.object({
  type: z.enum(ACCOUNT_TYPES),
  name: typed.name,
  institution: typed.optionalText(NAME_LENGTH),
  last4: typed.orNull(
    z.string().regex(/^\d{4}$/, { error: () => t('last4Problem', { ns: 'accounts' }) }),
  ),
  currency: z.string(),
  /** Empty leaves the balance as it is. */
  balance: typed.orNull(typed.money),
  /** A phone's decimal keypad has no minus. */
  belowZero: z.boolean(),
  creditLimit: typed.orNull(typed.positiveMoney),
  statementDay: dayOfMonth,
  dueDay: dayOfMonth,
});
type TypedAccount = z.input<typeof fields>;

/** The fields that this kind of account doesn't show, emptied so that they can't block a save. */
function hiddenFields(type: AccountType): Partial<TypedAccount> {
  return {
    ...(type !== 'credit' && { creditLimit: '', statementDay: '' }),
    ...(!holdsDebt({ type }) && { dueDay: '' }),
    ...(type === 'cash' && { institution: '', last4: '' }),
  };
}

/** Reads the form into the account's edited fields and the typed balance, if there is one. */
export const accountForm = ({ last4s }: Account) =>
  z
    .custom<TypedAccount>()
    .transform((values): TypedAccount => ({ ...values, ...hiddenFields(values.type) }))
    .pipe(fields)
    .transform(({ balance, belowZero, last4, ...edited }) => ({
      balance: balance !== null && belowZero ? negate(balance) : balance,
      edited: {
        ...edited,
        // Earlier digits stay, so that a replaced card's statements still find this account.
        last4s: last4 ? [...last4s.filter((old) => old !== last4), last4].slice(-MAX_LAST4S) : [],
      },
    }));

export function typedAccount(account: Account): TypedAccount {
  return {
    type: account.type,
    name: account.name,
    institution: account.institution,
    last4: account.last4s.at(-1) ?? '',
    currency: account.currency,
    balance: '',
    belowZero: false,
    creditLimit: account.creditLimit ?? '',
    statementDay: String(account.statementDay ?? ''),
    dueDay: String(account.dueDay ?? ''),
  };
}
