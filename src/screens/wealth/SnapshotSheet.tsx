import type { Snapshot } from '@alcorte/domain/entities/snapshot';
import { subtract } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

interface SnapshotSheetProps {
  /** Oldest first. */
  snapshots: readonly Snapshot[];
  onClose: () => void;
}

export function SnapshotSheet({ snapshots, onClose }: SnapshotSheetProps) {
  const { t } = useTranslation('wealth');
  const format = useFormat();
  return (
    <Sheet title={t('history')} onClose={onClose}>
      {[...snapshots].reverse().map(({ month, assets, liabilities }) => (
        <Column key={month}>
          <AmountRow strong label={format.month(month)} amount={subtract(assets, liabilities)} />
          <Text variant="caption" color="muted">
            {t('snapshotDetail', {
              assets: format.money(assets),
              debts: format.money(liabilities),
            })}
          </Text>
        </Column>
      ))}
      <Text variant="caption" color="muted">
        {t('historyNote')}
      </Text>
    </Sheet>
  );
}
