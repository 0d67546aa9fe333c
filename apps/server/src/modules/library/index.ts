import { contract } from '@fieldday/core';
import { wholeList } from '../../platform/db/paging';
import { ok, read, write, writeDirect } from '../../platform/http/endpoint';
import type { Module } from '../../platform/module';
import { addExercise, archiveExercise, editExercise, installStarters, listExercises } from './exercises';
import { importExercises } from './import';
import { personalData } from './personal-data';
import { addTraining, deleteTraining, editTraining, listTrainings, type TrainingEffects } from './trainings';

export { exerciseNames, findOrAddExercises, maySeeExercise } from './exercises';
export { ownTrainings } from './trainings';

const { library } = contract;

export const libraryModule = (effects: TrainingEffects): Module => ({
  endpoints: [
    read(library.exercises, (ctx, { viewer }) => listExercises(ctx, viewer.id).then(wholeList)),
    write(library.addExercise, (tx, { viewer, body }) => addExercise(tx, viewer.id, body)),
    write(library.editExercise, (tx, { viewer, params, body }) =>
      editExercise(tx, viewer.id, params.id, body),
    ),
    write(library.deleteExercise, (tx, { viewer, params }) =>
      archiveExercise(tx, viewer.id, params.id).then(ok),
    ),
    writeDirect(library.importExercises, (ctx, { viewer, body }) => importExercises(ctx, viewer.id, body)),
    read(library.trainings, (ctx, { viewer }) => listTrainings(ctx, viewer.id).then(wholeList)),
    write(library.addTraining, (tx, { viewer, body }) => addTraining(tx, viewer.id, body)),
    write(library.editTraining, (tx, { viewer, params, body }) =>
      editTraining(tx, viewer.id, params.id, body, effects),
    ),
    write(library.deleteTraining, (tx, { viewer, params }) =>
      deleteTraining(tx, viewer.id, params.id, effects).then(ok),
    ),
  ],
  personalData,
  prepare: installStarters,
});
