import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { contract, createClient, HOUR_MS } from '@fieldday/core';
import { test as base, expect } from '@playwright/test';
import { somewhere } from './spots';

export { expect };

export const PASSWORD = 'correct horse battery';
export const WIDE = { viewport: { width: 1440, height: 900 } };

export const newEmail = () => `${randomUUID()}@example.org`;

/** An account without a profile, made through the API. */
export async function account() {
  const email = newEmail();
  const { token, userId } = await createClient(process.env.E2E_URL, () => undefined)(contract.auth.signUp, {
    body: { email, password: PASSWORD },
  });
  return { id: userId, email, call: createClient(process.env.E2E_URL, () => token) };
}

export async function member(displayName, home = somewhere()) {
  const person = { ...(await account()), home };
  const body = {
    displayName,
    sports: ['football'],
    homeLat: home.lat,
    homeLng: home.lng,
    timeZone: 'Europe/Berlin',
  };
  await person.call(contract.people.saveProfile, { body });
  return person;
}

export const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

export function hostEvent(host, fields = {}) {
  const body = {
    title: 'Five-a-side',
    sports: ['football'],
    startsAt: inHours(24),
    endsAt: inHours(26),
    placeName: 'The park',
    capacity: 10,
  };
  return host.call(contract.events.create, { body: { ...body, ...host.home, ...fields } });
}

export async function mailedLink(email, screen) {
  const folder = join(process.env.E2E_DATA_DIR, 'mail');
  const find = () =>
    readdirSync(folder)
      .filter((file) => file.endsWith('.txt'))
      .map((file) => readFileSync(join(folder, file), 'utf8'))
      .findLast((mail) => mail.includes(email) && mail.includes(screen))
      ?.match(/http\S+/)[0];
  await expect.poll(find).toBeTruthy();
  return find();
}

const isApi = ({ protocol, pathname }) => protocol === 'http:' && !pathname.startsWith('/app/');

/** One person's browser, with words for what they do. Screens beneath the top one are hidden, and ignored. */
function actor(page) {
  const visible = (locator) => locator.filter({ visible: true });
  const control = (name, role = 'button') => visible(page.getByRole(role, { name, exact: true }));
  const person = {
    page,
    control,
    text: (text) => visible(page.getByText(text, { exact: true })),
    field: (label) => visible(page.getByLabel(label, { exact: true })).and(page.locator('input, textarea')),
    pin: (name) => visible(page.getByTestId('pin')).and(page.getByLabel(name, { exact: true })),
    map: () => visible(page.getByTestId('map')),
    toast: () => page.getByTestId('toast'),
    go: (path) => page.goto(`${process.env.E2E_URL}/app/${path}`),
    press: (name, role) => control(name, role).click(),
    sees: (text) => expect(person.text(text).first()).toBeVisible(),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await person.field(label).fill(value);
    },
    async choose(button, files) {
      const chooser = page.waitForEvent('filechooser');
      await person.press(button);
      await (await chooser).setFiles(files);
    },
    /** Waits until the copy for reading offline holds this text, and gives that copy. */
    async kept(text = '') {
      const read = () =>
        new Promise((resolve) => {
          indexedDB.open('keyval-store').onsuccess = ({ target }) => {
            target.result.transaction('keyval').objectStore('keyval').get('replies').onsuccess = (got) =>
              resolve(got.target.result ?? '');
          };
        });
      await expect.poll(() => page.evaluate(read)).toContain(text);
      return page.evaluate(read);
    },
    /** The app's own files still load, as they do on a phone; the API doesn't answer. */
    loseServer: () => page.route(isApi, (route) => route.abort()),
    regainServer: () => page.unroute(isApi),
    async mapCenter() {
      return (await person.map().getAttribute('data-center'))?.split(',').map(Number);
    },
    async pickPlace(field, typed, result) {
      await person.press(field);
      await person.fill({ 'Search places': typed });
      await control(result).first().click();
    },
    async signIn({ email }, password = PASSWORD) {
      await person.fill({ Email: email, Password: password });
      await person.press('Sign in');
    },
    async signUp(email = newEmail()) {
      await person.fill({ Email: email, Password: PASSWORD });
      await person.press('Create account');
    },
    async introduce(name, typedTown, town) {
      await person.fill({ Name: name });
      await person.pickPlace(/^Home city/, typedTown, town);
      await person.press("I'm 16 or older", 'checkbox');
      await person.press('Next');
      await person.press('Football', 'checkbox');
      await person.press('Next');
    },
  };
  return person;
}

export const test = base.extend({
  /** Opens a browser of its own, as `signedIn` if given. Any uncaught error or outside request fails the test. */
  browse: async ({ browser }, use) => {
    const [contexts, faults] = [[], []];
    await use(async (signedIn, path = '', options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on(
        'console',
        (message) => message.text().includes('Content Security Policy') && faults.push(message.text()),
      );
      page.on(
        'request',
        (request) => /^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()) && faults.push(request.url()),
      );
      const person = actor(page);
      await person.go(path);
      if (signedIn) {
        await person.signIn(signedIn);
        await expect(page).not.toHaveURL(/sign-in/);
      }
      return person;
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },
});
