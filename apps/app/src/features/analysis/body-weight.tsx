import { contract, roundTo, type Weight } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { Button, IconButton } from '@/ui/button';
import { TrendChart } from '@/ui/charts/trend-chart';
import { DayField, NumberField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { Column, Row, Section } from '@/ui/layout';
import { spoken } from '@/ui/measures';
import { Panel } from '@/ui/panels';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';

const { weights, saveWeight, deleteWeight } = contract.analysis;
const schema = saveWeight.body.extend(saveWeight.params.shape);

const save = ({ day, kg }: Weight): Promise<unknown> =>
  api(saveWeight, { params: { day }, body: { kg } }).then(refreshTraining);

function WeightSheet({ onClose }: { onClose(): void }): ReactNode {
  const format = useFormat();
  const form = useFormOf(schema, { day: format.today() });
  const latest = useRead(weights, {}).data?.items.slice(-5).reverse() ?? [];
  const restore = useAction(save);
  const remove = useAction(async (reading: Weight) => {
    await api(deleteWeight, { params: { day: reading.day } }).then(refreshTraining);
    toast('Reading removed.', { label: 'Undo', onPress: () => restore.run(reading) });
  });
  return (
    <FormSheet title="Body weight" onClose={onClose} form={form} action="Save" save={save}>
      <NumberField form={form} name="kg" label="Weight" unit={format.units.weight} />
      <DayField form={form} name="day" label="Day" hint="A second reading on one day replaces the first." />
      {latest.length > 0 && (
        <Section title="Latest">
          {latest.map((reading) => (
            <Row key={reading.day}>
              <Column fill>
                <Text>{format.day(format.local(reading.day))}</Text>
              </Column>
              <Text variant="strong">{spoken(format.weight(reading.kg))}</Text>
              <IconButton
                icon="delete-outline"
                color="quiet"
                label={`Remove the reading of ${format.shortDate(reading.day)}`}
                onPress={() => remove.run(reading)}
              />
            </Row>
          ))}
        </Section>
      )}
    </FormSheet>
  );
}

export function BodyWeight({ userId }: { userId: string | undefined }): ReactNode {
  const { weight } = useFormat().units;
  const [isAdding, setAdding] = useState(false);
  return (
    <Panel
      title="Body weight"
      action={!userId && <Button kind="plain" label="Add a reading" onPress={() => setAdding(true)} />}
    >
      <Loaded query={useRead(weights, { query: { userId } })}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="quiet">No readings yet.</Text>
          ) : (
            <TrendChart
              label="Body weight over time"
              unit={weight.name}
              points={items.map(({ day, kg }) => ({ day, value: roundTo(kg / weight.size, 2) }))}
            />
          )
        }
      </Loaded>
      {isAdding && <WeightSheet onClose={() => setAdding(false)} />}
    </Panel>
  );
}
