import { type Club, contract, type Team, teamFields } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { Button } from '@/ui/button';
import { CurrentRow } from '@/ui/current-row';
import { TextField } from '@/ui/form';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { IconTile } from '@/ui/icon';
import { ActionRow, List, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { MenuButton } from '@/ui/menu';
import { Beside, Footer } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { useWide } from '@/ui/theme';
import { useAction, useDeletion } from '@/ui/use-action';
import { manages, refreshClubs, runsIt } from './queries';
import { TeamPlayers } from './team-players';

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

function TeamActions({ club, team }: { club: Club; team: Team }): ReactNode {
  const navigation = useNavigation();
  const [renaming, setRenaming] = useState(false);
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
    <>
      {(team.mine || runsIt(club)) && (
        <Button kind="plain" icon="forum-outline" label="Chat" busy={chat.busy} onPress={chat.run} />
      )}
      {manages(club) && (
        <MenuButton
          title={`Options for ${team.name}`}
          items={[
            { icon: 'pencil', title: 'Rename', onPress: () => setRenaming(true) },
            { icon: 'delete-outline', title: 'Delete team', danger: true, onPress: remove.run },
          ]}
        />
      )}
      {renaming && <NameSheet club={club} team={team} onClose={() => setRenaming(false)} />}
    </>
  );
}

export function TeamsView({ club }: { club: Club }): ReactNode {
  const wide = useWide();
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const open = club.teams.find(({ id }) => id === openId) ?? (wide ? club.teams[0] : undefined);
  const players = open && <TeamPlayers key={open.id} club={club} team={open} />;
  const list = (
    <>
      <List
        reading
        source={{ items: club.teams, error: null, reload: refreshClubs }}
        row={(team) => (
          <CurrentRow current={team === open}>
            <ActionRow onPress={() => setOpenId(team.id)} actions={<TeamActions club={club} team={team} />}>
              <IconTile name="account-group" />
              <RowText
                title={team.name}
                text={counted(team.memberCount, 'player') + (team.mine ? ' · Your team' : '')}
              />
            </ActionRow>
          </CurrentRow>
        )}
        empty={
          <Empty
            icon="account-group"
            title="No teams yet"
            text="A team has its own sessions and chat. Until there is one, every session is for the whole club."
          />
        }
      />
      {manages(club) && (
        <Footer>
          <Button kind="primary" icon="plus" label="Add a team" onPress={() => setAdding(true)} />
        </Footer>
      )}
    </>
  );
  return (
    <>
      {wide && players ? <Beside detail={players}>{list}</Beside> : list}
      {!wide && open && (
        <Sheet tall title={open.name} onClose={() => setOpenId(undefined)}>
          {players}
        </Sheet>
      )}
      {adding && <NameSheet club={club} onClose={() => setAdding(false)} />}
    </>
  );
}
