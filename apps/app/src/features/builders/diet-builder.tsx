import { contract, type Diet, MACROS } from '@fieldday/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { api } from '@/data/api';
import { refreshed, useList, useRead } from '@/data/reads';
import { PlanGate } from '@/features/billing';
import { MACRO_LOOKS, MacroTotals } from '@/features/my-coach';
import { DateInput } from '@/platform/date-input';
import { Button, IconButton } from '@/ui/button';
import { Field } from '@/ui/field';
import { submitter, TextField } from '@/ui/form';
import { FieldGrid, FormField, NumberField } from '@/ui/form-fields';
import { FormBody, type FormOf, useFormOf } from '@/ui/form-frames';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { optionsOf, Select } from '@/ui/select';
import { Loaded } from '@/ui/states';
import { useColors, useWide } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';
import { useDeletion } from '@/ui/use-action';

const { followUps } = contract;
const schema = followUps.setDiet.body;

const NO_MACROS = { kcal: null, proteinG: null, carbsG: null, fatG: null };
const USUAL_MEALS = [
  { name: 'Breakfast', time: '07:30', ...NO_MACROS },
  { name: 'Lunch', time: '12:30', ...NO_MACROS },
  { name: 'Dinner', time: '19:00', ...NO_MACROS },
];

function MacroFields({
  form,
  at,
}: {
  form: FormOf<typeof schema>;
  at: 'targets' | `meals.${number}`;
}): ReactNode {
  return (
    <FieldGrid>
      {MACROS.map((macro) => (
        <NumberField
          key={macro}
          form={form}
          name={`${at}.${macro}`}
          label={MACRO_LOOKS[macro].name}
          unit={{ name: MACRO_LOOKS[macro].unit, size: 1 }}
          decimals={macro === 'kcal' ? 0 : 1}
        />
      ))}
    </FieldGrid>
  );
}

function Templates({ form }: { form: FormOf<typeof schema> }): ReactNode {
  const templates = useList(followUps.dietTemplates, {}).items ?? [];
  const title = useWatch({ control: form.control, name: 'title' });
  const same = templates.find((template) => template.title === title);
  const remove = useDeletion(
    `Delete the template “${title}”?`,
    "Clients' diets stay as they are.",
    async () => {
      await api(followUps.deleteDiet, { params: { id: same?.id ?? '' } });
      await refreshed(followUps.dietTemplates);
    },
  );
  if (templates.length === 0) return null;
  return (
    <Field label="Template">
      <Row>
        <Column fill>
          <Select
            label="Template"
            icon="content-copy"
            placeholder="Start from a template"
            options={optionsOf(templates, (one) => one.title)}
            value={same?.id}
            onChange={(id) =>
              form.reset(
                templates.find((one) => one.id === id),
                { keepDefaultValues: true },
              )
            }
          />
        </Column>
        {same && (
          <IconButton icon="delete-outline" color="quiet" label="Delete this template" onPress={remove.run} />
        )}
      </Row>
    </Field>
  );
}

function DietForm({ clientId, diet }: { clientId: string; diet: Diet | null }): ReactNode {
  const form = useFormOf(schema, diet ?? { title: 'Everyday', targets: NO_MACROS, meals: USUAL_MEALS });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'meals', keyName: 'key' });
  const [meals, targets] = useWatch({ control: form.control, name: ['meals', 'targets'] });
  const saveTemplate = submitter(form, async (body) => {
    await api(followUps.saveDietTemplate, { body });
    await refreshed(followUps.dietTemplates);
    toast(`“${body.title}” is among your templates.`);
  });
  const isWide = useWide();
  const { rule, surface } = useColors();
  const totals = (
    <Section title="The day's totals">
      <MacroTotals meals={meals} targets={targets} />
    </Section>
  );
  return (
    <Row fill style={{ gap: 0, alignItems: 'stretch' }}>
      <Column fill>
        <FormBody
          form={form}
          action="Save diet"
          save={(body) =>
            api(followUps.setDiet, { params: { id: clientId }, body }).then(() =>
              refreshed(followUps.routine),
            )
          }
        >
          <Templates form={form} />
          <TextField form={form} name="title" label="Title" />
          <Section title="Daily targets">
            <MacroFields form={form} at="targets" />
          </Section>
          <Section title="Meals">
            {fields.map(({ key }, index) => (
              <Card
                key={key}
                role="group"
                aria-label={`Meal ${index + 1}`}
                gap="m"
                style={{ padding: SPACE.l }}
              >
                <Row wrap style={{ alignItems: 'flex-end' }}>
                  <Column style={{ flexGrow: 1, flexBasis: 120 }}>
                    <TextField form={form} name={`meals.${index}.name`} label="Meal" />
                  </Column>
                  <Column style={{ width: 132 }}>
                    <FormField form={form} name={`meals.${index}.time`} label="Time">
                      {(control) => <DateInput {...control} mode="time" />}
                    </FormField>
                  </Column>
                  <IconButton
                    icon="close"
                    color="quiet"
                    label={`Remove meal ${index + 1}`}
                    onPress={() => remove(index)}
                  />
                </Row>
                <TextField
                  form={form}
                  name={`meals.${index}.foods`}
                  label="Foods"
                  placeholder="80 g oats, yoghurt, berries"
                />
                <MacroFields form={form} at={`meals.${index}`} />
              </Card>
            ))}
            {fields.length < 12 && (
              <Button
                icon="plus"
                label="Add a meal"
                onPress={() => append({ name: 'Snack', time: '16:00', ...NO_MACROS }, { shouldFocus: false })}
              />
            )}
          </Section>
          {!isWide && totals}
          <TextField form={form} name="notes" label="Notes for the client" multiline />
          <Button icon="content-copy" label="Save as a template" onPress={saveTemplate} />
        </FormBody>
      </Column>
      {isWide && (
        <Column
          style={{
            width: 360,
            padding: SPACE.xl,
            borderLeftWidth: 1,
            borderColor: rule,
            backgroundColor: surface,
          }}
        >
          {totals}
        </Column>
      )}
    </Row>
  );
}

export function DietScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const routine = useRead(followUps.routine, { params });
  const name = useRead(contract.coaching.client, { params }).data?.person.displayName;
  return (
    <Screen title={name ? `Diet for ${name}` : 'Diet'}>
      <PlanGate plan="pro">
        <Loaded query={routine}>{({ diet }) => <DietForm clientId={params.id} diet={diet} />}</Loaded>
      </PlanGate>
    </Screen>
  );
}
