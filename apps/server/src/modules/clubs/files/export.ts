import type { Ctx } from '../../../platform/context';
import { findClub, requireRole } from '../access';
import { DETAILS, labelOf } from './details';
import { storedEntries } from './stored';

/** Each team has a cell of its own, since a team's name may hold any separator. */
export async function rosterTable(ctx: Ctx, viewerId: string, clubId: string): Promise<string[][]> {
  requireRole(await findClub(ctx, viewerId, clubId), 'staff');
  const { compare } = new Intl.Collator('en', { sensitivity: 'base' });
  const members = (await storedEntries(ctx, clubId))
    .filter(({ status }) => status === 'active')
    .sort((a, b) => compare(a.name, b.name));
  const length = Math.max(1, ...members.map(({ teams }) => teams.length));
  const teamHeadings = Array.from({ length }, (_, index) => (index ? `Team ${index + 1}` : 'Team'));
  return [
    [...DETAILS.map(labelOf), 'Junior', ...teamHeadings],
    ...members.map((member) => [
      ...DETAILS.map((detail) => member[detail]),
      member.isJunior ? 'yes' : 'no',
      ...teamHeadings.map((_, index) => member.teams[index] ?? ''),
    ]),
  ];
}
