import { deviceStore } from '@/platform/device-store';

const KEY = 'destination';

/** Where someone was heading before they had to sign in. It is stored, since sign-up may span a reload. */
export function rememberDestination(path: string): void {
  void deviceStore.setItem(KEY, path);
}

export async function takeDestination(): Promise<string | null> {
  const path = await deviceStore.getItem(KEY);
  await deviceStore.removeItem(KEY);
  return path;
}
