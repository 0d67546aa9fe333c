import { type CoachProfile, contract } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { refreshed, useRead } from '@/data/reads';
import { PlanGate } from '@/features/billing';
import { chosenPlace, PlaceInput } from '@/features/places';
import { Button } from '@/ui/button';
import { ChooseMany } from '@/ui/choices';
import { TextField } from '@/ui/form';
import { FormField } from '@/ui/form-fields';
import { FormBody, useFormOf } from '@/ui/form-frames';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Tag } from '@/ui/notice';
import { Panel } from '@/ui/panels';
import { Screen } from '@/ui/screen';
import { SportPicker } from '@/ui/sport-picker';
import { SportList } from '@/ui/sports';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useDeletion } from '@/ui/use-action';

const { coaching, map } = contract;
const schema = coaching.saveProfile.body
  .omit({ lat: true, lng: true, placeName: true })
  .extend({ place: chosenPlace });

const SPECIALITIES = [
  'Beginners',
  'Strength',
  'Endurance',
  'Technique',
  'Weight loss',
  'Mobility',
  'Back from injury',
  'Competition',
  'Nutrition',
  'Over 50',
  'Pre- and postnatal',
  'Online',
];

const refreshProfile = (): Promise<unknown> => refreshed(coaching.profile, map.search);

function CoachProfileForm({ profile }: { profile: CoachProfile | null }): ReactNode {
  const navigation = useNavigation();
  const own = useMe().data?.profile?.sports ?? [];
  const form = useFormOf(
    schema,
    profile
      ? { ...profile, place: { name: profile.placeName, lat: profile.lat, lng: profile.lng } }
      : { headline: '', sports: own.slice(0, 3), specialities: [] },
  );
  const sports = useWatch({ control: form.control, name: 'sports' });
  const remove = useDeletion(
    'Take your coach profile down?',
    'Your pin leaves the map. Your clients stay.',
    async () => {
      await api(coaching.deleteProfile).then(refreshProfile);
      navigation.goBack();
    },
    'Yes, take it down',
  );
  return (
    <FormBody
      form={form}
      action="Publish profile"
      save={({ place: { name, lat, lng }, ...fields }) =>
        api(coaching.saveProfile, { body: { ...fields, lat, lng, placeName: name } }).then(refreshProfile)
      }
    >
      <TextField
        form={form}
        name="headline"
        label="Headline"
        placeholder="Running and strength, for people with jobs"
      />
      <FormField
        form={form}
        name="place"
        label="Your pin"
        hint="Everyone sees it on the map, so choose a gym or a park rather than your home."
      >
        {(control) => <PlaceInput {...control} sports={sports} />}
      </FormField>
      <FormField form={form} name="sports" label="Sports that you coach">
        {(control) => <SportPicker {...control} preferred={own} shortlist={8} />}
      </FormField>
      <FormField form={form} name="specialities" label="Specialities">
        {({ value = [], ...control }) => (
          <ChooseMany
            {...control}
            value={value}
            options={Object.fromEntries([...SPECIALITIES, ...value].map((name) => [name, name]))}
          />
        )}
      </FormField>
      <TextField
        form={form}
        name="about"
        label="About your coaching"
        placeholder="Qualifications, how you work, prices"
        multiline
      />
      {profile && <Button kind="danger" label="Take my profile down" onPress={remove.run} />}
    </FormBody>
  );
}

export function CoachProfileScreen(): ReactNode {
  const query = useRead(coaching.profile, { params: { id: useMe().data?.id ?? '' } });
  return (
    <Screen title="Coach profile">
      <PlanGate plan="pro">
        <Loaded query={query}>{({ profile }) => <CoachProfileForm profile={profile} />}</Loaded>
      </PlanGate>
    </Screen>
  );
}

/** On someone's profile, if they coach. */
export function CoachCard({
  userId,
  onEnquire,
}: {
  userId: string;
  onEnquire?: (() => void) | undefined;
}): ReactNode {
  const profile = useRead(coaching.profile, { params: { id: userId } }).data?.profile;
  if (!profile) return null;
  return (
    <Panel title="Coach">
      <Text variant="heading">{profile.headline}</Text>
      {profile.specialities.length > 0 && (
        <Row wrap gap="xs">
          {profile.specialities.map((name) => (
            <Tag key={name} label={name} />
          ))}
        </Row>
      )}
      {profile.about ? <Text>{profile.about}</Text> : null}
      <SportList sports={profile.sports} />
      <Row>
        <Icon name="map-marker" color="quiet" />
        <Text variant="small">{profile.placeName}</Text>
      </Row>
      {onEnquire && <Button icon="whistle" label="Ask about coaching" onPress={onEnquire} />}
    </Panel>
  );
}
