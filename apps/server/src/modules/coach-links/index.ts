export { athleteFor, mayFollow } from './access';
export {
  coachOf,
  endLink,
  type Link,
  linkOf,
  links,
  requireClient,
  setCheckInDay,
  startLink,
  wasCoachOf,
} from './links';
export { coachLinksModule } from './personal-data';
