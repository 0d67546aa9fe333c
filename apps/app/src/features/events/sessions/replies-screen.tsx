import { contract, type SessionAnswer, type SessionReply } from '@fieldday/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { List, ListRow, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { MenuButton } from '@/ui/menu';
import { Footer, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { TabStrip, useTabParam } from '@/ui/tab-strip';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { SPACE, TABLE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { apply, useAnswers, useEvent } from '../queries';
import { REPLIES } from './reply-buttons';

const { clubSessions } = contract;

export const KINDS: Record<SessionAnswer['kind'], string> = {
  member: '',
  junior: 'Junior',
  taster: 'Taster',
};

export function RepliesScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const wide = useWide();
  const event = useEvent(id).data;
  const { data, error, refetch } = useAnswers(id, event?.session?.canManage === true);
  const saying = (reply: string): SessionAnswer[] | undefined =>
    data?.items.filter((answer) => answer.reply === reply);
  const tabs = Object.fromEntries(
    Object.entries(REPLIES).flatMap(([reply, label]) =>
      reply === 'waitlist' && !saying(reply)?.length
        ? []
        : [[reply, `${label} ${saying(reply)?.length ?? ''}`]],
    ),
  ) as Record<SessionReply, string>;
  const [tab, setTab] = useTabParam('show', tabs);
  const manages = event?.session?.canManage && !event.session.readOnly && event.status === 'scheduled';
  const answer = useAction(([memberId, going]: [string, boolean]) =>
    apply(api(clubSessions.reply, { params: { id, memberId }, body: { going } })),
  );
  const remind = useAction(async () =>
    toast(`Reminding ${counted((await api(clubSessions.remind, { params: { id } })).count, 'member')}.`),
  );
  const listOf = (reply: string): ReactNode => (
    <List
      reading
      source={{ items: saying(reply), error, reload: refetch }}
      row={({ id: memberId, name, avatarUrl, kind }) => (
        <ListRow>
          <Avatar person={{ displayName: name, avatarUrl }} />
          <RowText title={name} text={KINDS[kind]} />
          {manages && kind !== 'taster' && (
            <MenuButton
              title={`Reply for ${name}`}
              items={[
                { icon: 'check', title: 'Going', onPress: () => answer.run([memberId, true]) },
                { icon: 'close', title: 'Not going', onPress: () => answer.run([memberId, false]) },
              ]}
            />
          )}
        </ListRow>
      )}
      empty={
        <Empty
          icon="account-group"
          title="Nobody here"
          text="Replies appear as they come in. Only staff see other people's juniors."
        />
      }
    />
  );
  return (
    <Screen title={event?.title ?? 'Replies'}>
      {wide ? (
        <Row fill gap="l" style={[TABLE, { alignItems: 'stretch', paddingHorizontal: SPACE.l }]}>
          {Object.entries(tabs).map(([reply, heading]) => (
            <Column key={reply} fill role="group" aria-label={heading}>
              <Text variant="heading" role="heading" aria-level={2} style={{ paddingVertical: SPACE.l }}>
                {heading}
              </Text>
              {listOf(reply)}
            </Column>
          ))}
        </Row>
      ) : (
        <>
          <TabStrip label="Replies" options={tabs} value={tab} onChange={setTab} />
          {listOf(tab)}
        </>
      )}
      {manages && Boolean(saying('unanswered')?.length) && (
        <Footer>
          <Button
            kind="primary"
            icon="bell"
            label="Remind the unanswered"
            busy={remind.busy}
            onPress={remind.run}
          />
        </Footer>
      )}
    </Screen>
  );
}
