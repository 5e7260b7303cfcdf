import type { Month } from '@alcorte/domain/day';
import { HOME_CURRENCY, isPositive } from '@alcorte/domain/money';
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
import { useOpenRows } from './useOpenRows';

const TOP = 5;

export function TopCategories({ month }: { month: Month }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const monthName = useFormat().month(month, 'name');
  const categoryOf = useCategoryLookup();
  const openRows = useOpenRows(month, HOME_CURRENCY);
  const { categories } = useTotals(month);
  const bars = categories
    .filter(({ spent }) => isPositive(spent))
    .slice(0, TOP)
    .map(({ categoryId, spent }) => {
      const { id, name, hue } = categoryOf(categoryId);
      const onPress = () => openRows(name, { categoryIds: [id], flow: 'spending' });
      return { id, label: name, amount: spent, hue, onPress };
    });
  const seeAll = { label: t('seeAll'), onPress: () => navigation.navigate('Spending') };

  return (
    <Card
      title={t('whereItWent')}
      action={categories.length > 0 ? seeAll : undefined}
      style={bars.length > 0 && styles.tight}
    >
      {bars.length > 0 ? (
        <BarList bars={bars} />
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
      <DataThrough month={month} />
    </Card>
  );
}

const styles = StyleSheet.create({ tight: { gap: space.xs, paddingBottom: space.md } });
