import { type Club, contract } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { KEPT } from '@/data/query-client';
import { useRead } from '@/data/reads';
import { ClubCalendar } from '@/features/club-calendar';
import { FeesView } from '@/features/fees';
import { reportItem } from '@/features/moderation';
import { SERVER_URL } from '@/platform/server-url';
import { Button } from '@/ui/button';
import type { Options } from '@/ui/choices';
import { LinkButtons } from '@/ui/link-buttons';
import { MenuButton } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { TabStrip, useTabParam } from '@/ui/tab-strip';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useAction, useDeletion } from '@/ui/use-action';
import { AttendanceView } from './attendance-view';
import { ClubHome } from './club-home';
import { JuniorSheet } from './joining';
import { MembersView } from './members-view';
import { clubChanged, manages, refreshClubs, runsIt } from './queries';
import { TeamsView } from './teams-view';

const { clubs } = contract;

function tabsOf(club: Club): Options<string> {
  return {
    home: 'Home',
    calendar: 'Calendar',
    ...(club.myRole && { members: 'Members', teams: 'Teams', fees: 'Fees' }),
    ...(runsIt(club) && { attendance: 'Attendance' }),
  };
}

interface Props {
  club: Club;
  inviteToken: string | undefined;
}

function ClubMenu({ club, inviteToken }: Props): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'share' | 'junior'>();
  const close = (): void => setSheet(undefined);
  const params = { id: club.id };
  const join = useAction(async () => {
    const { guardianOnly } = clubChanged(await api(clubs.join, { params, body: { inviteToken } }));
    toast(guardianOnly ? 'The club has your request.' : "You're on the roster.");
  });
  const leave = useDeletion(
    'Leave this club?',
    'You and your juniors lose your places in coming sessions.',
    () => api(clubs.leave, { params }).then(clubChanged),
    'Yes, leave it',
  );
  const remove = useDeletion(
    `Delete ${club.name}?`,
    "Its roster, sessions, registers, chats and posts go for everyone. This can't be undone.",
    async () => {
      await api(clubs.delete, { params });
      navigation.goBack();
      void refreshClubs();
    },
  );
  return (
    <>
      <MenuButton
        title="Club options"
        color="onBoard"
        items={[
          manages(club) && {
            icon: 'pencil',
            title: 'Edit club',
            onPress: () => navigation.navigate('EditClub', params),
          },
          manages(club) && {
            icon: 'hand-back-right',
            title: 'What people nearby wish for',
            onPress: () => navigation.navigate('Demand', { club: club.id }),
          },
          { icon: 'share-variant', title: 'Share its public page', onPress: () => setSheet('share') },
          club.myRole !== null && {
            icon: 'calendar-sync',
            title: 'Subscribe in your calendar',
            onPress: () => navigation.navigate('CalendarFeeds', { club: club.id }),
          },
          manages(club) && {
            icon: 'calendar-import',
            title: 'Import fixtures',
            onPress: () => navigation.navigate('Fixtures', params),
          },
          club.myRole !== null && {
            icon: 'account-child',
            title: 'Sign up a junior',
            onPress: () => setSheet('junior'),
          },
          club.guardianOnly && { icon: 'account-plus', title: 'Join as yourself too', onPress: join.run },
          !runsIt(club) && reportItem('club', club.id),
          club.myRole === 'owner'
            ? { icon: 'delete-outline', title: 'Delete club', danger: true, onPress: remove.run }
            : club.myRole !== null && {
                icon: 'logout',
                title: 'Leave club',
                danger: true,
                onPress: leave.run,
              },
        ]}
      />
      {sheet === 'junior' && <JuniorSheet club={club} inviteToken={inviteToken} onClose={close} />}
      {sheet === 'share' && (
        <Sheet title="Public page" onClose={close}>
          <Text color="quiet">It shows the profile and published sessions to anyone, and names nobody.</Text>
          <LinkButtons url={`${SERVER_URL}/app/c/${club.id}`} text={`${club.name} on Fieldday:`} />
        </Sheet>
      )}
    </>
  );
}

function ReadOnly({ club }: { club: Club }): ReactNode {
  const navigation = useNavigation();
  const own = club.myRole === 'owner';
  return (
    <Notice
      icon="lock"
      text={`${own ? 'Your' : "The owner's"} Club plan has ended. Nothing is lost: members still reply, and you can read, export and cancel.`}
    >
      {own && (
        <Button kind="plain" label="Renew" onPress={() => navigation.navigate('Paywall', { plan: 'club' })} />
      )}
    </Notice>
  );
}

function ClubViews({ club, inviteToken }: Props): ReactNode {
  const tabs = tabsOf(club);
  const [tab, setTab] = useTabParam('tab', tabs);
  return (
    <>
      <TabStrip label="Club views" options={tabs} value={tab} onChange={setTab} />
      {club.readOnly && runsIt(club) && <ReadOnly club={club} />}
      {tab === 'home' && <ClubHome club={club} inviteToken={inviteToken} />}
      {tab === 'calendar' && <ClubCalendar club={club} staff={runsIt(club)} />}
      {tab === 'members' && <MembersView club={club} />}
      {tab === 'teams' && <TeamsView club={club} />}
      {tab === 'fees' && <FeesView club={club} staff={runsIt(club)} />}
      {tab === 'attendance' && <AttendanceView club={club} />}
    </>
  );
}

export function ClubScreen({
  route: { params },
}: StaticScreenProps<{ id: string; tab?: string; invite?: string }>): ReactNode {
  const query = useRead(clubs.get, { params: { id: params.id } }, KEPT);
  return (
    <Screen
      title={query.data?.name ?? 'Club'}
      actions={query.data && <ClubMenu club={query.data} inviteToken={params.invite} />}
    >
      <Loaded query={query}>{(club) => <ClubViews club={club} inviteToken={params.invite} />}</Loaded>
    </Screen>
  );
}
