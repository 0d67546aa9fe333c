import { conflict, type WeekSwitches } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import { linkOf, links } from '../coach-links';

export async function getSwitches({ db }: Ctx, userId: string): Promise<WeekSwitches> {
  const row = await db
    .selectFrom('weekSwitches')
    .leftJoin(links, 'link.id', 'sharedLinkId')
    .select(['recordsOnce', 'suggestsCompany', 'link.id as linkId'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {
    recordsOnce: row?.recordsOnce ?? true,
    suggestsCompany: row?.suggestsCompany ?? true,
    sharesWithCoach: Boolean(row?.linkId),
  };
}

export async function setSwitches(
  tx: Tx,
  userId: string,
  { sharesWithCoach, ...others }: { [Name in keyof WeekSwitches]?: boolean | undefined },
): Promise<WeekSwitches> {
  const link = sharesWithCoach ? await linkOf(tx, userId) : undefined;
  if (sharesWithCoach && !link) throw conflict('no_coach', "You don't have a coach to share your week with.");
  const row = { ...others, userId, ...(sharesWithCoach !== undefined && { sharedLinkId: link?.id ?? null }) };
  await tx.db
    .insertInto('weekSwitches')
    .values(row)
    .onConflict((known) => known.column('userId').doUpdateSet(row))
    .execute();
  return getSwitches(tx, userId);
}
