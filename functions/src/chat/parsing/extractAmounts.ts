import { add, MONEY_PATTERN, multiply, subtract, type Money } from '@alcorte/domain/money';
import { parseMoney } from '@alcorte/domain/moneyText';
import type { AmountBounds } from '../query';
import { MONTH, UNIT } from './periodWords';

const CENTAVO: Money = '0.01';
/** A number of one or two digits before a month or a unit is part of a period. */
const NOT_A_PERIOD = `(?!\\d{1,2} (?:de |of )?(?:${MONTH}|${UNIT})\\b)`;
const AMOUNT = `(?:los )?${NOT_A_PERIOD}(\\d[\\d,.]*(?: ?k| ?mil| thousand| grand)?|mil|a thousand)(?= |$)`;

const compilePattern = (pattern: string) => new RegExp(`(?<=^| )${pattern}`);

const RANGE = compilePattern(`(?:entre|between) ${AMOUNT} (?:y|and) ${AMOUNT}`);
const AT_LEAST = compilePattern(
  `(?:(?:al menos|por lo menos|at least) ${AMOUNT}|${AMOUNT}(?: pesos)? (?:o mas|or more|para arriba))`,
);
const AT_MOST = compilePattern(
  `(?:(?:de hasta|at most|up to) ${AMOUNT}|${AMOUNT}(?: pesos)? (?:o menos|or less))`,
);
const ABOVE = compilePattern(
  `(?:(?:mas|arriba|encima|mayor(?:es)?|superior(?:es)?|pas(?:an|en|aron)) (?:de|a|que)|super(?:an|en|aron)|over|above|exceeding|(?:more|greater|bigger|larger|higher) than) ${AMOUNT}`,
);
const BELOW = compilePattern(
  `(?:(?:menos|abajo|debajo|menor(?:es)?|inferior(?:es)?) (?:de|a|que)|under|below|(?:less|smaller|lower) than) ${AMOUNT}`,
);

function parseAmount(text: string): Money | null {
  const parsed = parseMoney(/^[\d,.]+/.exec(text)?.[0] ?? '1');
  const amount = parsed.ok ? multiply(parsed.amount, /[a-z]/.test(text) ? 1000 : 1) : '';
  return MONEY_PATTERN.test(amount) ? amount : null;
}

const RULES: [RegExp, (amount: Money, secondAmount: Money) => AmountBounds][] = [
  [RANGE, (minAmount, maxAmount) => ({ minAmount, maxAmount })],
  [AT_LEAST, (minAmount) => ({ minAmount })],
  [AT_MOST, (maxAmount) => ({ maxAmount })],
  [ABOVE, (amount) => ({ minAmount: add(amount, CENTAVO) })],
  [BELOW, (amount) => ({ maxAmount: subtract(amount, CENTAVO) })],
];

/** Removes thresholds such as "de más de 2 mil" from `text` and returns them as inclusive bounds. */
export function extractAmounts(text: string): { text: string; bounds: AmountBounds } {
  const bounds: AmountBounds = {};
  let remainingText = text;
  for (const [pattern, toBounds] of RULES) {
    const amounts = pattern.exec(remainingText)?.slice(1).filter(Boolean).map(parseAmount) ?? [];
    const [amount, secondAmount = amount] = amounts;
    if (!amount || !secondAmount) continue;
    Object.assign(bounds, toBounds(amount, secondAmount));
    remainingText = remainingText.replace(pattern, '');
  }
  return { text: remainingText.replace(/ +/g, ' ').trim(), bounds };
}
