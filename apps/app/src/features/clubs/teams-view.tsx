import { type Club, contract, type Member, type Team, teamFields } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useList } from '@/data/reads';
import { Button } from '@/ui/button';
import { toggled } from '@/ui/choices';
import { TextField } from '@/ui/form';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { IconTile } from '@/ui/icon';
import { List, ListRow, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { MenuButton } from '@/ui/menu';
import { Footer } from '@/ui/screen';
import { SearchBar } from '@/ui/search';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { TickRow } from '@/ui/tick-row';
import { useAction, useDeletion } from '@/ui/use-action';
import { useDebounced } from '@/ui/use-debounced';
import { refreshClubs, runsIt } from './queries';

const { clubs } = contract;

interface SheetProps {
  club: Club;
  team?: Team;
  onClose(): void;
}

function NameSheet({ club, team, onClose }: SheetProps): ReactNode {
  const form = useFormOf(teamFields, { name: team?.name ?? '' });
  return (
    <FormSheet
      title={team ? 'Rename team' : 'New team'}
      form={form}
      action="Save team"
      save={(body) =>
        (team
          ? api(clubs.renameTeam, { params: { id: team.id }, body })
          : api(clubs.addTeam, { params: { id: club.id }, body })
        ).then(refreshClubs)
      }
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" placeholder="Under 12s" />
    </FormSheet>
  );
}

function PlayersSheet({ club, team, onClose }: Required<SheetProps>): ReactNode {
  const [typed, setTyped] = useState('');
  const source = useList(clubs.members, {
    params: { id: club.id },
    query: { q: useDebounced(typed), limit: 50 },
  });
  const toggle = useAction(({ id, teamIds }: Member) =>
    api(clubs.editMember, { params: { id }, body: { teamIds: toggled(teamIds, team.id) } }).then(
      refreshClubs,
    ),
  );
  return (
    <Sheet tall title={`Players of ${team.name}`} onClose={onClose}>
      <SearchBar label="Search members" value={typed} onChange={setTyped} />
      <List
        source={source}
        row={(member) => (
          <TickRow
            title={member.name}
            text={member.isJunior ? 'Junior' : undefined}
            checked={member.teamIds.includes(team.id)}
            onChange={() => toggle.run(member)}
          />
        )}
        empty={<Empty title="Nobody here" text="No name starts like that." />}
      />
    </Sheet>
  );
}

function TeamRow({ club, team }: { club: Club; team: Team }): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'name' | 'players'>();
  const close = (): void => setSheet(undefined);
  const params = { id: team.id };
  const chat = useAction(async () =>
    navigation.navigate('Thread', { id: (await api(clubs.teamChat, { params })).id }),
  );
  const remove = useDeletion(
    `Delete ${team.name}?`,
    "Its chat goes too. Its players stay in the club, and its past sessions count as the whole club's.",
    () => api(clubs.deleteTeam, { params }).then(refreshClubs),
  );
  return (
    <ListRow>
      <IconTile name="account-group" />
      <RowText
        title={team.name}
        text={counted(team.memberCount, 'player') + (team.mine ? ' · Your team' : '')}
      />
      {(team.mine || runsIt(club)) && (
        <Button icon="forum-outline" label="Chat" busy={chat.busy} onPress={chat.run} />
      )}
      {runsIt(club) && !club.readOnly && (
        <MenuButton
          title={`Options for ${team.name}`}
          items={[
            {
              icon: 'account-multiple-plus',
              title: 'Choose its players',
              onPress: () => setSheet('players'),
            },
            { icon: 'pencil', title: 'Rename', onPress: () => setSheet('name') },
            { icon: 'delete-outline', title: 'Delete team', danger: true, onPress: remove.run },
          ]}
        />
      )}
      {sheet === 'name' && <NameSheet club={club} team={team} onClose={close} />}
      {sheet === 'players' && <PlayersSheet club={club} team={team} onClose={close} />}
    </ListRow>
  );
}

export function TeamsView({ club }: { club: Club }): ReactNode {
  const [adding, setAdding] = useState(false);
  return (
    <>
      <List
        reading
        source={{ items: club.teams, error: null, reload: refreshClubs }}
        row={(team) => <TeamRow club={club} team={team} />}
        empty={
          <Empty
            icon="account-group"
            title="No teams yet"
            text="A team has its own sessions and chat. Until there is one, every session is for the whole club."
          />
        }
      />
      {runsIt(club) && !club.readOnly && (
        <Footer>
          <Button kind="primary" icon="plus" label="Add a team" onPress={() => setAdding(true)} />
        </Footer>
      )}
      {adding && <NameSheet club={club} onClose={() => setAdding(false)} />}
    </>
  );
}
