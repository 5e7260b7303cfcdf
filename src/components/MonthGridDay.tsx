import type { ComponentProps } from 'react';
import { View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';
import { useFormat } from '../hooks/useFormat';
import { radius, TARGET, themedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type DayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

/** The calendar's own day cell is too small for a thumb, and is labelled in English. */
export function MonthGridDay({ date, marking, state, onPress }: DayProps) {
  const styles = useStyles();
  const format = useFormat();
  if (!date) return null;
  return (
    <Touchable
      aria-label={[format.day(date.dateString, 'long'), marking?.accessibilityLabel]
        .filter(Boolean)
        .join(', ')}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.day, state === 'today' && styles.today, marking?.selected && styles.selected]}
    >
      <Text color={marking?.selected ? 'card' : 'text'} maxFontSizeMultiplier={1.4}>
        {date.day}
      </Text>
      <View style={styles.dots}>
        {marking?.dots?.map(({ color }) => (
          <View key={color} style={[styles.dot, !marking.selected && { backgroundColor: color }]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  day: {
    alignSelf: 'stretch',
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  today: { backgroundColor: colors.brandTint },
  selected: { backgroundColor: colors.brand },
  dots: { position: 'absolute', bottom: 4, flexDirection: 'row', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.card },
}));
