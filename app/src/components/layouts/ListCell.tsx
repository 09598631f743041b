import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * A FlashList cell that passes a layout event only to its current handler. An earlier handler holds
 * an earlier index, and throws if the list has become shorter (Shopify/flash-list#2291).
 */
export function ListCell({ onLayout, ...props }: ComponentPropsWithRef<typeof View>): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => onLayoutRef.current?.(event)} />;
}
