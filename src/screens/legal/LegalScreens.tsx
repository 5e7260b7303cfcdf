import { TRIAL_DAYS, USAGE_RETENTION_DAYS } from '@alcorte/domain/plans';
import { useTranslation } from 'react-i18next';
import { Card, HeadlineCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { OPERATOR } from './operator';

const REVISION_DATE = '2027-01-08';

export const PrivacyScreen = () => <LegalDocument name="privacy" />;
export const TermsScreen = () => <LegalDocument name="terms" />;

function LegalDocument({ name }: { name: 'privacy' | 'terms' }) {
  const { t } = useTranslation('legal');
  const format = useFormat();
  const sections: Record<string, { title: string; text: string }> = t(`${name}.sections`, {
    returnObjects: true,
    days: TRIAL_DAYS,
    retentionDays: USAGE_RETENTION_DAYS,
  });
  return (
    <Screen title={t(`${name}.title`)}>
      <HeadlineCard>
        <Text variant="title" color="onDark">
          {t(`${name}.summary`)}
        </Text>
        <Text variant="caption" color="onDarkMuted">
          {t('revised', { date: format.day(REVISION_DATE, 'long') })}
        </Text>
      </HeadlineCard>
      {/* The cards are focusable so that a hardware keyboard can scroll the document. */}
      {Object.values(sections).map(({ title, text }) => (
        <Card key={title} title={title} tabIndex={0}>
          {text.split('\n').map((paragraph) => (
            <Text key={paragraph} color="muted" selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <Card title={t('operator.title')}>
        <Text color="muted" selectable>
          {OPERATOR ? t('operator.named', OPERATOR) : t('operator.inStore')}
        </Text>
      </Card>
    </Screen>
  );
}
