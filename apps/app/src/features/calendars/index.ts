export { CalendarFeedsScreen } from './feeds-screen';
export { FixturesScreen } from './fixtures-screen';
