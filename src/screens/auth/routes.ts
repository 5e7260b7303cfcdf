import type { RouteTable } from '../../navigation/types';
import { AuthScreen } from './AuthScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

export const authRoutes = {
  Auth: { screen: () => AuthScreen },
  ResetPassword: { screen: () => ResetPasswordScreen },
  ChangePassword: { screen: () => ChangePasswordScreen },
} satisfies RouteTable;
