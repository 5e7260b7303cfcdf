import type { Month } from '@alcorte/domain/day';
import type { CategoryTotal, Flow, Totals } from '@alcorte/domain/ledger/totals';
import { isPositive, ratio, ZERO } from '@alcorte/domain/money';
import { StyleSheet, View } from 'react-native';
import { HorizontalBar } from '../../components/charts/HorizontalBar';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { MoneyText } from '../../components/MoneyText';
import { Text } from '../../components/Text';
import { TitleRow } from '../../components/TitleRow';
import { Touchable } from '../../components/Touchable';
import { useCategoryLookup } from '../../hooks/useCategories';
import { space } from '../../theme';
import { RefundRow } from './RefundRow';
import { useOpenRows } from './useOpenRows';

const ICON_SIZE = 40;

interface CategorySpendingRowProps {
  categoryTotal: CategoryTotal;
  monthTotals: Totals;
  month: Month;
  currency: string;
}

export function CategorySpendingRow({
  categoryTotal: { categoryId, spent, refunded },
  monthTotals,
  month,
  currency,
}: CategorySpendingRowProps) {
  const { name, icon, hue } = useCategoryLookup()(categoryId);
  const openRows = useOpenRows(month, currency);
  const openCategoryRows = (flow: Flow) => openRows(name, { categoryIds: [categoryId], flow });
  const hasSpending = isPositive(spent);
  const percent = Math.round(ratio(spent, monthTotals.spending) * 100);
  const maxSpent = monthTotals.categories[0]?.spent ?? ZERO;

  return (
    <View>
      <Touchable onPress={() => openCategoryRows(hasSpending ? 'spending' : 'refund')}>
        <Row gap="md" style={styles.row}>
          <IconTile icon={icon} hue={hue} size={ICON_SIZE} />
          <Column fill gap="xs">
            <TitleRow title={name}>
              <MoneyText amount={spent} currency={currency} />
            </TitleRow>
            {hasSpending && (
              <Row>
                <Column fill>
                  <HorizontalBar fraction={ratio(spent, maxSpent)} hue={hue} height={8} />
                </Column>
                <Text variant="caption" color="muted" style={styles.percent}>
                  {percent < 1 ? '<1%' : `${percent}%`}
                </Text>
              </Row>
            )}
          </Column>
        </Row>
      </Touchable>
      {isPositive(refunded) && (
        <View style={styles.refund}>
          <RefundRow
            amount={refunded}
            currency={currency}
            onPress={() => openCategoryRows('refund')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  percent: { minWidth: 36, textAlign: 'right' },
  refund: { marginLeft: ICON_SIZE + space.md, marginTop: -space.sm },
});
