import type { CoveredMonth } from '@alcorte/domain/imports/coverage';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { radius, space, themedStyles } from '../../../theme';

/** One cell per month. A missing month's cell is a button that calls `onUpload`. */
export function CoverageGrid({
  months,
  onUpload,
}: {
  months: CoveredMonth[];
  onUpload: () => void;
}) {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const format = useFormat();
  return (
    <Row wrap gap="xs" style={styles.grid}>
      {months.map(({ month, covered }) => {
        const label = t(covered ? 'history.monthCovered' : 'history.monthMissing', {
          month: format.month(month),
        });
        const color = covered ? 'positive' : 'brandText';
        const content = (
          <>
            <Icon name={covered ? 'check' : 'plus'} size={16} color={color} />
            <Text variant="small" color={color}>
              {format.month(month, 'short')} ’{month.slice(2, 4)}
            </Text>
          </>
        );
        return covered ? (
          <View
            key={month}
            accessible
            role="img"
            aria-label={label}
            style={[styles.cell, styles.covered]}
          >
            {content}
          </View>
        ) : (
          <Touchable
            key={month}
            aria-label={label}
            onPress={onUpload}
            style={[styles.cell, styles.missing]}
          >
            {content}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { paddingVertical: space.sm },
  cell: {
    minWidth: 62,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  covered: { backgroundColor: colors.positiveTint },
  missing: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.brand },
}));
