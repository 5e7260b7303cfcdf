import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: LayoutProps) {
  // Longhand properties, so that `style` can override one axis.
  const gapStyle = gap && { rowGap: space[gap], columnGap: space[gap] };
  return <View {...props} style={[gapStyle, fill && styles.fill, style]} />;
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
