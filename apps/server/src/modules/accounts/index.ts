import type { Module } from '../../platform/module';
import { revokeAppleToken } from './apple';
import type { AccountEffects, AccountPlans } from './effects';
import { requireKeys } from './keys';
import {
  mailCode,
  mailFactorChanged,
  mailPasswordChanged,
  mailResetLink,
  mailSignedIn,
  mailVerificationLink,
} from './mails';
import { personalData } from './personal-data';
import { indexNames } from './profiles';
import { authEndpoints, peopleEndpoints } from './routes';
import { sweepCredentials } from './sweep';

export { deleteUser } from './delete-user';
export { followeesOf, follows } from './follows';
export { confirmIdentity } from './identity';
export { encryptSecrets, replaceSigningKey } from './keys';
export { keepAccount, provenAccount } from './lookup';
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
export { removeSecondFactor, signOut } from './rescue';
export { authenticate, holderOfSession } from './sessions';
export { isSuspended, moderatorIds, reportableProfiles, setModerator, setSuspended } from './standing';
export { hiddenFrom, openTo, visibleCount, visibleTo } from './visibility';

export function accountsModule(effects: AccountEffects & AccountPlans): Module {
  return {
    endpoints: [...authEndpoints, ...peopleEndpoints(effects)],
    jobs: [
      mailCode,
      mailFactorChanged,
      mailSignedIn,
      mailPasswordChanged,
      mailResetLink,
      mailVerificationLink,
      revokeAppleToken,
      sweepCredentials,
    ],
    personalData,
    async prepare(ctx) {
      await requireKeys(ctx);
      await indexNames(ctx);
    },
  };
}
