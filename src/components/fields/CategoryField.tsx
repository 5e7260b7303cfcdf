import { CATEGORY_KINDS, type CategoryKind } from '@alcorte/domain/entities/category';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCategories, useCategoryLookup } from '../../hooks/useCategories';
import { radius, space, themedStyles, useIsLargeText } from '../../theme';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface CategoryChoice {
  value: string | null;
  onChange: (categoryId: string) => void;
  /** Which kinds to offer, in order. */
  kinds?: readonly CategoryKind[];
}

export function CategoryGrid({ value, onChange, kinds = CATEGORY_KINDS }: CategoryChoice) {
  const { t } = useTranslation();
  const styles = useStyles();
  const categories = useCategories();
  const isLargeText = useIsLargeText();
  return kinds.map((kind) => (
    <Column key={kind} gap="xs">
      <SectionTitle>{t(`categoryKinds.${kind}`)}</SectionTitle>
      <View role="radiogroup" aria-label={t(`categoryKinds.${kind}`)} style={styles.grid}>
        {categories
          .filter((category) => category.kind === kind)
          .map(({ id, name, icon, hue }) => (
            <Touchable
              key={id}
              role="radio"
              aria-label={name}
              aria-checked={id === value}
              onPress={() => onChange(id)}
              style={[styles.cell, isLargeText && styles.fullRow, id === value && styles.chosen]}
            >
              <IconTile icon={icon} hue={hue} size={36} />
              <Text variant="small" centered={!isLargeText} style={styles.name}>
                {name}
              </Text>
            </Touchable>
          ))}
      </View>
    </Column>
  ));
}

interface CategoryFieldProps extends FieldProps, CategoryChoice {
  /** When set, the picker ends with a "New category" button that calls it. */
  onCreate?: () => void;
}

export function CategoryField({ value, onChange, kinds, onCreate, ...field }: CategoryFieldProps) {
  const { t } = useTranslation('categories');
  const getCategory = useCategoryLookup();
  const selectedCategory = value ? getCategory(value) : undefined;
  return (
    <PickerField {...field} shown={selectedCategory?.name} look={selectedCategory}>
      {(closePicker) => (
        <>
          <CategoryGrid
            value={value}
            kinds={kinds}
            onChange={(categoryId) => {
              onChange(categoryId);
              closePicker();
            }}
          />
          {onCreate && (
            <Button
              kind="secondary"
              icon="plus"
              label={t('add')}
              onPress={() => {
                closePicker();
                onCreate();
              }}
            />
          )}
        </>
      )}
    </PickerField>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '33.33%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  fullRow: { width: '100%', flexDirection: 'row', gap: space.md, paddingHorizontal: space.sm },
  name: { flexShrink: 1 },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brandWash },
}));
