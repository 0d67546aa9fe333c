import { contract, type EventDetail } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row, Section } from '@/ui/layout';
import { RowText } from '@/ui/list';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import { SPACE, TARGET } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';

const FACES = 6;

export function Players({ event }: { event: EventDetail }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, host, players, joinedCount, waitlistCount } = event;
  const summary = [`${joinedCount - 1} joined`, waitlistCount > 0 && `${waitlistCount} waiting`]
    .filter(Boolean)
    .join(', ');
  const seated = event.myStatus === 'host' || event.myStatus === 'joined';
  const chat = useAction(async () => {
    navigation.navigate('Thread', { id: (await api(contract.chat.openForEvent, { params: { id } })).id });
  });
  return (
    <Section title="Who">
      <Tap onPress={() => navigation.navigate('Person', { id: host.id })} style={styles.row}>
        <Avatar person={host} size={44} />
        <RowText title={host.displayName} text="Host" />
        <Icon name="chevron-right" color="quiet" />
      </Tap>
      {joinedCount > 1 && (
        <Tap
          aria-label={`See players: ${summary}`}
          onPress={() => navigation.navigate('EventPlayers', { id })}
          style={styles.row}
        >
          <Row style={styles.faces}>
            {players.slice(0, FACES).map((player) => (
              <Column key={player.id} style={styles.face}>
                <Avatar person={player} size={32} />
              </Column>
            ))}
          </Row>
          <Column fill>
            <Text variant="smallStrong">{summary}</Text>
          </Column>
          <Icon name="chevron-right" color="quiet" />
        </Tap>
      )}
      {seated && <Button icon="forum-outline" label="Event chat" busy={chat.busy} onPress={chat.run} />}
    </Section>
  );
}

const useStyles = themed((colors) => ({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  faces: { gap: 0, paddingRight: 10 },
  face: { marginRight: -10, borderRadius: 999, borderWidth: 2, borderColor: colors.ground },
}));
