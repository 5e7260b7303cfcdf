import { groupBy } from '@alcorte/domain/lists';
import type { RecurringCharge } from '@alcorte/domain/recurring/charges';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState, LoadingState } from '../../components/States';
import { space, themedStyles } from '../../theme';
import { ChargeRow } from './ChargeRow';
import { ChargeSheet } from './ChargeSheet';
import { CostSummary } from './CostSummary';
import { useRecurringCharges } from './useRecurringCharges';
import { useSetChargeStatus } from './useSetChargeStatus';

const LIST_SECTIONS = ['confirmed', 'lapsed', 'dismissed'] as const;

const getSection = ({ status, lapsed }: RecurringCharge) =>
  lapsed && status !== 'dismissed' ? 'lapsed' : status;

export function RecurringScreen() {
  const { t } = useTranslation(['recurring', 'common']);
  const navigation = useNavigation();
  const charges = useRecurringCharges();
  return (
    <Screen title={t('title')}>
      {charges === null ? <LoadingState /> : <ChargeSections charges={charges} />}
      {charges?.length === 0 && (
        <EmptyState
          icon="autorenew"
          hue="pink"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('common:uploadStatement'),
            onPress: () => navigation.navigate('Upload'),
          }}
        />
      )}
    </Screen>
  );
}

function ChargeSections({ charges }: { charges: readonly RecurringCharge[] }) {
  const { t } = useTranslation('recurring');
  const styles = useStyles();
  const setChargeStatus = useSetChargeStatus();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedCharge = charges.find(({ id }) => id === selectedId);
  const sections = groupBy(charges, getSection);

  const renderRow = (charge: RecurringCharge) => (
    <ChargeRow key={charge.id} charge={charge} onPress={() => setSelectedId(charge.id)} />
  );

  return (
    <>
      <CostSummary charges={charges} />
      {sections.has('suggested') && <SectionTitle>{t('sections.suggested')}</SectionTitle>}
      {sections.get('suggested')?.map((charge) => (
        <Card key={charge.id} list role="group" aria-label={charge.name}>
          {renderRow(charge)}
          <Row wrap style={styles.actions}>
            <Button
              fill
              kind="link"
              icon="close"
              label={t('dismiss')}
              onPress={() => setChargeStatus(charge, 'dismissed')}
            />
            <Button
              fill
              kind="link"
              icon="check"
              label={t('confirm')}
              onPress={() => setChargeStatus(charge, 'confirmed')}
            />
          </Row>
        </Card>
      ))}
      {LIST_SECTIONS.filter((section) => sections.has(section)).map((section) => (
        <Fragment key={section}>
          <SectionTitle>{t(`sections.${section}`)}</SectionTitle>
          <Card list role="group" aria-label={t(`sections.${section}`)}>
            {sections.get(section)?.map(renderRow)}
          </Card>
        </Fragment>
      ))}
      {selectedCharge && (
        <ChargeSheet charge={selectedCharge} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: {
    marginTop: space.xs,
    marginBottom: -space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
