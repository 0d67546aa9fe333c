import type { PersonalData } from '../../platform/module';

const TABLES = ['weekSwitches', 'sessionLinks', 'receipts'] as const;

export const personalData: PersonalData = {
  tables: [...TABLES],
  async export({ db }, userId) {
    const rowsOf = async (table: (typeof TABLES)[number]) =>
      [table, await db.selectFrom(table).selectAll().where('userId', '=', userId).execute()] as const;
    return Object.fromEntries(await Promise.all(TABLES.map(rowsOf)));
  },
  async erase({ db }, userId) {
    for (const table of TABLES) await db.deleteFrom(table).where('userId', '=', userId).execute();
  },
};
