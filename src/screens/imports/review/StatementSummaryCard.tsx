import { getReadingPeriod } from '@alcorte/domain/imports/period';
import type { Verdict } from '@alcorte/domain/imports/reviewSummary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { MoneyText } from '../../../components/MoneyText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { fonts, radius, space, TARGET, useColors } from '../../../theme';
import { formatAccountLabel } from '../formatAccountLabel';
import type { ReviewState } from './useReview';

const VERDICT_STYLES: Record<Verdict['check'], { tone: Tone; icon: IconName }> = {
  matches: { tone: 'positive', icon: 'check-decagram' },
  differs: { tone: 'danger', icon: 'alert-circle' },
  unchecked: { tone: 'muted', icon: 'help-circle' },
  edited: { tone: 'info', icon: 'pencil' },
};

export function StatementSummaryCard({
  state,
  onChangeAccount,
}: {
  state: ReviewState;
  onChangeAccount: () => void;
}) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const colors = useColors();
  const { account, verdict, part } = state;
  const { currency, dueDate, closingBalance } = part.reading;
  const { tone, icon } = VERDICT_STYLES[verdict.check];

  return (
    <Card style={styles.card}>
      <Row wrap spread style={styles.header}>
        <Touchable
          accessibilityHint={t('account.change')}
          onPress={onChangeAccount}
          style={styles.account}
        >
          <Row style={styles.accountTitle}>
            <Text variant="strong" numberOfLines={2} style={styles.accountName}>
              {formatAccountLabel(account)}
            </Text>
            <Icon name="menu-down" size={18} color="muted" />
          </Row>
          <Text variant="caption" color="muted">
            {format.range(getReadingPeriod(part.reading))}
          </Text>
        </Touchable>
        <Row
          role="status"
          gap="xs"
          style={[styles.verdict, { backgroundColor: colors[`${tone}Tint`] }]}
        >
          <Icon name={icon} size={15} color={tone} />
          <Text variant="small" color={tone} style={styles.verdictText}>
            {t(`verdict.${verdict.check}`)}
          </Text>
        </Row>
      </Row>
      <Row wrap>
        <Figure label={t('summary.charges')}>
          <MoneyText amount={verdict.charges} currency={currency} />
        </Figure>
        <Figure label={t('summary.credits')}>
          <MoneyText amount={verdict.credits} currency={currency} color="positive" />
        </Figure>
        {dueDate && (
          <Figure label={t('summary.dueDate')}>
            <Text variant="strong">{format.day(dueDate)}</Text>
          </Figure>
        )}
        {!dueDate && closingBalance && (
          <Figure label={t('summary.closingBalance')}>
            <MoneyText amount={closingBalance} currency={currency} />
          </Figure>
        )}
      </Row>
    </Card>
  );
}

function Figure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column accessible style={styles.figure}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md, gap: space.sm },
  header: { gap: space.xs },
  account: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 176,
    minHeight: TARGET,
    justifyContent: 'center',
  },
  accountTitle: { gap: 0 },
  accountName: { flexShrink: 1 },
  verdict: { paddingHorizontal: space.sm, paddingVertical: 6, borderRadius: radius.sm },
  verdictText: { fontFamily: fonts.semibold },
  figure: { flexGrow: 1 },
});
