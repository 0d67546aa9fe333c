import { type Club, contract, type Member } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ActionRow, ListRow, RowText } from '@/ui/list';
import { MenuButton } from '@/ui/menu';
import { Tag } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import { SPACE, TARGET } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { ROLES } from './club-row';
import { useMemberMenu } from './member-sheet';
import { refreshClubs } from './queries';

/** The staff's table, with each column's share of the width. */
const COLUMNS = { Name: 5, Teams: 3, Email: 5, Phone: 2.5, Replies: 2 };
const BUTTON_WIDTH = 104;

/** `withButtons` leaves room for Approve or Restore. */
export function MemberHeadings({ withButtons }: { withButtons: boolean }): ReactNode {
  const paddingRight = TARGET + SPACE.s + (withButtons ? BUTTON_WIDTH : 0);
  return (
    <Row aria-hidden gap="m" style={{ paddingLeft: SPACE.l, paddingRight, paddingVertical: SPACE.s }}>
      {Object.entries(COLUMNS).map(([heading, flex]) => (
        <Text key={heading} variant="label" color="quiet" style={{ flex }}>
          {heading}
        </Text>
      ))}
    </Row>
  );
}

export function MemberRow({
  club,
  member,
  onEdit,
}: {
  club: Club;
  member: Member;
  onEdit(): void;
}): ReactNode {
  const navigation = useNavigation();
  const wide = useWide();
  const { name, avatarUrl, userId, contact, isJunior, hasAccount } = member;
  const menu = useMemberMenu(club, member);
  const approve = useAction(() =>
    api(contract.clubs.editMember, { params: { id: member.id }, body: { status: 'active' } }).then(
      refreshClubs,
    ),
  );
  const teams = club.teams.filter(({ id }) => member.teamIds.includes(id)).map((team) => team.name);
  const reach = contact && !hasAccount && (contact.email ? 'Replies by mail' : 'No address');
  const role = member.role !== 'member' && <Tag label={ROLES[member.role]} />;
  const person = { displayName: name, avatarUrl };
  const summary = (
    <>
      <Avatar person={person} />
      <RowText title={name} text={[isJunior && 'Junior', ...teams, reach].filter(Boolean).join(' · ')} />
      {role}
    </>
  );
  if (!contact)
    return (
      <ListRow onPress={userId ? () => navigation.navigate('Person', { id: userId }) : undefined}>
        {summary}
      </ListRow>
    );

  const cells = [
    ['Teams', teams.join(', ')],
    ['Email', contact.email],
    ['Phone', contact.phone],
    ['Replies', hasAccount ? 'In the app' : contact.email ? 'By mail' : 'Through staff'],
  ] as const;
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
              style={{ minWidth: BUTTON_WIDTH }}
            />
          )}
          <MenuButton title={`Options for ${name}`} items={menu} />
        </>
      }
    >
      {wide ? (
        <>
          <Row gap="m" style={{ flex: COLUMNS.Name }}>
            <Avatar person={person} size={32} />
            <Text variant="strong" style={{ flexShrink: 1 }}>
              {name}
            </Text>
            {isJunior ? <Tag tone="good" label="Junior" /> : role}
          </Row>
          {cells.map(([column, text]) => (
            <Column key={column} style={{ flex: COLUMNS[column] }}>
              <Text variant="small" color="quiet" numberOfLines={1}>
                {text}
              </Text>
            </Column>
          ))}
        </>
      ) : (
        summary
      )}
    </ActionRow>
  );
}
