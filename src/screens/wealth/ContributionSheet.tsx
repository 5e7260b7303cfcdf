import { patch } from '@alcorte/domain/changes';
import type { Goal } from '@alcorte/domain/entities/goal';
import { add, MONEY_PATTERN } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { typed } from '../../components/fields/typed';
import { useForm } from '../../components/fields/useForm';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useSave } from '../../hooks/useSave';

export function ContributionSheet({ goal, onClose }: { goal: Goal; onClose: () => void }) {
  const { t } = useTranslation(['wealth', 'common']);
  const save = useSave();
  const schema = z.object({
    amount: typed.positiveMoney.pipe(
      z
        .string()
        .refine(
          (amount) => MONEY_PATTERN.test(add(goal.saved, amount)),
          t('common:problems.too-large'),
        ),
    ),
  });
  const form = useForm(schema, { amount: '' }, async ({ amount }) => {
    if (await save([patch('goals', goal.id, { saved: add(goal.saved, amount) })])) onClose();
  });

  return (
    <FormSheet form={form} title={goal.name} submitLabel={t('goals.contribute')} onClose={onClose}>
      <form.AppField name="amount">
        {(field) => (
          <field.Money
            autoFocus
            label={t('common:fields.amount')}
            hint={t('goals.contributionHint')}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
