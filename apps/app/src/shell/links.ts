import { getStateFromPath, type NavigationState, type PartialState } from '@react-navigation/native';
import { rememberDestination } from '@/data/destination';
import { ADDRESSES, type RootParams } from './routes';
import { HOMES, type Screens, type Stage, screensFor } from './stages';

const isRoot = (path: string): boolean => /^\/?(app\/?)?(\?.*)?$/.test(path);

type State = PartialState<NavigationState>;

export const targetOf = (path: string): State['routes'][number] | undefined =>
  isRoot(path) ? undefined : getStateFromPath(path, ADDRESSES)?.routes[0];

/**
 * The screens that an address opens, with the stage's home beneath so that Back has somewhere to go.
 * An address that needs more than the stage allows is kept for later.
 */
export function stateFor(path: string, stage: Stage, screens: Partial<Screens>): State {
  const available = screensFor(screens, stage);
  const home = { name: HOMES[stage] };
  const target = targetOf(path);
  if (!target) return { routes: [home] };

  const name = target.name as keyof RootParams;
  if (available.includes(name))
    return name === home.name ? { routes: [target] } : { index: 1, routes: [home, target] };
  if (screens[name]?.for === 'member' && !path.endsWith('/map')) rememberDestination(path);
  return { routes: [home] };
}
