export { CheckInCard } from './check-in-card';
export { CheckInsScreen, NewCheckInScreen } from './check-in-screens';
export { CoachInviteScreen } from './invite-screen';
export { describeMacros, MACRO_LOOKS, MacroTotals } from './macros';
export { useMyCoaching } from './queries';
export { TodayView } from './today-view';
