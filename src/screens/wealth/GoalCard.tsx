import type { Goal } from '@alcorte/domain/entities/goal';
import { ratio } from '@alcorte/domain/money';
import { getGoalStatus } from '@alcorte/domain/planning/goals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { ContributionSheet } from './ContributionSheet';
import { GoalSheet } from './GoalSheet';

export function GoalCard({ goal }: { goal: Goal }) {
  const { t } = useTranslation(['wealth', 'common']);
  const format = useFormat();
  const status = getGoalStatus(goal, useToday());
  const [openSheet, setOpenSheet] = useState<'edit' | 'contribute' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const progressText = t('goals.progress', {
    saved: format.money(goal.saved),
    target: format.money(goal.target),
  });

  function describeStatus(): string {
    if (status.state === 'reached') return t('goals.reached');
    const remaining = format.money(status.remaining);
    if (goal.deadline === null) return t('goals.undated', { remaining });
    const deadline = format.day(goal.deadline, 'medium');
    return status.state === 'dated'
      ? t('goals.dated', { monthlyAmount: format.money(status.monthlyAmount), deadline })
      : t('goals.overdue', { remaining, deadline });
  }

  return (
    <Card
      title={goal.name}
      action={{ label: t('common:edit'), onPress: () => setOpenSheet('edit') }}
    >
      <Column gap="sm">
        <Text>{progressText}</Text>
        <ProgressBar
          color="positive"
          progress={ratio(goal.saved, goal.target)}
          label={progressText}
        />
        <Text variant="caption" color={status.state === 'reached' ? 'positive' : 'muted'}>
          {describeStatus()}
        </Text>
      </Column>
      {status.state !== 'reached' && (
        <Button
          kind="secondary"
          icon="piggy-bank-outline"
          label={t('goals.contribute')}
          onPress={() => setOpenSheet('contribute')}
        />
      )}
      {openSheet === 'edit' && <GoalSheet goal={goal} onClose={closeSheet} />}
      {openSheet === 'contribute' && <ContributionSheet goal={goal} onClose={closeSheet} />}
    </Card>
  );
}
