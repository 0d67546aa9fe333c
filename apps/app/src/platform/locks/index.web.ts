import { inTurn } from './queue';

/** Holds across a browser's tabs. Pages on plain HTTP have no such locks, and keep order within the tab. */
export function exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  return navigator.locks ? navigator.locks.request(name, work) : inTurn(name, work);
}
