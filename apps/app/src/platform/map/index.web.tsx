import type { LatLng } from '@fieldday/core';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WIDE } from '@/ui/tokens';
import { MapFooter } from './map-footer';
import { LocationDot } from './mark-face';
import { PinCredit } from './pin-credit';
import type { MapViewProps } from './types';
import { useHostedStyle } from './use-hosted-style';
import { useMarks } from './use-marks';
import { useViewport } from './use-viewport';
import { cssVariables, MAP_CSS } from './web/css';
import { MapUnavailable } from './web/map-unavailable';
import { Anchored, MarkButton } from './web/markers';
import { useEngine } from './web/use-engine';
import { ZoomButtons } from './web/zoom-buttons';

export { cameraAround } from './camera';
export type * from './types';

export function MapView(props: MapViewProps): ReactElement {
  const { ref, scheme, circle, route, userLocation, interactive = true } = props;
  const container = useRef<HTMLDivElement>(null);
  const isWide = useWindowDimensions().width >= WIDE;
  const { camera, viewport, inset, onLayout, settle } = useViewport(props);
  const { url, onStyleError, onTileError } = useHostedStyle(props, camera.center);
  const { engine, isUnavailable } = useEngine(container, viewport !== undefined, {
    camera,
    inset,
    interactive,
    onSettle: settle,
    onPress: (point) => props.onPress?.(point),
    onStyleError,
    onTileError,
  });

  function moveTo(center: LatLng, zoom?: number): void {
    if (engine) engine.moveTo(center, zoom);
    else settle({ center, zoom: zoom ?? camera.zoom });
  }

  const { marks, press } = useMarks(props, camera, moveTo);
  useImperativeHandle(ref, () => ({ moveTo }));
  useEffect(() => engine?.setStyle(url, scheme), [engine, url, scheme]);
  useEffect(() => engine?.setCircle(circle), [engine, circle]);
  useEffect(() => engine?.setRoute(route), [engine, route]);
  useEffect(() => engine?.setInset(inset), [engine, inset]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <style href="map" precedence="default">
        {MAP_CSS}
      </style>
      <div
        className="map"
        style={cssVariables(scheme, inset.bottom)}
        data-testid="map"
        data-center={viewport && `${viewport.center.lat.toFixed(5)},${viewport.center.lng.toFixed(5)}`}
        data-zoom={viewport?.zoom.toFixed(2)}
      >
        <div ref={container} className="map-canvas" />
        {isUnavailable && <MapUnavailable scheme={scheme} inset={inset} />}
        {engine && viewport && (
          <>
            {userLocation && (
              <Anchored engine={engine} point={userLocation} layer={0}>
                <LocationDot />
              </Anchored>
            )}
            {marks.map((mark) => (
              <MarkButton
                key={mark.key}
                engine={engine}
                mark={mark}
                scheme={scheme}
                view={viewport.box}
                interactive={interactive}
                onPress={press}
              />
            ))}
            <MapFooter camera={camera} scheme={scheme} bottom={inset.bottom} isBundled={!url} />
            <PinCredit credit={props.credit} scheme={scheme} inset={inset} />
            {interactive && isWide && <ZoomButtons onZoom={engine.zoomBy} />}
          </>
        )}
      </div>
    </View>
  );
}
