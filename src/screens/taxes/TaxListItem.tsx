import { patch } from '@alcorte/domain/changes';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import type { DeductibleGroup, DeductibleRow, TaxReport } from '@alcorte/domain/planning/taxReport';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useSave } from '../../hooks/useSave';
import { space, themedStyles } from '../../theme';
import { TransactionRow } from '../transactions/TransactionRow';

type TaxItem =
  | { type: 'group'; id: string; group: DeductibleGroup }
  | { type: 'deductible'; id: string; row: DeductibleRow }
  | { type: 'suggestionsHeading'; id: string }
  | { type: 'suggestion'; id: string; transaction: Transaction };

/** Flattens the report's groups and the suggestions into one virtualised list. */
export function buildTaxItems(
  { groups }: TaxReport,
  suggestions: readonly Transaction[],
): TaxItem[] {
  const items: TaxItem[] = [];
  for (const group of groups) {
    items.push({ type: 'group', id: `group-${group.categoryId}`, group });
    for (const row of group.rows) items.push({ type: 'deductible', id: row.transaction.id, row });
  }
  if (suggestions.length > 0) items.push({ type: 'suggestionsHeading', id: 'suggestions' });
  for (const transaction of suggestions)
    items.push({ type: 'suggestion', id: transaction.id, transaction });
  return items;
}

interface TaxListItemProps {
  item: TaxItem;
  onOpen: (transaction: Transaction) => void;
}

export function TaxListItem({ item, onOpen }: TaxListItemProps) {
  const { t } = useTranslation('taxes');
  const styles = useStyles();
  const getCategory = useCategoryLookup();
  const save = useSave();

  switch (item.type) {
    case 'group':
      return (
        <View role="heading" aria-level={2} style={styles.heading}>
          <AmountRow
            strong
            label={getCategory(item.group.categoryId).name}
            amount={item.group.total}
          />
        </View>
      );
    case 'deductible':
      return (
        <View style={styles.row}>
          <TransactionRow showDate transaction={item.row.transaction} onPress={onOpen} />
          {item.row.paidInCash && (
            <Text variant="caption" color="brandText" style={styles.cashWarning}>
              {t('paidInCash')}
            </Text>
          )}
        </View>
      );
    case 'suggestionsHeading':
      return (
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="strong">
            {t('suggestions')}
          </Text>
          <Text variant="caption" color="muted">
            {t('suggestionsDetail')}
          </Text>
        </View>
      );
    case 'suggestion':
      return (
        <Row gap="xs" style={[styles.row, styles.suggestion]}>
          <Column fill>
            <TransactionRow showDate transaction={item.transaction} onPress={onOpen} />
          </Column>
          <IconButton
            icon="plus-circle-outline"
            color="brand"
            label={t('mark', { description: item.transaction.description })}
            onPress={() => save([patch('transactions', item.transaction.id, { deductible: true })])}
          />
        </Row>
      );
  }
}

const useStyles = themedStyles((colors) => ({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  row: {
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  suggestion: { paddingRight: space.xs },
  cashWarning: { paddingBottom: space.sm },
}));
