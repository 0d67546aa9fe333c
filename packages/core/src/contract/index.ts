import { activities } from './activities';
import { analysis } from './analysis';
import { auth } from './auth';
import { chat } from './chat';
import { events } from './events';
import { feed } from './feed';
import { follows, search } from './follows';
import { gear } from './gear';
import { goals } from './goals';
import { imports } from './imports';
import { map } from './map';
import { media } from './media';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { people } from './people';
import { places } from './places';
import { plan } from './plan';
import { privacy } from './privacy';
import type { Route } from './route';
import { system } from './system';

export const contract = {
  system,
  auth,
  people,
  follows,
  search,
  media,
  places,
  events,
  map,
  activities,
  imports,
  analysis,
  goals,
  gear,
  plan,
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
