import { contract, MINIMUM_AGE, type OwnProfile } from '@fieldday/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { z } from 'zod';
import { api } from '@/data/api';
import { refreshEverything, remember } from '@/data/reads';
import { upload } from '@/data/upload';
import { deviceRegion } from '@/platform/region';

const { saveProfile: route, me } = contract.people;
const { displayName, sports, bio } = route.body.shape;

const draft = z.object({
  displayName,
  bio: bio.unwrap(),
  sports: sports.min(1, 'Choose at least one sport.'),
  home: z.object({ name: z.string(), lat: z.number(), lng: z.number() }, 'Choose your home city.'),
  /** The stored photo's address, or that of a new one on this device. */
  photo: z.object({ uri: z.string(), isNew: z.boolean() }).nullable(),
  oldEnough: z.boolean().refine(Boolean, `Fieldday is for people aged ${MINIMUM_AGE} and over.`),
});

export type ProfileDraft = z.output<typeof draft>;

export function useProfileForm(
  profile: OwnProfile | null | undefined,
  suggestedName = '',
): UseFormReturn<ProfileDraft> {
  return useForm({
    resolver: zodResolver(draft),
    mode: 'onChange',
    delayError: 800,
    defaultValues: {
      displayName: profile?.displayName ?? suggestedName,
      bio: profile?.bio ?? '',
      sports: profile?.sports ?? [],
      home: profile ? { name: profile.homeName, lat: profile.homeLat, lng: profile.homeLng } : undefined,
      photo: profile?.avatarUrl ? { uri: profile.avatarUrl, isNew: false } : null,
      oldEnough: Boolean(profile),
    },
  });
}

export async function saveProfile(
  { home, photo, oldEnough: _asked, ...fields }: ProfileDraft,
  { first }: { first: boolean },
): Promise<void> {
  const avatarKey =
    photo && (photo.isNew ? (await upload({ type: 'image', uri: photo.uri })).key : undefined);
  const body = {
    ...fields,
    avatarKey,
    homeName: home.name,
    homeLat: home.lat,
    homeLng: home.lng,
    timeZone: deviceRegion().zone,
  };
  remember(me, {}, await api(route, { body: first ? { ...body, ageConfirmed: true } : body }));
  // The name and face appear wherever this person does.
  refreshEverything();
}
