import type { ReviewRow } from '@alcorte/domain/imports/reviewRows';
import { getConfidenceLevel, type ConfidenceLevel } from '@alcorte/domain/imports/reviewSummary';
import { isNegative } from '@alcorte/domain/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, type Tone } from '../../../components/Badge';
import { CategoryTag } from '../../../components/CategoryTag';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { MoneyText } from '../../../components/MoneyText';
import { Text } from '../../../components/Text';
import { TitleRow } from '../../../components/TitleRow';
import { Touchable } from '../../../components/Touchable';
import { useCategoryLookup } from '../../../hooks/useCategories';
import { space, themedStyles } from '../../../theme';
import { useRowWarning } from './useRowWarning';

const CONFIDENCE_TONES: Record<ConfidenceLevel, Tone> = {
  high: 'positive',
  medium: 'brand',
  low: 'danger',
  checked: 'info',
};

const CHECKBOXES = {
  include: { on: 'checkbox-marked', off: 'checkbox-blank-outline', color: 'brand' },
  select: { on: 'check-circle', off: 'circle-outline', color: 'info' },
} as const;

export interface RowHandlers {
  onToggle: (row: ReviewRow) => void;
  onPress: (row: ReviewRow) => void;
  onLongPress: (row: ReviewRow) => void;
}

interface ReviewListItemProps extends RowHandlers {
  row: ReviewRow;
  currency: string;
  /** Undefined outside selection mode, where the checkbox shows `row.included`. */
  isSelected?: boolean;
}

export const ReviewListItem = memo(function ReviewListItem({
  row,
  currency,
  isSelected,
  onToggle,
  onPress,
  onLongPress,
}: ReviewListItemProps) {
  const { t } = useTranslation(['review', 'transactions']);
  const styles = useStyles();
  const warning = useRowWarning(row);
  const category = useCategoryLookup()(row.categoryId);
  const { description, instalment, amount } = row;
  const level = getConfidenceLevel(row);
  const mode = isSelected === undefined ? 'include' : 'select';
  const checkbox = CHECKBOXES[mode];
  const isChecked = isSelected ?? row.included;
  const title = instalment
    ? `${description} · ${t('transactions:instalment', instalment)}`
    : description;

  function getCategoryLabel() {
    if (category.kind === 'transfer')
      return t(isNegative(amount) ? 'row.notSpending' : 'row.notIncome');
    return category.id === 'other' && level === 'low' ? t('row.chooseCategory') : category.name;
  }

  return (
    <View style={[styles.item, row.duplicateOf && styles.duplicate, isSelected && styles.selected]}>
      <Touchable
        role="checkbox"
        aria-label={t(`row.${mode}`, { description })}
        aria-checked={isChecked}
        onPress={() => onToggle(row)}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? checkbox.on : checkbox.off}
          size={24}
          color={isChecked ? checkbox.color : 'muted'}
        />
      </Touchable>
      <Touchable
        onPress={() => onPress(row)}
        onLongPress={() => onLongPress(row)}
        style={styles.content}
      >
        <TitleRow title={title} numberOfLines={1}>
          <MoneyText
            signed
            amount={amount}
            currency={currency}
            style={!row.included && !row.duplicateOf && styles.excluded}
          />
        </TitleRow>
        <Row spread wrap gap="xs">
          <CategoryTag categoryId={category.id} label={getCategoryLabel()} />
          <View role="img" aria-label={t('confidence.label', { level: t(`confidence.${level}`) })}>
            <Badge label={t(`confidence.${level}`)} tone={CONFIDENCE_TONES[level]} />
          </View>
        </Row>
        {warning && (
          <Text variant="caption" color="brandText">
            {warning}
          </Text>
        )}
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  item: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  duplicate: { backgroundColor: colors.brandWash },
  selected: { backgroundColor: colors.infoTint },
  checkbox: { width: 52, paddingTop: 10, paddingLeft: space.lg },
  content: { flex: 1, gap: 2, paddingVertical: 10, paddingRight: space.lg },

  excluded: { textDecorationLine: 'line-through', color: colors.muted },
}));
