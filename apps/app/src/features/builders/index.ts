export { DietScreen } from './diet-builder';
export { ProgrammeScreen, useProgrammes } from './programme-builder';
export { TrainingScreen } from './training-builder';
