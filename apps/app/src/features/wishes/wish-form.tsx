import { contract, DAY_PART_NAMES, WISH_WEEKS, type Wish } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { allowNotifications } from '@/data/push';
import { useList } from '@/data/reads';
import { LEVELS, useHandOver } from '@/features/events';
import { chosenPlace, PlaceInput } from '@/features/places';
import { WeekdayPicker } from '@/ui/calendar';
import { ChooseMany, ChooseOne, Segments } from '@/ui/choices';
import { FormField, SportField } from '@/ui/form-fields';
import { FormBody, useFormOf } from '@/ui/form-frames';
import { Screen } from '@/ui/screen';
import { Chosen } from '@/ui/states';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';
import { refreshWishes } from './queries';

const { wishes } = contract;

const schema = wishes.create.body.omit({ lat: true, lng: true }).extend({ place: chosenPlace });

function WishForm({ wish, fromMap }: { wish?: Wish | undefined; fromMap?: boolean }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const profile = useMe().data?.profile;
  const near = useHandOver((state) => (fromMap ? state.near : undefined));
  const [idempotencyKey] = useState(randomUUID);
  const radii = [2, 5, 10, 25].map((distance) => Math.round(distance * format.units.length.size));
  const home = { name: profile?.homeName || 'Near home', lat: profile?.homeLat, lng: profile?.homeLng };
  const form = useFormOf(
    schema,
    wish
      ? { ...wish, place: { ...wish, name: wish.placeName } }
      : {
          sport: profile?.sports[0],
          level: 'any',
          weekdays: [1, 2, 3, 4, 5],
          times: ['evening'],
          radiusM: radii[1],
          place: near ? { ...near, name: 'The middle of the map' } : home,
        },
  );
  async function save({ place: { lat, lng }, ...fields }: z.output<typeof schema>): Promise<void> {
    const body = { ...fields, lat, lng };
    await (wish
      ? api(wishes.edit, { params: { id: wish.id }, body })
      : api(wishes.create, { body, idempotencyKey }));
    await refreshWishes();
    void allowNotifications();
  }
  const sport = form.watch('sport');
  return (
    <FormBody
      form={form}
      action={wish ? 'Save and renew' : 'Make the wish'}
      save={save}
      onSaved={() => navigation.dispatch(StackActions.popTo('Wishes'))}
    >
      <Text color="quiet">
        For {WISH_WEEKS} weeks you hear of games that fit, and get a proposal when enough people want the
        same. Others see only a count for an area of about {format.distance(3000)}.
      </Text>
      <SportField form={form} name="sport" label="Sport" preferred={profile?.sports} />
      <FormField form={form} name="level" label="Level">
        {({ value = 'any', ...control }) => (
          <Segments {...control} value={value} options={{ ...LEVELS, any: 'Any' }} />
        )}
      </FormField>
      <FormField form={form} name="weekdays" label="Days">
        {({ value = [], onChange }) => <WeekdayPicker value={value} onChange={onChange} />}
      </FormField>
      <FormField form={form} name="times" label="Times">
        {({ value = [], ...control }) => <ChooseMany {...control} value={value} options={DAY_PART_NAMES} />}
      </FormField>
      <FormField form={form} name="radiusM" label="Within">
        {({ label, value, onChange }) => (
          <ChooseOne
            label={label}
            options={Object.fromEntries([...radii, value].map((metres) => [metres, format.distance(metres)]))}
            value={String(value)}
            onChange={(metres) => onChange(Number(metres))}
          />
        )}
      </FormField>
      <FormField form={form} name="place" label="Around">
        {(control) => <PlaceInput {...control} sports={sport && [sport]} />}
      </FormField>
    </FormBody>
  );
}

export const NewWishScreen = ({ route }: StaticScreenProps<{ from?: 'map' } | undefined>): ReactNode => (
  <Screen title="Make a wish">
    <WishForm fromMap={route.params?.from === 'map'} />
  </Screen>
);

export function EditWishScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Your wish">
      <Chosen source={useList(wishes.list, {})} id={route.params.id} noun="wish">
        {(wish) => <WishForm wish={wish} />}
      </Chosen>
    </Screen>
  );
}
