import { auth } from './auth';
import { events } from './events';
import { map } from './map';
import { media } from './media';
import { notifications } from './notifications';
import { people } from './people';
import { places } from './places';
import { privacy } from './privacy';
import type { Route } from './route';
import { system } from './system';

export const contract = { system, auth, people, media, places, events, map, notifications, privacy };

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
