import { DateTime } from 'luxon';
import type { Level } from '../contract/events';
import type { Sport } from './sports';

export const DAY_PART_NAMES = { morning: 'Mornings', afternoon: 'Afternoons', evening: 'Evenings' } as const;

export type DayPart = keyof typeof DAY_PART_NAMES;

export const DAY_PARTS = Object.keys(DAY_PART_NAMES) as [DayPart, ...DayPart[]];

const USUAL_HOURS = [9, 14, 19];

export const WISH_WEEKS = 12;

/** A week has 21 slots, from Monday morning as 0. A wish holds one bit for each that suits it. */
export const SLOTS = Array.from({ length: 21 }, (_, slot) => slot);

export const weekdayOfSlot = (slot: number): number => Math.floor(slot / 3) + 1;
export const partOfSlot = (slot: number): DayPart => DAY_PARTS[slot % 3] as DayPart;
export const hasSlot = (bits: number, slot: number): boolean => (bits & (1 << slot)) !== 0;

export const slotBits = (weekdays: number[], parts: DayPart[]): number =>
  SLOTS.reduce(
    (bits, slot) =>
      weekdays.includes(weekdayOfSlot(slot)) && parts.includes(partOfSlot(slot)) ? bits | (1 << slot) : bits,
    0,
  );

/** Afternoons start at noon, and evenings at five. */
export function slotAt(time: Date, zone: string): number {
  const { weekday, hour } = DateTime.fromJSDate(time, { zone });
  return 3 * (weekday - 1) + Number(hour >= 12) + Number(hour >= 17);
}

/** The slot's first usual time that leaves two days to get ready. */
export function nextTimeOf(slot: number, zone: string, now: Date): Date {
  const soonest = DateTime.fromJSDate(now, { zone }).plus({ days: 2 });
  const time = soonest
    .plus({ days: (weekdayOfSlot(slot) - soonest.weekday + 7) % 7 })
    .set({ hour: USUAL_HOURS[slot % 3] })
    .startOf('hour');
  return (time < soonest ? time.plus({ weeks: 1 }) : time).toJSDate();
}

export const levelsAgree = (one: Level, other: Level): boolean =>
  one === other || one === 'any' || other === 'any';

// biome-ignore format: reads as a table
const PLAYERS: Partial<Record<Sport, [least: number, most: number]>> = {
  tennis: [2, 2], squash: [2, 2], table_tennis: [2, 4], badminton: [2, 4], climbing: [2, 4], golf: [2, 4], boxing: [2, 6], martial_arts: [2, 6],
  padel: [4, 4], pickleball: [4, 4], beach_volleyball: [4, 6], basketball: [6, 10], volleyball: [8, 12], football: [8, 14], futsal: [8, 12],
  ultimate: [8, 14], ice_hockey: [8, 14], handball: [10, 14], hockey: [10, 14], netball: [10, 14], rugby: [10, 16], cricket: [10, 16],
  baseball: [10, 18], american_football: [10, 14],
};

/** How many make an informal game, and how many are plenty. Any other sport is a group of three to eight. */
export const playersFor = (sport: Sport): [least: number, most: number] => PLAYERS[sport] ?? [3, 8];

/** Nobody is asked to fill more games than this in seven days. */
export const ASKS_A_WEEK = 3;

/** Most who are asked can't come, so each round asks a few for every missing player. */
export const ASKED_FOR_A_SEAT = 3;
