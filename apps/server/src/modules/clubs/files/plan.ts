import {
  ApiError,
  MAX_CLUB_MEMBERS,
  MAX_TEAMS,
  type RosterOutcome,
  type RosterReport,
  teamFields,
} from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import { wordFilter } from '../../../platform/http/word-filter';
import { changesBetween, overlaid, saysTheSame, summaryOf } from './changes';
import { DETAILS, labelOf } from './details';
import { type Match, matchPeople } from './matching';
import type { Person } from './people';
import type { StoredEntry } from './stored';

export interface Plan extends Pick<RosterReport, 'rows' | 'counts' | 'newTeams' | 'invitations'> {
  /** New and changed entries, as they are to be. */
  entries: StoredEntry[];
}

interface Club {
  entries: StoredEntry[];
  teams: string[];
  bannedWords: string[];
}

/** The club as the rows so far would leave it. */
interface Draft {
  room: number;
  /** By `teamKey`. */
  teams: Map<string, string>;
  screen(name: string): void;
}

type Verdict = [outcome: RosterOutcome, details: string[], entry?: StoredEntry];

/** Refuses one row. */
class Refused extends Error {}

const teamKey = (name: string): string =>
  name.normalize('NFKD').toLowerCase().replaceAll('\u0307', '').replace(/\s+/g, ' ').trim();

function screenFor(bannedWords: string[]): Draft['screen'] {
  const filter = wordFilter(bannedWords, ['name']);
  return (name) => {
    try {
      filter({ name });
    } catch (error) {
      throw error instanceof ApiError ? new Refused(error.fields?.name) : error;
    }
  };
}

/** Adds the teams that the draft lacks, so it comes after a row's other checks. */
function teamsOf(person: Person, { teams, screen }: Draft): string[] {
  const names = person.teams.flatMap((cell) =>
    teams.has(teamKey(cell)) ? cell : cell.split(/[,;|\n]/, MAX_TEAMS + 1),
  );
  const wanted = new Map(names.toReversed().map((name) => [teamKey(name), name]));
  wanted.delete('');
  const fresh = [...wanted]
    .filter(([key]) => !teams.has(key))
    .map(([key, written]) => {
      const { data, error } = teamFields.safeParse({ name: written });
      if (!data) throw new Refused(`Team: ${error.issues[0]?.message}`);
      screen(data.name);
      return [key, data.name] as const;
    });
  if (teams.size + fresh.length > MAX_TEAMS) throw new Refused(`A club has at most ${MAX_TEAMS} teams.`);
  for (const [key, name] of fresh) teams.set(key, name);
  return [...wanted.keys()].flatMap((key) => teams.get(key) ?? []);
}

function add(person: Person, draft: Draft): Verdict {
  if (draft.room <= 0)
    throw new Refused(
      `A roster holds at most ${MAX_CLUB_MEMBERS.toLocaleString('en')} entries, removed ones included.`,
    );
  draft.screen(person.name);
  const entry: StoredEntry = {
    ...person,
    id: uuid(),
    userId: null,
    accountEmail: null,
    invitedEmail: '',
    status: 'active',
    isStaff: false,
    isJunior: person.junior === 'yes' || person.junior === 'likely',
    teams: teamsOf(person, draft),
  };
  draft.room--;
  return ['added', summaryOf(entry), entry];
}

function update(person: Person, before: StoredEntry, draft: Draft): Verdict {
  if (before.status === 'removed')
    throw new Refused(
      `${before.name} left the club or was removed, and an import brings nobody back. See Removed, under Members.`,
    );
  const isJunior = {
    yes: true,
    no: false,
    likely: before.isJunior || !before.userId,
    unsaid: before.isJunior,
  }[person.junior ?? 'unsaid'];
  if (before.userId && isJunior !== before.isJunior)
    throw new Refused(
      `An account answers for ${before.name} as ${before.isJunior ? 'a junior' : 'an adult'}, which an import can't change.`,
    );
  const details = overlaid(before, person);
  if (details.name !== before.name) draft.screen(details.name);
  const teams = teamsOf(person, draft);
  const after = { ...before, ...details, isJunior, teams: teams.length > 0 ? teams : before.teams };
  const changes = changesBetween(before, after);
  const waits = before.status === 'pending' ? 'Still waits for your approval' : '';
  return changes.length > 0 ? ['updated', [...changes, waits], after] : ['unchanged', [waits]];
}

/** Some programs write one row for each of a person's teams. Later rows add to the first, or are refused. */
function foldRepeats(matches: Map<Person, Match>): void {
  for (const [person, match] of matches) {
    if (!('repeats' in match)) continue;
    const first = match.repeats;
    const clash = DETAILS.find(
      (detail) =>
        detail !== 'name' &&
        first[detail] &&
        person[detail] &&
        !saysTheSame(detail, first[detail], person[detail]),
    );
    if (clash)
      person.problems.push(
        `The same person as line ${first.line}, but “${labelOf(clash)}” differs. Keep one of the rows.`,
      );
    else
      Object.assign(first, overlaid(person, first), {
        teams: [...new Set([...first.teams, ...person.teams])],
      });
  }
}

function judge(person: Person, match: Match | undefined, draft: Draft): Verdict {
  if (person.problems.length > 0) return ['refused', [person.problems.join(' ')]];
  try {
    if (!match) return add(person, draft);
    if ('doubt' in match) return ['refused', [match.doubt]];
    if ('repeats' in match)
      return ['unchanged', [`The same person as line ${match.repeats.line}, and counted there`]];
    return update(person, match.entry, draft);
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    return ['refused', [error.message]];
  }
}

/** What importing these rows does to a club. The preview shows it, and the import carries it out. */
export function planImport({ people, club }: { people: Person[]; club: Club }): Plan {
  const matches = matchPeople(
    people.filter(({ problems }) => problems.length === 0),
    club.entries,
  );
  foldRepeats(matches);
  const draft: Draft = {
    room: MAX_CLUB_MEMBERS - club.entries.length,
    teams: new Map(club.teams.map((name) => [teamKey(name), name])),
    screen: screenFor(club.bannedWords),
  };
  const counts = { added: 0, updated: 0, unchanged: 0, refused: 0 };
  const entries: StoredEntry[] = [];
  const rows = people.map((person) => {
    const [outcome, details, entry] = judge(person, matches.get(person), draft);
    counts[outcome]++;
    if (entry) entries.push(entry);
    return { line: person.line, name: person.name, outcome, detail: details.filter(Boolean).join(' · ') };
  });
  const invited = entries.filter(
    ({ userId, email, invitedEmail }) => !userId && email && email !== invitedEmail,
  );
  return {
    rows,
    counts,
    entries,
    newTeams: [...draft.teams.values()].filter((name) => !club.teams.includes(name)),
    invitations: new Set(invited.map(({ email }) => email)).size,
  };
}
