import type { EventFacts } from '../contract/events';
import type { ScheduledSession } from '../contract/plan';
import type { WeekEvent } from '../contract/week';
import { daysBetween } from './days';
import { distanceM, type LatLng, wrapLng } from './geo';
import { sumOf } from './numbers';
import { type SportFamily, traitsOf } from './sport-traits';
import type { Sport } from './sports';
import { DEFAULT_MAX_HEART_RATE, loadOf } from './training-load';

/** What a planner can choose, on the scale of how hard an activity felt. */
export const PLANNED_EFFORTS = { easy: 3, steady: 5, hard: 8 } as const;

/** A route that comes this close to an event's pin was there. */
const AT_EVENT_M = 300;

const HARD_EFFORT = 7;
const HARD_LOAD = 90;
const USUAL_SEC = 3600;
const SET_SEC = 180;
/** Nobody plays for the whole of a tournament's weekend. */
const MOST_EVENT_SEC = 3 * 3600;
/** Metres a second, for a session that has a distance and no duration. */
const USUAL_SPEEDS: Partial<Record<SportFamily, number>> = { wheels: 6.5, swim: 0.7, glide: 4 };
const RUNNING_SPEED = 2.8;
const WALKING_SPEED = 1.3;

const KINDRED: Sport[][] = [
  ['running', 'trail_running', 'athletics'],
  ['walking', 'hiking'],
  ['cycling', 'mountain_biking'],
  ['football', 'futsal'],
  ['volleyball', 'beach_volleyball'],
  ['strength', 'fitness'],
];

/** The sport, and those that can stand in for it. A walk is no run. */
export const kindredOf = (sport: Sport): Sport[] => KINDRED.find((kin) => kin.includes(sport)) ?? [sport];

export type Aim = Pick<ScheduledSession, 'sport' | 'durationSec' | 'distanceM' | 'effort'> & {
  items: { sets: number }[];
};

function plannedSec({ sport, durationSec, distanceM, items }: Aim): number {
  if (durationSec) return durationSec;
  if (!distanceM || !sport) return sumOf(items, ({ sets }) => sets * SET_SEC) || USUAL_SEC;
  const onFoot = kindredOf('walking').includes(sport) ? WALKING_SPEED : RUNNING_SPEED;
  return distanceM / (USUAL_SPEEDS[traitsOf(sport).family] ?? onFoot);
}

const expectedLoad = (durationSec: number, effort: number | null): number =>
  loadOf({ durationSec, effort, avgHr: null }, DEFAULT_MAX_HEART_RATE);

export const plannedLoad = (aim: Aim): number => expectedLoad(plannedSec(aim), aim.effort);

export const isHard = (aim: Aim): boolean =>
  (aim.effort ?? 0) >= HARD_EFFORT || plannedLoad(aim) >= HARD_LOAD;

export const eventLoad = (seconds: number, asMatch: boolean): number =>
  expectedLoad(Math.min(seconds, MOST_EVENT_SEC), asMatch ? HARD_EFFORT : null);

// biome-ignore format: a list of names
const GAMES: Sport[] = [
  'football', 'futsal', 'tennis', 'padel', 'basketball', 'volleyball', 'beach_volleyball', 'badminton', 'table_tennis', 'squash',
  'pickleball', 'handball', 'rugby', 'cricket', 'hockey', 'ice_hockey', 'netball', 'baseball', 'american_football', 'ultimate',
];
const FIXTURE = /\b(vs?|versus|match|fixture|derby|cup|tournament|race|regatta)\b/i;
const PRACTICE = /\b(training|practice|drills|lesson|taster|pace)\b/i;

/** A club's sessions are training unless they say otherwise, and anyone else's game is played to win. */
export function isMatch(event: Pick<EventFacts, 'title' | 'sports' | 'wanted'>, ofClub: boolean): boolean {
  if (event.wanted.includes('opponents')) return true;
  if (PRACTICE.test(event.title) || event.wanted.includes('training_partners')) return false;
  return FIXTURE.test(event.title) || (!ofClub && event.sports.some((sport) => GAMES.includes(sport)));
}

/** The match that a hard session would tire someone for: later on its day, or on the next. */
export function matchAfter(
  session: Aim & Pick<ScheduledSession, 'day' | 'time'> & { id?: string | undefined },
  events: WeekEvent[],
): WeekEvent | undefined {
  if (!isHard(session)) return undefined;
  return events.find(({ isMatch, part, sessionId, day, time }) => {
    const ahead = daysBetween(session.day, day);
    const isPlaying = ['hosting', 'going', 'invited'].includes(part) && sessionId !== session.id;
    return isMatch && isPlaying && (ahead === 1 || (ahead === 0 && (session.time ?? '') < time));
  });
}

/** An activity does a session of its sport if it reaches half of the distance or of the time. */
export function fulfils(
  done: { sport: Sport; durationSec: number; distanceM: number | null },
  { sport, durationSec, distanceM }: Aim,
): boolean {
  if (!sport || !kindredOf(sport).includes(done.sport)) return false;
  if (distanceM && done.distanceM) return done.distanceM >= distanceM / 2;
  return done.durationSec >= (durationSec ?? 0) / 2;
}

/** Whether lines of [latitude, longitude] come within reach of a place, between their corners too. */
export function passes(lines: number[][][], place: LatLng): boolean {
  const squeeze = Math.cos((place.lat * Math.PI) / 180);
  return lines.some((line) => {
    const corners = line.map(([lat = 0, lng = 0]) => ({
      x: wrapLng(lng - place.lng) * squeeze,
      y: lat - place.lat,
    }));
    return corners.some(({ x, y }, index) => {
      const next = corners[index + 1] ?? { x, y };
      const [dx, dy] = [next.x - x, next.y - y];
      const along = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
      const nearest = { lat: place.lat + y + along * dy, lng: place.lng + (x + along * dx) / squeeze };
      return distanceM(nearest, place) <= AT_EVENT_M;
    });
  });
}
