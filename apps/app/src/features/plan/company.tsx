import { type Company, contract, dayIn, type EventSummary, type Level, SPORT_NAMES } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { EventRow, LEVELS, refreshEvents } from '@/features/events';
import { Button } from '@/ui/button';
import { ChooseOne } from '@/ui/choices';
import { Column, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import type { PlannedSession } from './queries';

const { week, plan } = contract;

type Link = NonNullable<Company['link']>;

const STATES: Record<Link['state'], string> = {
  going: 'You do this session at this event, so its load counts once.',
  waiting: "You're on the waitlist. Until you have a spot, the session stands by itself.",
  moved: 'This event is now on another day than the session. Its load counts once, on that day.',
  left: 'You left this event, so the session stands by itself again.',
  cancelled: 'This event was cancelled, so the session stands by itself again.',
};

function EventCard({ event, children }: { event: EventSummary; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <Column style={{ backgroundColor: useColors().surface }}>
      <EventRow event={event} onPress={() => navigation.navigate('Event', { id: event.id })} />
      <Row wrap style={{ paddingHorizontal: SPACE.l, paddingVertical: SPACE.s, justifyContent: 'flex-end' }}>
        {children}
      </Row>
    </Column>
  );
}

function Linked({ session, link: { event, state } }: { session: PlannedSession; link: Link }): ReactNode {
  const { zone } = useFormat().region;
  const params = { id: session.id };
  const unlink = useAction(() => api(week.unlink, { params }).then(refreshTraining));
  const follow = useAction(() =>
    api(plan.edit, { params, body: { date: dayIn(zone, event.startsAt) } }).then(refreshTraining),
  );
  return (
    <Section title="With others">
      <Notice tone={state === 'going' ? 'good' : 'info'} text={STATES[state]} />
      <EventCard event={event}>
        {state === 'moved' && !session.assignedById && !session.completedAt && (
          <Button label="Move the session too" busy={follow.busy} onPress={follow.run} />
        )}
        <Button kind="plain" icon="link-off" label="Unlink" busy={unlink.busy} onPress={unlink.run} />
      </EventCard>
    </Section>
  );
}

function Suggestion({
  id,
  event,
  fromHomeM,
}: { id: string } & NonNullable<Company['suggestions']>[number]): ReactNode {
  const format = useFormat();
  const join = useAction(() =>
    api(week.link, { params: { id }, body: { eventId: event.id } }).finally(refreshEvents),
  );
  const isIn = event.myStatus === 'host' || event.myStatus === 'joined';
  return (
    <EventCard event={event}>
      <Column fill>
        <Text variant="small" color="quiet">
          {isIn ? "You're going already" : `${format.distance(fromHomeM)} from home · ${LEVELS[event.level]}`}
        </Text>
      </Column>
      <Button label={isIn ? 'Do it there' : 'Join'} busy={join.busy} onPress={join.run} />
    </EventCard>
  );
}

/** The event that one's session is done at, or some that it could be. */
export function SessionCompany({ session }: { session: PlannedSession }): ReactNode {
  const [level, setLevel] = useState<Level>();
  const { id, sport } = session;
  const { data } = useRead(
    week.company,
    { params: { id }, query: { level } },
    { placeholderData: keepPreviousData, staleTime: 2000 },
  );
  if (!data) return null;
  const { link, suggestions } = data;
  return (
    <>
      {link && <Linked session={session} link={link} />}
      {suggestions && sport && (
        <Section title="Do it with others">
          <Text variant="small" color="quiet">
            {SPORT_NAMES[sport]} on the same day, near your home
            {!level && data.level !== 'any' && ', at the level that you last joined'}.
          </Text>
          <ChooseOne label="Level" options={LEVELS} value={level ?? data.level} onChange={setLevel} />
          {suggestions.map((one) => (
            <Suggestion key={one.event.id} id={id} {...one} />
          ))}
          {suggestions.length === 0 && (
            <Text color="quiet">Nothing with room yet. Try another level, or look again nearer the day.</Text>
          )}
        </Section>
      )}
    </>
  );
}
