import { StyleSheet, View } from 'react-native';
import type { Look } from '../constants/looks';
import { useHue } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, hue, size = 40 }: Look & { size?: number }) {
  const { tint } = useHue(hue);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} hue={hue} size={size * 0.52} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
