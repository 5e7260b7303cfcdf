import { lastDayOf, monthOf, type Month } from '@alcorte/domain/day';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useShortDay } from '../../hooks/useShortDay';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store';
import { selectDataThrough } from '../../store/selectors';
import { useStatementGapText } from '../dashboard/useStatementGapText';

/** States which days have no data, so that a missing statement is not read as low spending. */
export function CoverageNotice({ month }: { month: Month }) {
  const { t } = useTranslation('budgets');
  const navigation = useNavigation();
  const formatShortDay = useShortDay();
  const currentMonth = monthOf(useToday());
  const dataThrough = useAppSelector(selectDataThrough);
  const gapText = useStatementGapText(month);
  const reachesMonthEnd = dataThrough !== null && dataThrough >= lastDayOf(month);
  if (month > currentMonth || (reachesMonthEnd && !gapText)) return null;

  const lastDayText = dataThrough
    ? t('dataThrough', { day: formatShortDay(dataThrough) })
    : t('noData');
  return (
    <Notice tone="info" onPress={() => navigation.navigate('Upload')}>
      {[!reachesMonthEnd && lastDayText, gapText].filter(Boolean).join(' ')}
    </Notice>
  );
}

export function PastMonthNotice({
  month,
  onChange,
}: {
  month: Month;
  onChange: (month: Month) => void;
}) {
  const { t } = useTranslation('budgets');
  const format = useFormat();
  const currentMonth = monthOf(useToday());
  if (month >= currentMonth) return null;
  return (
    <Notice
      icon="history"
      action={{
        label: t('goToMonth', { month: format.month(currentMonth, 'name') }),
        onPress: () => onChange(currentMonth),
      }}
    >
      {t('pastMonth')}
    </Notice>
  );
}
