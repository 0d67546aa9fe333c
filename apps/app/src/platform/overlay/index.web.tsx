import { type ReactNode, useEffect, useState } from 'react';
import type { OverlayProps } from './types';
import { Window } from './window';

/** The modal gives the focus back itself, but not when a field inside took it first. */
export function Overlay(props: OverlayProps): ReactNode {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  return <Window {...props} />;
}
