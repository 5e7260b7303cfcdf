import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { OWN_CATEGORY_LOOKS } from '../../constants/looks';
import { radius, themedStyles } from '../../theme';

export function IconPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (icon: string) => void;
}) {
  const { t } = useTranslation('categories');
  const styles = useStyles();
  return (
    <FieldFrame label={t('icon')}>
      <View role="radiogroup" aria-label={t('icon')} style={styles.grid}>
        {OWN_CATEGORY_LOOKS.map(({ icon, hue }) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.cell, icon === value && styles.selected]}
          >
            <IconTile icon={icon} hue={hue} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '16.66%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.brand },
}));
