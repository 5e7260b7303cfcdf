import type { Money } from '@alcorte/domain/money';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { MoneyText } from './MoneyText';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  amount: Money;
  currency?: string;
  /** Emphasises a total. */
  strong?: boolean;
  /** For a row inside a HeadlineCard. */
  onDark?: boolean;
}

/** One labelled amount of a summary. */
export function AmountRow({ label, amount, currency, strong, onDark }: AmountRowProps) {
  const variant = strong ? 'strong' : 'body';
  return (
    <Row accessible spread gap="md">
      <Text variant={variant} color={onDark ? 'onDarkMuted' : 'text'} style={styles.label}>
        {label}
      </Text>
      <MoneyText
        variant={onDark ? 'strong' : variant}
        color={onDark ? 'onDark' : 'text'}
        amount={amount}
        currency={currency}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
