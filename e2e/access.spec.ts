import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import { furnish, pathOf, visitsOf } from './every-screen';
import { account, expect, hostEvent, member, test, WIDE } from './people';

// The app's package is CommonJS.
const VISITS = visitsOf(createRequire(import.meta.url)('../apps/app/src/shell/routes').ADDRESSES);

/** As the browser's own Back and Forward do it, which spares loading the app a hundred times. */
function turnTo(path) {
  history.pushState(null, '', `/app/${path}`);
  dispatchEvent(new PopStateEvent('popstate'));
}

async function seriousFaults(page) {
  // The usual mode opens a second page for each run, which only frames from other sites need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 200)}`);
}

for (const [name, options] of [
  ['on a phone, light', { colorScheme: 'light' }],
  ['on a wide screen, dark', { ...WIDE, colorScheme: 'dark' }],
]) {
  test(`every screen opens at its address without a serious accessibility fault, ${name}`, async ({
    browse,
  }) => {
    test.slow();
    const world = await furnish({ account, member, hostEvent });
    for (const visitor of new Set(VISITS.map((visit) => visit.visitor))) {
      const person = await browse(world[visitor], 'sign-in', options);
      await person.page.getByRole('main').waitFor();
      for (const { address, content } of VISITS.filter((visit) => visit.visitor === visitor)) {
        await person.page.evaluate(turnTo, pathOf(address, world));
        await expect.soft(person.text(content).first(), address).toBeVisible();
        expect.soft(await seriousFaults(person.page), address).toEqual([]);
      }
    }
  });
}
