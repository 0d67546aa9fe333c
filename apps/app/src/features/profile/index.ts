export { PersonScreen } from './person-screen';
export { HomeField, NameFields, SportsField } from './profile-fields';
export { type ProfileDraft, saveProfile, useProfileForm } from './profile-form';
export { ProfileScreen } from './profile-screen';
