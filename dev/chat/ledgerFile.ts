import type { Day } from '@alcorte/domain/day';
import { ACCOUNT_TYPES, starterAccount } from '@alcorte/domain/entities/account';
import { typedAnchor } from '@alcorte/domain/entities/anchor';
import { budgetId } from '@alcorte/domain/entities/budget';
import { categorySchema } from '@alcorte/domain/entities/category';
import * as field from '@alcorte/domain/entities/fields';
import { newTransaction } from '@alcorte/domain/entities/transaction';
import { isSystemCategory } from '@alcorte/domain/categories';
import { normalizeMerchant } from '@alcorte/domain/merchant';
import { HOME_CURRENCY, toMoney, ZERO } from '@alcorte/domain/money';
import { parseMoney } from '@alcorte/domain/moneyText';
import { z } from 'zod';
import type { LedgerSource } from '../../functions/src/chat/ledgerSource';
import { createMemorySource } from './memorySource';

const id = z.union([z.string(), z.number()]).transform(String);
const day = z
  .string()
  .transform((text) => text.slice(0, 10))
  .pipe(field.day);
const money = z
  .union([z.number(), z.string()])
  .transform((value) => {
    if (typeof value === 'number') return toMoney(value);
    const parsed = parseMoney(value);
    return parsed.ok ? parsed.amount : value;
  })
  .pipe(field.money);

/** A field that is missing or null takes `fallback`. */
const withDefault = <Schema extends z.ZodType, const Fallback>(
  schema: Schema,
  fallback: Fallback,
) => schema.nullish().transform((value) => value ?? fallback);

const accountSchema = z.object({
  id,
  name: z.string(),
  type: z.enum(ACCOUNT_TYPES),
  institution: withDefault(z.string(), ''),
  currency: withDefault(field.currency, HOME_CURRENCY),
  balance: withDefault(money, ZERO),
  creditLimit: withDefault(money, null),
  statementDay: withDefault(field.dayOfMonth, null),
  dueDay: withDefault(field.dayOfMonth, null),
  archived: withDefault(z.boolean(), false),
});

const transactionSchema = z.object({
  accountId: id,
  date: day,
  description: z.string(),
  amount: money,
  categoryId: withDefault(id, 'other'),
  deductible: withDefault(z.boolean(), false),
  note: withDefault(z.string(), ''),
});

const ledgerSchema = z.object({
  accounts: z.array(accountSchema).default([]),
  transactions: z.array(transactionSchema).default([]),
  categories: z.array(categorySchema.extend({ icon: withDefault(z.string(), '') })).default([]),
  budgets: z.array(z.object({ month: field.month, categoryId: id, limit: money })).default([]),
  goals: z
    .array(
      z.object({
        name: z.string(),
        target: money,
        saved: withDefault(money, ZERO),
        deadline: withDefault(day, null),
      }),
    )
    .default([]),
});

/** Converts the JSON of a ledger file, in which each `balance` is as of `today`. Throws a ZodError. */
export function parseLedgerFile(json: unknown, today: Day): LedgerSource {
  const ledger = ledgerSchema.parse(json);
  const transactions = ledger.transactions.map((row, index) => {
    const { name, key } = normalizeMerchant(row.description);
    const printed = { date: row.date, amount: row.amount, text: row.description };
    return newTransaction({
      ...row,
      id: `row-${index}`,
      description: name,
      merchantKey: key,
      printed,
      source: 'statement',
      createdAt: index,
    });
  });
  const source = createMemorySource(
    {
      accounts: ledger.accounts.map(({ balance: _balance, ...account }) => ({
        ...starterAccount({ ...account, createdAt: 0 }),
        ...account,
      })),
      anchors: ledger.accounts.map((account) =>
        typedAnchor({
          id: account.id,
          accountId: account.id,
          day: today,
          balance: account.balance,
          createdAt: 0,
        }),
      ),
      categories: ledger.categories.filter((category) => !isSystemCategory(category.id)),
      budgets: ledger.budgets.map((budget) => ({
        ...budget,
        id: budgetId(budget.month, budget.categoryId),
        alerted80: false,
        alerted100: false,
        familyId: null,
      })),
      goals: ledger.goals.map((goal, index) => ({ ...goal, id: `goal-${index}`, createdAt: 0 })),
    },
    transactions,
  );
  // The file's balances are final, so rows dated after `today` must not move them.
  return { ...source, readBalanceTransactions: async () => [] };
}
