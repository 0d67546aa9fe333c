import { basename } from 'node:path';
import { SPORTS, type Sport, searchKey } from '@fieldday/core';
import { type Command, Option } from 'commander';
import {
  compare,
  type ImportedVenue,
  type Prepared,
  type Progress,
  prepareVenues,
  readEntries,
} from '../modules/places';
import { SetupError } from '../platform/config';
import { asOperator, type Operator } from './operator';

const BATCH = 500;
const SHOWN_SPORTS = 10;

interface Options {
  source?: string;
  credit?: string;
  sport?: Sport[];
  only?: string;
  prune?: boolean;
}

const figure = (count: number): string => count.toLocaleString('en');

function sourceName(text: string): string {
  const name = searchKey(text).replaceAll(' ', '-');
  if (!name || name.length > 100)
    throw new SetupError('Give the source a name of 1 to 100 letters or digits.');
  return name;
}

/** "monaco-latest.osm.pbf", "monaco-2027-01-06.osm.pbf" and "monaco (1).osm" are editions of one source. */
const stemOf = (file: string): string =>
  basename(file).replace(
    /(?<=.)([-_ ](latest|\d{4}-\d\d-\d\d|\d{6}|\d{8}))?(\.osm)?( ?\(\d+\))?(\.\w+)?$/,
    '',
  );

/** One line that rewrites itself on a terminal, and a line every few seconds in a log. */
function showProgress(): Progress {
  const { stderr } = process;
  let due = 0;
  return (step, done, total) => {
    if (performance.now() < due) return;
    due = performance.now() + (stderr.isTTY ? 100 : 5000);
    const line = `${step}: ${Math.floor((100 * done) / total)}%`;
    stderr.write(stderr.isTTY ? `\u001b[K${line}\r` : `${line}\n`);
  };
}

function report(lines: (string | false)[]): void {
  if (process.stderr.isTTY) process.stderr.write('\u001b[K');
  for (const line of lines) if (line) console.log(line);
}

const counted = (counts: Map<string, number>): string[] =>
  [...counts].sort((a, b) => b[1] - a[1]).map(([word, count]) => `${word} (${figure(count)})`);

const notesOn = ({ merged, leftOut, unknownSports }: Prepared): (string | false)[] => [
  merged > 0 && `Merged into a neighbour of the same name: ${figure(merged)}.`,
  leftOut.size > 0 && `Left out: ${counted(leftOut).join(', ')}.`,
  unknownSports.size > 0 &&
    `Sports listed as Other: ${counted(unknownSports).slice(0, SHOWN_SPORTS).join(', ')}${unknownSports.size > SHOWN_SPORTS ? ' and more' : ''}.`,
];

async function storedVenues(run: Operator, source: string): Promise<ImportedVenue[]> {
  const stored: ImportedVenue[] = [];
  for (;;) {
    const page = await run('storedVenues', { source, after: stored.at(-1)?.id ?? '' });
    if (page.length === 0) return stored;
    stored.push(...page);
  }
}

/** Gives the lines of the summary. */
async function save(
  run: Operator,
  source: string,
  { venues, refusals }: Prepared,
  prune: boolean | undefined,
  progress: Progress,
): Promise<(string | false)[]> {
  const { fresh, changed, unchanged, missing } = compare(await storedVenues(run, source), venues);
  const writes = changed.concat(fresh);
  let [added, updated] = [0, 0];
  for (let start = 0; start < writes.length; start += BATCH) {
    progress('Saving', start, writes.length);
    const batch = await run('storeVenues', { source, venues: writes.slice(start, start + BATCH) });
    added += batch.added;
    updated += batch.updated;
  }
  const removed = prune ? await run('removeVenues', { source, ids: missing }) : 0;
  if (added + removed > 0) await run('analyseVenues', null);
  const twins = writes.length - added - updated;
  const counts = Object.entries({ added, updated, unchanged, removed, refused: refusals.length });
  return [
    `${source}: ${counts.map(([word, count]) => `${figure(count)} ${word}`).join(', ')}.`,
    twins > 0 && `Already known from another source: ${figure(twins)}.`,
    missing.length > removed &&
      `No longer in the file, and kept: ${figure(missing.length)}. --prune removes them.`,
  ];
}

async function importVenues(
  file: string,
  { source: named, credit, sport, only, prune }: Options,
): Promise<void> {
  const source = sourceName(named ?? only ?? stemOf(file));
  const progress = showProgress();
  const prepared = prepareVenues(
    await readEntries(file, progress),
    { source, credit, sports: sport, only },
    progress,
  );
  report(prepared.refusals.map(({ at, refused }) => `${at}: ${refused}`));
  if (prepared.venues.length === 0) {
    report(notesOn(prepared));
    throw new SetupError('This file has no venue to import. Nothing was changed.');
  }
  if (prune && prepared.refusals.length > 0)
    throw new SetupError('--prune would remove the venues of the refused rows. Nothing was changed.');
  const summary = await asOperator((run) => save(run, source, prepared, prune, progress));
  const credits = [...new Set(prepared.venues.map((venue) => venue.credit))];
  report([...summary, ...notesOn(prepared), ...credits.slice(0, 10).map((text) => `Credit: ${text}`)]);
}

async function listSources(): Promise<void> {
  const sources = await asOperator((run) => run('venueSources', null));
  if (sources.length === 0) console.log('No venues have been imported.');
  for (const { source, count, credit } of sources) console.log(`${source}\t${figure(count)}\t${credit}`);
}

async function removeSource(name: string): Promise<void> {
  const source = sourceName(name);
  const removed = await asOperator((run) => run('removeVenues', { source }));
  if (removed === 0)
    throw new SetupError(`There is no source “${source}”. "fieldday venues list" shows them.`);
  console.log(`${source}: ${figure(removed)} removed.`);
}

export function addVenueCommands(program: Command): void {
  const venues = program.command('venues').description('load places to play from open data');
  venues
    .command('import <file>')
    .description('add and update venues from CSV, GeoJSON, .osm or .osm.pbf')
    .option('--credit <text>', "whom the app names beside these venues; OpenStreetMap's is set for you")
    .option('--source <name>', "what later imports update (default: the file's name, without a date)")
    .addOption(new Option('--sport <id...>', 'for venues that list none').choices(SPORTS))
    .option('--only <source>', 'take only the rows with this in their source column')
    .option('--prune', "remove this source's venues that the file no longer has")
    .action(importVenues);
  venues.command('list').description('show each source, with its size and credit').action(listSources);
  venues.command('remove <source>').description('remove the venues of one source').action(removeSource);
}
