import { ApiError, contract, type EventDetail } from '@fieldday/core';
import { randomUUID } from 'expo-crypto';
import { api } from '@/data/api';
import { changedFields, type EventBody } from './draft-check';

const { create, edit, cancel } = contract.events;

/** For one form. However its replies get lost, and whatever is retyped in between, it leaves one event. */
export function eventCreator(): (body: EventBody) => Promise<EventDetail> {
  /** A request that the server may have carried out. */
  let sent: { body: EventBody; idempotencyKey: string } | undefined;

  return async function save(body) {
    const request = sent ?? { body, idempotencyKey: randomUUID() };
    sent = request;
    const event = await api(create, request).catch((error: unknown) => {
      if (!(error instanceof ApiError) || error.status >= 500) throw error;
      sent = undefined;
      if (request.body === body) throw error;
    });
    if (!event) return save(body);
    if (request.body === body) return event;

    const params = { id: event.id };
    if (JSON.stringify(request.body.repeat) === JSON.stringify(body.repeat)) {
      return api(edit, { params, body: { ...changedFields(event, body), scope: 'later' } });
    }
    // How a series repeats cannot be edited, so it is replaced.
    await api(cancel, { params, body: { scope: 'later' } });
    sent = undefined;
    return save(body);
  };
}
