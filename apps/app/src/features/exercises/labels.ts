import type { Exercise, LoggedSet, Measure, Prescription } from '@fieldday/core';
import type { Format } from '@/ui/format';
import { spoken, stopwatch, type Unit } from '@/ui/measures';

const wordsOf = (id: string): string => (id[0] ?? '').toUpperCase() + id.slice(1).replaceAll('_', ' ');

export const namesOf = <Id extends string>(ids: readonly Id[]): Record<Id, string> =>
  Object.fromEntries(ids.map((id) => [id, wordsOf(id)])) as Record<Id, string>;

export const MEASURES: Record<Measure, string> = { reps: 'Reps', time: 'Time', distance: 'Distance' };

/** Tracks and pools are in metres everywhere. */
export const METRES: Unit = { name: 'm', size: 1 };
export const SECONDS: Unit = { name: 's', size: 1 };

export const aboutExercise = ({ muscles, equipment }: Exercise): string =>
  [muscles.slice(0, 3).map(wordsOf).join(', '), equipment !== 'other' && wordsOf(equipment)]
    .filter(Boolean)
    .join(' · ');

export const measureOf = ({ reps, distanceM, durationSec }: LoggedSet): Measure | undefined =>
  distanceM ? 'distance' : reps ? 'reps' : durationSec ? 'time' : undefined;

const timeOf = (seconds: number): string =>
  seconds < 100 ? `${seconds} s` : seconds % 60 === 0 ? `${seconds / 60} min` : stopwatch(seconds);

function amountOf(
  format: Format,
  { reps, repsMax, durationSec, distanceM }: LoggedSet & { repsMax?: number | null },
): string {
  return [
    typeof reps === 'number' && (repsMax && repsMax !== reps ? `${reps}–${repsMax}` : String(reps)),
    distanceM && (distanceM < 2000 ? `${format.number(distanceM)} m` : spoken(format.length(distanceM))),
    durationSec && timeOf(durationSec),
  ]
    .filter(Boolean)
    .join(' in ');
}

/** "8 × 60 kg". */
const describeSet = (format: Format, set: LoggedSet): string =>
  [amountOf(format, set), set.loadKg && spoken(format.weight(set.loadKg))].filter(Boolean).join(' × ') ||
  'Done';

/** "3 × 8–10 · 60 kg · effort 8 · rest 90 s". */
export function describeItem(format: Format, item: Prescription): string {
  const { sets, loadKg, effort, restSec, superset } = item;
  const amount = amountOf(format, item);
  return [
    amount ? `${sets} × ${amount}` : `${sets} ${sets === 1 ? 'set' : 'sets'}`,
    loadKg && spoken(format.weight(loadKg)),
    effort && `effort ${format.number(effort, 1)}`,
    superset ? 'then straight to the next' : restSec > 0 && sets > 1 && `rest ${timeOf(restSec)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A, B1, B2, C: the items of a superset share a letter. */
export function lettersOf(items: { superset?: boolean | undefined }[]): string[] {
  let [group, place] = [-1, 0];
  return items.map(({ superset }, index) => {
    const continues = items[index - 1]?.superset;
    [group, place] = continues ? [group, place + 1] : [group + 1, 1];
    const isGrouped = continues || (superset && index < items.length - 1);
    return String.fromCharCode(65 + (group % 26)) + (isGrouped ? place : '');
  });
}

/** Equal sets in a row are told once: "3 sets of 8 × 60 kg · 6 × 60 kg". */
export function describeSets(format: Format, sets: LoggedSet[]): string {
  const runs: [text: string, count: number][] = [];
  for (const set of sets) {
    const [text, last] = [describeSet(format, set) + (set.warmUp ? ' (warm-up)' : ''), runs.at(-1)];
    if (last?.[0] === text) last[1]++;
    else runs.push([text, 1]);
  }
  return runs.map(([text, count]) => (count > 1 ? `${count} sets of ${text}` : text)).join(' · ');
}
