import {
  type Equipment,
  type Measure,
  type Muscle,
  SPORT_NAMES,
  SPORTS,
  type Sport,
  searchKey,
} from '@fieldday/core';

/** Finds what a text names, in the text's order. Of two phrases at one place the longer counts. */
function vocabulary<Value extends string>(phrases: [Value, string][]): (text: string) => Value[] {
  const values = new Map(
    phrases.flatMap(([value, list]) =>
      [value, ...list.split(',')].map((phrase) => [searchKey(phrase), value] as const),
    ),
  );
  const longestFirst = [...values.keys()].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(`\\b(${longestFirst.join('|')})(?:e?s)?\\b`, 'g');
  return (text) =>
    text
      .slice(0, 1000)
      .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
      .split(/[,;/|\n]/)
      .flatMap((part) => [...searchKey(part).matchAll(pattern)])
      .flatMap(([, phrase = '']) => values.get(phrase) ?? []);
}

export const musclesIn = vocabulary<Muscle>([
  ['chest', 'pec, pectoral, pectoralis, serratus'],
  ['back', 'lat, latissimus, trap, trapezius, rhomboid, teres'],
  ['lower_back', 'low back, lumbar, erector, spine'],
  ['shoulders', 'shoulder, delt, deltoid, rotator cuff'],
  ['biceps', 'bicep, brachialis'],
  ['triceps', 'tricep'],
  ['forearms', 'forearm, lower arm, grip, wrist, brachioradialis'],
  ['core', 'ab, abdominal, abdominis, abdomen, oblique, stomach, trunk, waist'],
  ['glutes', 'glute, gluteal, gluteus, buttock'],
  ['quadriceps', 'quad, quadricep, thigh, leg, rectus femoris'],
  ['hamstrings', 'hamstring, ham, biceps femoris'],
  ['calves', 'calf, lower leg, gastrocnemius, soleus, shin, tibialis'],
  ['hips', 'hip, adductor, abductor, groin, inner thigh, outer thigh, psoas, iliopsoas'],
  ['neck', 'sternocleidomastoid'],
  ['whole_body', 'full body, total body, fullbody'],
]);

export const equipmentIn = vocabulary<Equipment>([
  ['bodyweight', 'body weight, body only, bw, none, no equipment, pull up bar, chin up bar'],
  ['barbell', 'bb, ez bar, e z bar, sz bar, curl bar, trap bar, hex bar, olympic bar, landmine'],
  ['dumbbell', 'dumbell, dumb bell, db'],
  ['kettlebell', 'kettle bell, kb'],
  ['machine', 'smith, treadmill, rower, erg, ergometer, elliptical, exercise bike, stationary bike'],
  ['cable', 'pulley'],
  ['band', 'miniband, theraband, tubing'],
  ['ball', 'medball, bosu'],
]);

export const measuresIn = vocabulary<Measure>([
  ['reps', 'rep, repetition, count'],
  ['time', 'timed, duration, hold, second, sec, minute, min'],
  ['distance', 'metre, meter, kilometre, kilometer, km, mile, yard'],
]);

const OTHER_SPORT_NAMES: Partial<Record<Sport, string>> = {
  fitness: 'cardio, conditioning, hiit, crossfit, plyometric, plyo, stretch, stretching, mobility, warm up',
  running: 'run',
  cycling: 'bike, ride',
  swimming: 'swim',
  walking: 'walk',
  football: 'soccer',
};

export const sportsIn = vocabulary<Sport>(
  SPORTS.map((sport) => [sport, `${SPORT_NAMES[sport]}, ${OTHER_SPORT_NAMES[sport] ?? sport}`]),
);

/** For lists that do not say what a set counts. */
export const usualMeasure = (category: string): Measure =>
  /\b(cardio|stretch|yoga|run|walk|cycling|swim|rowing)/i.test(category) ? 'time' : 'reps';
