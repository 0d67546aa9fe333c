import { type ArchiveImport, type FileResult, type ImportOutcome, notFound, type Page } from '@fieldday/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Ctx } from '../../../platform/context';
import { type Paging, pageOf, readCursor } from '../../../platform/db/paging';

const NONE = { imported: 0, duplicate: 0, known: 0, refused: 0 };

export async function listImports({ db }: Ctx, userId: string): Promise<ArchiveImport[]> {
  const counts = sql<Partial<typeof NONE> | null>`(
    select json_object_agg(outcome, count) from (
      select outcome, count(*) from archive_files where import_id = archive_imports.id group by outcome
    ) as counted
  )`;
  const rows = await db
    .selectFrom('archiveImports')
    .select(['id', 'name', 'createdAt', 'status', 'error', 'total', counts.as('counts')])
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(50)
    .execute();
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    counts: { ...NONE, ...row.counts },
  }));
}

export async function listResults(
  { db }: Ctx,
  userId: string,
  id: string,
  { outcome, ...paging }: Paging & { outcome?: ImportOutcome | undefined },
): Promise<Page<FileResult>> {
  if (
    !(await db
      .selectFrom('archiveImports')
      .select('id')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst())
  )
    throw notFound('import');
  const query = db
    .selectFrom('archiveFiles')
    .select(['position', 'name', 'outcome', 'message', 'activityId'])
    .where('importId', '=', id)
    .where('position', '>', readCursor(paging, z.int32()) ?? -1);
  const rows = await (outcome ? query.where('outcome', '=', outcome) : query)
    .orderBy('position')
    .limit(paging.limit + 1)
    .execute();
  return pageOf(
    rows,
    paging,
    ({ position }) => position,
    ({ position, ...result }) => ({ ...result, id: String(position) }),
  );
}
