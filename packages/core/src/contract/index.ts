import { activities } from './activities';
import { analysis } from './analysis';
import { auth } from './auth';
import { billing } from './billing';
import { calendars } from './calendars';
import { chat } from './chat';
import { clubMembers } from './club-members';
import { clubPosts } from './club-posts';
import { clubSessions } from './club-sessions';
import { clubs } from './clubs';
import { coaching } from './coaching';
import { enquiries } from './enquiries';
import { eventLinks } from './event-links';
import { events } from './events';
import { feed } from './feed';
import { fees } from './fees';
import { followUps } from './follow-ups';
import { follows, search } from './follows';
import { gear } from './gear';
import { goals } from './goals';
import { imports } from './imports';
import { library } from './library';
import { listings } from './listings';
import { map } from './map';
import { media } from './media';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { orders } from './orders';
import { payments } from './payments';
import { people } from './people';
import { places } from './places';
import { plan } from './plan';
import { privacy } from './privacy';
import { programmes } from './programmes';
import { rosterFiles } from './roster-files';
import type { Route } from './route';
import { system } from './system';
import { week } from './week';
import { wishes } from './wishes';
import { workouts } from './workouts';

export const contract = {
  system,
  auth,
  people,
  follows,
  search,
  billing,
  media,
  places,
  events: { ...events, ...eventLinks },
  wishes,
  map,
  activities,
  imports,
  analysis,
  goals,
  gear,
  plan,
  week,
  library,
  workouts,
  coaching,
  programmes,
  followUps,
  clubs: { ...clubs, ...clubMembers },
  clubSessions,
  rosterFiles,
  calendars,
  clubPosts,
  listings: { ...listings, ...enquiries },
  orders,
  payments,
  fees,
  feed,
  chat,
  notifications,
  moderation,
  privacy,
};

export interface NamedRoute {
  group: string;
  name: string;
  route: Route;
}

export function allRoutes(): NamedRoute[] {
  return Object.entries<Record<string, Route>>(contract).flatMap(([group, routes]) =>
    Object.entries(routes).map(([name, route]) => ({ group, name, route })),
  );
}
