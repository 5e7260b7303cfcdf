import { ZERO } from '@alcorte/domain/money';
import { MAX_RETIREMENT_YEARS } from '@alcorte/domain/planning/retirement';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { typed } from '../../components/fields/typed';
import { Screen } from '../../components/Screen';
import { createPercentSchema } from './percentSchema';
import { RetirementResult } from './RetirementResult';
import { useCalculatorForm } from './useCalculatorForm';

const MAX_PERCENT = 50;

const moneyOrZero = typed.orNull(typed.money).transform((amount) => amount ?? ZERO);

const retirementSchema = z.object({
  savings: moneyOrZero,
  monthlyContribution: moneyOrZero,
  years: typed.integer(1, MAX_RETIREMENT_YEARS),
  returnPercent: createPercentSchema(MAX_PERCENT),
  inflationPercent: createPercentSchema(MAX_PERCENT),
});

export function RetirementScreen() {
  const { t } = useTranslation('tools');
  const { form, input, submitButton } = useCalculatorForm(retirementSchema, {
    savings: '',
    monthlyContribution: '',
    years: '',
    returnPercent: '8',
    inflationPercent: '4',
  });

  return (
    <Screen title={t('retirement.title')}>
      <Card>
        <form.AppField name="savings">
          {(field) => <field.Money label={t('retirement.savings')} />}
        </form.AppField>
        <form.AppField name="monthlyContribution">
          {(field) => <field.Money label={t('retirement.contribution')} />}
        </form.AppField>
        <form.AppField name="years">
          {(field) => <field.Text label={t('retirement.years')} inputMode="numeric" />}
        </form.AppField>
        <form.AppField name="returnPercent">
          {(field) => <field.Text label={t('retirement.return')} inputMode="decimal" />}
        </form.AppField>
        <form.AppField name="inflationPercent">
          {(field) => <field.Text label={t('retirement.inflation')} inputMode="decimal" />}
        </form.AppField>
        {submitButton}
      </Card>
      {input && <RetirementResult plan={input} />}
    </Screen>
  );
}
