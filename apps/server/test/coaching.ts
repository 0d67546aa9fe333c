import { contract } from '@fieldday/core';

const { coaching, library, billing, plan } = contract;

export const subscribe = (person, name = 'pro') =>
  person.call(billing.sandboxPurchase, { body: { plan: name } });

export async function link(coach, client) {
  const { code } = await coach.call(coaching.invite);
  return client.call(coaching.redeem, { body: { code } });
}

/** A Pro coach with one client. */
export async function pair(world, profile = {}) {
  const [coach, client] = [await world.member('Cleo'), await world.member('Ana', profile)];
  await subscribe(coach);
  return { coach, client, threadId: (await link(coach, client)).threadId };
}

export const exerciseId = async (person, name = 'Barbell squat') =>
  (await person.call(library.exercises)).items.find((exercise) => exercise.name === name).id;

export const trainingOf = async (coach, item = {}) => ({
  title: 'Legs',
  items: [{ exerciseId: await exerciseId(coach), sets: 3, reps: 5, loadKg: 80, ...item }],
});

export const buildTraining = async (coach, item) =>
  coach.call(library.addTraining, { body: await trainingOf(coach, item) });

export const assign = (coach, client, date, more = {}) =>
  coach.call(plan.create, { body: { userId: client.id, title: 'Legs', date, ...more } });

export const clientsOf = async (coach) => (await coach.call(coaching.clients)).items;

export const logWorkout = async (person, startedAt, sets, more = {}) =>
  person.call(contract.workouts.log, {
    body: {
      sport: 'strength',
      startedAt,
      durationSec: 3000,
      exercises: [{ exerciseId: await exerciseId(person), sets }],
      ...more,
    },
  });
