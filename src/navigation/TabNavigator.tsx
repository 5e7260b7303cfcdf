import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { BudgetsScreen } from '../screens/budgets/BudgetsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { TransactionsScreen } from '../screens/transactions/TransactionsScreen';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" getComponent={() => DashboardScreen} />
      <Tab.Screen name="Transactions" getComponent={() => TransactionsScreen} />
      <Tab.Screen name="Budgets" getComponent={() => BudgetsScreen} />
      <Tab.Screen name="Accounts" getComponent={() => AccountsScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
