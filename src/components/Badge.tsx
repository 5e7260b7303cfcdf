import { StyleSheet, View } from 'react-native';
import { fonts, radius, space, useColors } from '../theme';
import { Text } from './Text';

export type Tone = 'brand' | 'positive' | 'danger' | 'info' | 'muted';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
      <Text variant="small" color="card" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 1, borderRadius: radius.sm },
  label: { fontFamily: fonts.semibold, fontSize: 11 },
});
