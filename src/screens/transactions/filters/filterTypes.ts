import type { RowFilter } from '@alcorte/domain/ledger/filter';

/** The `RowFilter` fields that each chip controls. */
export const FILTER_FIELDS = {
  dates: ['from', 'to'],
  accounts: ['accountIds'],
  categories: ['categoryIds'],
  flow: ['flow'],
  amounts: ['minAmount', 'maxAmount'],
} satisfies Record<string, (keyof RowFilter)[]>;

export type FilterName = keyof typeof FILTER_FIELDS;

export interface FilterSheetProps {
  filter: RowFilter;
  /** Merges `fields` into the filter and closes the sheet. */
  onApply: (fields: RowFilter) => void;
  /** Set only while this sheet's filter is active. */
  clearAction?: { label: string; onPress: () => void };
  onClose: () => void;
}
