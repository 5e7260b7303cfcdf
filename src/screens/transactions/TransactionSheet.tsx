import { kindOfCategory } from '@alcorte/domain/categories';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { flowReader, type Books } from '@alcorte/domain/ledger/totals';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '../../components/Chip';
import { FieldRow } from '../../components/fields/FieldRow';
import { useForm } from '../../components/fields/useForm';
import { Notice } from '../../components/Notice';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useBooks } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store';
import { selectCurrentRow, selectUsualAccountId } from '../../store/selectors';
import { CategorySheet } from '../categories/CategorySheet';
import { useCategorySuggester } from '../categories/useCategorySuggester';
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

/** Returns the `countsAs` text key, or null when the values are plain spending or income. */
function getFlowHintKey(
  { direction, categoryId, accountId, date }: TypedTransaction,
  books: Books,
) {
  const flow = flowReader(books)({
    amount: direction === 'out' ? '-1.00' : '1.00',
    categoryId,
    accountId: accountId ?? '',
    date: date ?? '',
  });
  if (flow === 'income') return direction === 'out' ? 'lessIncome' : null;
  return flow === 'spending' ? null : flow;
}

export function TransactionSheet({ transaction, accountId, onClose }: TransactionSheetProps) {
  const { t } = useTranslation(['transactions', 'common']);
  const books = useBooks();
  const today = useToday();
  const usualAccountId = useAppSelector(selectUsualAccountId);
  const current = useAppSelector((state) => transaction && selectCurrentRow(state, transaction));
  const currency = books.accounts.find(({ id }) => id === current?.accountId)?.currency;
  const { addTransaction, editTransaction } = useSaveTransaction(onClose);
  const deleteTransaction = useDeleteTransaction(onClose);
  const suggestCategoryId = useCategorySuggester();
  const [isCreatingCategory, setIsCreatingCategory] = useState(false);

  // Edits are diffed against this snapshot, so a concurrent change to another field is preserved.
  const [snapshot] = useState(transaction);
  const [initialValues] = useState(() =>
    typedTransaction(snapshot ?? { date: today, accountId: accountId ?? usualAccountId }),
  );
  const form = useForm(transactionForm, initialValues, (values) =>
    snapshot ? editTransaction(snapshot, values) : addTransaction(values),
  );
  const direction = useStore(form.store, ({ values }) => values.direction);
  const flowHintKey = useStore(form.store, ({ values }) => getFlowHintKey(values, books));

  /** Fills in a new transaction's category until the user selects one. */
  function applySuggestedCategory() {
    if (snapshot || form.getFieldMeta('categoryId')?.isDirty) return;
    const { values } = form.state;
    const categoryId = suggestCategoryId(values.description, values.direction === 'out');
    form.setFieldValue('categoryId', categoryId ?? DEFAULT_CATEGORY[values.direction], {
      dontUpdateMeta: true,
    });
  }

  function changeDirection(nextDirection: typeof direction) {
    if (nextDirection === direction) return;
    const { categoryId } = form.state.values;
    const shouldResetCategory =
      nextDirection === 'out'
        ? kindOfCategory(categoryId, books.categories) === 'income'
        : categoryId === DEFAULT_CATEGORY.out;
    form.setFieldValue('direction', nextDirection);
    if (shouldResetCategory) {
      form.setFieldValue('categoryId', DEFAULT_CATEGORY[nextDirection], { dontUpdateMeta: true });
    }
    applySuggestedCategory();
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
      {current && <PrintedText printed={current.printed} currency={currency} />}
      {current && <PairingSection transaction={current} />}
      <ChipChoice
        label={t('direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(value) }))}
        value={direction}
        onChange={changeDirection}
      />
      <FieldRow>
        <form.AppField name="amount">
          {(field) => <field.Money label={t('common:fields.amount')} autoFocus={!current} />}
        </form.AppField>
        <form.AppField name="date">
          {(field) => <field.Date label={t('common:fields.date')} max={today} />}
        </form.AppField>
      </FieldRow>
      <form.AppField name="description" listeners={{ onChange: applySuggestedCategory }}>
        {(field) => <field.Text label={t('common:fields.description')} />}
      </form.AppField>
      <form.AppField name="categoryId">
        {(field) => (
          <field.Category
            label={t('common:fields.category')}
            kinds={KINDS[direction]}
            hint={flowHintKey ? t(`countsAs.${flowHintKey}`) : undefined}
            onCreate={() => setIsCreatingCategory(true)}
          />
        )}
      </form.AppField>
      {initialValues.accountId === null ? (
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
      {isCreatingCategory && (
        <CategorySheet
          initialKind={KINDS[direction][0]}
          onSaved={({ id }) => form.setFieldValue('categoryId', id)}
          onClose={() => setIsCreatingCategory(false)}
        />
      )}
    </FormSheet>
  );
}
