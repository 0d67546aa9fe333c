import { contract, type TargetType } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { create } from 'zustand';
import { api } from '@/data/api';
import { refresh } from '@/data/reads';
import { Button } from '@/ui/button';
import { ChooseOne } from '@/ui/choices';
import { FormError, submitter, TextField } from '@/ui/form';
import type { MenuItem } from '@/ui/menu';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { TARGET_NAMES } from './labels';

interface Target {
  targetType: TargetType;
  targetId: string;
}

const REASONS = {
  spam: 'Spam or scam',
  abuse: 'Harassment or hate',
  unsafe: 'Sexual or violent',
  fake: 'Impersonation',
  other: 'Something else',
};

const useReporting = create<{ target?: Target | undefined }>(() => ({}));
const close = (): void => useReporting.setState({ target: undefined });

/** The entry for any menu from which something can be reported. */
export function reportItem(targetType: TargetType, targetId: string): MenuItem {
  return {
    icon: 'flag-outline',
    title: `Report ${TARGET_NAMES[targetType]}`,
    danger: true,
    onPress: () => useReporting.setState({ target: { targetType, targetId } }),
  };
}

function ReportSheet({ target }: { target: Target }): ReactNode {
  const [kind, setKind] = useState<keyof typeof REASONS>('spam');
  const form = useForm({ defaultValues: { reason: '' } });
  const submit = submitter(form, async ({ reason }) => {
    await api(contract.moderation.report, {
      body: { ...target, reason: [REASONS[kind], reason.trim()].filter(Boolean).join(': ') },
    });
    close();
    refresh(contract.feed.home, contract.feed.byAuthor, contract.feed.get);
    toast('Thank you. A moderator will look at it.');
  });
  return (
    <Sheet
      title={`Report this ${TARGET_NAMES[target.targetType]}`}
      onClose={close}
      footer={
        <Button kind="primary" label="Send report" busy={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <Text color="quiet">Its author isn't told who reported it.</Text>
      <ChooseOne<typeof kind> label="Reason" options={REASONS} value={kind} onChange={setKind} />
      <TextField form={form} name="reason" label="Details (optional)" multiline />
      <FormError form={form} />
    </Sheet>
  );
}

export function ReportHost(): ReactNode {
  const target = useReporting((state) => state.target);
  return target && <ReportSheet target={target} />;
}
