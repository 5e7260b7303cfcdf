import {
  isSystemCategory,
  kindOfCategory,
  nameOfCategory,
  SYSTEM_CATEGORY_IDS,
} from '@alcorte/domain/categories';
import type { CategoryKind } from '@alcorte/domain/entities/category';
import { useCallback, useMemo } from 'react';
import { CATEGORY_LOOKS, OWN_CATEGORY_LOOKS, type Look } from '../constants/looks';
import { useFormat } from './useFormat';
import { useRecords } from './useLedger';

interface ShownCategory extends Look {
  id: string;
  name: string;
  kind: CategoryKind;
}

export function useCategoryLookup(): (id: string) => ShownCategory {
  const own = useRecords('categories');
  const { language } = useFormat();
  return useCallback(
    (id) => {
      const ownIcon = own.find((category) => category.id === id)?.icon;
      const look = isSystemCategory(id)
        ? CATEGORY_LOOKS[id]
        : OWN_CATEGORY_LOOKS.find(({ icon }) => icon === ownIcon);
      return {
        id,
        name: nameOfCategory(id, own, language),
        kind: kindOfCategory(id, own),
        ...(look ?? CATEGORY_LOOKS.other),
      };
    },
    [own, language],
  );
}

/** The system's categories, then the user's own. */
export function useCategories(): ShownCategory[] {
  const own = useRecords('categories');
  const categoryOf = useCategoryLookup();
  return useMemo(
    () => [...SYSTEM_CATEGORY_IDS, ...own.map(({ id }) => id)].map(categoryOf),
    [own, categoryOf],
  );
}
