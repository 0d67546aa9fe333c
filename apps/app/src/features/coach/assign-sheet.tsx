import { addDays, contract, periodOf } from '@fieldday/core';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { useProgrammes } from '@/features/builders';
import { Avatar } from '@/ui/avatar';
import { toggled } from '@/ui/choices';
import { Checkbox } from '@/ui/field';
import { DayField, FormField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { Column } from '@/ui/layout';
import { counted } from '@/ui/measures';
import { optionsOf, Select } from '@/ui/select';
import { TickRow } from '@/ui/tick-row';
import { toast } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { useClients } from './clients-view';

const { programmes, plan, coaching, week } = contract;
const schema = programmes.assign.body.extend({ id: z.string('Choose a programme.') });

/** Opens on a programme, or on a client. */
export function AssignSheet({
  programmeId,
  clientId,
  onClose,
}: {
  programmeId?: string;
  clientId?: string;
  onClose(): void;
}): ReactNode {
  const format = useFormat();
  const [all, clients] = [useProgrammes().items ?? [], useClients().items ?? []];
  const [idempotencyKey] = useState(randomUUID);
  const nextMonday = periodOf('week', addDays(format.today(), 6), 1).from;
  const form = useFormOf(schema, {
    id: programmeId,
    userIds: clientId ? [clientId] : [],
    startDate: nextMonday,
  });
  return (
    <FormSheet
      title="Assign a programme"
      onClose={onClose}
      form={form}
      action="Assign"
      save={async ({ id, ...body }) => {
        const { sessions } = await api(programmes.assign, { params: { id }, body, idempotencyKey });
        await refreshed(plan.list, week.get, coaching.clients, coaching.client);
        toast(`${counted(sessions, 'session')} planned for ${counted(body.userIds.length, 'client')}.`);
      }}
    >
      <FormField
        form={form}
        name="id"
        label="Programme"
        hint={all.length === 0 ? 'Build one first, under Programmes on the dashboard.' : undefined}
      >
        {(control) => (
          <Select
            {...control}
            icon="calendar"
            placeholder="Choose one"
            options={optionsOf(all, ({ title }) => title)}
          />
        )}
      </FormField>
      <DayField form={form} name="startDate" label="Day 1" />
      {!clientId && (
        <FormField form={form} name="userIds" label="Clients">
          {({ value, onChange }) => (
            <>
              <Checkbox
                label="All clients"
                checked={value.length > 0 && value.length === clients.length}
                onChange={(isAll) => onChange(isAll ? clients.map(({ id }) => id) : [])}
              />
              <Column style={{ marginHorizontal: -SPACE.l }}>
                {[...clients]
                  .sort((a, b) => a.person.displayName.localeCompare(b.person.displayName))
                  .map(({ id, person }) => (
                    <TickRow
                      key={id}
                      title={person.displayName}
                      checked={value.includes(id)}
                      onChange={() => onChange(toggled(value, id))}
                    >
                      <Avatar person={person} size={32} />
                    </TickRow>
                  ))}
              </Column>
            </>
          )}
        </FormField>
      )}
    </FormSheet>
  );
}
