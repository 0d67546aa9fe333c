import { contract, type EditScope, type EventDetail, forbidden } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { DateTime } from 'luxon';
import { type ReactNode, useEffect, useState } from 'react';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { allowNotifications } from '@/data/push';
import { ask } from '@/ui/ask';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { eventCreator } from './create-once';
import { blankDraft, changedFields, type Draft, draftOf, type EventBody } from './draft';
import { EventForm } from './event-form';
import { useHandOver } from './hand-over';
import { useEvent } from './queries';

const { edit } = contract.events;

function CreateForm({ start }: { start: Draft }): ReactNode {
  const navigation = useNavigation();
  const [createOnce] = useState(eventCreator);
  useEffect(() => () => useHandOver.setState({ venue: undefined }), []);
  function onSaved({ id }: EventDetail): void {
    navigation.dispatch(StackActions.replace('Event', { id }));
    void allowNotifications();
  }
  return <EventForm start={start} save={createOnce} onSaved={onSaved} />;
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

/** Sends only what was changed in this form, so that a change made elsewhere meanwhile stays. */
async function saveChanges(opened: EventDetail, body: EventBody): Promise<EventDetail | undefined> {
  const changes = changedFields(opened, body);
  const untouched = Object.keys(changes).length === 0;
  const question = untouched
    ? {
        title: 'Nothing has changed',
        text: "Later dates can take all of this date's details.",
        answers: { later: 'Copy to all later dates' },
      }
    : {
        title: 'Which dates should change?',
        text: 'Players hear of a new time or place.',
        answers: { this: 'This date only', later: 'This and all later' },
      };
  const scope = opened.repeat ? await ask<EditScope>({ ...question, kind: 'secondary' }) : 'this';
  return (
    scope &&
    api(edit, {
      params: { id: opened.id },
      body: { ...(untouched && opened.repeat ? body : changes), scope },
    })
  );
}

function EditForm({ event, onSaved }: { event: EventDetail; onSaved(): void }): ReactNode {
  const [opened] = useState(event);
  return (
    <EventForm
      start={draftOf(opened)}
      editing={opened}
      save={(body) => saveChanges(opened, body)}
      onSaved={onSaved}
    />
  );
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
          <EditForm event={event} onSaved={onSaved} />
        ) : (
          <Screen title="Edit event">
            <Empty icon="lock" title={forbidden().message} text="Only its host can." />
          </Screen>
        )
      }
    </WithEvent>
  );
}
