export * from './client';
export * from './contract';
export type { Session, SignedIn } from './contract/auth';
export type * from './contract/chat';
export type * from './contract/events';
export { eventFields, MAX_CAPACITY, MAX_EVENT_SPORTS, MIN_CAPACITY } from './contract/events';
export type * from './contract/feed';
export { MAX_POST_PHOTOS } from './contract/feed';
export type { Page } from './contract/fields';
export type { Suggestion } from './contract/follows';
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
export type { Access, Route, RouteInput, RouteReply } from './contract/route';
export * from './contract/socket';
export type { DemoAccount, ServerSettings } from './contract/system';
export * from './errors';
export * from './rules/event-times';
export * from './rules/geo';
export * from './rules/notification-text';
export * from './rules/repeats';
export * from './rules/seats';
export * from './rules/sports';
export * from './rules/text';
