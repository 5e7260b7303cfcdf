import type { Money } from '@alcorte/domain/money';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { space, typeScale, useFontScale } from '../theme';
import { MoneyText } from './MoneyText';

/** A bold tabular digit's width, as a share of the font's size. */
const DIGIT_WIDTH = 0.64;
const MARGINS = 2 * (space.md + space.lg);

/** The figure of a HeadlineCard. A long one shrinks, since a broken number misleads. */
export function HeroMoney({ amount, currency }: { amount: Money; currency?: string }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const { length } = useFormat().money(amount, { currency });
  const fontSize = Math.min(
    typeScale.hero.fontSize,
    (width - MARGINS) / (length * DIGIT_WIDTH * fontScale),
  );
  return (
    <MoneyText
      variant="hero"
      color="onDark"
      amount={amount}
      currency={currency}
      style={{ fontSize }}
    />
  );
}
