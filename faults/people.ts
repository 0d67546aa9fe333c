import { randomUUID } from 'node:crypto';
import { contract } from '@fieldday/core';
import { type Listener, listen, outbox, type Retries, type Send } from './phone';
import type { Stage } from './stage';
import { until } from './waiting';

export const HOME = { lat: 52.52, lng: 13.405 };

export interface Person {
  id: string;
  email: string;
  pushToken: string;
  send: Send;
  listener: Listener;
}

/** Someone with a profile, a verified address, a push token and an open socket. */
export async function signUp({ network, mail }: Stage, name: string, retries: Retries): Promise<Person> {
  const [email, pushToken] = [`${name}@example.org`, `ExponentPushToken[${name}]`];
  const anyone = outbox(network.url, undefined, retries);
  const { token, userId } = await anyone(contract.auth.signUp, { body: { email, password: randomUUID() } });
  const send = outbox(network.url, token, retries);
  await send(contract.people.saveProfile, {
    body: { displayName: name, sports: ['football'], homeLat: HOME.lat, homeLng: HOME.lng, timeZone: 'UTC' },
  });
  await send(contract.notifications.registerDevice, { body: { pushToken, platform: 'ios' } });

  const link = (): string | undefined =>
    mail.received.find(({ to }) => to === email)?.text.match(/verify-email\/(\S+)/)?.[1];
  await until(`${email} has a verification mail`, link);
  await anyone(contract.auth.verifyEmail, { body: { token: link() ?? '' } });
  return { id: userId, email, pushToken, send, listener: listen(network.url, token, send) };
}
