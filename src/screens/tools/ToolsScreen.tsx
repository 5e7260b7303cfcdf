import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';

const TOOLS = [
  { route: 'Afford', key: 'afford', look: { icon: 'cart-check', hue: 'green' } },
  { route: 'Loan', key: 'loan', look: { icon: 'hand-coin-outline', hue: 'blue' } },
  { route: 'Retirement', key: 'retirement', look: { icon: 'beach', hue: 'amber' } },
] as const;

export function ToolsScreen({ navigation }: ScreenProps<'Tools'>) {
  const { t } = useTranslation('tools');
  return (
    <Screen title={t('title')}>
      {TOOLS.map(({ route, key, look }) => (
        <Card list key={route}>
          <ListRow
            title={t(`${key}.title`)}
            detail={t(`${key}.detail`)}
            look={look}
            onPress={() => navigation.navigate(route)}
          />
        </Card>
      ))}
    </Screen>
  );
}
