import type { Account } from '@alcorte/domain/entities/account';
import { typedAnchor, type Anchor } from '@alcorte/domain/entities/anchor';
import { newTransaction, type Transaction } from '@alcorte/domain/entities/transaction';
import { fold } from '@alcorte/domain/text';

let serial = 0;

export function anAccount(fields: Partial<Account> = {}): Account {
  return {
    id: 'debit',
    name: 'BBVA Débito',
    type: 'debit',
    institution: 'BBVA',
    bank: null,
    last4s: [],
    currency: 'MXN',
    creditLimit: null,
    statementDay: null,
    dueDay: null,
    archived: false,
    cashTrackedUntil: null,
    createdAt: 0,
    ...fields,
  };
}

export function anAnchor(fields: Partial<Anchor> & Pick<Anchor, 'day' | 'balance'>): Anchor {
  return typedAnchor({ id: `anchor-${++serial}`, accountId: 'debit', createdAt: 0, ...fields });
}

export function aTransaction(
  fields: Partial<Transaction> & Pick<Transaction, 'date' | 'amount'>,
): Transaction {
  const description = fields.description ?? 'Oxxo';
  return newTransaction({
    id: `row-${++serial}`,
    accountId: 'debit',
    description,
    merchantKey: fold(description),
    categoryId: 'groceries',
    source: 'manual',
    createdAt: 0,
    ...fields,
  });
}
