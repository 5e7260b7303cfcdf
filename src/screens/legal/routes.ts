import type { RouteTable } from '../../navigation/types';
import { PrivacyScreen, TermsScreen } from './LegalScreens';

export const legalRoutes = {
  Privacy: { screen: () => PrivacyScreen, path: 'privacy' },
  Terms: { screen: () => TermsScreen, path: 'terms' },
} satisfies RouteTable;
