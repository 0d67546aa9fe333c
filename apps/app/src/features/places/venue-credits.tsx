import { OSM_CREDIT } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';

type Places = { credit?: string | null | undefined }[] | undefined;

/** Names the sources of the imported venues among `places`, as their licences ask. */
export function creditLine(places: Places = []): string | undefined {
  const credits = new Set(places.flatMap(({ credit }) => credit?.split('; ') ?? []));
  if (credits.size === 0) return undefined;
  // A long line is cut, and each venue's sheet has its credit in full.
  const ordered = credits.delete(OSM_CREDIT) ? [OSM_CREDIT, ...credits] : [...credits];
  return `Venues: ${ordered.join('; ')}`;
}

export function VenueCredits({ places }: { places: Places }): ReactNode {
  const line = creditLine(places);
  if (!line) return null;
  return (
    <Text
      variant="small"
      color="quiet"
      numberOfLines={3}
      style={{ paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs }}
    >
      {line}
    </Text>
  );
}
