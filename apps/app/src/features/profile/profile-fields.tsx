import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useController, useWatch } from 'react-hook-form';
import { PlaceSearchSheet, placeLabel } from '@/features/places';
import { pickPhotos } from '@/platform/photos';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Field, PickerField } from '@/ui/field';
import { TextField } from '@/ui/form';
import { Row } from '@/ui/layout';
import { SportPicker } from '@/ui/sport-picker';
import { toastError } from '@/ui/toast';
import type { ProfileDraft } from './profile-form';

interface Props {
  form: UseFormReturn<ProfileDraft>;
}

export function NameFields({ form }: Props): ReactNode {
  const { field: photo } = useController({ control: form.control, name: 'photo' });
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  const choose = (): void =>
    void pickPhotos(1, { square: true }).then(
      ([picked]) => picked && photo.onChange({ uri: picked.uri, isNew: true }),
      toastError,
    );
  return (
    <>
      <Row gap="l" wrap>
        <Avatar size={80} person={{ displayName, avatarUrl: photo.value?.uri ?? null }} />
        <Button icon="camera" label={photo.value ? 'Change photo' : 'Add a photo'} onPress={choose} />
        {photo.value && <Button kind="plain" label="Remove" onPress={() => photo.onChange(null)} />}
      </Row>
      <TextField
        form={form}
        name="displayName"
        label="Name"
        hint="What other players will see."
        autoComplete="name"
        autoCapitalize="words"
      />
    </>
  );
}

export function SportsField({ form }: Props): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'sports' });
  return (
    <Field label="Your sports" error={fieldState.error?.message}>
      <SportPicker value={field.value} onChange={field.onChange} shortlist={16} />
    </Field>
  );
}

export function HomeField({ form }: Props): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'home' });
  const home = field.value as ProfileDraft['home'] | undefined;
  const [searching, setSearching] = useState(false);
  return (
    <Field
      label="Home city"
      hint="The map opens here. Nobody else sees it."
      error={fieldState.error?.message}
    >
      <PickerField
        label="Home city"
        icon="magnify"
        placeholder="Search for your town"
        value={home && (home.name || 'Your home')}
        invalid={fieldState.invalid}
        onPress={() => setSearching(true)}
      />
      {searching && (
        <PlaceSearchSheet
          title="Home city"
          near={home}
          onClose={() => setSearching(false)}
          onPick={(place) => field.onChange({ name: placeLabel(place), lat: place.lat, lng: place.lon })}
        />
      )}
    </Field>
  );
}
