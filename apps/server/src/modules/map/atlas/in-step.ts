import { type LatLng, LINGER_MS } from '@fieldday/core';
import type { Ctx } from '../../../platform/context';
import { allListedEvents, type ListedEvent, listedEventsAmong } from '../../events';
import { SQUARE_DEGREES, Square, seconds } from './square';

/** With more waiting than this, everything is read again. */
const MAX_CHANGES = 20_000;

/** Gives every listed event as of now, by squares. */
export type Atlas = (ctx: Ctx) => Promise<Square[]>;

const corner = (degrees: number): number => Math.floor(degrees / SQUARE_DEGREES) * SQUARE_DEGREES;

/** Reads the listed events once, and from then on only those that a trigger says have changed. */
export function keepAtlas({ hub }: Ctx): Atlas {
  let squares = new Map<number, Square>();
  let changes: { eventId: string; was: LatLng | null }[] = [];
  let isStale = true;
  let turn: Promise<unknown> = Promise.resolve();

  hub.on('gap', () => {
    isStale = true;
  });
  hub.on('event-pin-changed', (change) => {
    if (changes.length < MAX_CHANGES) changes.push(change);
    else isStale = true;
  });

  function squareAt({ lat, lng }: LatLng, within = squares): Square {
    const southWest = { lat: corner(lat), lng: corner(lng) };
    const key = southWest.lat * 1000 + southWest.lng;
    return within.get(key) ?? (within.set(key, new Square(southWest)).get(key) as Square);
  }

  const add = ({ now }: Ctx, event: ListedEvent, within = squares): void =>
    squareAt(event, within).add(event, seconds(now) - LINGER_MS / 1000);

  async function readAll(ctx: Ctx): Promise<void> {
    [isStale, changes] = [false, []];
    const fresh = new Map<number, Square>();
    for await (const events of allListedEvents(ctx)) for (const event of events) add(ctx, event, fresh);
    squares = fresh;
  }

  /** An event that has moved on since may be read before its later change is heard of, so this must be safe to repeat. */
  async function readChanges(ctx: Ctx): Promise<void> {
    const heard = changes.splice(0);
    const events = await listedEventsAmong(
      ctx,
      heard.map(({ eventId }) => eventId),
    );
    for (const { eventId, was } of heard) if (was) squareAt(was).remove(eventId);
    for (const event of events) {
      squareAt(event).remove(event.id);
      add(ctx, event);
    }
  }

  async function update(ctx: Ctx): Promise<Square[]> {
    try {
      if (isStale) await readAll(ctx);
      if (changes.length > 0) await readChanges(ctx);
      return [...squares.values()];
    } catch (error) {
      isStale = true;
      throw error;
    }
  }

  return async (ctx) => {
    await hub.caughtUp();
    const updated = turn.then(() => update(ctx));
    turn = updated.catch(() => undefined);
    return updated;
  };
}
