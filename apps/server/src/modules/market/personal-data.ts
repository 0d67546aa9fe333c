import type { PersonalData } from '../../platform/module';
import { retract } from '../notifications';
import { listSavedSearches } from './listings/saved-searches';
import { lockOrder } from './orders/access';
import { leaveDisputes, statementsOf } from './orders/disputes';
import { undoOrder } from './orders/ending';

const ORDER = [
  'id',
  'kind',
  'title',
  'size',
  'amountCents',
  'currency',
  'method',
  'status',
  'tracking',
  'rating',
  'review',
  'gearHistory',
  'meeting',
  'createdAt',
] as const;

export const personalData: PersonalData = {
  tables: ['listings', 'favourites', 'savedSearches', 'enquiries', 'orders'],

  export: async (ctx, userId) => ({
    listings: await ctx.db
      .selectFrom('listings')
      .select([
        'id',
        'kind',
        'status',
        'title',
        'description',
        'category',
        'condition',
        'brand',
        'size',
        'priceCents',
        'currency',
        'lat',
        'lng',
        'gearHistory',
        'createdAt',
      ])
      .where('sellerId', '=', userId)
      .execute(),
    favourites: await ctx.db
      .selectFrom('favourites')
      .select('listingId')
      .where('userId', '=', userId)
      .execute(),
    savedSearches: await listSavedSearches(ctx, userId),
    purchases: await ctx.db
      .selectFrom('orders')
      .select([...ORDER, 'address'])
      .where('buyerId', '=', userId)
      .execute(),
    sales: await ctx.db.selectFrom('orders').select(ORDER).where('sellerId', '=', userId).execute(),
    orderStatements: await statementsOf(ctx, userId),
  }),

  /** Orders stay with the other side, without a name or an address. What can no longer be delivered is refunded. */
  async erase(tx, userId) {
    const { db } = tx;
    const theirs = db
      .selectFrom('orders')
      .select('id')
      .where((row) => row.or({ buyerId: userId, sellerId: userId }));
    for (const { id } of await theirs
      .where('status', 'not in', ['refunded', 'fulfilled'])
      .orderBy('id')
      .execute()) {
      const order = await lockOrder(tx, id);
      const undeliverable = !order.shippedAt && (order.sellerId === userId || order.delivery === 'shipping');
      if (order.status === 'paid' ? undeliverable : order.status !== 'fulfilled')
        await undoOrder(tx, order, userId, 'An account was deleted.');
    }
    await leaveDisputes(tx, userId);
    await db
      .updateTable('orders')
      .set({ buyerId: null, address: null, tracking: '', review: '', meeting: null })
      .where('buyerId', '=', userId)
      .execute();
    await db
      .updateTable('orders')
      .set({ sellerId: null, meeting: null })
      .where('sellerId', '=', userId)
      .execute();
    await db
      .updateTable('listings')
      .set({ reservedForId: null })
      .where('reservedForId', '=', userId)
      .execute();
    await db.deleteFrom('enquiries').where('buyerId', '=', userId).execute();
    await db.deleteFrom('favourites').where('userId', '=', userId).execute();
    await db.deleteFrom('savedSearches').where('userId', '=', userId).execute();
    const listings = await db.deleteFrom('listings').where('sellerId', '=', userId).returning('id').execute();
    retract(
      tx,
      listings.map(({ id }) => id),
    );
  },
};
