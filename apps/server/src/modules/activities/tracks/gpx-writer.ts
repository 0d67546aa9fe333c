import { isPlaced, type Placed, type Sport } from '@fieldday/core';
import escapeXml from 'escape-html';
import { unpackTrack } from './codec';

export interface GpxSource {
  title: string;
  notes: string;
  sport: Sport;
  startedAt: Date;
  points: Uint8Array | undefined;
}

const NAMESPACES = [
  'xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"',
  'xmlns:pwr="http://www.garmin.com/xmlschemas/PowerExtension/v1"',
].join(' ');

const wrap = (name: string, content: string | number | undefined): string =>
  content === undefined || content === '' ? '' : `<${name}>${content}</${name}>`;

/** XML has no way to write these two. */
const text = (value: string): string => escapeXml(value.replace(/[\ufffe\uffff]/g, ''));

function trackPoint({ lat, lng, altitude, sec, heartRate, cadence, power }: Placed, startMs: number): string {
  const time = sec === undefined ? undefined : new Date(startMs + Math.round(sec * 1000)).toISOString();
  const sensors = wrap(
    'gpxtpx:TrackPointExtension',
    wrap('gpxtpx:hr', heartRate) + wrap('gpxtpx:cad', cadence),
  );
  const content =
    wrap('ele', altitude) +
    wrap('time', time) +
    wrap('extensions', sensors + wrap('pwr:PowerInWatts', power));
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">${content}</trkpt>\n`;
}

export function writeGpx({ title, notes, sport, startedAt, points }: GpxSource): string {
  const segments = (points ? unpackTrack(points) : []).map((segment) =>
    wrap(
      'trkseg',
      segment
        .filter(isPlaced)
        .map((point) => trackPoint(point, startedAt.getTime()))
        .join(''),
    ),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Fieldday" ${NAMESPACES}>
<metadata><time>${startedAt.toISOString()}</time></metadata>
<trk>${wrap('name', text(title))}${wrap('desc', text(notes))}<type>${sport}</type>
${segments.join('')}</trk>
</gpx>
`;
}
