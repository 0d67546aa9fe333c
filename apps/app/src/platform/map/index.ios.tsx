import { type LatLng, wrapLng } from '@fieldday/core';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import AppleMap, {
  Circle,
  type LatLng as Coordinate,
  type MapPressEvent,
  Marker,
  Polyline,
  type Region,
} from 'react-native-maps';
import { type Camera, degreesAcross, zoomToSpan } from './camera';
import { LocationDot, layerOf, MarkFace } from './mark-face';
import { PinCredit } from './pin-credit';
import { ROUTE_WIDTH } from './route-line';
import { circleStroke } from './search-circle';
import type { MapViewProps } from './types';
import { useMarks } from './use-marks';
import { useMoveDuration } from './use-move-duration';
import { useViewport } from './use-viewport';

export { cameraAround } from './camera';
export type * from './types';

/** MapKit throws at a region wider than the world. */
const MAX_SPAN = 180;

/** Apple Maps, which has no styles and reports no failure, so `styleUrl` plays no part. */
export function MapView(props: MapViewProps): ReactElement {
  const { ref, scheme, circle, route, userLocation, interactive = true } = props;
  const map = useRef<AppleMap>(null);
  const duration = useMoveDuration();
  const { camera, width, inset, onLayout, settle } = useViewport(props);
  const stroke = circleStroke(scheme);

  function moveTo(center: LatLng, zoom = camera.zoom): void {
    if (map.current) map.current.animateToRegion(toRegion({ center, zoom }, width), duration);
    else settle({ center, zoom });
  }

  function onRest({ latitude, longitude, longitudeDelta }: Region): void {
    if (longitudeDelta > 0)
      settle({ center: { lat: latitude, lng: longitude }, zoom: zoomToSpan(width, longitudeDelta) });
  }

  function onPress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') props.onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  const { marks, press } = useMarks(props, camera, moveTo);
  useImperativeHandle(ref, () => ({ moveTo }));

  return (
    <View testID="map" style={[StyleSheet.absoluteFill, !interactive && styles.picture]} onLayout={onLayout}>
      {width > 0 && (
        <AppleMap
          ref={map}
          style={StyleSheet.absoluteFill}
          initialRegion={toRegion(camera, width)}
          mapPadding={{ ...inset, left: 0, right: 0 }}
          mapType="mutedStandard"
          userInterfaceStyle={scheme}
          rotateEnabled={false}
          pitchEnabled={false}
          showsCompass={false}
          showsScale
          onRegionChangeComplete={onRest}
          onPress={onPress}
        >
          {circle && (
            <Circle
              center={toCoordinate(circle.center)}
              radius={circle.radiusM}
              strokeColor={stroke.color}
              strokeWidth={stroke.width}
              lineDashPattern={stroke.dashes}
            />
          )}
          {route?.lines.map((line) => (
            <Polyline
              key={`${line[0]} ${line.at(-1)}`}
              coordinates={line.map(([lat = 0, lng = 0]) => toCoordinate({ lat, lng: wrapLng(lng) }))}
              strokeColor={route.color}
              strokeWidth={ROUTE_WIDTH}
            />
          ))}
          {userLocation && (
            <Marker coordinate={toCoordinate(userLocation)}>
              <LocationDot />
            </Marker>
          )}
          {marks.map((mark) => (
            <Marker
              key={mark.key}
              coordinate={toCoordinate(mark)}
              centerOffset={mark.offset}
              zIndex={layerOf(mark)}
              onPress={() => press(mark)}
            >
              <View
                accessible
                role="button"
                aria-label={mark.label}
                testID={mark.kind}
                onAccessibilityTap={() => press(mark)}
              >
                <MarkFace mark={mark} scheme={scheme} />
              </View>
            </Marker>
          ))}
        </AppleMap>
      )}
      <PinCredit credit={props.credit} scheme={scheme} inset={inset} />
    </View>
  );
}

function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

/** MapKit shows at least the region, so a flat one lets the width alone set the zoom. */
function toRegion({ center, zoom }: Camera, width: number): Region {
  const longitudeDelta = Math.min(MAX_SPAN, degreesAcross(width, zoom));
  return { ...toCoordinate(center), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
