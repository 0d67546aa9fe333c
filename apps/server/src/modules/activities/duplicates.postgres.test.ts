import { expect, test } from 'vitest';
import { activitiesOf, importFile, logRun, tcx } from '../../../test/tracks';
import { setUpWorld } from '../../../test/world';

const world = setUpWorld();

test('copies of an outing that arrive at the same moment count once', async () => {
  const ana = await world.member('Ana');
  const start = '2027-02-01T07:00:00Z';
  await Promise.all(
    [1, 2, 3, 4].flatMap(() => [
      importFile(ana, tcx(start)),
      logRun(ana, start, 3000, { source: 'gps', durationSec: 1000 }),
    ]),
  );
  expect(await activitiesOf(ana)).toHaveLength(1);
  expect(await activitiesOf(ana, { only: 'duplicates' })).toHaveLength(4);
});
