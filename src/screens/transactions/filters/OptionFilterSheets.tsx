import { FLOWS } from '@alcorte/domain/ledger/totals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxList } from '../../../components/fields/CheckboxList';
import { OptionList, type Option } from '../../../components/fields/SelectField';
import { ACCOUNT_LOOKS } from '../../../constants/looks';
import { useCategories } from '../../../hooks/useCategories';
import { useRecords } from '../../../hooks/useLedger';
import { FilterSheetFrame } from './FilterSheetFrame';
import type { FilterSheetProps } from './filterTypes';

interface MultiSelectSheetProps extends FilterSheetProps {
  title: string;
  field: 'accountIds' | 'categoryIds';
  options: Option<string>[];
}

function MultiSelectSheet({
  field,
  options,
  filter,
  onApply,
  ...frameProps
}: MultiSelectSheetProps) {
  const [selectedIds, setSelectedIds] = useState(filter[field] ?? []);
  return (
    <FilterSheetFrame
      {...frameProps}
      onSubmit={() => onApply({ [field]: selectedIds.length > 0 ? selectedIds : undefined })}
    >
      <CheckboxList options={options} values={selectedIds} onChange={setSelectedIds} />
    </FilterSheetFrame>
  );
}

/** Includes archived accounts, because their transactions remain in the list. */
export function AccountFilterSheet(props: FilterSheetProps) {
  const { t } = useTranslation('transactions');
  const options = useRecords('accounts').map(({ id, name, type }) => ({
    value: id,
    label: name,
    look: ACCOUNT_LOOKS[type],
  }));
  return (
    <MultiSelectSheet
      {...props}
      title={t('filters.accounts')}
      field="accountIds"
      options={options}
    />
  );
}

export function CategoryFilterSheet(props: FilterSheetProps) {
  const { t } = useTranslation('transactions');
  const options = useCategories().map(({ id, name, icon, hue }) => ({
    value: id,
    label: name,
    look: { icon, hue },
  }));
  return (
    <MultiSelectSheet
      {...props}
      title={t('filters.categories')}
      field="categoryIds"
      options={options}
    />
  );
}

export function FlowFilterSheet({ filter, onApply, ...frameProps }: FilterSheetProps) {
  const { t } = useTranslation('transactions');
  return (
    <FilterSheetFrame {...frameProps} title={t('filters.flow')}>
      <OptionList
        options={FLOWS.map((flow) => ({ value: flow, label: t(`flows.${flow}`) }))}
        value={filter.flow ?? null}
        onChange={(flow) => onApply({ flow })}
      />
    </FilterSheetFrame>
  );
}
