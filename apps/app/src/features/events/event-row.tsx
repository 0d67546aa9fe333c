import { distanceM, type EventSummary, spotsLabel } from '@fieldday/core';
import type { ReactNode } from 'react';
import { useMyLocation } from '@/data/my-location';
import { Avatar, ClubLogo } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { SportTile } from '@/ui/sports';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';
import { Lamps } from './lamps';

const MINE = {
  host: { label: 'Hosting', tone: 'info' },
  joined: { label: 'Joined', tone: 'good' },
  waitlist: { label: 'Waiting', tone: 'info' },
} as const;

interface Props {
  event: EventSummary;
  selected?: boolean;
  onPress(): void;
}

export function EventRow({ event, selected, onPress }: Props): ReactNode {
  const format = useFormat();
  const location = useMyLocation((state) => state.location);
  const start = format.local(event.startsAt);
  const scheduled = event.status === 'scheduled';
  const mine = event.myStatus && event.myStatus !== 'left' ? MINE[event.myStatus] : undefined;
  const where = [location && format.distance(distanceM(location, event)), event.placeName]
    .filter(Boolean)
    .join(' · ');
  const atPlace = format.atPlace(event.startsAt, event.timeZone);
  const label = [event.title, format.moment(event.startsAt), atPlace, where, spotsLabel(event), mine?.label]
    .filter(Boolean)
    .join(', ');
  return (
    <ListRow onPress={onPress} selected={selected} label={label}>
      <SportTile sport={event.sports[0] ?? 'other'} size={44} />
      <Column fill style={{ gap: 2 }}>
        <Text variant="strong" numberOfLines={2} color={scheduled ? 'text' : 'quiet'}>
          {event.title}
        </Text>
        <Text variant="small" color="quiet" numberOfLines={1}>
          {[atPlace, where].filter(Boolean).join(' · ')}
        </Text>
        <Row wrap style={{ rowGap: 2 }}>
          {event.club ? <ClubLogo club={event.club} size={20} /> : <Avatar person={event.host} size={20} />}
          {scheduled && <Lamps event={event} />}
          <Text variant="small" color={event.status === 'cancelled' ? 'danger' : 'text'}>
            {spotsLabel(event)}
          </Text>
          {event.isPro && <Tag label="Pro" />}
        </Row>
      </Column>
      <Column style={{ alignItems: 'flex-end', alignSelf: 'flex-start' }}>
        <Text variant="label" color="quiet" style={{ letterSpacing: 0.2 }}>
          {format.day(start)}
        </Text>
        <Row gap="xs">
          {event.repeat && <Icon name="repeat" size={14} color="quiet" />}
          <Text variant="heading">{format.clock(start)}</Text>
        </Row>
        {mine && scheduled && <Tag {...mine} />}
      </Column>
    </ListRow>
  );
}
