import type { CalendarEvent, EventKind } from '@alcorte/domain/calendar/events';
import type { Day, Month } from '@alcorte/domain/day';
import { groupBy } from '@alcorte/domain/lists';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';
import { Row } from '../../components/Layout';
import { MonthGrid } from '../../components/MonthGrid';
import { Text } from '../../components/Text';
import { hues, radius, space, useScheme } from '../../theme';
import { EVENT_LOOKS } from './eventLooks';

interface EventGridProps {
  month: Month;
  events: readonly CalendarEvent[];
  selectedDay: Day | null;
  onDayPress: (day: Day) => void;
}

const KIND_ORDER: EventKind[] = ['due', 'statement', 'charge', 'instalment'];

const listKinds = (events: readonly CalendarEvent[]) =>
  KIND_ORDER.filter((kind) => events.some((event) => event.kind === kind));

/** The month's grid, with one dot for each kind of event on a day, and the legend. */
export function EventGrid({ month, events, selectedDay, onDayPress }: EventGridProps) {
  const { t } = useTranslation('calendar');
  const scheme = useScheme();
  const getColor = (kind: EventKind) => hues[EVENT_LOOKS[kind].hue][scheme];

  const markedDates: CalendarProps['markedDates'] = {};
  for (const [day, dayEvents] of groupBy(events, (event) => event.day)) {
    const kinds = listKinds(dayEvents);
    markedDates[day] = {
      dots: kinds.map((kind) => ({ color: getColor(kind) })),
      accessibilityLabel: kinds.map((kind) => t(`kinds.${kind}`)).join(', '),
    };
  }
  if (selectedDay) markedDates[selectedDay] = { ...markedDates[selectedDay], selected: true };

  return (
    <>
      <MonthGrid
        month={month}
        markedDates={markedDates}
        onDayPress={({ dateString }) => onDayPress(dateString)}
      />
      <Row wrap aria-hidden gap="md" style={styles.legend}>
        {listKinds(events).map((kind) => (
          <Row key={kind} gap="xs">
            <View style={[styles.dot, { backgroundColor: getColor(kind) }]} />
            <Text variant="small" color="muted">
              {t(`kinds.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', rowGap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
