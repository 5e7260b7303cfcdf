import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, shadow, TARGET, themedStyles } from '../../theme';

const MODES = ['signUp', 'signIn'] as const;
export type AuthMode = (typeof MODES)[number];

export function ModeTabs({
  value,
  onChange,
}: {
  value: AuthMode;
  onChange: (mode: AuthMode) => void;
}) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {MODES.map((mode) => (
        <Touchable
          key={mode}
          role="tab"
          aria-selected={mode === value}
          onPress={() => onChange(mode)}
          style={[styles.tab, mode === value && styles.selected]}
        >
          <Text variant="label" color={mode === value ? 'brandText' : 'muted'} centered>
            {t(`${mode}.tab`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.md + 2,
    backgroundColor: colors.mutedTint,
  },
  tab: { flex: 1, minHeight: TARGET, justifyContent: 'center', borderRadius: radius.md },
  selected: { backgroundColor: colors.card, boxShadow: shadow.card },
}));
