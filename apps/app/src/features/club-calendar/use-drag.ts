import { useRef, useState } from 'react';
import { type GestureResponderEvent, Platform, type ViewProps } from 'react-native';

const SLOP = 4;
/** On a phone a drag starts with a hold, so that the grid still scrolls. */
const HOLD_MS = Platform.OS === 'web' ? 0 : 300;
/** A browser follows a drop with a click. */
const CLICK_MS = 100;

export interface Drag<Item> {
  item: Item;
  dx: number;
  dy: number;
}

export interface Dragging<Item> {
  drag: Drag<Item> | undefined;
  /** For the view that holds everything that can be dragged. */
  area: ViewProps;
  /** For a view around one thing. */
  handle(item: Item): ViewProps;
  justDropped(): boolean;
}

export function useDrag<Item>(onDrop: (drag: Drag<Item>) => void): Dragging<Item> {
  const grip = useRef<{ item: Item; x: number; y: number; at: number }>(undefined);
  const droppedAt = useRef(0);
  const [drag, setDrag] = useState<Drag<Item>>();
  const dragAt = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Drag<Item> | undefined =>
    grip.current && { item: grip.current.item, dx: pageX - grip.current.x, dy: pageY - grip.current.y };
  function letGo(): false {
    grip.current = undefined;
    setDrag(undefined);
    return false;
  }
  return {
    drag,
    justDropped: () => Date.now() - droppedAt.current < CLICK_MS,
    handle: (item) => ({
      onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
        grip.current = { item, x: pageX, y: pageY, at: Date.now() };
        return false;
      },
    }),
    area: {
      onStartShouldSetResponderCapture: letGo,
      onMoveShouldSetResponderCapture(event) {
        const moved = dragAt(event);
        if (!grip.current || !moved || Math.hypot(moved.dx, moved.dy) < SLOP) return false;
        return Date.now() - grip.current.at >= HOLD_MS || letGo();
      },
      onResponderTerminationRequest: () => false,
      onResponderMove: (event) => setDrag(dragAt(event)),
      onResponderTerminate: letGo,
      onResponderRelease(event) {
        const dropped = dragAt(event);
        droppedAt.current = Date.now();
        letGo();
        if (dropped) onDrop(dropped);
      },
    },
  };
}
