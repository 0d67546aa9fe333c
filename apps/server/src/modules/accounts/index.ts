import type { Module } from '../../platform/module';
import { revokeAppleToken } from './apple';
import type { AccountEffects } from './effects';
import { mailResetLink, mailVerificationLink } from './mails';
import { personalData } from './personal-data';
import { indexNames } from './profiles';
import { authEndpoints, peopleEndpoints } from './routes';
import { sweepCredentials } from './sweep';

export { deleteUser } from './delete-user';
export { followeesOf, follows } from './follows';
export { confirmPassword } from './passwords';
export {
  directory,
  listPeople,
  loadPeople,
  myFollow,
  people,
  presentPerson,
  recipients,
  timeZoneOf,
  timeZones,
} from './people';
export { getProfile } from './profiles';
export { authenticate } from './sessions';
export { isSuspended, reportableProfiles, setModerator, setSuspended } from './standing';
export { hiddenFrom, openTo, visibleTo } from './visibility';

export function accountsModule(effects: AccountEffects): Module {
  return {
    endpoints: [...authEndpoints, ...peopleEndpoints(effects)],
    jobs: [mailResetLink, mailVerificationLink, revokeAppleToken, sweepCredentials],
    personalData,
    prepare: indexNames,
  };
}
