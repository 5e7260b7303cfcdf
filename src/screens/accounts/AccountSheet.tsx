import { patchChanged, put } from '@alcorte/domain/changes';
import {
  ACCOUNT_TYPES,
  CURRENCIES,
  holdsDebt,
  starterAccount,
  type Account,
} from '@alcorte/domain/entities/account';
import { typedAnchor } from '@alcorte/domain/entities/anchor';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/fields/FieldRow';
import { useForm } from '../../components/fields/useForm';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useFormat } from '../../hooks/useFormat';
import { useBalances } from '../../hooks/useLedger';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { newStamp } from '../../storage/newStamp';
import { accountForm, typedAccount } from './accountForm';

interface AccountSheetProps {
  /** The account to edit. Without one, the sheet adds an account. */
  account?: Account;
  /** What a new account starts with. */
  initial?: Partial<Account>;
  onSaved?: (account: Account) => void;
  onClose: () => void;
}

export function AccountSheet({ account, initial, onSaved, onClose }: AccountSheetProps) {
  const { t } = useTranslation(['accounts', 'common']);
  const format = useFormat();
  const today = useToday();
  const save = useSave();
  const [snapshot] = useState(
    () => account ?? { ...starterAccount({ ...newStamp(), name: '' }), ...initial },
  );
  const currentBalance = useBalances().get(snapshot.id)?.amount;

  const form = useForm(
    accountForm(snapshot),
    typedAccount(snapshot),
    async ({ edited, balance }) => {
      const savedAccount = { ...snapshot, ...edited };
      const changes = account
        ? patchChanged('accounts', snapshot, edited)
        : [put('accounts', savedAccount)];
      if (balance !== null) {
        changes.push(
          put(
            'anchors',
            typedAnchor({ ...newStamp(), accountId: savedAccount.id, day: today, balance }),
          ),
        );
      }
      if (!(await save(changes))) return;
      onSaved?.(savedAccount);
      onClose();
    },
  );
  const type = useStore(form.store, ({ values }) => values.type);
  const hasBalance = useStore(form.store, ({ values }) => values.balance !== '');
  const isDebtAccount = holdsDebt({ type });
  const optionalProps = { placeholder: t('optional') };

  return (
    <FormSheet form={form} title={t(account ? 'edit' : 'add')} onClose={onClose}>
      <form.AppField name="type">
        {(field) => (
          <field.Chips
            label={t('type')}
            hint={type === 'cash' ? t('cashHint') : undefined}
            options={ACCOUNT_TYPES.map((value) => ({
              value,
              label: t(`common:accountTypes.${value}`),
            }))}
          />
        )}
      </form.AppField>
      <form.AppField name="name">
        {(field) => <field.Text label={t('common:fields.name')} />}
      </form.AppField>
      <form.AppField name="balance">
        {(field) => (
          <field.Money
            {...optionalProps}
            label={t(isDebtAccount ? 'debtToday' : 'balanceToday')}
            hint={
              currentBalance &&
              t('balanceHint', {
                amount: format.money(currentBalance, { currency: snapshot.currency }),
              })
            }
          />
        )}
      </form.AppField>
      {hasBalance && (
        <form.AppField name="belowZero">
          {(field) => <field.Switch label={t(isDebtAccount ? 'inFavour' : 'overdrawn')} />}
        </form.AppField>
      )}
      {type === 'credit' && (
        <FieldRow>
          <form.AppField name="creditLimit">
            {(field) => <field.Money {...optionalProps} label={t('creditLimit')} />}
          </form.AppField>
          <form.AppField name="statementDay">
            {(field) => (
              <field.Text {...optionalProps} label={t('statementDay')} inputMode="numeric" />
            )}
          </form.AppField>
        </FieldRow>
      )}
      {isDebtAccount && (
        <form.AppField name="dueDay">
          {(field) => <field.Text {...optionalProps} label={t('dueDay')} inputMode="numeric" />}
        </form.AppField>
      )}
      {type !== 'cash' && (
        <FieldRow>
          <form.AppField name="institution">
            {(field) => <field.Text {...optionalProps} label={t('institution')} />}
          </form.AppField>
          <form.AppField name="last4">
            {(field) => <field.Text {...optionalProps} label={t('last4')} inputMode="numeric" />}
          </form.AppField>
        </FieldRow>
      )}
      <form.AppField name="currency">
        {(field) => (
          <field.Chips
            label={t('currency')}
            hint={account && t('currencyHint')}
            options={[...new Set([...CURRENCIES, snapshot.currency])].map((value) => ({
              value,
              label: value,
            }))}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
