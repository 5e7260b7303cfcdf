import { z } from 'zod';
import * as field from '../entities/fields';
import type { Transaction } from '../entities/transaction';
import { indexById } from '../lists';
import { toCentavos } from '../money';
import { FLOWS, flowReader, type Books } from './totals';

/** Names a set of rows. Any figure in the app can open its rows by handing one to the list. */
export const rowFilterSchema = z
  .object({
    from: field.day,
    to: field.day,
    accountIds: z.array(field.id),
    categoryIds: z.array(field.id),
    merchantKeys: z.array(field.merchantKey),
    flow: z.enum(FLOWS),
    currency: field.currency,
    /** Compared without the sign. */
    minAmount: field.money,
    maxAmount: field.money,
    deductible: z.boolean(),
    importId: field.id,
    ids: z.array(field.id),
  })
  .partial();
export type RowFilter = z.infer<typeof rowFilterSchema>;

export function rowMatcher(filter: RowFilter, books: Books): (row: Transaction) => boolean {
  const { from, to, flow, currency, minAmount, maxAmount, deductible, importId } = filter;
  const [accountIds, categoryIds, merchantKeys, ids] = [
    filter.accountIds,
    filter.categoryIds,
    filter.merchantKeys,
    filter.ids,
  ].map((values) => values && new Set(values));
  const accounts = indexById(books.accounts);
  const getFlow = flowReader(books);
  const minCentavos = minAmount ? toCentavos(minAmount) : 0;
  const maxCentavos = maxAmount ? toCentavos(maxAmount) : Infinity;

  function isInAmountRange(row: Transaction): boolean {
    const centavos = Math.abs(toCentavos(row.amount));
    return centavos >= minCentavos && centavos <= maxCentavos;
  }

  return (row) =>
    (!from || row.date >= from) &&
    (!to || row.date <= to) &&
    (!accountIds || accountIds.has(row.accountId)) &&
    (!categoryIds || categoryIds.has(row.categoryId)) &&
    (!merchantKeys || merchantKeys.has(row.merchantKey)) &&
    (!ids || ids.has(row.id)) &&
    (!importId || row.importId === importId) &&
    (deductible === undefined || row.deductible === deductible) &&
    (!currency || accounts.get(row.accountId)?.currency === currency) &&
    ((!minAmount && !maxAmount) || isInAmountRange(row)) &&
    (!flow || getFlow(row) === flow);
}
