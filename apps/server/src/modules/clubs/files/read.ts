import { invalid, type RosterChoices, type RosterField, type RosterReport } from '@fieldday/core';
import { readBirthdays, saysNothing, tidy, yesOrNo } from './cells';
import { guessFields, isName } from './headings';
import { type Person, personIn } from './people';
import { findTable } from './sheets';

const SAMPLES = 3;
const SAMPLE_LENGTH = 60;

export interface Upload extends RosterChoices {
  bytes: Uint8Array;
  today: string;
}

export interface RosterFile
  extends Pick<RosterReport, 'sheets' | 'sheet' | 'columns' | 'needsDateOrder' | 'warnings'> {
  people: Person[];
}

const shortened = (cell: string): string =>
  [...cell.slice(0, 2 * SAMPLE_LENGTH)].slice(0, SAMPLE_LENGTH).join('');

/** Everything that can be said of a file without looking at the club. */
export async function readRoster({ bytes, today, ...choices }: Upload): Promise<RosterFile> {
  const table = await findTable(bytes, choices.sheet);
  const headings = table.headings.slice(0, table.headings.findLastIndex(Boolean) + 1).map(tidy);
  const fields = choices.columns ?? guessFields(headings);
  if (fields.length !== headings.length)
    throw invalid({ columns: `The file has ${headings.length} columns. Say what each holds.` });

  const columnsOf = new Map(
    fields.map((field) => [field, [...fields.keys()].filter((column) => fields[column] === field)]),
  );
  const rows = table.rows.map(({ line, cells }) => ({
    line,
    overflows: cells.slice(table.headings.length).some(Boolean),
    cells: (field: RosterField): string[] =>
      (columnsOf.get(field) ?? []).map((column) => {
        const cell = tidy(cells[column] ?? '');
        if (field !== 'teamTick') return cell;
        return yesOrNo(cell) ? (headings[column] ?? '') : '';
      }),
  }));
  const { birthdays, needsDateOrder } = readBirthdays(
    rows.map((row) => row.cells('birthDate').find((cell) => !saysNothing(cell)) ?? ''),
    today,
    choices.dateOrder,
  );
  const people = rows.map((row, index) => {
    const person = personIn({ ...row, birthday: birthdays[index] ?? { day: '' } }, today);
    if (row.overflows)
      person.problems.unshift(
        'This row has more cells than there are headings. Put quotation marks around text that holds the separator.',
      );
    return person;
  });

  const warnings = table.numeric
    .filter((column) => /phone/i.test(fields[column] ?? ''))
    .map(
      (column) =>
        `“${shortened(headings[column] ?? '')}” is stored as numbers, which have no 0 or + in front. If yours need one, format the column as text.`,
    );
  if (rows.length === 0) warnings.push('There are no rows beneath the headings.');
  else if (!fields.some(isName)) warnings.push('Choose the column that holds the names.');

  const columns = fields.map((field, column) => {
    const filled = table.rows.map(({ cells }) => cells[column] ?? '').filter(Boolean);
    const samples = [...new Set(filled)].slice(0, SAMPLES).map(tidy).map(shortened);
    return { heading: shortened(headings[column] ?? ''), field, samples };
  });
  return { sheets: table.sheets, sheet: table.name, columns, needsDateOrder, warnings, people };
}
