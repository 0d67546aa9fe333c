import { type MapPins, type PinKind, SPORT_NAMES, type Venue, type WishArea } from '@fieldday/core';
import type { ReactElement, ReactNode } from 'react';
import { ClubRow } from '@/features/clubs';
import { EventRow } from '@/features/events';
import { pinAt } from '@/features/places';
import type { MapPin } from '@/platform/map';
import { Avatar } from '@/ui/avatar';
import { Icon, IconTile } from '@/ui/icon';
import { ICON_PATHS } from '@/ui/icons.generated';
import { ListRow, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { Tag } from '@/ui/notice';
import { COLORS } from '@/ui/tokens';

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
  club(id: string): void;
  person(id: string): void;
  demand(area: WishArea): void;
  venue(venue: Venue): void;
}

export const KIND_NAMES: Record<PinKind, string> = {
  events: 'Events',
  clubs: 'Clubs',
  coaches: 'Coaches',
  wishes: 'Wishes',
  venues: 'Venues',
};

const sportsOf = ({ sports }: Pick<Venue, 'sports'>): string =>
  sports.map((sport) => SPORT_NAMES[sport]).join(', ');

function VenueRow({ venue, onPress }: { venue: Venue; onPress(): void }): ReactNode {
  return (
    <ListRow onPress={onPress}>
      <Icon name="stadium" size={28} color="quiet" />
      <RowText title={venue.name} text={sportsOf(venue) || venue.city} />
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
      pin: {
        ...pinAt(event, event.sports[0], event.id, event.title),
        promoted: event.isPro,
        club: event.club,
      },
      startsAt: event.startsAt,
      open,
      row: () => <EventRow event={event} onPress={open} />,
    };
  },
  clubs(club, openers) {
    const open = (): void => openers.club(club.id);
    return {
      pin: { ...pinAt(club, club.sports[0], club.id, club.name), club, color: COLORS.light.board },
      open,
      row: () => <ClubRow club={club} onPress={open} />,
    };
  },
  coaches({ id, person, headline, placeName, ...place }, openers) {
    const open = (): void => openers.person(id);
    return {
      pin: {
        ...pinAt(place, place.sports[0], id, `Coach ${person.displayName}`),
        iconPath: ICON_PATHS.whistle,
        color: COLORS.light.board,
      },
      open,
      row: () => (
        <ListRow onPress={open}>
          <Avatar person={person} size={44} />
          <RowText title={person.displayName} text={`${headline} · ${placeName}`} />
          <Tag tone="good" label="Coach" />
        </ListRow>
      ),
    };
  },
  wishes(area, openers) {
    const open = (): void => openers.demand(area);
    const title = `${counted(area.count, 'person wishes', 'people wish')} for a game`;
    return {
      pin: {
        ...pinAt(area, area.sports[0], area.id, title),
        iconPath: ICON_PATHS['hand-back-right'],
        minor: true,
      },
      open,
      row: () => (
        <ListRow onPress={open}>
          <IconTile name="hand-back-right" size={44} />
          <RowText title={title} text={sportsOf(area)} />
        </ListRow>
      ),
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
