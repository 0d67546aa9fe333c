import type { ReactNode } from 'react';
import { type IconName, IconTile } from '@/ui/icon';
import { ListRow, RowText } from '@/ui/list';

const SOURCES: [icon: IconName, title: string, text: string][] = [
  [
    'watch',
    'From a watch or another app',
    'FIT, GPX and TCX files or zips of them, as many as you like. Nothing is counted twice.',
  ],
  [
    'tray-arrow-down',
    'From Strava',
    "On Strava's website, open Settings, then My Account, and request your archive. Choose the zip as it is: titles, notes, gear and photos come along.",
  ],
  [
    'tray-arrow-down',
    'From Garmin',
    'In your Garmin account, request Export Your Data. Choose the zip as it is.',
  ],
  ['dumbbell', 'From Strong or Hevy', 'Export your workouts as CSV in their settings, and choose that file.'],
];

/** Where files come from, and how to get them. */
export function Sources(): ReactNode {
  return SOURCES.map(([icon, title, text]) => (
    <ListRow key={title}>
      <IconTile name={icon} />
      <RowText title={title} text={text} />
    </ListRow>
  ));
}
