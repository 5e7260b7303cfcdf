import type { Month } from '@alcorte/domain/day';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { MoneyText } from '../../components/MoneyText';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useTotals } from '../../hooks/useLedger';
import { space, TARGET } from '../../theme';
import { useOpenRows } from './useOpenRows';

const FIGURES = ['income', 'spending'] as const;
const ON_CARD = { label: 'muted', income: 'positive', spending: 'text' } as const;
const ON_DARK = {
  label: 'onDarkMuted',
  income: 'onDarkPositive',
  spending: 'onDarkBrand',
} as const;

interface MonthFiguresProps {
  month: Month;
  currency: string;
  onDark?: boolean;
  /** For when the balance beside them is of another month. */
  namesMonth?: boolean;
}

/** The month's income and spending. Each opens its rows. */
export function MonthFigures({ month, currency, onDark, namesMonth }: MonthFiguresProps) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const totals = useTotals(month, currency);
  const openRows = useOpenRows(month, currency);
  const inks = onDark ? ON_DARK : ON_CARD;
  return (
    <Row wrap style={styles.figures}>
      {FIGURES.map((flow) => (
        <Touchable key={flow} onPress={() => openRows(t(flow), { flow })} style={styles.figure}>
          <Text variant="caption" color={inks.label}>
            {namesMonth
              ? t('ofMonth', { figure: t(flow), month: format.month(month, 'name') })
              : t(flow)}
          </Text>
          <MoneyText amount={totals[flow]} currency={currency} color={inks[flow]} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { marginVertical: -space.xs },
  figure: { flexGrow: 1, minWidth: '47%', minHeight: TARGET, justifyContent: 'center' },
});
