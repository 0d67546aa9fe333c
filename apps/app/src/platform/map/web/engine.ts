import { Saira_600SemiBold } from '@expo-google-fonts/saira/600SemiBold';
import type { LatLng } from '@fieldday/core';
import { Asset } from 'expo-asset';
import {
  AttributionControl,
  type GeoJSONSource,
  getVersion,
  Map as MapLibre,
  Marker,
  setWorkerUrl,
} from 'maplibre-gl';
import type { Scheme } from '@/ui/tokens';
import { bundledStyle } from '../bundled/style';
import { type Camera, MAX_ZOOM, MOVE_MS, toLngLat } from '../camera';
import { ROUTE_LAYOUT, ROUTE_PAINT, routeShape } from '../route-line';
import { circleOutline, circlePaint } from '../search-circle';
import type { MapViewProps } from '../types';

type Inset = NonNullable<MapViewProps['inset']>;

interface EngineOptions {
  container: HTMLElement;
  camera: Camera;
  inset: Inset;
  interactive: boolean;
  onSettle(camera: Camera): void;
  onPress(point: LatLng): void;
  onStyleError(): void;
  onTileError(): void;
}

export interface Engine {
  /** Null draws the bundled map. */
  setStyle(url: string | null, scheme: Scheme): void;
  setCircle(circle: MapViewProps['circle']): void;
  setRoute(route: MapViewProps['route']): void;
  setInset(inset: Inset): void;
  moveTo(center: LatLng, zoom?: number): void;
  zoomBy(levels: number): void;
  /** Keeps an element centred on a point. */
  attach(element: HTMLElement, point: LatLng): Marker;
  remove(): void;
}

const CIRCLE = 'search-circle';
const ROUTE = 'route';

/** Filled by scripts/map-assets.mjs. */
const folder = new URL(`${process.env.EXPO_BASE_URL ?? ''}/vendor/map/`, location.origin).href;
const font = new URL(Asset.fromModule(Saira_600SemiBold).uri, location.origin).href;

setWorkerUrl(`${folder}maplibre-gl-worker.mjs?v=${getVersion()}`);

/** Everything that touches maplibre-gl, so that it loads on its own. Throws where WebGL is missing. */
export function startEngine(options: EngineOptions): Engine {
  const map = createMap(options);
  let style: { url: string | null; scheme: Scheme; isLoaded: boolean } | undefined;
  let circle: MapViewProps['circle'];
  let route: MapViewProps['route'];
  let padding = options.inset;
  /** Where the move under way will end, so that a second change joins it and does not cut it short. */
  let destination: Partial<Camera> = {};
  let isRedirecting = false;

  // MapLibre itself jumps where the system asks for reduced motion.
  function ease(change: Partial<Camera>): void {
    const { center, zoom = map.getZoom() } = { ...destination, ...change };
    // Stopping counts as the end of a move, but the place where it stops is not worth a search.
    isRedirecting = true;
    map.stop();
    isRedirecting = false;
    map.easeTo({ center: center ?? map.getCenter(), zoom, padding, duration: MOVE_MS });
    destination = map.isMoving() ? { center, zoom } : {};
  }

  map.on('moveend', () => {
    if (isRedirecting) return;
    destination = {};
    const { lat, lng } = map.getCenter();
    options.onSettle({ center: { lat, lng }, zoom: map.getZoom() });
  });
  map.on('click', ({ lngLat, originalEvent }) => {
    const { lat, lng } = lngLat.wrap();
    if (originalEvent.target === map.getCanvas()) options.onPress({ lat, lng });
  });
  map.on('style.load', () => {
    if (!style) return;
    style.isLoaded = true;
    map.addSource(CIRCLE, { type: 'geojson', data: circleOutline(circle) });
    map.addLayer({ id: CIRCLE, type: 'line', source: CIRCLE, paint: circlePaint(style.scheme) });
    map.addSource(ROUTE, { type: 'geojson', data: routeShape(route) });
    map.addLayer({ id: ROUTE, type: 'line', source: ROUTE, layout: ROUTE_LAYOUT, paint: ROUTE_PAINT });
  });
  map.on('error', (event) => {
    if (!style?.url) console.error(event.error);
    else if ('tile' in event) options.onTileError();
    else if (!style.isLoaded || 'sourceId' in event) options.onStyleError();
  });

  return {
    setStyle(url, scheme) {
      style = { url, scheme, isLoaded: false };
      map.setStyle(url ?? bundledStyle(scheme, { folder, font }), { diff: false });
    },
    setCircle(next) {
      circle = next;
      if (style?.isLoaded) void map.getSource<GeoJSONSource>(CIRCLE)?.setData(circleOutline(circle));
    },
    setRoute(next) {
      route = next;
      if (style?.isLoaded) void map.getSource<GeoJSONSource>(ROUTE)?.setData(routeShape(route));
    },
    setInset(inset) {
      if (inset === padding) return;
      padding = inset;
      ease({});
    },
    moveTo: (center, zoom) => ease(zoom === undefined ? { center } : { center, zoom }),
    zoomBy: (levels) =>
      ease({ zoom: Math.max(0, Math.min(MAX_ZOOM, (destination.zoom ?? map.getZoom()) + levels)) }),
    attach: (element, point) => new Marker({ element }).setLngLat(point).addTo(map),
    remove: () => map.remove(),
  };
}

function createMap({ container, camera, inset, interactive }: EngineOptions): MapLibre {
  const map = new MapLibre({
    container,
    interactive,
    center: toLngLat(camera.center),
    zoom: camera.zoom,
    minZoom: 0,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    touchPitch: false,
    attributionControl: false,
    // Split into smaller tiles, the bundled map would lose a city's glow once its centre is out of view.
    zoomLevelsToOverscale: undefined,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setPadding(inset);
  map.addControl(new AttributionControl({ compact: false }));
  return map;
}
