import type { LatLng, Lines, Sport } from '@fieldday/core';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useMapLook } from '@/features/places';
import { cameraAround, MapView } from '@/platform/map';
import { IconButton } from '@/ui/button';
import { RouteSketch } from '@/ui/charts/route-sketch';
import { Sheet } from '@/ui/sheet';
import { SPORT_LOOKS } from '@/ui/sports';
import { useColors, useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useWidth } from '@/ui/use-width';

interface Props {
  lines: Lines;
  sport: Sport;
  /** Drawn by itself, since it lies on no real map. */
  isVirtual?: boolean;
  /** The place of a chart's cursor. */
  dot?: LatLng | undefined;
}

function Fitted({
  lines,
  sport,
  dot,
  height,
  interactive,
}: Props & { height: number; interactive: boolean }): ReactNode {
  const [width, onLayout] = useWidth();
  const look = useMapLook();
  const route = useMemo(() => ({ lines, color: SPORT_LOOKS[sport][1] }), [lines, sport]);
  const camera = useMemo(() => cameraAround(lines, { width, height }), [lines, width, height]);
  return (
    <View onLayout={onLayout} style={{ flex: 1, overflow: 'hidden' }}>
      {width > 0 && (
        <MapView
          {...look}
          initialCenter={camera.center}
          initialZoom={camera.zoom}
          route={route}
          userLocation={dot}
          interactive={interactive}
        />
      )}
    </View>
  );
}

/** A picture that lets the page scroll, and opens into a map that can be moved. */
export function RouteMap(props: Props): ReactNode {
  const { lines, sport, isVirtual } = props;
  const [open, setOpen] = useState(false);
  const height = useWide() ? 320 : 240;
  const { sunken } = useColors();
  if (lines.length === 0) return null;
  if (isVirtual) {
    return (
      <View style={{ alignItems: 'center', backgroundColor: sunken }}>
        <RouteSketch lines={lines} color={SPORT_LOOKS[sport][1]} size={height} />
      </View>
    );
  }
  return (
    <View style={{ height }}>
      <Fitted {...props} height={height} interactive={false} />
      <View style={{ position: 'absolute', top: SPACE.s, right: SPACE.s }}>
        <IconButton floating icon="arrow-expand" label="Explore the route" onPress={() => setOpen(true)} />
      </View>
      {open && (
        <Sheet tall title="Route" onClose={() => setOpen(false)}>
          <Fitted {...props} height={560} interactive />
        </Sheet>
      )}
    </View>
  );
}
