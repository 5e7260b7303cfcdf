import type { RowEdit, RowFields } from '@alcorte/domain/entities/statementImport';
import { editRows, revertEdits, type ReviewRow } from '@alcorte/domain/imports/reviewRows';
import { canRecategorize } from '@alcorte/domain/ledger/merchantRows';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useRecords } from '../../../hooks/useLedger';
import { useOfferRule } from '../../categories/useOfferRule';
import type { ReviewState } from './useReview';

const BULK_EDITS = {
  include: { included: true },
  exclude: { included: false },
  delete: { deleted: true },
} satisfies Record<string, RowEdit>;
export type BulkAction = keyof typeof BULK_EDITS;

export function useRowActions({ rows, review, setReview }: ReviewState) {
  const { t } = useTranslation(['review', 'common']);
  const categories = useRecords('categories');
  const offerRule = useOfferRule();
  const toast = useToast();

  const updateRows = useCallback(
    (targets: readonly ReviewRow[], edit: RowEdit) =>
      setReview((current) => editRows(current, targets, edit)),
    [setReview],
  );
  const toggleIncluded = useCallback(
    (row: ReviewRow) => updateRows([row], { included: !row.included }),
    [updateRows],
  );

  function updateWithUndo(targets: readonly ReviewRow[], edit: RowEdit, message: string) {
    updateRows(targets, edit);
    toast(message, {
      label: t('common:undo'),
      onPress: () => setReview((current) => revertEdits(current, review, targets)),
    });
  }

  function applyBulkAction(targets: readonly ReviewRow[], action: BulkAction) {
    updateWithUndo(targets, BULK_EDITS[action], t(`done.${action}`, { count: targets.length }));
  }

  function categorizeRows(targets: readonly ReviewRow[], categoryId: string) {
    updateWithUndo(
      targets,
      { categoryId, checked: true },
      t('done.categorize', { count: targets.length }),
    );
  }

  /** Applies `fields` to `row`. A new category is also offered for the merchant's other rows. */
  async function saveRow(row: ReviewRow, fields: Partial<RowFields>) {
    updateRows([row], { ...fields, checked: true });
    const { categoryId } = fields;
    if (!categoryId || categoryId === row.categoryId) return;
    const { merchantKey, description: merchant } = row;
    const merchantRows = rows.filter(
      (other) =>
        other.merchantKey === merchantKey &&
        other.position !== row.position &&
        other.categoryId !== categoryId &&
        !other.deleted &&
        canRecategorize(other, categoryId, categories),
    );
    if (await offerRule({ merchantKey, merchant, categoryId, unsavedCount: merchantRows.length })) {
      updateRows(merchantRows, { categoryId });
    }
  }

  function addRow(fields: RowFields) {
    setReview((current) => ({ ...current, added: [...current.added, fields] }));
    toast(t('done.add'));
  }

  return { updateRows, toggleIncluded, applyBulkAction, categorizeRows, saveRow, addRow };
}

export type RowActions = ReturnType<typeof useRowActions>;
