import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = Record<'Map' | 'Feed' | 'Activity' | 'Market' | 'Profile', undefined>;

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
  NewPost: { event?: string } | undefined;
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
    NotFound: '*',
  },
};
