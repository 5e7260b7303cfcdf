import { rangeOfMonth, type Month } from '@alcorte/domain/day';
import type { RowFilter } from '@alcorte/domain/ledger/filter';
import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../hooks/useFormat';

/** Opens the rows behind one of a month's figures. */
export function useOpenRows(month: Month, currency: string) {
  const navigation = useNavigation();
  const format = useFormat();
  return (figure: string, filter: RowFilter) =>
    navigation.navigate('Rows', {
      title: `${figure} · ${format.month(month)}`,
      filter: { ...rangeOfMonth(month), currency, ...filter },
    });
}
