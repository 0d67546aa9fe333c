import { contract, type LatLng } from '@fieldday/core';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { api } from '@/data/api';
import { locateMe } from '@/data/my-location';
import { remember } from '@/data/reads';
import { pinAt, useHome, useMapLook } from '@/features/places';
import { type MapHandle, MapView } from '@/platform/map';
import { IconButton } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { Field } from '@/ui/field';
import { TextField } from '@/ui/form';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { toast } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';

const { settings, addZone } = contract.analysis;
const RADII = [200, 500, 1000, 2000];

export function ZoneSheet({ onClose }: { onClose(): void }): ReactNode {
  const format = useFormat();
  const map = useRef<MapHandle>(null);
  const [center, setCenter] = useState<LatLng>(useHome());
  const [radiusM, setRadiusM] = useState(500);
  const form = useFormOf(addZone.body.pick({ name: true }), { name: 'Home' });
  const drawn = useMemo(
    () => ({ circle: { center, radiusM }, pins: [pinAt(center, 'other', 'zone', 'The hidden place')] }),
    [center, radiusM],
  );
  async function goToMe(): Promise<void> {
    const here = await locateMe({ ask: true });
    if (!here) return toast("Your location isn't available. Tap the map instead.");
    setCenter(here);
    map.current?.moveTo(here);
  }
  return (
    <FormSheet
      title="Add a privacy zone"
      onClose={onClose}
      form={form}
      action="Hide this place"
      save={async ({ name }) =>
        remember(settings, {}, await api(addZone, { body: { name, ...center, radiusM } }))
      }
    >
      <Field label="Place" hint="Tap the map to move it.">
        <View style={{ height: 280, overflow: 'hidden' }}>
          <MapView
            ref={map}
            {...useMapLook()}
            {...drawn}
            initialCenter={center}
            initialZoom={12.5}
            onPress={setCenter}
          />
          <View style={{ position: 'absolute', top: SPACE.s, left: SPACE.s }}>
            <IconButton floating icon="crosshairs-gps" label="Use where I am" onPress={goToMe} />
          </View>
        </View>
      </Field>
      <Field label="Radius">
        <Segments
          label="Radius"
          options={Object.fromEntries(RADII.map((radius) => [radius, format.distance(radius)]))}
          value={String(radiusM)}
          onChange={(radius) => setRadiusM(Number(radius))}
        />
      </Field>
      <TextField form={form} name="name" label="Name" />
    </FormSheet>
  );
}
