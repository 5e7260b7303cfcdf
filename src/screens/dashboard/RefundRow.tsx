import type { Money } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { MoneyText } from '../../components/MoneyText';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TARGET } from '../../theme';

interface RefundRowProps {
  amount: Money;
  currency?: string;
  onPress: () => void;
}

export function RefundRow({ amount, currency, onPress }: RefundRowProps) {
  const { t } = useTranslation('dashboard');
  return (
    <Touchable onPress={onPress}>
      <Row style={styles.row}>
        <Icon name="arrow-u-left-top" size={18} color="positive" />
        <Row fill spread wrap gap="xs">
          <Text variant="caption" color="muted">
            {t('refunds')}
          </Text>
          <MoneyText signed variant="label" amount={amount} currency={currency} />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TARGET } });
