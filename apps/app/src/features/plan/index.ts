export { PlanView } from './plan-view';
export { usePlan, usePlannedSession, useSessions } from './queries';
export { EditSessionScreen, NewSessionScreen } from './session-form';
export { SessionRow } from './session-row';
export { SessionScreen } from './session-screen';
export { WeekSwitch } from './week-switch';
