import { type Club, contract, type EventDetail } from '@fieldday/core';
import { type ReactNode, useRef } from 'react';
import { type FieldErrors, type Resolver, useForm, useWatch } from 'react-hook-form';
import { load, useRead } from '@/data/reads';
import { usePlanAccess } from '@/features/billing';
import { PlacePreview, useHome } from '@/features/places';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/field';
import { FormError, submitter, TextField } from '@/ui/form';
import { FormField } from '@/ui/form-fields';
import { Notice } from '@/ui/notice';
import { Body, Footer, Screen } from '@/ui/screen';
import { useFormat } from '@/ui/use-format';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import type { Draft } from './draft';
import { checkDraft, type EventBody } from './draft-check';
import { useHandOver } from './hand-over';
import { MinimumFields } from './minimum';
import { eventChanged } from './queries';
import { ClashWarning, SessionFields, TeamField } from './sessions/session-fields';
import { CapacityField, PlaceField, SportsField, VisibilityField, WhoFields } from './what-fields';
import { RepeatFields, WhenFields } from './when-fields';

interface Props {
  start: Draft;
  editing?: EventDetail;
  /** Makes it a session of this club. */
  club?: Club | undefined;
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
  decideHours: 'decided',
  priceNote: 'price',
  repeat: 'repeats',
};

export function EventForm({ start, editing, club, save, onSaved }: Props): ReactNode {
  const ownZone = useFormat().region.zone;
  const home = useHome();
  const knownZone = useRef(editing?.timeZone ?? club?.timeZone ?? ownZone);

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
    const event = await save({ ...checked.body, clubId: club?.id });
    if (!event) return;
    eventChanged(event);
    if (event.visibility === 'public') useHandOver.setState({ saved: { lat: event.lat, lng: event.lng } });
    release();
    onSaved(event);
  });

  const toCheck = Object.keys(errors)
    .filter((field) => field !== 'root')
    .map((field) => NAMES[field] ?? field);
  const isCoach = usePlanAccess('pro') === 'full' && !club;
  const noun = club ? 'session' : 'event';
  const near = useHandOver((state) => state.near);
  return (
    <Screen
      title={`${editing ? 'Edit' : 'Create'} ${noun}`}
      beside={<PlacePreview large point={place ?? near ?? home} sport={sports[0]} unpinned={!place} />}
    >
      <Body>
        <TextField
          form={form}
          name="title"
          label="Title"
          placeholder={club ? 'Tuesday training' : 'Five-a-side after work'}
        />
        {club && <TeamField form={form} club={club} />}
        <SportsField form={form} />
        <PlaceField form={form} />
        <WhenFields form={form} timeZone={knownZone.current} />
        {!editing && <RepeatFields form={form} timeZone={knownZone.current} />}
        {club && <SessionFields form={form} club={club} coachName={editing?.session?.coachName} />}
        <CapacityField form={form} isSession={Boolean(club)} />
        <MinimumFields form={form} />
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
        <VisibilityField form={form} isSession={Boolean(club)} />
        {isCoach && (
          <FormField form={form} name="isPro" label="Pro">
            {({ value, onChange }) => (
              <Checkbox label="Promote it: a larger pin, and a Pro tag" checked={value} onChange={onChange} />
            )}
          </FormField>
        )}
      </Body>
      <Footer>
        {club && <ClashWarning form={form} club={club} timeZone={knownZone.current} editing={editing} />}
        {toCheck.length > 0 && <Notice tone="danger" text={`Check these above: ${toCheck.join(', ')}.`} />}
        <FormError form={form} />
        <Button
          kind="primary"
          label={editing ? 'Save changes' : `Create ${noun}`}
          busy={isSubmitting}
          onPress={submit}
        />
      </Footer>
    </Screen>
  );
}
