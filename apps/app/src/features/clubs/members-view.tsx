import { type Club, contract, type Member, type MemberStatus } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { api } from '@/data/api';
import { useList } from '@/data/reads';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { ActionRow, List, ListRow, RowText } from '@/ui/list';
import { MenuButton } from '@/ui/menu';
import { Notice, Tag } from '@/ui/notice';
import { Footer } from '@/ui/screen';
import { SearchBar } from '@/ui/search';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useDebounced } from '@/ui/use-debounced';
import { ROLES } from './club-row';
import { InviteSheet } from './joining';
import { MemberSheet, useMemberMenu } from './member-sheet';
import { refreshClubs, runsIt } from './queries';

const { clubs } = contract;

function MemberRow({ club, member, onEdit }: { club: Club; member: Member; onEdit(): void }): ReactNode {
  const navigation = useNavigation();
  const wide = useWide();
  const { name, avatarUrl, userId, contact } = member;
  const menu = useMemberMenu(club, member);
  const approve = useAction(() =>
    api(clubs.editMember, { params: { id: member.id }, body: { status: 'active' } }).then(refreshClubs),
  );
  const teams = club.teams.filter(({ id }) => member.teamIds.includes(id)).map((team) => team.name);
  const reach = contact && !member.hasAccount && (contact.email ? 'Replies by mail' : 'No address');
  const content = (
    <>
      <Avatar person={{ displayName: name, avatarUrl }} />
      <RowText
        title={name}
        text={[member.isJunior && 'Junior', ...teams, reach].filter(Boolean).join(' · ')}
      />
      {wide &&
        contact &&
        [contact.email, contact.phone].map((text, column) => (
          <Text
            key={column ? 'phone' : 'email'}
            variant="small"
            color="quiet"
            numberOfLines={1}
            style={{ width: column ? 160 : 280 }}
          >
            {text}
          </Text>
        ))}
      <Row style={wide && { width: 72 }}>
        {member.role !== 'member' && <Tag label={ROLES[member.role]} />}
      </Row>
    </>
  );
  if (!contact)
    return (
      <ListRow onPress={userId ? () => navigation.navigate('Person', { id: userId }) : undefined}>
        {content}
      </ListRow>
    );
  return (
    <ActionRow
      onPress={onEdit}
      actions={
        <>
          {member.status !== 'active' && (
            <Button
              label={member.status === 'pending' ? 'Approve' : 'Restore'}
              busy={approve.busy}
              onPress={approve.run}
            />
          )}
          <MenuButton title={`Options for ${name}`} items={menu} />
        </>
      }
    >
      {content}
    </ActionRow>
  );
}

const STATUSES: Partial<Record<string, MemberStatus>> = { pending: 'pending', removed: 'removed' };

export function MembersView({ club }: { club: Club }): ReactNode {
  const navigation = useNavigation();
  const params = { id: club.id };
  const staff = runsIt(club);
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
  return (
    <>
      <List
        wide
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
            <SearchBar label="Search members" value={typed} onChange={setTyped} />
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
      {staff && (
        <Footer>
          <Row wrap>
            <Button
              icon="file-table-outline"
              label="Import or export"
              onPress={() => navigation.navigate('RosterImport', params)}
              style={{ flexGrow: 1 }}
            />
            {!club.readOnly && (
              <Button
                icon="qrcode"
                label="Invite link"
                onPress={() => setSheet('invite')}
                style={{ flexGrow: 1 }}
              />
            )}
            {!club.readOnly && (
              <Button
                kind="primary"
                icon="account-plus"
                label="Add a member"
                onPress={() => setSheet('new')}
                style={{ flexGrow: 1 }}
              />
            )}
          </Row>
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
