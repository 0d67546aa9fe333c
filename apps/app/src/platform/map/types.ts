import type { Box, ClubBadge, Cluster, LatLng, Lines } from '@fieldday/core';
import type { Ref } from 'react';

/** A pin of any kind: the map draws it and knows nothing of what it stands for. */
export interface MapPin extends LatLng {
  /** Unique among all kinds. */
  id: string;
  /** What a screen reader says. */
  label: string;
  /** An SVG path on a 24 × 24 grid, drawn in white. */
  iconPath: string;
  color: string;
  /** Smaller, and without a pointer: for an optional layer. */
  minor?: boolean;
  /** Larger, with an amber edge. */
  promoted?: boolean;
  /** Shown in place of the icon: its logo, or else its initials. */
  club?: ClubBadge | null;
}

export interface Viewport {
  center: LatLng;
  /** Within ±180, so `west` exceeds `east` across the meridian. */
  box: Box;
  /** As MapLibre counts: the world is 512 × 2^zoom points wide. */
  zoom: number;
}

export interface MapHandle {
  moveTo(center: LatLng, zoom?: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCenter: LatLng;
  initialZoom: number;
  scheme: 'light' | 'dark';
  /** Null draws the bundled map, as does a style whose tiles fail. */
  styleUrl: string | null;
  pins?: MapPin[];
  /** Results that the server grouped; they merge with pins that overlap on screen. */
  clusters?: Cluster[];
  /** The pins' source, where its licence asks to be named. */
  credit?: string | undefined;
  selectedId?: string;
  /** Outlines the area that is being searched. */
  circle?: { center: LatLng; radiusM: number };
  /** A route, drawn in its colour. */
  route?: { lines: Lines; color: string } | undefined;
  userLocation?: LatLng;
  /** Points covered by overlays. The centre, the scale and the credit stay in the rest. */
  inset?: { top: number; bottom: number };
  /** False makes it a picture that ignores gestures. */
  interactive?: boolean;
  /** After the first layout and after each move. */
  onViewport?(viewport: Viewport): void;
  /** One pin, or several that share a spot which zooming cannot pull apart. */
  onPinPress?(ids: string[]): void;
  onPress?(point: LatLng): void;
}
