import type { Money } from '@alcorte/domain/money';
import type { ReactNode } from 'react';
import { HeadlineCard } from './Card';
import { HeroMoney } from './HeroMoney';
import { Column } from './Layout';
import { Text } from './Text';

interface SummaryCardProps {
  label: string;
  amount: Money;
  currency?: string;
  children?: ReactNode;
}

/** A HeadlineCard with one labelled amount, and any details under it. */
export function SummaryCard({ label, amount, currency, children }: SummaryCardProps) {
  return (
    <HeadlineCard>
      <Column accessible>
        <Text variant="caption" color="onDarkMuted">
          {label}
        </Text>
        <HeroMoney amount={amount} currency={currency} />
      </Column>
      {children && <Column gap="xs">{children}</Column>}
    </HeadlineCard>
  );
}
