import { type ClubBadge, contract, type EventDetail, type SessionDetails } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { ClubLogo } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Icon, IconTile } from '@/ui/icon';
import { Row, Section } from '@/ui/layout';
import { RowText } from '@/ui/list';
import { Footer } from '@/ui/screen';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { SPACE, TARGET } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { apply, useAnswers } from '../queries';
import { REPLIES, ReplyButtons } from './reply-buttons';

const ROW = { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.m } as const;

interface Props {
  event: EventDetail;
  session: SessionDetails;
}

function ForMembers({ event, session }: Props): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const params = { id: event.id };
  const answers = useAnswers(event.id, session.canManage).data?.items ?? [];
  const tally = Object.entries(REPLIES).flatMap(([reply, label]) => {
    // Other people's juniors are counted among those who are going, though not listed.
    const count =
      reply === 'going' ? event.joinedCount : answers.filter((answer) => answer.reply === reply).length;
    return count > 0 || reply === 'going' ? `${count} ${label.toLowerCase()}` : [];
  });
  const publish = useAction(async () => {
    await apply(api(contract.events.edit, { params, body: { visibility: 'public' } }));
    toast('It is on the map, and members are told.');
  });
  const scheduled = event.status === 'scheduled';
  const editable = scheduled && !session.readOnly;
  return (
    <>
      <Tap onPress={() => navigation.navigate('Replies', params)} style={ROW}>
        <IconTile name="account-group" size={44} />
        <RowText title="Replies" text={tally.join(', ')} />
        <Icon name="chevron-right" color="quiet" />
      </Tap>
      {session.replyBy && scheduled && (
        <Text variant="small" color="quiet">
          Replies {Date.parse(session.replyBy) > Date.now() ? 'close' : 'closed'}:{' '}
          {format.moment(session.replyBy)}
        </Text>
      )}
      {session.canManage && session.readOnly && scheduled && (
        <Text variant="small" color="quiet">
          The club's plan has ended, so this session can only be cancelled.
        </Text>
      )}
      {session.canManage && (
        <Row wrap>
          {event.status !== 'cancelled' && (
            <Button
              icon="clipboard-check-outline"
              label="Register"
              onPress={() => navigation.navigate('Register', params)}
              grow
            />
          )}
          {editable && (
            <Button
              icon="pencil"
              label="Edit"
              onPress={() => navigation.navigate('EditEvent', params)}
              grow
            />
          )}
          {editable && event.visibility === 'club' && (
            <Button
              icon="map-marker-plus"
              label="Publish to the map"
              busy={publish.busy}
              onPress={publish.run}
              grow
            />
          )}
        </Row>
      )}
    </>
  );
}

export function SessionPeople({ event, club }: { event: EventDetail; club: ClubBadge }): ReactNode {
  const navigation = useNavigation();
  const { session } = event;
  const about = session
    ? [session.teamName ?? 'Whole club', session.coachName && `with ${session.coachName}`]
        .filter(Boolean)
        .join(', ')
    : 'A club session. Join it as a taster.';
  return (
    <Section title="Who">
      <Tap onPress={() => navigation.navigate('Club', { id: club.id })} style={ROW}>
        <ClubLogo club={club} size={44} />
        <RowText title={club.name} text={about} />
        <Icon name="chevron-right" color="quiet" />
      </Tap>
      {session && <ForMembers event={event} session={session} />}
    </Section>
  );
}

/** Asks for those who are invited. With nobody invited, members may still come along. */
export function SessionReplies({ event, session: { mine, canManage } }: Props): ReactNode {
  const asked = mine.filter(({ invited, reply }) => invited || reply !== 'unanswered');
  const entries = asked.length > 0 || canManage ? asked : mine;
  if (entries.length === 0 || event.status !== 'scheduled') return null;
  return (
    <Footer>
      {entries.map(({ memberId, name, reply }) => (
        <ReplyButtons
          key={memberId}
          name={name}
          reply={reply}
          send={(going) =>
            apply(api(contract.clubSessions.reply, { params: { id: event.id, memberId }, body: { going } }))
          }
        />
      ))}
    </Footer>
  );
}
