import { unshareBudget } from '@alcorte/domain/calls/groups';
import type { FamilyMembership, SharedBudget } from '@alcorte/domain/entities/family';
import { HOME_CURRENCY, ZERO } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useGroupCall } from '../../components/groups/useGroupCall';
import { useMemberName } from '../../components/groups/useMemberName';
import { LabeledValue } from '../../components/LabeledValue';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { useTotals } from '../../hooks/useLedger';
import { useOpenRows } from '../dashboard/useOpenRows';

interface SharedBudgetSheetProps {
  budget: SharedBudget;
  family: FamilyMembership;
  onClose: () => void;
}

/** The read-only view of a budget that another member owns. */
export function SharedBudgetSheet({ budget, family, onClose }: SharedBudgetSheetProps) {
  const { t } = useTranslation('family');
  const { month, categoryId } = budget;
  const format = useFormat();
  const formatName = useMemberName();
  const category = useCategoryLookup()(categoryId);
  const openRows = useOpenRows(month, HOME_CURRENCY);
  const ownTotal = useTotals(month).categories.find((total) => total.categoryId === categoryId);
  const owner = family.members.find(({ userId }) => userId === budget.ownerId);
  const { sendRequest, isPending, errorMessage } = useGroupCall(unshareBudget);

  function openOwnSpending() {
    onClose();
    openRows(category.name, { categoryIds: [categoryId], flow: 'spending' });
  }

  async function stopSharing() {
    if (await sendRequest({ month, categoryId })) onClose();
  }

  return (
    <Sheet title={category.name} onClose={onClose}>
      <LabeledValue label={t('budgets.limit')} value={format.money(budget.limit)} />
      <LabeledValue label={t('budgets.familySpending')} value={format.money(budget.spent)} />
      <LabeledValue
        label={t('budgets.ownSpending')}
        value={format.money(ownTotal?.spent ?? ZERO)}
      />
      {owner && <LabeledValue label={t('budgets.owner')} value={formatName(owner)} />}
      <Button kind="secondary" label={t('budgets.seeOwnRows')} onPress={openOwnSpending} />
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      {family.role === 'owner' && (
        <Button kind="danger" label={t('budgets.unshare')} busy={isPending} onPress={stopSharing} />
      )}
    </Sheet>
  );
}
