import { isPositive, type Money } from '@alcorte/domain/money';
import type { MoneyFormat } from '@alcorte/domain/moneyText';
import { StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { Text, type TextProps } from './Text';

type MoneyTextProps = TextProps & Omit<MoneyFormat, 'displayCurrency'> & { amount: Money };

/** With `signed`, money in gets a plus and turns green. */
export function MoneyText({ amount, currency, signed, whole, style, ...props }: MoneyTextProps) {
  const format = useFormat();
  // An amount that is too wide must wrap before its currency code, not after its sign.
  const text = format.money(amount, { currency, signed, whole }).replace('\u00a0', ' ');
  return (
    <Text
      variant="strong"
      color={signed && isPositive(amount) ? 'positive' : 'text'}
      {...props}
      style={[styles.figures, style]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
