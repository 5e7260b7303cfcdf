import { subtract } from '@alcorte/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { TrendChart } from '../../components/charts/TrendChart';
import { Notice } from '../../components/Notice';
import { LoadingState } from '../../components/States';
import { SummaryCard } from '../../components/SummaryCard';
import { useFormat } from '../../hooks/useFormat';
import { SnapshotSheet } from './SnapshotSheet';
import { useSnapshots } from './useSnapshots';

export function NetWorthSection() {
  const { t } = useTranslation(['wealth', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const snapshots = useSnapshots();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (!snapshots) return <LoadingState />;

  const [oldest] = snapshots;
  const newest = snapshots.at(-1);
  const uploadNotice = (
    <Notice
      icon="chart-line"
      action={{ label: t('common:uploadStatement'), onPress: () => navigation.navigate('Upload') }}
    >
      {t('needsHistory')}
    </Notice>
  );
  if (!oldest || !newest) return uploadNotice;

  return (
    <>
      <SummaryCard label={t('netWorth')} amount={subtract(newest.assets, newest.liabilities)}>
        <AmountRow onDark label={t('assets')} amount={newest.assets} />
        <AmountRow onDark label={t('debts')} amount={newest.liabilities} />
      </SummaryCard>
      {oldest === newest ? (
        uploadNotice
      ) : (
        <Card
          title={t('history')}
          action={{ label: t('seeMonths'), onPress: () => setSheetOpen(true) }}
        >
          <TrendChart
            series={[
              {
                label: t('assets'),
                amounts: snapshots.map(({ assets }) => assets),
                color: 'positive',
              },
              {
                label: t('debts'),
                amounts: snapshots.map(({ liabilities }) => liabilities),
                color: 'danger',
                dashed: true,
              },
            ]}
            firstLabel={format.month(oldest.month)}
            lastLabel={t('today')}
            description={t('chartDescription', {
              month: format.month(oldest.month),
              first: format.money(subtract(oldest.assets, oldest.liabilities)),
              last: format.money(subtract(newest.assets, newest.liabilities)),
            })}
          />
        </Card>
      )}
      {isSheetOpen && <SnapshotSheet snapshots={snapshots} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
