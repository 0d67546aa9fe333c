import type { Module } from '../../platform/module';
import { revokeAppleToken } from './apple';
import type { AccountEffects, AccountPlans } from './effects';
import { mailPasswordChanged, mailResetLink, mailVerificationLink } from './mails';
import { personalData } from './personal-data';
import { indexNames } from './profiles';
import { authEndpoints, peopleEndpoints } from './routes';
import { sweepCredentials } from './sweep';

export { deleteUser } from './delete-user';
export { followeesOf, follows } from './follows';
export { keepAccount, provenAccount } from './lookup';
export { confirmPassword } from './passwords';
export {
  directory,
  homeOf,
  isOpenTo,
  listPeople,
  loadPeople,
  myFollow,
  type PersonRow,
  people,
  personJson,
  presentPerson,
  recipients,
  sportsOf,
  timeZoneOf,
  timeZones,
  verifiedAccounts,
} from './people';
export { authenticate, holderOfSession } from './sessions';
export { isSuspended, moderatorIds, reportableProfiles, setModerator, setSuspended } from './standing';
export { hiddenFrom, openTo, visibleTo } from './visibility';

export function accountsModule(effects: AccountEffects & AccountPlans): Module {
  return {
    endpoints: [...authEndpoints, ...peopleEndpoints(effects)],
    jobs: [mailPasswordChanged, mailResetLink, mailVerificationLink, revokeAppleToken, sweepCredentials],
    personalData,
    prepare: indexNames,
  };
}
