export { WorkoutScreen } from './player';
export { CorrectSetsScreen, FinishWorkoutScreen } from './save-screens';
export { useLastSets, useWorkout } from './store';
