import { useDeferredValue, useMemo } from 'react';
import type { Camera } from './camera';
import { groupingFor, type Mark, placeMarks, pressOutcome } from './marks';
import type { MapHandle, MapViewProps } from './types';

const NO_MARKS: Mark[] = [];

export function useMarks(
  { pins, clusters, selectedId, onPinPress, interactive = true }: MapViewProps,
  camera: Camera,
  moveTo: MapHandle['moveTo'],
): { marks: Mark[]; press(mark: Mark): void } {
  const { zoom, turn } = groupingFor(camera);
  const placed = useMemo(
    () => placeMarks({ pins, clusters, selectedId }, { zoom, turn }),
    [pins, clusters, selectedId, zoom, turn],
  );

  function press(mark: Mark): void {
    if (!interactive) return;
    const outcome = pressOutcome(mark, zoom);
    if ('open' in outcome) onPinPress?.(outcome.open);
    else moveTo({ lat: mark.lat, lng: mark.lng }, outcome.zoomTo);
  }

  // Deferred, so that React draws two hundred new marks in slices between the frames of a gesture.
  return { marks: useDeferredValue(placed, NO_MARKS), press };
}
