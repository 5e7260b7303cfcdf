import { toMoney, type Money } from '@alcorte/domain/money';
import { sum } from '../ocr/geometry';
import { parseAmountInWords } from './parseAmountInWords';
import { isTotalKind, parseAmounts, type PrintedAmount } from './parseAmounts';
import { selectBest } from './selectBest';
import {
  applyAdjustments,
  findAdjustedSubtotals,
  findCashSequences,
  findItemSums,
  findShiftedTotals,
  findVatInclusiveAmounts,
  getCents,
  subtractChange,
} from './totalChecks';

/** A total label reaches this alone; a weak label or an arithmetic check needs corroboration. */
const MIN_SCORE = 3;
const SUGGESTED_TIP =
  /su[gc6](?:erid|erenc|erim|iere)|propina.*(?:opcional|voluntaria|\d ?%)|\d ?%.*propina|^\W*(?:10|15|20) ?%.*total/;
const FUEL_HEADER = /(?:litros|lts|volumen).*(?:importe|total|monto)\W*$/;
const AMOUNT_WITH_CURRENCY = /^\$ ?[\d,.]+ ?(?:mxn|m\.? ?n\.?)$/;

/** Drops the totals that follow a suggested tip, provided that a total precedes it. */
function dropSuggestedTotals(amounts: PrintedAmount[], lines: string[]): PrintedAmount[] {
  const firstTotal =
    amounts.find(({ kind }) => kind === 'total' || kind === 'grandTotal') ??
    amounts.find(({ kind }) => kind === 'weakTotal');
  if (!firstTotal) return amounts;
  const tipLineIndex = lines.findIndex(
    (line, index) => index > firstTotal.lineIndex && SUGGESTED_TIP.test(line),
  );
  if (tipLineIndex < 0) return amounts;
  const paidCents = [...getCents(amounts, 'cardPayment'), ...subtractChange(amounts)];
  return amounts.filter(
    ({ kind, lineIndex, cents }) =>
      lineIndex < tipLineIndex ||
      !isTotalKind(kind) ||
      cents <= firstTotal.cents ||
      paidCents.includes(cents),
  );
}

/** Relabels a total as a subtotal when a discount, tax or tip leads from it to a later total. */
function relabelIntermediateTotals(amounts: PrintedAmount[]): PrintedAmount[] {
  return amounts.map((amount, startIndex) => {
    if (!isTotalKind(amount.kind)) return amount;
    const followingAmounts = amounts.slice(startIndex + 1);
    const isIntermediate = followingAmounts.some(
      ({ kind, cents }, index) =>
        isTotalKind(kind) &&
        applyAdjustments(amount.cents, followingAmounts.slice(0, index)).includes(cents),
    );
    return isIntermediate ? { ...amount, kind: 'subtotal' } : amount;
  });
}

/** Drops each amount that is the total plus a cash withdrawal. */
function dropWithdrawalSums(amounts: PrintedAmount[]): PrintedAmount[] {
  const [withdrawal] = getCents(amounts, 'withdrawal');
  if (!withdrawal) return amounts;
  const totals = getCents(amounts, 'total', 'grandTotal');
  return amounts.filter(({ cents }) => !totals.includes(cents - withdrawal));
}

/** A pump's slip or a card reader's voucher can have one line of amounts and no total label. */
function findUnlabelledSale(amounts: PrintedAmount[], lines: string[]): number[] {
  const last = amounts.at(-1);
  if (!last || amounts.some(({ lineIndex }) => lineIndex !== last.lineIndex)) return [];
  const isSale =
    FUEL_HEADER.test(lines[last.lineIndex - 1] ?? '') ||
    AMOUNT_WITH_CURRENCY.test(lines[last.lineIndex] ?? '');
  return isSale ? [last.cents] : [];
}

/**
 * Corrects a total in which OCR read `$` as a digit (`585.50`) or a comma as a space (`1 160.00`),
 * when only the corrected value is corroborated.
 */
function repairMisreadTotals(amounts: PrintedAmount[], derived: number[]): PrintedAmount[] {
  const corroboratedCents = [
    ...derived,
    ...getCents(amounts, 'subtotal', 'cardPayment'),
    ...getCents(amounts, 'subtotal').flatMap((subtotal) => applyAdjustments(subtotal, amounts)),
    sum(getCents(amounts, 'item')),
  ];
  return amounts.map((amount) => {
    const isConfirmed =
      corroboratedCents.includes(amount.cents) ||
      amounts.some((other) => other !== amount && other.cents === amount.cents);
    if (!isTotalKind(amount.kind) || isConfirmed) return amount;
    const centsWithoutSign = Number(String(amount.cents).replace(/^[3589](?=[1-9])/, ''));
    const cents = corroboratedCents.find((value) =>
      [centsWithoutSign, amount.joinedCents].includes(value),
    );
    return cents ? { ...amount, cents } : amount;
  });
}

/** Returns the amount with the most evidence of being the total. `lines` are normalized. */
export function extractTotal(lines: string[]): Money | null {
  const amountInWords = parseAmountInWords(lines);
  const inWords = amountInWords === null ? [] : [amountInWords];
  const printed = dropWithdrawalSums(dropSuggestedTotals(parseAmounts(lines), lines));
  const cashPaid = subtractChange(printed);
  const amounts = relabelIntermediateTotals(
    repairMisreadTotals(printed, [...inWords, ...cashPaid]),
  );
  const comparableCents = getCents(
    amounts,
    'grandTotal',
    'total',
    'weakTotal',
    'cardPayment',
    'item',
    'unlabelled',
  );
  const cashSequences = findCashSequences(amounts);

  const evidence: [weight: number, candidates: number[]][] = [
    [5, getCents(amounts, 'grandTotal')],
    [4, getCents(amounts, 'total')],
    [2, getCents(amounts, 'weakTotal')],
    [4.5, inWords],
    [3, [...cashPaid, ...cashSequences.map(({ cents }) => cents)]],
    [3, cashSequences.filter(({ isShifted }) => isShifted).map(({ cents }) => cents)],
    [4.5, findShiftedTotals(amounts)],
    [2, getCents(amounts, 'cardPayment')],
    [2.5, [...findAdjustedSubtotals(amounts), ...findVatInclusiveAmounts(amounts)]],
    [2, findItemSums(amounts)],
    [2, findUnlabelledSale(amounts, lines)],
    [1, [Math.max(0, ...comparableCents)]],
  ];
  const scores = new Map<number, number>();
  for (const [weight, candidates] of evidence)
    for (const cents of new Set(candidates))
      if (cents > 0) scores.set(cents, (scores.get(cents) ?? 0) + weight);

  const totalCents = selectBest(scores, MIN_SCORE);
  return totalCents === null ? null : toMoney(totalCents / 100);
}
