import { contract } from '@fieldday/core';
import ICAL from 'ical.js';

const { calendars } = contract;

export const makeFeed = (person, body = {}) => person.call(calendars.makeFeed, { body });

/** A feed as a calendar app gets it: with no sign-in, and read by a parser that didn't write it. */
export async function readFeed({ url }) {
  const response = await fetch(url);
  if (!response.ok) return response.status;
  return new ICAL.Component(ICAL.parse(await response.text()))
    .getAllSubcomponents('vevent')
    .map((component) => {
      const { uid, sequence, summary, description, location, startDate, endDate } = new ICAL.Event(component);
      const [status, geo] = ['status', 'geo'].map((name) => component.getFirstPropertyValue(name));
      return {
        uid,
        sequence,
        summary,
        description,
        location,
        status,
        geo,
        start: `${startDate}`,
        end: `${endDate}`,
      };
    });
}

export const vevent = (uid, ...lines) =>
  ['BEGIN:VEVENT', ...(uid ? [`UID:${uid}`] : []), ...lines, 'END:VEVENT'].join('\r\n');

/** A match of two hours from 15:00 UTC on a day such as 20270410. */
export const match = (uid, day, ...lines) =>
  vevent(uid, `SUMMARY:Match ${uid}`, `DTSTART:${day}T150000Z`, `DTEND:${day}T170000Z`, ...lines);

export const icsFile = (...parts) =>
  Buffer.from(
    ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Example League//EN', ...parts, 'END:VCALENDAR', ''].join(
      '\r\n',
    ),
  );

const send =
  (route) =>
  async (staff, { id }, body, query = {}) =>
    (await staff.call(route, { params: { id }, query, body })).items;
export const previewFile = send(calendars.previewFixtures);
export const importFile = send(calendars.importFixtures);
