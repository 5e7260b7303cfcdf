import { getReadingPeriod } from '@alcorte/domain/imports/period';
import { isPositive, isZero } from '@alcorte/domain/money';
import type { RowFields } from '@alcorte/domain/entities/statementImport';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { DEFAULT_CATEGORY } from '../../transactions/transactionForm';
import { RowFormSheet } from './RowFormSheet';
import { RowSheet } from './RowSheet';
import { TargetAccountSheet } from './TargetAccountSheet';
import type { ReviewState } from './useReview';
import type { RowActions } from './useRowActions';

export type ReviewSheet =
  | { type: 'menu' }
  | { type: 'account' }
  | { type: 'add' }
  | { type: 'row' | 'edit'; position: number };

interface ReviewSheetsProps {
  sheet: ReviewSheet;
  state: ReviewState;
  actions: RowActions;
  onChange: (sheet: ReviewSheet | null) => void;
  onStartSelection: () => void;
}

/** When the check differs, a new row defaults to the missing amount and the nearest row's date. */
function getNewRowDefaults({ part: { reading }, verdict, rows }: ReviewState): Partial<RowFields> {
  const nearestRow = rows.find(({ position }) => position === reading.gap?.nearRow);
  const date = nearestRow?.date ?? getReadingPeriod(reading).to;
  if (verdict.check !== 'differs' || isZero(verdict.gap)) return { date };
  return {
    date,
    amount: verdict.gap,
    categoryId: DEFAULT_CATEGORY[isPositive(verdict.gap) ? 'in' : 'out'],
  };
}

export function ReviewSheets({
  sheet,
  state,
  actions,
  onChange,
  onStartSelection,
}: ReviewSheetsProps) {
  const { t } = useTranslation(['review', 'common', 'transactions']);
  const closeSheet = () => onChange(null);

  if (sheet.type === 'menu')
    return <MenuSheet onChange={onChange} onStartSelection={onStartSelection} />;
  if (sheet.type === 'account') return <TargetAccountSheet state={state} onClose={closeSheet} />;
  if (sheet.type === 'add') {
    return (
      <RowFormSheet
        title={t('common:addTransaction')}
        defaults={getNewRowDefaults(state)}
        onSubmit={actions.addRow}
        onClose={closeSheet}
      />
    );
  }
  const row = state.rows[sheet.position];
  if (!row) return null;
  return sheet.type === 'edit' ? (
    <RowFormSheet
      title={t('transactions:edit')}
      defaults={row}
      onSubmit={(fields) => actions.saveRow(row, fields)}
      onClose={closeSheet}
    />
  ) : (
    <RowSheet
      row={row}
      currency={state.account.currency}
      actions={actions}
      onEdit={() => onChange({ ...sheet, type: 'edit' })}
      onClose={closeSheet}
    />
  );
}

function MenuSheet({
  onChange,
  onStartSelection,
}: Pick<ReviewSheetsProps, 'onChange' | 'onStartSelection'>) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();

  function closeAndRun(action: () => void) {
    onChange(null);
    action();
  }

  return (
    <Sheet title={t('menu.title')} onClose={() => onChange(null)}>
      <Column>
        <ListRow
          title={t('menu.add')}
          look={{ icon: 'plus', hue: 'green' }}
          onPress={() => onChange({ type: 'add' })}
        />
        <ListRow
          title={t('menu.select')}
          look={{ icon: 'checkbox-multiple-marked-outline', hue: 'amber' }}
          onPress={() => closeAndRun(onStartSelection)}
        />
        <ListRow
          title={t('account.change')}
          look={{ icon: 'credit-card-outline', hue: 'blue' }}
          onPress={() => onChange({ type: 'account' })}
        />
        <ListRow
          title={t('menu.rules')}
          look={{ icon: 'tag-multiple-outline', hue: 'lime' }}
          onPress={() => closeAndRun(() => navigation.navigate('Categories'))}
        />
      </Column>
    </Sheet>
  );
}
