import { StyleSheet } from 'react-native';
import { gradients, radius, shadow, space } from '../theme';
import { BrandFill, type Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The plus for a Screen's `floating` place. */
export function FloatingButton({ label, onPress }: Action) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <BrandFill />
      <Icon name="plus" size={28} color="onDark" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: gradients.brand[0],
    boxShadow: shadow.floating,
  },
});
