import { compare } from '@alcorte/domain/money';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { typed } from '../../../components/fields/typed';
import { useForm } from '../../../components/fields/useForm';
import { FilterSheetFrame } from './FilterSheetFrame';
import type { FilterSheetProps } from './filterTypes';

const optionalAmount = typed.orNull(typed.money).transform((amount) => amount ?? undefined);

const amountRangeSchema = z
  .object({ minAmount: optionalAmount, maxAmount: optionalAmount })
  .refine(
    ({ minAmount, maxAmount }) => !minAmount || !maxAmount || compare(minAmount, maxAmount) <= 0,
    {
      path: ['maxAmount'],
      when: ({ issues }) => issues.length === 0,
      error: () => translate('filters.amountsReversed', { ns: 'transactions' }),
    },
  );

export function AmountFilterSheet({ filter, onApply, ...frameProps }: FilterSheetProps) {
  const { t } = useTranslation('transactions');
  const { minAmount = '', maxAmount = '' } = filter;
  const form = useForm(amountRangeSchema, { minAmount, maxAmount }, onApply);
  return (
    <FilterSheetFrame
      {...frameProps}
      title={t('filters.amounts')}
      onSubmit={() => form.handleSubmit()}
    >
      <form.AppField name="minAmount">
        {(field) => <field.Money label={t('filters.minAmount')} />}
      </form.AppField>
      <form.AppField name="maxAmount">
        {(field) => (
          <field.Money label={t('filters.maxAmount')} placeholder={t('filters.noMaximum')} />
        )}
      </form.AppField>
    </FilterSheetFrame>
  );
}
