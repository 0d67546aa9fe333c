import { contract, type EventDetail } from '@fieldday/core';
import { type ReactNode, useRef } from 'react';
import { type FieldErrors, type Resolver, useForm, useWatch } from 'react-hook-form';
import { load, useRead } from '@/data/reads';
import { PlacePreview, useHome } from '@/features/places';
import { Button } from '@/ui/button';
import { FormError, submitter, TextField } from '@/ui/form';
import { Notice } from '@/ui/notice';
import { Body, Footer, Screen } from '@/ui/screen';
import { useFormat } from '@/ui/use-format';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import { checkDraft, type Draft, type EventBody } from './draft';
import { useHandOver } from './hand-over';
import { eventChanged } from './queries';
import { CapacityField, PlaceField, SportsField, VisibilityField, WhoFields } from './what-fields';
import { RepeatFields, WhenFields } from './when-fields';

interface Props {
  start: Draft;
  editing?: EventDetail;
  /** Undefined when the person backed out. */
  save(body: EventBody): Promise<EventDetail | undefined>;
  onSaved(event: EventDetail): void;
}

const { locate } = contract.places;
const FOREVER = { staleTime: Number.POSITIVE_INFINITY };

const NAMES: Partial<Record<string, string>> = {
  startsAt: 'start',
  endsAt: 'end',
  capacity: 'spots',
  priceNote: 'price',
  repeat: 'last day',
};

export function EventForm({ start, editing, save, onSaved }: Props): ReactNode {
  const ownZone = useFormat().region.zone;
  const home = useHome();
  const knownZone = useRef(editing?.timeZone ?? ownZone);

  const resolver: Resolver<Draft, unknown, Draft> = (draft) => {
    const checked = checkDraft(draft, knownZone.current, new Date(), editing);
    if ('body' in checked) return { values: draft, errors: {} };
    const errors = Object.entries(checked.errors).map(([field, message]) => [
      field,
      { type: 'validate', message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Draft> };
  };
  const form = useForm({ defaultValues: start, resolver });
  const { isDirty, isSubmitting, errors } = form.formState;
  const release = useLeaveGuard(isDirty);

  const [place, sports] = useWatch({ control: form.control, name: ['place', 'sports'] });
  const at = { query: { lat: place?.lat ?? 0, lng: place?.lng ?? 0 } };
  knownZone.current =
    useRead(locate, at, { ...FOREVER, enabled: place !== null }).data?.timeZone ?? knownZone.current;

  const submit = submitter(form, async (draft) => {
    // Waited for here, so that a slow reply can never leave the times in another place's zone.
    knownZone.current = (await load(locate, at, FOREVER)).timeZone;
    const checked = checkDraft(draft, knownZone.current, new Date(), editing);
    if (!('body' in checked)) return form.trigger();
    const event = await save(checked.body);
    if (!event) return;
    eventChanged(event);
    if (event.visibility === 'public') useHandOver.setState({ saved: { lat: event.lat, lng: event.lng } });
    release();
    onSaved(event);
  });

  const toCheck = Object.keys(errors)
    .filter((field) => field !== 'root')
    .map((field) => NAMES[field] ?? field);
  const near = useHandOver((state) => state.near);
  return (
    <Screen
      title={editing ? 'Edit event' : 'Create event'}
      beside={<PlacePreview large point={place ?? near ?? home} sport={sports[0]} unpinned={!place} />}
    >
      <Body>
        <TextField form={form} name="title" label="Title" placeholder="Five-a-side after work" />
        <SportsField form={form} />
        <PlaceField form={form} />
        <WhenFields form={form} timeZone={knownZone.current} />
        {!editing && <RepeatFields form={form} timeZone={knownZone.current} />}
        <CapacityField form={form} />
        <WhoFields form={form} />
        <TextField
          form={form}
          name="description"
          label="Description (optional)"
          placeholder="What to bring, and how to find you"
          multiline
        />
        <TextField
          form={form}
          name="priceNote"
          label="Price (optional)"
          placeholder="€5 each for the pitch"
        />
        <VisibilityField form={form} />
      </Body>
      <Footer>
        {toCheck.length > 0 && <Notice tone="danger" text={`Check these above: ${toCheck.join(', ')}.`} />}
        <FormError form={form} />
        <Button
          kind="primary"
          label={editing ? 'Save changes' : 'Create event'}
          busy={isSubmitting}
          onPress={submit}
        />
      </Footer>
    </Screen>
  );
}
