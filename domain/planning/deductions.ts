import type { Transaction } from '../entities/transaction';
import { groupBy, indexById } from '../lists';
import type { Books } from '../ledger/totals';
import { compare, HOME_CURRENCY, isNegative, negate, sum, type Money } from '../money';
import { fold } from '../text';

// Medicines count only on a hospital's invoice, and enrolment, materials and university never do.
const NEVER =
  /\bfarm|\bfcia|botica|drogueria|similares|del ahorro|benavides|san pablo|\byza\b|veterinar|inscripcion|utiles|uniforme|\buniv|licenciatura|maestria/;

/** By category, the wording of charges that the income tax law may let a person deduct. */
const LIKELY: Record<string, RegExp> = {
  health:
    /\bdra?\b|doctor|medic[oa]\b|consult|dent|odont|ortodon|psico|nutri(olog|cion)|\bhosp|clinica|sanatorio|\blab(oratorio)?s?\b|chopo|salud digna|optic|devlyn|pediatr|olog[oa]\b/,
  education:
    /colegi|escuela|kinder|preescolar|primaria|secundaria|prepa|bachiller|instituto|liceo|montessori/,
  insurance: /medic|salud|\bs?gmm\b/,
  donations: /./,
};

/** A charge to offer for marking. The user decides, since only an invoice proves a deduction. */
export function isLikelyDeductible({
  deductible,
  amount,
  categoryId,
  description,
  printed,
}: Transaction): boolean {
  const wording = LIKELY[categoryId];
  if (!wording || deductible || !isNegative(amount)) return false;
  const text = fold(`${description} ${printed?.text ?? ''}`);
  return wording.test(text) && !NEVER.test(text);
}

export interface DeductibleRow {
  transaction: Transaction;
  accountName: string;
  currency: string;
  /** SAT asks for deductions to be paid through a bank. */
  paidInCash: boolean;
}

export interface TaxReport {
  /** In pesos. A refund that is marked deductible lowers it. */
  total: Money;
  groups: { categoryId: string; total: Money; rows: DeductibleRow[] }[];
}

/** The marked rows among those given, by category, largest first. */
export function taxReportOf(transactions: readonly Transaction[], books: Books): TaxReport {
  const accounts = indexById(books.accounts);
  const marked = transactions
    .filter(({ deductible }) => deductible)
    .map((transaction) => {
      const account = accounts.get(transaction.accountId);
      return {
        transaction,
        accountName: account?.name ?? '',
        currency: account?.currency ?? HOME_CURRENCY,
        paidInCash: account?.type === 'cash',
      };
    });
  const inPesos = (rows: DeductibleRow[]) =>
    negate(
      sum(
        rows
          .filter(({ currency }) => currency === HOME_CURRENCY)
          .map(({ transaction }) => transaction.amount),
      ),
    );
  const groups = [...groupBy(marked, ({ transaction }) => transaction.categoryId)].map(
    ([categoryId, rows]) => ({ categoryId, total: inPesos(rows), rows }),
  );
  return { total: inPesos(marked), groups: groups.sort((a, b) => compare(b.total, a.total)) };
}
