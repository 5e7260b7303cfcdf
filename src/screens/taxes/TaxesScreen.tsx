import type { Transaction } from '@alcorte/domain/entities/transaction';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ChipChoice } from '../../components/Chip';
import { FlashListCell } from '../../components/FlashListCell';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { SummaryCard } from '../../components/SummaryCard';
import { useLedgerComplete } from '../../hooks/useLedger';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';
import { TransactionSheet } from '../transactions/TransactionSheet';
import { buildTaxItems, TaxListItem } from './TaxListItem';
import { useExportTaxReport } from './useExportTaxReport';
import { useTaxYear } from './useTaxYear';

export function TaxesScreen({ navigation }: ScreenProps<'Taxes'>) {
  const { t } = useTranslation(['taxes', 'common']);
  const { years, year, selectYear, report, suggestions } = useTaxYear();
  const isLedgerComplete = useLedgerComplete();
  const exportTaxReport = useExportTaxReport();
  const [editedRow, setEditedRow] = useState<Transaction | null>(null);

  if (!isLedgerComplete) {
    return (
      <Screen title={t('title')}>
        <LoadingState />
      </Screen>
    );
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <ChipChoice
        label={t('year')}
        options={years.map((value) => ({ value, label: String(value) }))}
        value={year}
        onChange={selectYear}
      />
      <SummaryCard label={t('total', { year })} amount={report.total} />
      <Notice tone="info">{t('invoiceNotice')}</Notice>
    </Column>
  );
  const emptyState = (
    <EmptyState
      icon="receipt-text-check-outline"
      hue="indigo"
      title={t('emptyTitle', { year })}
      message={t('emptyMessage')}
      action={{ label: t('common:uploadStatement'), onPress: () => navigation.navigate('Upload') }}
      otherAction={{
        label: t('openTransactions'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Transactions' }),
      }}
    />
  );
  const exportButton = report.groups.length > 0 && (
    <Button
      fill
      icon="export-variant"
      label={t('export')}
      onPress={() => exportTaxReport(year, report)}
    />
  );

  return (
    <Screen title={t('title')} scroll={false} footer={exportButton}>
      <FlashList
        CellRendererComponent={FlashListCell}
        data={buildTaxItems(report, suggestions)}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <TaxListItem item={item} onOpen={setEditedRow} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {editedRow && <TransactionSheet transaction={editedRow} onClose={() => setEditedRow(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: space.md, paddingTop: space.sm } });
