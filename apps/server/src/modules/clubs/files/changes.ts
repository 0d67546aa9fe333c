import { tidy } from './cells';
import { DETAILS, type Details, labelOf } from './details';
import type { StoredEntry } from './stored';

const digitsOf = (text: string): string => text.replace(/\D/g, '').replace(/^0+/, '');

/** Whether a cell is the stored value, as a spreadsheet or a hurried typist leaves it. */
export function saysTheSame(detail: keyof Details, stored: string, cell: string): boolean {
  if (cell === stored || cell === tidy(stored)) return true;
  if (cell === stored.toUpperCase() || cell === stored.toLowerCase()) return true;
  const isNumber = detail === 'phone' || detail === 'emergencyPhone' || detail === 'memberNumber';
  return isNumber && /^[1-9]\d*$/.test(cell) && !/\p{L}/u.test(stored) && digitsOf(stored) === cell;
}

/** An empty cell keeps what is stored. */
export const overlaid = (stored: Details, row: Details): Details =>
  Object.fromEntries(
    DETAILS.map((detail) => [
      detail,
      row[detail] === '' || saysTheSame(detail, stored[detail], row[detail]) ? stored[detail] : row[detail],
    ]),
  ) as Details;

const listed = (teams: string[]): string => teams.toSorted().join(', ');

export function changesBetween(before: StoredEntry, after: StoredEntry): string[] {
  const pairs = [
    ...DETAILS.map((detail) => [labelOf(detail), before[detail], after[detail]]),
    ['Junior', before.isJunior ? 'yes' : 'no', after.isJunior ? 'yes' : 'no'],
    ['Teams', listed(before.teams), listed(after.teams)],
  ];
  return pairs
    .filter(([, was, is]) => was !== is)
    .map(([label, was, is]) => `${label}: ${is}${was && ` (was ${was})`}`);
}

export const summaryOf = ({
  isJunior,
  guardianName,
  email,
  phone,
  birthDate,
  memberNumber,
  teams,
}: StoredEntry): string[] => [
  isJunior ? `Junior${guardianName && `, under ${guardianName}`}` : '',
  email || 'No address, so no invitation',
  phone,
  birthDate && `Born ${birthDate}`,
  memberNumber && `No. ${memberNumber}`,
  listed(teams),
];
