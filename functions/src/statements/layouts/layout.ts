/**
 * An issuer's identifiers and format exceptions. A standard statement is parsed without one.
 * Patterns marked "label" are matched against lower-case letters with no accents or spaces.
 */
export interface Layout {
  bank: string;
  bankName: string;
  /** Label: the legal name, or other text that only this issuer's statements print. */
  issuer: RegExp;
  /** Folded text: the trade name, used when no legal name or CLABE identifies the issuer. */
  brand: RegExp;
  /** The first three digits of its CLABEs. */
  clabePrefix?: string;
  /** The `bank` whose legal name its statements also print. */
  parentBank?: string;
  /** The shape of an account number that is printed with no label. */
  accountShape?: RegExp;
  /** Label: titles of tables that look like movements and are not. */
  ignoredTitles?: RegExp;
  /** Folded text: rows that move money inside the printed balance. */
  internalMoves?: RegExp;
  /** Disambiguates numeric row dates that fit the period in both orders. */
  isMonthFirst?: boolean;
  /** An instalment's only date is that of the original purchase. */
  instalmentsKeepPurchaseDate?: boolean;
  /** Printed text to remove from a description's first cell. */
  descriptionPrefix?: RegExp;
}
