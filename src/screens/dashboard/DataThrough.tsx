import { lastDayOf, type Month } from '@alcorte/domain/day';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useShortDay } from '../../hooks/useShortDay';
import { useAppSelector } from '../../store';
import { selectDataThrough } from '../../store/selectors';
import { useStatementGapText } from './useStatementGapText';

/** States which days of `month` have no data, so that they are not read as low spending. */
export function DataThrough({ month }: { month: Month }) {
  const { t } = useTranslation('dashboard');
  const formatShortDay = useShortDay();
  const lastDataDay = useAppSelector(selectDataThrough);
  const gapText = useStatementGapText(month);
  const lastDayText =
    lastDataDay && lastDataDay < lastDayOf(month)
      ? t('dataThrough', { day: formatShortDay(lastDataDay) })
      : null;
  if (!lastDayText && !gapText) return null;
  return (
    <Text variant="caption" color="muted">
      {[lastDayText, gapText].filter(Boolean).join(' ')}
    </Text>
  );
}
