import { type Fee, notFound, type Payer } from '@fieldday/core';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Ctx } from '../../../platform/context';
import { jsonList } from '../../../platform/db/json';
import type { Fees } from '../../../platform/db/tables.generated';
import type { JsonText } from '../../../platform/http/json-text';
import { findClub, holdsRole, requireRole, roster, type Standing } from '../../clubs';

export type FeeRow = Selectable<Fees>;

export interface PayerRow extends Payer {
  feeId: string;
  userId: string | null;
  email: string;
  wantsMail: boolean;
}

/** Whoever has left the club is no longer asked, and stays listed if they paid. */
export const payersWhere = (where: RawBuilder<unknown>): RawBuilder<PayerRow> => sql`
  select entry.id, entry.name, entry.user_id, entry.email, entry.wants_mail, entry.search_key, asked.fee_id, paid.method as paid
  from fee_requests asked join ${roster} on entry.id = asked.member_id
  left join orders paid on (paid.fee_id, paid.member_id) = (asked.fee_id, asked.member_id) and paid.status in ('paid', 'fulfilled')
  where ${where} and (entry.status = 'active' or paid.id is not null)`;

const askedFor = (feeId: string): RawBuilder<PayerRow> => payersWhere(sql`asked.fee_id = ${feeId}`);

export const payersOf = async ({ db }: Ctx, feeId: string): Promise<PayerRow[]> =>
  (await askedFor(feeId).execute(db)).rows;

export const listPayers = (ctx: Ctx, feeId: string): Promise<JsonText<Payer[]>> =>
  jsonList<Payer>(
    ctx,
    { id: 'id', name: 'name', paid: 'paid' },
    sql`from (${askedFor(feeId)}) as payer order by search_key, id`,
  );

/** A fee does not exist for outsiders. */
export async function findFee(
  ctx: Ctx,
  viewerId: string,
  id: string,
): Promise<{ fee: FeeRow; club: Standing }> {
  const fee = await ctx.db.selectFrom('fees').selectAll().where('id', '=', id).executeTakeFirst();
  const club = fee && (await findClub(ctx, viewerId, fee.clubId));
  if (!fee || !club?.role) throw notFound('fee');
  return { fee, club };
}

export async function listFees(ctx: Ctx, viewerId: string, clubId: string): Promise<Fee[]> {
  const isStaff = holdsRole(requireRole(await findClub(ctx, viewerId, clubId), 'member'), 'staff');
  const { rows } = await sql<Omit<Fee, 'mine'>>`
    select fees.*, asked_count, paid_count from fees, lateral (
      select count(*) as asked_count, count(paid) as paid_count from (${payersWhere(sql`asked.fee_id = fees.id and ${isStaff}`)}) as payers
    ) as counts where club_id = ${clubId} order by id desc`.execute(ctx.db);
  const mine =
    await sql<PayerRow>`${payersWhere(sql`entry.club_id = ${clubId} and entry.user_id = ${viewerId}`)} order by entry.is_junior, search_key`.execute(
      ctx.db,
    );
  return rows
    .map((fee) => ({ ...fee, mine: mine.rows.filter(({ feeId }) => feeId === fee.id) }))
    .filter((fee) => isStaff || fee.mine.length > 0);
}
