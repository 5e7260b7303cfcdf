import { monthOf } from '../../day';
import type { Account } from '../../entities/account';
import type { FeeCause } from '../../entities/advice';
import type { Transaction } from '../../entities/transaction';
import { getDateRange } from '../../imports/period';
import { compare } from '../../money';
import { fold } from '../../text';
import { excludeRefunded, findLargestGroup, sumCharges } from '../charges';
import type { InsightContext } from '../context';
import type { Finding } from '../finding';

const MIN_TOTAL = '20.00';

const TAX_PATTERN = /^(?:\w+ )?(?:de )?(?:i\.?v\.?a\b|impuesto al valor)/;
const INTEREST_PATTERN = /\b(?:interes(?:es|t)?|ints?|moratorios?)\b/;
const FEE_PATTERNS: [FeeCause, RegExp][] = [
  ['late-payment', /cobranza|tardio|falta de pago|late fee/],
  ['annual-fee', /anualidad|\bann?ual\b/],
  ['atm', /cajero|\batm\b|disposicion|retiro|uso (?:de )?red/],
  ['account-fee', /manejo|admon|administracion|membresia|saldo (?:promedio )?minimo/],
];

const getText = ({ printed, description }: Transaction) => fold(printed?.text ?? description);
const isTax = (row: Transaction) => TAX_PATTERN.test(getText(row));
const isInterest = (row: Transaction) => INTEREST_PATTERN.test(getText(row));

function classifyFee(row: Transaction, { type }: Account): FeeCause {
  if (isInterest(row)) return type === 'credit' ? 'card-interest' : 'loan-interest';
  const cause = FEE_PATTERNS.find(([, pattern]) => pattern.test(getText(row)))?.[0] ?? 'other';
  // A card's administration fee is its annual fee under another name.
  return cause === 'account-fee' && type === 'credit' ? 'annual-fee' : cause;
}

function getComposition(rows: readonly Transaction[]) {
  if (rows.every(isInterest)) return 'interest';
  return rows.some(isInterest) ? 'both' : 'fees';
}

/** Value: an account's recent interest and fees, with their IVA, less those that were reversed. */
export function detectInterestAndFees(context: InsightContext): Finding[] {
  const isFee = ({ categoryId }: Transaction) => categoryId === 'fees';
  const recentFees = excludeRefunded(
    context.charges.filter(isFee),
    context.refunds.filter(isFee),
  ).filter(({ date }) => date >= context.recentSince);

  return context.openAccounts.flatMap((account): Finding[] => {
    // Interest on a loan account is scheduled, so it is not reported.
    if (account.type === 'loan') return [];
    const rows = recentFees.filter(({ accountId }) => accountId === account.id);
    const preTaxRows = rows.filter((row) => !isTax(row));
    const mainCause = findLargestGroup(preTaxRows, (row) => classifyFee(row, account))?.key;
    const total = sumCharges(rows);
    if (!mainCause || compare(total, MIN_TOTAL) < 0) return [];
    const { from: firstDate, to: lastDate } = getDateRange(rows);
    return [
      {
        key: [account.id, monthOf(lastDate)],
        value: total,
        date: lastDate,
        evidence: rows,
        facts: {
          kind: 'interest-and-fees',
          accountId: account.id,
          accountName: account.name,
          composition: getComposition(preTaxRows),
          mainCause,
          includesTax: preTaxRows.length < rows.length,
          firstDate,
          lastDate,
        },
      },
    ];
  });
}
