import { contract } from '@fieldday/core';
import { member as anyMember } from './people';

const hoursBehindUtc = new Date().getUTCHours() - 12;

/** A zone in which it is about noon, so that no day, week or year ends while a story about "today" is told. */
export const ZONE = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;

export async function member(...who) {
  const account = await anyMember(...who);
  await account.call(contract.people.saveSettings, { body: { timeZone: ZONE } });
  return account;
}
