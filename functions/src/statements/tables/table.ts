import type { Cents } from '../numbers';
import type { Line } from '../text/line';
import type { TableHeader } from './header';
import type { RowDates } from './rowDates';

export type TableKind = 'movements' | 'plans' | 'ignored';

/** 1 is money in, and -1 is money out. */
export type Direction = 1 | -1;

export interface BodyLine {
  line: Line;
  dates: RowDates | null;
  /** The latest printing of the header, since columns can move from page to page. */
  header: TableHeader | null;
}

/** A run of rows with no title or total inside it. An account's movements can take several. */
export interface Table {
  kind: TableKind;
  titleLabel: string | null;
  header: TableHeader | null;
  /** The opening balance printed just before the first row. */
  opening: Cents | null;
  /** Set when its title says that it lists only money in or only money out. */
  direction: Direction | null;
  /** The lines printed just before the table. */
  preamble: Line[];
  body: BodyLine[];
}
