import type { CoveredMonth } from '@alcorte/domain/imports/coverage';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { radius, space, TARGET, themedStyles } from '../../../theme';

/** One cell per month. A missing month's cell is a button that calls `onUpload`. */
export function CoverageGrid({
  months,
  onUpload,
}: {
  months: CoveredMonth[];
  onUpload: () => void;
}) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {months.map(({ month, covered }) => (
        <View key={month} style={styles.column}>
          <MonthCell month={month} covered={covered} onUpload={onUpload} />
        </View>
      ))}
    </View>
  );
}

function MonthCell({ month, covered, onUpload }: CoveredMonth & { onUpload: () => void }) {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const format = useFormat();
  const label = t(covered ? 'history.monthCovered' : 'history.monthMissing', {
    month: format.month(month),
  });
  const color = covered ? 'positive' : 'brandText';
  const content = (
    <>
      <Icon name={covered ? 'check' : 'plus'} size={16} color={color} />
      <Text variant="small" color={color} centered>
        {format.month(month, 'short')} ’{month.slice(2, 4)}
      </Text>
    </>
  );
  return covered ? (
    <View accessible role="img" aria-label={label} style={[styles.cell, styles.covered]}>
      {content}
    </View>
  ) : (
    <Touchable aria-label={label} onPress={onUpload} style={[styles.cell, styles.missing]}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2, paddingVertical: space.xs },
  column: { width: '25%', padding: 2 },
  cell: {
    flexGrow: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  covered: { backgroundColor: colors.positiveTint },
  missing: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.brand },
}));
