import type { Notifier } from './types';

const listeners = new Set<(path: string) => void>();

/** Safari on an iPhone has no notifications outside an installed web app. */
const supported = 'Notification' in window;

export const notifier: Notifier = {
  requestPermission: async () => supported && (await Notification.requestPermission()) === 'granted',

  async show({ id, title, body, path }) {
    if (!supported || Notification.permission !== 'granted' || !document.hidden) return false;
    // The tag makes several open tabs show it once.
    const banner = new Notification(title, { body, tag: id });
    banner.onclick = () => {
      window.focus();
      for (const listener of listeners) listener(path);
    };
    return true;
  },

  pushAddress: async () => undefined,

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
