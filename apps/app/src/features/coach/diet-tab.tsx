import { type ClientRoutine, contract } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { describeMacros, MacroTotals } from '@/features/my-coach';
import { IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ListRow, RowText } from '@/ui/list';
import { Panel, Panels } from '@/ui/panels';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useDeletion } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { DayMarks } from './client-row';
import { ProAction } from './pro-action';
import { marksOf } from './tasks-panel';

const { followUps } = contract;

export function DietTab({ clientId, routine }: { clientId: string; routine: ClientRoutine }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { diet, ticks, today } = routine;
  const remove = useDeletion(
    'Remove this diet?',
    'It leaves their Today.',
    () =>
      api(followUps.deleteDiet, { params: { id: diet?.id ?? '' } }).then(() => refreshed(followUps.routine)),
    'Yes, remove it',
  );
  // Nothing was missed before the client began to tick this diet.
  const [firstDay] = ticks
    .filter(({ id }) => diet?.meals.some((meal) => meal.id === id))
    .map(({ day }) => day)
    .sort();
  return (
    <>
      {diet ? (
        <Panels>
          <Panel
            flush
            title={diet.title}
            action={
              <IconButton icon="delete-outline" color="quiet" label="Remove this diet" onPress={remove.run} />
            }
          >
            {diet.meals.map((meal) => (
              <ListRow key={meal.id}>
                <RowText
                  title={`${format.clock(format.local(`${today}T${meal.time}`))} ${meal.name}`}
                  text={[meal.foods, describeMacros(format, meal)].filter(Boolean).join('\n')}
                />
                {firstDay && <DayMarks marks={marksOf(routine, meal.id, (day) => day >= firstDay)} />}
              </ListRow>
            ))}
          </Panel>
          <Panel title="The day's totals">
            <MacroTotals {...diet} />
            {diet.notes ? <Text>{diet.notes}</Text> : null}
          </Panel>
        </Panels>
      ) : (
        <Column fill>
          <Empty
            icon="food-apple-outline"
            title="No diet yet"
            text="Set meals and macros, or start from one of your templates."
          />
        </Column>
      )}
      <ProAction
        label={diet ? 'Edit diet' : 'Build a diet'}
        onPress={() => navigation.navigate('Diet', { id: clientId })}
      />
    </>
  );
}
