import { bestsOf, contract, sumOf } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead } from '@/data/reads';
import { describeSets } from '@/features/exercises';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list';
import { spoken } from '@/ui/measures';
import { Panel } from '@/ui/panels';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';

export function LoggedSets({
  id,
  userId,
  isMine,
}: {
  id: string;
  userId: string;
  isMine: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const exercises =
    useRead(contract.workouts.get, { params: { id } }).data?.items.map((exercise, position) => ({
      ...exercise,
      position,
    })) ?? [];
  const volume = sumOf(exercises, ({ sets }) => bestsOf(sets).volumeKg);
  if (exercises.length === 0) return null;
  return (
    <Panel
      flush
      title={volume > 0 ? `Sets · ${spoken(format.weight(volume))} lifted` : 'Sets'}
      action={
        isMine && (
          <Button kind="plain" label="Correct" onPress={() => navigation.navigate('CorrectSets', { id })} />
        )
      }
    >
      {exercises.map(({ position, exerciseId, name, note, sets }) => (
        <ListRow
          key={position}
          onPress={() =>
            navigation.navigate('ExerciseHistory', { id: exerciseId, ...(!isMine && { user: userId }) })
          }
        >
          <Column fill>
            <Text variant="strong">{name}</Text>
            <Text variant="small">{describeSets(format, sets)}</Text>
            {note ? (
              <Text variant="small" color="accent">
                “{note}”
              </Text>
            ) : null}
          </Column>
        </ListRow>
      ))}
    </Panel>
  );
}
