import { useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList that can shrink. It drops a layout event that arrives
 * after its row is gone, on which FlashList throws: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const mountedIndexRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent) {
    if (mountedIndexRef.current === index) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
