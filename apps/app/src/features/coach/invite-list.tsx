import { contract, readInvitees } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useServerSettings } from '@/data/account';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { counted } from '@/ui/measures';
import { toast } from '@/ui/toast';

const { inviteMany, invites } = contract.coaching;

const schema = z.object({
  people: z.string().superRefine((text, context) => {
    const people = readInvitees(text);
    for (const { path, message } of inviteMany.body.safeParse({ people }).error?.issues ?? []) {
      const person = people[Number(path[1])];
      context.addIssue(person ? `${person.label}: ${message}` : message);
    }
  }),
});

function InviteListSheet({ onClose }: { onClose(): void }): ReactNode {
  const form = useFormOf(schema, { people: '' });
  const canMail = useServerSettings()?.mail !== 'off';
  const people = readInvitees(useWatch({ control: form.control, name: 'people' }));
  const mails = canMail ? people.filter(({ email }) => email).length : 0;
  return (
    <FormSheet
      title="Invite several"
      onClose={onClose}
      form={form}
      action={people.length > 0 ? `Invite ${counted(people.length, 'client')}` : 'Invite'}
      save={async () => {
        await api(inviteMany, { body: { people } });
        await refreshed(invites);
        toast(
          `${counted(people.length, 'invite')} made, ${mails || 'none'} by mail. They are under your clients.`,
        );
      }}
    >
      <TextField
        form={form}
        name="people"
        label="Your clients, one a line"
        placeholder={'Ana Example, ana@example.org\nBo Example'}
        hint={
          canMail
            ? 'Type them, or paste from a sheet. Each gets a code of their own, by mail if you give an address.'
            : 'Type them, or paste from a sheet. This server sends no mail, so you pass each code on yourself.'
        }
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
      />
    </FormSheet>
  );
}

export function InviteListButton(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Invite several" onPress={() => setOpen(true)} grow />
      {isOpen && <InviteListSheet onClose={() => setOpen(false)} />}
    </>
  );
}
