import { type MapPins, type PinKind, SPORT_NAMES, type Venue } from '@fieldday/core';
import type { ReactElement, ReactNode } from 'react';
import { EventRow } from '@/features/events';
import { pinAt } from '@/features/places';
import type { MapPin } from '@/platform/map';
import { Icon } from '@/ui/icon';
import { ICON_PATHS } from '@/ui/icons.generated';
import { ListRow, RowText } from '@/ui/list';

/** Anything on the map, in the one shape that the map and its list work with. */
export interface Result {
  id: string;
  kind: PinKind;
  pin: MapPin;
  /** Things with a time are listed by it, ahead of those without. */
  startsAt?: string;
  open(): void;
  row(): ReactElement;
}

export interface Openers {
  event(id: string): void;
  venue(venue: Venue): void;
}

export const KIND_NAMES: Record<PinKind, string> = { events: 'Events', venues: 'Venues' };

const venueSports = ({ sports }: Venue): string => sports.map((sport) => SPORT_NAMES[sport]).join(', ');

function VenueRow({ venue, onPress }: { venue: Venue; onPress(): void }): ReactNode {
  return (
    <ListRow onPress={onPress}>
      <Icon name="stadium" size={28} color="quiet" />
      <RowText title={venue.name} text={venueSports(venue) || venue.city} />
    </ListRow>
  );
}

/** A new kind of pin is one entry here and one in `KIND_NAMES`. */
const LAYERS: {
  [Kind in PinKind]: (item: MapPins[Kind][number], openers: Openers) => Omit<Result, 'id' | 'kind'>;
} = {
  events(event, openers) {
    const open = (): void => openers.event(event.id);
    return {
      pin: pinAt(event, event.sports[0], event.id, event.title),
      startsAt: event.startsAt,
      open,
      row: () => <EventRow event={event} onPress={open} />,
    };
  },
  venues(venue, openers) {
    const open = (): void => openers.venue(venue);
    const pin = { ...pinAt(venue, 'other', venue.id, venue.name), iconPath: ICON_PATHS.stadium, minor: true };
    return { pin, open, row: () => <VenueRow venue={venue} onPress={open} /> };
  },
};

function resultsOfKind<Kind extends PinKind>(
  kind: Kind,
  items: MapPins[Kind][number][],
  openers: Openers,
): Result[] {
  return items.map((item) => ({ id: item.id, kind, ...LAYERS[kind](item, openers) }));
}

export function resultsOf(found: MapPins, openers: Openers): Result[] {
  return (Object.keys(LAYERS) as PinKind[]).flatMap((kind) => resultsOfKind(kind, found[kind], openers));
}
