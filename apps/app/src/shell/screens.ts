import type { ComponentType } from 'react';
import {
  ForgotPasswordScreen,
  ResetPasswordScreen,
  SignInScreen,
  SignUpScreen,
  VerifyEmailScreen,
} from '@/features/auth';
import { ChatsScreen, ThreadScreen } from '@/features/chat';
import {
  EditEventScreen,
  EventDatesScreen,
  EventPlayersScreen,
  EventScreen,
  MyEventsScreen,
  NewEventScreen,
  SharedEventScreen,
} from '@/features/events';
import { EditPostScreen, NewPostScreen, PostScreen } from '@/features/feed';
import { LegalScreen, ModerationScreen } from '@/features/moderation';
import { InboxScreen } from '@/features/notifications';
import { OnboardingScreen } from '@/features/onboarding';
import {
  FindPeopleScreen,
  FollowersScreen,
  FollowingScreen,
  FollowRequestsScreen,
  LikersScreen,
} from '@/features/people';
import { PersonScreen } from '@/features/profile';
import {
  AboutScreen,
  BlockedScreen,
  ChangePasswordScreen,
  DevicesScreen,
  EditProfileScreen,
  NotificationSettingsScreen,
  OutboxScreen,
  PreferencesScreen,
  SettingsScreen,
  YourDataScreen,
} from '@/features/settings';
import { NotFoundScreen } from './not-found';
import type { RootParams } from './routes';
import { Tabs } from './tabs';

/** How far someone has come: signed out, signed in without a profile, or all the way. */
export type Stage = 'guest' | 'newcomer' | 'member';

interface Entry<Name extends keyof RootParams> {
  for: Stage | 'anyone';
  /** For the browser's tab and history. */
  title: string;
  component: ComponentType<{ route: { params: RootParams[Name] } }>;
}

/** The first screen of each stage is its home. */
export const SCREENS: { [Name in keyof RootParams]: Entry<Name> } = {
  SignIn: { for: 'guest', title: 'Sign in', component: SignInScreen },
  SignUp: { for: 'guest', title: 'Create account', component: SignUpScreen },
  ForgotPassword: { for: 'guest', title: 'Forgotten password', component: ForgotPasswordScreen },
  Onboarding: { for: 'newcomer', title: 'Welcome', component: OnboardingScreen },
  Tabs: { for: 'member', title: 'Map', component: Tabs },
  NewEvent: { for: 'member', title: 'Create event', component: NewEventScreen },
  Event: { for: 'member', title: 'Event', component: EventScreen },
  EditEvent: { for: 'member', title: 'Edit event', component: EditEventScreen },
  EventPlayers: { for: 'member', title: 'Players', component: EventPlayersScreen },
  EventDates: { for: 'member', title: 'Dates', component: EventDatesScreen },
  MyEvents: { for: 'member', title: 'My events', component: MyEventsScreen },
  Inbox: { for: 'member', title: 'Inbox', component: InboxScreen },
  Person: { for: 'member', title: 'Profile', component: PersonScreen },
  Settings: { for: 'member', title: 'Settings', component: SettingsScreen },
  EditProfile: { for: 'member', title: 'Edit profile', component: EditProfileScreen },
  ChangePassword: { for: 'member', title: 'Password', component: ChangePasswordScreen },
  Devices: { for: 'member', title: 'Devices', component: DevicesScreen },
  Blocked: { for: 'member', title: 'Blocked people', component: BlockedScreen },
  YourData: { for: 'member', title: 'Your data', component: YourDataScreen },
  About: { for: 'member', title: 'About', component: AboutScreen },
  FindPeople: { for: 'member', title: 'Find people', component: FindPeopleScreen },
  Followers: { for: 'member', title: 'Followers', component: FollowersScreen },
  Following: { for: 'member', title: 'Following', component: FollowingScreen },
  FollowRequests: { for: 'member', title: 'Follow requests', component: FollowRequestsScreen },
  NewPost: { for: 'member', title: 'New post', component: NewPostScreen },
  Post: { for: 'member', title: 'Post', component: PostScreen },
  EditPost: { for: 'member', title: 'Edit post', component: EditPostScreen },
  Likers: { for: 'member', title: 'Likes', component: LikersScreen },
  Chats: { for: 'member', title: 'Chats', component: ChatsScreen },
  Thread: { for: 'member', title: 'Chat', component: ThreadScreen },
  Moderation: { for: 'member', title: 'Moderation', component: ModerationScreen },
  Preferences: { for: 'member', title: 'Privacy and display', component: PreferencesScreen },
  NotificationSettings: { for: 'member', title: 'Notifications', component: NotificationSettingsScreen },
  Outbox: { for: 'member', title: 'Waiting to send', component: OutboxScreen },
  Legal: { for: 'anyone', title: 'Legal', component: LegalScreen },
  ResetPassword: { for: 'anyone', title: 'New password', component: ResetPasswordScreen },
  VerifyEmail: { for: 'anyone', title: 'Verify address', component: VerifyEmailScreen },
  SharedEvent: { for: 'anyone', title: 'Invitation', component: SharedEventScreen },
  NotFound: { for: 'anyone', title: 'Not found', component: NotFoundScreen },
};

export function screensFor(stage: Stage): (keyof RootParams)[] {
  const names = Object.keys(SCREENS) as (keyof RootParams)[];
  return names.filter((name) => SCREENS[name].for === stage || SCREENS[name].for === 'anyone');
}
