import { contract, type EventDetail } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { allowNotifications } from '@/data/push';
import { reportItem } from '@/features/moderation';
import { addToCalendar } from '@/platform/calendar';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { MenuRow } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Footer } from '@/ui/screen';
import { useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { apply, organises } from './queries';
import { ShareSheet } from './share-sheet';

const { events } = contract;

interface Props {
  event: EventDetail;
}

export function MyStatus({
  event: { status, myStatus, waitlistPosition, session, decided, minimum, joinedCount },
}: Props): ReactNode {
  if (status === 'cancelled')
    return (
      <Notice
        tone="danger"
        text={
          decided && joinedCount < (minimum ?? 0)
            ? 'This event is off: too few joined.'
            : 'This event was cancelled.'
        }
      />
    );
  if (status === 'finished') return <Notice text="This event is over." />;
  if (myStatus === 'joined' && !session) return <Notice tone="good" text="You're in. See you there." />;
  if (myStatus !== 'waitlist') return null;
  return (
    <Notice
      icon="clock-outline"
      text={`You're number ${waitlistPosition} on the waitlist. If a spot opens it's yours, and we'll tell you.`}
    />
  );
}

export function MainAction({ event }: Props): ReactNode {
  const navigation = useNavigation();
  const [sharing, setSharing] = useState(false);
  const { id, myStatus, waitlistCount } = event;
  const params = { id };

  const join = useAction(async () => {
    await apply(api(events.join, { params }));
    // Now there is something to be told about.
    void allowNotifications();
  });
  const leave = useAction(async () => {
    const loses =
      myStatus === 'waitlist'
        ? 'You lose your place in the queue.'
        : waitlistCount > 0 && 'Your spot goes to the first person on the waitlist.';
    if (
      loses &&
      !(await ask({
        title: 'Leave this event?',
        text: loses,
        answers: { leave: 'Leave event' },
        dismiss: 'Stay',
      }))
    )
      return;
    await apply(api(events.leave, { params }));
    toast('You left this event.', loses ? undefined : { label: 'Undo', onPress: join.run });
  });

  if (event.status !== 'scheduled') return null;
  const share = (): void => setSharing(true);
  return (
    <Footer>
      <Row wrap>
        {myStatus === 'host' ? (
          <>
            <Button icon="pencil" label="Edit" onPress={() => navigation.navigate('EditEvent', params)} />
            <Button kind="primary" icon="share-variant" label="Invite players" onPress={share} grow />
          </>
        ) : (
          <>
            {event.visibility === 'public' && <Button icon="share-variant" label="Share" onPress={share} />}
            {myStatus === 'joined' || myStatus === 'waitlist' ? (
              <Button
                label={myStatus === 'joined' ? 'Leave' : 'Leave waitlist'}
                busy={leave.busy}
                onPress={leave.run}
                grow
              />
            ) : (
              <Button
                kind="primary"
                label={
                  event.joinedCount < event.capacity
                    ? event.club
                      ? 'Join as a taster'
                      : 'Join'
                    : 'Join waitlist'
                }
                busy={join.busy}
                onPress={join.run}
                grow
              />
            )}
          </>
        )}
      </Row>
      {sharing && <ShareSheet event={event} onClose={() => setSharing(false)} />}
    </Footer>
  );
}

export function EventMenu({ event }: Props): ReactNode {
  const navigation = useNavigation();
  const { rule } = useColors();
  const params = { id: event.id };
  const [hosting, scheduled] = [organises(event), event.status === 'scheduled'];

  const calendar = useAction(async () => {
    if (!(await addToCalendar(event, () => api(events.calendar, { params }))))
      toast('Allow calendar access in Settings first.');
  });
  const cancel = useAction(async () => {
    const scope = await ask({
      title: 'Cancel this event?',
      text: `Everyone who ${event.club ? 'is invited or has a place' : 'joined or is waiting'} is told. This can't be undone.`,
      answers: event.repeat
        ? { this: 'Cancel this date only', later: 'Cancel this and all later' }
        : { this: 'Yes, cancel it' },
      dismiss: 'Keep it',
    });
    if (scope) await apply(api(events.cancel, { params, body: { scope } }));
  });

  return (
    <Column style={{ borderTopWidth: 1, borderColor: rule }}>
      {scheduled && <MenuRow icon="calendar-plus" title="Add to calendar" onPress={calendar.run} />}
      {event.repeat && (
        <MenuRow
          icon="repeat"
          title="Other dates"
          onPress={() => navigation.navigate('EventDates', params)}
        />
      )}
      {hosting && (
        <MenuRow
          icon="content-copy"
          title="Create one like it"
          onPress={() => navigation.navigate('NewEvent', { copyOf: event.id })}
        />
      )}
      {scheduled && event.visibility === 'public' && (
        <MenuRow
          icon="newspaper-variant"
          title="Post it to your feed"
          onPress={() => navigation.navigate('NewPost', { event: event.id })}
        />
      )}
      {!hosting && <MenuRow {...reportItem('event', event.id)} />}
      {hosting && scheduled && (
        <MenuRow danger icon="calendar-remove" title="Cancel event" onPress={cancel.run} />
      )}
    </Column>
  );
}
