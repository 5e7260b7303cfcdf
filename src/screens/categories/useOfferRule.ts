import { patch, put } from '@alcorte/domain/changes';
import { categoryRule, type CategoryRule } from '@alcorte/domain/entities/category';
import { findRowsToRecategorize } from '@alcorte/domain/ledger/merchantRows';
import { isGenericMerchantKey, stripMerchantDetail } from '@alcorte/domain/merchant';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useSave } from '../../hooks/useSave';
import { selectAllRows } from '../../store/selectors';
import { useLoadedState } from '../../hooks/useLoadedState';

interface Offer extends Omit<CategoryRule, 'id'> {
  /** The saved row that the user has just changed. */
  exceptId?: string;
  /** The merchant's rows in a review, which the caller changes on a yes. */
  unsavedCount?: number;
}

/** Offers to move a merchant's other rows and remember the choice. True when that was done. */
export function useOfferRule(): (offer: Offer) => Promise<boolean> {
  const { t } = useTranslation('categories');
  const loadedState = useLoadedState();
  const categoryOf = useCategoryLookup();
  const confirm = useConfirm();
  const save = useSave();

  return async ({ merchantKey, merchant: description, categoryId, exceptId, unsavedCount = 0 }) => {
    if (isGenericMerchantKey(merchantKey)) return false;
    const merchant = stripMerchantDetail(description);
    const state = await loadedState();
    const rule = categoryRule({ merchantKey, merchant, categoryId });
    const others = findRowsToRecategorize(
      rule,
      selectAllRows(state),
      state.records.categories,
    ).filter(({ id }) => id !== exceptId);
    const count = others.length + unsavedCount;
    const known = state.records.categoryRules.find(({ id }) => id === rule.id);
    if (count === 0 && known?.categoryId === categoryId) return false;

    const accepted = await confirm({
      title: t('offer.title', { merchant, category: categoryOf(categoryId).name }),
      message: count > 0 ? t('offer.others', { count }) : t('offer.future'),
      confirmLabel: t(count > 0 ? 'offer.changeAll' : 'offer.remember'),
      cancelLabel: t('offer.onlyThis'),
    });
    if (!accepted) return false;
    return save([
      put('categoryRules', rule),
      ...others.map(({ id }) => patch('transactions', id, { categoryId })),
    ]);
  };
}
