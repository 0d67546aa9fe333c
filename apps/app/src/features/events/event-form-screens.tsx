import { type Club, contract, type EditScope, type EventDetail, forbidden } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { DateTime } from 'luxon';
import { type ReactNode, useEffect, useState } from 'react';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { allowNotifications } from '@/data/push';
import { useRead } from '@/data/reads';
import { ask } from '@/ui/ask';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { eventCreator } from './create-once';
import { answering, blankDraft, type Draft, draftOf, sessionDraft } from './draft';
import { changedFields, type EventBody } from './draft-check';
import { EventForm } from './event-form';
import { useHandOver } from './hand-over';
import { organises, useEvent } from './queries';

const { edit } = contract.events;

function CreateForm({ start, club }: { start: Draft; club?: Club | undefined }): ReactNode {
  const navigation = useNavigation();
  const [createOnce] = useState(eventCreator);
  useEffect(() => () => useHandOver.setState({ venue: undefined, wished: undefined }), []);
  function onSaved({ id }: EventDetail): void {
    navigation.dispatch(StackActions.replace('Event', { id }));
    void allowNotifications();
  }
  return <EventForm start={start} club={club} save={createOnce} onSaved={onSaved} />;
}

interface WithProps<Found> {
  id: string | undefined;
  title: string;
  children(found: Found): ReactNode;
}

const Waiting = ({ title, query }: { title: string; query: UseQueryResult }): ReactNode => (
  <Screen title={title}>
    <Loaded query={query}>{() => null}</Loaded>
  </Screen>
);

function WithClub({ id, title, children }: WithProps<Club | undefined>): ReactNode {
  const query = useRead(contract.clubs.get, { params: { id: id ?? '' } }, { enabled: id !== undefined });
  return id && !query.data ? <Waiting title={title} query={query} /> : children(query.data);
}

function WithEvent({
  id,
  title,
  children,
}: WithProps<{ event: EventDetail; club: Club | undefined }> & { id: string }): ReactNode {
  const query = useEvent(id);
  const event = query.data;
  if (!event) return <Waiting title={title} query={query} />;
  return (
    <WithClub id={event.club?.id} title={title}>
      {(club) => children({ event, club })}
    </WithClub>
  );
}

type NewParams = { copyOf?: string; club?: string; team?: string; start?: string; end?: string };

export function NewEventScreen({
  route: { params = {} },
}: StaticScreenProps<NewParams | undefined>): ReactNode {
  const sport = useMe().data?.profile?.sports[0];
  const { venue, wished } = useHandOver();
  if (params.copyOf)
    return (
      <WithEvent id={params.copyOf} title="Create event">
        {({ event, club }) => <CreateForm club={club} start={draftOf(event, DateTime.now())} />}
      </WithEvent>
    );
  return (
    <WithClub id={params.club} title="Create session">
      {(club) => (
        <CreateForm
          club={club}
          start={answering(
            club ? sessionDraft(DateTime.now(), club, params) : blankDraft(DateTime.now(), sport, venue),
            wished,
          )}
        />
      )}
    </WithClub>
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

function EditForm({
  event,
  club,
  onSaved,
}: {
  event: EventDetail;
  club: Club | undefined;
  onSaved(): void;
}): ReactNode {
  const [opened] = useState(event);
  return (
    <EventForm
      start={draftOf(opened)}
      editing={opened}
      club={club}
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
      {({ event, club }) =>
        organises(event) ? (
          <EditForm event={event} club={club} onSaved={onSaved} />
        ) : (
          <Screen title="Edit event">
            <Empty icon="lock" title={forbidden().message} text="Only its host can." />
          </Screen>
        )
      }
    </WithEvent>
  );
}
