import { classifyLabel, type AmountKind } from './amountLabels';

export interface PrintedAmount {
  cents: number;
  /** The value with the preceding number as its thousands, as in `1 160.00`. */
  joinedCents?: number;
  kind: AmountKind;
  lineIndex: number;
}

/** Groups: pesos, centavos. Excludes parts of dates, times, percentages and measurements. */
const DECIMAL_AMOUNT =
  /(?<!\d[.,:/]?)(\d{1,3}(?:(?:, ?|\.)\d{3}){1,2}|(?<=\$ ?)\d{1,3} \d{1,3}|\d{1,7}) ?[.,] ?(\d{2})(?:00)?(?![.,:/-]?\d| ?%| ?(?:kg|lts?|ml|hrs?|[ap]m)\b)/g;
/** Groups: pesos, optional centavos. For a line's last number when the decimal point is absent. */
const IRREGULAR_AMOUNT =
  /(?<=^\D*)(\d{1,3}(?:,\d{3})+|\d{1,6})(?:[ :-](\d{2})|\.(\d)(?:00)?)?\W*(?:mxn|m\.? ?n\.?|pesos)?$/;

const TOTAL_KINDS: readonly AmountKind[] = ['grandTotal', 'total', 'weakTotal'];
export const isTotalKind = (kind: AmountKind) => TOTAL_KINDS.includes(kind);

const toCents = (pesos = '', centavos = '') =>
  Number(pesos.replace(/\D/g, '') + centavos.padEnd(2, '0'));

function parseDecimalAmounts(line: string, lineIndex: number): PrintedAmount[] {
  let labelStart = 0;
  return [...line.matchAll(DECIMAL_AMOUNT)].map((match) => {
    const [, pesos = '', centavos] = match;
    const label = line.slice(labelStart, match.index);
    labelStart = match.index + match[0].length;
    const joinedPesos = /(?<!\d)\d{1,2} \d{3}$/.exec(label + pesos)?.[0];
    return {
      cents: toCents(pesos, centavos),
      joinedCents: joinedPesos ? toCents(joinedPesos, centavos) : undefined,
      kind: classifyLabel(label),
      lineIndex,
    };
  });
}

/** Parses a total such as `$120`, `85.5` or `85 50`. */
function parseIrregularTotal(
  line: string,
  lineIndex: number,
  decimalAmounts: PrintedAmount[],
): PrintedAmount[] {
  const match = IRREGULAR_AMOUNT.exec(line);
  const kind = classifyLabel(line.slice(0, match?.index));
  if (!match || !isTotalKind(kind)) return [];
  const centavos = match[2] ?? match[3];
  const cents = toCents(match[1], centavos);
  if (decimalAmounts.length === 0 || match[2]) return [{ cents, kind, lineIndex }];
  // Other amounts have two decimals, so OCR may have dropped the point or a digit.
  const confirmed = decimalAmounts.find((other) => [cents, cents / 100].includes(other.cents));
  return confirmed ? [{ cents: confirmed.cents, kind, lineIndex }] : [];
}

/** Returns every amount in `lines` (lower case, unaccented), in reading order. */
export function parseAmounts(lines: string[]): PrintedAmount[] {
  const decimalAmountsByLine = lines.map(parseDecimalAmounts);
  const decimalAmounts = decimalAmountsByLine.flat();
  const amountsByLine = decimalAmountsByLine.map((amounts, index) =>
    amounts.length > 0 ? amounts : parseIrregularTotal(lines[index] ?? '', index, decimalAmounts),
  );

  /** A label is on its own line when it is printed above its amount or the paper is creased. */
  function findAdjacentLabel(lineIndex: number): AmountKind | undefined {
    return [lineIndex - 1, lineIndex + 1]
      .filter((index) => amountsByLine[index]?.length === 0)
      .map((index) => classifyLabel(lines[index] ?? ''))
      .find((kind) => kind !== 'item' && kind !== 'unlabelled');
  }

  return amountsByLine.flatMap((amounts, lineIndex) =>
    amounts.map((amount) =>
      amount.kind === 'unlabelled' && amounts.length === 1
        ? { ...amount, kind: findAdjacentLabel(lineIndex) ?? amount.kind }
        : amount,
    ),
  );
}
