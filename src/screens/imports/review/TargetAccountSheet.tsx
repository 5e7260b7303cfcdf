import { suggestAccountName } from '@alcorte/domain/imports/targetAccount';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccountOptions } from '../../../components/fields/AccountField';
import { OptionList } from '../../../components/fields/SelectField';
import { typed } from '../../../components/fields/typed';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/overlays/FormSheet';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../hooks/useLedger';
import { NEW_ACCOUNT_LOOK } from '../looks';
import type { ReviewState } from './useReview';

/** A null `accountId` creates an account named `name`. */
const targetForm = z
  .object({ accountId: z.string().nullable(), name: typed.name })
  .transform(({ accountId, name }) => (accountId ? { accountId } : { name }));

export function TargetAccountSheet({
  state,
  onClose,
}: {
  state: ReviewState;
  onClose: () => void;
}) {
  const { t } = useTranslation(['imports', 'common']);
  const { part, account, isNewAccount, setReview } = state;
  const { language } = useFormat();
  const accounts = useRecords('accounts');
  const savedOptions = useAccountOptions(account.id);
  const newOption = {
    value: null,
    label: t('account.new'),
    detail: t('account.newDetail'),
    look: NEW_ACCOUNT_LOOK,
  };
  const [defaultValues] = useState(() =>
    isNewAccount
      ? { accountId: null, name: account.name }
      : { accountId: account.id, name: suggestAccountName(part, accounts, language) },
  );
  const form = useForm(targetForm, defaultValues, (target) => {
    setReview((current) => ({ ...current, target, joinDigits: false }));
    onClose();
  });
  const accountId = useStore(form.store, ({ values }) => values.accountId);

  function selectAccount(selectedId: string | null) {
    form.setFieldValue('accountId', selectedId);
    // The name field is hidden for a saved account, so its value must stay valid.
    if (selectedId) form.setFieldValue('name', defaultValues.name);
  }

  return (
    <FormSheet
      form={form}
      title={t('account.title')}
      submitLabel={t('common:done')}
      onClose={onClose}
    >
      <OptionList<string | null>
        options={[...savedOptions, newOption]}
        value={accountId}
        onChange={selectAccount}
      />
      {accountId === null && (
        <form.AppField name="name">
          {(field) => <field.Text label={t('common:fields.name')} />}
        </form.AppField>
      )}
    </FormSheet>
  );
}
