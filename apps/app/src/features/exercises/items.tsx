import { contract, type Prescription, type Training } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { useList } from '@/data/reads';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ListRow, type ListSource } from '@/ui/list';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { ExerciseSheet } from './exercise-list';
import { describeItem, lettersOf } from './labels';

export const useTrainings = (): ListSource<Training> => useList(contract.library.trainings, {});

export function Letter({ letter }: { letter: string | undefined }): ReactNode {
  return (
    <Column
      style={{
        minWidth: 32,
        minHeight: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS,
        backgroundColor: useColors().sunken,
      }}
    >
      <Text variant="smallStrong">{letter}</Text>
    </Column>
  );
}

/** A training as its athlete reads it. Each exercise opens its cues. */
export function ItemList({ items }: { items: Prescription[] }): ReactNode {
  const format = useFormat();
  const [open, setOpen] = useState<Prescription>();
  const letters = lettersOf(items);
  return (
    <Column>
      {items.map((item, index) => (
        <ListRow key={`${letters[index]} ${item.exerciseId}`} onPress={() => setOpen(item)}>
          <Letter letter={letters[index]} />
          <Column fill>
            <Text variant="strong">{item.name}</Text>
            <Text variant="small">{describeItem(format, item)}</Text>
            {item.note ? (
              <Text variant="small" color="quiet">
                {item.note}
              </Text>
            ) : null}
          </Column>
          <Icon name="information-outline" color="quiet" size={20} />
        </ListRow>
      ))}
      {open && <ExerciseSheet id={open.exerciseId} name={open.name} onClose={() => setOpen(undefined)} />}
    </Column>
  );
}
