import {
  ACCOUNT_AGE,
  ADULT_AGE,
  excerptOf,
  isUnder,
  memberFields,
  type RosterField,
  searchKey,
} from '@fieldday/core';
import { isTotal } from '../../../platform/tables';
import { addressIn, type Birthday, isRounded, saysNothing, withoutDecimals, yesOrNo } from './cells';
import { type Details, labelOf } from './details';

/** One row of a file. A detail that it doesn't give is empty. */
export interface Person extends Details {
  line: number;
  /** `likely` goes by age or a guardian's name, where no column says so. */
  junior: 'yes' | 'no' | 'likely' | undefined;
  /** As written: a cell may name several. */
  teams: string[];
  problems: string[];
}

export interface Row {
  line: number;
  /** The row's cells in the columns that hold this field, from left to right. */
  cells(field: RosterField): string[];
  birthday: Birthday;
}

const firstOf = (row: Row, field: RosterField): string =>
  row.cells(field).find((cell) => !saysNothing(cell)) ?? '';

const allOf = (row: Row, field: RosterField): string =>
  row
    .cells(field)
    .filter((cell) => !saysNothing(cell))
    .join(' ');

function nameIn(row: Row): string {
  const [first, last] = [allOf(row, 'firstName'), allOf(row, 'lastName')];
  if (!first || !last) return row.cells('name').find(Boolean) ?? (first || last);
  return last.startsWith(`${first} `) ? last : `${first} ${last}`;
}

function isLikelyJunior(row: Row, today: string): boolean {
  const born = 'day' in row.birthday ? row.birthday.day : '';
  const guardian = allOf(row, 'guardianName');
  const hasGuardian = guardian
    ? searchKey(guardian) !== searchKey(nameIn(row))
    : firstOf(row, 'guardianEmail') !== '';
  return isUnder(ACCOUNT_AGE, born, today) || (hasGuardian && (!born || isUnder(ADULT_AGE, born, today)));
}

/** Checks a row by the rules of the form that adds one member, and collects all that is wrong with it. */
export function personIn(row: Row, today: string): Person {
  const problems: string[] = [];
  function refuse(label: string, cell: string, why: string | undefined): string {
    problems.push(`${label} “${excerptOf(cell.slice(0, 100), 40)}”: ${why}`);
    return '';
  }
  function checked(detail: keyof Details, cell: string): string {
    if (cell === '') return '';
    const { data, error } = memberFields.shape[detail].safeParse(cell);
    return data ?? refuse(labelOf(detail), cell, error?.issues[0]?.message);
  }
  const number = (
    detail: 'phone' | 'memberNumber' | 'emergencyPhone',
    cell = firstOf(row, detail),
  ): string =>
    isRounded(cell)
      ? refuse(
          labelOf(detail),
          cell,
          'The spreadsheet rounded this number. Format the column as text, or import the .xlsx file.',
        )
      : checked(detail, withoutDecimals(cell));

  const written = nameIn(row);
  if (!/[\p{L}\p{N}\p{So}]/u.test(written)) problems.push('This row has no name.');
  if (isTotal(written)) problems.push('This looks like a total, not a person.');
  if (/^\S+@\S+\.\w+$/.test(written.slice(0, 300)))
    refuse('Name', written, 'This is an address, which other members would see.');
  if ('problem' in row.birthday) problems.push(`${labelOf('birthDate')}: ${row.birthday.problem}`);

  const stated = firstOf(row, 'isJunior');
  const said = yesOrNo(stated);
  if (stated && said === undefined) refuse('Junior', stated, 'Write yes or no.');
  const isJunior = said ?? isLikelyJunior(row, today);
  const guardians = (field: RosterField): string => (isJunior ? firstOf(row, field) : '');
  return {
    line: row.line,
    name: checked('name', written),
    email: checked('email', addressIn(guardians('guardianEmail') || firstOf(row, 'email'))),
    phone: number('phone', guardians('guardianPhone') || firstOf(row, 'phone')),
    birthDate: 'day' in row.birthday ? row.birthday.day : '',
    memberNumber: number('memberNumber'),
    guardianName: checked('guardianName', allOf(row, 'guardianName')),
    emergencyName: checked('emergencyName', allOf(row, 'emergencyName')),
    emergencyPhone: number('emergencyPhone'),
    junior: said === undefined ? (isJunior ? 'likely' : undefined) : said ? 'yes' : 'no',
    teams: [...row.cells('teams'), ...row.cells('teamTick')].filter((cell) => !saysNothing(cell)),
    problems,
  };
}
