import { type Activity, contract, type NewActivity, type NewWorkout } from '@fieldday/core';
import { enqueue, whenSent } from '@/data/outbox';
import { refreshTraining } from '@/data/training';
import { writeToHealth } from '@/features/health';
import type { Format } from '@/ui/format';
import { toast } from '@/ui/toast';
import { oneLine, titleOf } from './labels';

const { create } = contract.activities;

function showSent({ duplicateOf }: Activity): Promise<unknown> {
  if (duplicateOf) toast('You had this outing already, so it counts once. Review it to keep both.');
  return refreshTraining();
}

whenSent(create, showSent);
whenSent(contract.workouts.log, showSent);

type Entered = Pick<Activity, 'id' | 'source' | 'sport' | 'startedAt' | 'durationSec'> &
  Pick<NewActivity, 'distanceM' | 'calories' | 'steps'>;

/** A phone counts a recorded outing by itself, so only typed entries are written. */
export async function mirrorToHealth({
  id,
  source,
  sport,
  startedAt,
  durationSec,
  distanceM = null,
  calories = null,
  steps = null,
}: Entered): Promise<void> {
  if (source === 'manual')
    await writeToHealth((store) =>
      store.saveWorkout({ id, sport, startedAt, durationSec, distanceM, calories, steps }),
    );
}

/** Resolves once it is safe on the device, with or without a connection. */
export async function queueActivity(format: Format, body: NewActivity & { id: string }): Promise<void> {
  await enqueue(create, { body }, { id: body.id, title: titleOf(body), text: oneLine(format, body) });
  await mirrorToHealth(body);
}

export async function queueWorkout(format: Format, body: NewWorkout & { id: string }): Promise<void> {
  await enqueue(
    contract.workouts.log,
    { body },
    { id: body.id, title: titleOf(body), text: oneLine(format, body) },
  );
  await mirrorToHealth({ ...body, source: 'manual' });
}
