import { contract, decisionTime, type EventDetail, type Gap, shortBy } from '@fieldday/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '@/data/api';
import { remember, useRead } from '@/data/reads';
import { Button } from '@/ui/button';
import type { Form } from '@/ui/form';
import { FieldGrid, FormField, NumberField } from '@/ui/form-fields';
import { Section } from '@/ui/layout';
import { counted } from '@/ui/measures';
import { Notice } from '@/ui/notice';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import type { Draft } from './draft';
import { organises } from './queries';

const { gap, fillGap, stopFilling } = contract.wishes;

const BEFORE: Record<string, string> = {
  1: '1 hour before',
  3: '3 hours before',
  6: '6 hours before',
  24: 'A day before',
  48: '2 days before',
};

export function MinimumFields({ form }: { form: Form<Draft> }): ReactNode {
  const minimum = useWatch({ control: form.control, name: 'minimum' });
  return (
    <FieldGrid>
      <NumberField
        form={form}
        name="minimum"
        label="Minimum (optional)"
        hint="With fewer, it is called off."
        placeholder="None"
        decimals={0}
      />
      {minimum !== null && (
        <FormField form={form} name="decideHours" label="Decided" hint="Everyone hears then.">
          {({ value, onChange, ...control }) => (
            <Select
              {...control}
              icon="clock-outline"
              options={{ [value]: `${value} hours before`, ...BEFORE }}
              value={String(value)}
              onChange={(hours) => onChange(Number(hours))}
            />
          )}
        </FormField>
      )}
    </FieldGrid>
  );
}

const FROM: Record<Gap['asked'][number]['reason'], string> = {
  waitlist: 'from waitlists',
  played: 'who played before',
  club: 'from the club',
  wish: 'by their wishes',
};

function FillGap({ id }: { id: string }): ReactNode {
  const input = { params: { id } };
  const { asking, asked = [] } = useRead(gap, input, { refetchInterval: 60_000 }).data ?? {};
  const toggle = useAction(async () => {
    const now = await api(asking ? stopFilling : fillGap, input);
    remember(gap, input, now);
    if (!asking && !now.asking) toast('There is nobody left to ask. Share its link.');
  });
  return (
    <Section title="Short of players">
      <Text variant="small" color="quiet" aria-live="polite">
        {asked.length > 0 &&
          `Asked so far: ${asked.map(({ count, reason }) => `${count} ${FROM[reason]}`).join(', ')}. `}
        {asking
          ? 'A few more are asked in each round, until it has enough.'
          : 'Offer the seats in turn to waitlists, past players, the club, and people nearby who wish for such a game.'}
      </Text>
      <Button
        icon={asking ? 'stop' : 'bullhorn-outline'}
        label={asking ? 'Stop asking' : 'Fill the gap'}
        busy={toggle.busy}
        onPress={toggle.run}
      />
    </Section>
  );
}

export function Quorum({ event }: { event: EventDetail }): ReactNode {
  const format = useFormat();
  const { minimum, decided, status } = event;
  const missing = shortBy(event);
  if (status !== 'scheduled') return null;
  const when = format.moment(decisionTime(event).toISOString());
  return (
    <>
      {minimum !== null && decided && <Notice tone="good" text="It's on." />}
      {minimum !== null && !decided && (
        <Notice
          icon="clock-outline"
          text={`${missing > 0 ? `It needs ${counted(missing, 'more player')}` : `It has the ${minimum} that it needs`}. Decision: ${when}.`}
        />
      )}
      {missing > 0 && organises(event) && (minimum !== null || !event.club) && <FillGap id={event.id} />}
    </>
  );
}
