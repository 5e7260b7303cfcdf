import { addDays, daysBetween, monthOf } from '../../day';
import { utilizationOf } from '../../ledger/utilization';
import { multiply, subtract } from '../../money';
import type { InsightContext } from '../context';
import type { Finding } from '../finding';

/** One billing cycle, and the days that its statement takes to arrive. */
const MAX_BALANCE_AGE_DAYS = 35;
const TARGET_UTILIZATION = 0.3;
const EVIDENCE_DAYS = 31;

/** Value: the payment that brings the card down to `TARGET_UTILIZATION`. */
export function detectHighUtilization(context: InsightContext): Finding[] {
  return context.openAccounts.flatMap(({ id, name, type, creditLimit }): Finding[] => {
    const anchor = context.anchorsByAccount.get(id);
    const balance = context.balances.get(id);
    if (type !== 'credit' || creditLimit === null || !anchor || !balance?.asOf) return [];
    // A recent row does not refresh an old anchor, since payments made in between may be missing.
    if (daysBetween(anchor.day, context.today) > MAX_BALANCE_AGE_DAYS) return [];
    const utilization = utilizationOf(balance.amount, creditLimit);
    if (utilization?.level !== 'high') return [];
    const evidenceStart = addDays(balance.asOf, -EVIDENCE_DAYS);
    return [
      {
        key: [id, monthOf(balance.asOf)],
        value: subtract(balance.amount, multiply(creditLimit, TARGET_UTILIZATION)),
        date: balance.asOf,
        evidence: context.charges.filter((row) => row.accountId === id && row.date > evidenceStart),
        facts: {
          kind: 'high-utilization',
          accountId: id,
          accountName: name,
          percent: utilization.percent,
          debt: balance.amount,
          creditLimit,
          balanceDate: balance.asOf,
        },
      },
    ];
  });
}
