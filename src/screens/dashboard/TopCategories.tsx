import type { Month } from '@alcorte/domain/day';
import { isPositive } from '@alcorte/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BarList } from '../../components/charts/BarList';
import { Text } from '../../components/Text';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { useTotals } from '../../hooks/useLedger';
import { space } from '../../theme';
import { DataThrough } from './DataThrough';
import { RefundRow } from './RefundRow';
import { useOpenRows } from './useOpenRows';
import { useSpendingCurrency } from './useSpendingCurrency';

const BAR_COUNT = 5;

export function TopCategories({ month }: { month: Month }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const monthName = useFormat().month(month, 'name');
  const getCategory = useCategoryLookup();
  const currency = useSpendingCurrency(month);
  const openRows = useOpenRows(month, currency);
  const { categories, refunds } = useTotals(month, currency);
  const bars = categories
    .filter(({ spent }) => isPositive(spent))
    .slice(0, BAR_COUNT)
    .map(({ categoryId, spent }) => {
      const { id, name, hue } = getCategory(categoryId);
      const onPress = () => openRows(name, { categoryIds: [id], flow: 'spending' });
      return { id, label: name, amount: spent, hue, onPress };
    });
  const seeAllAction = { label: t('seeAll'), onPress: () => navigation.navigate('Spending') };

  return (
    <Card
      title={t('whereItWent')}
      action={categories.length > 0 ? seeAllAction : undefined}
      style={bars.length > 0 && styles.compact}
    >
      {bars.length > 0 ? (
        <BarList bars={bars} currency={currency} />
      ) : (
        <>
          <Text color="muted">{t('noSpending', { month: monthName })}</Text>
          <Button
            kind="secondary"
            icon="file-upload-outline"
            label={t('uploadMonth', { month: monthName })}
            onPress={() => navigation.navigate('Upload')}
          />
        </>
      )}
      {isPositive(refunds) && (
        <RefundRow
          amount={refunds}
          currency={currency}
          onPress={() => openRows(t('refunds'), { flow: 'refund' })}
        />
      )}
      <DataThrough month={month} />
    </Card>
  );
}

const styles = StyleSheet.create({ compact: { gap: space.xs, paddingBottom: space.md } });
