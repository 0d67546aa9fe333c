import type { Ctx } from '../../platform/context';
import type { PersonalData } from '../../platform/module';
import { fileKey } from './addresses';
import { deleteMedia } from './lifetime';

async function mediaOf({ db }: Ctx, userId: string): Promise<{ key: string; file: string }[]> {
  const rows = await db.selectFrom('media').select(['key', 'type']).where('ownerId', '=', userId).execute();
  return rows.map(({ key, type }) => ({ key, file: `${key}.${type === 'video' ? 'mp4' : 'jpg'}` }));
}

export const personalData: PersonalData = {
  tables: ['media'],
  export: async (ctx, userId) => ({ media: await mediaOf(ctx, userId) }),
  async *files(ctx, userId) {
    for (const { key, file } of await mediaOf(ctx, userId)) {
      // An upload that was never finished has no file.
      const size = await ctx.storage.size(fileKey(key, 'full'));
      if (size)
        yield { name: file, content: ctx.storage.read(fileKey(key, 'full'), { start: 0, end: size - 1 }) };
    }
  },
  async erase(tx, userId) {
    await deleteMedia(
      tx,
      (await mediaOf(tx, userId)).map(({ key }) => key),
    );
  },
};
