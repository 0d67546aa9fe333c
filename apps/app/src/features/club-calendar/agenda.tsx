import { type Club, DAY_MS } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAnswers } from '@/features/events';
import { IconButton } from '@/ui/button';
import { Column, ListHeading, Row } from '@/ui/layout';
import { ActionRow, RowText } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { SportTile } from '@/ui/sports';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';
import type { Booked } from './queries';

/** Showing it stores the session's names on the device. */
function RegisterButton({ session: { id, title } }: { session: Booked }): ReactNode {
  const navigation = useNavigation();
  useAnswers(id, true);
  return (
    <IconButton
      icon="clipboard-check-outline"
      label={`Register: ${title}`}
      onPress={() => navigation.navigate('Register', { id })}
    />
  );
}

interface Props {
  club: Club;
  staff: boolean;
  session: Booked;
  firstOfDay?: boolean;
  /** Names its day itself, in a list without headings. */
  dated?: boolean;
  onOpen(session: Booked): void;
}

export function AgendaRow({ club, staff, session, firstOfDay, dated, onOpen }: Props): ReactNode {
  const format = useFormat();
  const start = format.local(session.startsAt);
  const cancelled = session.status === 'cancelled';
  const near = Math.abs(start.toMillis() - Date.now()) < 2 * DAY_MS;
  const team = club.teams.find(({ id }) => id === session.teamId)?.name;
  return (
    <>
      {firstOfDay && <ListHeading text={format.day(start)} />}
      <ActionRow
        onPress={() => onOpen(session)}
        actions={staff && near && !cancelled && <RegisterButton session={session} />}
      >
        <Column gap="xs" style={{ minWidth: 52, alignSelf: 'flex-start' }}>
          <Text variant="heading">{format.clock(start)}</Text>
          <SportTile sport={session.sports[0] ?? 'other'} />
        </Column>
        <Column fill gap="xs">
          {dated && <Text variant="label">{format.day(start)}</Text>}
          <Row>
            <RowText
              brief
              title={session.title}
              text={[team, session.placeName, format.atPlace(session.startsAt, session.timeZone)]
                .filter(Boolean)
                .join(' · ')}
            />
          </Row>
          <Row wrap gap="xs">
            {cancelled ? (
              <Tag tone="danger" label="Cancelled" />
            ) : (
              <Text variant="small">{session.joinedCount} going </Text>
            )}
            {session.myStatus === 'joined' && !cancelled && <Tag tone="good" label="You too" />}
            {session.visibility === 'public' && club.myRole && <Tag label="On the map" />}
            {session.clashes && <Tag tone="danger" label="Clash" />}
          </Row>
        </Column>
      </ActionRow>
    </>
  );
}
