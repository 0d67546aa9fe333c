import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from './types';

const CHANNEL = 'updates';

/** Ids already shown while the app was open. A slow connection can bring one by push as well as by socket. */
const presented = new Set<unknown>();

Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const id = request.content.data?.id ?? request.identifier;
    const isNew = !presented.has(id);
    presented.add(id);
    return { shouldShowBanner: isNew, shouldShowList: isNew, shouldPlaySound: false, shouldSetBadge: false };
  },
});

/** Android 13 does not offer the permission until there is a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: Notifier = {
  async requestPermission() {
    await ensureChannel();
    const current = await Notifications.getPermissionsAsync();
    return (
      current.granted || (current.canAskAgain && (await Notifications.requestPermissionsAsync()).granted)
    );
  },

  async show({ id, title, body, path }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
    return true;
  },

  async pushAddress() {
    const projectId: unknown = Constants.expoConfig?.extra?.eas?.projectId;
    if (typeof projectId !== 'string' || !(await Notifications.getPermissionsAsync()).granted)
      return undefined;
    await ensureChannel();
    const { data } = await Notifications.getExpoPushTokenAsync({ projectId });
    return { pushToken: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    // The tap that launched the app came before anyone was listening.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
