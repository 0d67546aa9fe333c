import { type ExerciseFields, exerciseFields, type Sport } from '@fieldday/core';

/** One exercise a line: name | equipment | measure | muscles, the main one first | cues. */
export function exercisesOf(sport: Sport, rows: string): ExerciseFields[] {
  return rows
    .trim()
    .split('\n')
    .map((row) => {
      const [name, equipment, measure, muscles, description] = row.split(' | ');
      const fields = { name, sport, equipment, measure, muscles: muscles?.split(' '), description };
      return exerciseFields.parse(fields);
    });
}
