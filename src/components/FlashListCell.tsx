import type { Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const STALE_INDEX_MESSAGE = 'index out of bounds, not enough layouts';

interface FlashListCellProps extends Pick<ViewProps, 'children' | 'onLayout' | 'style'> {
  ref: Ref<View>;
}

/**
 * The `CellRendererComponent` for a FlashList whose data can shrink. FlashList's `onLayout` throws,
 * and so crashes the app, when a layout event arrives for an index that was just removed:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function FlashListCell({ ref, style, onLayout, children }: FlashListCellProps) {
  function handleLayout(event: LayoutChangeEvent) {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!(error instanceof Error) || error.message !== STALE_INDEX_MESSAGE) throw error;
    }
  }

  return (
    <View ref={ref} style={style} onLayout={handleLayout}>
      {children}
    </View>
  );
}
