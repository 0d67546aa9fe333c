import { conflict, type FeeFields, formatMoney, invalid } from '@fieldday/core';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../../platform/context';
import { eachOrRetry, type Job } from '../../../platform/jobs';
import { type Limit, throttle } from '../../../platform/throttle';
import { listTeams, lockToManage, roster, type Standing } from '../../clubs';
import { notify } from '../../notifications';
import { type FeeRow, findFee, payersOf } from './queries';

const MAX_FEES = 200;
const NEW_FEES: Limit = { name: 'fees', max: 50, minutes: 24 * 60 };
const REMINDERS: Limit = { name: 'reminders of this fee', max: 1, minutes: 20 * 60 };
const MAIL_BATCH = 50;

interface Letter {
  to: string;
  subject: string;
  text: string;
}

export const mailFees: Job<{ letters: Letter[] }> = {
  name: 'mail-fees',
  run: (ctx, { letters }) =>
    eachOrRetry(
      ctx,
      letters,
      async (letter) => ctx.mailer?.send(letter),
      (tx, letter) => tx.jobs.enqueue(tx, mailFees, { letters: [letter] }),
    ),
};

/** Tells each account once, and mails those who have none. Gives how many entries are unpaid and can be reached. */
async function ask(
  tx: Tx,
  club: Standing,
  fee: FeeRow,
  kind: 'fee_requested' | 'fee_reminder',
): Promise<number> {
  const unpaid = (await payersOf(tx, fee.id)).filter(({ paid }) => !paid);
  const due = DateTime.fromISO(fee.dueDate, { locale: 'en' }).toFormat('d LLLL yyyy');
  const text = `${fee.title}: ${formatMoney(fee.amountCents, fee.currency)}, due ${due}`;
  const userIds = new Set(unpaid.flatMap(({ userId }) => userId ?? []));
  await notify(
    tx,
    [...userIds].map((userId) => ({
      userId,
      kind,
      subject: { id: club.id, title: club.name },
      source: { id: fee.id, text },
    })),
  );
  const letters = unpaid
    .filter(({ userId, email, wantsMail }) => tx.mailer && !userId && email && wantsMail)
    .map(({ email, name }) => ({
      to: email,
      subject: `${kind === 'fee_reminder' ? 'Reminder: ' : ''}${club.name} asks for a fee`,
      text: `For ${name}. ${text}.\n\nPay the club in person, or sign up with this address to see it on Fieldday:\n${tx.config.publicUrl}/app/c/${club.id}`,
    }));
  for (let at = 0; at < letters.length; at += MAIL_BATCH)
    await tx.jobs.enqueue(tx, mailFees, { letters: letters.slice(at, at + MAIL_BATCH) });
  return unpaid.filter(({ userId }) => userId).length + letters.length;
}

export async function createFee(
  tx: Tx,
  viewerId: string,
  clubId: string,
  { teamId, ...fields }: FeeFields,
): Promise<string> {
  const club = await lockToManage(tx, viewerId, clubId);
  await throttle(tx, NEW_FEES, clubId);
  if ((await tx.db.selectFrom('fees').select('id').where('clubId', '=', clubId).execute()).length >= MAX_FEES)
    throw conflict('too_many_fees', `A club has at most ${MAX_FEES} fees.`);
  if (teamId && !(await listTeams(tx, viewerId, clubId)).some(({ id }) => id === teamId))
    throw invalid({ teamId: "Choose one of the club's teams." });
  const fee = { ...fields, id: uuid(), clubId };
  await tx.db.insertInto('fees').values(fee).execute();
  const { rows } = await sql`
    insert into fee_requests select ${fee.id}, id from ${roster}
    where club_id = ${clubId} and status = 'active' ${teamId ? sql`and ${teamId} = any(team_ids)` : sql``} returning 1`.execute(
    tx.db,
  );
  if (rows.length === 0) throw invalid({ teamId: 'This team has no players.' });
  await ask(tx, club, fee, 'fee_requested');
  return fee.id;
}

export async function remindOfFee(tx: Tx, viewerId: string, id: string): Promise<{ count: number }> {
  const { fee } = await findFee(tx, viewerId, id);
  const club = await lockToManage(tx, viewerId, fee.clubId);
  await throttle(tx, REMINDERS, id);
  return { count: await ask(tx, club, fee, 'fee_reminder') };
}
