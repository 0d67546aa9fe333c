import { contract } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead } from '@/data/reads';
import { EventRow } from '@/features/events';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Panel } from '@/ui/panels';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';

/** What can be played without waiting for a proposal, or else what to do meanwhile. */
export function FittingGames(): ReactNode {
  const navigation = useNavigation();
  const games = useRead(contract.wishes.games, {}, { staleTime: 0 }).data?.items;
  if (!games) return null;
  return (
    <Column style={{ marginTop: SPACE.s }}>
      <Panel flush={games.length > 0} title="Games that fit">
        {games.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            onPress={() => navigation.navigate('Event', { id: event.id })}
          />
        ))}
        {games.length === 0 && (
          <>
            <Text color="quiet">
              None yet. You'll hear when one appears, or when enough people want the same. More days or a
              longer way make that sooner.
            </Text>
            <Button label="See what others wish for" onPress={() => navigation.navigate('Demand')} />
          </>
        )}
      </Panel>
    </Column>
  );
}
