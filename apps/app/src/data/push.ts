import { contract } from '@fieldday/core';
import { notifier } from '@/platform/notifier';
import { api } from './api';
import { load } from './reads';

/** Lets the server reach this device while the app is closed. It is tried again at each start. */
export async function registerForPush(): Promise<void> {
  try {
    const device = (await load(contract.system.settings, {})).push && (await notifier.pushAddress());
    if (device) await api(contract.notifications.registerDevice, { body: device });
  } catch {
    // Without it, notifications still arrive while the app is open.
  }
}

/** Asks the person, unless they have decided. True when notifications may be shown. */
export async function allowNotifications(): Promise<boolean> {
  const allowed = await notifier.requestPermission().catch(() => false);
  if (allowed) void registerForPush();
  return allowed;
}
