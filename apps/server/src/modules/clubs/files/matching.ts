import { searchKey } from '@fieldday/core';
import type { Details } from './details';
import type { Person } from './people';
import type { StoredEntry } from './stored';

/** Under one key, this many are compared. It keeps a file with one address on every row quick. */
const MAX_CANDIDATES = 30;

/** What tells people apart, in the form in which it is compared. */
interface Marks {
  name: string;
  givenName: string;
  email: string;
  born: string;
  number: string;
  isJunior: boolean | undefined;
}

type Listed = Marks & { person: Person };
type Known = Marks & { entry: StoredEntry };

function marksOf({ name, email, birthDate, memberNumber }: Details, isJunior: boolean | undefined): Marks {
  return {
    name: searchKey(name).split(' ').sort().join(' ') || name,
    givenName: searchKey(name.slice(name.indexOf(',') + 1)).split(' ')[0] || name,
    email,
    born: birthDate,
    number: searchKey(memberNumber).replace(/^0+(?=.)| /g, ''),
    isJunior,
  };
}

const same = (a: string, b: string): boolean => a !== '' && a === b;
const differ = (a: string, b: string): boolean => a !== '' && b !== '' && a !== b;
const sameAge = (a: Marks, b: Marks): boolean => (a.isJunior ?? b.isJunior) === (b.isJunior ?? a.isJunior);
const agree = (a: Marks, b: Marks): boolean => !differ(a.born, b.born) && !differ(a.number, b.number);

/** One letter apart, or one is short for the other. */
function areNear(a: string, b: string): boolean {
  if (a.length > b.length) return areNear(b, a);
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return at === a.length || [a.slice(at), a.slice(at + 1)].includes(b.slice(at + 1));
}

/** Siblings' names are often alike, so a junior's must be the same unless the birthday is. */
const soundsLike = (row: Marks, known: Marks): boolean =>
  row.givenName === known.givenName ||
  ((!known.isJunior || same(row.born, known.born)) && areNear(row.givenName, known.givenName));

const joinedAlone = ({ entry }: Known): boolean => entry.userId !== null && entry.email === '';

/** Anyone can join under any name, so an entry with another address isn't handed to them for that. */
const mayGoByName = (row: Marks, known: Known): boolean =>
  !row.email || !joinedAlone(known) || known.entry.isStaff || known.entry.status === 'removed';

const identity = ({ name, email, born, number }: Marks): string =>
  JSON.stringify([name, email, born, number]);
const withName = (mark: 'email' | 'born' | 'number') => (marks: Marks) =>
  marks[mark] && `${marks.name}\n${marks[mark]}`;

interface Rule {
  key(marks: Marks): string;
  fits(row: Marks, known: Known): boolean;
}

/** Surest first. Each rule sees only the rows and entries that the rules before it left. */
const RULES: Rule[] = [
  { key: withName('number'), fits: () => true },
  { key: withName('email'), fits: (row, known) => agree(row, known) && sameAge(row, known) },
  { key: withName('born'), fits: () => true },
  { key: withName('email'), fits: sameAge },
  {
    key: ({ number }) => number,
    fits: (row, known) =>
      soundsLike(row, known) ||
      same(row.born, known.born) ||
      (!differ(row.born, known.born) && !known.isJunior && same(row.email, known.email)),
  },
  {
    key: ({ email }) => email,
    fits: (row, known) => agree(row, known) && sameAge(row, known) && soundsLike(row, known),
  },
  {
    key: ({ email }) => email,
    fits: (row, known) =>
      !row.isJunior &&
      !known.isJunior &&
      agree(row, known) &&
      (joinedAlone(known) || same(row.born, known.born)),
  },
  {
    key: ({ name }) => name,
    fits: (row, known) => agree(row, known) && sameAge(row, known) && mayGoByName(row, known),
  },
];

function indexBy<Item>(items: Iterable<Item>, keysOf: (item: Item) => string[]): Map<string, Item[]> {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) {
      const others = index.get(key);
      if (others) others.push(item);
      else if (key) index.set(key, [item]);
    }
  }
  return index;
}

/** An entry answers to the address on the roster, and to its account's. */
const keysBy =
  (key: Rule['key']) =>
  (known: Known): string[] =>
    known.entry.accountEmail
      ? [key(known), key({ ...known, email: known.entry.accountEmail })]
      : [key(known)];

export type Match = { entry: StoredEntry } | { repeats: Person } | { doubt: string };

/** Why a row that fits nobody may still be someone on the roster, whom the file doesn't list otherwise. */
function doubtsAbout(unmatched: Set<Known>): (row: Listed) => string | undefined {
  const current = [...unmatched].filter(({ entry }) => entry.status !== 'removed');
  const byNumber = indexBy(current, ({ number }) => [number]);
  const adults = indexBy(
    current.filter(({ isJunior }) => !isJunior),
    ({ email }) => [email],
  );
  const advice =
    'If the name changed, change it on the roster first. If they are two people, list both in the file.';
  return (row) => {
    const holder = byNumber.get(row.number)?.[0];
    if (holder) return `${holder.entry.name} has this member number. ${advice}`;
    const owner = adults.get(row.email)?.[0];
    return owner && !row.isJunior && agree(row, owner)
      ? `${owner.entry.name} has this address. ${advice}`
      : undefined;
  };
}

/** Says who each row is. A row without a match is someone new. An address alone isn't enough, since families share one. */
export function matchPeople(people: Person[], entries: StoredEntry[]): Map<Person, Match> {
  const matches = new Map<Person, Match>();
  const rows = people.map(
    (person): Listed => ({ ...marksOf(person, person.junior && person.junior !== 'no'), person }),
  );
  const unmatched = new Set(entries.map((entry): Known => ({ ...marksOf(entry, entry.isJunior), entry })));
  const open = (): Listed[] => rows.filter(({ person }) => !matches.has(person));
  function pair(row: Listed, known: Known): void {
    matches.set(row.person, { entry: known.entry });
    unmatched.delete(known);
  }

  const twins = indexBy(unmatched, keysBy(identity));
  const earlier = new Map<string, Listed[]>();
  for (const row of rows) {
    const twin = twins.get(identity(row))?.find((known) => unmatched.has(known) && sameAge(row, known));
    const namesakes = earlier.get(row.name) ?? [];
    const first = namesakes.find(
      (other) =>
        !other.isJunior === !row.isJunior &&
        (identity(other) === identity(row) ||
          (agree(row, other) && (same(row.email, other.email) || same(row.number, other.number)))),
    );
    // Rows that look alike are two people only when the roster has an entry for each.
    if (first && !(twin && matches.has(first.person))) {
      matches.set(row.person, { repeats: first.person });
      continue;
    }
    if (twin) pair(row, twin);
    earlier.set(row.name, [row, ...namesakes.slice(0, MAX_CANDIDATES)]);
  }

  for (const { key, fits } of RULES) {
    const index = indexBy(unmatched, keysBy(key));
    for (const row of open()) {
      const fitting = (index.get(key(row)) ?? [])
        .slice(0, MAX_CANDIDATES)
        .filter((known) => unmatched.has(known) && fits(row, known));
      const [best, next] = fitting;
      if (best && next?.entry.status === best.entry.status)
        matches.set(row.person, {
          doubt:
            'Several people on the roster fit this row. Add their address, date of birth or member number.',
        });
      else if (best) pair(row, best);
    }
  }

  const doubtAbout = doubtsAbout(unmatched);
  for (const row of open()) {
    const doubt = doubtAbout(row);
    if (doubt) matches.set(row.person, { doubt });
  }
  return matches;
}
