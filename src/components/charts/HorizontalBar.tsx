import { StyleSheet, View } from 'react-native';
import { radius, space, useHue, type Hue } from '../../theme';

interface HorizontalBarProps {
  /** The fraction of the parent's width to fill, from 0 to 1. */
  fraction: number;
  hue: Hue;
  height?: number;
}

export function HorizontalBar({ fraction, hue, height = 12 }: HorizontalBarProps) {
  const { color } = useHue(hue);
  return (
    <View style={[styles.bar, { width: `${fraction * 100}%`, height, backgroundColor: color }]} />
  );
}

const styles = StyleSheet.create({ bar: { minWidth: space.sm, borderRadius: radius.round } });
