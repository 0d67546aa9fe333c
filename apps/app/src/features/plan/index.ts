export { PlanView } from './plan-view';
export { usePlan, usePlannedSession } from './queries';
export { EditSessionScreen, NewSessionScreen } from './session-form';
export { SessionScreen } from './session-screen';
