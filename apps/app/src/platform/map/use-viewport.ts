import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { type Camera, looksTheSame, type Size, viewportOf } from './camera';
import type { MapViewProps, Viewport } from './types';

interface TrackedViewport {
  /** Where the map last came to rest. */
  camera: Camera;
  /** Undefined until the first layout. */
  viewport: Viewport | undefined;
  width: number;
  /** Keeps its identity while its values stay. */
  inset: { top: number; bottom: number };
  onLayout(event: LayoutChangeEvent): void;
  settle(camera: Camera): void;
}

/** A sheet may cover the whole map, and its list still needs an area to search. */
const MIN_UNCOVERED = 120;

/** Reports the uncovered part of the map whenever it changes, without waiting for anything to be drawn. */
export function useViewport(props: MapViewProps): TrackedViewport {
  const [camera, setCamera] = useState<Camera>({ center: props.initialCenter, zoom: props.initialZoom });
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });

  const room = height ? Math.max(0, height - MIN_UNCOVERED) : Number.POSITIVE_INFINITY;
  const top = Math.min(props.inset?.top ?? 0, room);
  const bottom = Math.min(props.inset?.bottom ?? 0, room - top);
  const inset = useMemo(() => ({ top, bottom }), [top, bottom]);
  const viewport = useMemo(
    () => (width ? viewportOf(camera, { width, height: height - top - bottom }) : undefined),
    [camera, width, height, top, bottom],
  );

  const report = useEffectEvent((current: Viewport) => props.onViewport?.(current));
  useEffect(() => {
    if (viewport) report(viewport);
  }, [viewport]);

  const settle = useCallback(
    (next: Camera) => setCamera((last) => (looksTheSame(last, next) ? last : next)),
    [],
  );

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A tab that is hidden on the web measures nothing.
    if (layout.width && layout.height) setSize({ width: layout.width, height: layout.height });
  }

  return { camera, viewport, width, inset, onLayout, settle };
}
