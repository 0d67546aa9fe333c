export { FollowButton } from './follow-button';
export {
  FindPeopleScreen,
  FollowersScreen,
  FollowingScreen,
  FollowRequestsScreen,
  LikersScreen,
} from './list-screens';
export { Suggestions } from './person-row';
export { usePeopleSearch } from './queries';
