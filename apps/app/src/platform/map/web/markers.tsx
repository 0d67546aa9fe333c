import { type Box, type LatLng, splitBox } from '@fieldday/core';
import type { Marker } from 'maplibre-gl';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { Scheme } from '@/ui/tokens';
import { layerOf, MarkFace } from '../mark-face';
import type { Mark } from '../marks';
import type { Engine } from './engine';

interface AnchoredProps {
  engine: Engine;
  point: LatLng;
  layer: number;
  offset?: Mark['offset'];
  children: ReactNode;
}

/** MapLibre moves the element on each frame, and React draws only what is in it. */
export function Anchored({
  engine,
  point: { lat, lng },
  layer,
  offset: { x, y } = { x: 0, y: 0 },
  children,
}: AnchoredProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const marker = useRef<Marker>(undefined);
  const attach = useEffectEvent((to: Engine) => to.attach(element, { lat, lng }));

  useEffect(() => {
    const attached = attach(engine);
    marker.current = attached;
    return () => void attached.remove();
  }, [engine]);

  useEffect(() => {
    marker.current?.setLngLat({ lat, lng }).setOffset([x, y]);
    element.style.zIndex = `${layer}`;
  }, [element, lat, lng, x, y, layer]);

  return createPortal(children, element);
}

interface MarkButtonProps {
  engine: Engine;
  mark: Mark;
  scheme: Scheme;
  /** The keyboard skips marks outside it. */
  view: Box;
  interactive: boolean;
  onPress(mark: Mark): void;
}

export function MarkButton({
  engine,
  mark,
  scheme,
  view,
  interactive,
  onPress,
}: MarkButtonProps): ReactElement {
  const isInView = splitBox(view).some(
    ({ west, south, east, north }) =>
      mark.lng >= west && mark.lng <= east && mark.lat >= south && mark.lat <= north,
  );
  return (
    <Anchored engine={engine} point={mark} layer={layerOf(mark)} offset={mark.offset}>
      <button
        type="button"
        className="map-mark"
        data-testid={mark.kind}
        aria-label={mark.label}
        aria-current={mark.kind === 'pin' && mark.selected ? 'true' : undefined}
        tabIndex={isInView ? 0 : -1}
        disabled={!interactive}
        onClick={() => onPress(mark)}
      >
        <MarkFace mark={mark} scheme={scheme} />
      </button>
    </Anchored>
  );
}
