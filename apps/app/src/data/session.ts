import type { SignedIn } from '@fieldday/core';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { tokenStore } from '@/platform/token-store';
import { persistence, queryClient } from './query-client';

const KEY = 'session';

interface SessionState {
  restored: boolean;
  session?: SignedIn | undefined;
  /** The server ended the last session, and the person should hear why they were signed out. */
  revoked?: boolean;
}

export const useSession = create<SessionState>(() => ({ restored: false }));

async function storedSession(): Promise<SignedIn | undefined> {
  const stored = await tokenStore.getItem(KEY);
  return stored ? (JSON.parse(stored) as SignedIn) : undefined;
}

/** Rejects when storage cannot be read, as on a phone that is still locked. That is not being signed out. */
export async function restoreSession(): Promise<void> {
  useSession.setState({ session: await storedSession(), restored: true });
}

async function clearReplies(): Promise<void> {
  queryClient.clear();
  await persistence.persister.removeClient();
  if (Platform.OS !== 'web') await Image.clearDiskCache();
}

/** `fill` runs on the emptied cache before any screen changes. */
export async function keepSession(session: SignedIn, fill: () => void): Promise<void> {
  await clearReplies();
  await tokenStore.setItem(KEY, JSON.stringify(session));
  fill();
  useSession.setState({ session, revoked: false });
}

export async function forgetSession({ revoked }: { revoked: boolean }): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  useSession.setState({ session: undefined, revoked });
  await clearReplies();
  // Another tab of this browser may have signed in since.
  if ((await storedSession())?.token === session.token) await tokenStore.removeItem(KEY);
}
