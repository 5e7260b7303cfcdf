import { normalizeMerchant } from '@alcorte/domain/merchant';
import { isPositive, type Money } from '@alcorte/domain/money';

export interface Movement {
  description: string;
  amount: Money;
  accountType: 'debit' | 'credit';
}

export interface Suggestion {
  categoryId: string;
  confidence: number;
  merchant: string;
}

export type Categorizer = (movement: Movement) => Suggestion;

export interface ConfirmedRow {
  merchantKey: string;
  amount: Money;
  categoryId: string;
}

export interface CategorizerOptions {
  smart: boolean;
  history?: readonly ConfirmedRow[];
}

export async function createCategorizer({
  history = [],
}: CategorizerOptions): Promise<Categorizer> {
  const known = new Map(history.map((row) => [row.merchantKey, row.categoryId]));
  return ({ description, amount, accountType }) => {
    const { name, key } = normalizeMerchant(description);
    const moneyIn = accountType === 'credit' ? 'card-payment' : 'received';
    const categoryId = known.get(key) ?? (isPositive(amount) ? moneyIn : 'other');
    return { categoryId, confidence: 0.3, merchant: name };
  };
}
