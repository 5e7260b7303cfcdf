import { patchChanged, put, remove } from '@alcorte/domain/changes';
import type { Goal } from '@alcorte/domain/entities/goal';
import { ZERO } from '@alcorte/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { typed } from '../../components/fields/typed';
import { useForm } from '../../components/fields/useForm';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useToast } from '../../components/overlays/ToastProvider';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { newStamp } from '../../storage/newStamp';

const goalFormSchema = z.object({
  name: typed.name,
  target: typed.positiveMoney,
  saved: typed.orNull(typed.money).transform((amount) => amount ?? ZERO),
  deadline: z.string().nullable(),
});

const EMPTY_FORM = { name: '', target: '', saved: '', deadline: null };

interface GoalSheetProps {
  /** The goal to edit. Without one, the sheet adds a goal. */
  goal?: Goal;
  onClose: () => void;
}

export function GoalSheet({ goal, onClose }: GoalSheetProps) {
  const { t } = useTranslation(['wealth', 'common']);
  const today = useToday();
  const save = useSave();
  const showToast = useToast();
  // Edits are compared with the goal as it was opened, so another device's changes are kept.
  const [initialGoal] = useState(goal);

  const form = useForm(goalFormSchema, initialGoal ?? EMPTY_FORM, async (fields) => {
    const changes = initialGoal
      ? patchChanged('goals', initialGoal, fields)
      : [put('goals', { ...newStamp(), ...fields })];
    if (await save(changes)) onClose();
  });

  async function deleteGoal(deletedGoal: Goal) {
    if (!(await save([remove('goals', deletedGoal.id)]))) return;
    showToast(t('goals.deleted'), {
      label: t('common:undo'),
      onPress: () => save([put('goals', deletedGoal)]),
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(goal ? 'goals.edit' : 'goals.add')}
      destructive={goal && { label: t('common:delete'), onPress: () => deleteGoal(goal) }}
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => (
          <field.Text label={t('common:fields.name')} placeholder={t('goals.nameExample')} />
        )}
      </form.AppField>
      <form.AppField name="target">
        {(field) => <field.Money label={t('goals.target')} />}
      </form.AppField>
      <form.AppField name="saved">
        {(field) => <field.Money label={t('goals.saved')} />}
      </form.AppField>
      <form.AppField name="deadline">
        {(field) => <field.Date optional label={t('goals.deadline')} min={today} />}
      </form.AppField>
    </FormSheet>
  );
}
