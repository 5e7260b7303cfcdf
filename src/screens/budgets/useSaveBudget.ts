import { newBudget } from '@alcorte/domain/budgets/planning';
import { isShareableCategory, shareBudget, unshareBudget } from '@alcorte/domain/calls/groups';
import { patchChanged } from '@alcorte/domain/changes';
import type { Month } from '@alcorte/domain/day';
import type { Budget } from '@alcorte/domain/entities/budget';
import { useGroupCall } from '../../components/groups/useGroupCall';
import { useSave } from '../../hooks/useSave';
import { useActiveFamily } from '../family/useFamily';
import { useAddBudgets } from './useAddBudgets';

type BudgetFormValues = Pick<Budget, 'categoryId' | 'limit'> & { isShared: boolean };

/** Saves the form of `budget`, or of a new budget in `month`. Only a change of sharing needs the server. */
export function useSaveBudget(month: Month, budget: Budget | undefined) {
  const save = useSave();
  const addBudgets = useAddBudgets();
  const family = useActiveFamily();
  const shareCall = useGroupCall(shareBudget);
  const unshareCall = useGroupCall(unshareBudget);

  /** Resolves to false on failure. */
  async function saveBudget({ categoryId, limit, isShared }: BudgetFormValues): Promise<boolean> {
    let familyId = budget?.familyId ?? null;
    if (family && !familyId && isShared && isShareableCategory(categoryId)) {
      if (!(await shareCall.sendRequest({ month, categoryId, limit }))) return false;
      familyId = family.id;
    } else if (family && familyId && !isShared) {
      if (!(await unshareCall.sendRequest({ month, categoryId }))) return false;
      familyId = null;
    }
    return budget
      ? save(patchChanged('budgets', budget, { limit, familyId }))
      : addBudgets([{ ...newBudget(month, categoryId, limit), familyId }]);
  }

  return { saveBudget, errorMessage: shareCall.errorMessage ?? unshareCall.errorMessage };
}
