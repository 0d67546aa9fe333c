import { type LatLng, wrapLng } from '@fieldday/core';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as MapLibre,
  Marker,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACE } from '@/ui/tokens';
import { useMapStyle } from './android/use-map-style';
import { MAX_ZOOM, toLngLat } from './camera';
import { MapFooter } from './map-footer';
import { LocationDot, MarkFace } from './mark-face';
import { PinCredit } from './pin-credit';
import { ROUTE_LAYOUT, ROUTE_PAINT, routeShape } from './route-line';
import { circleOutline, circlePaint } from './search-circle';
import type { MapViewProps } from './types';
import { useMarks } from './use-marks';
import { useMoveDuration } from './use-move-duration';
import { useViewport } from './use-viewport';

export { cameraAround } from './camera';
export type * from './types';

/** Android's map, drawn by MapLibre Native. */
export function MapView(props: MapViewProps): ReactElement {
  const { ref, scheme, circle, route, userLocation, interactive = true } = props;
  const nativeCamera = useRef<CameraRef>(null);
  const duration = useMoveDuration();
  const { camera, inset, onLayout, settle } = useViewport(props);
  const { mapStyle, isBundled, onStyleError } = useMapStyle(props, camera.center);
  const [start, setStart] = useState({ center: toLngLat(camera.center), zoom: camera.zoom });
  const routeData = useMemo(() => routeShape(route), [route]);
  const [isReady, setReady] = useState(false);

  function moveTo(center: LatLng, zoom = camera.zoom): void {
    if (isReady) {
      nativeCamera.current?.easeTo({ center: toLngLat(center), zoom, duration });
    } else {
      setStart({ center: toLngLat(center), zoom });
      settle({ center, zoom });
    }
  }

  // The native camera takes orders only once there is a style.
  function onStyleLoaded(): void {
    if (!isReady) nativeCamera.current?.jumpTo(start);
    setReady(true);
  }

  const { marks, press } = useMarks(props, camera, moveTo);
  useImperativeHandle(ref, () => ({ moveTo }));

  return (
    <View testID="map" style={[StyleSheet.absoluteFill, !interactive && styles.picture]} onLayout={onLayout}>
      <MapLibre
        mapStyle={mapStyle}
        // A surface view neither scrolls nor fades with the screen around it.
        androidView="texture"
        contentInset={inset}
        touchRotate={false}
        touchPitch={false}
        compass={false}
        logo={false}
        attribution={!isBundled}
        attributionPosition={{ bottom: SPACE.s, right: SPACE.m }}
        tintColor={COLORS[scheme].quiet}
        onDidFinishLoadingStyle={onStyleLoaded}
        onDidFailLoadingMap={onStyleError}
        onRegionDidChange={({ nativeEvent: { center, zoom } }) => {
          if (isReady) settle({ center: toLatLng(center), zoom });
        }}
        onPress={({ nativeEvent }) => props.onPress?.(toLatLng(nativeEvent.lngLat))}
      >
        <Camera ref={nativeCamera} initialViewState={start} maxZoom={MAX_ZOOM} />
        <GeoJSONSource id="search-circle" data={circleOutline(circle)}>
          <Layer id="search-circle" type="line" paint={circlePaint(scheme)} />
        </GeoJSONSource>
        <GeoJSONSource id="route" data={routeData}>
          <Layer id="route" type="line" layout={ROUTE_LAYOUT} paint={ROUTE_PAINT} />
        </GeoJSONSource>
        {userLocation && (
          <Marker lngLat={toLngLat(userLocation)}>
            <LocationDot />
          </Marker>
        )}
        {marks.map((mark) => (
          <Marker
            // Marks stack in the order that they were added, so a pin is added anew when it is selected.
            key={mark.kind === 'pin' && mark.selected ? `selected:${mark.key}` : mark.key}
            lngLat={toLngLat(mark)}
            offset={[mark.offset.x, mark.offset.y]}
            onPress={(event) => {
              event.stopPropagation();
              press(mark);
            }}
          >
            <View
              accessible
              role="button"
              aria-label={mark.label}
              testID={mark.kind}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={() => press(mark)}
            >
              <MarkFace mark={mark} scheme={scheme} />
            </View>
          </Marker>
        ))}
      </MapLibre>
      <MapFooter camera={camera} scheme={scheme} bottom={inset.bottom} isBundled={isBundled} />
      <PinCredit credit={props.credit} scheme={scheme} inset={inset} />
    </View>
  );
}

function toLatLng([lng, lat]: [number, number]): LatLng {
  return { lat, lng: wrapLng(lng) };
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
