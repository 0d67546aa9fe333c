import type { ClubBadge } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Tx } from '../../../platform/context';
import type { Job } from '../../../platform/jobs';
import { digest, randomToken } from '../../../platform/signer';
import { recipients } from '../../accounts';
import { badgeOf, roster } from '../../clubs';
import type { EventRow } from '../access';
import { replyDeadline } from './details';

const BATCH = 200;

/** Mails with their event, their `entry` and its `recipient`. */
export const mailsWithEntries = sql`session_mails mail join events on events.id = mail.event_id
  join ${roster} on entry.id = mail.member_id and entry.status = 'active' left join ${recipients} on recipient.id = entry.user_id`;

export const addressOfEntry: RawBuilder<string | null> =
  sql`case when entry.user_id is null then nullif(entry.email, '') else recipient.mail_to end`;

type Unsent = Pick<EventRow, 'startsAt' | 'timeZone' | 'placeName' | 'replyHours' | 'cancelledAt'> & {
  id: number;
  subject: string;
  name: string;
  to: string;
  club: ClubBadge;
};

function textOf(mail: Unsent, link: string): string {
  const at = (time: Date): string =>
    DateTime.fromJSDate(time, { zone: mail.timeZone }).toFormat('cccc d LLLL, HH:mm', { locale: 'en-GB' });
  const deadline = replyDeadline(mail);
  const question = `Is ${mail.name} coming? Reply here${deadline ? ` by ${at(deadline)}` : ''}, with no sign-in:`;
  return [
    mail.subject,
    `${at(mail.startsAt)}\n${mail.placeName}`,
    `${mail.cancelledAt ? 'Details:' : question}\n${link}`,
    `${mail.club.name} sends this through Fieldday.`,
  ].join('\n\n');
}

export const sendSessionMails: Job<{ ids: number[] }> = {
  name: 'send-session-mails',
  async run(ctx, { ids }) {
    const { rows } = await sql<Unsent>`
      select mail.id, subject, entry.name, ${addressOfEntry} as to, ${badgeOf(ctx, 'events.clubId')} as club, starts_at, events.time_zone, place_name, reply_hours, cancelled_at
      from ${mailsWithEntries}
      where mail.id = any(${ids}::bigint[]) and sent_to is null and ${addressOfEntry} is not null and ends_at > ${ctx.now}
        and case when entry.user_id is null then entry.wants_mail else not 'clubs' = any(recipient.muted_topics) end`.execute(
      ctx.db,
    );
    const failures: unknown[] = [];
    for (const mail of rows) {
      const token = randomToken(16);
      const text = textOf(mail, `${ctx.config.publicUrl}/app/r/${token}`);
      // One address that fails must not keep the mail from the others.
      await ctx.mailer?.send({ to: mail.to, subject: `${mail.club.name}: ${mail.subject}`, text }).then(
        () =>
          ctx.db
            .updateTable('sessionMails')
            .set({ tokenDigest: digest(token), sentTo: mail.to })
            .where('id', '=', mail.id)
            .execute(),
        (error: unknown) => failures.push(error),
      );
    }
    if (failures.length > 0) throw failures[0];
  },
};

export async function queueMails(
  tx: Tx,
  mails: { eventId: string; memberId: string; subject: string }[],
): Promise<void> {
  if (!tx.mailer || mails.length === 0) return;
  const { rows } = await sql<{ id: number }>`
    insert into session_mails (event_id, member_id, subject)
    select * from json_to_recordset(${JSON.stringify(mails)}) as fresh ("eventId" uuid, "memberId" uuid, subject text) returning id`.execute(
    tx.db,
  );
  for (let at = 0; at < rows.length; at += BATCH)
    await tx.jobs.enqueue(tx, sendSessionMails, { ids: rows.slice(at, at + BATCH).map(({ id }) => id) });
}
