import type { ExerciseFields } from '@fieldday/core';
import { CONDITIONING } from './conditioning';
import { LOWER_BODY } from './lower-body';
import { MOBILITY } from './mobility';
import { TRUNK } from './trunk';
import { UPPER_BODY } from './upper-body';
import { WHOLE_BODY } from './whole-body';

/** Imported names are matched by their set of words, so no two of these may share one. */
export const STARTER_EXERCISES: ExerciseFields[] = [
  ...LOWER_BODY,
  ...UPPER_BODY,
  ...TRUNK,
  ...WHOLE_BODY,
  ...MOBILITY,
  ...CONDITIONING,
];
