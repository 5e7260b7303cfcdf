import { CSV_TYPE, toCsv } from '@alcorte/domain/csv';
import { negate } from '@alcorte/domain/money';
import type { DeductibleRow, TaxReport } from '@alcorte/domain/planning/taxReport';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useServices } from '../../services/ServicesProvider';

const COLUMNS = [
  'category',
  'date',
  'description',
  'amount',
  'currency',
  'account',
  'paidInCash',
  'note',
] as const;

/** Returns a function that opens the share sheet with the report as a CSV file. */
export function useExportTaxReport() {
  const { t } = useTranslation('taxes');
  const { files } = useServices();
  const getCategory = useCategoryLookup();
  const showToast = useToast();

  const toCells = ({ transaction, currency, accountName, paidInCash }: DeductibleRow) => [
    getCategory(transaction.categoryId).name,
    transaction.date,
    transaction.description,
    negate(transaction.amount),
    currency,
    accountName,
    t(paidInCash ? 'csv.yes' : 'csv.no'),
    transaction.note,
  ];

  return async function exportTaxReport(year: number, { groups }: TaxReport) {
    const header = COLUMNS.map((column) => t(`csv.columns.${column}`));
    const text = toCsv([header, ...groups.flatMap(({ rows }) => rows.map(toCells))]);
    try {
      await files.share({ name: t('csv.fileName', { year }), mimeType: CSV_TYPE, text });
    } catch {
      showToast(t('exportFailed'));
    }
  };
}
