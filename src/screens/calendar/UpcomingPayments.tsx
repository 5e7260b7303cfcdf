import { listUpcomingPayments, upcomingRange } from '@alcorte/domain/calendar/events';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { useToday } from '../../hooks/useToday';
import { useRecurringCharges } from '../recurring/useRecurringCharges';
import { EventList } from './EventList';
import { useBillSources } from './useBillSources';

/** The dashboard's next three payments. Renders nothing when there are none. */
export function UpcomingPayments() {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const today = useToday();
  const sources = useBillSources(upcomingRange(today));
  const charges = useRecurringCharges();
  const events = useMemo(
    () => listUpcomingPayments(today, sources, charges ?? []),
    [today, sources, charges],
  );
  if (events.length === 0) return null;

  return (
    <Card
      list
      title={t('upcoming')}
      action={{ label: t('open'), onPress: () => navigation.navigate('Calendar') }}
    >
      <EventList events={events} />
    </Card>
  );
}
