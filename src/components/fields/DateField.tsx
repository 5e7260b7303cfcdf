import { addMonths, monthOf, type Day } from '@alcorte/domain/day';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { space } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { MonthGrid } from '../MonthGrid';
import { MonthStepper } from '../MonthStepper';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DayChoice {
  value: Day | null;
  onChange: (day: Day | null) => void;
  min?: Day;
  max?: Day;
  /** Offers "No date". */
  optional?: boolean;
}

export function DateField({ label, hint, error, onChange, ...choice }: FieldProps & DayChoice) {
  const format = useFormat();
  return (
    <PickerField
      label={label}
      hint={hint}
      error={error}
      shown={choice.value ? format.day(choice.value, 'medium') : undefined}
    >
      {(close) => (
        <DayPicker
          {...choice}
          onChange={(day) => {
            onChange(day);
            close();
          }}
        />
      )}
    </PickerField>
  );
}

function DayPicker({ value, onChange, min, max, optional }: DayChoice) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value ?? today));
  return (
    <Column gap="md" style={styles.picker}>
      <Row style={styles.steppers}>
        <IconButton
          icon="chevron-double-left"
          label={t('previousYear')}
          onPress={() => setMonth(addMonths(month, -12))}
        />
        <Column fill>
          <MonthStepper month={month} onChange={setMonth} />
        </Column>
        <IconButton
          icon="chevron-double-right"
          label={t('nextYear')}
          onPress={() => setMonth(addMonths(month, 12))}
        />
      </Row>
      <MonthGrid
        month={month}
        minDate={min}
        maxDate={max}
        markedDates={value ? { [value]: { selected: true } } : {}}
        onDayPress={({ dateString }) => onChange(dateString)}
      />
      {optional && <Button kind="link" label={t('noDate')} onPress={() => onChange(null)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point days need the full width of a small phone.
  picker: { marginHorizontal: -space.lg },
  steppers: { columnGap: 0 },
});
