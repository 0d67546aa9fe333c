import {
  coarsen,
  conflict,
  DAY_MS,
  DAY_PARTS,
  hasSlot,
  notFound,
  partOfSlot,
  SLOTS,
  slotBits,
  WISH_WEEKS,
  type Wish,
  type WishFields,
  weekdayOfSlot,
} from '@fieldday/core';
import type { Selectable } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { takeTurn } from '../../platform/db/lock';
import type { Wishes } from '../../platform/db/tables.generated';
import { type Limit, throttle } from '../../platform/throttle';
import { townAt } from '../places';
import { AREA_KM } from './fit';
import { matchWishes } from './proposing';

const MAX_WISHES = 10;
const CHANGES: Limit = { name: 'wishes', max: 60, minutes: 24 * 60 };

function present({
  slots,
  expiresAt,
  id,
  sport,
  lat,
  lng,
  placeName,
  radiusM,
  level,
}: Selectable<Wishes>): Wish {
  const free = SLOTS.filter((slot) => hasSlot(slots, slot));
  const [weekdays, times] = [
    [...new Set(free.map(weekdayOfSlot))],
    DAY_PARTS.filter((part) => free.some((slot) => partOfSlot(slot) === part)),
  ];
  return {
    id,
    sport,
    lat,
    lng,
    placeName,
    radiusM,
    level,
    weekdays,
    times,
    expiresAt: expiresAt.toISOString(),
  };
}

export async function listWishes({ db }: Ctx, userId: string): Promise<Wish[]> {
  return (
    await db.selectFrom('wishes').selectAll().where('userId', '=', userId).orderBy('id', 'desc').execute()
  ).map(present);
}

/** Without an id, it is a new one. */
export async function saveWish(
  tx: Tx,
  userId: string,
  { sport, level, radiusM, weekdays, times, ...exact }: WishFields,
  id?: string,
): Promise<Wish> {
  await takeTurn(tx, `wishes of ${userId}`);
  const own = await tx.db.selectFrom('wishes').selectAll().where('userId', '=', userId).execute();
  if (id && !own.some((wish) => wish.id === id)) throw notFound('wish');
  if (!id && own.length >= MAX_WISHES)
    throw conflict('too_many_wishes', `You can have ${MAX_WISHES} wishes. Delete one first.`);
  await throttle(tx, CHANGES, userId);
  const place = coarsen(exact);
  const area = coarsen(place, AREA_KM);
  const values = {
    sport,
    level,
    radiusM,
    ...place,
    slots: slotBits(weekdays, times),
    placeName: townAt(place).city,
    areaLat: area.lat,
    areaLng: area.lng,
    // A second wish for a sport brings no second proposal.
    restingUntil: new Date(
      Math.max(
        tx.now.getTime(),
        ...own.filter((wish) => wish.sport === sport).map(({ restingUntil }) => restingUntil.getTime()),
      ),
    ),
    expiresAt: new Date(tx.now.getTime() + WISH_WEEKS * 7 * DAY_MS),
  };
  const row = await tx.db
    .insertInto('wishes')
    .values({ ...values, id: id ?? uuid(), userId })
    .onConflict((same) => same.column('id').doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  await tx.jobs.enqueue(tx, matchWishes, { wish: { sport, ...area } });
  return present(row);
}

export async function deleteWish({ db }: Tx, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('wishes')
    .where((row) => row.and({ id, userId }))
    .execute();
}
