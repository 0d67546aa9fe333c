import { contract, type WeekSwitches } from '@fieldday/core';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { refresh, remember, useRead } from '@/data/reads';
import { TickRow } from '@/ui/tick-row';
import { useAction } from '@/ui/use-action';

const { week } = contract;

const WORDS: Record<keyof WeekSwitches, { title: string; text: string }> = {
  recordsOnce: {
    title: 'Record once',
    text: "A recorded, synced or imported activity completes its planned session and confirms you at its event, in a club's register too.",
  },
  suggestsCompany: {
    title: 'Suggest events for my sessions',
    text: 'A planned session shows nearby events of its sport and day.',
  },
  sharesWithCoach: {
    title: 'Share my games and club sessions',
    text: "Your coach sees when you play, to plan around it. They never see a private event's name or place, or your children's sessions.",
  },
};

export function WeekSwitch({ name }: { name: keyof WeekSwitches }): ReactNode {
  const switches = useRead(week.switches, {}).data;
  const change = useAction(async (isOn: boolean) => {
    remember(week.switches, {}, await api(week.setSwitches, { body: { [name]: isOn } }));
    refresh(week.company);
  });
  return switches ? <TickRow {...WORDS[name]} checked={switches[name]} onChange={change.run} /> : null;
}
