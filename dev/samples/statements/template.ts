import { toDate, type Day } from '@alcorte/domain/day';
import { abs, isNegative, type Money } from '@alcorte/domain/money';
import { formatMoney } from '@alcorte/domain/moneyText';
import { capitalize } from '@alcorte/domain/text';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import type { Template } from './layout';

export interface Cell {
  text: string;
  x: number;
  /** The fraction of the text's width that lies left of `x`. */
  anchor: number;
  yOffset: number;
}

/** Placeholders by name. `{name:argument}` calls one, and `{$name}` adds a peso sign. */
export type Values = Record<string, (argument?: string) => string | null>;

const CELL = /^(\d+)([>^]?)(?:@(-?[\d.]+))? (.*)$/;
const PLACEHOLDER = /\{(\$?)(\w+)(?::([^}]*))?\}/g;
const DATE_TOKEN = /yyyy|yy|[Mm]{3,4}|[Ee]{3,4}|MM|dd|\bd\b/g;
const ANCHORS: Record<string, number> = { '>': 1, '^': 0.5 };

/** Uses date-fns tokens, but a name takes its token's case: `MMM` is `MAR`, `Mmmm` is `Marzo`. */
export function formatDay(day: Day, pattern = 'dd/MM/yyyy'): string {
  return pattern.replace(DATE_TOKEN, (token) => {
    const upperCaseToken = token.toUpperCase();
    const text = format(toDate(day), /^[dy]/.test(token) ? token : upperCaseToken, { locale: es });
    if (token === upperCaseToken) return text.toUpperCase();
    return token === token.toLowerCase() ? text : capitalize(text);
  });
}

/** `pattern` is `negative;positive`, and `#` stands for the digits: `(#);#`. */
export function formatAmount(amount: Money, pattern = '-#;#'): string | null {
  const [negative, positive] = pattern.split(';');
  const digits = formatMoney(abs(amount)).replace('$', '');
  return (isNegative(amount) ? negative : positive)?.replace('#', digits) || null;
}

/** Returns null if a placeholder in `text` has no value. */
export function fillPlaceholders(text: string, values: Values): string | null {
  let isComplete = true;
  const filledText = text.replace(
    PLACEHOLDER,
    (_, prefix: string, name: string, argument?: string) => {
      const getValue = values[name];
      if (!getValue) throw new Error(`Unknown placeholder "${name}" in "${text}"`);
      const value = getValue(argument);
      isComplete &&= value !== null;
      return prefix + value;
    },
  );
  return isComplete ? filledText : null;
}

function parseCell(source: string): Cell {
  const [, x, alignment = '', yOffset = '0', text] = CELL.exec(source) ?? [];
  if (text === undefined) throw new Error(`Cell "${source}" does not start with an x position`);
  return { text, x: Number(x), anchor: ANCHORS[alignment] ?? 0, yOffset: Number(yOffset) };
}

export function parseTemplate(template: Template): Cell[][] {
  const lines = template.trim().split('\n');
  return lines.map((line) => (line.trim() ? line.trim().split(' | ').map(parseCell) : []));
}

export function fillCells(cells: Cell[], values: Values): Cell[] {
  return cells.flatMap((cell) => {
    const text = fillPlaceholders(cell.text, values);
    return text === null ? [] : [{ ...cell, text }];
  });
}

export function fillTemplate(template: Template | undefined, values: Values): Cell[][] {
  return template ? parseTemplate(template).map((cells) => fillCells(cells, values)) : [];
}
