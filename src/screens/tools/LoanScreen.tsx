import { MONEY_PATTERN } from '@alcorte/domain/money';
import { MAX_LOAN_MONTHS, simulateLoan } from '@alcorte/domain/planning/loan';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { typed } from '../../components/fields/typed';
import { FlashListCell } from '../../components/FlashListCell';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SummaryCard } from '../../components/SummaryCard';
import { space } from '../../theme';
import { LoanPaymentRow } from './LoanPaymentRow';
import { createPercentSchema } from './percentSchema';
import { useCalculatorForm } from './useCalculatorForm';

const MAX_ANNUAL_PERCENT = 999;

const loanSchema = z.object({
  principal: typed.positiveMoney,
  annualPercent: createPercentSchema(MAX_ANNUAL_PERCENT),
  months: typed.integer(1, MAX_LOAN_MONTHS),
  withIva: z.boolean(),
});

export function LoanScreen() {
  const { t } = useTranslation('tools');
  const { form, input, submitButton } = useCalculatorForm(loanSchema, {
    principal: '',
    annualPercent: '',
    months: '',
    withIva: false,
  });
  const simulation = useMemo(() => input && simulateLoan(input), [input]);
  const isTooLarge = simulation !== undefined && !MONEY_PATTERN.test(simulation.total);
  const loan = isTooLarge ? undefined : simulation;

  const header = (
    <Column gap="md" style={styles.header}>
      <Card>
        <form.AppField name="principal">
          {(field) => <field.Money label={t('loan.principal')} />}
        </form.AppField>
        <form.AppField name="annualPercent">
          {(field) => <field.Text label={t('loan.rate')} inputMode="decimal" />}
        </form.AppField>
        <form.AppField name="months">
          {(field) => <field.Text label={t('loan.months')} inputMode="numeric" />}
        </form.AppField>
        <form.AppField name="withIva">
          {(field) => <field.Switch label={t('loan.withIva')} detail={t('loan.ivaDetail')} />}
        </form.AppField>
        {submitButton}
      </Card>
      {isTooLarge && <Notice tone="danger">{t('tooLarge')}</Notice>}
      {loan && (
        <>
          <SummaryCard
            label={t(input?.withIva ? 'loan.paymentBeforeIva' : 'loan.payment')}
            amount={loan.payment}
          >
            <AmountRow onDark label={t('loan.totalInterest')} amount={loan.interest} />
            {input?.withIva && <AmountRow onDark label={t('loan.totalIva')} amount={loan.iva} />}
            <AmountRow onDark label={t('loan.total')} amount={loan.total} />
          </SummaryCard>
          <SectionTitle>{t('loan.table')}</SectionTitle>
        </>
      )}
    </Column>
  );

  return (
    <Screen title={t('loan.title')} scroll={false}>
      <FlashList
        CellRendererComponent={FlashListCell}
        data={loan?.table}
        renderItem={({ item }) => <LoanPaymentRow {...item} />}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: space.md } });
