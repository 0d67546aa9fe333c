export * from './client';
export * from './contract';
export type * from './contract/activities';
export {
  activityFigures,
  MAX_ACTIVITY_PHOTOS,
  MAX_ACTIVITY_SEC,
  MAX_ROUTE_POINTS,
} from './contract/activities';
export type * from './contract/analysis';
export { MAX_PRIVACY_ZONES, MAX_SPAN_DAYS } from './contract/analysis';
export type { Session, SignedIn } from './contract/auth';
export type * from './contract/chat';
export type * from './contract/events';
export { eventFields, MAX_CAPACITY, MAX_EVENT_SPORTS, MIN_CAPACITY } from './contract/events';
export type * from './contract/feed';
export { MAX_POST_PHOTOS } from './contract/feed';
export type { Page } from './contract/fields';
export type { Suggestion } from './contract/follows';
export type * from './contract/gear';
export type * from './contract/goals';
export type * from './contract/imports';
export { IMPORT_LIMITS } from './contract/imports';
export type { Cluster, MapFilter, MapPins, PinKind } from './contract/map';
export {
  IMAGE_LONG_EDGE,
  MAX_MEGABYTES,
  MAX_VIDEO_SEC,
  type MediaRef,
  type MediaType,
} from './contract/media';
export type * from './contract/moderation';
export type { Notification, NotificationKind } from './contract/notifications';
export type * from './contract/people';
export { MINIMUM_AGE } from './contract/people';
export type { Place, Venue } from './contract/places';
export type * from './contract/plan';
export type { Access, Route, RouteInput, RouteReply } from './contract/route';
export * from './contract/socket';
export type { DemoAccount, ServerSettings } from './contract/system';
export * from './errors';
export * from './rules/days';
export * from './rules/event-times';
export * from './rules/geo';
export * from './rules/goals';
export * from './rules/notification-text';
export * from './rules/numbers';
export * from './rules/plan';
export * from './rules/repeats';
export * from './rules/seats';
export * from './rules/sport-traits';
export * from './rules/sports';
export * from './rules/text';
export * from './rules/track';
export {
  isAccurate,
  isPlaced,
  MAX_ACCURACY_M,
  type Placed,
  type Segment,
  type TrackPoint,
} from './rules/track-cleaning';
export * from './rules/training-load';
