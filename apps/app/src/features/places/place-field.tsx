import type { LatLng, Sport } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { PickerField } from '@/ui/field';
import { type ChosenPlace, PlacePicker } from './place-picker';
import { PlacePreview } from './place-preview';
import { useHome } from './use-home';

interface Props {
  label: string;
  value: ChosenPlace | undefined;
  onChange(place: ChosenPlace): void;
  invalid?: boolean;
  sports?: Sport[];
  /** Where the search starts, if not at home. */
  near?: LatLng;
}

/** A searched place or a dropped pin, with a small map of it. */
export function PlaceInput({ label, value, onChange, invalid, sports = [], near }: Props): ReactNode {
  const home = useHome();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon="map-marker"
        placeholder="Search, or drop a pin"
        value={value?.name}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {value && <PlacePreview point={value} sport={sports[0]} />}
      {isOpen && (
        <PlacePicker
          near={value ?? near ?? home}
          sports={sports}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export const chosenPlace = z.object(
  { name: z.string(), lat: z.number(), lng: z.number() },
  'Choose a place.',
);
