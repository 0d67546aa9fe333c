export { AboutScreen } from './about-screen';
export { BlockedScreen } from './blocked-screen';
export { DevicesScreen } from './devices-screen';
export { EditProfileScreen } from './edit-profile-screen';
export { OutboxScreen } from './outbox-screen';
export { ChangePasswordScreen } from './password-screen';
export { NotificationSettingsScreen, PreferencesScreen } from './preference-screens';
export { SettingsScreen } from './settings-frame';
export { YourDataScreen } from './your-data-screen';
