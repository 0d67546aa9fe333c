import { contract, type LatLng, type Sport } from '@fieldday/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '@/data/api';
import { MapView } from '@/platform/map';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/field';
import { FormError, submitter, TextField } from '@/ui/form';
import { Column } from '@/ui/layout';
import { MenuRow } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { pinAt } from './place-preview';
import { PlaceResults } from './place-results';
import { useMapLook } from './use-map-look';

export interface ChosenPlace extends LatLng {
  name: string;
}

interface Props {
  near: LatLng;
  /** Opens on the map, to move this pin, instead of on the search. */
  adjust?: ChosenPlace | undefined;
  /** What is played there, should it be saved as a venue. */
  sports: Sport[];
  onChoose(place: ChosenPlace): void;
  onClose(): void;
}

const { saveVenue } = contract.places;

function PinDropper({ near, adjust, sports, onChoose }: Omit<Props, 'onClose'>): ReactNode {
  const start = adjust ?? near;
  const [point, setPoint] = useState<LatLng>({ lat: start.lat, lng: start.lng });
  const [shared, setShared] = useState(false);
  const form = useForm({
    resolver: zodResolver(saveVenue.body.pick({ name: true })),
    defaultValues: { name: adjust?.name ?? '' },
  });
  const submit = submitter(form, async ({ name }) => {
    if (shared) await api(saveVenue, { body: { name, ...point, sports } });
    onChoose({ name, ...point });
  });
  const pins = useMemo(() => [pinAt(point, sports[0])], [point, sports]);
  return (
    <>
      <Column fill style={{ minHeight: 120 }}>
        <MapView
          {...useMapLook()}
          initialCenter={start}
          initialZoom={13}
          pins={pins}
          selectedId={pins[0]?.id}
          onPress={setPoint}
        />
      </Column>
      <Column gap="s" style={{ padding: SPACE.l }}>
        <Text variant="small" color="quiet">
          Tap the map to put the pin where you meet.
        </Text>
        <TextField
          form={form}
          name="name"
          label="Name of the place"
          placeholder="North pitch, by the café"
          onSubmitEditing={submit}
        />
        <Checkbox label="Save as a venue that others can find" checked={shared} onChange={setShared} />
        <FormError form={form} />
        <Button kind="primary" label="Use this place" busy={form.formState.isSubmitting} onPress={submit} />
      </Column>
    </>
  );
}

/** A place by search, or by a pin that is dropped and named. */
export function PlacePicker({ onClose, ...props }: Props): ReactNode {
  const [dropping, setDropping] = useState(props.adjust !== undefined);
  function choose(place: ChosenPlace): void {
    props.onChoose(place);
    onClose();
  }
  return (
    <Sheet tall title={dropping ? 'Drop a pin' : 'Where is it?'} onClose={onClose}>
      {dropping ? (
        <PinDropper {...props} onChoose={choose} />
      ) : (
        <PlaceResults
          near={props.near}
          onPick={({ name, lat, lon }) => choose({ name, lat, lng: lon })}
          alternative={
            <MenuRow icon="map-marker-plus" title="Drop a pin on the map" onPress={() => setDropping(true)} />
          }
        />
      )}
    </Sheet>
  );
}
