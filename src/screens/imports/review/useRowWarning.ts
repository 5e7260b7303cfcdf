import type { ReviewRow } from '@alcorte/domain/imports/reviewRows';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

/** The one-line reason why `row` is flagged, or null if it is not. */
export function useRowWarning(row: ReviewRow): string | null {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { duplicateOf, tipOn } = row;
  if (duplicateOf)
    return t(`warning.duplicate.${duplicateOf.source}`, { day: format.day(duplicateOf.date) });
  if (tipOn)
    return t(row.merged ? 'warning.merged' : 'warning.tip', { day: format.day(tipOn.date) });
  if (row.notCounted) return t('warning.notCounted');
  if (row.doubt && !row.checked)
    return t(`warning.${row.doubt}`, { day: format.day(row.date, 'medium') });
  return row.fromSummary ? t('warning.fromSummary') : null;
}
