export { EditClubScreen, NewClubScreen } from './club-form';
export { ClubRow } from './club-row';
export { ClubScreen } from './club-screen';
export { ClubsScreen } from './clubs-screen';
export { ClubPageScreen } from './public-page';
export { refreshClubs, runsIt } from './queries';
