import type { Listing } from '@alcorte/domain/ledger/listing';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { MoneyText } from '../../components/MoneyText';
import { Text } from '../../components/Text';
import { useLedgerComplete } from '../../hooks/useLedger';
import { space } from '../../theme';

/** How many rows there are and what they add up to. It waits until every month is loaded. */
export function ListTotal({ listing: { rows, totals } }: { listing: Listing }) {
  const { t } = useTranslation(['transactions', 'common']);
  const complete = useLedgerComplete();
  return (
    <Row accessible spread wrap role="status" style={styles.line}>
      <Text variant="caption" color="muted">
        {complete ? t('count', { count: rows.length }) : t('common:loading')}
      </Text>
      {complete && (
        <Row wrap style={styles.totals}>
          <Text variant="caption" color="muted">
            {t('total')}
          </Text>
          {totals.map((total) => (
            <MoneyText key={total.currency} signed variant="label" {...total} />
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  totals: { flexShrink: 1, rowGap: 0 },
});
