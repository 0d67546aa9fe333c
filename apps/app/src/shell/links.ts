import { getStateFromPath, type NavigationState, type PartialState } from '@react-navigation/native';
import { rememberDestination } from '@/data/destination';
import { ADDRESSES, type RootParams } from './routes';
import { SCREENS, type Stage, screensFor } from './screens';

const isRoot = (path: string): boolean => /^\/?(app\/?)?(\?.*)?$/.test(path);

/**
 * The screens that an address opens, with the stage's home beneath so that Back has somewhere to go.
 * An address that needs more than the stage allows is kept for later.
 */
export function stateFor(path: string, stage: Stage): PartialState<NavigationState> {
  const available = screensFor(stage);
  const home = { name: available[0] ?? 'NotFound' };
  const target = isRoot(path) ? undefined : getStateFromPath(path, ADDRESSES)?.routes[0];
  if (!target) return { routes: [home] };

  const name = target.name as keyof RootParams;
  if (available.includes(name))
    return name === home.name ? { routes: [target] } : { index: 1, routes: [home, target] };
  if (SCREENS[name].for === 'member' && !path.endsWith('/map')) rememberDestination(path);
  return { routes: [home] };
}
