import { type Segment, sumOf, type TrackPoint } from '@fieldday/core';
import { sportMentioned, sportNamed } from '../../../platform/sport-names';
import type { OutingReader } from './gpx';
import { checkPointCount, notAnActivity, type Outing, plausible, startSegment } from './outing';
import { numberIn, secondsIn } from './xml';

const READINGS = new Map<string, keyof TrackPoint>([
  ['latitudedegrees', 'lat'],
  ['longitudedegrees', 'lng'],
  ['altitudemeters', 'altitude'],
  ['distancemeters', 'odometer'],
  ['value', 'heartRate'],
  ['cadence', 'cadence'],
  ['runcadence', 'cadence'],
  ['watts', 'power'],
]);

interface Lap {
  startSec: number | undefined;
  tracks: number;
  totaltimeseconds?: number | undefined;
  distancemeters?: number | undefined;
  calories?: number | undefined;
  avgHr?: number | undefined;
}

interface Draft {
  sport: string | undefined;
  id?: string;
  notes?: string;
  /** The format knows only running and biking, so Polar names any other sport here. */
  plan?: string;
  laps: Lap[];
  segments: Segment[];
}

function outingOf({ sport, id, notes, plan, laps, segments }: Draft): Outing {
  const withHr = laps.filter(({ avgHr }) => avgHr);
  const beats = sumOf(withHr, ({ avgHr = 0, totaltimeseconds = 0 }) => avgHr * totaltimeseconds);
  return {
    sport: sportNamed(sport) ?? sportMentioned(plan) ?? sportNamed(notes) ?? 'other',
    segments,
    notes,
    startSec: laps[0]?.startSec ?? secondsIn(id),
    calories: sumOf(laps, (lap) => lap.calories),
    totals: {
      durationSec: sumOf(laps, (lap) => lap.totaltimeseconds),
      distanceM: sumOf(laps, (lap) => lap.distancemeters),
      avgHr: beats / sumOf(withHr, (lap) => lap.totaltimeseconds),
    },
  };
}

export function tcxReader(): OutingReader {
  const drafts: Draft[] = [];
  let draft: Draft | undefined;
  let point: TrackPoint | undefined;
  let count = 0;
  let instead = 'empty';
  return {
    open(name, attributes) {
      const lap = draft?.laps.at(-1);
      if (name === 'activity') {
        draft = { sport: attributes.Sport, laps: [], segments: [[]] };
        drafts.push(draft);
      } else if (name === 'course') instead = 'a course to follow';
      else if (name === 'workout') instead = 'a planned workout';
      else if (name === 'lap') draft?.laps.push({ startSec: secondsIn(attributes.StartTime), tracks: 0 });
      // A second track within a lap follows a pause, but a new lap goes straight on.
      else if (name === 'track' && draft && lap && lap.tracks++ > 0) startSegment(draft.segments);
      else if (name === 'trackpoint') point = {};
      if (name === 'trackpoint' || name === 'lap' || name === 'activity') checkPointCount(++count);
    },
    close(name, text, parent) {
      const lap = draft?.laps.at(-1);
      if (point) {
        const reading = READINGS.get(name);
        if (reading) point[reading] = numberIn(text);
        else if (name === 'time') point.sec = secondsIn(text);
        else if (name === 'trackpoint') {
          draft?.segments.at(-1)?.push(plausible(point));
          point = undefined;
        }
      } else if (name === 'activity') draft = undefined;
      else if (draft && parent === 'activity' && (name === 'id' || name === 'notes')) draft[name] = text;
      else if (draft && parent === 'plan' && name === 'name') draft.plan = text;
      else if (lap && parent === 'averageheartratebpm') lap.avgHr = numberIn(text);
      else if (
        lap &&
        parent === 'lap' &&
        (name === 'totaltimeseconds' || name === 'distancemeters' || name === 'calories')
      )
        lap[name] = numberIn(text);
    },
    outings() {
      if (drafts.length === 0) throw notAnActivity(instead);
      return drafts.map(outingOf);
    },
  };
}
