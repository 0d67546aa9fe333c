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

/** Controls that reach past the side of the window, outside the strips that scroll sideways. */
function cutOff() {
  const inStrip = (element) =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));
  return [...document.querySelectorAll('[tabindex="0"], input, textarea')]
    .filter((control) => control.checkVisibility() && !control.closest('[data-testid="map"]'))
    .filter((control) => control.getBoundingClientRect().right > innerWidth + 1 && !inStrip(control))
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const [name, options] of [
  ['on the smallest phone, light', { viewport: { width: 320, height: 844 }, colorScheme: 'light' }],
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
        await expect.poll(() => person.page.evaluate(cutOff), address).toEqual([]);
        expect.soft(await seriousFaults(person.page), address).toEqual([]);
      }
    }
  });
}
