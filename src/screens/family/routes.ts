import type { RouteTable } from '../../navigation/types';
import { FamilyScreen } from './FamilyScreen';

export const familyRoutes = {
  Family: { screen: () => FamilyScreen, path: 'family' },
} satisfies RouteTable;
