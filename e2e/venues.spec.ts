import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, hostEvent, member, test } from './people';

const EXTRACT = 'apps/server/test/files/venues/made-up.osm.pbf';
const ARENA = { lat: 47.131, lng: 9.522 };

test('an imported venue shows its sports, credit and events, and starts an event there', async ({
  browse,
}) => {
  await promisify(execFile)(process.execPath, ['bin/fieldday.mjs', 'venues', 'import', EXTRACT], {
    env: { DATA_DIR: process.env.E2E_DATA_DIR },
  });
  await hostEvent(await member('Hal Host', ARENA), { title: 'Arena kickabout', placeName: 'Example Arena' });
  const ada = await browse(await member('Ada Example', ARENA));
  const credit = 'Venues: © OpenStreetMap contributors';
  const sheet = ada.page.getByRole('dialog');
  const open = (name) => ada.page.getByTestId('results').getByRole('button', { name }).click();

  await ada.press(/^Go to:/);
  await ada.fill({ 'Search places': 'example ar' });
  await ada.sees(credit);
  await ada.press(/^Example Arena/);
  await expect(ada.text(credit)).toHaveCount(0);

  await ada.press('Type filter');
  await ada.press('Venues', 'checkbox');
  await ada.press('Show results');
  await ada.sees(credit);

  await ada.press('Show the list');
  await ada.press('Show the map');
  await expect(ada.page.getByTestId('map').getByText(credit)).toBeInViewport();
  await ada.press('Show the list');

  await open(/^Example Arena/);
  await expect(sheet).toContainText('Beach volleyball');
  await expect(ada.control('Source: © OpenStreetMap contributors', 'link')).toBeVisible();
  await expect(ada.control('Directions')).toBeVisible();
  await sheet.getByRole('button', { name: /^Arena kickabout/ }).click();
  await ada.sees('1/10');
  await ada.page.goBack();

  await open(/^Tennis court, Vaduz/);
  await expect(sheet).toContainText('Nothing is planned here yet');
  await ada.press('Create event here');
  await expect(ada.control('Place: Tennis court, Vaduz')).toBeVisible();
});
