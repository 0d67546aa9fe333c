import { contract, type Day, type MyCoach, type Routine } from '@fieldday/core';
import { randomUUID } from 'expo-crypto';
import { enqueue, useQueued, whenSent } from '@/data/outbox';
import { KEPT } from '@/data/query-client';
import { refreshed, useRead } from '@/data/reads';

const { mine, tick } = contract.followUps;

whenSent(tick, () => refreshed(mine));

/** Null without a coach, and undefined until that is known. Ticks that are waiting to be sent show as made. */
export function useMyCoaching(): (MyCoach & Routine) | null | undefined {
  const coaching = useRead(mine, {}, KEPT).data?.coaching;
  const waiting = useQueued(tick).filter(({ refusal }) => !refusal);
  if (!coaching) return coaching;
  let { ticks } = coaching;
  for (const {
    input: { params, body },
  } of waiting)
    ticks = [
      ...ticks.filter(({ id, day }) => id !== params.id || day !== params.day),
      ...(body.done ? [params] : []),
    ];
  return { ...coaching, ticks };
}

export const queueTick = (id: string, day: Day, done: boolean, text: string): Promise<void> =>
  enqueue(
    tick,
    { params: { id, day }, body: { done } },
    { id: randomUUID(), title: done ? 'Ticked off' : 'Tick taken back', text },
  );
