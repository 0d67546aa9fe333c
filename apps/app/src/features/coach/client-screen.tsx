import { type CoachedClient, contract } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refresh, useRead } from '@/data/reads';
import { ActivityList } from '@/features/activities';
import { AnalysisView, Goals } from '@/features/analysis';
import { PlanGate, usePlanAccess } from '@/features/billing';
import { ThreadView } from '@/features/chat';
import { PlanView } from '@/features/plan';
import { Button, IconButton } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { ActionRow, RowText } from '@/ui/list';
import { MenuButton } from '@/ui/menu';
import { Panels } from '@/ui/panels';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { TabStrip, useTabParam } from '@/ui/tab-strip';
import { READING, SPACE } from '@/ui/tokens';
import { useDeletion } from '@/ui/use-action';
import { AssignSheet } from './assign-sheet';
import { CheckInsPanel } from './check-ins-panel';
import { AdherenceRing } from './client-row';
import { DietTab } from './diet-tab';
import { NotesTab } from './notes-tab';
import { useClients } from './queries';
import { TasksPanel } from './tasks-panel';

const { coaching, followUps } = contract;

const TABS = {
  plan: 'Plan',
  diet: 'Diet',
  goals: 'Goals',
  performance: 'Performance',
  notes: 'Notes',
  chat: 'Chat',
};

function PlanTab({ client }: { client: CoachedClient }): ReactNode {
  const [isAssigning, setAssigning] = useState(false);
  const readOnly = usePlanAccess('pro') !== 'full';
  const { userId, done, missed } = client;
  return (
    <PlanView
      userId={userId}
      readOnly={readOnly}
      action="Assign a session"
      top={
        <ActionRow
          actions={
            !readOnly && (
              <Button kind="plain" label="Programme" icon="plus" onPress={() => setAssigning(true)} />
            )
          }
        >
          <AdherenceRing client={client} />
          <RowText
            title="Adherence"
            text={done + missed > 0 ? `${done} of ${done + missed} in 28 days` : 'Nothing was due yet'}
          />
          {isAssigning && <AssignSheet clientId={userId} onClose={() => setAssigning(false)} />}
        </ActionRow>
      }
    />
  );
}

function PerformanceTab({ userId }: { userId: string }): ReactNode {
  const navigation = useNavigation();
  const [view, setView] = useState<'analysis' | 'log'>('analysis');
  return (
    <>
      <Column style={[READING, { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s }]}>
        <Segments
          label="Performance"
          options={{ analysis: 'Analysis', log: 'Activities' }}
          value={view}
          onChange={setView}
        />
      </Column>
      {view === 'analysis' ? (
        <AnalysisView userId={userId} />
      ) : (
        <Column fill style={READING}>
          <ActivityList
            userId={userId}
            onOpen={(id) => navigation.navigate('ActivityDetail', { id })}
            empty={<Empty title="No activities yet" text="What they log or record shows here." />}
          />
        </Column>
      )}
    </>
  );
}

function RoutineTabs({ client, tab }: { client: CoachedClient; tab: 'diet' | 'goals' }): ReactNode {
  const { userId } = client;
  return (
    <Loaded query={useRead(followUps.routine, { params: { id: userId } })}>
      {(routine) =>
        tab === 'diet' ? (
          <DietTab clientId={userId} routine={routine} />
        ) : (
          <Panels main={<CheckInsPanel client={client} />}>
            <Goals userId={userId} />
            <TasksPanel clientId={userId} routine={routine} />
          </Panels>
        )
      }
    </Loaded>
  );
}

/** Steps through the clients in the order that they had on arrival, which answering one would otherwise change. */
function ClientSteps({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();
  const { items } = useClients();
  const [order, setOrder] = useState<string[]>();
  if (items && !order) setOrder(items.map(({ userId }) => userId));
  if (!order || order.length < 2) return null;
  const step = (by: number): void =>
    navigation.setParams({ id: order.at((order.indexOf(id) + by) % order.length) } as never);
  return (
    <>
      <IconButton icon="arrow-up" label="Previous client" color="onBoard" onPress={() => step(-1)} />
      <IconButton icon="arrow-down" label="Next client" color="onBoard" onPress={() => step(1)} />
    </>
  );
}

export function ClientScreen({
  route: {
    params: { id },
  },
}: StaticScreenProps<{ id: string; tab?: string }>): ReactNode {
  const navigation = useNavigation();
  const [tab, setTab] = useTabParam('tab', TABS);
  const query = useRead(coaching.client, { params: { id } }, { staleTime: 0 });
  const name = query.data?.person.displayName;
  const end = useDeletion(
    `Stop coaching ${name}?`,
    'You lose access to their training at once. They keep their sessions and logs, and are told.',
    async () => {
      await api(coaching.endClient, { params: { id } });
      navigation.goBack();
      refresh(coaching.clients);
    },
    'Yes, stop',
  );
  return (
    <Screen
      title={name ?? 'Client'}
      actions={
        <>
          <ClientSteps id={id} />
          {query.data && (
            <MenuButton
              title="Client options"
              color="onBoard"
              items={[
                {
                  icon: 'account',
                  title: 'See their profile',
                  onPress: () => navigation.navigate('Person', { id }),
                },
                { icon: 'logout', title: 'Stop coaching', danger: true, onPress: end.run },
              ]}
            />
          )}
        </>
      }
    >
      {query.data && <TabStrip label="Client" options={TABS} value={tab} onChange={setTab} />}
      <PlanGate plan="pro">
        <Loaded key={id} query={query}>
          {(client) => (
            <>
              {tab === 'plan' && <PlanTab client={client} />}
              {(tab === 'diet' || tab === 'goals') && <RoutineTabs client={client} tab={tab} />}
              {tab === 'performance' && <PerformanceTab userId={id} />}
              {tab === 'notes' && <NotesTab clientId={id} />}
              {tab === 'chat' && <ThreadView id={client.threadId} />}
            </>
          )}
        </Loaded>
      </PlanGate>
    </Screen>
  );
}
