import { gzipSync } from 'node:zlib';
import { contract } from '@fieldday/core';
import { zipSync } from 'fflate';
import { FitBaseType, FitEncoder } from 'fit-file-parser';

export const DEGREE_M = 111_195;

/** Points that head north from 47° N 8° E at an even speed. */
export function northward({
  metres = 3000,
  speed = 3,
  every = 5,
  lat = 47,
  lng = 8,
  sec = 0,
  ...readings
} = {}) {
  return Array.from({ length: Math.round(metres / speed / every) + 1 }, (_, step) => ({
    lat: lat + (step * every * speed) / DEGREE_M,
    lng,
    sec: sec + step * every,
    ...readings,
  }));
}

export const routeOf = (points) =>
  points.map(({ lat, lng, sec, altitude }) => [lat, lng, sec, altitude ?? null]);

const timeAt = (start, sec) => new Date(Date.parse(start) + sec * 1000).toISOString();
const tag = (name, value) => (value === undefined ? '' : `<${name}>${value}</${name}>`);

export function gpx(start, segments = [northward()], { name = 'Round the lake', type = 'running' } = {}) {
  const point = ({ lat, lng, sec, altitude, heartRate }) =>
    `<trkpt lat="${lat}" lon="${lng}">${tag('ele', altitude)}${tag('time', start && sec !== undefined ? timeAt(start, sec) : undefined)}${
      heartRate
        ? `<extensions><x:TrackPointExtension><x:hr>${heartRate}</x:hr></x:TrackPointExtension></extensions>`
        : ''
    }</trkpt>\n`;
  const body = segments.map((points) => tag('trkseg', points.map(point).join(''))).join('');
  return Buffer.from(
    `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns:x="urn:x"><trk>${tag('name', name)}${tag('type', type)}${body}</trk></gpx>`,
  );
}

export function tcx(start, { seconds = 1000, metres = 3100, points = northward() } = {}) {
  const point = ({ lat, lng, sec }) =>
    `<Trackpoint><Time>${timeAt(start, sec)}</Time><Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lng}</LongitudeDegrees></Position></Trackpoint>\n`;
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase><Activities><Activity Sport="Running"><Id>${start}</Id><Lap StartTime="${start}">
<TotalTimeSeconds>${seconds}</TotalTimeSeconds><DistanceMeters>${metres}</DistanceMeters><Calories>210</Calories>
<Track>${points.map(point).join('')}</Track></Lap></Activity></Activities></TrainingCenterDatabase>`);
}

const { Enum, Uint8, Uint32, Sint32 } = FitBaseType;
const field = (number, baseType, value) => ({
  number,
  baseType,
  size: baseType > 128 ? 4 : 1,
  value: Math.round(value),
});
const FIT_SPORTS = { running: 1, cycling: 2, transition: 3, swimming: 5 };

/** Each leg is a session with its points. `pauses` are pairs of seconds. */
export function fitFile(start, legs, { type = 4, pauses = [] } = {}) {
  const stamp = (sec) => FitEncoder.toFitTimestamp(new Date(start)) + sec;
  const file = new FitEncoder().writeMessage(0, [field(0, Enum, type)]);
  for (const [kind, sec] of pauses.flatMap(([stop, resume]) => [
    [4, stop],
    [0, resume],
  ]))
    file.writeMessage(21, [field(253, Uint32, stamp(sec)), field(0, Enum, 0), field(1, Enum, kind)]);
  for (const { sport, points, metres, seconds } of legs) {
    for (const { lat, lng, sec, heartRate = 255 } of points) {
      const position = [lat, lng].map((degrees, number) => field(number, Sint32, (degrees / 180) * 2 ** 31));
      file.writeMessage(20, [field(253, Uint32, stamp(sec)), ...position, field(3, Uint8, heartRate)]);
    }
    if (!sport) continue;
    const totals = [field(8, Uint32, seconds * 1000), field(9, Uint32, metres * 100)];
    file.writeMessage(18, [
      field(2, Uint32, stamp(points[0].sec)),
      field(5, Enum, FIT_SPORTS[sport]),
      ...totals,
    ]);
  }
  return Buffer.from(file.close());
}

const HEADINGS = {
  en: 'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Max Heart Rate,Relative Effort,Commute,Activity Private Note,Activity Gear,Filename,Athlete Weight,Bike Weight,Elapsed Time,Moving Time,Distance,Max Speed,Average Speed,Elevation Gain,Media',
  de: 'Aktivitäts-ID,Aktivitätsdatum,Name der Aktivität,Aktivitätsart,Aktivitätsbeschreibung,Verstrichene Zeit,Distanz,Max. Herzfrequenz,Relative Leistung,Pendeln,Hinweis,Ausrüstung,Dateiname,Sportlergewicht,Fahrradgewicht,Verstrichene Zeit,Bewegungszeit,Distanz,Höchstgeschw.,Durchschnitt,Höhenzunahme,Medien',
};

export function stravaList(rows, language = 'en') {
  const line = (
    {
      date,
      name = '',
      type = 'Run',
      notes = '',
      gear = '',
      file = '',
      km = '7.25',
      metres = '7250.0',
      media = '',
    },
    id,
  ) =>
    `${id + 1},"${date}","${name}",${type},"${notes}",2500,"${km}",,,false,,${gear},${file},,,2500.0,2400.0,${metres},,,35.0,${media}`;
  return `${[HEADINGS[language], ...rows.map(line)].join('\n')}\n`;
}

/** A file whose name ends in .gz is gzipped on the way in. */
export const zipOf = (files) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(files).map(([name, content]) => [
          name,
          name.endsWith('.gz') ? gzipSync(content) : Buffer.from(content),
        ]),
      ),
    ),
  );

export const importFile = (person, body, query = {}) => person.call(contract.imports.file, { query, body });

export const logRun = (person, startedAt, distanceM = 5000, more = {}) =>
  person.call(contract.activities.create, {
    body: { sport: 'running', startedAt, durationSec: 1800, distanceM, source: 'manual', ...more },
  });

export const activitiesOf = async (person, query = {}) =>
  (await person.call(contract.activities.list, { query })).items;
