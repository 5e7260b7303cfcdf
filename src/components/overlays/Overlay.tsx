import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import { Hideable, useIsHidden } from '../Hideable';
import { Layer, useIsTopmostOverlay } from './OverlayHost';

interface OverlayProps {
  label: string;
  justifyContent: 'flex-end' | 'center';
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over the dimmed app. It uses a portal, since iOS won't show two sibling native modals. */
export function Overlay(props: OverlayProps) {
  // A link or a notification can open another screen while this overlay is mounted.
  const isScreenFocused = useIsFocused();
  const isParentHidden = useIsHidden();

  // Runs before the portal mounts the panel, so the panel's `autoFocus` still applies.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Hideable isHidden={isParentHidden || !isScreenFocused}>
        <Panel {...props} />
      </Hideable>
    </Portal>
  );
}

function Panel({ label, justifyContent, onDismiss, style, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTopmost = useIsTopmostOverlay(useIsHidden());

  const offsetY = useSharedValue(space.xxl);
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: offsetY.get() }] }),
    [offsetY],
  );
  useEffect(() => offsetY.set(withTiming(0, { duration: 160 })), [offsetY]);

  const handleBackPress = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isTopmost) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost]);

  return (
    <Layer
      isCovered={!isTopmost}
      style={[styles.scrim, { justifyContent, paddingTop: insets.top + space.xl }]}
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
        style={[styles.panel, style, slideStyle]}
      >
        {children}
      </Animated.View>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { overflow: 'hidden', backgroundColor: colors.scrim },
  panel: { flexShrink: 1, backgroundColor: colors.card },
}));
