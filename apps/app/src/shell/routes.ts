import type { ListingKind } from '@fieldday/core';
import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { ActivityTabParams } from '@/features/training';

export type TabParams = Record<'Map' | 'Feed' | 'Market' | 'Profile', undefined> & {
  Activity: ActivityTabParams;
};

export type RootParams = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
  ResetPassword: { token: string };
  VerifyEmail: { token: string };
  SharedEvent: { token: string };
  NotFound: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `start` and `end` are times at the club, such as 2027-05-04T18:30. */
  NewEvent: { copyOf?: string; club?: string; team?: string; start?: string; end?: string } | undefined;
  Event: { id: string };
  EditEvent: { id: string };
  EventPlayers: { id: string };
  EventDates: { id: string };
  MyEvents: { event?: string } | undefined;
  Inbox: { event?: string } | undefined;
  Person: { id: string };
  FindPeople: undefined;
  Followers: { id: string };
  Following: { id: string };
  FollowRequests: undefined;
  NewPost: { event?: string; activity?: string; club?: string; listing?: string } | undefined;
  Post: { id: string };
  EditPost: { id: string };
  Likers: { id: string };
  Chats: undefined;
  Thread: { id: string };
  Moderation: undefined;
  Preferences: undefined;
  NotificationSettings: undefined;
  Outbox: undefined;
  Legal: { page: 'terms' | 'privacy' | 'contact' };
  Settings: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  TwoStep: undefined;
  Devices: undefined;
  Blocked: undefined;
  YourData: undefined;
  About: undefined;
  MailedReply: { token: string };
  Register: { id: string };
  Replies: { id: string };
  ClubPage: { id: string; token?: string };
  EditClub: { id: string };
  Club: { id: string; tab?: string; view?: string; invite?: string };
  NewClub: undefined;
  Clubs: undefined;
  Fixtures: { id: string };
  CalendarFeeds: { club?: string } | undefined;
  RosterImport: { id: string };
  EditProgramme: { id: string };
  EditTraining: { id: string };
  Diet: { id: string };
  NewProgramme: { copyOf?: string } | undefined;
  NewTraining: { copyOf?: string } | undefined;
  CoachProfile: undefined;
  Client: { id: string; tab?: string };
  Coach: { view?: string } | undefined;
  NewCheckIn: undefined;
  CheckIns: undefined;
  CoachInvite: { code?: string } | undefined;
  ExerciseHistory: { id: string; user?: string };
  CorrectSets: { id: string };
  FinishWorkout: undefined;
  Workout: { session?: string } | undefined;
  Paywall: { plan?: 'pro' | 'club' } | undefined;
  TrainingSettings: undefined;
  EditSession: { id: string };
  Session: { id: string };
  NewSession: { day?: string; user?: string } | undefined;
  Gear: undefined;
  FinishRecording: undefined;
  Record: { session?: string } | undefined;
  ImportResults: { id: string };
  Import: undefined;
  PostActivity: { id: string };
  EditActivity: { id: string };
  ActivityDetail: { id: string };
  Duplicates: undefined;
  NewActivity: { session?: string } | undefined;
  Listing: { id: string };
  NewListing: { kind?: ListingKind; gear?: string } | undefined;
  EditListing: { id: string };
  Checkout: { id: string };
  Saved: { view?: string } | undefined;
  Shop: { id: string; view?: string };
  Order: { id: string };
  Purchases: undefined;
  Sales: { view?: string } | undefined;
  Wishes: undefined;
  NewWish: { from?: 'map' } | undefined;
  EditWish: { id: string };
  Demand: { club?: string; area?: string } | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}

/** Every screen's address. */
export const ADDRESSES: NonNullable<LinkingOptions<RootParams>['config']> = {
  path: 'app',
  screens: {
    SignIn: 'sign-in',
    SignUp: 'sign-up',
    ForgotPassword: 'forgot-password',
    ResetPassword: 'reset-password/:token',
    VerifyEmail: 'verify-email/:token',
    SharedEvent: 's/:token',
    Onboarding: 'welcome',
    Tabs: {
      screens: { Map: 'map', Feed: 'feed', Activity: 'activity', Market: 'market', Profile: 'profile' },
    },
    NewEvent: 'events/new',
    Event: 'events/:id',
    EditEvent: 'events/:id/edit',
    EventPlayers: 'events/:id/players',
    EventDates: 'events/:id/dates',
    MyEvents: 'my-events',
    Inbox: 'inbox',
    Person: 'people/:id',
    FindPeople: 'people',
    Followers: 'people/:id/followers',
    Following: 'people/:id/following',
    FollowRequests: 'follow-requests',
    NewPost: 'posts/new',
    Post: 'posts/:id',
    EditPost: 'posts/:id/edit',
    Likers: 'posts/:id/likes',
    Chats: 'chats',
    Thread: 'chats/:id',
    Moderation: 'moderation',
    Preferences: 'settings/preferences',
    NotificationSettings: 'settings/notifications',
    Outbox: 'settings/outbox',
    Legal: 'legal/:page',
    Settings: 'settings',
    EditProfile: 'settings/profile',
    ChangePassword: 'settings/password',
    TwoStep: 'settings/two-step',
    Devices: 'settings/devices',
    Blocked: 'settings/blocked',
    YourData: 'settings/data',
    About: 'settings/about',
    NewActivity: 'activities/new',
    Duplicates: 'activities/duplicates',
    ActivityDetail: 'activities/:id',
    EditActivity: 'activities/:id/edit',
    PostActivity: 'posts/:id/activity',
    Import: 'activities/import',
    ImportResults: 'activities/import/:id',
    Record: 'record',
    FinishRecording: 'record/save',
    Gear: 'gear',
    NewSession: 'plan/new',
    Session: 'plan/:id',
    EditSession: 'plan/:id/edit',
    TrainingSettings: 'settings/training',
    Paywall: 'plans',
    Workout: 'workout',
    FinishWorkout: 'workout/save',
    CorrectSets: 'activities/:id/sets',
    ExerciseHistory: 'exercises/:id',
    CoachInvite: 'coach-invite/:code?',
    CheckIns: 'check-ins',
    NewCheckIn: 'check-ins/new',
    Coach: 'coach',
    Client: 'coach/clients/:id',
    CoachProfile: 'coach/profile',
    NewTraining: 'coach/trainings/new',
    NewProgramme: 'coach/programmes/new',
    Diet: 'coach/clients/:id/diet',
    EditTraining: 'coach/trainings/:id',
    EditProgramme: 'coach/programmes/:id',
    RosterImport: 'clubs/:id/import',
    CalendarFeeds: 'calendar-feeds',
    Fixtures: 'clubs/:id/fixtures',
    Clubs: 'clubs',
    NewClub: 'clubs/new',
    Club: 'clubs/:id',
    EditClub: 'clubs/:id/edit',
    ClubPage: 'c/:id/:token?',
    Replies: 'events/:id/replies',
    Register: 'events/:id/register',
    MailedReply: 'r/:token',
    Listing: 'listings/:id',
    NewListing: 'listings/new',
    EditListing: 'listings/:id/edit',
    Checkout: 'listings/:id/buy',
    Saved: 'market/saved',
    Shop: 'people/:id/shop',
    Order: 'orders/:id',
    Purchases: 'purchases',
    Sales: 'sales',
    Wishes: 'wishes',
    NewWish: 'wishes/new',
    EditWish: 'wishes/:id',
    Demand: 'demand',
    NotFound: '*',
  },
};
