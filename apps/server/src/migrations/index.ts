import { type Migration, sql } from 'kysely';
import { platform } from './001-platform';
import { accounts } from './002-accounts';
import { events } from './003-events';
import { social } from './004-social';
import { seriesMoves } from './005-series-moves';
import { training } from './006-training';
import { billing } from './007-billing';
import { coaching } from './008-coaching';
import { venues } from './009-venues';
import { clubs } from './010-clubs';
import { clubPosts } from './011-club-posts';
import { calendars } from './012-calendars';
import { market } from './013-market';
import { wishes } from './014-wishes';
import { week } from './015-week';
import { gearSales } from './016-gear-sales';
import { mediaSizes } from './017-media-sizes';
import { disputes } from './018-disputes';
import { speed } from './019-speed';
import { security } from './020-security';
import { seatTimes } from './021-seat-times';
import { routeGrids } from './022-route-grids';

const script = (text: string): Migration => ({ up: async (db) => void (await sql.raw(text).execute(db)) });

/** Applied in the order of their names. One that has been released never changes: add another. */
export const migrations: Record<string, Migration> = {
  '001-platform': script(platform),
  '002-accounts': script(accounts),
  '003-events': script(events),
  '004-social': script(social),
  '005-series-moves': script(seriesMoves),
  '006-training': script(training),
  '007-billing': script(billing),
  '008-coaching': script(coaching),
  '009-venues': script(venues),
  '010-clubs': script(clubs),
  '011-club-posts': script(clubPosts),
  '012-calendars': script(calendars),
  '013-market': script(market),
  '014-wishes': script(wishes),
  '015-week': script(week),
  '016-gear-sales': script(gearSales),
  '017-media-sizes': script(mediaSizes),
  '018-disputes': script(disputes),
  '019-speed': script(speed),
  '020-security': script(security),
  '021-seat-times': script(seatTimes),
  '022-route-grids': script(routeGrids),
};
