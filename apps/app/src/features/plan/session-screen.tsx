import { addDays, contract, type Day } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { KEPT } from '@/data/query-client';
import { useRead } from '@/data/reads';
import { useSession } from '@/data/session';
import { refreshTraining } from '@/data/training';
import { ItemList } from '@/features/exercises';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { MenuButton } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { Body, Footer, Screen } from '@/ui/screen';
import { SportTile } from '@/ui/sports';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { SessionCompany } from './company';
import { type PlannedSession, usePlannedSession } from './queries';
import { aimOf, StatusTag, useToggleDone } from './session-row';

const { plan } = contract;

function SessionMenu({ session }: { session: PlannedSession }): ReactNode {
  const navigation = useNavigation();
  const today = useFormat().today();
  const params = { id: session.id };
  const move = useAction((date: Day) =>
    api(plan.edit, { params, body: { date, time: session.time } }).then(refreshTraining),
  );
  const remove = useAction(async () => {
    const answers = session.seriesId
      ? { one: 'Remove this one', later: 'Remove this and later ones' }
      : { one: 'Yes, remove it' };
    const scope = await ask<'one' | 'later'>({
      title: 'Remove this session?',
      text: 'Any activity that you logged for it stays.',
      answers,
    });
    if (!scope) return;
    await api(plan.delete, { params, query: { scope } });
    navigation.goBack();
    void refreshTraining();
  });
  const isOpen = !session.completedAt;
  const viewerId = useSession((state) => state.session?.userId);
  const coachId = useRead(contract.followUps.mine, {}, KEPT).data?.coaching?.coach.id;
  const isCoachs = session.assignedById === (viewerId === session.userId ? coachId : viewerId);
  if (viewerId !== (isCoachs ? session.assignedById : session.userId)) return null;
  return (
    <MenuButton
      title="Session options"
      color="onBoard"
      items={[
        { icon: 'pencil', title: 'Edit or move', onPress: () => navigation.navigate('EditSession', params) },
        isOpen &&
          session.day !== today && {
            icon: 'calendar-arrow-right',
            title: 'Move to today',
            onPress: () => move.run(today),
          },
        isOpen &&
          session.day !== addDays(today, 1) && {
            icon: 'calendar-arrow-right',
            title: 'Move to tomorrow',
            onPress: () => move.run(addDays(today, 1)),
          },
        { icon: 'delete-outline', title: 'Remove session', danger: true, onPress: remove.run },
      ]}
    />
  );
}

function SessionActions({ session }: { session: PlannedSession }): ReactNode {
  const navigation = useNavigation();
  const toggle = useToggleDone(session);
  const params = { session: session.id };
  const isMine = useSession((state) => state.session?.userId === session.userId);
  if (!isMine) return null;
  if (!session.completedAt && session.items.length > 0) {
    return (
      <Footer>
        <Row>
          <Button label="Mark done" onPress={toggle.run} style={{ flex: 1 }} />
          <Button
            kind="primary"
            label="Start workout"
            onPress={() => navigation.navigate('Workout', params)}
            style={{ flex: 1 }}
          />
        </Row>
      </Footer>
    );
  }
  if (session.completedAt)
    return session.isPending ? null : (
      <Footer>
        <Button icon="undo" label="Not done after all" busy={toggle.busy} onPress={toggle.run} />
      </Footer>
    );
  return (
    <Footer>
      <Row>
        <Button
          icon="play"
          label="Record"
          onPress={() => navigation.navigate('Record', params)}
          style={{ flex: 1 }}
        />
        <Button
          icon="pencil"
          label="Log it"
          onPress={() => navigation.navigate('NewActivity', params)}
          style={{ flex: 1 }}
        />
      </Row>
      <Button kind="primary" icon="check" label="Mark done" onPress={toggle.run} />
    </Footer>
  );
}

export function SessionScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const query = usePlannedSession(params.id);
  const viewerId = useSession((state) => state.session?.userId);
  return (
    <Screen title="Session" actions={query.data && <SessionMenu session={query.data} />}>
      <Loaded query={query}>
        {(session) => (
          <>
            <Body>
              <Row gap="m">
                <SportTile sport={session.sport ?? 'other'} size={48} />
                <Column fill>
                  <Text variant="title" role="heading" aria-level={2}>
                    {session.title}
                  </Text>
                  <Text color="quiet">
                    {[format.day(format.local(session.day)), aimOf(format, session)]
                      .filter(Boolean)
                      .join(' · ')}
                  </Text>
                </Column>
                <StatusTag session={session} />
              </Row>
              {session.status === 'missed' && !session.completedAt && (
                <Notice text="A session is missed from 23:59 on its day. If you did it in time, log it with that date." />
              )}
              {session.notes ? <Text selectable>{session.notes}</Text> : null}
              <ItemList items={session.items} />
              {session.activityId && (
                <Button
                  icon="chart-timeline-variant"
                  label="See the activity"
                  onPress={() => navigation.navigate('ActivityDetail', { id: session.activityId ?? '' })}
                />
              )}
              {session.userId === viewerId && <SessionCompany session={session} />}
            </Body>
            <SessionActions session={session} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
