import type { Money } from '@alcorte/domain/money';
import { useFormat } from '../hooks/useFormat';
import { LabeledValue, type LabeledValueProps } from './LabeledValue';

type AmountRowProps = Omit<LabeledValueProps, 'value'> & { amount: Money; currency?: string };

/** A LabeledValue whose value is the formatted `amount`. */
export function AmountRow({ amount, currency, ...props }: AmountRowProps) {
  return <LabeledValue {...props} value={useFormat().money(amount, { currency })} />;
}
