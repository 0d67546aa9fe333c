import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width once it is laid out. A screen that is covered on the web measures nothing, and keeps its last. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
