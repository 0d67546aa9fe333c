import { contract, type EventDetail, forbidden } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { DateTime } from 'luxon';
import { type ReactNode, useEffect, useState } from 'react';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { allowNotifications } from '@/data/push';
import { ask } from '@/ui/ask';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { blankDraft, type Draft, draftOf, type EventBody } from './draft';
import { EventForm } from './event-form';
import { useHandOver } from './hand-over';
import { useEvent } from './queries';

const { create, edit } = contract.events;

function CreateForm({ start }: { start: Draft }): ReactNode {
  const navigation = useNavigation();
  // One key for the life of the form: saving again after a lost reply cannot create a second event.
  const [idempotencyKey] = useState(randomUUID);
  useEffect(() => () => useHandOver.setState({ venue: undefined }), []);
  function onSaved({ id }: EventDetail): void {
    navigation.dispatch(StackActions.replace('Event', { id }));
    void allowNotifications();
  }
  return <EventForm start={start} save={(body) => api(create, { body, idempotencyKey })} onSaved={onSaved} />;
}

function WithEvent({
  id,
  title,
  children,
}: {
  id: string;
  title: string;
  children(event: EventDetail): ReactNode;
}): ReactNode {
  const query = useEvent(id);
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export function NewEventScreen({ route }: StaticScreenProps<{ copyOf?: string } | undefined>): ReactNode {
  const sport = useMe().data?.profile?.sports[0];
  const venue = useHandOver((state) => state.venue);
  if (!route.params?.copyOf) return <CreateForm start={blankDraft(DateTime.now(), sport, venue)} />;
  return (
    <WithEvent id={route.params.copyOf} title="Create event">
      {(event) => <CreateForm start={draftOf(event, DateTime.now())} />}
    </WithEvent>
  );
}

async function saveChanges({ id, repeat }: EventDetail, body: EventBody): Promise<EventDetail | undefined> {
  const question = {
    title: 'Which dates should change?',
    text: 'Players hear of a new time or place.',
    kind: 'secondary',
  } as const;
  const scope = repeat
    ? await ask({ ...question, answers: { this: 'This date only', later: 'This and all later' } })
    : 'this';
  return scope && api(edit, { params: { id }, body: { ...body, scope } });
}

export function EditEventScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useNavigation();
  function onSaved(): void {
    navigation.goBack();
    toast('Changes saved.');
  }
  return (
    <WithEvent id={params.id} title="Edit event">
      {(event) =>
        event.myStatus === 'host' ? (
          <EventForm
            start={draftOf(event)}
            editing={event}
            save={(body) => saveChanges(event, body)}
            onSaved={onSaved}
          />
        ) : (
          <Screen title="Edit event">
            <Empty icon="lock" title={forbidden().message} text="Only its host can." />
          </Screen>
        )
      }
    </WithEvent>
  );
}
