import type { MemberStatus } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../../platform/context';
import { verifiedAccounts } from '../../accounts';
import { DETAILS, type Details } from './details';

export interface StoredEntry extends Details {
  id: string;
  userId: string | null;
  isJunior: boolean;
  isStaff: boolean;
  status: MemberStatus;
  invitedEmail: string;
  /** The verified address of the account that answers for it. It serves matching, and is never shown. */
  accountEmail: string | null;
  teams: string[];
}

/** Members first, oldest first. Namesakes are exported in this order, and so find their own entries again. */
export function storedEntries({ db }: Ctx, clubId: string): Promise<StoredEntry[]> {
  return db
    .selectFrom('clubMembers as m')
    .leftJoin(verifiedAccounts, 'account.id', 'm.userId')
    .select(DETAILS.map((detail) => `m.${detail}` as const))
    .select([
      'm.id',
      'userId',
      'isJunior',
      'isStaff',
      'status',
      'invitedEmail',
      'account.email as accountEmail',
    ])
    .select(
      sql<string[]>`array(select teams.name from team_members join teams on teams.id = team_id
        where member_id = m.id order by teams.name)`.as('teams'),
    )
    .where('clubId', '=', clubId)
    .orderBy('status')
    .orderBy('m.id')
    .execute();
}
