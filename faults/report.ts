import type { Deliveries } from './checks';
import type { FaultName } from './faults';
import type { Ledger } from './ledger';
import type { DatabaseKind } from './stage';

export interface Outcome {
  database: DatabaseKind;
  ledger: Ledger;
  /** From the end of each fault's cause until the service had recovered. */
  recoveries: { fault: FaultName; ms: number }[];
  owed: Deliveries;
  made: Deliveries;
  /** From the last write until everything was checked through the API and delivered. */
  drainMs: number;
  totalMs: number;
  /** By check. */
  problems: Record<string, string[]>;
}

const SHOWN_PROBLEMS = 5;
const seconds = (ms = 0): string => `${(ms / 1000).toFixed(1)} s`;
const listed = (counts: [string, number][]): string =>
  counts.map(([name, count]) => `${count} ${name}`).join(', ');

function recoveryLines({ recoveries }: Outcome): string[] {
  return [...new Set(recoveries.map(({ fault }) => fault))].sort().map((name) => {
    const times = recoveries.flatMap(({ fault, ms }) => (fault === name ? ms : [])).sort((a, b) => a - b);
    const median = times[Math.floor(times.length / 2)];
    return `  ${times.length} × ${name}: recovered in ${seconds(median)} (median), at worst ${seconds(times.at(-1))}`;
  });
}

export function reportOf(outcome: Outcome): string {
  const { database, ledger, recoveries, owed, made, problems } = outcome;
  const writes = (['messages', 'comments', 'activities', 'posts', 'listings', 'orders'] as const).map(
    (kind): [string, number] => [kind, ledger[kind].length],
  );
  return [
    `${recoveries.length} faults on ${database}, in ${seconds(outcome.totalMs)}`,
    ...recoveryLines(outcome),
    `Acknowledged: ${listed([...writes, ['joins and leaves', ledger.seatChanges]])}`,
    `Sent again after: ${listed([...ledger.retries])}`,
    `Notifications: ${owed.app.length}, of which ${owed.mail.length} also by mail. Pushes that came twice: ${made.push.length - new Set(made.push).size}`,
    `Waited ${seconds(outcome.drainMs)} after the last write`,
    ...Object.entries(problems).flatMap(([check, found]) => [
      found.length > 0 ? `FAILED   ${check} (${found.length})` : `passed   ${check}`,
      ...found.slice(0, SHOWN_PROBLEMS).map((problem) => `           ${problem}`),
    ]),
  ].join('\n');
}
