import { lastDayOf, type Month } from '@alcorte/domain/day';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useShortDay } from '../../hooks/useShortDay';
import { useAppSelector } from '../../store';
import { selectDataThrough } from '../../store/selectors';

/** Says where the data stops short of a month's end, so that a gap never looks like thrift. */
export function DataThrough({ month }: { month: Month }) {
  const { t } = useTranslation('dashboard');
  const shortDay = useShortDay();
  const through = useAppSelector(selectDataThrough);
  if (!through || through > lastDayOf(month)) return null;
  return (
    <Text variant="caption" color="muted">
      {t('dataThrough', { day: shortDay(through) })}
    </Text>
  );
}
