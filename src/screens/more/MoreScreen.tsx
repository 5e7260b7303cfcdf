import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { ProfileHeader } from './ProfileHeader';

const MENU = [
  {
    section: 'money',
    entries: [
      { route: 'Imports', icon: 'file-document-multiple-outline', hue: 'red' },
      { route: 'Calendar', icon: 'calendar-month-outline', hue: 'blue' },
      { route: 'Recurring', icon: 'autorenew', hue: 'pink' },
      { route: 'Insights', icon: 'lightbulb-on-outline', hue: 'amber' },
      { route: 'Chat', icon: 'chat-processing-outline', hue: 'violet' },
    ],
  },
  {
    section: 'planning',
    entries: [
      { route: 'Wealth', icon: 'chart-line', hue: 'green' },
      { route: 'Tools', icon: 'calculator-variant-outline', hue: 'cyan' },
      { route: 'Taxes', icon: 'receipt-text-check-outline', hue: 'indigo' },
    ],
  },
  {
    section: 'together',
    entries: [
      { route: 'Family', icon: 'account-group-outline', hue: 'plum' },
      { route: 'Challenges', icon: 'trophy-outline', hue: 'amber' },
    ],
  },
  {
    section: 'app',
    entries: [
      { route: 'Categories', icon: 'tag-multiple-outline', hue: 'lime' },
      { route: 'Plans', icon: 'star-four-points-outline', hue: 'amber' },
      { route: 'Settings', icon: 'cog-outline', hue: 'slate' },
    ],
  },
] as const;

export function MoreScreen() {
  const { t } = useTranslation(['more', 'common']);
  const navigation = useNavigation();
  return (
    <Screen title={t('common:tabs.More')}>
      <ProfileHeader />
      {MENU.map(({ section, entries }) => (
        <Fragment key={section}>
          <SectionTitle>{t(`sections.${section}`)}</SectionTitle>
          <Card list>
            {entries.map(({ route, ...look }) => (
              <ListRow
                key={route}
                look={look}
                title={t(`entries.${route}`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
