export { ClubCalendar } from './club-calendar';
export { ComingSessions, useComingSessions } from './coming-sessions';
