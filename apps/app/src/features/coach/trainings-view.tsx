import { contract, type Training } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { ItemList, useTrainings } from '@/features/exercises';
import { RowText } from '@/ui/list';
import { MenuButton } from '@/ui/menu';
import { SportTile } from '@/ui/sports';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useDeletion } from '@/ui/use-action';
import { Shelf } from './shelf';

const { library } = contract;

function namesIn({ items }: Training): string {
  const names = items
    .slice(0, 3)
    .map(({ name }) => name)
    .join(', ');
  return items.length > 3 ? `${names} and ${items.length - 3} more` : names;
}

function TrainingMenu({ training: { id, title } }: { training: Training }): ReactNode {
  const navigation = useNavigation();
  const remove = useDeletion(`Delete ${title}?`, 'Sessions that have it keep their exercises.', () =>
    api(library.deleteTraining, { params: { id } }).then(() => refreshed(library.trainings)),
  );
  return (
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
  );
}

export function TrainingsView(): ReactNode {
  const navigation = useNavigation();
  return (
    <Shelf
      noun="training"
      source={useTrainings()}
      empty={
        <Empty
          icon="dumbbell"
          title="No trainings yet"
          text="Build one once, and give it to any client on any day."
        />
      }
      summary={(training) => (
        <>
          <SportTile sport={training.sport} size={40} />
          <RowText brief title={training.title} text={namesIn(training)} />
        </>
      )}
      actions={(training) => <TrainingMenu training={training} />}
      preview={({ notes, items }) => (
        <>
          {notes ? <Text color="quiet">{notes}</Text> : null}
          <ItemList items={items} />
        </>
      )}
      onEdit={({ id }) => navigation.navigate('EditTraining', { id })}
      onNew={() => navigation.navigate('NewTraining')}
    />
  );
}
