import { invalid, type Team } from '@fieldday/core';
import type { Ctx } from '../../platform/context';
import { listTeams } from '../clubs';

export async function findTeam(ctx: Ctx, viewerId: string, clubId: string, teamId: string): Promise<Team> {
  const team = (await listTeams(ctx, viewerId, clubId)).find(({ id }) => id === teamId);
  if (!team) throw invalid({ teamId: "Choose one of the club's teams." });
  return team;
}
