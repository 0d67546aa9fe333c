import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { ApiError, contract, DAY_MS } from '@fieldday/core';
import { unzipSync } from 'fflate';
import { FitEncoder } from 'fit-file-parser';
import { expect, test } from 'vitest';
import { found } from '../../test/clubs';
import { damagedCopies } from '../../test/damage';
import { blank, upload } from '../../test/photos';
import { importRoster, longRoster, workbook } from '../../test/rosters';
import { fitFile, gpx, importFile, northward, stravaList, tcx, zipOf } from '../../test/tracks';
import { setUpWorld } from '../../test/world';

// The world fails a test in which the server logs an error. For a wider search, set DAMAGE_SEED and DAMAGE_COPIES.
const world = setUpWorld();

const START = '2027-02-01T07:00:00Z';
const points = northward({ metres: 300, heartRate: 150, altitude: 400 });
const FIT = fitFile(START, [{ sport: 'running', points, metres: 300, seconds: 100 }], { pauses: [[20, 30]] });
const GPX = gpx(START, [points]);
const JPEG = await blank(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();
const LIST = Buffer.from(
  stravaList([
    { date: '2027-02-01 07:00:00', name: 'Fog', gear: 'Boots', file: 'activities/1.gpx', media: 'a.jpg' },
    { date: 'Feb 2, 2027, 7:00:00 PM', name: 'Typed' },
  ]),
);
const exportOf = (list) => zipOf({ 'activities.csv': list, 'activities/1.gpx': GPX, 'a.jpg': JPEG });

const SHEET = 'xl/worksheets/sheet1.xml';
const SHEETS = {
  Members: [
    ['Name', 'Email', 'Birthday', 'Phone'],
    ['Ada Example', 'ada@example.org', new Date('1990-03-14'), 7700900123],
    ['Ben Example', 'ben@example.org', new Date('1985-11-02'), '+44 7700 900124'],
  ],
};
const sample = (name) => readFileSync(new URL(`../../test/files/${name}`, import.meta.url));

/** A true length and checksum let the damage reach the code that reads the messages. */
function sealed(messages) {
  const file = Buffer.concat([FIT.subarray(0, 14), messages, Buffer.alloc(2)]);
  file.writeUInt32LE(messages.length, 4);
  file.writeUInt16LE(FitEncoder.calculateCRC(file.subarray(0, 12)), 12);
  file.writeUInt16LE(FitEncoder.calculateCRC(file.subarray(0, -2)), file.length - 2);
  return file;
}

const asActivity = (person) => async (bytes) => {
  const { items, duplicates } = await importFile(person, bytes);
  for (const { id } of [...items, ...duplicates])
    await person.call(contract.activities.get, { params: { id } });
};
const asArchive = (person) => async (body) => {
  // A person may send only a few archives a day.
  world.advance(DAY_MS);
  await person.call(contract.imports.archive, { body });
  await world.jobsDone();
};
async function asRoster(person) {
  const club = await found(person);
  return (bytes) => importRoster(person, club, bytes);
}
const asMedia = (type) => (person) => async (bytes) => {
  const { status, reply } = await upload(person, bytes, {}, type);
  if (reply.error) throw new ApiError(status, reply.error.code, reply.error.message);
  expect(contract.media.upload.reply.parse(reply)).toEqual(reply);
};

const isClearRefusal = (error) =>
  error instanceof ApiError && [400, 413].includes(error.status) && /^\p{Lu}.+\.$/su.test(error.message);

test.each([
  ['a FIT file', asActivity, FIT],
  ["a FIT file's messages", asActivity, FIT.subarray(14, -2), sealed],
  ['a GPX file', asActivity, GPX],
  ['a TCX file', asActivity, tcx(START, { points, metres: 300, seconds: 100 })],
  ['a gzip file', asActivity, gzipSync(GPX)],
  ['a zip', asActivity, exportOf(LIST)],
  ["a zip's list", asActivity, LIST, exportOf],
  ['an archive', asArchive, exportOf(LIST)],
  ['a CSV roster', asRoster, Buffer.from(longRoster(4))],
  ['a workbook', asRoster, workbook(SHEETS)],
  [
    "a workbook's sheet",
    asRoster,
    unzipSync(workbook(SHEETS))[SHEET],
    (xml) => workbook(SHEETS, { [SHEET]: xml }),
  ],
  ['a JPEG', asMedia('image'), JPEG],
  ['a PNG', asMedia('image'), await blank(64, 48).png().toBuffer()],
  ['a HEIC', asMedia('image'), sample('halves.heic')],
  ['an MP4', asMedia('video'), sample('short.mp4')],
  ['a MOV', asMedia('video'), sample('located.mov')],
  ['a WebM', asMedia('video'), sample('clip.webm')],
])(
  'damage to %s ends in success or a clear refusal',
  async (...[, sender, file, wrap = (bytes) => bytes]) => {
    const send = await sender(await world.member('Ada'));
    const faults = [];
    for (const { damage, bytes } of damagedCopies(file)) {
      await send(wrap(bytes)).catch((error) => {
        if (!isClearRefusal(error))
          faults.push(`${JSON.stringify(damage)}: ${error.status} ${error.message}`);
      });
    }
    expect(faults).toEqual([]);
    // The whole file is still taken, so the refusals above were about the damage.
    await send(wrap(file));
  },
);
