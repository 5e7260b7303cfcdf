import type { ChallengeMembership } from '@alcorte/domain/entities/challenge';
import { compare } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { useMemberName } from '../../components/groups/useMemberName';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SavingsProgress } from './SavingsProgress';

export function ParticipantList({ challenge }: { challenge: ChallengeMembership }) {
  const { t } = useTranslation('challenges');
  const formatName = useMemberName();
  const { participants, targetPerPerson } = challenge;
  const ranking = [...participants].sort((a, b) => compare(b.saved, a.saved));
  return (
    <Card title={t('participants', { count: participants.length })}>
      {ranking.map((participant) => (
        <Row key={participant.userId} gap="md">
          {compare(participant.saved, targetPerPerson) >= 0 ? (
            <IconTile icon="trophy" hue="green" />
          ) : (
            <IconTile icon="account-outline" hue="blue" />
          )}
          <Column fill gap="xs">
            <Text variant="strong" numberOfLines={2}>
              {formatName(participant)}
            </Text>
            <SavingsProgress saved={participant.saved} target={targetPerPerson} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
