import type { RouteTable } from '../../navigation/types';
import { CategoriesScreen } from './CategoriesScreen';

export const categoriesRoutes = {
  Categories: { screen: () => CategoriesScreen, path: 'categories' },
} satisfies RouteTable;
