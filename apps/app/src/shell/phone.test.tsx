import { contract } from '@fieldday/core';
import { requestAuthorization } from '@kingstinct/react-native-healthkit';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import { DateTime } from 'luxon';
import { Linking, Platform } from 'react-native';
import { requestPermission } from 'react-native-health-connect';
import { AppleButton } from '@/platform/apple';
import {
  account,
  hostEvent,
  launch,
  member,
  newEmail,
  PASSWORD,
  press,
  relaunch,
  sees,
  type,
} from '../../test/launch';

const { events } = contract;
const ios = Platform.OS === 'ios';

afterEach(() => {
  globalThis.fetch = globalThis.network.fetch;
});

test('signing up keeps the token in secure storage only, and onboarding asks for location and health', async () => {
  launch(undefined, 'sign-up');
  await type('Email', newEmail());
  await type('Password', PASSWORD);
  await press('Create account');
  await type('Name', 'Ada Example');
  await press(/^Home city/);
  await type('Search places', 'Hallstatt');
  await press(/^Hallstatt, /);
  await press("I'm 16 or older", 'checkbox');
  await press('Next');
  await press('Football', 'checkbox');
  await press('Next');

  await press('Allow');
  await sees('Your choice is saved.');
  expect(JSON.stringify((ios ? requestAuthorization : requestPermission).mock.calls)).toMatch(/Step/);
  await press('Allow');
  await sees(/^Location is off/);
  await press('Open the map');
  await sees('No games here yet');

  const [, stored, options] = SecureStore.setItemAsync.mock.lastCall;
  expect(options).toEqual({ keychainAccessible: 'after first unlock' });
  expect([...Storage.items.values()].join()).not.toContain(JSON.parse(stored).token);
});

test('secure storage that cannot be read does not sign anyone out', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('The phone is locked'));
  launch(await member('Ada Example'));
  await press('Retry');
  await sees('No games here yet');
});

test('with the server out of reach, a restart keeps the sign-in and says so', async () => {
  launch(await member('Ada Offline'), 'profile');
  await waitFor(() => expect(Storage.items.get('replies')).toContain('Ada Offline'));
  screen.unmount();
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  relaunch('profile');
  await sees('Ada Offline');
  await sees("Can't reach Fieldday. You're still signed in.");
});

test('messages written offline survive a restart, and arrive once, in order', async () => {
  const [ada, ben] = [await member('Ada Example'), await member('Ben Example')];
  const params = { id: (await ada.call(contract.chat.openDirect, { body: { userId: ben.id } })).id };
  launch(ada, `chats/${params.id}`);
  await sees('Say hello');
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  for (const text of ['one', 'two']) {
    await type('Message', text);
    await press('Send');
  }
  await waitFor(() => expect(screen.getAllByText('Waiting to send')).toHaveLength(2));

  screen.unmount();
  globalThis.fetch = globalThis.network.fetch;
  relaunch(`chats/${params.id}`);
  await sees(/Sent$/);
  await waitFor(() => expect(Storage.items.get(`outbox:${ada.id}`)).toBe('[]'));
  expect((await ben.call(contract.chat.messages, { params })).items.map(({ text }) => text)).toEqual([
    'two',
    'one',
  ]);
});

const follow = (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));

test("a link to the server's host opens on top of a half-typed form", async () => {
  const host = await member('Hal Host');
  const { id } = await hostEvent(host);
  launch(host, 'events/new');
  await type('Title', 'Sunrise run');
  await follow(`${process.env.E2E_URL}/app/events/${id}`);
  await sees('1/2');
  await press('Back');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Sunrise run');
});

test("Health Connect's link shows the privacy policy, signed out and in the middle of onboarding", async () => {
  launch(undefined, 'legal/privacy');
  await sees('Health data');
  screen.unmount();
  launch(await account());
  await type('Name', 'Ada Example');
  await follow('fieldday://app/legal/privacy');
  await sees('Health data');
  await press('Back');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ada Example');
});

test("a pin on the phone's map opens its event, which goes to the system's calendar", async () => {
  const host = await member('Hal Host');
  const { startsAt } = await hostEvent(host);
  launch(host);
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  fireEvent.press(await screen.findByTestId('pin'), { stopPropagation() {} });
  await press('Add to calendar');
  await waitFor(() =>
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Five-a-side', startDate: startsAt }),
    ),
  );
});

test('a spot that opens is announced as a system notification, which opens the event', async () => {
  const [host, ada, ben] = [
    await member('Hal Host'),
    await member('Ada Example'),
    await member('Ben Example'),
  ];
  const params = { id: (await hostEvent(host)).id };
  await ada.call(events.join, { params });
  launch(ben, `events/${params.id}`);
  await press('Join waitlist');
  await sees(/number 1 on the waitlist/);
  await press('Back');
  await sees('No games here yet');

  await ada.call(events.leave, { params });
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request).toMatchObject({
    content: { title: "You're in: a spot opened in Five-a-side" },
    trigger: ios ? null : { channelId: 'updates' },
  });
  act(() =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request } }),
  );
  await sees("You're in. See you there.");
});

test("the system's pickers set an event's day and time at the place", async () => {
  async function pick(label, time) {
    if (ios) return fireEvent(await screen.findByLabelText(label), 'valueChange', {}, time.toJSDate());
    await press(new RegExp(`^${label}`));
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, time.toJSDate()));
  }
  const host = await member('Hal Host');
  const day = DateTime.now().plus({ days: 10 });
  launch(host, 'events/new');
  await type('Title', 'Sunrise run');
  await press(/^Place/);
  await type('Search places', 'Reykjavik');
  await press(/^Reykjav.k, Capital/);
  await pick('Starts, day', day);
  await pick('Starts, time', day.set({ hour: 7, minute: 15 }));
  await press('Create event');
  await sees('1/10');
  expect((await host.call(events.mine)).items).toMatchObject([
    { startsAt: `${day.toISODate()}T07:15:00.000Z`, endsAt: `${day.toISODate()}T08:45:00.000Z` },
  ]);
});

test("Apple's button is on iOS only; it passes our nonce, and cancelling is no error", async () => {
  const [onCredential, onError] = [jest.fn(), jest.fn()];
  render(<AppleButton getNonce={async () => 'our nonce'} onCredential={onCredential} onError={onError} />);
  expect(screen.queryAllByTestId('apple-sign-in')).toHaveLength(ios ? 1 : 0);
  if (!ios) return;

  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  signInAsync.mockResolvedValueOnce({
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: { givenName: 'Ada', familyName: null },
  });
  for (const _attempt of ['cancelled', 'completed'])
    await act(async () => fireEvent.press(screen.getByTestId('apple-sign-in')));
  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'our nonce' }));
  expect([onCredential.mock.calls, onError.mock.calls]).toEqual([
    [[{ identityToken: 'token', authorizationCode: 'code', name: 'Ada' }]],
    [],
  ]);
});
