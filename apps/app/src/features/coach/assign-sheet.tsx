import { addDays, contract, periodOf } from '@fieldday/core';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { useProgrammes } from '@/features/builders';
import { DayField, FormField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { counted } from '@/ui/measures';
import { optionsOf, Select } from '@/ui/select';
import { toast } from '@/ui/toast';
import { useFormat } from '@/ui/use-format';
import { ClientChoice } from './client-choice';
import { useClients } from './queries';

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
        const { sessions, clients: reached } = await api(programmes.assign, {
          params: { id },
          body,
          idempotencyKey,
        });
        await refreshed(plan.list, week.get, coaching.clients, coaching.client, coaching.week);
        const rest = body.userIds.length - reached;
        toast(
          `${counted(sessions, 'session')} planned for ${counted(reached, 'client')}.${rest > 0 ? ` ${rest} had it already.` : ''}`,
        );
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
          {(control) => <ClientChoice {...control} clients={clients} />}
        </FormField>
      )}
    </FormSheet>
  );
}
