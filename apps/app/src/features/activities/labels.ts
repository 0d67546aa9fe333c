import { type Activity, SPORT_NAMES, traitsOf } from '@fieldday/core';
import type { Format } from '@/ui/format';
import { type Reading, spoken, stopwatch, timeSpent } from '@/ui/measures';

export const titleOf = ({ title, sport }: Pick<Activity, 'sport'> & { title?: string | undefined }): string =>
  title || SPORT_NAMES[sport];

type Nullish<Shape> = { [Key in keyof Shape]?: Shape[Key] | null | undefined };

export type Measured = Pick<Activity, 'sport'> &
  Nullish<Pick<Activity, 'distanceM' | 'durationSec' | 'movingSec' | 'ascentM'>>;

export const tempoName = (sport: Activity['sport']): string =>
  traitsOf(sport).tempo === 'speed' ? 'Speed' : 'Pace';

/** Distance, time and pace, as far as there are any. Pace is that of the time shown beside it. */
export function headlineFigures(
  format: Format,
  { sport, distanceM, durationSec }: Measured,
): [label: string, Reading][] {
  const figures: [string, Reading][] = [];
  if (distanceM) figures.push(['Distance', format.length(distanceM, sport)]);
  if (durationSec) figures.push(['Time', { value: stopwatch(durationSec), unit: '' }]);
  if (distanceM && durationSec && traitsOf(sport).tempo)
    figures.push([tempoName(sport), format.tempo(sport, distanceM / durationSec)]);
  return figures;
}

export function oneLine(format: Format, measured: Measured): string {
  if (!measured.distanceM) return timeSpent(measured.durationSec ?? 0);
  return headlineFigures(format, measured)
    .map(([, reading]) => spoken(reading))
    .join(' · ');
}

export const SOURCES: Record<Activity['source'], string> = {
  gps: 'Recorded with Fieldday',
  manual: 'Added by hand',
  health: 'From the health store',
  watch: 'From a watch',
  file: 'Imported',
};

const NAMED_DISTANCES: Record<number, string> = {
  1609.344: '1 mile',
  21097.5: 'Half marathon',
  42195: 'Marathon',
};

/** Race distances keep their names in any unit. */
export const effortName = (metres: number): string =>
  NAMED_DISTANCES[metres] ?? (metres < 1000 ? `${metres} m` : `${metres / 1000} km`);

export const effortWord = (effort: number): string =>
  ['Very easy', 'Easy', 'Moderate', 'Hard', 'All out'][Math.ceil(effort / 2) - 1] ?? '';
