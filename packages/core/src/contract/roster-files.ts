import { z } from 'zod';
import { byId } from './fields';
import { route } from './route';

export const ROSTER_LIMITS = { megabytes: 10, columns: 200 };

/** What a column of a roster file can hold. */
export const ROSTER_FIELDS = {
  skip: 'Not imported',
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  email: 'Email',
  phone: 'Phone',
  birthDate: 'Date of birth',
  memberNumber: 'Member number',
  teams: 'Teams',
  teamTick: 'Tick for the team of this name',
  isJunior: 'Junior, yes or no',
  guardianName: 'Guardian',
  guardianEmail: "Guardian's email",
  guardianPhone: "Guardian's phone",
  emergencyName: 'Emergency contact',
  emergencyPhone: 'Emergency phone',
} as const;

export type RosterField = keyof typeof ROSTER_FIELDS;

const field = z.enum(Object.keys(ROSTER_FIELDS) as RosterField[]);
const outcome = z.enum(['added', 'updated', 'unchanged', 'refused']);

const choices = z.object({
  columns: z
    .array(field)
    .max(ROSTER_LIMITS.columns)
    .optional()
    .describe('What each column holds, from left to right. Without it, the headings decide'),
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional().describe('For dates such as 03/04/2012'),
  sheet: z.string().max(100).optional().describe('Without it, the first that looks like a roster'),
});

const report = z.object({
  /** A workbook's sheets that hold anything. Both are empty for CSV. */
  sheets: z.array(z.string()),
  sheet: z.string(),
  columns: z.array(z.object({ heading: z.string(), samples: z.array(z.string()), field })),
  /** The file alone doesn't settle whether days or months come first. */
  needsDateOrder: z.boolean(),
  warnings: z.array(z.string()),
  counts: z.object({ added: z.int(), updated: z.int(), unchanged: z.int(), refused: z.int() }),
  newTeams: z.array(z.string()),
  /** How many addresses get an invitation. */
  invitations: z.int(),
  /** `detail` is what is added, what changes, or why the row is refused. */
  rows: z.array(z.object({ line: z.int(), name: z.string(), outcome, detail: z.string() })),
});

export type RosterChoices = z.output<typeof choices>;
export type RosterReport = z.output<typeof report>;
export type RosterOutcome = z.output<typeof outcome>;

const ofFile = {
  method: 'POST',
  access: 'member',
  params: byId,
  query: choices,
  body: 'bytes',
  reply: report,
} as const;

export const rosterFiles = {
  preview: route({
    ...ofFile,
    path: '/clubs/:id/roster/preview',
    summary: 'Say what importing a CSV or xlsx roster would do, and change nothing (staff)',
  }),
  import: route({
    ...ofFile,
    path: '/clubs/:id/roster/import',
    summary: 'Add and update members from a CSV or xlsx file, and invite new addresses (staff)',
  }),
  export: route({
    method: 'GET',
    path: '/clubs/:id/roster.csv',
    summary: 'The current members with their contact details, as a spreadsheet (staff)',
    access: 'member',
    params: byId,
    reply: 'text/csv',
  }),
};
