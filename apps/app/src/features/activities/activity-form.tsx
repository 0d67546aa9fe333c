import {
  ApiError,
  contract,
  HOUR_MS,
  MAX_ACTIVITY_PHOTOS,
  type MediaRef,
  type NewActivity,
  SPORT_NAMES,
  traitsOf,
} from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useMe } from '@/data/account';
import { useGear } from '@/features/gear';
import { Attachments, attachmentsOf, keysOf } from '@/features/uploads';
import { Chip, ChooseOne } from '@/ui/choices';
import { Field } from '@/ui/field';
import { TextField } from '@/ui/form';
import { DurationField, FieldGrid, FormField, MomentField, NumberField, SportField } from '@/ui/form-fields';
import { FormBody, type FormOf, useFormOf } from '@/ui/form-frames';
import { Column, Row } from '@/ui/layout';
import { spoken } from '@/ui/measures';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';
import { effortWord, tempoName } from './labels';

const schema = contract.activities.create.body.pick({
  sport: true,
  startedAt: true,
  durationSec: true,
  distanceM: true,
  ascentM: true,
  calories: true,
  steps: true,
  avgHr: true,
  title: true,
  notes: true,
  effort: true,
  gearId: true,
});

export type ActivityValues = Pick<NewActivity, keyof typeof schema.shape | 'photoKeys'>;

/** Only the fields that fit the sport, and any that already hold something. */
function FigureFields({ form }: { form: FormOf<typeof schema> }): ReactNode {
  const format = useFormat();
  const [sport, distanceM, durationSec, ascentM, steps] = useWatch({
    control: form.control,
    name: ['sport', 'distanceM', 'durationSec', 'ascentM', 'steps'],
  });
  const { tempo, hasAscent, hasSteps } = traitsOf(sport);
  const { dirtyFields } = form.formState;
  const pace =
    distanceM && durationSec && tempo
      ? `${tempoName(sport)} ${spoken(format.tempo(sport, distanceM / durationSec))}`
      : undefined;
  const optional = [
    (hasAscent || ascentM || dirtyFields.ascentM) && (
      <NumberField
        key="ascent"
        form={form}
        name="ascentM"
        label="Ascent"
        unit={format.units.height}
        decimals={0}
      />
    ),
    (hasSteps || steps || dirtyFields.steps) && (
      <NumberField key="steps" form={form} name="steps" label="Steps" decimals={0} />
    ),
    <NumberField
      key="calories"
      form={form}
      name="calories"
      label="Calories"
      unit={{ name: 'kcal', size: 1 }}
      decimals={0}
    />,
    <NumberField
      key="heart"
      form={form}
      name="avgHr"
      label="Heart rate"
      unit={{ name: 'avg bpm', size: 1 }}
      decimals={0}
    />,
  ];
  return (
    <>
      <MomentField form={form} name="startedAt" label="Started" />
      <DurationField form={form} name="durationSec" label="Duration" />
      {tempo || distanceM || dirtyFields.distanceM ? (
        <NumberField
          form={form}
          name="distanceM"
          label="Distance"
          unit={format.lengthUnit(sport)}
          decimals={sport === 'swimming' ? 0 : 2}
          hint={pace}
        />
      ) : null}
      <FieldGrid>{optional}</FieldGrid>
    </>
  );
}

function EffortInput({
  value,
  onChange,
}: {
  value: number | null | undefined;
  onChange(effort: number | null): void;
}): ReactNode {
  return (
    <>
      <Row wrap gap="xs" role="radiogroup" aria-label="Effort">
        {[1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((effort) => (
          <Column key={effort} style={{ flexGrow: 1, flexBasis: '18%' }}>
            <Chip
              role="radio"
              label={String(effort)}
              selected={effort === value}
              onPress={() => onChange(effort === value ? null : effort)}
            />
          </Column>
        ))}
      </Row>
      <Text variant="small" color="quiet">
        {value ? effortWord(value) : '1 is very easy, and 10 is all out.'}
      </Text>
    </>
  );
}

function GearField({ form }: { form: FormOf<typeof schema> }): ReactNode {
  const [sport, gearId] = useWatch({ control: form.control, name: ['sport', 'gearId'] });
  const gear = useGear().items?.filter(({ id, retired }) => !retired || id === gearId) ?? [];
  const usual = gear.find(({ defaultFor }) => defaultFor.includes(sport));
  if (gear.length === 0) return null;
  return (
    <FormField form={form} name="gearId" label="Gear">
      {({ label, value = usual?.id, onChange }) => (
        <ChooseOne
          label={label}
          options={{ none: 'None', ...Object.fromEntries(gear.map(({ id, name }) => [id, name])) }}
          value={value ?? 'none'}
          onChange={(id) => onChange(id === 'none' ? null : id)}
        />
      )}
    </FormField>
  );
}

interface Props {
  start: Partial<ActivityValues> & Pick<ActivityValues, 'sport' | 'startedAt'>;
  photos?: MediaRef[];
  save(values: ActivityValues): Promise<unknown>;
  onSaved?: () => void;
  /** What was measured, in place of fields to type it into. */
  measured?: ReactNode;
}

export function ActivityForm({ start, photos = [], save, onSaved, measured }: Props): ReactNode {
  const form = useFormOf(schema, start);
  const sport = useWatch({ control: form.control, name: 'sport' });
  const [files, setFiles] = useState(() => attachmentsOf(photos));
  async function checkAndSave(values: ActivityValues): Promise<unknown> {
    if (form.getFieldState('startedAt').isDirty && Date.parse(values.startedAt) > Date.now() + HOUR_MS)
      throw new ApiError(400, 'invalid_input', '', {
        startedAt: "This hasn't happened yet. Schedule it under Plan.",
      });
    return save({ ...values, photoKeys: keysOf(files) });
  }
  return (
    <FormBody form={form} action="Save activity" save={checkAndSave} onSaved={onSaved}>
      {measured}
      <SportField form={form} name="sport" label="Sport" preferred={useMe().data?.profile?.sports} />
      {!measured && <FigureFields form={form} />}
      <TextField form={form} name="title" label="Title" placeholder={SPORT_NAMES[sport]} />
      <FormField form={form} name="effort" label="How hard was it?">
        {(control) => <EffortInput {...control} />}
      </FormField>
      <GearField form={form} />
      <TextField form={form} name="notes" label="Notes" multiline />
      <Field label="Photos or a video">
        <Attachments files={files} onChange={setFiles} maxPhotos={MAX_ACTIVITY_PHOTOS} orVideo />
      </Field>
    </FormBody>
  );
}
