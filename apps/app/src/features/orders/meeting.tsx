import { contract, type Meeting, type MeetingPlace, type Order } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { FormField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import type { Format } from '@/ui/format';
import { Icon, IconTile } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ListRow, RowText } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Panel } from '@/ui/panels';
import { SportTile } from '@/ui/sports';
import { Loaded } from '@/ui/states';
import { TickRow } from '@/ui/tick-row';
import { useFormat } from '@/ui/use-format';
import { stands } from './labels';
import { orderChanged } from './queries';
import type { SheetProps } from './sheets';

const { orders } = contract;

const whenAndWhere = ({ startsAt, placeName }: MeetingPlace, format: Format): string =>
  `${format.moment(startsAt)} · ${placeName}`;

export const useMeetings = (listingId: string): ReturnType<typeof useRead<typeof orders.meetings>> =>
  useRead(orders.meetings, { params: { id: listingId } }, { staleTime: 0 });

interface ChoiceProps {
  label: string;
  places: MeetingPlace[];
  value: string | null | undefined;
  onChange(eventId: string | null): void;
}

export function MeetingChoice({ label, places, value, onChange }: ChoiceProps): ReactNode {
  const format = useFormat();
  return (
    <Column role="radiogroup" aria-label={label}>
      <TickRow role="radio" title="Agree by message" checked={!value} onChange={() => onChange(null)}>
        <IconTile name="forum-outline" size={36} />
      </TickRow>
      {places.map((place) => (
        <TickRow
          key={place.id}
          role="radio"
          title={place.title}
          text={whenAndWhere(place, format)}
          checked={value === place.id}
          onChange={() => onChange(place.id)}
        >
          <SportTile sport={place.sport} size={36} />
        </TickRow>
      ))}
    </Column>
  );
}

export function MeetingSheet({ order: { id, listingId, meeting }, onClose }: SheetProps): ReactNode {
  const form = useFormOf(orders.meet.body, { eventId: meeting && stands(meeting) ? meeting.id : null });
  const save = async (body: { eventId: string | null }): Promise<unknown> =>
    (body.eventId || meeting) && api(orders.meet, { params: { id }, body }).then(orderChanged);
  return (
    <FormSheet title="Hand over at an event" form={form} action="Save" onClose={onClose} save={save}>
      <Loaded query={useMeetings(listingId ?? '')}>
        {({ items }) => (
          <FormField
            form={form}
            name="eventId"
            label="Where to meet"
            hint={
              items.length > 0
                ? 'You and the seller are both going to these.'
                : 'You and the seller have no event in common in the next two weeks.'
            }
          >
            {(control) => <MeetingChoice {...control} places={items} />}
          </FormField>
        )}
      </Loaded>
    </FormSheet>
  );
}

export function MeetingPanel({
  order: { side, other },
  meeting,
}: {
  order: Order;
  meeting: Meeting;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, title, sport, state } = meeting;
  const name = other?.displayName ?? 'The other side';
  const news = {
    on: '',
    moved: 'This event has moved since it was chosen. Its new time and place are below.',
    cancelled: 'This event is cancelled.',
    over: 'This event is over.',
    you_left: 'You are no longer going to this event.',
    other_left: `${name} is no longer going to this event.`,
    off: 'The handover at this event is off.',
  }[state];
  const why = `${side === 'buyer' ? 'You' : name} chose it because you are both going.`;
  const next =
    side === 'buyer' ? 'Choose another, or agree by message.' : 'Agree on another time by message.';
  return (
    <Panel title="Handover" flush>
      {news !== '' && (
        <Notice
          tone={stands(meeting) ? 'info' : 'danger'}
          text={stands(meeting) ? news : `${news} ${next}`}
        />
      )}
      <ListRow onPress={state === 'off' ? undefined : () => navigation.navigate('Event', { id })}>
        <SportTile sport={sport} size={44} />
        <RowText title={title} text={whenAndWhere(meeting, format) + (stands(meeting) ? `\n${why}` : '')} />
        {state !== 'off' && <Icon name="chevron-right" color="quiet" />}
      </ListRow>
    </Panel>
  );
}
