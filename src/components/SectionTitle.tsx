import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    fontSize: 12,
    textTransform: 'uppercase',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
});
