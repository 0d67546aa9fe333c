import { contract, MAX_CHECK_IN_PHOTOS, MEASUREMENTS } from '@fieldday/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refreshed, useList } from '@/data/reads';
import { type Attachment, Attachments, keysOf } from '@/features/uploads';
import { Button } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { Field } from '@/ui/field';
import { TextField } from '@/ui/form';
import { FieldGrid, FormField, NumberField } from '@/ui/form-fields';
import { FormBody, useFormOf } from '@/ui/form-frames';
import { List } from '@/ui/list';
import { Footer, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { SPACE } from '@/ui/tokens';
import { useDeletion } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { CheckInCard, FEELINGS, PARTS, tapeUnit } from './check-in-card';
import { useMyCoaching } from './queries';

const { followUps, analysis, goals } = contract;

const refreshCheckIns = (): Promise<unknown> =>
  refreshed(followUps.checkIns, followUps.mine, analysis.weights, goals.list);

export function NewCheckInScreen(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const form = useFormOf(followUps.checkIn.body, { measurements: {} });
  const [[files, setFiles], [idempotencyKey]] = [useState<Attachment[]>([]), useState(randomUUID)];
  return (
    <Screen title="Check in">
      <FormBody
        form={form}
        action="Send to my coach"
        save={(values) =>
          api(followUps.checkIn, { body: { ...values, photoKeys: keysOf(files) }, idempotencyKey }).then(
            refreshCheckIns,
          )
        }
        onSaved={() => navigation.dispatch(StackActions.popTo('CheckIns'))}
      >
        <FormField form={form} name="feeling" label="How was your week?">
          {({ label, value, onChange }) => (
            <Segments<string>
              label={label}
              options={FEELINGS}
              value={String(value)}
              onChange={(feeling) => onChange(Number(feeling))}
            />
          )}
        </FormField>
        <TextField
          form={form}
          name="note"
          label="Anything to tell?"
          placeholder="Sleep, aches, wins, questions"
          multiline
        />
        <FieldGrid>
          <NumberField form={form} name="weightKg" label="Weight" unit={format.units.weight} />
          {MEASUREMENTS.map((part) => (
            <NumberField
              key={part}
              form={form}
              name={`measurements.${part}`}
              label={PARTS[part]}
              unit={tapeUnit(format)}
              decimals={1}
            />
          ))}
        </FieldGrid>
        <Field label="Photos" hint="Only you and your coach see them.">
          <Attachments files={files} onChange={setFiles} maxPhotos={MAX_CHECK_IN_PHOTOS} />
        </Field>
      </FormBody>
    </Screen>
  );
}

function DeleteButton({ id }: { id: string }): ReactNode {
  const remove = useDeletion('Delete this check-in?', 'Its photos go with it, for your coach too.', () =>
    api(followUps.deleteCheckIn, { params: { id } }).then(refreshCheckIns),
  );
  return (
    <Button
      kind="plain"
      label="Delete"
      onPress={remove.run}
      style={{ alignSelf: 'flex-end', marginVertical: -SPACE.s }}
    />
  );
}

export function CheckInsScreen(): ReactNode {
  const navigation = useNavigation();
  const source = useList(followUps.checkIns, {});
  return (
    <Screen title="Check-ins">
      <List
        reading
        source={source}
        row={(checkIn) => (
          <CheckInCard checkIn={checkIn} before={source.items?.[source.items.indexOf(checkIn) + 1]}>
            <DeleteButton id={checkIn.id} />
          </CheckInCard>
        )}
        empty={
          <Empty
            icon="clipboard-check-outline"
            title="No check-ins yet"
            text="Once a week, tell your coach how it goes."
          />
        }
      />
      {useMyCoaching() && (
        <Footer>
          <Button kind="primary" label="Check in" onPress={() => navigation.navigate('NewCheckIn')} />
        </Footer>
      )}
    </Screen>
  );
}
