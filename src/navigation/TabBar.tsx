import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useKeyboardVisible } from '../hooks/useKeyboardVisible';
import { space, TARGET, themedStyles } from '../theme';
import type { TabRoutes } from './types';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home-variant',
  Transactions: 'format-list-bulleted',
  Budgets: 'chart-donut',
  Accounts: 'credit-card-outline',
  More: 'dots-horizontal',
};

/** Tabs are as wide as their labels need, since equal ones would cut "Movimientos" on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardVisible();
  if (isKeyboardVisible) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const color = selected ? 'brand' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={ICONS[name]} size={24} color={color} />
            <Text variant="small" color={color} maxFontSizeMultiplier={1.15} style={styles.label}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, minWidth: TARGET, alignItems: 'center', paddingVertical: space.sm },
  label: { fontSize: 11 },
}));
