import { contract, type TrainingSettings, ZONE_FLOORS } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { remember, useRead } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { HealthSettings } from '@/features/health';
import { WeekSwitch } from '@/features/plan';
import { ask } from '@/ui/ask';
import { Button, IconButton } from '@/ui/button';
import { FormError, submitter } from '@/ui/form';
import { NumberField } from '@/ui/form-fields';
import { useFormOf } from '@/ui/form-frames';
import { Icon } from '@/ui/icon';
import { Column, Row, Section } from '@/ui/layout';
import { RowText } from '@/ui/list';
import { Body } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { SettingsPage } from './settings-frame';
import { ZoneSheet } from './zone-sheet';

const { settings, saveSettings, removeZone } = contract.analysis;

function HeartRate({ maxHr }: Pick<TrainingSettings, 'maxHr'>): ReactNode {
  const form = useFormOf(saveSettings.body, { maxHr });
  const save = submitter(form, async (body) => {
    remember(settings, {}, await api(saveSettings, { body }));
    form.reset(body);
    void refreshTraining();
    toast('Zones and load follow the new maximum.');
  });
  return (
    <Column gap="s">
      <NumberField
        form={form}
        name="maxHr"
        label="Maximum heart rate"
        unit={{ name: 'bpm', size: 1 }}
        decimals={0}
        hint={`Zones 2 to 5 begin at ${ZONE_FLOORS.map((floor) => Math.round(floor * maxHr)).join(', ')}.`}
      />
      <FormError form={form} />
      {form.formState.isDirty && (
        <Button kind="primary" label="Save" busy={form.formState.isSubmitting} onPress={save} />
      )}
    </Column>
  );
}

function PrivacyZones({ privacyZones }: Pick<TrainingSettings, 'privacyZones'>): ReactNode {
  const format = useFormat();
  const [isAdding, setAdding] = useState(false);
  const remove = useAction(async (id: string) => {
    if (
      await ask({
        title: 'Remove this zone?',
        text: 'Routes that you shared earlier will show this place too.',
        answers: { yes: 'Yes, remove it' },
      })
    )
      remember(settings, {}, await api(removeZone, { params: { id } }));
  });
  return (
    <Section title="Privacy zones">
      <Text>
        A shared route always loses its ends. Add places such as home or work, and no shared route shows them,
        wherever it passes.
      </Text>
      {privacyZones.map(({ id, name, radiusM }) => (
        <Row key={id} gap="m">
          <Icon name="map-marker-radius" color="quiet" />
          <RowText title={name} text={`Hidden within at least ${format.distance(radiusM)}`} />
          <IconButton
            icon="delete-outline"
            color="quiet"
            label={`Remove ${name}`}
            onPress={() => remove.run(id)}
          />
        </Row>
      ))}
      <Button icon="plus" label="Add a zone" onPress={() => setAdding(true)} />
      {isAdding && <ZoneSheet onClose={() => setAdding(false)} />}
    </Section>
  );
}

export const TrainingSettingsScreen = (): ReactNode => (
  <SettingsPage>
    <Body>
      <HealthSettings />
      <Section title="Plan and events">
        <Column>
          <WeekSwitch name="recordsOnce" />
          <WeekSwitch name="suggestsCompany" />
        </Column>
      </Section>
      <Loaded query={useRead(settings, {})}>
        {(stored) => (
          <>
            <PrivacyZones {...stored} />
            <HeartRate {...stored} />
          </>
        )}
      </Loaded>
    </Body>
  </SettingsPage>
);
