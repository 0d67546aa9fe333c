import { contract } from '@fieldday/core';
import { BERLIN } from './berlin';
import { subscribe } from './coaching';
import { create } from './events';

const { clubs, clubSessions, auth } = contract;

export async function found(owner, fields = {}) {
  await subscribe(owner, 'club');
  const body = {
    name: 'Example Rovers',
    sports: ['football'],
    ...BERLIN,
    address: 'The ground',
    visibility: 'public',
    ...fields,
  };
  return owner.call(clubs.create, { body });
}

/** An open club with its owner and one member. */
export async function clubOfTwo(world, fields = {}) {
  const [owner, member] = await world.members('Max', 'Ana');
  const club = await found(owner, fields);
  await joinClub(member, club);
  return { owner, member, club, params: { id: club.id } };
}

export const joinClub = (person, { id }, body = {}) => person.call(clubs.join, { params: { id }, body });
export const rosterOf = async (person, { id }, query = {}) =>
  (await person.call(clubs.members, { params: { id }, query: { limit: 100, ...query } })).items;
export const entryOf = async (staff, club, name, status = 'active') =>
  (await rosterOf(staff, club, { status })).find((entry) => entry.name === name);
export const enrol = (staff, { id }, body) => staff.call(clubs.addMember, { params: { id }, body });
export const changeEntry = (staff, { id }, body) => staff.call(clubs.editMember, { params: { id }, body });
export const addTeam = (staff, { id }, name) => staff.call(clubs.addTeam, { params: { id }, body: { name } });

export const addSession = (world, staff, club, fields = {}) =>
  create(world, staff, { title: 'Training', clubId: club.id, visibility: undefined, ...fields });
export const reply = (person, { id }, entry, going) =>
  person.call(clubSessions.reply, { params: { id, memberId: entry.id }, body: { going } });

/** The token in the latest mail to an address that links to this screen. */
export async function mailedToken(world, address, screen) {
  const link = new RegExp(`/app/${screen}/([\\w.-]+)`);
  return (await world.mailsTo(address)).findLast((mail) => link.test(mail))?.match(link)[1];
}

export async function verify(world, { email }) {
  await world.anyone(auth.verifyEmail, { body: { token: await mailedToken(world, email, 'verify-email') } });
}
