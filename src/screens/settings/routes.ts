import type { RouteTable } from '../../navigation/types';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = {
  Settings: { screen: () => SettingsScreen, path: 'settings' },
} satisfies RouteTable;
