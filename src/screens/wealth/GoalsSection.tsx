import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState } from '../../components/States';
import { useRecords } from '../../hooks/useLedger';
import { GoalCard } from './GoalCard';
import { GoalSheet } from './GoalSheet';

export function GoalsSection() {
  const { t } = useTranslation('wealth');
  const goals = [...useRecords('goals')].sort((a, b) => a.createdAt - b.createdAt);
  const [isAdding, setAdding] = useState(false);
  const addAction = { label: t('goals.add'), onPress: () => setAdding(true) };

  return (
    <>
      <SectionTitle>{t('goals.title')}</SectionTitle>
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      {goals.length > 0 ? (
        <Button icon="plus" {...addAction} />
      ) : (
        <Card list>
          <EmptyState
            icon="flag-checkered"
            hue="green"
            title={t('goals.emptyTitle')}
            message={t('goals.emptyMessage')}
            action={addAction}
          />
        </Card>
      )}
      {isAdding && <GoalSheet onClose={() => setAdding(false)} />}
    </>
  );
}
