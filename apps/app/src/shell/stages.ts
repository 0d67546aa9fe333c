import type { ComponentType } from 'react';
import type { RootParams } from './routes';

/** How far someone has come: signed out, signed in without a profile, or all the way. */
export type Stage = 'guest' | 'newcomer' | 'member';

interface Entry<Name extends keyof RootParams> {
  for: Stage | 'anyone';
  /** For the browser's tab and history. */
  title: string;
  component: ComponentType<{ route: { params: RootParams[Name] } }>;
}

export type Screens = { [Name in keyof RootParams]: Entry<Name> };

export const HOMES: Record<Stage, keyof RootParams> = {
  guest: 'SignIn',
  newcomer: 'Onboarding',
  member: 'Tabs',
};

/** The home comes first, since a navigator falls back on its first screen. */
export function screensFor(screens: Partial<Screens>, stage: Stage): (keyof RootParams)[] {
  const names = Object.keys(screens) as (keyof RootParams)[];
  const allowed = names.filter((name) => screens[name]?.for === stage || screens[name]?.for === 'anyone');
  return [...new Set([HOMES[stage], ...allowed])];
}
