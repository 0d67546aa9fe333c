import { randomInt } from 'node:crypto';
import {
  ApiError,
  conflict,
  DAY_MS,
  INVITE_ALPHABET,
  INVITE_DAYS,
  type Invite,
  type Invitee,
  type MyCoach,
  type Person,
} from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import { type Ctx, type Tx, transact } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { type Limit, throttle } from '../../platform/throttle';
import { loadPeople, people, visibleTo } from '../accounts';
import { holdsPlan, requirePlan } from '../billing';
import { coachOf } from '../coach-links';
import { getMyCoach, startCoaching } from './relationship';

/** One network may be a whole gym. With 887 million codes, a thousand open ones take years to hit at this rate. */
const GUESSES: Limit = { name: 'codes', max: 10, minutes: 60 };
const NETWORK_GUESSES: Limit = { name: 'codes from this network', max: 30, minutes: 60 };
const INVITES: Limit = { name: 'invites', max: 300, minutes: 24 * 60 };

const linkTo = ({ config }: Ctx, code: string): string => `${config.publicUrl}/app/coach-invite/${code}`;

const present = (
  ctx: Ctx,
  { expiresAt, ...invite }: Omit<Invite, 'url' | 'expiresAt'> & { expiresAt: Date },
): Invite => ({
  ...invite,
  url: linkTo(ctx, invite.code),
  expiresAt: expiresAt.toISOString(),
});

export async function createInvite(tx: Tx, coachId: string, label: string): Promise<Invite> {
  await requirePlan(tx, coachId, 'pro', 'write');
  await throttle(tx, INVITES, coachId);
  for (;;) {
    const code = Array.from({ length: 6 }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');
    const invite = { id: uuid(), code, label, expiresAt: new Date(tx.now.getTime() + INVITE_DAYS * DAY_MS) };
    const stored = await tx.db
      .insertInto('coachInvites')
      .values({ ...invite, coachId })
      .onConflict((taken) => taken.doNothing())
      .returning('id')
      .execute();
    if (stored.length > 0) return present(tx, invite);
  }
}

export const mailInvite: Job<{ id: string; email: string }> = {
  name: 'mail-coach-invite',
  async run(ctx, { id, email }) {
    const invite = await ctx.db
      .selectFrom('coachInvites')
      .innerJoin(people('person'), 'person.id', 'coachId')
      .select(['code', 'displayName'])
      .where('coachInvites.id', '=', id)
      .where('usedById', 'is', null)
      .executeTakeFirst();
    if (!invite) return;
    const { code, displayName } = invite;
    const text = [
      `${displayName} would like to coach you on Fieldday. It is free for you, and you see what you would share before you agree:\n${linkTo(ctx, code)}`,
      `Or enter the code ${code} in the app, under Activity, Today. It works once, for ${INVITE_DAYS} days.`,
      "If you don't know them, ignore this mail.",
    ].join('\n\n');
    await ctx.mailer?.send({ to: email, subject: `${displayName} invites you to train`, text });
  },
};

/** For all of them, or for none. */
export async function inviteMany(tx: Tx, coachId: string, invitees: Invitee[]): Promise<Invite[]> {
  const invites: Invite[] = [];
  for (const { label, email } of invitees) {
    const invite = await createInvite(tx, coachId, label);
    if (email && tx.mailer) await tx.jobs.enqueue(tx, mailInvite, { id: invite.id, email });
    invites.push(invite);
  }
  return invites;
}

export async function listInvites(ctx: Ctx, coachId: string): Promise<Invite[]> {
  await requirePlan(ctx, coachId, 'pro', 'read');
  const open = await ctx.db
    .selectFrom('coachInvites')
    .select(['id', 'code', 'label', 'expiresAt'])
    .where('coachId', '=', coachId)
    .where('usedById', 'is', null)
    .where('expiresAt', '>', ctx.now)
    .orderBy('id', 'desc')
    .execute();
  return open.map((invite) => present(ctx, invite));
}

export async function revokeInvite({ db }: Tx, coachId: string, id: string): Promise<void> {
  await db.deleteFrom('coachInvites').where('id', '=', id).where('coachId', '=', coachId).execute();
}

export interface Attempt {
  viewerId: string;
  address: string | undefined;
  code: string;
}

const noSuchInvite = (): ApiError => {
  const message = "This code doesn't work. It may be mistyped, used or more than seven days old.";
  return new ApiError(404, 'not_found', message, { code: message });
};

/** Each attempt is counted before it is tried, and a right code is given its count back. */
async function findInvite(
  ctx: Ctx,
  { viewerId, address, code }: Attempt,
): Promise<{ id: string; coachId: string; usedById: string | null }> {
  const count = async (cost: number): Promise<void> => {
    await throttle(ctx, GUESSES, viewerId, cost);
    await throttle(ctx, NETWORK_GUESSES, address, cost);
  };
  await count(1);
  const invite = await ctx.db
    .selectFrom('coachInvites')
    .select(['id', 'coachId', 'usedById', holdsPlan(ctx, 'pro', 'coachInvites.coachId').as('isPro')])
    .where('code', '=', code)
    .where('expiresAt', '>', ctx.now)
    .where(visibleTo(viewerId, 'coachId'))
    .executeTakeFirst();
  // Whoever used it may ask again, as after a reply that was lost.
  const isRepeat = invite?.usedById === viewerId && (await coachOf(ctx, viewerId)) === invite.coachId;
  if (!invite || (invite.usedById && !isRepeat)) throw noSuchInvite();
  await count(-1);
  if (invite.coachId === viewerId)
    throw conflict('own_invite', 'This is your own invite. Send it to your client.');
  if (!invite.isPro) throw conflict('coach_inactive', "This coach can't take new clients at the moment.");
  return invite;
}

export async function previewInvite(ctx: Ctx, attempt: Attempt): Promise<{ coach: Person }> {
  const { coachId } = await findInvite(ctx, attempt);
  return { coach: (await loadPeople(ctx, attempt.viewerId, [coachId])).get(coachId) as Person };
}

export async function redeemInvite(ctx: Ctx, attempt: Attempt): Promise<MyCoach> {
  const { viewerId } = attempt;
  const { id, coachId, usedById } = await findInvite(ctx, attempt);
  return transact(ctx, async (tx) => {
    if (!usedById) {
      const used = await tx.db
        .updateTable('coachInvites')
        .set({ usedById: viewerId })
        .where('id', '=', id)
        .where('usedById', 'is', null)
        .returning('id')
        .execute();
      if (used.length === 0) throw noSuchInvite();
      await startCoaching(tx, coachId, viewerId);
    }
    const mine = await getMyCoach(tx, viewerId);
    if (!mine) throw noSuchInvite();
    return mine;
  });
}

export const sweepInvites: Job<object> = {
  name: 'sweep-coach-invites',
  schedule: '23 4 * * *',
  async run({ db, now }) {
    await db.deleteFrom('coachInvites').where('expiresAt', '<', now).execute();
  },
};
