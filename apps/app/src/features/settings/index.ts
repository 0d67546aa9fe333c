export { AboutScreen } from './about-screen';
export { BlockedScreen } from './blocked-screen';
export { DevicesScreen } from './devices-screen';
export { EditProfileScreen } from './edit-profile-screen';
export { ChangePasswordScreen } from './password-screen';
export { SettingsScreen } from './settings-frame';
export { YourDataScreen } from './your-data-screen';
