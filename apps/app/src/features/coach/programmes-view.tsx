import { contract, type Programme, sumOf } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { useProgrammes } from '@/features/builders';
import { useTrainings } from '@/features/exercises';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { MenuButton } from '@/ui/menu';
import { Panel } from '@/ui/panels';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useDeletion } from '@/ui/use-action';
import { AssignSheet } from './assign-sheet';
import { Shelf } from './shelf';

const { programmes } = contract;

function ProgrammeActions({ programme: { id, title } }: { programme: Programme }): ReactNode {
  const navigation = useNavigation();
  const [isAssigning, setAssigning] = useState(false);
  const remove = useDeletion(`Delete ${title}?`, 'What you assigned stays in the plans.', () =>
    api(programmes.delete, { params: { id } }).then(() => refreshed(programmes.list)),
  );
  return (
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
  );
}

function Weeks({ programme: { description, weeks } }: { programme: Programme }): ReactNode {
  const titles = new Map(useTrainings().items?.map(({ id, title }) => [id, title]));
  return (
    <>
      {description ? <Text color="quiet">{description}</Text> : null}
      {[...weeks.entries()].map(([week, { loadPercent, days }]) => (
        <Panel key={week} title={`Week ${week + 1} · ${loadPercent} % load`}>
          {days.every((ids) => ids.length === 0) && <Text color="quiet">A week of rest</Text>}
          {[...days.entries()].map(
            ([day, ids]) =>
              ids.length > 0 && (
                <Row key={day} gap="l" style={{ alignItems: 'flex-start' }}>
                  <Text variant="small" color="quiet" style={{ flexShrink: 0 }}>
                    Day {day + 1}
                  </Text>
                  <Text variant="smallStrong">{ids.map((id) => titles.get(id)).join('\n')}</Text>
                </Row>
              ),
          )}
        </Panel>
      ))}
    </>
  );
}

export function ProgrammesView(): ReactNode {
  const navigation = useNavigation();
  return (
    <Shelf
      noun="programme"
      source={useProgrammes()}
      empty={
        <Empty
          icon="calendar"
          title="No programmes yet"
          text="Lay trainings out over weeks, and assign them to many clients at once."
        />
      }
      summary={({ title, weeks }) => (
        <>
          <IconTile name="calendar" />
          <RowText
            brief
            title={title}
            text={`${counted(weeks.length, 'week')} · ${counted(
              sumOf(weeks, ({ days }) => days.flat().length),
              'session',
            )}`}
          />
        </>
      )}
      actions={(programme) => <ProgrammeActions programme={programme} />}
      preview={(programme) => <Weeks programme={programme} />}
      onEdit={({ id }) => navigation.navigate('EditProgramme', { id })}
      onNew={() => navigation.navigate('NewProgramme')}
    />
  );
}
