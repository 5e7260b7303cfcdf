import { addMonths, type Month } from '@alcorte/domain/day';
import { useTranslation } from 'react-i18next';
import { announceOnIos } from '../hooks/useAnnouncement';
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

  function stepMonth(monthCount: number) {
    const nextMonth = addMonths(month, monthCount);
    onChange(nextMonth);
    announceOnIos(format.month(nextMonth));
  }

  return (
    <Row gap="xs">
      <IconButton icon="chevron-left" label={t('previousMonth')} onPress={() => stepMonth(-1)} />
      <Column fill aria-live="polite" collapsable={false}>
        <Text role="heading" variant="title" centered>
          {format.month(month)}
        </Text>
      </Column>
      <IconButton icon="chevron-right" label={t('nextMonth')} onPress={() => stepMonth(1)} />
    </Row>
  );
}
