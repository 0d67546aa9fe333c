import type { Module } from '../../platform/module';
import type { ClubEffects } from './effects';
import { fileEndpoints } from './files/routes';
import { mailInvitations } from './invitations';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export {
  clubsFollowedBy,
  clubsOf,
  clubsPlaying,
  findClub,
  holdsRole,
  lockClub,
  lockToManage,
  requireRole,
  requireRunning,
  roleIn,
  type Standing,
} from './access';
export type { ClubEffects, Entry } from './effects';
export { roster, setWantsMail } from './entries';
export { reportableClubs } from './profile';
export { badgeOf, clubLayer, getClubFacts, searchClubs } from './queries';
export { listTeams } from './teams';

export function clubsModule(effects: ClubEffects): Module {
  return {
    endpoints: [...endpoints(effects), ...fileEndpoints],
    jobs: [mailInvitations],
    personalData: personalData(effects),
  };
}
