export { ClubCalendar } from './club-calendar';
