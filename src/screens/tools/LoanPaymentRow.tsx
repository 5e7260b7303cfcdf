import { isZero } from '@alcorte/domain/money';
import type { LoanPayment } from '@alcorte/domain/planning/loan';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { space, themedStyles } from '../../theme';

export function LoanPaymentRow({
  number,
  payment,
  principal,
  interest,
  iva,
  balance,
}: LoanPayment) {
  const { t } = useTranslation('tools');
  const styles = useStyles();
  const format = useFormat();
  const parts = [
    t('loan.row.principal', { amount: format.money(principal) }),
    t('loan.row.interest', { amount: format.money(interest) }),
  ];
  if (!isZero(iva)) parts.push(t('loan.row.iva', { amount: format.money(iva) }));

  return (
    <Column style={styles.row}>
      <AmountRow strong label={t('loan.row.month', { number })} amount={payment} />
      <Text variant="caption" color="muted">
        {parts.join(' · ')}
      </Text>
      <Text variant="caption">{t('loan.row.balance', { amount: format.money(balance) })}</Text>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
