import { create } from 'zustand';

/** Whether the last call reached the server. */
export const useConnection = create<{ reachable: boolean }>(() => ({ reachable: true }));

export function noteReachable(reachable: boolean): void {
  if (useConnection.getState().reachable !== reachable) useConnection.setState({ reachable });
}
