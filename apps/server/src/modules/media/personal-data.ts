import type { Ctx } from '../../platform/context';
import type { PersonalData } from '../../platform/module';
import { mediaUrl } from './addresses';
import { deleteMedia } from './lifetime';

async function keysOf({ db }: Ctx, userId: string): Promise<string[]> {
  const rows = await db.selectFrom('media').select('key').where('ownerId', '=', userId).execute();
  return rows.map(({ key }) => key);
}

export const personalData: PersonalData = {
  tables: ['media'],
  export: async (ctx, userId) => ({
    media: (await keysOf(ctx, userId)).map((key) => ({ key, url: mediaUrl(ctx, key, 'full', userId) })),
  }),
  erase: async (tx, userId) => deleteMedia(tx, await keysOf(tx, userId)),
};
