import { suggestCategoryId } from '@alcorte/domain/ledger/categorySuggestion';
import { useAppStore } from '../../store';
import { selectAllRows } from '../../store/selectors';

/** Binds `suggestCategoryId` to the store without subscribing the caller to ledger updates. */
export function useCategorySuggester() {
  const store = useAppStore();
  return (description: string, isCharge: boolean) => {
    const state = store.getState();
    return suggestCategoryId(description, isCharge, {
      ...state.records,
      rows: selectAllRows(state),
    });
  };
}
