import { contract, type Programme, sumOf, type Training } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { useProgrammes } from '@/features/builders';
import { useTrainings } from '@/features/exercises';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { ActionRow, List, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { MenuButton } from '@/ui/menu';
import { Footer } from '@/ui/screen';
import { SportTile } from '@/ui/sports';
import { Empty } from '@/ui/states';
import { useDeletion } from '@/ui/use-action';
import { AssignSheet } from './assign-sheet';

const { library, programmes } = contract;

function TrainingRow({ training: { id, title, sport, items } }: { training: Training }): ReactNode {
  const navigation = useNavigation();
  const remove = useDeletion(`Delete ${title}?`, 'Sessions that have it keep their exercises.', () =>
    api(library.deleteTraining, { params: { id } }).then(() => refreshed(library.trainings)),
  );
  const names = items
    .slice(0, 3)
    .map(({ name }) => name)
    .join(', ');
  return (
    <ActionRow
      onPress={() => navigation.navigate('EditTraining', { id })}
      actions={
        <MenuButton
          title={`Options for ${title}`}
          items={[
            {
              icon: 'content-copy',
              title: 'Make a copy',
              onPress: () => navigation.navigate('NewTraining', { copyOf: id }),
            },
            { icon: 'delete-outline', title: 'Delete training', danger: true, onPress: remove.run },
          ]}
        />
      }
    >
      <SportTile sport={sport} size={40} />
      <RowText title={title} text={items.length > 3 ? `${names} and ${items.length - 3} more` : names} />
    </ActionRow>
  );
}

export function TrainingsView(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <List
        reading
        source={useTrainings()}
        row={(training) => <TrainingRow training={training} />}
        empty={
          <Empty
            icon="dumbbell"
            title="No trainings yet"
            text="Build one once, and give it to any client on any day."
          />
        }
      />
      <Footer>
        <Button
          kind="primary"
          icon="plus"
          label="New training"
          onPress={() => navigation.navigate('NewTraining')}
        />
      </Footer>
    </>
  );
}

function ProgrammeRow({ programme: { id, title, weeks } }: { programme: Programme }): ReactNode {
  const navigation = useNavigation();
  const [isAssigning, setAssigning] = useState(false);
  const remove = useDeletion(`Delete ${title}?`, 'What you assigned stays in the plans.', () =>
    api(programmes.delete, { params: { id } }).then(() => refreshed(programmes.list)),
  );
  return (
    <ActionRow
      onPress={() => navigation.navigate('EditProgramme', { id })}
      actions={
        <>
          <Button kind="plain" label="Assign" onPress={() => setAssigning(true)} />
          <MenuButton
            title={`Options for ${title}`}
            items={[
              {
                icon: 'content-copy',
                title: 'Make a copy',
                onPress: () => navigation.navigate('NewProgramme', { copyOf: id }),
              },
              { icon: 'delete-outline', title: 'Delete programme', danger: true, onPress: remove.run },
            ]}
          />
          {isAssigning && <AssignSheet programmeId={id} onClose={() => setAssigning(false)} />}
        </>
      }
    >
      <IconTile name="calendar" />
      <RowText
        title={title}
        text={`${counted(weeks.length, 'week')} · ${counted(
          sumOf(weeks, ({ days }) => days.flat().length),
          'session',
        )}`}
      />
    </ActionRow>
  );
}

export function ProgrammesView(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <List
        reading
        source={useProgrammes()}
        row={(programme) => <ProgrammeRow programme={programme} />}
        empty={
          <Empty
            icon="calendar"
            title="No programmes yet"
            text="Lay trainings out over weeks, and assign them to many clients at once."
          />
        }
      />
      <Footer>
        <Button
          kind="primary"
          icon="plus"
          label="New programme"
          onPress={() => navigation.navigate('NewProgramme')}
        />
      </Footer>
    </>
  );
}
