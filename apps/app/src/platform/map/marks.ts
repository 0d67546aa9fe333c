import { type Cluster, type LatLng, wrapLng } from '@fieldday/core';
import Supercluster, { type PointFeature } from 'supercluster';
import { type Camera, MAX_ZOOM, pointsBetween } from './camera';
import type { MapPin } from './types';

interface Placed extends LatLng {
  /** The same from one set of results to the next, so that its view is reused. */
  key: string;
  label: string;
  /** The pins that it stands for. The server's clusters add none. */
  ids: string[];
  /** From its spot to the middle of its box, in points. */
  offset: { x: number; y: number };
}

/** What is drawn at one spot. */
export type Mark =
  | (Placed & { kind: 'pin'; pin: MapPin; selected: boolean })
  | (Placed & {
      kind: 'cluster';
      count: number;
      splitsAtZoom: number /** One of its pins, when all are of one club. */;
      ofClub: MapPin | undefined;
    });

export interface Results {
  pins?: MapPin[];
  clusters?: Cluster[];
  selectedId?: string;
}

/** How a view groups results. It changes in steps, so that most moves regroup nothing. */
export interface Grouping {
  zoom: number;
  /** Supercluster never merges across 180°, so the world is turned to keep that line out of view. */
  turn: 0 | 180;
}

type Member = { key: string; count: number; pin?: MapPin };

/** Every mark stands in a box of this height, whatever it shows. */
export const MARK_HEIGHT = 48;

/** Marks nearer than this many points would overlap. */
const SPACING = 44;
const HIDDEN_WITHIN = 26;
const ZOOM_STEPS = 4;
/** The server groups by cells, which part after about this many zoom levels. */
const SERVER_CLUSTER_DEPTH = 2;

export function groupingFor({ center, zoom }: Camera): Grouping {
  return {
    zoom: Math.floor(Math.max(0, Math.min(zoom, MAX_ZOOM)) * ZOOM_STEPS + 0.01) / ZOOM_STEPS,
    turn: Math.abs(wrapLng(center.lng)) > 90 ? 180 : 0,
  };
}

/** The selected pin comes last, to be drawn on top. */
export function placeMarks(
  { pins = [], clusters = [], selectedId }: Results,
  { zoom, turn }: Grouping,
): Mark[] {
  const level = Math.floor(zoom);
  const point = ({ lat, lng }: LatLng, properties: Member): PointFeature<Member> => ({
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: [wrapLng(lng + turn), lat] },
  });
  // Supercluster knows whole levels only; a smaller radius stands for the rest of the zoom.
  const index = new Supercluster<Member>({
    radius: SPACING / 2 ** (zoom - level),
    minZoom: level,
    maxZoom: MAX_ZOOM,
  });
  index.load([
    ...clusters.map((cluster) =>
      point(cluster, { key: `${cluster.lat},${cluster.lng}`, count: cluster.count }),
    ),
    ...pins.filter(({ id }) => id !== selectedId).map((pin) => point(pin, { key: pin.id, count: 1, pin })),
  ]);

  const marks = index.getClusters([-180, -90, 180, 90], level).map(({ properties, geometry }): Mark => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const position = { lat, lng: wrapLng(lng - turn) };
    if (!('cluster_id' in properties)) {
      return properties.pin
        ? pinMark(properties.pin, false)
        : clusterMark([properties], position, zoom + SERVER_CLUSTER_DEPTH);
    }
    const members = index
      .getLeaves(properties.cluster_id, Number.POSITIVE_INFINITY)
      .map((leaf) => leaf.properties);
    const splitsAtZoom = index.getClusterExpansionZoom(properties.cluster_id) + zoom - level;
    const hasUnloaded = members.some(({ pin }) => !pin);
    return clusterMark(
      members,
      position,
      hasUnloaded ? Math.min(splitsAtZoom, zoom + SERVER_CLUSTER_DEPTH) : splitsAtZoom,
    );
  });
  // A steady order, because an element that React moves loses the keyboard's focus.
  marks.sort((a, b) => (a.key < b.key ? -1 : 1));
  const selectedPin = pins.find(({ id }) => id === selectedId);
  if (!selectedPin) return marks;
  const selected = pinMark(selectedPin, true);
  return [...marks.map((mark) => stepAside(mark, selected, zoom)), selected];
}

/** The selected pin joins no cluster, so whatever it would hide moves beside it. */
function stepAside(mark: Mark, selected: Mark, zoom: number): Mark {
  const { x, y } = pointsBetween(selected, mark, zoom);
  const isHidden =
    Math.abs(x) < HIDDEN_WITHIN && Math.abs(y + mark.offset.y - selected.offset.y) < HIDDEN_WITHIN;
  return isHidden ? { ...mark, offset: { x: (x < 0 ? -SPACING : SPACING) - x, y: mark.offset.y } } : mark;
}

function pinMark(pin: MapPin, selected: boolean): Mark {
  const { id, label, lat, lng } = pin;
  const hasPointer = selected || !pin.minor;
  const offset = { x: 0, y: hasPointer ? -MARK_HEIGHT / 2 : 0 };
  return { kind: 'pin', key: id, label, lat, lng, offset, ids: [id], pin, selected };
}

function clusterMark(members: Member[], position: LatLng, splitsAtZoom: number): Mark {
  const count = members.reduce((sum, member) => sum + member.count, 0);
  const club = members[0]?.pin?.club;
  return {
    kind: 'cluster',
    ofClub: club && members.every(({ pin }) => pin?.club?.id === club.id) ? members[0]?.pin : undefined,
    key: `cluster:${members.map(({ key }) => key).sort()[0]}`,
    label: count === 1 ? '1 result here' : `${count} results here`,
    ...position,
    offset: { x: 0, y: 0 },
    ids: members.flatMap(({ pin }) => (pin ? [pin.id] : [])),
    count,
    splitsAtZoom,
  };
}

/** A press zooms in while that can pull a cluster apart, and otherwise opens what is there. */
export function pressOutcome(mark: Mark, zoom: number): { open: string[] } | { zoomTo: number } {
  if (mark.kind === 'pin') return { open: mark.ids };
  const isComplete = mark.ids.length === mark.count;
  const sharesSpot = zoom >= MAX_ZOOM || (isComplete && mark.splitsAtZoom >= MAX_ZOOM + 1);
  if (sharesSpot && mark.ids.length > 0) return { open: mark.ids };
  return { zoomTo: Math.min(MAX_ZOOM, Math.max(mark.splitsAtZoom, zoom + 1)) };
}

/** At most four characters, rounded down. */
export function shortCount(count: number): string {
  if (count < 1000) return `${count}`;
  const [value, unit] = count < 1_000_000 ? [count / 1000, 'k'] : [count / 1_000_000, 'M'];
  return `${value < 10 ? Math.floor(value * 10) / 10 : Math.floor(value)}${unit}`;
}
