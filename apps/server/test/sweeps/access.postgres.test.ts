import { allRoutes, clientMessage, contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { inbox } from '../events';
import { say } from '../social';
import { connect, openSocket } from '../socket';
import { setUpWorld } from '../world';
import { BODIES, EXPECTED } from './expectations';
import { partsOf, requestsFor, send } from './requests';
import { SECRET, stageScene } from './scene';

const world = setUpWorld();
const REFUSED = [403, 404];

const rules = new Map(
  Object.entries(EXPECTED).flatMap(([group, kinds]) =>
    Object.entries(kinds).flatMap(([kind, names]) =>
      names
        .split(' ')
        .map((name) => [`${group}.${name.replace('$', '')}`, { kind, paid: name.endsWith('$') }]),
    ),
  ),
);
const routes = allRoutes().map(({ group, name, route }) => ({
  id: `${group}.${name}`,
  route,
  ...rules.get(`${group}.${name}`),
}));
const ofKind = (...kinds) => routes.filter(({ kind }) => kinds.includes(kind));

/** What would end the caller's standing comes last. */
const LAST =
  'events.cancel clubs.handOver clubs.delete people.block people.unblock billing.sandboxPurchase auth.endSession auth.signOut'.split(
    ' ',
  );
const rank = ({ id, route }) =>
  LAST.includes(id) ? 3 + LAST.indexOf(id) : ({ GET: 0, DELETE: 2 }[route.method] ?? 1);
// The contract lists a record before its parts, which have to be deleted first.
const inOrder = (chosen) => chosen.toReversed().toSorted((a, b) => rank(a) - rank(b));

async function sweep(scene, token, chosen) {
  const answers = [];
  for (const entry of inOrder(chosen))
    for (const { input, isOpen } of requestsFor(entry.route, scene, BODIES[entry.id]))
      answers.push({ ...entry, isOpen, ...(await send(world, token, entry.route, input)) });
  return answers;
}

/** Each request again, now naming one of the holder's records in a field. */
async function sweepReferences(scene, token) {
  const answers = [];
  for (const entry of ofKind('own').filter(({ id }) => id !== 'chat.openDirect'))
    for (const [part, { properties }] of partsOf(entry.route))
      for (const field of Object.keys(properties).filter((name) => name in scene.references)) {
        const [{ input }] = requestsFor(entry.route, scene, BODIES[entry.id]);
        input[part][field] = scene.references[field];
        if (field === 'teamId') input[part].clubId = scene.references.clubId;
        answers.push({
          ...entry,
          id: `${entry.id} ${field}`,
          field,
          ...(await send(world, token, entry.route, input)),
        });
      }
  return answers;
}

const wrong = (answers, isRight) =>
  answers
    .filter((answer) => !isRight(answer))
    .map(
      ({ id, isOpen, status, text }) => `${id}${isOpen ? ' (open)' : ''}: ${status} ${text.slice(0, 160)}`,
    );

test('every route has an expectation, which agrees with the contract on signing in', () => {
  expect([...rules.keys()].sort()).toEqual(routes.map(({ id }) => id).sort());
  expect(ofKind('anyone')).toEqual(routes.filter(({ route }) => route.access === 'public'));
});

test('outsiders learn and change nothing private, on any route', async () => {
  const scene = await stageScene(world);
  const revoked = await world.member('Rita');
  await revoked.call(contract.auth.signOut);
  const holdersView = async () => {
    await world.jobsDone();
    const reads = routes.filter(({ kind, route }) => kind !== 'anyone' && route.method === 'GET');
    const views = await Promise.all(
      [scene.holder, scene.client].map(({ token }) => sweep(scene, token, reads)),
    );
    return views.flat().map(({ id, text }) => `${id} ${text}`);
  };
  const before = await holdersView();
  expect(before.filter((text) => text.includes(SECRET)).length).toBeGreaterThan(30);
  const leaks = (answers) => wrong(answers, ({ status, text }) => status < 500 && !text.includes(SECRET));

  for (const token of [undefined, revoked.token]) {
    const answers = await sweep(scene, token, routes);
    expect.soft(wrong(answers, ({ kind, status }) => kind === 'anyone' || status === 401)).toEqual([]);
    expect.soft(leaks(answers)).toEqual([]);
  }

  for (const [name, { token }] of Object.entries(scene.outsiders)) {
    const answers = await sweep(scene, token, ofKind('private', 'ignored'));
    expect
      .soft(
        wrong(answers, ({ kind, status }) =>
          kind === 'ignored' ? status === 200 : REFUSED.includes(status),
        ),
        name,
      )
      .toEqual([]);
    const referring = await sweepReferences(scene, token);
    const isRefused = ({ field, status, text }) =>
      [...REFUSED, 409].includes(status) ||
      (status === 400 && text.includes(`"${field}"`)) ||
      text.startsWith('{"items":[]') ||
      // A workout is kept without its link, as when the session was deleted while the phone was offline.
      (field === 'scheduledSessionId' && !text.includes(scene.references[field]));
    expect.soft(wrong(referring, isRefused), name).toEqual([]);
    expect.soft(leaks([...answers, ...referring]), name).toEqual([]);
  }
  expect.soft(await holdersView()).toEqual(before);

  for (const [name, { token }] of Object.entries(scene.outsiders)) {
    // Joining the open club would make an insider of them.
    const chosen = ofKind('visible', 'veiled', 'unblockable', 'own').filter(({ id }) => id !== 'clubs.join');
    const answers = await sweep(scene, token, chosen);
    const isRight = ({ kind, isOpen, status, text }) => {
      if (kind === 'own') return status !== 401;
      if (kind === 'veiled') return status === 200 && text.endsWith(':null}') === (name === 'blocked');
      const maySee = isOpen && (kind === 'unblockable' || name !== 'blocked');
      return maySee ? [200, 409].includes(status) : REFUSED.includes(status);
    };
    expect.soft([...wrong(answers, isRight), ...leaks(answers)], name).toEqual([]);
  }
});

test('the same requests reach their records for those concerned', async () => {
  const scene = await stageScene(world);
  const unreached = [];
  // No one here is a moderator.
  for (const entry of inOrder(ofKind('private').filter(({ route }) => route.access !== 'moderator'))) {
    const reaches = async ({ token }) =>
      (await sweep(scene, token, [entry])).some(({ status }) => status !== 404);
    if (!(await reaches(scene.holder)) && !(await reaches(scene.client))) unreached.push(entry.id);
  }
  expect(unreached).toEqual([]);
});

test('after a plan expires, exactly the marked routes ask for payment', async () => {
  const scene = await stageScene(world);
  world.advance(100 * DAY_MS);
  const answers = await sweep(scene, scene.holder.token, routes);
  const asking = answers.filter(({ text }) => text.includes('plan_required')).map(({ id }) => id);
  expect([...new Set(asking)].sort()).toEqual(
    routes
      .filter(({ paid }) => paid)
      .map(({ id }) => id)
      .sort(),
  );
});

test("no socket of an outsider hears of the holder's threads, or is heard in them", async () => {
  const { holder, client, outsiders, closed } = await stageScene(world);
  await world.jobsDone();
  const [mine, hers] = [await connect(world.url, holder), await connect(world.url, client)];
  const theirs = await Promise.all(Object.values(outsiders).map((person) => connect(world.url, person)));
  const [notice] = await inbox(holder);
  const attempts = {
    hello: [{ token: outsiders.stranger.token }],
    typing: closed.threads.map(({ id }) => ({ threadId: id })),
    shown: [{ id: notice.id }],
    ping: [{}],
  };
  expect(Object.keys(attempts).sort()).toEqual(
    clientMessage.options.map(({ shape }) => shape.type.value).sort(),
  );
  const { hello: _, ...whileSignedIn } = attempts;
  const revoked = await world.member('Rita');
  await revoked.call(contract.auth.signOut);
  for (const greeting of [[], [{ type: 'hello', token: revoked.token }]])
    for (const [type, [fields]] of Object.entries(whileSignedIn)) {
      const socket = await openSocket(world.url);
      for (const message of [...greeting, { type, ...fields }]) socket.send(message);
      await socket.closed;
      expect(socket.messages.filter((heard) => heard.type !== 'pong')).toEqual([]);
    }
  for (const socket of theirs)
    for (const [type, messages] of Object.entries(whileSignedIn))
      for (const fields of messages) socket.send({ type, ...fields });

  for (const { id } of closed.threads) {
    mine.send({ type: 'typing', threadId: id });
    const { seq } = await say(holder, { id }, SECRET);
    await client.call(contract.chat.markRead, { params: { id }, body: { seq } });
  }
  await holder.call(contract.events.cancel, { params: { id: closed.events[0].id }, body: {} });
  await expect
    .poll(() => new Set(hers.messages.map(({ type }) => type)))
    .toEqual(new Set(['typing', 'message', 'thread', 'notification']));
  await world.jobsDone();
  for (const socket of theirs) await expect.poll(() => socket.messages).toEqual([{ type: 'pong' }]);
  expect(
    [...mine.messages, ...hers.messages].filter(({ type, name }) => type === 'typing' && name !== 'Olga'),
  ).toEqual([]);
});
