import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';

interface OverlayProps {
  label: string;
  place: 'flex-end' | 'center';
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over the dimmed app. It uses a portal, since iOS won't show two sibling native modals. */
export function Overlay(props: OverlayProps) {
  return (
    <Portal>
      <Panel {...props} />
    </Portal>
  );
}

function Panel({ label, place, onDismiss, style, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(space.xxl);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }), [drop]);
  useEffect(() => drop.set(withTiming(0, { duration: 160 })), [drop]);

  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { justifyContent: place, paddingTop: insets.top + space.xl }]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, style, rising]}
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  panel: { flexShrink: 1, backgroundColor: colors.card },
}));
