import { addDays, firstDayOf, type Month } from '@alcorte/domain/day';
import { capitalize } from '@alcorte/domain/text';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { useFormat } from '../hooks/useFormat';
import { useColors, useScheme } from '../theme';
import { Column, Row } from './Layout';
import { MonthGridDay } from './MonthGridDay';
import { Text } from './Text';

const A_SUNDAY = '2023-01-01';

function Weekdays() {
  const format = useFormat();
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: 7 }, (_, offset) => (
        <Column fill key={offset}>
          <Text variant="small" color="muted" centered maxFontSizeMultiplier={1.3}>
            {capitalize(format.day(addDays(A_SUNDAY, offset), 'weekday').slice(0, 3))}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** One month's days. A MonthStepper above it changes the month. */
export function MonthGrid({
  month,
  ...props
}: { month: Month } & Pick<CalendarProps, 'markedDates' | 'onDayPress' | 'minDate' | 'maxDate'>) {
  const colors = useColors();
  const scheme = useScheme();
  return (
    <Calendar
      // The calendar reads its month and its theme only when it mounts.
      key={`${month}-${scheme}`}
      initialDate={firstDayOf(month)}
      hideExtraDays
      customHeader={Weekdays}
      dayComponent={MonthGridDay}
      theme={{ calendarBackground: colors.card, weekVerticalMargin: 0 }}
      {...props}
    />
  );
}
