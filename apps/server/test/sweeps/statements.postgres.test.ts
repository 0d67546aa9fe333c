import { allRoutes, contract } from '@fieldday/core';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { BERLIN } from '../berlin';
import { addSession, addTeam, joinClub } from '../clubs';
import { assign, link, logWorkout, trainingOf } from '../coaching';
import { create, join } from '../events';
import { buy, sell } from '../market';
import { uploadPhoto } from '../photos';
import { block, comment, direct, follow, like, post, report, say } from '../social';
import { logRun } from '../tracks';
import { wish } from '../wishes';
import { setUpWorld } from '../world';
import { requestsFor, send } from './requests';
import { stageScene } from './scene';

const world = setUpWorld();
const { coaching, followUps, library } = contract;
const READS = allRoutes().filter(({ route }) => route.method === 'GET' && typeof route.reply !== 'string');

/** One more person, who adds an item to nearly every list that the holder can read. */
async function addToEverything({ holder, client, open, closed }, n) {
  const make = (route, body, id) => holder.call(route, { params: { id }, body });
  const photo = async (person) => [(await uploadPhoto(person)).key];
  const [person, pest] = await world.members(`Extra${n}`, `Pest${n}`);
  await block(holder, pest);
  await Promise.all([
    follow(person, holder),
    follow(holder, person),
    joinClub(person, open.clubs),
    link(holder, person),
  ]);
  const [game, listing] = [await create(world, person), await sell(person)];
  await Promise.all([join(person, open.events), join(holder, game), join(person, closed.events[0])]);
  await Promise.all([addSession(world, holder, open.clubs), addTeam(holder, open.clubs, `Team ${n}`)]);
  const mention = { text: 'Thanks @Olga', mentionIds: [holder.id] };
  const run = await logRun(holder, world.inHours(-100 - 10 * n), 5000);
  const posts = await Promise.all([
    post(person, { ...mention, mediaKeys: await photo(person), eventId: game.id }),
    post(person, { listingId: listing.id }),
    post(holder, { activityId: run.id, mediaKeys: await photo(holder) }),
    post(holder, { clubId: open.clubs.id, poll: { options: ['Yes', 'No'] } }),
  ]);
  await Promise.all([
    like(person, open.posts),
    comment(person, open.posts, mention),
    report(client, 'post', posts[0]),
    say(person, await direct(person, holder), 'Hello'),
    say(client, closed.threads[0], 'Look', { imageKey: (await photo(client))[0] }),
    buy(person, await sell(holder)),
    buy(holder, await sell(person)),
    sell(holder),
    make(contract.listings.favour, undefined, listing.id),
    assign(holder, person, '2027-03-03'),
    make(contract.plan.create, { title: 'Run', date: '2027-03-02' }),
    logWorkout(holder, world.inHours(-200 - 10 * n), [{ reps: 5, loadKg: 60 }]),
    make(library.addTraining, await trainingOf(holder)),
    make(library.addExercise, { name: `Lift ${n}` }),
    make(contract.goals.create, { metric: 'distance', target: 100_000, dueDate: '2027-06-01' }),
    make(contract.gear.create, { kind: 'shoes', name: `Pair ${n}` }),
    make(coaching.addNote, { text: 'Better' }, client.id),
    make(followUps.addTask, { title: 'Stretch', weekdays: [1] }, client.id),
    make(
      contract.fees.create,
      { title: 'Kit', amountCents: 500, currency: 'EUR', dueDate: '2027-04-01' },
      open.clubs.id,
    ),
    wish(holder, { sport: ['golf', 'tennis', 'rugby'][n], ...BERLIN }),
  ]);
  await world.jobsDone();
}

async function readEverything(scene) {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  const [statements, sizes] = [{}, {}];
  const values = { ...scene.values, q: 'extra' };
  for (const { group, name, route } of READS) {
    for (const [n, { input }] of requestsFor(route, { ...scene, values }).entries()) {
      const counts = [];
      // The lesser of two, since a scheduled job may ask something meanwhile.
      while (counts.length < 2) {
        query.mockClear();
        const { text } = await send(world, scene.holder.token, route, input);
        counts.push(query.mock.calls.filter(([{ rowMode }]) => rowMode).length);
        sizes[`${group}.${name} ${n}`] = text.length;
      }
      statements[`${group}.${name} ${n}`] = Math.min(...counts);
    }
  }
  query.mockRestore();
  return { statements, sizes };
}

test('no read asks Postgres more often because its lists are longer', async () => {
  const scene = await stageScene(world);
  await world.db.updateTable('users').set({ isModerator: true }).where('id', '=', scene.holder.id).execute();
  await addToEverything(scene, 0);
  const short = await readEverything(scene);
  for (const n of [1, 2]) await addToEverything(scene, n);
  const long = await readEverything(scene);

  expect(long.statements).toEqual(short.statements);
  expect(long.statements).toMatchObject({ 'events.get 0': 1, 'map.eventsNear 0': 2 });
  const grown = Object.keys(long.sizes).filter((read) => long.sizes[read] > short.sizes[read] + 50);
  expect(grown).toEqual(
    expect.arrayContaining(['feed.home 0', 'chat.threads 0', 'orders.list 0', 'week.get 0']),
  );
  expect(grown.length).toBeGreaterThan(35);
});
