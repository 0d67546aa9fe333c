import type { Segment, TrackPoint } from '@fieldday/core';
import { sportNamed } from '../../../platform/sport-names';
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
        if (parent === 'trk' && ['name', 'desc', 'type'].includes(name) && !about.get(name))
          about.set(name, text);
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
      const [title, type] = [about.get('name'), about.get('type')];
      const sport =
        sportNamed(type) ??
        sportNamed(title?.split(' ')[0]) ??
        sportNamed(title?.split(' ').at(-1)) ??
        'other';
      const isVirtual = /virtual/i.test(type ?? '');
      return [
        { sport, segments, totals: {}, startSec: undefined, title, notes: about.get('desc'), isVirtual },
      ];
    },
  };
}
