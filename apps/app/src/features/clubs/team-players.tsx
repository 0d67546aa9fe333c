import { type Club, contract, type Member, type Team } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refresh, updateItem, useList } from '@/data/reads';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { toggled } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { List, ListRow, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { SearchBar } from '@/ui/search';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { TickRow } from '@/ui/tick-row';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useDebounced } from '@/ui/use-debounced';
import { manages, refreshClubs } from './queries';

const { clubs } = contract;

interface Props {
  club: Club;
  team: Team;
}

/** A tick shows and is saved at once. The rest of the club catches up when the sheet closes. */
function ChoosePlayers({ club, team, onClose }: Props & { onClose(): void }): ReactNode {
  const [typed, setTyped] = useState('');
  const source = useList(clubs.members, {
    params: { id: club.id },
    query: { q: useDebounced(typed), limit: 50 },
  });
  const toggle = useAction(async ({ id, teamIds: before }: Member) => {
    const teamIds = toggled(before, team.id);
    updateItem([clubs.members], { id, teamIds });
    await api(clubs.editMember, { params: { id }, body: { teamIds } }).catch((error: unknown) => {
      updateItem([clubs.members], { id, teamIds: before });
      throw error;
    });
    refresh(clubs.get);
  });
  function close(): void {
    void refreshClubs();
    onClose();
  }
  return (
    <Sheet
      tall
      title={`Players of ${team.name}`}
      onClose={close}
      footer={<Button kind="primary" label="Done" onPress={close} />}
    >
      <SearchBar label="Search members" value={typed} onChange={setTyped} />
      <List
        source={source}
        row={(member) => (
          <TickRow
            title={member.name}
            text={[
              member.isJunior && 'Junior',
              ...club.teams
                .filter(({ id }) => id !== team.id && member.teamIds.includes(id))
                .map(({ name }) => name),
            ]
              .filter(Boolean)
              .join(' · ')}
            checked={member.teamIds.includes(team.id)}
            onChange={() => toggle.run(member)}
          />
        )}
        empty={<Empty title="Nobody here" text="No name starts like that." />}
      />
    </Sheet>
  );
}

export function TeamPlayers({ club, team }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const source = useList(clubs.members, { params: { id: club.id }, query: { teamId: team.id, limit: 50 } });
  return (
    <>
      <List
        reading
        source={source}
        header={
          <Row style={{ padding: SPACE.l }}>
            <Column fill>
              <Text variant="heading">{counted(team.memberCount, 'player')}</Text>
            </Column>
            {manages(club) && (
              <Button icon="account-multiple-plus" label="Choose players" onPress={() => setChoosing(true)} />
            )}
          </Row>
        }
        row={({ name, avatarUrl, isJunior }) => (
          <ListRow>
            <Avatar person={{ displayName: name, avatarUrl }} size={32} />
            <RowText title={name} text={isJunior ? 'Junior' : undefined} />
          </ListRow>
        )}
        empty={
          <Empty
            title="Nobody to show"
            text={
              manages(club) ? 'Choose its players from the roster.' : "Only staff see other people's juniors."
            }
          />
        }
      />
      {choosing && <ChoosePlayers club={club} team={team} onClose={() => setChoosing(false)} />}
    </>
  );
}
