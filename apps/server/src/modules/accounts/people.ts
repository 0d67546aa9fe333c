import type { Person } from '@fieldday/core';
import { type AliasedRawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { mediaUrl } from '../media';

interface PersonRow {
  id: string;
  displayName: string;
  avatarKey: string | null;
}

/** What other modules may join to show a person: `.innerJoin(people('host'), 'host.id', 'hostId')`. */
export function people<Alias extends string>(alias: Alias): AliasedRawBuilder<PersonRow, Alias> {
  return sql<PersonRow>`(select user_id as id, display_name, avatar_key from profiles)`.as(alias);
}

export function presentPerson(ctx: Ctx, { id, displayName, avatarKey }: PersonRow): Person {
  return { id, displayName, avatarUrl: avatarKey && mediaUrl(ctx, avatarKey, 'thumb') };
}
