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
  NewEvent: { copyOf?: string } | undefined;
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
  NewPost: { event?: string; activity?: string } | undefined;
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
  Devices: undefined;
  Blocked: undefined;
  YourData: undefined;
  About: undefined;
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
    NotFound: '*',
  },
};
