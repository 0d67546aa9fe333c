import { expect, hostEvent, inHours, member, test, WIDE } from './people';

test('filters narrow the pins and the list alike, and Back returns to them', async ({ browse }) => {
  const host = await member('Hal Host');
  await hostEvent(host, { title: 'Soon football', startsAt: inHours(1), endsAt: inHours(2) });
  await hostEvent(host, {
    title: 'Later tennis',
    sports: ['tennis'],
    wanted: ['opponents'],
    lat: host.home.lat + 0.02,
    startsAt: inHours(300),
    endsAt: inHours(301),
  });
  const ada = await browse(await member('Ada Example', host.home), '', WIDE);
  const shows = async (...titles) => {
    await expect(ada.map().getByTestId('pin')).toHaveCount(titles.length);
    await expect(ada.page.getByTestId('results').getByRole('button', { name: /spots left/ })).toHaveText(
      titles.map((title) => new RegExp(title)),
    );
  };
  const filter = async (group, choice, role) => {
    await ada.press(`${group} filter`);
    await ada.press(choice, role);
    await ada.press('Show results');
  };
  await shows('Soon football', 'Later tennis');

  await filter('Sport', 'Tennis', 'checkbox');
  await shows('Later tennis');
  await ada.pin('Later tennis').click();
  await ada.sees('Looking for opponents');
  await ada.page.goBack();
  await shows('Later tennis');

  await filter('When', 'Next 7 days', 'radio');
  await ada.press('Clear filters');
  await filter('Type', 'Opponents', 'checkbox');
  await shows('Later tennis');
});

test('World finds events on both sides of the 180° meridian', async ({ browse }) => {
  const host = await member('Hal Host', { lat: -17, lng: 179.5 });
  await hostEvent(host, { title: 'West of the line', lat: -17, lng: 170 });
  await hostEvent(host, { title: 'East of the line', lat: -14, lng: -171 });
  const ada = await browse(host);
  await ada.sees('No games here yet');
  await ada.press('World', 'radio');
  await ada.sees('2 events in view');
  for (const title of ['West of the line', 'East of the line']) await expect(ada.pin(title)).toBeInViewport();
});

test('more than 200 events are all counted, and events at one spot are listed together', async ({
  browse,
}) => {
  const host = await member('Hal Host', { lat: -25, lng: 22 });
  for (let n = 0; n < 205; n++)
    await hostEvent(host, { title: `Game ${n}`, ...(n >= 3 && { lat: -25.03 - n / 10_000 }) });
  const ada = await browse(host, '', WIDE);
  await ada.sees('205 events within 25 km');
  const clusters = ada.map().getByTestId('cluster');
  await expect
    .poll(async () => (await clusters.allInnerTexts()).reduce((sum, count) => sum + Number(count), 0))
    .toBe(205);

  await clusters.filter({ hasText: /^3$/ }).click();
  await ada.sees('3 events at this spot');
});

test('the venue layer shows places to play, and one starts an event there', async ({ browse }) => {
  const ada = await browse(await member('Ada Example'));
  await ada.pickPlace(/^Go to:/, 'wembley st', /^Wembley Stadium/);
  await ada.press('Type filter');
  await ada.press('Venues', 'checkbox');
  await ada.press('Show results');
  await ada.page
    .getByTestId('results')
    .getByRole('button', { name: /Wembley Stadium/ })
    .click();
  await ada.press('Create event here');
  await expect(ada.control('Place: Wembley Stadium')).toBeVisible();
});

test('when the map style fails to load, the bundled map takes over and pins still work', async ({
  browse,
}) => {
  const host = await member('Hal Host');
  await hostEvent(host);
  const ada = await browse(null);
  await ada.page.route('**/settings', async (route) => {
    await route.fulfill({
      json: { ...(await (await route.fetch()).json()), mapStyleUrl: `${process.env.E2E_URL}/no-such-style` },
    });
  });
  await ada.page.evaluate(() => indexedDB.deleteDatabase('keyval-store'));
  await ada.page.reload();
  const asked = ada.page.waitForRequest('**/no-such-style');
  await ada.signIn(host);
  await asked;
  await ada.sees(/Natural Earth/);
  await ada.pin('Five-a-side').click();
  await ada.sees('1/10');
});
