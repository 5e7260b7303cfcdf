import type { SystemCategoryId } from '@alcorte/domain/categories';

/**
 * Comma- or line-separated folded keywords. Spaces and plural endings are ignored when matching,
 * and a trailing `*` marks a stem.
 */
export interface KeywordLists {
  /** Names and ambiguous words that identify a business only at the start of its descriptor. */
  leading?: string;
  /** Words that override a trade: `veterinaria` in `CLINICA VETERINARIA`. */
  qualifier?: string;
  /** Kinds of business, their products and the acquirers' abbreviations. */
  trade?: string;
  /** Weak evidence, which never gives a confident answer alone. */
  hint?: string;
}

export type KeywordKind = keyof KeywordLists;
export type KeywordTable = Partial<Record<SystemCategoryId, KeywordLists>>;
