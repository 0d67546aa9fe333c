import type { Club } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ComingSessions, useComingSessions } from '@/features/club-calendar';
import { ClubPosts } from '@/features/feed';
import { Column, Row } from '@/ui/layout';
import { MenuRow } from '@/ui/list';
import { Panel } from '@/ui/panels';
import { useWide } from '@/ui/theme';
import { READING, SPACE } from '@/ui/tokens';
import { ClubBoard } from './club-board';
import { Joining } from './joining';
import { manages, runsIt } from './queries';

const SIDE_WIDTH = 420;

/** What a new club has yet to do. */
function FirstSteps({
  club: { id, memberCount },
  hasSessions,
}: {
  club: Club;
  hasSessions: boolean;
}): ReactNode {
  const navigation = useNavigation();
  if (memberCount > 1 && hasSessions) return null;
  return (
    <Panel flush title="Next steps">
      {memberCount === 1 && (
        <MenuRow
          icon="file-table-outline"
          title="Bring your members over"
          text="With their teams, from Spond, TeamSnap or a sheet"
          onPress={() => navigation.navigate('RosterImport', { id })}
        />
      )}
      {!hasSessions && (
        <>
          <MenuRow
            icon="repeat"
            title="Plan your training"
            text="It can repeat weekly, and skip the holidays"
            onPress={() => navigation.navigate('NewEvent', { club: id })}
          />
          <MenuRow
            icon="calendar-import"
            title="Add the season's fixtures"
            text="From your league's calendar file"
            onPress={() => navigation.navigate('Fixtures', { id })}
          />
        </>
      )}
    </Panel>
  );
}

export function ClubHome({ club, inviteToken }: { club: Club; inviteToken: string | undefined }): ReactNode {
  const wide = useWide();
  const coming = useComingSessions(club, runsIt(club));
  const panels = coming && (
    <>
      {manages(club) && <FirstSteps club={club} hasSessions={coming.length > 0} />}
      <ComingSessions club={club} staff={runsIt(club)} sessions={coming.slice(0, wide ? 6 : 2)} />
    </>
  );
  const posts = (
    <ClubPosts
      club={club}
      manages={manages(club)}
      header={
        <>
          <ClubBoard club={club}>
            <Joining club={club} inviteToken={inviteToken} />
          </ClubBoard>
          {!wide && panels}
        </>
      }
    />
  );
  if (!wide) return posts;
  return (
    <Row
      fill
      gap="l"
      style={{
        alignItems: 'stretch',
        justifyContent: 'center',
        paddingHorizontal: SPACE.l,
        paddingTop: SPACE.l,
      }}
    >
      <Column fill style={{ maxWidth: READING.maxWidth }}>
        {posts}
      </Column>
      {(manages(club) || coming?.length !== 0) && (
        <ScrollView style={{ width: SIDE_WIDTH, flexGrow: 0 }} contentContainerStyle={{ gap: SPACE.l }}>
          {panels}
        </ScrollView>
      )}
    </Row>
  );
}
