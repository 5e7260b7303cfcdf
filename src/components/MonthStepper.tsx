import { addMonths, type Month } from '@alcorte/domain/day';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function MonthStepper({
  month,
  onChange,
}: {
  month: Month;
  onChange: (month: Month) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Column fill>
        <Text role="heading" aria-live="polite" variant="title" centered>
          {format.month(month)}
        </Text>
      </Column>
      <IconButton
        icon="chevron-right"
        label={t('nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
