import type { CollectionName } from '@alcorte/domain/collections';
import { CSV_TYPE } from '@alcorte/domain/csv';
import { exportCsv } from '@alcorte/domain/export/csv';
import { exportJson } from '@alcorte/domain/export/json';
import {
  EXPORTED_COLLECTIONS,
  formatFileName,
  type UserData,
} from '@alcorte/domain/export/userData';
import { createSelector } from '@reduxjs/toolkit';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { SectionTitle } from '../../components/SectionTitle';
import { OutdatedAppNotice } from '../../components/sync/OutdatedAppNotice';
import { useFormat } from '../../hooks/useFormat';
import { useLedgerComplete } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { TextFile } from '../../services/files';
import { useServices } from '../../services/ServicesProvider';
import { useAppSelector, type AppState } from '../../store';
import { selectAllRows, selectBalances } from '../../store/selectors';
import { useColors } from '../../theme';

/** `json` exports every collection; a collection name exports that collection as CSV. */
type ExportTarget = 'json' | CollectionName;

const selectUserData = createSelector(
  [(state: AppState) => state.records, selectAllRows, selectBalances],
  (records, transactions, balances): UserData => ({
    records: { ...records, transactions },
    balances,
  }),
);

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('settings');
  // An export of partly loaded data would silently omit records.
  const isLedgerComplete = useLedgerComplete();
  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <OutdatedAppNotice />
      {isLedgerComplete ? (
        <ExportOptions />
      ) : (
        <Notice tone="info" icon="clock-outline">
          {t('export.waiting')}
        </Notice>
      )}
    </Sheet>
  );
}

function ExportOptions() {
  const { t } = useTranslation('settings');
  const { files } = useServices();
  const { language } = useFormat();
  const colors = useColors();
  const today = useToday();
  const userData = useAppSelector(selectUserData);
  const collectionLabels: Partial<Record<CollectionName, string>> = t('export.tables', {
    returnObjects: true,
  });

  function buildFile(target: ExportTarget): TextFile {
    if (target === 'json') {
      const text = exportJson(userData, language, Date.now());
      return { name: formatFileName('all', today, 'json'), mimeType: 'application/json', text };
    }
    const text = exportCsv(userData, target, language);
    return { name: formatFileName(target, today, 'csv'), mimeType: CSV_TYPE, text };
  }

  const { mutate, variables, isPending, isError } = useMutation({
    async mutationFn(target: ExportTarget) {
      // Serialising blocks the JS thread, so render the spinner first.
      await new Promise(requestAnimationFrame);
      await files.share(buildFile(target));
    },
    networkMode: 'always',
  });

  const getRowProps = (target: ExportTarget) => ({
    trailing:
      isPending && variables === target ? <ActivityIndicator color={colors.brand} /> : undefined,
    onPress: () => {
      if (!isPending) mutate(target);
    },
  });

  const csvCollections = EXPORTED_COLLECTIONS.filter(
    (collection) => collection === 'transactions' || userData.records[collection].length > 0,
  );

  return (
    <>
      {isError ? (
        <Notice tone="danger">{t('export.failed')}</Notice>
      ) : (
        <Notice icon="lock-open-variant-outline">{t('export.caution')}</Notice>
      )}
      <Column>
        <SectionTitle>{t('export.json')}</SectionTitle>
        <ListRow
          look={{ icon: 'code-json', hue: 'indigo' }}
          title={t('export.everything')}
          detail={t('export.everythingDetail')}
          {...getRowProps('json')}
        />
      </Column>
      <Column>
        <SectionTitle>{t('export.csv')}</SectionTitle>
        {csvCollections.map((collection) => (
          <ListRow
            key={collection}
            look={{ icon: 'table-large', hue: 'green' }}
            title={t('export.table', { name: collectionLabels[collection] ?? collection })}
            detail={t('export.records', { count: userData.records[collection].length })}
            {...getRowProps(collection)}
          />
        ))}
      </Column>
    </>
  );
}
