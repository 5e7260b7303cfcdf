import { ratio, ZERO, type Money } from '@alcorte/domain/money';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { hues, radius, space, TARGET, useScheme, type Hue } from '../../theme';
import { MoneyText } from '../MoneyText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DIGIT_WIDTH = 8.5;
const BAR_HEIGHT = 12;

export interface Bar {
  id: string;
  label: string;
  amount: Money;
  hue: Hue;
  onPress: () => void;
}

/** A horizontal bar chart, largest first. Each bar is a button that reads as its name and amount. */
export function BarList({ bars, currency }: { bars: readonly Bar[]; currency?: string }) {
  const format = useFormat();
  const scheme = useScheme();
  const { fontScale } = useWindowDimensions();
  const largest = bars[0]?.amount ?? ZERO;
  // Every figure gets the widest one's room, so that the bars share one scale.
  const minWidth =
    format.money(largest, { currency, whole: true }).length * DIGIT_WIDTH * fontScale;

  return (
    <View>
      {bars.map(({ id, label, amount, hue, onPress }) => (
        <Touchable
          key={id}
          aria-label={`${label}: ${format.money(amount, { currency })}`}
          onPress={onPress}
          style={styles.row}
        >
          <Text variant="caption" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${ratio(amount, largest) * 100}%`, backgroundColor: hues[hue][scheme] },
              ]}
            />
          </View>
          <MoneyText
            whole
            variant="label"
            amount={amount}
            currency={currency}
            style={[styles.figure, { minWidth }]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { width: '31%', minWidth: 100 },
  track: { flex: 1 },
  bar: { height: BAR_HEIGHT, minWidth: space.xs, borderRadius: radius.round },
  figure: { textAlign: 'right' },
});
