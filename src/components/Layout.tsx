import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: LayoutProps) {
  return <View {...props} style={[gap && { gap: space[gap] }, fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  spread,
  wrap,
  style,
  ...props
}: LayoutProps & { spread?: boolean; wrap?: boolean }) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
