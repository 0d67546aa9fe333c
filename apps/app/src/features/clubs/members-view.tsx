import { type Club, contract, type Member, type MemberStatus } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useList } from '@/data/reads';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Footer } from '@/ui/screen';
import { SearchBar } from '@/ui/search';
import { Empty } from '@/ui/states';
import { useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useDebounced } from '@/ui/use-debounced';
import { InviteSheet } from './joining';
import { MemberHeadings, MemberRow } from './member-row';
import { MemberSheet } from './member-sheet';
import { runsIt } from './queries';

const { clubs } = contract;

const STATUSES: Partial<Record<string, MemberStatus>> = { pending: 'pending', removed: 'removed' };

export function MembersView({ club }: { club: Club }): ReactNode {
  const navigation = useNavigation();
  const params = { id: club.id };
  const staff = runsIt(club);
  const wide = useWide();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState('all');
  const [sheet, setSheet] = useState<Member | 'new' | 'invite'>();
  const close = (): void => setSheet(undefined);
  const filters = {
    all: `All ${club.memberCount}`,
    ...Object.fromEntries(club.teams.map(({ id, name }) => [id, name])),
    ...(staff && { pending: 'Asking to join', removed: 'Removed' }),
  };
  const teamId = club.teams.find(({ id }) => id === filter)?.id;
  const source = useList(clubs.members, {
    params,
    query: { q: useDebounced(typed), teamId, status: STATUSES[filter], limit: 50 },
  });
  const tools = staff && (
    <>
      <Button
        kind="plain"
        icon="file-table-outline"
        label="Import or export"
        onPress={() => navigation.navigate('RosterImport', params)}
      />
      {!club.readOnly && (
        <Button kind="plain" icon="qrcode" label="Invite link" onPress={() => setSheet('invite')} />
      )}
    </>
  );
  return (
    <>
      <List
        wide={staff}
        reading
        source={source}
        header={
          <Column>
            {club.pendingCount > 0 && filter !== 'pending' && (
              <Notice
                icon="account-plus"
                text={`${club.pendingCount} ${club.pendingCount === 1 ? 'person asks' : 'people ask'} to join.`}
              >
                <Button kind="plain" label="Review" onPress={() => setFilter('pending')} />
              </Notice>
            )}
            <SearchBar label="Search members" value={typed} onChange={setTyped}>
              {wide && tools}
            </SearchBar>
            <ScrollView horizontal showsHorizontalScrollIndicator={false}>
              <Row
                role="radiogroup"
                aria-label="Show"
                style={{ paddingHorizontal: SPACE.l, paddingVertical: SPACE.s }}
              >
                {Object.entries(filters).map(([value, label]) => (
                  <Chip
                    key={value}
                    role="radio"
                    label={label}
                    selected={value === filter}
                    onPress={() => setFilter(value)}
                  />
                ))}
              </Row>
            </ScrollView>
            {!wide && tools && (
              <Row wrap style={{ gap: 0, paddingHorizontal: SPACE.s, paddingBottom: SPACE.xs }}>
                {tools}
              </Row>
            )}
            {wide && staff && <MemberHeadings withButtons={filter in STATUSES} />}
          </Column>
        }
        row={(member) => <MemberRow club={club} member={member} onEdit={() => setSheet(member)} />}
        empty={
          <Empty
            icon="account-group"
            title="Nobody here"
            text={typed ? 'No name starts like that.' : 'Choose All to see the whole roster.'}
          />
        }
      />
      {staff && !club.readOnly && (
        <Footer>
          <Button kind="primary" icon="account-plus" label="Add a member" onPress={() => setSheet('new')} />
        </Footer>
      )}
      {sheet === 'invite' ? (
        <InviteSheet club={club} onClose={close} />
      ) : (
        sheet && (
          <MemberSheet
            club={club}
            member={sheet === 'new' ? undefined : sheet}
            teamId={teamId}
            onClose={close}
          />
        )
      )}
    </>
  );
}
