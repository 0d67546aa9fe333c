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
export type { Proof, Session, SignedIn } from './contract/auth';
export type * from './contract/billing';
export * from './contract/calendars';
export type * from './contract/chat';
export { isPair } from './contract/chat';
export * from './contract/club-badge';
export * from './contract/club-members';
export * from './contract/club-posts';
export * from './contract/club-sessions';
export * from './contract/clubs';
export type * from './contract/coaching';
export type * from './contract/enquiries';
export type * from './contract/event-links';
export * from './contract/events';
export type * from './contract/feed';
export { MAX_POLL_OPTIONS, MAX_POST_PHOTOS } from './contract/feed';
export type * from './contract/fees';
export { feeFields } from './contract/fees';
export { calendarDay, type Page } from './contract/fields';
export type * from './contract/follow-ups';
export { MACROS, MAX_CHECK_IN_PHOTOS, MEASUREMENTS } from './contract/follow-ups';
export type { Suggestion } from './contract/follows';
export type * from './contract/gear';
export type * from './contract/goals';
export type * from './contract/imports';
export { IMPORT_LIMITS } from './contract/imports';
export type * from './contract/library';
export { EQUIPMENT, exerciseFields, MUSCLES, trainingItem } from './contract/library';
export type * from './contract/listings';
export { listingFields, MAX_LISTING_PHOTOS, MAX_SIZES } from './contract/listings';
export type * from './contract/map';
export { AT_VENUE_M } from './contract/map';
export {
  IMAGE_LONG_EDGE,
  MAX_MEGABYTES,
  MAX_VIDEO_SEC,
  type MediaRef,
  type MediaType,
} from './contract/media';
export type * from './contract/moderation';
export type { Notification, NotificationKind } from './contract/notifications';
export type * from './contract/orders';
export { postalAddress } from './contract/orders';
export type * from './contract/payments';
export type * from './contract/people';
export { MINIMUM_AGE } from './contract/people';
export type * from './contract/places';
export { OSM_CREDIT, OSM_LICENCE_URL, placeName } from './contract/places';
export type * from './contract/plan';
export type * from './contract/programmes';
export { MAX_PROGRAMME_WEEKS, MAX_TRAININGS_A_DAY } from './contract/programmes';
export * from './contract/roster-files';
export type { Access, Route, RouteInput, RouteReply } from './contract/route';
export * from './contract/socket';
export type { DemoAccount, ServerSettings } from './contract/system';
export type * from './contract/week';
export { MAX_WEEK_DAYS } from './contract/week';
export type * from './contract/wishes';
export { MAX_WISH_RADIUS_M } from './contract/wishes';
export type * from './contract/workouts';
export { loggedSet } from './contract/workouts';
export * from './errors';
export * from './rules/ages';
export * from './rules/clashes';
export * from './rules/coaching';
export * from './rules/days';
export * from './rules/event-times';
export * from './rules/geo';
export * from './rules/goals';
export * from './rules/market';
export * from './rules/money';
export * from './rules/notification-text';
export * from './rules/numbers';
export * from './rules/plan';
export * from './rules/plans';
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
export * from './rules/week';
export * from './rules/wishes';
