import { kindOfCategory } from '@alcorte/domain/categories';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { flowReader, type Books } from '@alcorte/domain/ledger/totals';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '../../components/Chip';
import { useForm } from '../../components/fields/useForm';
import { Notice } from '../../components/Notice';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useBooks } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store';
import { selectCurrentRow, selectUsualAccountId } from '../../store/selectors';
import { PairingSection } from '../imports/PairingSection';
import { ReceiptPhoto } from '../receipts/ReceiptPhoto';
import { PrintedText } from './PrintedText';
import {
  DEFAULT_CATEGORY,
  DIRECTIONS,
  transactionForm,
  typedTransaction,
  type TypedTransaction,
} from './transactionForm';
import { useDeleteTransaction } from './useDeleteTransaction';
import { useSaveTransaction } from './useSaveTransaction';

const KINDS = {
  out: ['expense', 'transfer', 'income'],
  in: ['income', 'transfer', 'expense'],
} as const;

interface TransactionSheetProps {
  /** The row to edit. Without one, the sheet adds a row. */
  transaction?: Transaction;
  /** The account that a new row starts in. */
  accountId?: string;
  onClose: () => void;
}

/** How the row will count, when that is not plain spending or income. */
function surpriseOf({ direction, categoryId, accountId }: TypedTransaction, books: Books) {
  const amount = direction === 'out' ? '-1.00' : '1.00';
  const flow = flowReader(books)({ amount, categoryId, accountId: accountId ?? '' });
  if (flow === 'income') return direction === 'out' ? 'lessIncome' : null;
  return flow === 'spending' ? null : flow;
}

export function TransactionSheet({ transaction, accountId, onClose }: TransactionSheetProps) {
  const { t } = useTranslation(['transactions', 'common']);
  const books = useBooks();
  const today = useToday();
  const usualAccountId = useAppSelector(selectUsualAccountId);
  const current = useAppSelector((state) => transaction && selectCurrentRow(state, transaction));
  const { add, edit } = useSaveTransaction(onClose);
  const deleteTransaction = useDeleteTransaction(onClose);

  // Edits are measured from the row as it was opened, so a change from another device is kept.
  const [opened] = useState(transaction);
  const [initial] = useState(() =>
    typedTransaction(opened ?? { date: today, accountId: accountId ?? usualAccountId }),
  );
  const form = useForm(transactionForm, initial, (values) =>
    opened ? edit(opened, values) : add(values),
  );
  const direction = useStore(form.store, ({ values }) => values.direction);
  const surprise = useStore(form.store, ({ values }) => surpriseOf(values, books));

  function turn(next: typeof direction) {
    const { categoryId } = form.state.values;
    const misfits =
      next === 'out'
        ? kindOfCategory(categoryId, books.categories) === 'income'
        : categoryId === DEFAULT_CATEGORY.out;
    form.setFieldValue('direction', next);
    if (misfits && next !== direction) form.setFieldValue('categoryId', DEFAULT_CATEGORY[next]);
  }

  return (
    <FormSheet
      form={form}
      title={current ? t('edit') : t('common:addTransaction')}
      onClose={onClose}
      destructive={
        current && { label: t('common:delete'), onPress: () => deleteTransaction(current) }
      }
    >
      {current && <PrintedText transaction={current} />}
      {current && <PairingSection transaction={current} />}
      <ChipChoice
        label={t('direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(value) }))}
        value={direction}
        onChange={turn}
      />
      <form.AppField name="amount">
        {(field) => <field.Money label={t('common:fields.amount')} autoFocus={!current} />}
      </form.AppField>
      <form.AppField name="description">
        {(field) => <field.Text label={t('common:fields.description')} />}
      </form.AppField>
      <form.AppField name="categoryId">
        {(field) => (
          <field.Category
            label={t('common:fields.category')}
            kinds={KINDS[direction]}
            hint={surprise ? t(`countsAs.${surprise}`) : undefined}
          />
        )}
      </form.AppField>
      <form.AppField name="date">
        {(field) => <field.Date label={t('common:fields.date')} max={today} />}
      </form.AppField>
      {initial.accountId === null ? (
        <Notice tone="muted">{t('starterNotice')}</Notice>
      ) : (
        <form.AppField name="accountId">
          {(field) => <field.Account label={t('common:fields.account')} />}
        </form.AppField>
      )}
      <form.AppField name="note">
        {(field) => <field.Text label={t('common:fields.note')} multiline />}
      </form.AppField>
      <form.AppField name="deductible">
        {(field) => <field.Switch label={t('deductible')} detail={t('deductibleDetail')} />}
      </form.AppField>
      {current && <ReceiptPhoto transaction={current} />}
    </FormSheet>
  );
}
