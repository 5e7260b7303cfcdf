import { ratio, ZERO, type Money } from '@alcorte/domain/money';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { space, TARGET, useFontScale, useIsLargeText, type Hue } from '../../theme';
import { MoneyText } from '../MoneyText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { HorizontalBar } from './HorizontalBar';

const DIGIT_WIDTH = 8.5;

export interface Bar {
  id: string;
  label: string;
  amount: Money;
  hue: Hue;
  onPress?: () => void;
}

/** A horizontal bar chart, largest first. A bar with `onPress` is a button. */
export function BarList({ bars, currency }: { bars: readonly Bar[]; currency?: string }) {
  const format = useFormat();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const maxAmount = bars[0]?.amount ?? ZERO;
  // All amount labels share the widest label's width, so all bars use the same scale.
  const minWidth =
    format.money(maxAmount, { currency, whole: true }).length * DIGIT_WIDTH * fontScale;

  return (
    <View>
      {bars.map(({ id, label, amount, hue, onPress }) => {
        const description = `${label}: ${format.money(amount, { currency })}`;
        const content = (
          <>
            <Text
              variant="caption"
              numberOfLines={2}
              style={isLargeText ? styles.labelAbove : styles.label}
            >
              {label}
            </Text>
            <View style={styles.track}>
              <HorizontalBar fraction={ratio(amount, maxAmount)} hue={hue} />
            </View>
            <MoneyText
              whole
              variant="label"
              amount={amount}
              currency={currency}
              style={[styles.amount, { minWidth }]}
            />
          </>
        );
        return onPress ? (
          <Touchable key={id} aria-label={description} onPress={onPress} style={styles.row}>
            {content}
          </Touchable>
        ) : (
          <View key={id} accessible role="img" aria-label={description} style={styles.row}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
  },
  label: { width: '31%', minWidth: 100 },
  labelAbove: { width: '100%', paddingTop: space.sm },
  track: { flex: 1 },
  amount: { textAlign: 'right' },
});
