import { type EventVisibility, MAX_CAPACITY, MAX_EVENT_SPORTS, MIN_CAPACITY } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useMe } from '@/data/account';
import { PlacePicker, PlacePreview, useHome } from '@/features/places';
import { Button, IconButton } from '@/ui/button';
import { ChooseMany, Segments } from '@/ui/choices';
import { Field, Input, PickerField } from '@/ui/field';
import type { Form } from '@/ui/form';
import { Row } from '@/ui/layout';
import { SportPicker } from '@/ui/sport-picker';
import { useWide } from '@/ui/theme';
import type { Draft } from './draft';
import { useHandOver } from './hand-over';
import { LEVELS, WANTED } from './labels';

interface Props {
  form: Form<Draft>;
}

export function SportsField({ form: { control } }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'sports' });
  const own = useMe().data?.profile?.sports;
  return (
    <Field
      label="Sports"
      hint={`Up to ${MAX_EVENT_SPORTS}. The first gives the pin its icon.`}
      error={fieldState.error?.message}
    >
      <SportPicker value={field.value} onChange={field.onChange} preferred={own} shortlist={5} />
    </Field>
  );
}

export function PlaceField({ form: { control } }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'place' });
  const sports = useWatch({ control, name: 'sports' });
  const [home, near] = [useHome(), useHandOver((state) => state.near)];
  const [picking, setPicking] = useState<'search' | 'pin'>();
  const wide = useWide();
  const place = field.value;
  return (
    <Field label="Place" error={fieldState.error?.message}>
      <PickerField
        label="Place"
        icon="map-marker"
        placeholder="Search, or drop a pin"
        value={place?.name}
        invalid={fieldState.invalid}
        onPress={() => setPicking('search')}
      />
      {place && !wide && <PlacePreview point={place} sport={sports[0]} />}
      {place && (
        <Button
          kind="plain"
          label="Move or rename the pin"
          onPress={() => setPicking('pin')}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      {picking && (
        <PlacePicker
          near={place ?? near ?? home}
          adjust={picking === 'pin' && place ? place : undefined}
          sports={sports}
          onChoose={field.onChange}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Field>
  );
}

export function CapacityField({ form: { control }, isSession }: Props & { isSession: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'capacity' });
  const step = (by: number): void =>
    field.onChange(
      String(Math.min(MAX_CAPACITY, Math.max(MIN_CAPACITY, (Number.parseInt(field.value, 10) || 0) + by))),
    );
  return (
    <Field
      label="Spots"
      hint={`${isSession ? 'For members and tasters together' : 'Yours included'}. Anyone beyond that joins a waitlist.`}
      error={fieldState.error?.message}
    >
      <Row>
        <IconButton icon="minus" label="One fewer" onPress={() => step(-1)} />
        <Input
          label="Spots"
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          invalid={fieldState.invalid}
          inputMode="numeric"
          selectTextOnFocus
          style={{ width: 88, textAlign: 'center' }}
        />
        <IconButton icon="plus" label="One more" onPress={() => step(1)} />
      </Row>
    </Field>
  );
}

export function WhoFields({ form: { control } }: Props): ReactNode {
  const level = useController({ control, name: 'level' }).field;
  const wanted = useController({ control, name: 'wanted' }).field;
  return (
    <>
      <Field label="Level">
        <Segments
          label="Level"
          options={{ ...LEVELS, any: 'Any' }}
          value={level.value}
          onChange={level.onChange}
        />
      </Field>
      <Field label="Looking for">
        <ChooseMany label="Looking for" options={WANTED} value={wanted.value} onChange={wanted.onChange} />
      </Field>
    </>
  );
}

const WHO_FINDS: Record<EventVisibility, string> = {
  public: 'It appears on the map.',
  link: 'It stays off the map. You share its link.',
  club: 'Publish it when outsiders may come as tasters. They never see who the members are.',
};

export function VisibilityField({ form: { control }, isSession }: Props & { isSession: boolean }): ReactNode {
  const { field } = useController({ control, name: 'visibility' });
  return (
    <Field label="Who can find it" hint={WHO_FINDS[field.value]}>
      <Segments<string>
        label="Who can find it"
        options={
          isSession ? { club: 'Members', public: 'Everyone' } : { public: 'Everyone', link: 'Link only' }
        }
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
