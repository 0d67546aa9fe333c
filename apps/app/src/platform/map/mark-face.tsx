import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ClubLogo, initialsOf } from '@/ui/avatar';
import { Badge } from '@/ui/button';
import { COLORS, FLOATING, FONTS, RADIUS, type Scheme, TARGET } from '@/ui/tokens';
import { MARK_HEIGHT, type Mark, shortCount } from './marks';

const PIN_SIDES = { minor: 22, usual: 32, promoted: 38, selected: 40 } as const;
const POINTER = 6;
const EDGE = 1.5;
const LOGO_MARGIN = 2.5;
const LOCATION_BLUE = '#1F6FEB';

export function layerOf(mark: Mark): number {
  if (mark.kind === 'cluster') return 3;
  if (mark.selected) return 4;
  return mark.pin.minor ? 1 : 2;
}

export function MarkFace({ mark, scheme }: { mark: Mark; scheme: Scheme }): ReactElement {
  // A club's sessions are mostly at its own ground, where they would otherwise hide its logo.
  if (mark.kind === 'cluster' && mark.ofClub?.club)
    return (
      <View style={styles.target}>
        <View style={styles.framed}>
          <ClubLogo club={mark.ofClub.club} size={PIN_SIDES.usual} />
        </View>
        <Badge count={mark.count} />
      </View>
    );
  if (mark.kind === 'cluster') return <ClusterTile count={mark.count} scheme={scheme} />;
  const size = mark.selected
    ? 'selected'
    : mark.pin.minor
      ? 'minor'
      : mark.pin.promoted
        ? 'promoted'
        : 'usual';
  const { iconPath, color, club } = mark.pin;
  return <Pin iconPath={iconPath} color={color} size={size} clubName={club?.name} logoUrl={club?.logoUrl} />;
}

interface PinProps {
  iconPath: string;
  color: string;
  size: keyof typeof PIN_SIDES;
  clubName: string | undefined;
  logoUrl: string | null | undefined;
}

const Pin = memo(function Pin({ iconPath, color, size, clubName, logoUrl }: PinProps): ReactElement {
  const { amber, onAmber, onSport, board } = COLORS.light;
  const [fill, ink] = size === 'selected' ? [amber, onAmber] : [color, onSport];
  const side = PIN_SIDES[size];
  const pointer = size === 'minor' ? 0 : POINTER;
  const width = TARGET;
  const left = (width - side) / 2;
  const top = pointer ? MARK_HEIGHT - side - pointer - 1 : (MARK_HEIGHT - side) / 2;
  const outline = pinOutline(left, top, side, pointer);
  const icon = side * 0.66;
  const margin = (side - icon) / 2;
  const frame = (
    <Svg width={width} height={MARK_HEIGHT}>
      <Path d={outline} fill={board} stroke={board} strokeWidth={4} strokeLinejoin="round" opacity={0.16} />
      <Path
        d={outline}
        fill={fill}
        stroke={size === 'promoted' ? amber : ink}
        strokeWidth={size === 'promoted' ? 2 * EDGE : EDGE}
        strokeLinejoin="round"
      />
      {!clubName && (
        <Path
          d={iconPath}
          fill={ink}
          transform={`translate(${left + margin} ${top + margin}) scale(${icon / 24})`}
        />
      )}
    </Svg>
  );
  if (!clubName) return frame;
  const inside = {
    left: left + LOGO_MARGIN,
    top: top + LOGO_MARGIN,
    width: side - 2 * LOGO_MARGIN,
    height: side - 2 * LOGO_MARGIN,
  };
  return (
    <View>
      {frame}
      <View style={[styles.logo, inside]}>
        <Text allowFontScaling={false} style={[styles.initials, { color: ink }]}>
          {initialsOf(clubName)}
        </Text>
        {logoUrl && (
          <Image source={logoUrl} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
        )}
      </View>
    </View>
  );
});

/** Clockwise from the top left corner. */
function pinOutline(left: number, top: number, side: number, pointer: number): string {
  const edge = side - 2 * RADIUS;
  const shoulder = edge / 2 - pointer;
  const corner = (x: number, y: number): string => `a${RADIUS} ${RADIUS} 0 0 1 ${x * RADIUS} ${y * RADIUS}`;
  return [
    `M${left + RADIUS} ${top}h${edge}${corner(1, 1)}v${edge}${corner(-1, 1)}`,
    `h${-shoulder}l${-pointer} ${pointer}l${-pointer} ${-pointer}h${-shoulder}`,
    `${corner(-1, -1)}v${-edge}${corner(1, -1)}z`,
  ].join('');
}

const ClusterTile = memo(function ClusterTile({
  count,
  scheme,
}: {
  count: number;
  scheme: Scheme;
}): ReactElement {
  const colors = COLORS[scheme];
  const borderColor = scheme === 'dark' ? colors.edge : colors.surface;
  return (
    <View style={styles.target}>
      <View style={[styles.tile, { backgroundColor: colors.board, borderColor }]}>
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.figures, { color: colors.amber }]}>
          {shortCount(count)}
        </Text>
      </View>
    </View>
  );
});

export function LocationDot(): ReactElement {
  return (
    <View accessible role="img" aria-label="Your location" style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, height: MARK_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  tile: {
    ...FLOATING,
    minWidth: 33,
    height: 33,
    paddingHorizontal: 6,
    borderRadius: RADIUS,
    borderWidth: EDGE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  figures: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, fontVariant: ['tabular-nums'] },
  logo: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 1,
    overflow: 'hidden',
  },
  framed: { ...FLOATING, borderWidth: EDGE, borderRadius: RADIUS, borderColor: COLORS.light.surface },
  initials: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  halo: { padding: 8, borderRadius: 16, backgroundColor: `${LOCATION_BLUE}33` },
  dot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2.5,
    borderColor: COLORS.light.surface,
    backgroundColor: LOCATION_BLUE,
  },
});
