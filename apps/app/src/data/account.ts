import { contract, createClient, type Me, type ServerSettings, type SignedIn } from '@fieldday/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { deviceStore } from '@/platform/device-store';
import { SERVER_URL } from '@/platform/server-url';
import { api } from './api';
import { KEPT } from './query-client';
import { remember, useRead } from './reads';
import { forgetSession, keepSession, useSession } from './session';

export function useMe(): UseQueryResult<Me> {
  const signedIn = useSession(({ session }) => session !== undefined);
  return useRead(contract.people.me, {}, { ...KEPT, enabled: signedIn });
}

export function useServerSettings(): ServerSettings | undefined {
  return useRead(contract.system.settings, {}, KEPT).data;
}

/** Loads the account first, so that the app goes straight to onboarding or to the map. */
export async function beginSession(session: SignedIn): Promise<void> {
  const me = await createClient(SERVER_URL, () => session.token)(contract.people.me).catch(() => undefined);
  await keepSession(session, () => me && remember(contract.people.me, {}, me));
}

/** Works offline too: the token then stays listed among the devices until it is ended there, or lapses. */
export async function signOut(): Promise<void> {
  void api(contract.auth.signOut).catch(() => undefined);
  await forgetSession({ revoked: false });
}

/** For a deleted account, which will never return. Whatever the device keeps for an account has its id in the key. */
export async function forgetDeviceData(userId: string): Promise<void> {
  for (const key of await deviceStore.getAllKeys())
    if (key.includes(`:${userId}`)) await deviceStore.removeItem(key);
}
