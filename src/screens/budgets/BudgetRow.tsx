import type { BudgetProgress } from '@alcorte/domain/budgets/progress';
import { abs, isNegative, isPositive, ratio } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { TitleRow } from '../../components/TitleRow';
import { Touchable } from '../../components/Touchable';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme';

const BAR_COLORS = { 80: 'warning', 100: 'danger' } as const;
const BADGE_TONES = { 80: 'brand', 100: 'danger' } as const;

export function BudgetRow({
  progress,
  onPress,
}: {
  progress: BudgetProgress<{ categoryId: string }>;
  onPress: () => void;
}) {
  const { t } = useTranslation('budgets');
  const format = useFormat();
  const { budget, limit, percent, reached, refunded, remaining, spent } = progress;
  const category = useCategoryLookup()(budget.categoryId);
  const isExceeded = isNegative(remaining);
  const spentText = t('spentOf', { spent: format.money(spent), limit: format.money(limit) });
  const remainingText = t(isExceeded ? 'exceeded' : 'remaining', {
    amount: format.money(abs(remaining)),
  });
  const refundText = isPositive(refunded) && t('refunded', { amount: format.money(refunded) });

  return (
    <Touchable
      aria-label={[category.name, `${percent}%`, spentText, remainingText, refundText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={category.icon} hue={category.hue} />
      <Column fill gap="xs">
        <TitleRow title={category.name}>
          {reached ? (
            <Badge tone={BADGE_TONES[reached]} label={`${percent}%`} />
          ) : (
            <Text variant="label" color="muted">
              {percent}%
            </Text>
          )}
        </TitleRow>
        <ProgressBar
          label={category.name}
          progress={ratio(spent, limit)}
          color={reached ? BAR_COLORS[reached] : 'positive'}
        />
        <Row spread wrap style={styles.amounts}>
          <Text variant="small" color="muted">
            {spentText}
          </Text>
          <Text variant="small" color={isExceeded ? 'danger' : 'text'}>
            {remainingText}
          </Text>
        </Row>
        {!!refundText && (
          <Text variant="small" color="positive">
            {refundText}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  amounts: { rowGap: 0 },
});
