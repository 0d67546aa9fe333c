export { ClientScreen } from './client-screen';
export { CoachCard, CoachProfileScreen } from './coach-profile';
export { CoachScreen } from './dashboard-screen';
