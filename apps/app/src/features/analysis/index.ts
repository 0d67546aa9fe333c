export { AnalysisView } from './analysis-view';
export { ExerciseHistoryScreen } from './exercises';
export { Goals } from './goals';
