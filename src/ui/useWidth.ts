import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that gets `onLayout`, which is 0 until its first layout. */
export function useWidth(): {
  width: number;
  onLayout(event: LayoutChangeEvent): void;
} {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(
    ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width),
    [],
  );
  return { width, onLayout };
}
