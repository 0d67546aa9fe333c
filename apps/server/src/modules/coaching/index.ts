import type { Module } from '../../platform/module';
import { remindToCheckIn } from './check-ins';
import { mailInvite, sweepInvites } from './invites';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export { maySeeCheckIn } from './check-ins';
export { createInvite } from './invites';
export { coachLayer, deleteCoachProfile, loadCoaches } from './profiles';
export { ownProgramme, refuseIfInProgramme, slotsOf } from './programmes';
export { stopAllCoaching, stopCoachingBetween } from './relationship';

export const coachingModule: Module = {
  endpoints,
  jobs: [mailInvite, sweepInvites, remindToCheckIn],
  personalData,
};
