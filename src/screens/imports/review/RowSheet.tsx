import type { ReviewRow } from '@alcorte/domain/imports/reviewRows';
import { needsReview } from '@alcorte/domain/imports/reviewSummary';
import { isPositive } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CategoryGrid } from '../../../components/fields/CategoryField';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { SectionTitle } from '../../../components/SectionTitle';
import { SwitchRow } from '../../../components/SwitchRow';
import { PrintedText } from '../../transactions/PrintedText';
import { TransactionRow } from '../../transactions/TransactionRow';
import type { RowActions } from './useRowActions';
import { useRowWarning } from './useRowWarning';

interface RowSheetProps {
  row: ReviewRow;
  currency: string;
  actions: RowActions;
  onEdit: () => void;
  onClose: () => void;
}

/** Shows the bank's text and any matching transaction above the category grid. */
export function RowSheet({ row, currency, actions, onEdit, onClose }: RowSheetProps) {
  const { t } = useTranslation(['review', 'common']);
  const warning = useRowWarning(row);
  const match = row.duplicateOf ?? row.tipOn;

  function selectCategory(categoryId: string) {
    onClose();
    void actions.saveRow(row, { categoryId });
  }

  function deleteRow() {
    onClose();
    actions.applyBulkAction([row], 'delete');
  }

  return (
    <Sheet
      title={row.description}
      onClose={onClose}
      footer={
        <>
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('common:delete')}
            onPress={deleteRow}
          />
          <Button fill kind="secondary" label={t('common:edit')} onPress={onEdit} />
          {needsReview(row) && (
            <Button fill label={t('row.accept')} onPress={() => selectCategory(row.categoryId)} />
          )}
        </>
      }
    >
      <PrintedText printed={row.printed} currency={currency} />
      {warning && !match && <Notice>{warning}</Notice>}
      {match && (
        <Column>
          <SectionTitle>{t('match.title')}</SectionTitle>
          <TransactionRow transaction={match} showDate />
          {row.duplicateOf ? (
            <SwitchRow
              label={t('match.keepBoth')}
              detail={t('match.keepBothDetail')}
              value={row.included}
              onChange={() => actions.toggleIncluded(row)}
            />
          ) : (
            <SwitchRow
              label={t('match.merge')}
              detail={t('match.mergeDetail')}
              value={row.merged}
              onChange={(merged) => actions.updateRows([row], { merged })}
            />
          )}
        </Column>
      )}
      <CategoryGrid
        value={row.categoryId}
        kinds={isPositive(row.amount) ? ['income', 'transfer', 'expense'] : undefined}
        onChange={selectCategory}
      />
    </Sheet>
  );
}
