import { sql } from 'kysely';
import type { Tx } from '../../platform/context';
import { eachOrRetry, type Job } from '../../platform/jobs';
import { type Limit, throttle } from '../../platform/throttle';
import { verifiedAccounts } from '../accounts';
import { notify } from '../notifications';

const INVITATIONS: Limit = { name: 'invitations', max: 20_000, minutes: 24 * 60 };
const BATCH = 50;

interface Invitations {
  clubId: string;
  addresses: string[];
}

export const mailInvitations: Job<Invitations> = {
  name: 'mail-club-invitations',
  async run(ctx, { clubId, addresses }) {
    const { rows } = await sql<{ email: string; club: string; names: string[] }>`
      select email, clubs.name as club, array_agg(m.name order by is_junior, m.name) as names
      from club_members m join clubs on clubs.id = club_id
      where club_id = ${clubId} and email = any(${addresses}) and user_id is null and status = 'active' and wants_mail
      group by email, clubs.name`.execute(ctx.db);
    async function invite({ email, club, names }: (typeof rows)[number]): Promise<void> {
      const text = [
        `${club} uses Fieldday for its sessions, and has put ${new Intl.ListFormat('en').format(names)} on its roster.`,
        `To see the calendar and the team's chat, sign up or sign in with this address (${email}):\n${ctx.config.publicUrl}/app/c/${clubId}`,
        "You don't need an account to take part. You get a mail before each session, with a link to reply or to stop these mails.",
      ].join('\n\n');
      await ctx.mailer?.send({ to: email, subject: `${club} invites you to Fieldday`, text });
    }
    await eachOrRetry(ctx, rows, invite, (tx, { email }) =>
      tx.jobs.enqueue(tx, mailInvitations, { clubId, addresses: [email] }),
    );
  },
};

/**
 * Invites each address on the roster once. Nobody becomes a member, or shows as having an account, until they accept.
 * A wish for no mails belongs to the address, so it covers a relative who is added, and ends with a new address.
 */
export async function inviteNewAddresses(tx: Tx, clubId: string): Promise<void> {
  const { rows } = await sql<{ email: string; userId: string | null; title: string }>`
    with fresh as (
      update club_members set invited_email = email, wants_mail = (club_id, email) not in (
        select club_id, invited_email from club_members where club_id = ${clubId} and not wants_mail)
      where club_id = ${clubId} and user_id is null and status = 'active' and email not in ('', invited_email) returning email
    )
    select distinct fresh.email, account.id as user_id, (select name from clubs where id = ${clubId}) as title
    from fresh left join ${verifiedAccounts} on account.email = fresh.email`.execute(tx.db);
  if (rows.length === 0) return;
  await throttle(tx, INVITATIONS, clubId, rows.length);
  await notify(
    tx,
    rows.flatMap(({ userId, title }) =>
      userId ? { userId, kind: 'club_invited' as const, subject: { id: clubId, title } } : [],
    ),
  );
  const addresses = tx.mailer ? rows.filter(({ userId }) => !userId).map(({ email }) => email) : [];
  for (let at = 0; at < addresses.length; at += BATCH)
    await tx.jobs.enqueue(tx, mailInvitations, { clubId, addresses: addresses.slice(at, at + BATCH) });
}
