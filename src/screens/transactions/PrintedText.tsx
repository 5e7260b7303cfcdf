import type { Transaction } from '@alcorte/domain/entities/transaction';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { radius, space, themedStyles } from '../../theme';

interface PrintedTextProps {
  printed: Transaction['printed'];
  currency: string | undefined;
}

/** The statement's original text, date and amount. Renders nothing when `printed` is null. */
export function PrintedText({ printed, currency }: PrintedTextProps) {
  const { t } = useTranslation('transactions');
  const styles = useStyles();
  const format = useFormat();
  if (!printed) return null;
  return (
    <Column style={styles.box}>
      <Text variant="small" color="muted">
        {t('printed')}
      </Text>
      <Text variant="label" selectable>
        {printed.text}
      </Text>
      <Text variant="caption" color="muted">
        {format.money(printed.amount, { currency, signed: true })} ·{' '}
        {format.day(printed.date, 'medium')}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { gap: 2, padding: space.md, borderRadius: radius.md, backgroundColor: colors.mutedTint },
}));
