import type { Invitee } from '../contract/coaching';
import type { Prescription } from '../contract/library';
import type { LoggedSet } from '../contract/workouts';
import { addDays, type Day, weekdayOf } from './days';
import { KG_PER_POUND, roundTo } from './numbers';

export const ADHERENCE_DAYS = 28;
export const INVITE_DAYS = 7;

/** Without letters and digits that are taken for each other. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const ADDRESS = /[^\s,;<>"()]*@[^\s,;<>"()]*/g;

/** A list as it is typed, or pasted from a sheet or a mail's recipients. An address counts once. */
export function readInvitees(text: string): Invitee[] {
  const people = text
    .split(/[\r\n]+/)
    .flatMap((line) => (line.split('@').length > 2 ? (line.match(/[^@]*@[^\s,;]*|[^@]+$/g) ?? []) : line))
    .flatMap((entry) => {
      const email = entry.match(ADDRESS)?.[0].toLowerCase();
      const name = entry
        .replace(ADDRESS, '')
        .replace(/[\s,;<>"()]+/g, ' ')
        .trim();
      const label = name || email?.slice(0, 60);
      return label ? { label, email } : [];
    });
  return people.filter(({ email }, at) => !email || people.findIndex((one) => one.email === email) === at);
}

/** Zero while nothing has been due. */
export const adherencePercent = (done: number, missed: number): number =>
  Math.round((100 * done) / (done + missed || 1));

const isMultiple = (value: number, step: number): boolean =>
  Math.abs(value - step * Math.round(value / step)) < 1e-5;

/** To what plates can make: the nearest half kilogram, or the nearest pound of a load that was set in pounds. */
function scaledLoad(kg: number, percent: number): number {
  const step = isMultiple(kg, KG_PER_POUND / 4) && !isMultiple(kg, 0.01) ? KG_PER_POUND : 0.5;
  return roundTo(step * Math.round((kg * percent) / 100 / step), 6);
}

export function withLoad(items: Prescription[], percent: number): Prescription[] {
  if (percent === 100) return items;
  return items.map((item) => ({
    ...item,
    loadKg: item.loadKg && scaledLoad(item.loadKg, percent),
  }));
}

/** A check-in that is sent this many days early stands for its week's. */
const EARLY_DAYS = 2;

/** All days are the client's own. `since` is when the coaching began, and `last` their latest check-in. */
export function isCheckInDue(
  weekday: number | null,
  { today, since, last }: { today: Day; since: Day; last: Day | null },
): boolean {
  if (!weekday) return false;
  const dueDay = addDays(today, -((weekdayOf(today) - weekday + 7) % 7));
  return last ? last < addDays(dueDay, -EARLY_DAYS) : since < dueDay;
}

/** Beyond this many repetitions, Epley's estimate says little. */
const ESTIMATE_UP_TO = 12;

export function bestsOf(sets: LoggedSet[]): {
  topKg: number;
  oneRepMaxKg: number;
  topReps: number;
  volumeKg: number;
} {
  const bests = { topKg: 0, oneRepMaxKg: 0, topReps: 0, volumeKg: 0 };
  for (const set of sets) {
    if (set.warmUp || set.reps === 0) continue;
    const [reps, kg] = [set.reps ?? 0, set.loadKg ?? 0];
    const estimate =
      reps === 1 ? kg : reps > 1 && reps <= ESTIMATE_UP_TO ? roundTo(kg * (1 + reps / 30), 1) : 0;
    bests.topKg = Math.max(bests.topKg, kg);
    bests.oneRepMaxKg = Math.max(bests.oneRepMaxKg, estimate);
    bests.topReps = Math.max(bests.topReps, reps);
    bests.volumeKg += reps * kg;
  }
  return bests;
}
