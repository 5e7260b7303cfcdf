import Decimal from 'decimal.js';
import {
  abs,
  HOME_CURRENCY,
  isNegative,
  isPositive,
  MONEY_PATTERN,
  toMoney,
  type Money,
} from './money';

export interface MoneyFormat {
  currency?: string;
  /** The currency that is shown without its code. */
  displayCurrency?: string;
  /** Puts a plus before money in. */
  signed?: boolean;
  /** Rounds to whole pesos, for chart labels. */
  whole?: boolean;
}

const SYMBOLS: Record<string, string> = { EUR: '€', GBP: '£', JPY: '¥' };

/** Written by hand because Intl.NumberFormat differs between iOS, Android and Node. */
export function formatMoney(amount: Money, format: MoneyFormat = {}): string {
  const { currency = HOME_CURRENCY, displayCurrency = HOME_CURRENCY } = format;
  const digits = format.whole ? new Decimal(abs(amount)).toFixed(0) : abs(amount);
  const grouped = digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  const sign = isNegative(amount) ? '−' : format.signed && isPositive(amount) ? '+' : '';
  const code = currency === displayCurrency ? '' : `\u00a0${currency}`;
  return `${sign}${SYMBOLS[currency] ?? '$'}${grouped}${code}`;
}

type MoneyProblem = 'empty' | 'not-a-number' | 'ambiguous' | 'too-many-decimals' | 'too-large';
type ParsedMoney = { ok: true; amount: Money } | { ok: false; problem: MoneyProblem };

const CURRENCY_MARKS = /mxn|usd|eur|m\.?n\.?|pesos?|(?:mx|us)?\$|€/gi;
const SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[,'’ ]\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d{0,2}))?$/,
];

/** Reads an amount as people type it: `1,234.50`, `$1234.5`, `12,50`, `1 234,50`, `(85.50)`. */
export function parseMoney(typed: string): ParsedMoney {
  if (!typed.trim()) return { ok: false, problem: 'empty' };
  const signed = typed.normalize('NFKC').replace(CURRENCY_MARKS, '').replace(/[−–—]/g, '-').trim();
  const negative = /^-(.*)$|^(.*)-$|^\((.*)\)$/.exec(signed);
  const text = (
    negative?.[1] ??
    negative?.[2] ??
    negative?.[3] ??
    signed.replace(/^\+/, '')
  ).trim();
  if (!/\d/.test(text)) return { ok: false, problem: 'not-a-number' };
  // 1.234 is a thousand and more to some people, and a peso and a bit to others.
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) return { ok: false, problem: 'ambiguous' };

  const parts = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
  if (!parts) {
    return {
      ok: false,
      problem: /^[\d,]*\.\d{3,}$/.test(text) ? 'too-many-decimals' : 'not-a-number',
    };
  }
  const pesos = parts[1]?.replace(/\D/g, '') || '0';
  const amount = toMoney(`${negative ? '-' : ''}${pesos}.${parts[2] || '0'}`);
  return MONEY_PATTERN.test(amount) ? { ok: true, amount } : { ok: false, problem: 'too-large' };
}
