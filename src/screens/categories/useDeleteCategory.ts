import type { Category } from '@alcorte/domain/entities/category';
import {
  buildCategoryDeletionChanges,
  FALLBACK_CATEGORY_IDS,
} from '@alcorte/domain/ledger/customCategories';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useLoadedState } from '../../hooks/useLoadedState';
import { useSave } from '../../hooks/useSave';
import { selectAllRows } from '../../store/selectors';

/** Returns a function that asks for confirmation, deletes a category and calls `onDeleted`. */
export function useDeleteCategory(onDeleted: () => void) {
  const { t } = useTranslation('categories');
  const confirm = useConfirm();
  const save = useSave();
  const getCategory = useCategoryLookup();
  const getLoadedState = useLoadedState();

  return async (category: Category) => {
    const isConfirmed = await confirm({
      title: t('remove.title', { name: category.name }),
      message: t('remove.message', {
        fallback: getCategory(FALLBACK_CATEGORY_IDS[category.kind]).name,
      }),
      confirmLabel: t('remove.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const state = await getLoadedState();
    const references = { ...state.records, rows: selectAllRows(state) };
    if (await save(buildCategoryDeletionChanges(category, references))) onDeleted();
  };
}
