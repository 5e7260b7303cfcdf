import { StyleSheet, View } from 'react-native';
import { useCategoryLookup } from '../hooks/useCategories';
import { radius, space, useHue } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** `label` replaces the category's name. */
export function CategoryTag({ categoryId, label }: { categoryId: string; label?: string }) {
  const { name, icon, hue } = useCategoryLookup()(categoryId);
  const { color, tint } = useHue(hue);
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      <Icon name={icon} hue={hue} size={14} />
      <Text variant="small" numberOfLines={1} style={[styles.name, { color }]}>
        {label ?? name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
  name: { flexShrink: 1 },
});
