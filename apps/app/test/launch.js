import { contract, createClient, HOUR_MS } from '@fieldday/core';
import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import { Linking } from 'react-native';
import { queryClient } from '@/data/query-client';
import { useSession } from '@/data/session';
import { App } from '@/shell/app';
import { somewhere } from '../../../e2e/spots';

configure({ asyncUtilTimeout: 30_000 });

export const PASSWORD = 'correct horse battery';
export const newEmail = () => `${Math.random().toString(36).slice(2)}@example.org`;

export async function account() {
  const session = await createClient(process.env.E2E_URL, () => undefined)(contract.auth.signUp, {
    body: { email: newEmail(), password: PASSWORD },
  });
  return { session, id: session.userId, call: createClient(process.env.E2E_URL, () => session.token) };
}

export async function member(displayName) {
  const person = { ...(await account()), home: somewhere() };
  const body = {
    displayName,
    sports: ['football'],
    homeLat: person.home.lat,
    homeLng: person.home.lng,
    timeZone: 'UTC',
  };
  await person.call(contract.people.saveProfile, { body });
  return person;
}

export function hostEvent(host, fields) {
  const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();
  const body = {
    title: 'Five-a-side',
    sports: ['football'],
    startsAt: inHours(24),
    endsAt: inHours(26),
    placeName: 'The park',
    capacity: 2,
  };
  return host.call(contract.events.create, { body: { ...body, ...host.home, ...fields } });
}

/** Starts the app as after a cold start: with what storage holds, and nothing in memory. */
export function relaunch(path = '') {
  queryClient.clear();
  useSession.setState({ restored: false, session: undefined });
  Linking.getInitialURL.mockResolvedValue(`fieldday://app/${path}`);
  render(<App />);
}

/** Starts a fresh install, signed in as `person` if there is one, from a link to `path`. */
export function launch(person, path) {
  SecureStore.items.clear();
  Storage.items.clear();
  if (person) SecureStore.items.set('session', JSON.stringify(person.session));
  relaunch(path);
}

export async function press(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(control));
}

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

// The copy for reading offline is written a moment late, and would otherwise land in the next test's fresh install.
afterEach(async () => {
  cleanup();
  queryClient.clear();
  await new Promise((written) => setTimeout(written, 250));
});
