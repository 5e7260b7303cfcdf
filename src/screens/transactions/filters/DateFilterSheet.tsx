import { addMonths, monthOf, rangeOfMonth, yearOf, type Day } from '@alcorte/domain/day';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Chip } from '../../../components/Chip';
import { useForm } from '../../../components/fields/useForm';
import { Row } from '../../../components/Layout';
import { useToday } from '../../../hooks/useToday';
import { FilterSheetFrame } from './FilterSheetFrame';
import type { FilterSheetProps } from './filterTypes';

const dateRangeSchema = z
  .object({ from: z.string().nullable(), to: z.string().nullable() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: () => translate('filters.datesReversed', { ns: 'transactions' }),
  })
  .transform(({ from, to }) => ({ from: from ?? undefined, to: to ?? undefined }));

function getPresets(today: Day) {
  const getYearRange = (year: number) => ({ from: `${year}-01-01`, to: `${year}-12-31` });
  return [
    { name: 'thisMonth', range: rangeOfMonth(monthOf(today)) },
    { name: 'lastMonth', range: rangeOfMonth(addMonths(monthOf(today), -1)) },
    { name: 'thisYear', range: getYearRange(yearOf(today)) },
    { name: 'lastYear', range: getYearRange(yearOf(today) - 1) },
  ] as const;
}

export function DateFilterSheet({ filter, onApply, ...frameProps }: FilterSheetProps) {
  const { t } = useTranslation('transactions');
  const today = useToday();
  const form = useForm(
    dateRangeSchema,
    { from: filter.from ?? null, to: filter.to ?? null },
    onApply,
  );
  return (
    <FilterSheetFrame
      {...frameProps}
      title={t('filters.dates')}
      onSubmit={() => form.handleSubmit()}
    >
      <Row wrap style={styles.presets}>
        {getPresets(today).map(({ name, range }) => (
          <Chip
            key={name}
            label={t(`filters.${name}`)}
            selected={range.from === filter.from && range.to === filter.to}
            onPress={() => onApply(range)}
          />
        ))}
      </Row>
      <form.AppField name="from">
        {(field) => <field.Date optional label={t('filters.from')} />}
      </form.AppField>
      <form.AppField name="to">
        {(field) => <field.Date optional label={t('filters.to')} />}
      </form.AppField>
    </FilterSheetFrame>
  );
}

const styles = StyleSheet.create({ presets: { rowGap: 0 } });
