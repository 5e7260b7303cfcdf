import type { RowKind } from './spec';

/**
 * Lines of cells, such as `16 Saldo final | 595> {closing}`. A cell starts with its x position in
 * points: the left edge, the right edge with `>`, or the centre with `^`. `@-3` after that raises
 * it by 3 points. values.ts lists the placeholders; a cell with an empty one is not printed.
 */
export type Template = string;

/** Row kinds, `in`, `out` or `all`, separated by spaces. `!` excludes one: `out !fee`. */
export type RowSelector = string;

export const PAGE_BREAK = '\f';

export interface TableLayout {
  header: Template;
  /** Its `{text}` cell receives the description and the details, wrapped at `textWidth`. */
  row: Template;
  textWidth: number;
  rows?: RowSelector;
  /** Where the other cells sit when the text has several lines. The default is its first line. */
  alignment?: 'middle' | 'amount-last';
  newestFirst?: boolean;
  headerOnce?: boolean;
  /** Extra points between rows. */
  rowGap?: number;
  beforeRows?: Template;
  beforeDay?: Template;
  afterDay?: Template;
  beforePageBreak?: Template;
  afterPageBreak?: Template;
}

export interface SampleLayout {
  /** The slug that the reader must report, or null for an issuer that it has no declaration for. */
  bank: string | null;
  accountType: 'debit' | 'credit';
  pageSize?: [width: number, height: number];
  /** The printed period can only be a whole calendar month. */
  calendarMonth?: boolean;
  /** Text is drawn in a Type 3 font with EBCDIC codes and no Unicode map. */
  ebcdic?: boolean;
  /** Row text by kind, with `\n` before each detail line. An entry also enables an optional kind. */
  wording?: Partial<Record<RowKind, string>>;
  pageHeader?: Template;
  pageFooter: Template;
  body: (Template | TableLayout)[];
}
