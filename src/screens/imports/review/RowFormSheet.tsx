import type { RowFields } from '@alcorte/domain/entities/statementImport';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../../components/fields/FieldRow';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/overlays/FormSheet';
import { DIRECTIONS, transactionForm, typedTransaction } from '../../transactions/transactionForm';

interface RowFormSheetProps {
  title: string;
  defaults: Partial<RowFields>;
  onSubmit: (fields: RowFields) => unknown;
  onClose: () => void;
}

export function RowFormSheet({ title, defaults, onSubmit, onClose }: RowFormSheetProps) {
  const { t } = useTranslation(['common', 'transactions']);
  const [defaultValues] = useState(() => typedTransaction(defaults));
  const form = useForm(transactionForm, defaultValues, ({ accountId: _accountId, ...fields }) => {
    onClose();
    onSubmit(fields);
  });
  const directions = DIRECTIONS.map((value) => ({ value, label: t(`transactions:${value}`) }));

  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <form.AppField name="direction">
        {(field) => <field.Chips label={t('transactions:direction')} options={directions} />}
      </form.AppField>
      <FieldRow>
        <form.AppField name="amount">
          {(field) => <field.Money label={t('fields.amount')} />}
        </form.AppField>
        <form.AppField name="date">
          {(field) => <field.Date label={t('fields.date')} />}
        </form.AppField>
      </FieldRow>
      <form.AppField name="description">
        {(field) => <field.Text label={t('fields.description')} />}
      </form.AppField>
      <form.AppField name="categoryId">
        {(field) => <field.Category label={t('fields.category')} />}
      </form.AppField>
      <form.AppField name="note">
        {(field) => <field.Text label={t('fields.note')} multiline />}
      </form.AppField>
      <form.AppField name="deductible">
        {(field) => <field.Switch label={t('transactions:deductible')} />}
      </form.AppField>
    </FormSheet>
  );
}
