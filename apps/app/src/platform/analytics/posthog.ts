import { PostHog } from 'posthog-react-native';
import { ALLOWED, type EventName, type Project, type Sender } from './events';

/** Of all that the library adds by itself, only these stay. */
const COMMON = ['$lib', '$lib_version', '$session_id', '$geoip_disable', '$process_person_profile'];

const NOTHING = { status: 200, text: async () => '{}', json: async () => ({}) };

/** Sends events and nothing else. One that can't be delivered is dropped, where the library would queue it. */
class EventsOnly extends PostHog {
  stopped = false;

  override async fetch(...[url, options]: Parameters<PostHog['fetch']>): ReturnType<PostHog['fetch']> {
    if (!this.stopped && url.includes('/batch')) await super.fetch(url, options).catch(() => undefined);
    return NOTHING;
  }
}

export function createSender({ key, host }: Project): Sender {
  const client = new EventsOnly(key, {
    host,
    // So the id is random at each launch, and nothing is written to the device.
    persistence: 'memory',
    personProfiles: 'never',
    disableGeoip: true,
    captureAppLifecycleEvents: false,
    capturePushNotificationOpened: false,
    capturePushNotificationSubscriptions: false,
    disableSurveys: true,
    preloadFeatureFlags: false,
    flushAt: 1,
    fetchRetryCount: 0,
    before_send(event) {
      if (!event || !Object.hasOwn(ALLOWED, event.event)) return null;
      const kept = [...COMMON, ...ALLOWED[event.event as EventName]];
      const properties = Object.entries(event.properties ?? {}).filter(([name]) => kept.includes(name));
      const { $set: _set, $set_once: _setOnce, ...rest } = event;
      return { ...rest, properties: Object.fromEntries(properties) };
    },
  });
  return {
    send: (name, properties) => client.capture(name, properties),
    stop() {
      client.stopped = true;
    },
  };
}
