import type { Segment, TrackPoint } from '@fieldday/core';
import { sportMentioned, sportNamed } from '../../../platform/sport-names';
import { checkPointCount, notAnActivity, type Outing, plausible, startSegment } from './outing';
import { numberIn, secondsIn, type XmlReader } from './xml';

export interface OutingReader extends XmlReader {
  outings(): Outing[];
}

const READINGS = new Map<string, keyof TrackPoint>([
  ['ele', 'altitude'],
  ['hr', 'heartRate'],
  ['heartrate', 'heartRate'],
  ['cad', 'cadence'],
  ['cadence', 'cadence'],
  ['power', 'power'],
  ['powerinwatts', 'power'],
]);

const ABOUT = ['trk name', 'trk desc', 'trk type', 'metadata name', 'activity'];

/** All of a file's tracks are one outing. */
export function gpxReader(): OutingReader {
  const segments: Segment[] = [];
  const about = new Map<string, string>();
  let point: TrackPoint | undefined;
  let [count, hasRoute] = [0, false];
  return {
    open(name, { lat, lon }) {
      if (name === 'trk' || name === 'trkseg') startSegment(segments);
      else if (name === 'trkpt') point = { lat: numberIn(lat), lng: numberIn(lon) };
      else if (name === 'rtept') hasRoute = true;
    },
    close(name, text, parent) {
      if (!point) {
        // Locus and OsmAnd name the sport in an extension of their own.
        const key = name === 'activity' ? name : `${parent} ${name}`;
        if (ABOUT.includes(key) && !about.get(key)) about.set(key, text);
      } else if (name === 'trkpt') {
        checkPointCount(++count);
        segments.at(-1)?.push(plausible(point));
        point = undefined;
      } else if (name === 'time') point.sec = secondsIn(text);
      else {
        const reading = READINGS.get(name);
        if (reading) point[reading] = numberIn(text);
      }
    },
    outings() {
      if (count === 0)
        throw notAnActivity(hasRoute ? 'a planned route' : 'a list of waypoints without a track');
      const title = about.get('trk name') || about.get('metadata name');
      const type = about.get('trk type') || about.get('activity');
      const sport = sportNamed(type) ?? sportMentioned(type) ?? sportMentioned(title) ?? 'other';
      const isVirtual = /virtual/i.test(type ?? '');
      return [
        { sport, segments, totals: {}, startSec: undefined, title, notes: about.get('trk desc'), isVirtual },
      ];
    },
  };
}
