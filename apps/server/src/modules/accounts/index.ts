import type { Module } from '../../platform/module';
import { revokeAppleToken } from './apple';
import type { BlockEffects } from './blocks';
import { mailResetLink, mailVerificationLink } from './mails';
import { personalData } from './personal-data';
import { authEndpoints, peopleEndpoints } from './routes';
import { sweepCredentials } from './sweep';

export { deleteUser } from './delete-user';
export { confirmPassword } from './passwords';
export { people, presentPerson } from './people';
export { authenticate } from './sessions';
export { visibleTo } from './visibility';

export function accountsModule(effects: BlockEffects): Module {
  return {
    endpoints: [...authEndpoints, ...peopleEndpoints(effects)],
    jobs: [mailResetLink, mailVerificationLink, revokeAppleToken, sweepCredentials],
    personalData,
  };
}
