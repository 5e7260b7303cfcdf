import { billedAccounts } from '@alcorte/domain/calendar/bills';
import { listCalendarEvents } from '@alcorte/domain/calendar/events';
import { monthOf, rangeOfMonth, type Day, type Month } from '@alcorte/domain/day';
import { isActiveCharge } from '@alcorte/domain/recurring/charges';
import { capitalize } from '@alcorte/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { MonthStepper } from '../../components/MonthStepper';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { space } from '../../theme';
import { AccountSheet } from '../accounts/AccountSheet';
import { useRecurringCharges } from '../recurring/useRecurringCharges';
import { EventGrid } from './EventGrid';
import { EventList } from './EventList';
import { ReminderSection } from './ReminderSection';
import { useBillSources } from './useBillSources';

export function CalendarScreen() {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const accounts = billedAccounts(useRecords('accounts'));
  const charges = useRecurringCharges();
  const [isAddingCard, setIsAddingCard] = useState(false);
  const isEmpty = accounts.length === 0 && !charges?.some(isActiveCharge);

  return (
    <Screen title={t('title')}>
      {isEmpty && charges === null && <LoadingState />}
      {isEmpty && charges !== null && (
        <EmptyState
          icon="calendar-month-outline"
          hue="blue"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('common:uploadStatement'),
            onPress: () => navigation.navigate('Upload'),
          }}
          otherAction={{ label: t('empty.addCard'), onPress: () => setIsAddingCard(true) }}
        />
      )}
      {!isEmpty && <MonthView />}
      {accounts.length > 0 && <ReminderSection accounts={accounts} />}
      {isAddingCard && (
        <AccountSheet initial={{ type: 'credit' }} onClose={() => setIsAddingCard(false)} />
      )}
    </Screen>
  );
}

function MonthView() {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(useToday()));
  const [selectedDay, setSelectedDay] = useState<Day | null>(null);
  const sources = useBillSources(rangeOfMonth(month));
  const charges = useRecurringCharges();
  const events = useMemo(
    () => listCalendarEvents(rangeOfMonth(month), sources, charges ?? []),
    [month, sources, charges],
  );
  const listedEvents = selectedDay ? events.filter(({ day }) => day === selectedDay) : events;

  function changeMonth(nextMonth: Month) {
    setMonth(nextMonth);
    setSelectedDay(null);
  }

  return (
    <>
      <Card style={styles.grid}>
        <MonthStepper month={month} onChange={changeMonth} />
        <EventGrid
          month={month}
          events={events}
          selectedDay={selectedDay}
          onDayPress={(day) => setSelectedDay((current) => (current === day ? null : day))}
        />
      </Card>
      <Card
        list
        title={selectedDay ? capitalize(format.day(selectedDay, 'weekday')) : t('wholeMonth')}
        action={
          selectedDay ? { label: t('showMonth'), onPress: () => setSelectedDay(null) } : undefined
        }
      >
        <EventList events={listedEvents} />
        {listedEvents.length === 0 && (
          <Text color="muted" style={styles.emptyList}>
            {t(selectedDay ? 'emptyDay' : 'emptyMonth')}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point days need the full width of a small phone.
  grid: {
    gap: space.xs,
    marginTop: -space.md,
    marginHorizontal: -space.md,
    paddingHorizontal: 0,
    paddingTop: space.xs,
    paddingBottom: space.md,
    borderRadius: 0,
    borderWidth: 0,
  },
  emptyList: { paddingVertical: space.sm },
});
