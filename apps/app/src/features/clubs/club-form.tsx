import { type Club, clubFields, contract } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { upload } from '@/data/upload';
import { PlanGate } from '@/features/billing';
import { chosenPlace, PlaceInput } from '@/features/places';
import { pickPhotos } from '@/platform/photos';
import { ClubLogo } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { TextField } from '@/ui/form';
import { FormField } from '@/ui/form-fields';
import { FormBody, useFormOf } from '@/ui/form-frames';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SportPicker } from '@/ui/sport-picker';
import { Loaded } from '@/ui/states';
import { toastError } from '@/ui/toast';
import { clubChanged } from './queries';

const { clubs } = contract;
const schema = clubFields
  .pick({ name: true, description: true, sports: true, visibility: true })
  .extend({ place: chosenPlace, logoUrl: z.string().nullable() });

function ClubForm({ club }: { club?: Club }): ReactNode {
  const navigation = useNavigation();
  const own = useMe().data?.profile?.sports ?? [];
  const form = useFormOf(
    schema,
    club
      ? { ...club, place: { name: club.address, lat: club.lat, lng: club.lng } }
      : { name: '', description: '', sports: own.slice(0, 1), visibility: 'approval', logoUrl: null },
  );
  const [name, sports, visibility] = useWatch({
    control: form.control,
    name: ['name', 'sports', 'visibility'],
  });
  const logoBefore = useRef(club?.logoUrl ?? null).current;

  async function save({ place, logoUrl, ...fields }: z.output<typeof schema>): Promise<Club> {
    const logoKey =
      logoUrl === logoBefore ? undefined : logoUrl && (await upload({ type: 'image', uri: logoUrl })).key;
    const body = { ...fields, logoKey, lat: place.lat, lng: place.lng, address: place.name };
    return clubChanged(
      await (club ? api(clubs.edit, { params: { id: club.id }, body }) : api(clubs.create, { body })),
    );
  }

  return (
    <FormBody
      form={form}
      action={club ? 'Save changes' : 'Create club'}
      save={save}
      onSaved={({ id }) =>
        club ? navigation.goBack() : navigation.dispatch(StackActions.replace('Club', { id }))
      }
    >
      <FormField
        form={form}
        name="logoUrl"
        label="Logo"
        hint="It marks the club and its sessions on the map."
      >
        {({ value, onChange }) => (
          <Row gap="l" wrap>
            <ClubLogo size={80} club={{ name, logoUrl: value }} />
            <Button
              icon="camera"
              label={value ? 'Change logo' : 'Add a logo'}
              onPress={() =>
                pickPhotos(1, { square: true }).then(([picked]) => picked && onChange(picked.uri), toastError)
              }
            />
            {value && <Button kind="plain" label="Remove" onPress={() => onChange(null)} />}
          </Row>
        )}
      </FormField>
      <TextField form={form} name="name" label="Name" autoCapitalize="words" />
      <FormField form={form} name="sports" label="Sports">
        {(control) => <SportPicker {...control} preferred={own} shortlist={8} />}
      </FormField>
      <FormField
        form={form}
        name="place"
        label="Home ground"
        hint="The club's pin, and where its sessions are unless you choose another place."
      >
        {(control) => <PlaceInput {...control} sports={sports} />}
      </FormField>
      <FormField
        form={form}
        name="visibility"
        label="Who can join"
        hint={
          visibility === 'public'
            ? 'Anyone, at once. Members see the calendar and the names of adults.'
            : 'Staff approve each request. The invite link skips that.'
        }
      >
        {(control) => <Segments {...control} options={{ approval: 'By approval', public: 'Anyone' }} />}
      </FormField>
      <TextField
        form={form}
        name="description"
        label="About the club (optional)"
        placeholder="Who it is for, when you train, what it costs"
        multiline
      />
    </FormBody>
  );
}

export const NewClubScreen = (): ReactNode => (
  <Screen title="Create a club">
    <PlanGate plan="club">
      <ClubForm />
    </PlanGate>
  </Screen>
);

export function EditClubScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Edit club">
      <Loaded query={useRead(clubs.get, { params: { id: params.id } })}>
        {(club) => <ClubForm club={club} />}
      </Loaded>
    </Screen>
  );
}
