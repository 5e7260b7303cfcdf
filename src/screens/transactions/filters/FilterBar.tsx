import type { RowFilter } from '@alcorte/domain/ledger/filter';
import { isFilterActive } from '@alcorte/domain/ledger/listing';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { space } from '../../../theme';
import { AmountFilterSheet } from './AmountFilterSheet';
import { DateFilterSheet } from './DateFilterSheet';
import { FILTER_FIELDS, type FilterName, type FilterSheetProps } from './filterTypes';
import { AccountFilterSheet, CategoryFilterSheet, FlowFilterSheet } from './OptionFilterSheets';
import { useFilterLabels } from './useFilterLabels';

const SHEETS: Record<FilterName, ComponentType<FilterSheetProps>> = {
  dates: DateFilterSheet,
  accounts: AccountFilterSheet,
  categories: CategoryFilterSheet,
  flow: FlowFilterSheet,
  amounts: AmountFilterSheet,
};
const FILTER_NAMES = Object.keys(SHEETS) as FilterName[];

const hasFilter = (filter: RowFilter, name: FilterName) =>
  FILTER_FIELDS[name].some((field) => filter[field] !== undefined);

interface FilterBarProps {
  /** The screen's fixed filter. Fields that it sets get no chip. */
  scope: RowFilter;
  filter: RowFilter;
  onChange: (filter: RowFilter) => void;
}

export function FilterBar({ scope, filter, onChange }: FilterBarProps) {
  const { t } = useTranslation('transactions');
  const labels = useFilterLabels(filter);
  const [openSheetName, setOpenSheetName] = useState<FilterName | null>(null);
  const FilterSheet = openSheetName && SHEETS[openSheetName];
  const activeNames = FILTER_NAMES.filter((name) => hasFilter(filter, name));
  const inactiveNames = FILTER_NAMES.filter(
    (name) => !hasFilter(filter, name) && !hasFilter(scope, name),
  );

  function openSheet(name: FilterName) {
    Keyboard.dismiss();
    setOpenSheetName(name);
  }

  function applyFields(fields: RowFilter) {
    onChange({ ...filter, ...fields });
    setOpenSheetName(null);
  }

  function getClearAction(name: FilterName) {
    if (!hasFilter(filter, name)) return undefined;
    const clearedFields = Object.fromEntries(
      FILTER_FIELDS[name].map((field) => [field, undefined]),
    );
    return { label: t('filters.remove'), onPress: () => applyFields(clearedFields) };
  }

  return (
    <Row gap="xs">
      <ScrollView
        // Remounting resets the scroll offset, which keeps the active chips in view.
        key={activeNames.join()}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[...activeNames, ...inactiveNames].map((name) => (
          <Chip
            key={name}
            label={labels[name] ?? t(`filters.${name}`)}
            selected={hasFilter(filter, name)}
            onPress={() => openSheet(name)}
          />
        ))}
      </ScrollView>
      {isFilterActive(filter) && (
        <IconButton
          icon="filter-remove-outline"
          color="brand"
          label={t('filters.removeAll')}
          onPress={() => onChange({})}
        />
      )}
      {FilterSheet && (
        <FilterSheet
          filter={filter}
          onApply={applyFields}
          clearAction={getClearAction(openSheetName)}
          onClose={() => setOpenSheetName(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.xs, paddingHorizontal: space.md } });
