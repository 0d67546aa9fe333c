import type { Module } from '../../platform/module';
import { decideEvents } from './decision';
import { personalData } from './personal-data';
import { remindPlayers } from './reminders';
import { type EventEffects, endpoints } from './routes';
import { sendSessionMails } from './sessions/mails';
import { spreadNews } from './sessions/news';
import { chaseReplies } from './sessions/replies';
import { sessionEndpoints } from './sessions/routes';

export { type EventRow, findEvent, lockEvent, requireOrganiser, requireScheduled } from './access';
export { clubEntries, comingSessions, ownEntries } from './calendar';
export { cancelEvent } from './cancel';
export { createEvent } from './create';
export { getEvent } from './detail';
export { editEvent } from './edit';
export { allListedEvents, type ListedEvent, listedEventsAmong } from './listed';
export { loadEvents, playedWith } from './lists';
export { type EventPin, type EventWindow, eventLayer, windowOf } from './map-layer';
export { nearestStarting } from './nearest';
export { hasAnswered, hasGameComing, letIn, lockAnyEvent, publicDates, regularsOf } from './regulars';
export { reportableEvents, withdrawFromEvents } from './removal';
export { type Commitment, commitmentsOf, companionsAt, usualLevel } from './schedule';
export { joinEvent, partWays } from './seats';
export { sessionEffects } from './sessions/effects';
export { tellClub } from './sessions/news';
export { markSelf, unmarkSelf, whoMarked } from './sessions/own-marks';
export { eventBetween, eventsTogether } from './together';

export const eventsModule = (effects: EventEffects): Module => ({
  endpoints: [...endpoints(effects), ...sessionEndpoints],
  jobs: [remindPlayers, decideEvents, chaseReplies, spreadNews, sendSessionMails],
  personalData,
});
