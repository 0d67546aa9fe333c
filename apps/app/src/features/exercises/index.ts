export { ExerciseList, ExercisePicker, ExerciseSheet, useExercises } from './exercise-list';
export { ItemList, Letter, useTrainings } from './items';
export { describeItem, describeSets, lettersOf, MEASURES, METRES, measureOf, SECONDS } from './labels';
export { LibraryView } from './library-view';
