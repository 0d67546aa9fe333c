import type { Post } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { badgeOf, holdsRole, roleIn } from '../clubs';

type ClubParts = Pick<Post, 'club' | 'membersOnly' | 'pinned' | 'poll'>;

export const PERSONAL: ClubParts = { club: null, membersOnly: false, pinned: false, poll: null };

/** What only a club's posts have. */
export async function loadClubParts(
  ctx: Ctx,
  viewerId: string,
  ids: string[],
): Promise<Map<string, ClubParts>> {
  if (ids.length === 0) return new Map();
  const votes = sql`from poll_votes where post_id = posts.id`;
  const rows = await ctx.db
    .selectFrom('posts')
    .select(['id', 'membersOnly', 'pinned', 'pollOptions', 'pollMultiple', 'pollClosed'])
    .select([
      badgeOf(ctx, 'posts.clubId').as('badge'),
      roleIn(viewerId, 'posts.clubId').as('role'),
      sql<
        number[]
      >`array(select (select count(*)::int ${votes} and choice = place - 1) from generate_subscripts(poll_options, 1) as place order by place)`.as(
        'counts',
      ),
      sql<number[]>`array(select choice ${votes} and user_id = ${viewerId})`.as('mine'),
      sql<number>`(select count(distinct user_id) ${votes})`.as('voterCount'),
    ])
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(
    rows.map(({ id, badge, membersOnly, pinned, pollOptions, counts, mine, voterCount, ...row }) => [
      id,
      {
        club: badge && {
          ...badge,
          isMember: holdsRole(row, 'member'),
          isStaff: holdsRole(row, 'staff'),
        },
        membersOnly,
        pinned,
        poll: pollOptions && {
          options: pollOptions.map((text, choice) => ({
            text,
            count: counts[choice] ?? 0,
            mine: mine.includes(choice),
          })),
          voterCount,
          multiple: row.pollMultiple,
          closed: row.pollClosed,
        },
      },
    ]),
  );
}
