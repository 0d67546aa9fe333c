import type { Club } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Panel } from '@/ui/panels';
import { useFormat } from '@/ui/use-format';
import { AgendaRow } from './agenda';
import { type Booked, useSessions } from './queries';

/** Those of the next weeks. A member gets their own teams' and the whole club's. */
export function useComingSessions(club: Club, staff: boolean): Booked[] | undefined {
  const others = staff ? [] : club.teams.filter(({ mine }) => !mine).map(({ id }) => id);
  return useSessions(club, staff, useFormat().today(), undefined).items?.filter(
    ({ endsAt, teamId }) => Date.parse(endsAt) > Date.now() && !others.includes(teamId ?? ''),
  );
}

export function ComingSessions({
  club,
  staff,
  sessions,
}: {
  club: Club;
  staff: boolean;
  sessions: Booked[];
}): ReactNode {
  const navigation = useNavigation();
  if (sessions.length === 0) return null;
  return (
    <Panel
      flush
      title="Coming up"
      action={
        <Button
          kind="plain"
          label="See all"
          onPress={() => navigation.setParams({ tab: 'calendar', view: 'agenda', day: undefined } as never)}
        />
      }
    >
      {sessions.map((session) => (
        <AgendaRow
          key={session.id}
          dated
          club={club}
          staff={staff}
          session={session}
          onOpen={({ id }) => navigation.navigate('Event', { id })}
        />
      ))}
    </Panel>
  );
}
