import { contract } from '@fieldday/core';
import { TOTP } from 'otpauth';
import sharp from 'sharp';
import { expect, hostEvent, mailedLink, member, newEmail, PASSWORD, test } from './people';

test('onboarding insists on a name, a home and the age, uploads a photo, and can use the location', async ({
  browse,
}) => {
  const email = newEmail();
  const ada = await browse(null, 'sign-up', {
    permissions: ['geolocation'],
    geolocation: { latitude: 59.33, longitude: 18.07 },
  });
  await ada.signUp(email);
  await ada.press('Next');
  for (const error of [
    'Use at least 2 characters.',
    'Choose your home city.',
    'Fieldday is for people aged 16 and over.',
  ])
    await ada.sees(error);

  const buffer = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: '#c33' } })
    .jpeg()
    .toBuffer();
  await ada.choose('Add a photo', { name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await ada.introduce('Ada Example', 'oslo', /^Oslo, /);
  await ada.press('Allow');
  await ada.sees('Allowed.');
  await ada.press('Open the map');
  await expect.poll(ada.mapCenter).toEqual([expect.closeTo(59.33, 1), expect.closeTo(18.07, 1)]);

  await ada.press('Profile', 'tab');
  await expect(ada.page.locator('img[src*="/media/"]')).toHaveJSProperty('naturalHeight', 320);
  await ada.sees(/^Verify /);
  await ada.page.goto(await mailedLink(email, 'verify-email'));
  await ada.press('Verify address');
  await ada.press('Continue');
  await ada.press('Profile', 'tab');
  await ada.sees('Ada Example');
  await expect(ada.text(/^Verify /)).toHaveCount(0);
});

test('a forgotten password is reset by mail, which signs the other device out at once', async ({
  browse,
}) => {
  const account = await member('Ada Example');
  const phone = await browse(account, 'profile');
  const laptop = await browse(null);
  await laptop.signIn(account, 'not my password');
  await laptop.sees('The email address or password is wrong.');
  await laptop.press('Forgot password?');
  await laptop.fill({ Email: account.email.toUpperCase() });
  await laptop.press('Send link');
  await laptop.sees(/a link is on its way/);

  await laptop.page.goto(await mailedLink(account.email, 'reset-password'));
  await laptop.fill({ 'New password': 'another good password' });
  await laptop.press('Set password');
  await laptop.sees('No games here yet');
  await phone.sees(/This device was signed out/);
});

test('settings change the profile and password, and end another device’s sign-in', async ({ browse }) => {
  const account = await member('Ada Example');
  const ada = await browse(account, 'profile');
  await ada.press('Edit profile');
  await ada.fill({ Bio: 'Left back' });
  await ada.press('Save');
  await ada.sees('Left back');

  await ada.press('Settings');
  await ada.press('Signed-in devices');
  await ada.press('Sign out');
  await ada.fill({ 'Your password': PASSWORD });
  await ada.press('Sign it out');
  await expect(ada.text('Unknown device')).toHaveCount(0);
  await expect(account.call(contract.people.me)).rejects.toMatchObject({ status: 401 });

  await ada.press('Back');
  await ada.press('Password');
  await ada.fill({ 'Current password': 'wrong', 'New password': 'another good password' });
  await ada.press('Change password');
  await ada.sees("That isn't your password.");
  await ada.fill({ 'Current password': PASSWORD });
  await ada.press('Change password');
  await expect(ada.toast()).toContainText('Password changed');

  await ada.press('Back');
  await ada.press(/^Sign out/);
  await ada.press('Sign out of this device');
  await ada.signIn(account, 'another good password');
  await ada.sees('No games here yet');
});

test('two-step sign-in is set up, asked for at sign-in, and turned off with a recovery code', async ({
  browse,
}) => {
  const account = await member('Ada Example');
  const ada = await browse(account, 'settings/two-step');
  await ada.press('Set it up');
  await ada.fill({ 'Your password': PASSWORD });
  await ada.press('Continue');
  const key = await ada.text(/^([A-Z2-7]{4}\s*){8}$/).innerText();
  await ada.fill({ 'Authenticator code': new TOTP({ secret: key.replace(/\s/g, '') }).generate() });
  await ada.press('Turn on');
  await ada.sees('Save your recovery codes');
  const codes = await ada.text(/^(\w{4}-){5}\w{4}$/).allInnerTexts();
  await ada.press('I have saved them');
  await ada.sees(/^You have 10 left/);

  const laptop = await browse(null, 'settings/two-step');
  await laptop.signIn(account);
  await laptop.press('Use a recovery code');
  await laptop.fill({ 'Recovery code': codes[0] });
  await laptop.press('Continue');
  await laptop.sees(/^You have 9 left/);
  await laptop.press('Turn off');
  await laptop.press('Use a recovery code');
  await laptop.fill({ 'Your password': PASSWORD, 'Recovery code': codes[0] });
  await laptop.press('Turn it off');
  await laptop.sees(/already used/);
  await laptop.fill({ 'Recovery code': codes[1] });
  await laptop.press('Turn it off');
  await laptop.sees('A second lock on your account');
  await ada.sees(/This device was signed out/);
});

test('with the server out of reach the app keeps its sign-in, says so, and recovers by itself', async ({
  browse,
}) => {
  const account = await member('Ada Example');
  await hostEvent(account);
  const ada = await browse(account, 'my-events');
  await ada.sees('Five-a-side');
  await ada.kept('Five-a-side');

  await ada.loseServer();
  await ada.page.reload();
  await ada.press('Back');
  await ada.sees("Can't reach Fieldday. You're still signed in.");
  await ada.sees("You're offline");
  await ada.press('My events');
  await ada.sees('Five-a-side');
  await ada.press('Back');

  await ada.regainServer();
  await expect(ada.pin('Five-a-side')).toBeVisible();
  await expect(ada.text(/Can't reach Fieldday/)).toHaveCount(0);
});

test('one can download one’s data and delete the account', async ({ browse }) => {
  const account = await member('Ada Example');
  const ada = await browse(account, 'settings/data');
  const download = ada.page.waitForEvent('download');
  await ada.press('Download my data');
  await ada.fill({ 'Your password': PASSWORD });
  await ada.press('Download the zip');
  expect((await download).suggestedFilename()).toBe('fieldday.zip');

  await ada.press('Delete my account');
  await ada.fill({ 'Your password': PASSWORD });
  await ada.press('Delete for good');
  await ada.signIn(account);
  await ada.sees('The email address or password is wrong.');
});
