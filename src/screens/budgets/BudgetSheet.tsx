import { isShareableCategory } from '@alcorte/domain/calls/groups';
import { put, remove } from '@alcorte/domain/changes';
import type { Month } from '@alcorte/domain/day';
import { budgetId, type Budget } from '@alcorte/domain/entities/budget';
import { HOME_CURRENCY } from '@alcorte/domain/money';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { typed } from '../../components/fields/typed';
import { useForm } from '../../components/fields/useForm';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useConfirmDiscard } from '../../components/overlays/ConfirmProvider';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useToast } from '../../components/overlays/ToastProvider';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLedger';
import { useSave } from '../../hooks/useSave';
import { useOpenRows } from '../dashboard/useOpenRows';
import { useActiveFamily } from '../family/useFamily';
import { useSaveBudget } from './useSaveBudget';
import { useSuggestedLimits } from './useSuggestedLimits';

export interface BudgetSheetTarget {
  /** The budget to edit. Without one, the sheet adds a budget. */
  budget?: Budget;
  /** The preselected category of a new budget. */
  initialCategoryId?: string;
}

interface BudgetSheetProps extends BudgetSheetTarget {
  month: Month;
  onClose: () => void;
}

export function BudgetSheet({ month, budget, initialCategoryId, onClose }: BudgetSheetProps) {
  const { t } = useTranslation(['budgets', 'common', 'family']);
  const format = useFormat();
  const save = useSave();
  const toast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const family = useActiveFamily();
  const { saveBudget, errorMessage } = useSaveBudget(month, budget);
  const getCategory = useCategoryLookup();
  const openRows = useOpenRows(month, HOME_CURRENCY);
  const otherBudgets = useRecords('budgets').filter(({ id }) => id !== budget?.id);

  const schema = z.object({
    categoryId: typed.chosen.refine(
      (value) => !otherBudgets.some(({ id }) => id === budgetId(month, value)),
      t('sheet.taken'),
    ),
    limit: typed.positiveMoney,
    isShared: z.boolean(),
  });
  const form = useForm(
    schema,
    {
      categoryId: budget?.categoryId ?? initialCategoryId ?? null,
      limit: budget?.limit ?? '',
      isShared: Boolean(budget?.familyId),
    },
    async (values) => {
      if (await saveBudget(values)) onClose();
    },
  );
  const categoryId = useStore(form.store, ({ values }) => values.categoryId);
  const isShared = useStore(form.store, ({ values }) => values.isShared);
  // A suggestion averages only this user's spending, so it does not apply to a shared budget.
  const suggestion = useSuggestedLimits().limits.find(
    (limit) => !isShared && limit.categoryId === categoryId,
  );

  async function deleteBudget(target: Budget) {
    if (!(await save([remove('budgets', target.id)]))) return;
    onClose();
    // Deleting a budget ends its sharing, so it is restored as a personal one.
    const restoreBudget = () => save([put('budgets', { ...target, familyId: null })]);
    toast(t('removed'), { label: t('common:undo'), onPress: restoreBudget });
  }

  async function openSpending(target: Budget) {
    if (!form.state.isDefaultValue && !(await confirmDiscard())) return;
    onClose();
    openRows(getCategory(target.categoryId).name, {
      categoryIds: [target.categoryId],
      flow: 'spending',
    });
  }

  return (
    <FormSheet
      form={form}
      title={budget ? getCategory(budget.categoryId).name : t('add')}
      onClose={onClose}
      destructive={budget && { label: t('common:delete'), onPress: () => deleteBudget(budget) }}
    >
      {!budget && (
        <form.AppField name="categoryId">
          {(field) => <field.Category label={t('common:fields.category')} kinds={['expense']} />}
        </form.AppField>
      )}
      <form.AppField name="limit">
        {(field) => (
          <field.Money
            label={t('sheet.limit', { month: format.month(month, 'name') })}
            hint={suggestion && t('sheet.average', { amount: format.money(suggestion.average) })}
            autoFocus={initialCategoryId !== undefined}
          />
        )}
      </form.AppField>
      <Row spread wrap>
        {suggestion && (
          <Chip
            label={t('sheet.use', { amount: format.money(suggestion.limit, { whole: true }) })}
            onPress={() => form.setFieldValue('limit', suggestion.limit)}
          />
        )}
        {budget && (
          <Button kind="link" label={t('sheet.seeRows')} onPress={() => openSpending(budget)} />
        )}
      </Row>
      {family &&
        (categoryId === null || isShareableCategory(categoryId) ? (
          <form.AppField name="isShared">
            {(field) => (
              <field.Switch
                label={t('family:budgets.toggle')}
                detail={t('family:budgets.toggleDetail')}
              />
            )}
          </form.AppField>
        ) : (
          <Notice tone="muted">{t('family:budgets.customCategory')}</Notice>
        ))}
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
    </FormSheet>
  );
}
